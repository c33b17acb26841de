import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { dropDatabase, scratchDatabaseUrl } from '../databases';

/** Runs `dev/server.ts` in a process of its own, on a free port. */
export async function spawnDevServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SEED: 'false',
      PUSH: 'false',
      JOBS: 'false',
      // All stages of `npm test` share PostgreSQL's default 100.
      CONNECTIONS: '5',
      LOG_LEVEL: 'error',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error('The dev server ended before it listened')), reject);
    createInterface(child.stdout).on('line', (line) => {
      const address = /dev server is at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    await exited;
  };
  return { url, stop };
}

/** The same, on a new database that is dropped when it stops. */
export async function spawnScratchServer(environment: Record<string, string> = {}) {
  const databaseUrl = scratchDatabaseUrl();
  const server = await spawnDevServer({ DATABASE_URL: databaseUrl, ...environment });
  const stop = async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  };
  return { url: server.url, stop };
}
