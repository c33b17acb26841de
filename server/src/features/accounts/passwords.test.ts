import {
  addManager,
  chooseOwnPassword,
  OWN_PASSWORD,
  shareDeniz,
  signInStaff,
} from '@tikir/dev/testing/accounts';
import { openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const accountWith = async (password) => (await signInStaff({ password })).get('/me');
const reset = (manager, person) =>
  manager.patch(`/members/${person.id}`, { password: 'second-chance' });
const guess = (person) =>
  person.post('/me/password', { currentPassword: 'a wrong guess', newPassword: OWN_PASSWORD });

test('a changed password takes the old one’s place, and is not temporary', async () => {
  const { deniz } = await openCafe();

  await chooseOwnPassword(deniz);

  expect(await accountWith(OWN_PASSWORD)).toMatchObject({ passwordIsTemporary: false });
  await expect(accountWith(STAFF_PASSWORD)).rejects.toMatchObject({ status: 401 });
});

test('changing a password ends the person’s other sign-ins, and keeps this one', async () => {
  const { deniz } = await openCafe();
  const otherPhone = await signInStaff();

  await chooseOwnPassword(deniz);

  await expect(otherPhone.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(deniz.today()).resolves.toEqual([]);
});

test('a wrong current password is refused by its field', async () => {
  const { deniz } = await openCafe();

  await expect(guess(deniz)).rejects.toMatchObject({
    fields: { currentPassword: "This isn't your current password." },
  });
});

test('after 10 wrong guesses even the right current password is refused', async () => {
  const { deniz } = await openCafe();
  await Promise.allSettled(Array.from({ length: 10 }, () => guess(deniz)));

  await expect(chooseOwnPassword(deniz)).rejects.toMatchObject({ status: 429 });
});

test.each([
  ['short', 'Use at least 8 characters.'],
  [STAFF_PASSWORD, 'Choose one that differs from the current password.'],
])('"%s" will not do as the new password', async (newPassword, message) => {
  const { deniz } = await openCafe();

  const changing = deniz.post('/me/password', { currentPassword: STAFF_PASSWORD, newPassword });

  await expect(changing).rejects.toMatchObject({ fields: { newPassword: message } });
});

test('an owner can’t give themselves a password', async () => {
  const { owner } = await openCafe();

  await expect(chooseOwnPassword(owner)).rejects.toMatchObject({ code: 'owner_has_no_password' });
});

test('a reset replaces the password with a temporary one', async () => {
  const { owner, deniz } = await openCafe();
  await chooseOwnPassword(deniz);

  await reset(owner, deniz);

  expect(await accountWith('second-chance')).toMatchObject({ passwordIsTemporary: true });
  await expect(accountWith(OWN_PASSWORD)).rejects.toMatchObject({ status: 401 });
});

test('a reset ends that person’s sign-ins, and nobody else’s', async () => {
  const { owner, deniz, ece } = await openCafe();

  await reset(owner, deniz);

  await expect(deniz.today()).rejects.toMatchObject({ status: 401 });
  await expect(ece.today()).resolves.toEqual([]);
});

test('no sign-in with the old password outlives a reset made at the same moment', async () => {
  const { owner, deniz } = await openCafe();

  const resetting = reset(owner, deniz);
  const uses = Array.from({ length: 8 }, async () => {
    const phone = await signInStaff();
    await resetting;
    return phone.get('/me');
  });

  const statuses = (await Promise.allSettled(uses)).map(({ reason }) => reason?.status);
  expect(statuses).toEqual(Array(8).fill(401));
});

test('a manager can’t reset their own password without the current one', async () => {
  const mert = await addManager((await openCafe()).owner);

  await expect(reset(mert, mert)).rejects.toMatchObject({ code: 'reset_own_password' });
});

test('someone who manages all of a person’s workspaces can reset their password', async () => {
  const { owner, deniz } = await shareDeniz();

  await reset(owner, deniz);

  expect((await accountWith('second-chance')).memberships).toHaveLength(2);
});

test('a manager of only one of them can’t', async () => {
  const { owner, deniz } = await shareDeniz();
  const mert = await addManager(owner);

  await expect(reset(mert, deniz)).rejects.toMatchObject({ code: 'reset_needs_all_workspaces' });
});
