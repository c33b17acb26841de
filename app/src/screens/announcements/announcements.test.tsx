import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type, untilGone, waitFor } from '@tikir/dev/testing/phone';

const NEWS = 'We open at 10:00 on Sunday';
const QUESTION = 'What should everyone know?';

async function cafeWithNews(bodies = [NEWS]) {
  const cafe = await openCafe();
  for (const body of bodies) await cafe.owner.post('/announcements', { body });
  return cafe;
}

async function openList(person) {
  const phone = await openApp({ as: person });
  await tap(/^More/);
  await tap(/^Announcements/);
  return phone;
}

async function write(owner, text) {
  const phone = await openList(owner);
  await tap('New announcement');
  await type(QUESTION, text);
  return phone;
}

const untilReadByOne = (owner) =>
  waitFor(async () => expect(await owner.list('/announcements')).toMatchObject([{ readCount: 1 }]));

test('what a manager sends shows in the list with its read count', async () => {
  const { owner } = await openCafe();
  await write(owner, NEWS);

  await tap('Send to everyone');

  expect(await screen.findByRole('button', { name: /Read 0\/2/ })).toHaveTextContent(/Sunday/);
});

test('when one of two employees opens it, the manager sees read 1/2 and who', async () => {
  const { owner, ece } = await cafeWithNews();
  const phone = await openApp({ as: ece });
  await tap(/Sunday/);
  await untilReadByOne(owner);
  phone.close();

  await openList(owner);
  await tap(/Read 1\/2/);

  const lines = await screen.findAllByText(/^(Read by|Not read yet|Deniz|Ece)$/);
  expect(lines.map((line) => line.props.children)).toEqual([
    'Read by',
    'Ece',
    'Not read yet',
    'Deniz',
  ]);
});

test('an announcement leaves Home once it has been opened', async () => {
  const { owner, deniz } = await cafeWithNews();
  await openApp({ as: deniz });

  await tap(/Sunday/);
  await untilReadByOne(owner);
  await tap('Back');

  await untilGone(NEWS);
});

test('Home shows the newest, and leads to the rest', async () => {
  const { deniz } = await cafeWithNews(['First', 'Second', 'Third']);
  await openApp({ as: deniz });
  await screen.findByText('(3) Third');
  expect(screen.queryByText('First')).toBeNull();

  await tap(/2 more unread/);

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('an employee sees no counts and no way to announce', async () => {
  const { deniz } = await cafeWithNews();

  await openList(deniz);

  await screen.findByText(NEWS);
  expect(screen.queryByText(/^Read |^New announcement$/)).toBeNull();
});

test('a reading that could not be reported is reported at the next refresh', async () => {
  const { owner, deniz } = await cafeWithNews();
  const phone = await openApp({ as: deniz });
  const dropMark = jest.fn(() => 'down');
  phone.network.set((path) => (path.endsWith('/read') ? dropMark() : 'fine'));
  await tap(/Sunday/);
  await waitFor(() => expect(dropMark).toHaveBeenCalled());

  await phone.regainSignal();
  await phone.comeBack();

  await untilReadByOne(owner);
});

test('sending again after a lost reply announces it once', async () => {
  const { owner, deniz } = await openCafe();
  const phone = await write(owner, NEWS);
  phone.network.set('losesReply');
  await tap('Send to everyone');
  await screen.findByText(/^This needs the internet/);

  await phone.regainSignal();
  await tap('Send to everyone');

  await screen.findByText('Announcement sent');
  expect(await deniz.list('/announcements')).toMatchObject([{ body: NEWS }]);
});

test('text that is too long is kept, with the limit beside it', async () => {
  const { owner } = await openCafe();
  const text = 'ş'.repeat(2001);
  await write(owner, text);

  await tap('Send to everyone');

  await screen.findByText('Use at most 2000 characters.');
  expect(screen.getByLabelText(QUESTION)).toHaveDisplayValue(text);
});

test('a manager withdraws one, and is back at a list without it', async () => {
  const { owner } = await cafeWithNews();
  await openList(owner);
  await tap(/Sunday/);

  await tap('Withdraw');
  await tap('Yes, withdraw');

  expect(await screen.findByText('No announcements yet')).toBeOnTheScreen();
});
