import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ensureDatabase } from './databases';
import { type Environment, startEnvironment } from './environment';

const PORTS = { server: 3000, identityProvider: 3001, preview: 5173 };
const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

function startMetro(): void {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  const metro = spawn(process.execPath, [cliPath, 'start', '--no-interactive'], {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
}

async function toggleServer(environment: Environment): Promise<void> {
  if (environment.getServer().isRunning()) {
    await environment.getServer().stop();
    console.log('The server is stopped, so the app is offline. Press Enter to start it again.');
  } else {
    await environment.restartServer();
    console.log('The server is running.');
  }
}

async function runDevelopment(): Promise<void> {
  // Exit handlers stop the child processes, and everything else ends with this one.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  const environment = await startEnvironment(await ensureDatabase('towboard_dev'), PORTS);
  startMetro();

  const server = environment.getServer();
  console.log(`
Towboard is running. Open ${environment.previewUrl} and sign in with any test login.

  Server       ${server.url} (process ${server.pid})
  Phone        npm run ios, or npm run android (see docs/phones.md)
  Sample data  Fleet > Import a spreadsheet > dev/sample-fleet.csv

Press Enter to stop or start the server alone, and Ctrl-C to stop everything.
`);
  createInterface(process.stdin).on('line', () => toggleServer(environment).catch(console.error));
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
