import { cafeWithTask, openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { fireEvent, openApp, pick, screen, tap, type } from '@tikir/dev/testing/phone';

async function openAllTasks({ owner }) {
  await openApp({ as: owner });
  await tap(/^Tasks/);
  await tap('Edit tasks');
}

async function saved({ owner }) {
  await tap('Save');
  await screen.findByText('Saved');
  return owner.list('/tasks');
}

test('a pasted list makes a task of each line, for whoever is on shift', async () => {
  const cafe = await openCafe();
  await openApp({ as: cafe.owner });
  await tap('Type or paste a list');
  await type('Name of the list', 'Closing');
  await type('Tasks, one on each line', '1. Mop\n\n• Lock up');
  await tap('Whoever is on shift');
  await tap('22:00', 'radio');

  const shared = { list: 'Closing', audience: 'onShift', reminderTime: '22:00' };
  expect(await saved(cafe)).toMatchObject([
    { title: 'Mop', ...shared },
    { title: 'Lock up', ...shared },
  ]);
});

test('a list’s heading renames it and sets its follow-up, and leaves what differs', async () => {
  const cafe = await cafeWithTask({ list: 'Closing', reminderTime: '22:00' });
  await cafe.owner.addTask([cafe.ece], { title: 'Mop', list: 'Closing', reminderTime: '21:00' });
  await openAllTasks(cafe);
  await tap('Edit list: Closing');
  await type('Name of the list', 'Night');
  await tap('After 30 min');

  expect(await saved(cafe)).toMatchObject([
    { list: 'Night', followUpMin: 30, reminderTime: '22:00', assigneeIds: cafe.task.assigneeIds },
    { list: 'Night', followUpMin: 30, reminderTime: '21:00', assigneeIds: [cafe.ece.id] },
  ]);
});

test('a second branch has a list in four taps', async () => {
  await cafeWithTask({ list: 'Closing', audience: 'onShift', reminderTime: '22:00' });
  const moda = await Person.newOwner(serverUrl(), { name: 'Moda' });
  await openApp();
  await tap(/Google/);
  await tap('Kadıköy Branch');

  for (const control of ['Tasks', 'Edit tasks', 'Edit list: Closing', 'Copy to Moda'])
    await tap(control);

  await screen.findByText('1 task was copied to Moda.');
  expect(await moda.list('/tasks')).toMatchObject([{ list: 'Closing' }]);
});

test('a new task with two times of day makes a task for each', async () => {
  const cafe = await openCafe();
  await openApp({ as: cafe.owner });
  await tap('Add a task');
  await type('What needs doing?', 'Toilets');
  await tap('Deniz', 'checkbox');
  await tap('10:00', 'radio');
  await tap('Add another time');
  await pick('Time 2', '14:00');

  expect(await saved(cafe)).toMatchObject([{ reminderTime: '10:00' }, { reminderTime: '14:00' }]);
});

test('the editor takes a range with a comma and a minus', async () => {
  const cafe = await cafeWithTask();
  await openAllTasks(cafe);
  await tap('Close the till');
  await tap('More options');
  fireEvent(await screen.findByLabelText('Asks for a number'), 'valueChange', true);
  await tap('°C');
  await type('Highest', '18,5');
  await tap('Plus or minus: Highest');

  expect(await saved(cafe)).toMatchObject([{ reading: { unit: '°C', min: null, max: -18.5 } }]);
});

test.each([
  [
    'names who is on shift at the next reminder',
    '23:00',
    'Next reminder: today at 22:00, for Ece.',
  ],
  ['warns when nobody is', '21:00', /^Nobody is scheduled today at 22:00/],
])('the editor %s', async (_name, end, words) => {
  const cafe = await cafeWithTask({ reminderTime: '22:00' });
  await cafe.owner.put(`/schedule/${cafe.ece.id}/2027-03-08`, { start: '15:00', end });
  await openAllTasks(cafe);
  await tap('Close the till');

  await tap('Whoever is on shift');

  expect(await screen.findByText(words)).toBeOnTheScreen();
});
