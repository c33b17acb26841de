import { signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type } from '@tikir/dev/testing/phone';

async function openNewPerson() {
  await openApp({ as: (await openCafe()).owner });
  await tap(/^Team/);
  await screen.findByText(/deniz\.k/);
  await tap('Add a person');
}

test('a name is enough: the suggested username is free, and signs in with the suggested password', async () => {
  await openNewPerson();
  await type('Name', 'Deniz Korkmaz');

  await tap('Save');

  const password = (await screen.findByText(/^[a-z]{4}-\d{4}-[a-z]{4}$/)).props.children;
  const phone = await signInStaff({ username: 'deniz.k2', password });
  expect(await phone.list('/workspaces')).toHaveLength(1);
});

test('a username that the manager typed stays when the name changes', async () => {
  await openNewPerson();
  await type('Name', 'Mert');
  await type('Username', 'barista');

  await type('Name', 'Mert Işık');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('barista');
});
