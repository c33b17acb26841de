import { shareDeniz, signInStaff } from '@tikir/dev/testing/accounts';
import { cafeWithTask, openCafe, openRival, TelegramChat } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const { db } = testServer.services;

const remove = (person, name = person.workspace.name, { id } = person.workspace) =>
  person.delete(`/workspaces/${id}`, { name });

/** How many rows each table holds, for those that hold any. */
async function rowCounts() {
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const counts = {};
  for (const { name } of tables) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (rows.length > 0) counts[name] = rows.length;
  }
  return counts;
}

test('after a day’s work, deleting the workspace leaves only its owner’s account', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTask({
    reminderTime: '17:00',
    completion: 'everyone',
  });
  await TelegramChat.linkedTo(ece);
  await deniz.post('/telegram/link');
  await deniz.tick('Close the till', 'All correct');
  await deniz.post('/shifts/clock-in');
  await deniz.post('/leave', { type: 'annual', from: '2027-04-01', to: '2027-04-02' });
  await owner.put(`/schedule/${deniz.id}/2027-03-09`, { start: '09:00', end: '17:00' });
  await owner.post('/announcements', { body: 'We open late tomorrow.' });
  await clock.moveTo('2027-03-08 18:00');
  await ece.post('/reminders/snooze', { instanceIds: [(await ece.instance()).id] });

  await remove(owner);

  const { sign_in_attempts, telegram_pace, ...left } = await rowCounts();
  expect(left).toEqual({ users: 1, sessions: 1 });
});

test('staff who worked only there can no longer sign in', async () => {
  const { owner } = await openCafe();

  await remove(owner);

  await expect(signInStaff()).rejects.toMatchObject({ status: 401 });
});

test('someone who also works in another branch keeps their login and their work there', async () => {
  const { owner, modaOwner, modaDeniz } = await shareDeniz();
  await modaOwner.addTask([modaDeniz]);

  await remove(owner);

  expect(await modaDeniz.today()).toMatchObject([{ title: 'Close the till' }]);
});

test('two branches deleted at once leave no login that they shared', async () => {
  const { owner, modaOwner } = await shareDeniz();

  await Promise.all([remove(owner), remove(modaOwner)]);

  expect(await rowCounts()).toMatchObject({ users: 1 });
});

test('the push gateway forgets that workspace’s phones, and no other’s', async () => {
  const { owner, deniz, modaDeniz } = await shareDeniz();
  await deniz.post('/push/register', { deviceToken: 'phone-1' });

  await remove(owner);

  expect(testServer.push.registered).toEqual([{ memberId: modaDeniz.id, deviceToken: 'phone-1' }]);
});

test.each([" ali'nin  fırını ", 'ALİ’NİN FIRINI'])(
  'the name may be typed as "%s"',
  async (name) => {
    const { owner } = await openCafe({ name: "Ali'nin Fırını" });

    await remove(owner, name);

    expect(await owner.list('/workspaces')).toEqual([]);
  },
);

test.each(['', 'Kadıköy', 'Moda Branch'])('the name "%s" deletes nothing', async (name) => {
  const { owner } = await openCafe();

  await expect(remove(owner, name)).rejects.toMatchObject({
    fields: { name: expect.stringContaining("This isn't the workspace's name.") },
  });
  expect(await owner.list('/members')).toHaveLength(3);
});

test('an employee can’t delete the workspace', async () => {
  const { deniz } = await openCafe();

  await expect(remove(deniz)).rejects.toMatchObject({ status: 403 });
});

test('another business of the same name can’t either', async () => {
  const { workspace } = await openCafe();
  const rival = await openRival({ name: workspace.name });

  await expect(remove(rival, workspace.name, workspace)).rejects.toMatchObject({ status: 404 });
});
