import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_ADDRESS } from './findFreePort';

export interface PrivatePostgres extends AsyncDisposable {
  /** The server's URL, without a database name. */
  url: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, so the next start recovers from the write-ahead log. */
  crash(): Promise<void>;
}

function readOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getProcessOwner(): { uid: number; gid: number } | undefined {
  const readId = (option: string): number => Number(readOutput('id', option, 'postgres'));
  return process.getuid?.() === 0 ? { uid: readId('-u'), gid: readId('-g') } : undefined;
}

/** Creates a stopped cluster in a temporary directory. It never uses DATABASE_URL. */
export async function createPrivatePostgres(): Promise<PrivatePostgres> {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const owner = getProcessOwner();
  const port = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), 'degchi-faults-'));
  if (owner) {
    await chown(directory, owner.uid, owner.gid);
  }
  let isRunning = false;

  async function runTool(name: string, ...toolArguments: string[]): Promise<void> {
    const toolPath = path.join(binaryDirectory, name);
    const options = { cwd: directory, ...owner };
    await promisify(execFile)(toolPath, [`--pgdata=${directory}`, ...toolArguments], options);
  }

  async function start(): Promise<void> {
    const options = `-h ${LOOPBACK_ADDRESS} -p ${port} -c unix_socket_directories=''`;
    await runTool('pg_ctl', 'start', '--log=server.log', `--options=${options}`);
    isRunning = true;
  }

  async function crash(): Promise<void> {
    await runTool('pg_ctl', 'stop', '--mode=immediate');
    isRunning = false;
  }

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale');
  return {
    url: `postgresql://postgres@${LOOPBACK_ADDRESS}:${port}`,
    start,
    crash,
    async [Symbol.asyncDispose]() {
      if (isRunning) {
        await crash();
      }
      await rm(directory, { recursive: true });
    },
  };
}
