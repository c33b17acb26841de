import { signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe, openRival, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const memberIdOf = async (signingIn) =>
  (await (await signingIn).get('/me')).memberships[0].member.id;

async function addNamesake(password) {
  const rival = await openRival();
  return rival.addStaff({ displayName: 'Another Deniz', username: 'deniz.k', password });
}

async function guessTogether(times) {
  const guesses = Array.from({ length: times }, () => signInStaff({ password: 'a wrong guess' }));
  return (await Promise.allSettled(guesses)).map(({ reason }) => reason.status);
}

test.each([
  ' deniz.k ',
  'DENİZ.K',
  'DENIZ.K',
  'denız.k',
  'Deniz. K',
  '\u200edeniz.k',
  'deni\u0307z.k',
])('the username typed as "%s" signs Deniz in', async (username) => {
  const { deniz } = await openCafe();

  expect(await memberIdOf(signInStaff({ username }))).toBe(deniz.id);
});

test.each([
  ['a wrong password', { password: 'not-the-password' }],
  ['the password in capitals', { password: STAFF_PASSWORD.toUpperCase() }],
  ['an unknown username', { username: 'nobody' }],
])('%s gets the one answer that gives nothing away', async (_case, details) => {
  await openCafe();

  await expect(signInStaff(details)).rejects.toMatchObject({
    status: 401,
    message: 'Username or password incorrect.',
  });
});

test('a deactivated person with the right password is told so', async () => {
  const { owner, deniz } = await openCafe();
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await expect(signInStaff()).rejects.toMatchObject({
    status: 403,
    message: 'Account disabled by your manager.',
  });
});

test('a wrong password does not reveal that the account is disabled', async () => {
  const { owner, deniz } = await openCafe();
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await expect(signInStaff({ password: 'a wrong guess' })).rejects.toMatchObject({ status: 401 });
});

test('among five namesakes, the password tells who is signing in', async () => {
  const { deniz } = await openCafe();
  for (let n = 0; n < 4; n++) await addNamesake(`another-password-${n}`);

  expect(await memberIdOf(signInStaff())).toBe(deniz.id);
});

test('among six namesakes, the workspace code is asked for', async () => {
  await openCafe();
  for (let n = 0; n < 5; n++) await addNamesake(`another-password-${n}`);

  await expect(signInStaff()).rejects.toMatchObject({ status: 409, code: 'workspace_required' });
});

test('of two namesakes with one password, neither is picked', async () => {
  await openCafe();
  await addNamesake(STAFF_PASSWORD);

  await expect(signInStaff()).rejects.toMatchObject({ status: 409, code: 'workspace_required' });
});

test('the workspace code tells them apart, in any case and with spaces or dashes', async () => {
  await openCafe();
  const namesake = await addNamesake(STAFF_PASSWORD);
  const code = namesake.workspace.code.toLowerCase();

  const signingIn = signInStaff({ workspaceCode: ` ${code.slice(0, 4)}-${code.slice(4)} ` });

  expect(await memberIdOf(signingIn)).toBe(namesake.id);
});

test('a code that no workspace has is named as the cause', async () => {
  await openCafe();

  await expect(signInStaff({ workspaceCode: 'NOSUCH00' })).rejects.toMatchObject({
    status: 401,
    fields: { workspaceCode: 'No workspace has this code. Check it, or leave it empty.' },
  });
});

test('after 10 failures even the right password is refused, and the limit is named', async () => {
  await openCafe();
  await guessTogether(10);

  await expect(signInStaff({ username: 'DENİZ.K' })).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('10 in 15 minutes'),
  });
});

test('of 14 wrong passwords sent together, only 10 are checked', async () => {
  await openCafe();

  const statuses = await guessTogether(14);

  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('the limit lifts after 15 minutes', async () => {
  const { deniz, clock } = await openCafe({ now: '2027-03-08 08:00' });
  await guessTogether(10);

  await clock.moveTo('2027-03-08 08:16');

  expect(await memberIdOf(signInStaff())).toBe(deniz.id);
});

test('failures for one username do not lock a colleague out', async () => {
  const { ece } = await openCafe();
  await guessTogether(10);

  expect(await memberIdOf(signInStaff({ username: 'ece.s' }))).toBe(ece.id);
});

test('failures from one address do not lock the person out at another', async () => {
  const { deniz } = await openCafe();
  await guessTogether(10);

  const signingIn = signInStaff({}, { 'x-forwarded-for': '203.0.113.7' });

  expect(await memberIdOf(signingIn)).toBe(deniz.id);
});

test('sign-ins that succeed do not count towards the limit', async () => {
  const { deniz } = await openCafe();
  for (let n = 0; n < 10; n++) await signInStaff();

  expect(await memberIdOf(signInStaff())).toBe(deniz.id);
});

test('a password is tried on namesakes only 10 times before the code is asked for', async () => {
  await openCafe();
  await addNamesake('another-password');
  for (let n = 0; n < 10; n++) await signInStaff();

  await expect(signInStaff()).rejects.toMatchObject({ code: 'workspace_required' });
});
