import {
  addManager,
  chooseOwnPassword,
  shareDeniz,
  signInStaff,
} from '@tikir/dev/testing/accounts';
import { openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { query } from '@tikir/dev/testing/rows';
import { expect, test } from 'vitest';

const create = (person, name = 'Moda Branch') =>
  person.post('/workspaces', { name, timeZone: 'Europe/Istanbul', language: 'en' });
const remove = (person) =>
  person.delete(`/workspaces/${person.workspace.id}`, { name: person.workspace.name });
const reset = (manager, person) =>
  manager.patch(`/members/${person.id}`, { password: 'second-chance' });

async function cafeWithManager() {
  const cafe = await openCafe();
  const mert = await addManager(cafe.owner);
  await chooseOwnPassword(mert);
  return { ...cafe, mert };
}

/** Copies the server's one workspace until its owner has that many. */
const growTo = (count) =>
  query(`
    insert into workspaces
    select copy.* from workspaces, generate_series(2, ${count}) as n, jsonb_populate_record(
      workspaces, jsonb_build_object('id', md5(n::text)::uuid, 'code', n)) as copy`);

test('a promoted manager can’t delete the owner’s workspace', async () => {
  const { owner, mert } = await cafeWithManager();

  await expect(remove(mert)).rejects.toMatchObject({ status: 403, code: 'creator_deletes' });
  expect(await owner.list('/workspaces')).toHaveLength(1);
});

test('they can once the owner has deleted their account', async () => {
  const { owner, mert } = await cafeWithManager();
  await owner.delete('/me');

  await remove(mert);

  expect(await query('select id from workspaces')).toEqual([]);
});

test('a workspace that a promoted manager makes is the owner’s, and both manage it', async () => {
  const { owner, mert, workspace } = await cafeWithManager();

  const moda = await create(mert);

  const modaOwner = await Person.in(serverUrl(), owner.token, moda);
  expect(moda.createdBy).toBe(workspace.createdBy);
  expect(await modaOwner.list('/members')).toMatchObject([
    { displayName: 'Ayşe Yılmaz', role: 'manager', username: null },
    { displayName: 'Mert', role: 'manager', username: 'mert.i' },
  ]);
});

test('so the owner can still reset that manager’s password', async () => {
  const { owner, mert } = await cafeWithManager();
  await create(mert);

  await reset(owner, mert);

  const phone = await signInStaff({ username: 'mert.i', password: 'second-chance' });
  expect(await phone.list('/workspaces')).toHaveLength(2);
});

test('with the owner gone, a promoted manager’s new workspace is their own', async () => {
  const { owner, mert } = await cafeWithManager();
  await owner.delete('/me');

  const { createdBy } = await create(mert);

  expect(await mert.get('/me')).toMatchObject({ userId: createdBy, ownerName: null });
});

test('a branch in which someone is deactivated does not stand in the way of their reset', async () => {
  const { owner, deniz, modaOwner, modaDeniz } = await shareDeniz();
  await modaOwner.patch(`/members/${modaDeniz.id}`, { active: false });

  await expect(reset(await addManager(owner), deniz)).resolves.toMatchObject({ id: deniz.id });
});

test('their account names that branch', async () => {
  const { deniz, modaOwner, modaDeniz } = await shareDeniz();

  await modaOwner.patch(`/members/${modaDeniz.id}`, { active: false });

  expect((await deniz.get('/me')).deactivatedIn).toEqual([
    { id: modaOwner.workspace.id, name: 'Moda Branch', forClients: false },
  ]);
});

test('of several calls at once for an owner’s 1,000th workspace, one gets it', async () => {
  const { owner, mert } = await cafeWithManager();
  await growTo(999);

  const calls = await Promise.allSettled(
    [owner, mert, owner, mert].map((person) => create(person)),
  );

  expect(calls.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(3).fill('One owner can have at most 1,000 workspaces.'),
  );
});
