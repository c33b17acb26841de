import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap } from '@tikir/dev/testing/phone';

async function openLists(owner, businessType) {
  const phone = await openApp({ as: owner });
  await tap(/^Tasks/);
  await tap('Get Inspired');
  await tap(new RegExp(`^${businessType}`));
  return phone;
}

async function save() {
  await tap('Save');
  await screen.findByText('Added. See all tasks');
}

async function expectEveryTask(owner, fields) {
  const tasks = await owner.list('/tasks');
  expect(tasks.length).toBeGreaterThanOrEqual(6);
  expect(tasks).toMatchObject(tasks.map(() => fields));
}

test('one tap adds a list, and one step gives it a person and a reminder time', async () => {
  const { owner, deniz } = await openCafe();
  await openLists(owner, 'Café');
  await tap('Closing', 'radio');

  await tap('Add all');
  await tap('Deniz', 'checkbox');
  await pick('Reminder time', '22:00');
  await save();

  await expectEveryTask(owner, { list: 'Closing', assigneeIds: [deniz.id], reminderTime: '22:00' });
});

test('a staff list for two people asks who must do it', async () => {
  const { owner } = await openCafe();
  await openLists(owner, 'Café');
  await tap('Add all');
  await tap('Deniz', 'checkbox');
  await tap('Ece', 'checkbox');

  await tap('Save');

  expect(await screen.findByText('Choose one of these two.')).toBeOnTheScreen();
});

test('a coaching list stays each client’s own, with no question asked', async () => {
  const { owner, deniz, ece } = await openCafe({ forClients: true });
  await openLists(owner, 'Dietitian');
  await tap('Add all');
  await tap('Deniz', 'checkbox');
  await tap('Ece', 'checkbox');

  expect(screen.queryByText('One person is enough')).toBeNull();
  await save();

  await expectEveryTask(owner, { completion: 'everyone', assigneeIds: [deniz.id, ece.id] });
});

test('skipping the step leaves the tasks under Edit tasks as “Needs people”', async () => {
  const { owner } = await openCafe();
  await openLists(owner, 'Café');
  await tap('Add all');

  await tap('Skip for now');
  await tap('Back');
  await tap('Back');
  await tap('Edit tasks');

  expect(await screen.findAllByText('Needs people')).toHaveLength(8);
});

test('a skipped step can be done later, and leaves assigned tasks alone', async () => {
  const { owner, deniz, ece } = await openCafe();
  const [first] = (await owner.post('/templates/cafe-opening/add')).items;
  await owner.patch(`/tasks/${first.id}`, { assigneeIds: [ece.id] });
  await openLists(owner, 'Café');

  await tap('Choose people');
  await tap('Deniz', 'checkbox');
  await save();

  expect(await ece.today()).toMatchObject([{ title: first.title }]);
  expect(await deniz.today()).toHaveLength(7);
});

test('a list that is partly there offers only what is missing', async () => {
  const { owner } = await openCafe();
  const [first] = (await owner.post('/templates/cafe-opening/add')).items;
  await owner.delete(`/tasks/${first.id}`);
  await openLists(owner, 'Café');

  await tap('Add the missing task');

  await screen.findByText('Who does it?');
  expect(await owner.list('/tasks')).toHaveLength(8);
});

test('a year-end list is not added until it has a date', async () => {
  const { owner } = await openCafe();
  await openLists(owner, 'Year end');
  await tap('Add all');

  await tap('Add all');
  await screen.findByText('Choose a date.');
  await pick('Date', '2027-12-31');
  await tap('Add all');

  await screen.findByText('Who does it?');
  await expectEveryTask(owner, { frequency: 'once', dueDate: '2027-12-31' });
});

test('with no signal, “Add all” says that it needs the internet', async () => {
  const { owner } = await openCafe();
  const phone = await openLists(owner, 'Café');
  phone.loseSignal();

  await tap('Add all');

  expect(await screen.findByText(/^This needs the internet/)).toBeOnTheScreen();
});

test('a list is added in the language that it was previewed in', async () => {
  const { owner } = await openCafe({ language: 'en' });
  await openApp({ as: owner, language: 'tr' });
  await tap('İlham al');
  await tap(/^Kafe/);

  await tap('Hepsini ekle');

  await screen.findByText('8 görev eklendi');
  await expectEveryTask(owner, { list: 'Açılış' });
});
