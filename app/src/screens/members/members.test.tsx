import { chooseOwnPassword, openTwoBranches, signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type } from '@tikir/dev/testing/phone';
import { Share } from 'react-native';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const sharedLines = () => share.mock.lastCall[0].message.split('\n');

async function openTeam(manager) {
  const phone = await openApp({ as: manager });
  await tap(/^Team/);
  return phone;
}

async function editDeniz(manager) {
  await openTeam(manager);
  await tap(/deniz\.k/);
  await tap('Edit person');
}

async function fillInMert(username = 'Mert.I') {
  await tap('Add a person');
  await type('Name', 'Mert Işık');
  await type('Username', username);
  await type('Temporary password', 'first-day-1');
}

const addNamed = (owner, displayName, username) =>
  owner.post('/members', { displayName, username, password: 'first-day-1' });

test.each(['isik', 'ışık'])('searching the team for "%s" finds IŞIK alone', async (search) => {
  const { owner } = await openCafe();
  await addNamed(owner, 'MERT IŞIK', 'mert');
  await openTeam(owner);
  await screen.findByText(/deniz\.k/);

  await type('Search the team', search);

  expect(screen.getByText('MERT IŞIK')).toBeOnTheScreen();
  expect(screen.queryByText(/deniz\.k/)).toBeNull();
});

test('the team is listed in Turkish order', async () => {
  const inOrder = ['Cem', 'Çağla', 'Işıl', 'İlker', 'Ozan', 'Ömer', 'Zeynep'];
  const { owner } = await openCafe();
  for (const [n, name] of inOrder.toReversed().entries()) await addNamed(owner, name, `person${n}`);

  await openTeam(owner);

  const names = await screen.findAllByText(new RegExp(`^(${inOrder.join('|')})$`));
  expect(names.map(({ props }) => props.children)).toEqual(inOrder);
});

test('a new person’s details are shared with their password and the workspace code', async () => {
  const { owner, workspace } = await openCafe();
  const phone = await openTeam(owner);
  await fillInMert();
  await tap('Save');

  await tap('Share sign-in details');

  expect(sharedLines().slice(2)).toEqual([
    'Username: mert.i',
    'Temporary password: first-day-1',
    `Workspace code: ${workspace.code}`,
    `Sign-in link: ${phone.network.url}/app/sign-in?username=mert.i&code=${workspace.code}`,
  ]);
});

test('later they are shared without a password, in the workspace’s language', async () => {
  const { owner, workspace } = await openCafe({ language: 'tr' });
  await editDeniz(owner);
  await tap('Share sign-in details');
  await screen.findByText(workspace.code);

  await tap('Share sign-in details');

  expect(sharedLines().slice(2, -1)).toEqual([
    'Kullanıcı adı: deniz.k',
    `İşyeri kodu: ${workspace.code}`,
  ]);
});

test('a reset password is offered for sharing, and works', async () => {
  const { owner } = await openCafe();
  await editDeniz(owner);
  await tap('Reset password');
  await type('Temporary password', 'second-chance');

  await tap('Reset password');
  await tap('Share sign-in details');

  expect(sharedLines()).toContain('Temporary password: second-chance');
  const denizPhone = await signInStaff({ password: 'second-chance' });
  expect(await denizPhone.list('/workspaces')).toHaveLength(1);
});

test('a colleague’s username is refused by its field', async () => {
  const { owner } = await openCafe();
  await openTeam(owner);
  await fillInMert('DENİZ.K');

  await tap('Save');

  expect(await screen.findByText(/^Someone in this workspace has that/)).toBeOnTheScreen();
});

test('with no signal, adding a person says so and keeps what was typed', async () => {
  const { owner } = await openCafe();
  const phone = await openTeam(owner);
  await fillInMert();
  phone.loseSignal();

  await tap('Save');

  expect(await screen.findByText(/^This needs the internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mert Işık');
});

test('deactivating a person, after a question, shuts them out', async () => {
  const { owner, deniz } = await openCafe();
  await editDeniz(owner);

  await tap('Deactivate');
  await tap('Yes, deactivate');

  await screen.findByText('Reactivate');
  await expect(deniz.today()).rejects.toMatchObject({ code: 'account_disabled' });
});

test('reactivating a person lets them back in', async () => {
  const { owner, deniz } = await openCafe();
  await owner.patch(`/members/${deniz.id}`, { active: false });
  await editDeniz(owner);

  await tap('Reactivate');

  await screen.findByText('Deactivate');
  await expect(deniz.today()).resolves.toEqual([]);
});

/** In Moda Branch. Of Kadıköy's people, Deniz has chosen a password and Ece has not. */
async function openOtherBranchesPeople() {
  const { deniz, modaOwner } = await openTwoBranches();
  await chooseOwnPassword(deniz);
  await openApp({ as: modaOwner });
  await tap(/Moda Branch/);
  await tap('Add a person');
  await tap('Add from another branch');
  return deniz;
}

test('a person is added from another branch, with the role chosen for this one', async () => {
  const deniz = await openOtherBranchesPeople();

  await tap(/deniz\.k/);
  await tap('Manager', 'radio');
  await tap('Add to this workspace');

  await screen.findByText('Deniz is on the team.');
  expect((await deniz.list('/workspaces'))[1]).toMatchObject({
    name: 'Moda Branch',
    role: 'manager',
  });
});

test('someone with a temporary password can’t be picked there, and the card says why', async () => {
  await openOtherBranchesPeople();

  expect(await screen.findByText(/replaced their temporary password/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ece\.s/ })).toBeNull();
});
