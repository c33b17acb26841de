import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECT_TIMEOUT_MS = 3000;
const PING_EVERY_MS = 1000;
const PING_TIMEOUT_MS = 3000;
// Waiting longer would let one busy workspace use up the connections of all.
const LOCK_TIMEOUT_MS = 5000;
// A process that is cut off in mid-transaction cannot give its locks back, so PostgreSQL takes them.
const ABANDONED_TRANSACTION_MS = 20_000;

/**
 * A query cannot tell a silent network from its own slowness, and some rightly take long. So a
 * connection of its own asks what never does, for as long as the pool is open.
 */
async function watchForSilence(url: string, pool: pg.Pool, onSilence: () => void): Promise<void> {
  const lookout = new pg.Pool({
    connectionString: url,
    max: 1,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: PING_TIMEOUT_MS,
    allowExitOnIdle: true,
  });
  // The next ping connects again.
  lookout.on('error', () => {});
  while (!pool.ended) {
    await lookout.query('select').catch((error: unknown) => {
      // A refusal, such as "too many clients", is an answer.
      if (!(error instanceof pg.DatabaseError)) onSilence();
    });
    await sleep(PING_EVERY_MS, undefined, { ref: false });
  }
  await lookout.end();
}

/** A pool whose queries fail within seconds, instead of hanging, when the database is cut off. */
export function openPool(
  url: string,
  log: Logger,
  options: Pick<pg.PoolConfig, 'max' | 'types' | 'Client'>,
): pg.Pool {
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    ...options,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    stream: () => {
      const socket = new Socket();
      sockets.add(socket);
      return socket.on('close', () => sockets.delete(socket));
    },
  });
  // A connection that breaks with no listener would end the process.
  const noteLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  void watchForSilence(url, pool, () => sockets.forEach((socket) => socket.destroy()));
  return pool;
}
