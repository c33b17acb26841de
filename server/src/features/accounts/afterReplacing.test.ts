import { chooseOwnPassword, OWN_PASSWORD, signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe, openRival } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const NEW = { password: 'second-chance' };

const reset = (manager, person) => manager.patch(`/members/${person.id}`, NEW);
const tenTimes = (attempt) => Promise.allSettled(Array.from({ length: 10 }, attempt));
const lockOut = () => tenTimes(() => signInStaff({ password: 'a wrong guess' }));
const workspaceOf = async (details) =>
  (await (await signInStaff(details)).list('/workspaces'))[0].name;

/** Two businesses, each with a `deniz.k` who has the same temporary password. */
async function twoNamesakes() {
  const cafe = await openCafe();
  const rival = await openRival();
  const namesake = await rival.addStaff({ displayName: 'Another Deniz', username: 'deniz.k' });
  return { ...cafe, rival, namesake };
}

test.each([
  ['changed', ({ deniz }) => chooseOwnPassword(deniz)],
  ['reset', ({ owner, deniz }) => reset(owner, deniz)],
  [
    'changed twice',
    async ({ deniz }) => {
      await chooseOwnPassword(deniz);
      await deniz.post('/me/password', {
        currentPassword: OWN_PASSWORD,
        newPassword: 'a third one',
      });
    },
  ],
])('a temporary password that was %s does not open a namesake’s account', async (_how, replace) => {
  await replace(await twoNamesakes());

  await expect(signInStaff()).rejects.toMatchObject({ code: 'workspace_required' });
});

test('nor, with the code, does it open the person’s own', async () => {
  const { deniz, workspace } = await twoNamesakes();
  await chooseOwnPassword(deniz);

  await expect(signInStaff({ workspaceCode: workspace.code })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});

test('the namesake who still has it signs in with their code', async () => {
  const { deniz, rival } = await twoNamesakes();
  await chooseOwnPassword(deniz);

  expect(await workspaceOf({ workspaceCode: rival.workspace.code })).toBe('Rival Bakery');
});

test('after ten wrong passwords and a reset, the new one works', async () => {
  const { owner, deniz } = await openCafe();
  await lockOut();

  await reset(owner, deniz);

  expect(await workspaceOf(NEW)).toBe('Kadıköy Branch');
});

test('ten wrong passwords after a reset lock the person out again', async () => {
  const { owner, deniz } = await openCafe();
  await reset(owner, deniz);

  await lockOut();

  await expect(signInStaff(NEW)).rejects.toMatchObject({ status: 429 });
});

test('a second reset lifts that lockout too', async () => {
  const { owner, deniz } = await openCafe();
  await reset(owner, deniz);
  await lockOut();

  await reset(owner, deniz);

  expect(await workspaceOf(NEW)).toBe('Kadıköy Branch');
});

test('resetting a namesake does not lift the lockout', async () => {
  const { rival, namesake } = await twoNamesakes();
  await lockOut();

  await reset(rival, namesake);

  await expect(signInStaff()).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('someone who guessed too often at their current password can change it after a reset', async () => {
  const { owner, deniz } = await openCafe();
  const change = (phone, currentPassword) =>
    phone.post('/me/password', { currentPassword, newPassword: OWN_PASSWORD });
  await tenTimes(() => change(deniz, 'a wrong guess'));

  await reset(owner, deniz);

  await expect(change(await signInStaff(NEW), NEW.password)).resolves.toEqual({});
});
