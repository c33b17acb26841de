import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const TIMEOUTS = {
  connectMs: 3000,
  betweenPingsMs: 1000,
  pingMs: 3000,
  lockMs: 5000,
  /** Far longer than any statement needs at the stated limits, so it stops only one that runs away. */
  statementMs: 60_000,
  /** A process cut off in mid-transaction cannot give its locks back, so PostgreSQL takes them. */
  abandonedTransactionMs: 20_000,
};

export type DatabaseTimeouts = typeof TIMEOUTS;

interface PoolOptions extends Pick<pg.PoolConfig, 'max' | 'types' | 'Client'> {
  timeouts?: Partial<DatabaseTimeouts>;
}

/**
 * A query cannot tell a silent network from its own slowness, and some rightly take long. So a
 * connection of its own asks what never does, for as long as the pool is open.
 */
async function watchForSilence(
  url: string,
  pool: pg.Pool,
  timeouts: DatabaseTimeouts,
  sockets: Set<Socket>,
): Promise<void> {
  const lookout = new pg.Pool({
    connectionString: url,
    max: 1,
    connectionTimeoutMillis: timeouts.connectMs,
    query_timeout: timeouts.pingMs,
    allowExitOnIdle: true,
  });
  // The next ping connects again.
  lookout.on('error', () => {});
  while (!pool.ended) {
    // One that opens while the ping waits may have found the network mended.
    const inDoubt = [...sockets];
    await lookout.query('select').catch((error: unknown) => {
      // A refusal, such as "too many clients", is an answer.
      if (!(error instanceof pg.DatabaseError)) inDoubt.forEach((socket) => socket.destroy());
    });
    await sleep(timeouts.betweenPingsMs, undefined, { ref: false });
  }
  await lookout.end();
}

/** These are sent once connected, because a pooler refuses them as start-up parameters. */
function sessionSettings(timeouts: DatabaseTimeouts): string {
  return `
    set lock_timeout = ${timeouts.lockMs};
    set statement_timeout = ${timeouts.statementMs};
    set idle_in_transaction_session_timeout = ${timeouts.abandonedTransactionMs};
    -- Compiling one of our queries takes longer than running it.
    set jit = off`;
}

/** A pool whose queries fail within seconds, instead of hanging, when the database is cut off. */
export function openPool(
  url: string,
  log: Logger,
  { timeouts: given, ...options }: PoolOptions,
): pg.Pool {
  const timeouts = { ...TIMEOUTS, ...given };
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    ...options,
    connectionString: url,
    connectionTimeoutMillis: timeouts.connectMs,
    onConnect: (client) => client.query(sessionSettings(timeouts)),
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
  void watchForSilence(url, pool, timeouts, sockets);
  return pool;
}
