import { cafeWithTask, emptyServer, openRival, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { openApp, row, screen, tap, type } from '@tikir/dev/testing/phone';
import { Linking } from 'react-native';

function openLink(query) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`tikir://app/sign-in?${query}`);
  return openApp();
}

async function givePassword() {
  await type('Password', STAFF_PASSWORD);
  await tap('Sign in');
}

test('a link leaves only the password to type, even for someone with a namesake', async () => {
  const { workspace } = await cafeWithTask();
  await (await openRival()).addStaff({ displayName: 'Another Deniz', username: 'deniz.k' });
  await openLink(`username=deniz.k&code=${workspace.code}`);

  await givePassword();

  expect(await row('Close the till')).toBeOnTheScreen();
});

test('another workspace’s code is pointed at, and one tap clears it', async () => {
  await cafeWithTask();
  await openLink(`username=deniz.k&code=${(await openRival()).workspace.code}`);
  await givePassword();
  await screen.findByText(/the code below may belong to another workspace/);
  await screen.findByText('Username or password incorrect.');

  await tap('Clear the code');
  await tap('Sign in');

  expect(await row('Close the till')).toBeOnTheScreen();
});

test('a client’s sign-in speaks of their coach', async () => {
  await emptyServer();
  await openApp();

  await tap('Client sign-in');

  expect(await screen.findByText('Use what your coach gave you.')).toBeOnTheScreen();
});
