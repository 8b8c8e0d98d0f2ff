import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';

import { findFreePort, LOOPBACK_ADDRESS } from './findFreePort';
import { waitUntil } from './waitUntil';

const WORKER_COUNT = 2;

export interface ApiWorkers extends AsyncDisposable {
  url: string;
  waitUntilReady(signal: AbortSignal): Promise<void>;
  /** Sends SIGKILL to the first worker. Uvicorn then starts a replacement. */
  killWorker(): void;
  /** The last line of each unhandled exception that a worker has logged. */
  listExceptions(): string[];
}

/** Starts the development API with two workers on one port, on a new database of `postgresUrl`. */
export async function startApiWorkers(postgresUrl: string): Promise<ApiWorkers> {
  const port = process.env.API_PORT ?? (await findFreePort());
  const databaseName = `faults_${randomUUID().replaceAll('-', '')}`;
  const options = [`--host=${LOOPBACK_ADDRESS}`, `--port=${port}`, `--workers=${WORKER_COUNT}`];
  const child = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', 'api', '--no-access-log', ...options],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: `${postgresUrl}/${databaseName}` },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const exitEvent = once(child, 'exit');
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));

  function isReady(): boolean {
    if (child.exitCode !== null) {
      throw new Error(`The API exited with code ${child.exitCode}:\n${log}`);
    }
    return log.split('Application startup complete').length > WORKER_COUNT;
  }

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    waitUntilReady: signal => waitUntil('both API workers have started', isReady, signal),
    killWorker: () =>
      process.kill(Number(log.match(/Started server process \[(\d+)]/)?.[1]), 'SIGKILL'),
    listExceptions: () =>
      log
        .split('Exception in ASGI application')
        .slice(1)
        .map(traceback => traceback.match(/^[\w.]+(Error|Exception)\b.*/m)?.[0] ?? traceback),
    async [Symbol.asyncDispose]() {
      child.kill();
      await exitEvent;
      await rm(`server/var/dev/${databaseName}`, { recursive: true, force: true });
    },
  };
}
