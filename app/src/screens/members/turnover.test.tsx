import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type, waitFor } from '@tikir/dev/testing/phone';

async function openTeam() {
  const cafe = await openCafe();
  await cafe.owner.addTask([cafe.deniz]);
  await openApp({ as: cafe.owner });
  await tap(/^Team/);
  return cafe;
}

test('one more tap gives a new hire a colleague’s tasks', async () => {
  const { owner } = await openTeam();
  await tap('Add a person');
  await type('Name', 'Mert');

  await tap('Deniz', 'radio');
  await tap('Save');

  await waitFor(async () => expect((await owner.list('/tasks'))[0].assigneeIds).toHaveLength(2));
});

test('deactivating someone names the tasks that only they have, and hands them over', async () => {
  const { ece } = await openTeam();
  for (const control of [/deniz\.k/, /^Edit/, 'Deactivate']) await tap(control);
  await screen.findByText('Only Deniz has this task: Close the till');

  await tap('Ece', 'radio');
  await tap(/deactivate/i);

  await waitFor(async () => expect(await ece.today()).toHaveLength(1));
});

test('saving a name leaves the role that another manager has just changed', async () => {
  const { owner, deniz } = await openTeam();
  for (const control of [/deniz\.k/, /^Edit/]) await tap(control);
  await type('Name', 'Deniz Kaya');
  await owner.patch(`/members/${deniz.id}`, { role: 'manager' });

  await tap('Save');

  await screen.findByText('Saved');
  expect(await owner.list('/members')).toContainEqual(
    expect.objectContaining({ displayName: 'Deniz Kaya', role: 'manager' }),
  );
});
