import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const SERVER_BUNDLES = ['server/dist/main.cjs', 'server/dist/admin.cjs'];
const PHONE_PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, filePath: string): string {
  const appRequire = createRequire(path.join(APP_DIRECTORY, 'package.json'));
  return path.join(path.dirname(appRequire.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildPhoneBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds do not minify either, because Hermes compiles the bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform ${process.platform}.`);
  const args = ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath];
  runCommand(resolvePackageFile('hermes-compiler', hermescPath), args);
}

function checkSourceMap(bundlePath: string): void {
  const bundleName = path.basename(bundlePath);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Metro writes absolute paths, and esbuild writes paths relative to the source map.
  const devModules = sourceMap.sources
    .map(source => path.resolve(path.dirname(bundlePath), source))
    .filter(modulePath => modulePath.startsWith(DEV_DIRECTORY + path.sep))
    .map(modulePath => path.relative(ROOT_DIRECTORY, modulePath));
  if (devModules.length > 0) {
    throw new Error(`${bundleName} contains modules from dev/: ${devModules.join(', ')}`);
  }
  console.log(`${bundleName}: ${sourceMap.sources.length} modules, none from dev/`);
}

function checkRelease(outputDirectory: string): void {
  for (const serverBundle of SERVER_BUNDLES) {
    const bundlePath = path.join(ROOT_DIRECTORY, serverBundle);
    if (!existsSync(`${bundlePath}.map`)) {
      throw new Error(`${serverBundle}.map does not exist. Run "npm run build" first.`);
    }
    checkSourceMap(bundlePath);
  }
  for (const platform of PHONE_PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
    buildPhoneBundle(platform, bundlePath);
    compileBytecode(bundlePath);
    checkSourceMap(bundlePath);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'towboard-release-'));
try {
  checkRelease(outputDirectory);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
