import { Refusal } from '@tikir/core/contract/refusal';
import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';

/** A quarter of the pool, so a workspace whose calls all wait for a lock leaves the rest to others. */
const AT_ONCE = 4;
/** A phone stops waiting after 15 seconds. */
const LONGEST_WAIT_MS = 10_000;

interface Line {
  places: SemaphoreInterface;
  length: number;
}

const lines = new Map<string, Line>();
const TOO_BUSY = new Refusal('unavailable');

/** Lets a few of a workspace's reads, and a few of its writes, run at once. The rest wait without a connection. */
export async function inItsTurn<Result>(
  workspaceId: string,
  kind: 'read' | 'write',
  work: () => Promise<Result>,
): Promise<Result> {
  const name = `${workspaceId} ${kind}`;
  const line = lines.get(name) ?? {
    places: withTimeout(new Semaphore(AT_ONCE), LONGEST_WAIT_MS, TOO_BUSY),
    length: 0,
  };
  lines.set(name, line);
  line.length += 1;
  try {
    return await line.places.runExclusive(work);
  } finally {
    line.length -= 1;
    if (line.length === 0) lines.delete(name);
  }
}
