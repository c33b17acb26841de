import { signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const SWEET = 'şeker-gül-42';

const usernameOf = async (details) =>
  (await (await signInStaff(details)).get('/me')).memberships[0].member.username;
const addMert = (owner, details) =>
  owner.post('/members', {
    displayName: 'Mert',
    username: 'mert.i',
    password: STAFF_PASSWORD,
    ...details,
  });

test('"Ece.Ş" signs ece.s in', async () => {
  await openCafe();

  expect(await usernameOf({ username: 'Ece.Ş' })).toBe('ece.s');
});

test('a username given with Turkish letters and spaces is stored plain', async () => {
  const { owner } = await openCafe();

  expect(await addMert(owner, { username: 'Çağrı Öztürk' })).toMatchObject({
    username: 'cagriozturk',
  });
});

test.each([
  ['set with a space at its end', `${SWEET} `, SWEET],
  ['typed between spaces', SWEET, ` ${SWEET} `],
  ['typed with combining marks', SWEET, SWEET.normalize('NFD')],
  ['set with combining marks', SWEET.normalize('NFD'), SWEET],
  ['pasted with a direction mark', SWEET, `\u200e${SWEET}`],
])('a password %s signs in', async (_case, set, typed) => {
  await addMert((await openCafe()).owner, { password: set });

  expect(await usernameOf({ username: 'mert.i', password: typed })).toBe('mert.i');
});

test('changing a password tidies the old one and the new', async () => {
  const { deniz } = await openCafe();

  await deniz.post('/me/password', {
    currentPassword: `${STAFF_PASSWORD} `,
    newPassword: `${SWEET} `,
  });

  expect(await usernameOf({ password: SWEET })).toBe('deniz.k');
});

test('spaces around a password don’t count towards its length', async () => {
  const { owner } = await openCafe();

  await expect(addMert(owner, { password: 'short    ' })).rejects.toMatchObject({
    fields: { password: 'Use at least 8 characters.' },
  });
});
