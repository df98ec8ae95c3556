import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SCRIPT_PATH = join(import.meta.dirname, '../../ios/check-settings.sh');

/** Writes `settings` in the format of react-native-config's BuildDotenvConfig.rb. */
function runCheck(configuration, settings) {
  const buildDirectory = mkdtempSync(join(tmpdir(), 'towboard build-'));
  onTestFinished(() => rmSync(buildDirectory, { recursive: true }));
  const lines = Object.entries(settings).map(([name, value]) => `#define ${name}  ${value}`);
  writeFileSync(join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'), `${lines.join('\n')}\n`);
  return spawnSync('/bin/sh', [SCRIPT_PATH], {
    env: { ...process.env, BUILD_DIR: buildDirectory, CONFIGURATION: configuration },
    encoding: 'utf8',
  });
}

it.each([
  ['Debug', 'http://127.0.0.1:3000'],
  ['Release', 'https://towboard.example.com'],
])('accepts a %s build with API_URL %s', (configuration, apiUrl) => {
  const result = runCheck(configuration, { API_URL: apiUrl, GOOGLE_MAPS_API_KEY: '' });

  expect(result).toMatchObject({ status: 0, stderr: '' });
});

it('rejects a Release build with the development API_URL', () => {
  const result = runCheck('Release', { API_URL: 'http://127.0.0.1:3000' });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(
    'error: API_URL must use https in a release build, but is http://127.0.0.1:3000.',
  );
});

it.each([
  ['no settings file', {}],
  ['an empty API_URL', { API_URL: '' }],
  ['only a setting whose name starts with API_URL', { API_URL_OLD: 'https://example.com' }],
])('rejects a build with %s', (_description, settings) => {
  const result = runCheck('Debug', settings);

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('error: Set API_URL in app/.env or in ENVFILE.');
});
