import { shareDeniz, signInStaff } from '@tikir/dev/testing/accounts';
import { startBackgroundJobs } from '@tikir/dev/testing/backgroundJobs';
import { cafeWithTask, openCafe, openRival } from '@tikir/dev/testing/cafe';
import { copyRow, query } from '@tikir/dev/testing/rows';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const remove = (person, name = person.workspace.name, { id } = person.workspace) =>
  person.delete(`/workspaces/${id}`, { name });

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

  expect(await query('select provider from users')).toEqual([{ provider: 'google' }]);
});

test('the push gateway forgets that workspace’s phones, and no other’s', async () => {
  const { owner, deniz, modaDeniz } = await shareDeniz({ withPush: true });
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

test('a history too long for one request is erased by the jobs, and no other workspace’s', async () => {
  const { owner, deniz } = await cafeWithTask();
  const rival = await openRival();
  await rival.addTask([rival], { title: 'Bake' });
  await copyRow('instances', (await deniz.instance()).id, 10_000, "'period_key', n");
  await remove(owner);

  startBackgroundJobs('2027-03-08 08:01');

  await expect
    .poll(() => query('select title from instances union all select title from task_defs'))
    .toEqual([{ title: 'Bake' }, { title: 'Bake' }]);
});
