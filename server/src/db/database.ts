import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PreparingClient } from './namedStatements';
import { openPool, type DatabaseTimeouts } from './pool';
import type { Tables } from './tables';

/** For work that is right with or without a transaction around it. */
export type Database = Kysely<Tables>;

/** For work that takes locks, or whose statements must be stored together. The pool won't do. */
export type Transaction = KyselyTransaction<Tables>;

// Rows come back as the API writes them: days and instants as strings, and counts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

export interface DatabaseOptions {
  /** The size of the pool. */
  connections?: number;
  timeouts?: Partial<DatabaseTimeouts>;
}

export function openDatabase(
  url: string,
  log: Logger,
  { connections = 16, timeouts }: DatabaseOptions = {},
): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: async () =>
        openPool(url, log, { max: connections, timeouts, types, Client: PreparingClient }),
    }),
    plugins: [new CamelCasePlugin()],
  });
}
