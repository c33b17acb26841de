import { signInOwner, signInStaff } from '@tikir/dev/testing/accounts';
import { emptyServer, openCafe } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const accountOf = async (signingIn) => (await signingIn).get('/me');

test('an owner’s first sign-in creates an account with no workspace', async () => {
  await emptyServer();

  const account = await accountOf(signInOwner());

  expect(account).toMatchObject({ provider: 'google', name: 'Ayşe Yılmaz', memberships: [] });
});

test('an owner who signs in again finds their workspace', async () => {
  const { workspace } = await openCafe();

  expect(await accountOf(signInOwner())).toMatchObject({ memberships: [{ workspace }] });
});

test('the same subject at another provider is another person', async () => {
  await openCafe();

  expect(await accountOf(signInOwner('apple'))).toMatchObject({ memberships: [] });
});

test('a token that the provider does not vouch for signs nobody in', async () => {
  await emptyServer();

  const signingIn = signInOwner('google', { identityToken: 'made-up' });

  await expect(signingIn).rejects.toMatchObject({ status: 401, code: 'identity_rejected' });
});

test('signing out ends that sign-in and no other', async () => {
  const { deniz } = await openCafe();
  const otherPhone = await signInStaff();

  await deniz.post('/auth/sign-out');

  await expect(deniz.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(otherPhone.get('/me')).resolves.toMatchObject({ provider: null });
});

test('a token that goes unused for 180 days expires', async () => {
  const { deniz, clock } = await openCafe({ now: '2027-03-08 08:00' });

  await clock.moveTo('2027-09-04 09:00');

  await expect(deniz.get('/me')).rejects.toMatchObject({ status: 401, code: 'not_signed_in' });
});

test('a token that is used now and then lives on', async () => {
  const { deniz, clock } = await openCafe({ now: '2027-03-08 08:00' });
  await clock.moveTo('2027-09-03 08:00');
  await deniz.get('/me');

  await clock.moveTo('2028-02-01 08:00');

  await expect(deniz.get('/me')).resolves.toMatchObject({ provider: null });
});

test('the database holds neither a token nor a password', async () => {
  const { owner } = await openCafe();
  const mert = await owner.addStaff({ displayName: 'M', username: 'mert', password: 'sea-breeze' });

  const rows = await testServer.services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll()
    .execute();

  expect(rows).toHaveLength(4);
  expect(JSON.stringify(rows)).not.toContain(mert.token);
  expect(JSON.stringify(rows)).not.toContain('sea-breeze');
});
