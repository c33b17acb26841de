import { once } from 'node:events';
import { isConnectionError } from '../db/errors';

export type Stop = () => Promise<void>;

const NO_DATABASE = 'PostgreSQL does not answer. Start it, or set DATABASE_URL to where it runs.';

export function describeStartFailure(error: unknown): string {
  if (isConnectionError(error)) return NO_DATABASE;
  return error instanceof Error ? error.message : String(error);
}

/** Starts a server, and lets it finish its work when the process is told to end. */
export async function runUntilSignalled(start: () => Promise<Stop>): Promise<void> {
  const signalled = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const stop = await start().catch((error: unknown) => {
    console.error(describeStartFailure(error));
    process.exit(1);
  });
  await signalled;
  await stop();
}
