import { addManager, chooseOwnPassword } from '@tikir/dev/testing/accounts';
import { openCafe, openRival } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const create = (person, settings = {}) =>
  person.post('/workspaces', {
    name: 'Moda Branch',
    timeZone: 'Europe/Istanbul',
    language: 'tr',
    ...settings,
  });

test('a new workspace has the default settings, and a code with no look-alike letters', async () => {
  const { owner } = await openCafe();

  expect(await create(owner)).toMatchObject({
    code: expect.stringMatching(/^[^01ILO]{8}$/),
    lateGraceMin: 5,
    summaryTime: '18:00',
    dayStartsAt: '00:00',
  });
});

test.each([
  ['name', '  '],
  ['timeZone', 'Europe/Atlantis'],
  ['lateGraceMin', -1],
  ['summaryTime', '24:00'],
  ['dayStartsAt', '06:01'],
])('a bad %s is refused by its field', async (field, value) => {
  const { owner } = await openCafe();

  await expect(create(owner, { [field]: value })).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('an employee can’t create a workspace', async () => {
  const { deniz } = await openCafe();
  await chooseOwnPassword(deniz);

  await expect(create(deniz)).rejects.toMatchObject({ code: 'managers_only' });
});

test('a staff manager must replace a temporary password before creating one', async () => {
  const mert = await addManager((await openCafe()).owner);

  await expect(create(mert)).rejects.toMatchObject({ code: 'own_password_first' });
});

test('a staff manager with their own password creates one, and manages it', async () => {
  const mert = await addManager((await openCafe()).owner);
  await chooseOwnPassword(mert);

  const { id } = await create(mert);

  expect((await mert.list('/workspaces'))[1]).toMatchObject({ id, role: 'manager' });
});

test('changing one setting leaves the others as they were', async () => {
  const { owner, workspace } = await openCafe({ lateGraceMin: 10, summaryTime: '21:00' });

  const changed = await owner.patch(`/workspaces/${workspace.id}`, { name: ' Moda ' });

  expect(changed).toEqual({ ...workspace, name: 'Moda' });
});

test('another business can’t change the settings', async () => {
  const { workspace } = await openCafe();
  const rival = await openRival();

  const changing = rival.patch(`/workspaces/${workspace.id}`, { name: 'Ours now' });

  await expect(changing).rejects.toMatchObject({ status: 404 });
});
