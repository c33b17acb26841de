import {
  addManager,
  chooseOwnPassword,
  openTwoBranches,
  OWN_PASSWORD,
  shareDeniz,
  signInStaff,
} from '@tikir/dev/testing/accounts';
import { Person, serverUrl } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const bringIn = (manager, person, details = {}) =>
  manager.post('/branches/people', { memberId: person.id, ...details });
const namesOffered = async (manager) =>
  (await manager.list('/branches/people')).map(({ displayName }) => displayName);

test('a manager is offered the people of their other branches, and told who is ready', async () => {
  const { deniz, modaOwner } = await openTwoBranches();
  await chooseOwnPassword(deniz);

  expect(await modaOwner.list('/branches/people')).toMatchObject([
    { displayName: 'Deniz', workspaceName: 'Kadıköy Branch', passwordIsTemporary: false },
    { displayName: 'Ece', workspaceName: 'Kadıköy Branch', passwordIsTemporary: true },
  ]);
});

test('people who are here already, or deactivated there, are not offered', async () => {
  const { owner, ece, modaOwner } = await shareDeniz();
  await owner.patch(`/members/${ece.id}`, { active: false });

  expect(await namesOffered(modaOwner)).toEqual([]);
});

test('someone who works in two other branches is offered once', async () => {
  await shareDeniz();
  const thirdOwner = await Person.newOwner(serverUrl(), { name: 'Şişli Branch' });

  expect(await namesOffered(thirdOwner)).toEqual(['Deniz', 'Ece']);
});

test('a person added from another branch has one login for both, with a role in each', async () => {
  const { deniz, modaOwner } = await openTwoBranches();
  await chooseOwnPassword(deniz);

  await bringIn(modaOwner, deniz, { role: 'manager' });

  expect(await (await signInStaff({ password: OWN_PASSWORD })).list('/workspaces')).toMatchObject([
    { name: 'Kadıköy Branch', role: 'employee' },
    { name: 'Moda Branch', role: 'manager' },
  ]);
});

test('a person who still has a temporary password can’t be added', async () => {
  const { deniz, modaOwner } = await openTwoBranches();

  await expect(bringIn(modaOwner, deniz)).rejects.toMatchObject({ code: 'their_password_first' });
});

test('a manager of only this branch neither sees nor adds the other’s people', async () => {
  const { deniz, modaOwner } = await openTwoBranches();
  await chooseOwnPassword(deniz);
  const mert = await addManager(modaOwner);

  expect(await namesOffered(mert)).toEqual([]);
  await expect(bringIn(mert, deniz)).rejects.toMatchObject({ status: 404 });
});

test('nor does a manager who is only an employee in the other', async () => {
  const { ece, modaOwner, modaDeniz } = await shareDeniz();
  await chooseOwnPassword(ece);
  await modaOwner.patch(`/members/${modaDeniz.id}`, { role: 'manager' });

  expect(await namesOffered(modaDeniz)).toEqual([]);
  await expect(bringIn(modaDeniz, ece)).rejects.toMatchObject({ status: 404 });
});

test('adding a person twice is refused as such', async () => {
  const { deniz, modaOwner } = await shareDeniz();

  await expect(bringIn(modaOwner, deniz)).rejects.toMatchObject({ code: 'already_member' });
});

test('a person whose username is taken here can be given another', async () => {
  const { deniz, modaOwner } = await openTwoBranches();
  await chooseOwnPassword(deniz);
  await modaOwner.addStaff({ displayName: 'Deniz Kurt', username: 'deniz.k' });
  await expect(bringIn(modaOwner, deniz)).rejects.toMatchObject({ code: 'username_taken' });

  await bringIn(modaOwner, deniz, { username: 'deniz.kaya' });

  const phone = await signInStaff({ username: 'deniz.kaya', password: OWN_PASSWORD });
  expect(await phone.list('/workspaces')).toHaveLength(2);
});

test('someone who has left a branch still signs in with its code, to the other alone', async () => {
  const { owner, deniz, workspace } = await shareDeniz();
  await owner.patch(`/members/${deniz.id}`, { active: false });

  const phone = await signInStaff({ password: OWN_PASSWORD, workspaceCode: workspace.code });

  expect(await phone.list('/workspaces')).toMatchObject([{ name: 'Moda Branch' }]);
});

test('a person’s tasks in one branch do not show in the other', async () => {
  const { owner, deniz, modaDeniz } = await shareDeniz();

  await owner.addTask([deniz]);

  expect(await modaDeniz.today()).toEqual([]);
});
