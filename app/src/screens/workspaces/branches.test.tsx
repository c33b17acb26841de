import { addManager, chooseOwnPassword, shareDeniz } from '@tikir/dev/testing/accounts';
import { openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type, waitFor } from '@tikir/dev/testing/phone';

const DISABLED = 'Kadıköy Branch: your account there was disabled by your manager.';

async function deactivateInKadikoy() {
  const { owner, deniz } = await shareDeniz();
  const phone = await openApp({ as: deniz });
  await tap('Kadıköy Branch');
  await owner.patch(`/members/${deniz.id}`, { active: false });
  await phone.comeBack();
  await screen.findByText(DISABLED);
  return { owner, deniz, phone };
}

async function openNewWorkspace(person) {
  await openApp({ as: person });
  await tap(/Switch workspace/);
  await tap('New workspace');
}

test('someone deactivated in one of two branches is told, across a restart, until they tap OK', async () => {
  const { phone } = await deactivateInKadikoy();
  await phone.restart();
  await screen.findByText(DISABLED);

  await tap('OK');

  expect(screen.queryByText(DISABLED)).toBeNull();
});

test('that news goes when they are reactivated', async () => {
  const { owner, deniz, phone } = await deactivateInKadikoy();

  await owner.patch(`/members/${deniz.id}`, { active: true });
  await phone.comeBack();

  await waitFor(() => expect(screen.queryByText(DISABLED)).toBeNull());
});

test('someone whose other branch is deleted is told', async () => {
  const { deniz, modaOwner } = await shareDeniz();
  const phone = await openApp({ as: deniz });

  await modaOwner.delete(`/workspaces/${modaOwner.workspace.id}`, { name: 'Moda Branch' });
  await phone.comeBack();

  expect(await screen.findByText('Moda Branch has been deleted.')).toBeOnTheScreen();
});

test('the header gives its own line to what tells two branches apart', async () => {
  const { owner } = await openCafe({ name: 'Kahve Durağı Kadıköy Rıhtım' });
  await Person.newOwner(serverUrl(), { name: 'Kahve Durağı Kadıköy Çarşı' });
  await openApp({ as: owner });

  await tap(/Rıhtım/);

  expect(await screen.findByText('Rıhtım')).toBeOnTheScreen();
});

test('a promoted manager is told who will own their new workspace', async () => {
  const mert = await addManager((await openCafe()).owner);
  await chooseOwnPassword(mert);

  await openNewWorkspace(mert);

  expect(await screen.findByText(/^Ayşe Yılmaz will own this workspace/)).toBeOnTheScreen();
});

test.each([
  ['Türkiye', 'Europe/Istanbul'],
  ['almanya', 'Europe/Berlin'],
])('searching the time zones for "%s" finds %s', async (search, zone) => {
  await openNewWorkspace((await openCafe()).owner);
  await tap(/^Time zone/);

  await type('Search', search);

  expect(await screen.findByRole('radio', { name: zone })).toBeOnTheScreen();
});

test('Home names another branch in which the clock is still running', async () => {
  const { deniz, modaDeniz } = await shareDeniz();
  await modaDeniz.post('/shifts/clock-in');
  await openApp({ as: deniz });

  await tap('Kadıköy Branch');

  expect(await screen.findByText('You are still clocked in at Moda Branch.')).toBeOnTheScreen();
});

test('a manager sees why a shift that ran on in two branches needs review', async () => {
  const { owner, deniz, modaDeniz, clock } = await shareDeniz();
  await deniz.post('/shifts/clock-in');
  await modaDeniz.post('/shifts/clock-in');
  await clock.moveTo('2027-03-08 12:00');
  await deniz.post('/shifts/clock-out');
  await openApp({ as: owner });
  await tap('Kadıköy Branch');
  await tap('1 shift needs review');

  await tap(/08:00–12:00/);

  expect(await screen.findByText(/also recorded in another workspace/)).toBeOnTheScreen();
});
