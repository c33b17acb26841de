import { addManager, OWN_PASSWORD, shareDeniz, signInStaff } from '@tikir/dev/testing/accounts';
import {
  cafeWithTask,
  emptyServer,
  openCafe,
  openRival,
  STAFF_PASSWORD,
} from '@tikir/dev/testing/cafe';
import {
  notifications,
  openApp,
  row,
  screen,
  tap,
  type,
  untilGone,
  waitFor,
} from '@tikir/dev/testing/phone';

const INVITATION = 'Choose your own password';

async function signIn(password = STAFF_PASSWORD) {
  await tap('Staff sign-in');
  await type('Username', ' DENİZ.K ');
  await type('Password', password);
  await tap('Sign in');
}

async function changePassword(currentPassword) {
  await tap('Change password');
  await type('Current password', currentPassword);
  await type('New password', OWN_PASSWORD);
  await tap('Save');
}

test('someone with one workspace goes from signing in straight to their tasks', async () => {
  await cafeWithTask();
  await openApp();

  await signIn();

  expect(await row('Close the till')).toBeOnTheScreen();
});

test('an employee of two branches chooses one, and is not offered a new one', async () => {
  await shareDeniz();
  await openApp();

  await signIn(OWN_PASSWORD);

  expect(await screen.findAllByRole('button', { name: /Branch/ })).toHaveLength(2);
  expect(screen.queryByText('New workspace')).toBeNull();
});

test('a wrong password says so, and keeps what was typed', async () => {
  await openCafe();
  await openApp();

  await signIn('a wrong guess');

  expect(await screen.findByText('Username or password incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(/DENİZ.K/);
});

test('a disabled account is told so at sign-in', async () => {
  const { owner, deniz } = await openCafe();
  await owner.patch(`/members/${deniz.id}`, { active: false });
  await openApp();

  await signIn();

  expect(await screen.findByText('Account disabled by your manager.')).toBeOnTheScreen();
});

test('someone deactivated while signed in loses their lists, and is told why', async () => {
  const { owner, deniz } = await cafeWithTask();
  const phone = await openApp({ as: deniz });

  await owner.patch(`/members/${deniz.id}`, { active: false });
  await phone.comeBack();

  expect(await screen.findByText('Staff sign-in')).toBeOnTheScreen();
  expect(screen.getByText('Account disabled by your manager.')).toBeOnTheScreen();
  expect(screen.queryByText('Close the till')).toBeNull();
});

test('the workspace code is asked for when it is needed, and the phone remembers it', async () => {
  const { workspace } = await openCafe();
  await (await openRival()).addStaff({ displayName: 'Another Deniz', username: 'deniz.k' });
  const phone = await openApp();
  await signIn();
  await screen.findByText('Enter your workspace code too.');
  await type('Workspace code', workspace.code.toLowerCase());
  await tap('Sign in');
  await tap(/^More/);
  await tap('Sign out');
  await tap('Yes, sign out');

  await phone.restart();
  await tap('Staff sign-in');

  expect(screen.getByLabelText('Workspace code')).toHaveDisplayValue(workspace.code);
});

test('a provider that this build is not set up for is not offered', async () => {
  await emptyServer();

  await openApp({ providers: { apple: async () => null } });

  expect(await screen.findByLabelText('Continue with Apple')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('a provider’s failure is put in plain words, with its code', async () => {
  await emptyServer();
  const failure = Object.assign(new Error('DEVELOPER_ERROR'), { code: '10' });
  await openApp({ providers: { google: () => Promise.reject(failure) } });

  await tap('Continue with Google');

  expect(
    await screen.findByText("Signing in didn't work. Please try again. Error code: 10"),
  ).toBeOnTheScreen();
});

test('changing the language changes the screens and the reminders', async () => {
  const { deniz, clock } = await cafeWithTask({ reminderTime: '17:00' });
  await openApp({ as: deniz });
  await tap(/^More/);

  await tap('Language');
  await tap('Türkçe');

  expect(await screen.findByText('Çıkış yap')).toBeOnTheScreen();
  await waitFor(async () => expect(await deniz.get('/me')).toMatchObject({ language: 'tr' }));
  await clock.moveTo('2027-03-08 17:00');
  expect((await deniz.inbox())[0].title).toContain('görev');
});

test('the invitation on Home leads to a new password, and then goes', async () => {
  const { deniz } = await openCafe();
  await openApp({ as: deniz });

  await changePassword(STAFF_PASSWORD);

  await screen.findByText('Saved');
  await untilGone(INVITATION);
  expect(await (await signInStaff({ password: OWN_PASSWORD })).list('/workspaces')).toHaveLength(1);
});

test('under More, a wrong current password is refused by its field', async () => {
  const { deniz } = await openCafe();
  await openApp({ as: deniz });
  await tap(/^More/);

  await changePassword('a wrong guess');

  expect(await screen.findByText("This isn't your current password.")).toBeOnTheScreen();
});

test('the invitation stays put off after a restart', async () => {
  const { deniz } = await cafeWithTask();
  const phone = await openApp({ as: deniz });
  await screen.findByText(INVITATION);

  await tap('Not now');
  await phone.restart();

  await row('Close the till');
  expect(screen.queryByText(INVITATION)).toBeNull();
});

test('the invitation waits until the one about reminders is answered', async () => {
  const { deniz } = await cafeWithTask({ reminderTime: '17:00' });
  notifications.permission = 'undetermined';
  await openApp({ as: deniz });
  await screen.findByText('Not now');
  expect(screen.queryByText(INVITATION)).toBeNull();

  await tap('Not now');

  expect(screen.getByText(INVITATION)).toBeOnTheScreen();
});

test('an owner with no workspace can delete their account', async () => {
  await emptyServer();
  const phone = await openApp();
  await tap('Continue with Google');

  await tap('Delete my account');
  await tap('Yes, delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(phone.secrets.items.size).toBe(0);
});

test('a deleted account is said to be deleted, though another call was refused first', async () => {
  await emptyServer();
  const phone = await openApp();
  await tap('Continue with Google');
  await tap('Delete my account');
  phone.network.set((_path, method) => (method === 'DELETE' ? 'holdsReply' : 'fine'));
  await tap('Yes, delete my account');
  await waitFor(() => expect(phone.network.heldReplies).toHaveLength(1));
  await phone.comeBack();
  await screen.findByText('Please sign in again.');

  await phone.network.deliverHeldReplies();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('an owner is told, before they confirm, that their workspace goes on', async () => {
  const { owner } = await openCafe();
  await addManager(owner);
  await openApp({ as: owner });
  await tap(/^More/);

  await tap('Delete my account');

  expect(await screen.findByText(/go on with their other managers/)).toBeOnTheScreen();
});

test('a workspace’s only manager is told what to do first, and can’t confirm', async () => {
  const { owner } = await openCafe();
  await openApp({ as: owner });
  await tap(/^More/);

  await tap('Delete my account');

  expect(await screen.findByText(/^Only you run the workspace below/)).toBeOnTheScreen();
  expect(screen.queryByText('Yes, delete my account')).toBeNull();
});
