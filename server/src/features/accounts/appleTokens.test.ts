import { addMinutes } from '@tikir/core/calendar/instants';
import { startFakeApple } from '@tikir/dev/fakeApple';
import { signInOwner } from '@tikir/dev/testing/accounts';
import { startBackgroundJobs } from '@tikir/dev/testing/backgroundJobs';
import { emptyServer } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createAppleGateway } from '../../gateways/apple';
import { runJob } from '../../jobs/runJob';
import { dueWork } from '../../jobs/sweep';

const { services, clock } = testServer;
const { db } = services;
const apple = await startFakeApple(clock);
services.apple = createAppleGateway({ ...apple.settings, timeoutMs: 1500 });

afterAll(() => apple.close());
beforeEach(async () => {
  await emptyServer();
  await db.deleteFrom('appleTokens').execute();
  Object.assign(apple, { calls: [], trouble: null });
});

const signIn = (details = {}) => signInOwner('apple', { authorizationCode: 'first', ...details });
const storedTokens = () => db.selectFrom('appleTokens').selectAll().execute();
const revoked = () => apple.calls.filter(({ path }) => path === '/auth/revoke');

async function runDueWork({ minutesLater = 0 } = {}) {
  clock.set(addMinutes(clock.now(), minutesLater));
  for (const work of (await dueWork(clock.now()).execute(db)).rows) await runJob(services, work);
}

async function deleteAccountOf(owner) {
  await owner.delete('/me');
  await runDueWork();
}

test.each([
  ['an iPhone', undefined],
  ['Apple’s web page', 'https://tikir.example/auth/apple/return/web'],
])('the code from %s is traded for a token', async (_place, redirectUri) => {
  await signIn({ redirectUri });

  expect(apple.calls).toEqual([
    {
      path: '/auth/token',
      client_id: 'app.tikir.dev',
      grant_type: 'authorization_code',
      code: 'first',
      redirect_uri: redirectUri,
    },
  ]);
});

test('deleting an account revokes its newest token, and nobody else’s', async () => {
  await signIn({ identityToken: 'dev-owner-2', authorizationCode: 'another' });
  await signIn();

  await deleteAccountOf(await signIn({ authorizationCode: 'second' }));

  expect(revoked()).toMatchObject([
    { client_id: 'app.tikir.dev', token: 'token-for-second', token_type_hint: 'refresh_token' },
  ]);
});

test('a revoked token is not kept', async () => {
  await deleteAccountOf(await signIn());

  expect(await storedTokens()).toEqual([]);
});

test('two servers at once revoke a token once', async () => {
  await (await signIn()).delete('/me');

  await Promise.all([runDueWork(), runDueWork()]);

  expect(revoked()).toHaveLength(1);
});

describe.each(['refuses', 'hangs'])('when Apple %s', (trouble) => {
  test('an owner still signs in', async () => {
    apple.trouble = trouble;

    const owner = await signIn();

    expect(await owner.get('/me')).toMatchObject({ provider: 'apple' });
  });

  test('the account is deleted all the same', async () => {
    const owner = await signIn();
    apple.trouble = trouble;

    await deleteAccountOf(owner);

    expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
  });

  test('the token is revoked an hour later', async () => {
    const owner = await signIn();
    apple.trouble = trouble;
    await deleteAccountOf(owner);
    apple.trouble = null;

    await runDueWork({ minutesLater: 60 });

    expect(revoked()).toMatchObject([{ token: 'token-for-first' }]);
  });
});

test('a token that Apple has refused for a week is dropped', async () => {
  const owner = await signIn();
  apple.trouble = 'refuses';
  await deleteAccountOf(owner);
  await db
    .updateTable('appleTokens')
    .set({ attempts: 7 * 24 - 1 })
    .execute();

  await runDueWork({ minutesLater: 60 });

  expect(await storedTokens()).toEqual([]);
});

test('the background workers take up a revocation', async () => {
  await (await signIn()).delete('/me');

  startBackgroundJobs('2027-03-08 08:01');

  await expect.poll(revoked).toHaveLength(1);
});
