import { addManager, signInStaff } from '@tikir/dev/testing/accounts';
import { cafeWithTask, openCafe, openRival } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const STEPS_DOWN = [{ role: 'employee' }, { active: false }];

const add = (manager, username, displayName = 'Someone') =>
  manager.post('/members', { displayName, username, password: 'first-day-1' });

test('a username is stored trimmed and in lower case, with İ, I and ı as i', async () => {
  const { owner } = await openCafe();

  expect(await add(owner, ' İLKAY.Irmak_ı ')).toMatchObject({ username: 'ilkay.irmak_i' });
});

test.each(['ab', 'a'.repeat(31), 'deniz@k', 'мария', 'deniz@cafe'])(
  'the username "%s" is refused, with what is allowed',
  async (username) => {
    const { owner } = await openCafe();

    await expect(add(owner, username)).rejects.toMatchObject({
      fields: { username: expect.stringContaining('Use 3 to 30 of a–z') },
    });
  },
);

test('a colleague’s username is refused, however it is typed', async () => {
  const { owner } = await openCafe();

  await expect(add(owner, 'DENİZ.K')).rejects.toMatchObject({ code: 'username_taken' });
});

test('a person can’t be renamed to a colleague’s username', async () => {
  const { owner, ece } = await openCafe();

  const renaming = owner.patch(`/members/${ece.id}`, { username: 'deniz.k' });

  await expect(renaming).rejects.toMatchObject({ status: 409, code: 'username_taken' });
});

test('deactivation takes effect on the person’s next call', async () => {
  const { owner, deniz } = await openCafe();

  await owner.patch(`/members/${deniz.id}`, { active: false });

  await expect(deniz.today()).rejects.toMatchObject({ status: 403, code: 'account_disabled' });
});

test('a deactivated person’s history is kept', async () => {
  const { owner, deniz } = await cafeWithTask();
  const { id } = await deniz.tick();

  await owner.patch(`/members/${deniz.id}`, { active: false });

  expect(await owner.get(`/instances/${id}`)).toMatchObject({ state: 'done', doneBy: deniz.id });
});

test('a reactivated person signs in with the password that they had', async () => {
  const { owner, deniz } = await openCafe();
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await owner.patch(`/members/${deniz.id}`, { active: true });

  expect(await (await signInStaff()).list('/workspaces')).toMatchObject([{ role: 'employee' }]);
});

test.each(STEPS_DOWN)('the creator can’t be given %o', async (change) => {
  const { owner } = await openCafe();
  const mert = await addManager(owner);

  const changing = mert.patch(`/members/${owner.id}`, change);

  await expect(changing).rejects.toMatchObject({ code: 'creator_stays' });
});

test.each(STEPS_DOWN)('the last active manager can’t be given %o', async (change) => {
  const { owner } = await openCafe();
  const mert = await addManager(owner);
  await owner.delete('/me');

  const changing = mert.patch(`/members/${mert.id}`, change);

  await expect(changing).rejects.toMatchObject({ code: 'last_manager' });
});

test.each([{ username: 'ayse' }, { password: 'first-day-1' }])(
  'an owner can’t be given %o',
  async (change) => {
    const { owner } = await openCafe();
    const mert = await addManager(owner);

    const changing = mert.patch(`/members/${owner.id}`, change);

    await expect(changing).rejects.toMatchObject({ code: 'owner_has_no_password' });
  },
);

test('an employee can’t make themselves a manager', async () => {
  const { deniz } = await openCafe();

  const changing = deniz.patch(`/members/${deniz.id}`, { role: 'manager' });

  await expect(changing).rejects.toMatchObject({ status: 403, code: 'managers_only' });
});

test('another business can’t reset a person’s password', async () => {
  const { deniz } = await openCafe();
  const rival = await openRival();

  const resetting = rival.patch(`/members/${deniz.id}`, { password: 'first-day-1' });

  await expect(resetting).rejects.toMatchObject({ status: 404 });
});
