import { cafeWithTask } from '@tikir/dev/testing/cafe';
import {
  openApp,
  pick,
  row,
  screen,
  tap,
  type,
  untilGone,
  untilSent,
  waitFor,
} from '@tikir/dev/testing/phone';

const titles = () =>
  screen
    .queryAllByRole('button', { name: /^Details of/ })
    .map((one) => one.props.accessibilityLabel.slice('Details of '.length));

/** The owner's Tasks tab: a shared open task, and one of Ece's own that is done with a note. */
async function search(words) {
  await tap('Search', 'checkbox');
  await type('Search tasks and notes', words);
}

async function ownerOnTasks() {
  const cafe = await cafeWithTask({ list: 'Closing' });
  await cafe.owner.addTask([cafe.ece], { title: 'Işıkları kapat', list: 'Closing' });
  await cafe.ece.tick('Işıkları kapat', 'One bulb is out');
  await openApp({ as: cafe.owner });
  await tap('Tasks');
  await row('Close the till');
  return cafe;
}

test('a task that one person is enough for is one row', async () => {
  await ownerOnTasks();

  expect(titles()).toEqual(['Close the till', 'Işıkları kapat']);
});

test.each([
  ['state', () => tap('Open', 'checkbox'), 'Close the till'],
  ['note', () => tap('Has a note'), 'Işıkları kapat'],
  ['person', () => tap('Person: Everyone').then(() => tap('Deniz', 'radio')), 'Close the till'],
  ['title, typed without Turkish letters', () => search(' isiklari '), 'Işıkları kapat'],
  ['the words of a note', () => search('BULB'), 'Işıkları kapat'],
])('the list narrows by %s', async (_name, filter, title) => {
  await ownerOnTasks();

  await filter();

  expect(titles()).toEqual([title]);
});

test('a manager ticks a shared task for the person who did it', async () => {
  const { owner, ece } = await ownerOnTasks();
  await tap('Close the till', 'checkbox');

  await tap('Ece', 'radio');
  await tap('Done', 'button');

  await untilSent();
  expect(await ece.instance()).toMatchObject({ doneBy: owner.id, doneFor: ece.id });
});

test('what a manager types under a note is a reply, and the task stays done', async () => {
  const { ece } = await ownerOnTasks();
  await tap('Işıkları kapat', 'checkbox');

  await type('Your reply', 'I’ll bring one');
  await tap('Send reply');

  await untilSent();
  expect(await ece.inbox('reply')).toMatchObject([{ instances: [{ state: 'done' }] }]);
});

test('a manager sends a task back with a reason', async () => {
  const { ece } = await ownerOnTasks();
  await tap('Işıkları kapat', 'checkbox');

  await tap('Send back');
  await type('What needs doing again?', 'The sign is still on');
  await tap('Send back');

  await untilSent();
  expect(await ece.instance('Işıkları kapat')).toMatchObject({
    state: 'open',
    sentBackReason: 'The sign is still on',
  });
});

test('a task is moved up within its list', async () => {
  const { owner } = await ownerOnTasks();
  await tap('Edit tasks');
  await tap('Reorder');

  await tap('Move up: Işıkları kapat');

  await waitFor(async () =>
    expect(await owner.list('/tasks')).toMatchObject([
      { title: 'Işıkları kapat' },
      { title: 'Close the till' },
    ]),
  );
});

test('one step sets the reminder of a whole list', async () => {
  const { owner } = await ownerOnTasks();
  await tap('Edit tasks');
  await tap('Edit list: Closing');

  await pick('Reminder time', '22:15');
  await tap('Save');

  await untilGone('Save');
  expect(await owner.list('/tasks')).toMatchObject([
    { reminderTime: '22:15' },
    { reminderTime: '22:15' },
  ]);
});

test('a coach sees a client’s weeks and notes', async () => {
  const { owner, deniz, clock } = await cafeWithTask({
    title: 'Drink 2 litres',
    completion: 'everyone',
  });
  await deniz.tick('Drink 2 litres', 'Hard today');
  await clock.moveTo('2027-03-10 08:00');
  await openApp({ as: owner });
  await tap('Team');

  await tap('Deniz');

  expect(await screen.findByText('“Hard today”')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Monday 8 March, 1 of 1 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 9 March, 0 of 1 done')).toBeOnTheScreen();
});
