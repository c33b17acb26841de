import { addManager, openTwoBranches, signInOwner } from '@tikir/dev/testing/accounts';
import { emptyServer, openCafe, TelegramChat } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const { db } = testServer.services;
const storedOwners = () =>
  db.selectFrom('users').selectAll().where('provider', 'is not', null).execute();

async function cafeWithSecondManager(options = {}) {
  const cafe = await openCafe(options);
  return { ...cafe, mert: await addManager(cafe.owner) };
}

test('an owner with no workspace deletes their account, and nothing of it stays', async () => {
  await emptyServer();
  const owner = await signInOwner();

  await owner.delete('/me');

  expect(await storedOwners()).toEqual([]);
});

test('a workspace’s only manager is told to hand it over or delete it first', async () => {
  const { owner } = await openCafe();

  await expect(owner.delete('/me')).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('You are the only manager of Kadıköy Branch.'),
  });
});

test('a deactivated manager is nobody to hand a workspace over to', async () => {
  const { owner, mert } = await cafeWithSecondManager();
  await owner.patch(`/members/${mert.id}`, { active: false });

  await expect(owner.delete('/me')).rejects.toMatchObject({ code: 'only_manager' });
});

test('the workspaces that stand in the way can be listed beforehand', async () => {
  const { owner } = await openTwoBranches();
  await addManager(owner);

  expect(await owner.list('/workspaces/managed-alone')).toMatchObject([{ name: 'Moda Branch' }]);
});

test('deleting an account signs it out everywhere', async () => {
  const { owner } = await cafeWithSecondManager();
  const otherPhone = await signInOwner();

  await owner.delete('/me');

  await expect(otherPhone.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('the same Google sign-in then starts a new, empty account', async () => {
  const { owner } = await cafeWithSecondManager();

  await owner.delete('/me');

  expect(await (await signInOwner()).get('/me')).toMatchObject({ memberships: [] });
});

test('their identity, phone and Telegram chat are forgotten', async () => {
  const { owner, mert } = await cafeWithSecondManager({ withPush: true });
  await TelegramChat.linkedTo(owner);
  await owner.post('/push/register', { deviceToken: 'phone-1' });

  await owner.delete('/me');

  expect(await storedOwners()).toMatchObject([{ subject: null, name: null }]);
  expect(testServer.push.registered).toEqual([]);
  expect((await mert.list('/members'))[0]).toMatchObject({ id: owner.id, telegramChatId: null });
});

test('a colleague’s history still shows what they did', async () => {
  const { owner, deniz } = await cafeWithSecondManager();
  await owner.addTask([owner, deniz]);
  await owner.tick('Close the till', 'All correct');

  await owner.delete('/me');

  expect(await deniz.instance()).toMatchObject({ doneByName: 'Ayşe Yılmaz', note: 'All correct' });
});

test('their open tasks are withdrawn', async () => {
  const { owner, mert } = await cafeWithSecondManager();
  await owner.addTask([owner]);

  await owner.delete('/me');

  expect(await mert.list('/tasks/today')).toEqual([]);
});

test('a deleted account can’t be reactivated, to stand in as a manager who never comes', async () => {
  const { owner, mert } = await cafeWithSecondManager();
  await owner.delete('/me');

  const reactivating = mert.patch(`/members/${owner.id}`, { active: true });

  await expect(reactivating).rejects.toMatchObject({ code: 'account_deleted' });
});

test('staff can’t delete their login', async () => {
  const { deniz } = await openCafe();

  await expect(deniz.delete('/me')).rejects.toMatchObject({ code: 'staff_account_stays' });
});
