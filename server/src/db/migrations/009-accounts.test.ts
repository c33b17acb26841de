import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '@tikir/dev/databases';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { accounts } from './001-accounts';
import { announcements } from './006-announcements';
import { passwordsAndWithdrawals } from './009-accounts';

const USER_ID = '7e2fa7f6-691c-4ba7-87c1-a77d66ac5206';

/** Migrates the first release's tables with those rows in them. */
async function migrateWith(inserts) {
  const url = scratchDatabaseUrl();
  await createDatabaseIfMissing(url);
  onTestFinished(() => dropDatabase(url));
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());

  const user = `insert into users (id, password_hash) values ('${USER_ID}', 'a hash');`;
  await client.query([accounts, announcements, user, inserts].join(''));
  await client.query(passwordsAndWithdrawals);
  return async (select) => (await client.query({ text: select, rowMode: 'array' })).rows;
}

test('each kind of attempt keeps its count', async () => {
  const read = await migrateWith(`insert into sign_in_attempts values
    ('deniz.k', '203.0.113.7', now(), 1),
    ('deniz.k', '203.0.113.7 among namesakes', now(), 2),
    ('${USER_ID}', 'changing their password', now(), 3)`);

  const rows = await read(
    'select kind, username, user_id, address, count from sign_in_attempts order by count',
  );

  expect(rows).toEqual([
    ['signIn', 'deniz.k', null, '203.0.113.7', 1],
    ['amongNamesakes', 'deniz.k', null, '203.0.113.7', 2],
    ['passwordChange', null, USER_ID, null, 3],
  ]);
});

test('a workspace whose creator has left has no creator, so that its managers can delete it', async () => {
  const read = await migrateWith(`insert into workspaces values (
    default, 'CODE', 'Moda', 'UTC', 'tr', 5, '18:00', '00:00', null, '${USER_ID}',
    now(), 0, current_date, '{}', null, now())`);

  expect(await read('select created_by from workspaces')).toEqual([[null]]);
});
