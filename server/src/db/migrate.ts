import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { checkDatabase } from './checkDatabase';
import { accounts } from './migrations/001-accounts';
import { absences } from './migrations/002-absences';
import { tasks } from './migrations/003-tasks';
import { messages } from './migrations/004-messages';
import { shifts } from './migrations/005-shifts';
import { announcements } from './migrations/006-announcements';
import { clients } from './migrations/007-clients';
import { actions } from './migrations/008-actions';
import { passwordsAndWithdrawals } from './migrations/009-accounts';
import { hours } from './migrations/010-hours';
import { apple } from './migrations/011-apple';
import { deeperTasks } from './migrations/012-tasks';
import { deeperReminders } from './migrations/013-reminders';
import { load } from './migrations/014-load';

function migration(statements: string): Migration {
  return {
    up: async (db) => {
      await sql.raw(statements).execute(db);
    },
  };
}

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': migration(accounts),
  '002-absences': migration(absences),
  '003-tasks': migration(tasks),
  '004-messages': migration(messages),
  '005-shifts': migration(shifts),
  '006-announcements': migration(announcements),
  '007-clients': migration(clients),
  '008-actions': migration(actions),
  '009-accounts': migration(passwordsAndWithdrawals),
  '010-hours': migration(hours),
  '011-apple': migration(apple),
  '012-tasks': migration(deeperTasks),
  '013-reminders': migration(deeperReminders),
  '014-load': migration(load),
};

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(url: string, { connectMs = 10_000 } = {}): Promise<void> {
  const connection = { connectionString: url, connectionTimeoutMillis: connectMs };
  await checkDatabase(connection);
  const pool = new pg.Pool({ ...connection, max: 1, idleTimeoutMillis: 0 });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    // Held by the pool's one connection until it closes.
    await sql`select pg_advisory_lock(hashtext('tikir migrations'))`.execute(db);
    await runMigrations({ connectionString: url, logger: new Logger(() => () => {}) });
    const provider = {
      getMigrations: (): Promise<typeof MIGRATIONS> => Promise.resolve(MIGRATIONS),
    };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}
