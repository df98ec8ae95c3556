import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY = path.join(import.meta.dirname, '../../server/src/main.ts');

export interface LogRecord {
  level: number;
  msg: string;
  port?: number;
  err?: { message: string };
}

interface ProcessOptions {
  onLog?: (record: LogRecord) => void;
  /** The default runs the source. */
  nodeArguments?: string[];
}

export interface ServerProcess {
  pid: number | undefined;
  port: number;
  url: string;
  isRunning(): boolean;
  /** Resolves to the exit code, which is null when a signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the real server in its own process. `settings` are its whole environment. */
export async function startServerProcess(
  settings: Record<string, string>,
  { onLog, nodeArguments = ['--import', 'tsx', SERVER_ENTRY] }: ProcessOptions = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');

  const port = await new Promise<number>((resolve, reject) => {
    let lastMessage = '';
    createInterface(child.stdout).on('line', line => {
      const record: LogRecord = JSON.parse(line);
      lastMessage = record.msg;
      onLog?.(record);
      if (record.port) resolve(record.port);
    });
    child.on('close', () => reject(new Error(`The server did not start: ${lastMessage}`)));
  });

  return {
    pid: child.pid,
    port,
    url: `http://127.0.0.1:${port}`,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
