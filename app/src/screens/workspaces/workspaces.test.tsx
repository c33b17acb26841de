import { translator } from '@tikir/core/text/translate';
import { addManager, openTwoBranches, shareDeniz } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { act, openApp, row, screen, tap, tick, type, waitFor } from '@tikir/dev/testing/phone';

const anywhere = { includeHiddenElements: true };
const header = (name) => screen.findByRole('button', { name: `${name}, Switch workspace` });

async function openKadikoy(person) {
  const phone = await openApp({ as: person });
  await tap('Kadıköy Branch');
  return phone;
}

async function switchToModa() {
  await tap(/Switch workspace/);
  await tap('Moda Branch');
}

async function openSettings() {
  await tap(/^More/);
  await tap('Workspace settings');
}

async function deleteTyping(name) {
  await tap(/^Delete workspace/);
  await type("Type the workspace's name", name);
  await tap('Delete for good');
}

test('with no signal, switching shows the other branch’s tasks and none of the last’s', async () => {
  const { owner, deniz, modaOwner, modaDeniz } = await shareDeniz();
  await owner.addTask([deniz]);
  await modaOwner.addTask([modaDeniz], { title: 'Water the plants' });
  const phone = await openKadikoy(modaDeniz);
  await row('Close the till');
  phone.loseSignal();

  await switchToModa();

  expect(screen.queryByText('Close the till', anywhere)).toBeNull();
  expect(await row('Water the plants')).toBeOnTheScreen();
});

test('while the other branch’s team is on its way, the last one’s does not show', async () => {
  const { owner } = await openTwoBranches();
  const phone = await openKadikoy(owner);
  await tap(/^Team/);
  await screen.findByText(/deniz\.k/);
  phone.network.set('holdsReply');

  await switchToModa();
  await tap(/^Team/);

  expect(screen.queryAllByText(/Deniz/, anywhere)).toEqual([]);
});

test('a reply about the last branch that comes after the switch is dropped', async () => {
  const { owner } = await openTwoBranches();
  const phone = await openApp({ as: owner });
  phone.network.set((path) => (path === '/members' ? 'holdsReply' : 'fine'));
  await tap('Kadıköy Branch');
  await tap(/^Team/);
  await tap(/^Team/);
  await waitFor(() => expect(phone.network.heldReplies).not.toEqual([]));
  phone.network.set('fine');
  await switchToModa();
  await tap(/^Team/);
  await screen.findByText('Just you so far');

  await act(phone.network.deliverHeldReplies);

  expect(screen.queryAllByText(/deniz\.k/, anywhere)).toEqual([]);
});

test('a notice about the last branch’s task goes with the switch', async () => {
  const { owner, deniz } = await shareDeniz();
  await owner.addTask([deniz]);
  await openKadikoy(deniz);
  await tick('Close the till');
  await screen.findByText('Undo');

  await switchToModa();

  expect(screen.queryByText('Undo')).toBeNull();
});

test('the app opens again in the branch that was open last', async () => {
  const { owner } = await openTwoBranches();
  const phone = await openKadikoy(owner);
  await switchToModa();

  await phone.restart();

  expect(await header('Moda Branch')).toBeOnTheScreen();
});

test('a new name from the settings shows in the header', async () => {
  const { owner } = await openCafe();
  await openApp({ as: owner });
  await openSettings();

  await type('Name', 'Rıhtım Branch');
  await tap('Save');

  expect(await header('Rıhtım Branch')).toBeOnTheScreen();
});

test('a workspace is not deleted under another name', async () => {
  const { owner } = await openCafe();
  await openApp({ as: owner });
  await openSettings();

  await deleteTyping('Moda Branch');

  expect(await screen.findByText(/^This isn't the workspace's name/)).toBeOnTheScreen();
  expect(await owner.list('/workspaces')).toHaveLength(1);
});

test('deleting one of two branches opens the other', async () => {
  const { owner } = await openTwoBranches();
  await openKadikoy(owner);
  await openSettings();

  await deleteTyping('kadıköy branch ');

  expect(await header('Moda Branch')).toBeOnTheScreen();
});

test('deleting again after a lost reply reads as a success', async () => {
  const { owner } = await openTwoBranches();
  const phone = await openKadikoy(owner);
  await openSettings();
  phone.network.set('losesReply');
  await deleteTyping('Kadıköy Branch');
  await screen.findByText(translator('en')('common.needsNetwork'));
  phone.network.set((path) => (path.startsWith('/workspaces/') ? 'fine' : 'down'));

  await tap('Delete for good');

  expect(await screen.findByText('Workspace deleted')).toBeOnTheScreen();
});

test('a promoted manager is not offered to delete the owner’s workspace', async () => {
  await openApp({ as: await addManager((await openCafe()).owner) });

  await openSettings();

  await screen.findByText('Summary time');
  expect(screen.queryByText('Delete workspace')).toBeNull();
});

test('a staff manager who deletes their only workspace is signed out, and told why', async () => {
  const { owner } = await openCafe();
  const mert = await addManager(owner);
  await owner.delete('/me');
  await openApp({ as: mert });
  await openSettings();

  await deleteTyping('Kadıköy Branch');

  expect(await screen.findByText('Staff sign-in')).toBeOnTheScreen();
  expect(screen.getByText('Workspace deleted')).toBeOnTheScreen();
});

test('an owner who is leaving can delete a branch that is not open, and then go on', async () => {
  const { owner } = await openTwoBranches();
  await addManager(owner);
  await openKadikoy(owner);
  await tap(/^More/);
  await tap('Delete my account');

  await deleteTyping('Moda Branch');

  expect(await screen.findByText('Yes, delete my account')).toBeOnTheScreen();
  expect(await owner.list('/workspaces')).toMatchObject([{ name: 'Kadıköy Branch' }]);
});
