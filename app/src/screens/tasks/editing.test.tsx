import { at, cafeWithTask, openCafe, TelegramChat } from '@tikir/dev/testing/cafe';
import { fireEvent, openApp, pick, screen, tap, type } from '@tikir/dev/testing/phone';

async function startTask(cafe, ...people) {
  const phone = await openApp({ as: cafe.owner });
  await tap('Tasks');
  await tap('Add a task');
  await type('What needs doing?', 'Mop the floor');
  for (const name of people) await tap(name, 'checkbox');
  return { ...cafe, phone };
}

async function save(owner) {
  await tap('Save');
  await screen.findByText('Saved');
  return (await owner.list('/tasks')).at(-1);
}

async function editTask({ owner }) {
  await openApp({ as: owner });
  await tap('Tasks');
  await tap('Edit tasks');
  await tap('Close the till');
}

test('a first task takes a title, a person and Save', async () => {
  const { owner, deniz } = await startTask(await openCafe(), 'Deniz');

  expect(await save(owner)).toMatchObject({
    title: 'Mop the floor',
    frequency: 'daily',
    assigneeIds: [deniz.id],
  });
});

test('a person who is added from the editor is given the task', async () => {
  await startTask(await openCafe());
  await screen.findByRole('checkbox', { name: 'Deniz' });
  await tap('Add a person');
  await type('Name', 'Mert');

  await tap('Save');
  await tap('Close', 'button');

  expect(await screen.findByRole('checkbox', { name: 'Mert', checked: true })).toBeOnTheScreen();
});

test('with a second person the editor insists on knowing who must do it', async () => {
  await startTask(await openCafe(), 'Deniz', 'Ece');

  await tap('Save');

  expect(await screen.findByText('Choose one of these two.')).toBeOnTheScreen();
});

test('a missing title and missing people are each named by their field', async () => {
  await startTask(await openCafe());
  await type('What needs doing?', '  ');

  await tap('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
});

test.each([
  ['Weekly', () => tap('Friday'), { frequency: 'weekly', weekday: 5 }],
  [
    'Monthly',
    () => tap(/^Day of the month/).then(() => tap('3')),
    { frequency: 'monthly', monthDay: 3 },
  ],
  ['Once', () => pick('Date', '2027-12-31'), { frequency: 'once', dueDate: '2027-12-31' }],
])('%s takes its own day', async (frequency, chooseDay, saved) => {
  const { owner } = await startTask(await openCafe(), 'Deniz');

  await tap(frequency);
  await chooseDay();

  expect(await save(owner)).toMatchObject(saved);
});

test('the folded options are saved', async () => {
  const { owner } = await startTask(await openCafe(), 'Deniz');
  await tap('More options');

  await type('List', 'Closing');
  await tap('Sunday');
  fireEvent.press(screen.getByText('Needs a note'));

  expect(await save(owner)).toMatchObject({
    list: 'Closing',
    weekdays: [1, 2, 3, 4, 5, 6],
    noteRequired: true,
  });
});

test('a time that is in use is one tap away, and the sentence tells what it means', async () => {
  await startTask(
    await cafeWithTask({ reminderTime: '09:00' }, { now: '2027-03-08 14:00' }),
    'Deniz',
  );

  await tap('09:00');

  expect(
    await screen.findByText(
      "Every day. Deniz is reminded at 09:00 if it isn't done. First due today.",
    ),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText(
      'No reminder will ring today. Next reminder: tomorrow at 09:00, for Deniz.',
    ),
  ).toBeOnTheScreen();
});

test('the editor names whoever would see the reminder only in the app', async () => {
  const cafe = await openCafe();
  await TelegramChat.linkedTo(cafe.deniz);
  await startTask(cafe, 'Deniz', 'Ece');

  await pick('Reminder time', '22:00');

  expect(await screen.findByText(/^Ece would see it only in the app/)).toBeOnTheScreen();
});

test('the editor names whoever’s phone has not picked the reminder up', async () => {
  const cafe = await cafeWithTask({ reminderTime: '22:00' });
  await cafe.deniz.put('/reminders/phone-plan', {
    revision: 0,
    coversUntil: at('2027-04-01 00:00'),
  });

  await editTask(cafe);

  expect(await screen.findByText(/^Not on the phone yet for Deniz\./)).toBeOnTheScreen();
});

test('with no signal, saving says so and keeps what was typed', async () => {
  const { phone } = await startTask(await openCafe(), 'Deniz');
  phone.loseSignal();

  await tap('Save');

  expect(await screen.findByText(/^This needs the internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue('Mop the floor');
});

test('going back asks before it loses what was typed', async () => {
  await startTask(await openCafe());

  await tap('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a task with a deactivated assignee can still be edited', async () => {
  const cafe = await cafeWithTask();
  await cafe.owner.patch(`/members/${cafe.ece.id}`, { active: false });
  await editTask(cafe);

  await type('What needs doing?', 'Count the till');

  expect(await save(cafe.owner)).toMatchObject({ title: 'Count the till' });
});

test('a duplicate starts from the original, and leaves it alone', async () => {
  const cafe = await cafeWithTask({ reminderTime: '22:00' });
  await editTask(cafe);

  await tap('Duplicate');
  await type('What needs doing?', 'Close the second till');
  await save(cafe.owner);

  expect(await cafe.owner.list('/tasks')).toMatchObject([
    { title: 'Close the till' },
    { title: 'Close the second till', reminderTime: '22:00' },
  ]);
});

test('a task is deleted after a question', async () => {
  const cafe = await cafeWithTask();
  await editTask(cafe);

  await tap('Delete');
  await tap('Delete the task');

  expect(await screen.findByText('Add your first task.')).toBeOnTheScreen();
});
