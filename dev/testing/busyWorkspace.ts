import { at, emptyServer, offline, Person, serverUrl, STAFF_PASSWORD, TelegramChat } from './cafe';

/** Every name and text in the workspace holds `word`, so that a leak shows in any reply. */
async function fillWorkspace(word: string, ownerToken: string, chatId: number) {
  const owner = await Person.newOwner(serverUrl(), { name: `${word} centre` }, ownerToken);
  const addStaff = (manager: Person, name: string) =>
    manager.addStaff({ displayName: `${word} ${name}`, username: `${word}.${name}` });
  const employee = await addStaff(owner, 'deniz');
  const former = await addStaff(owner, 'ece');
  await owner.patch(`/members/${former.id}`, { active: false });
  const branch = await Person.newOwner(serverUrl(), { name: `${word} branch` }, ownerToken);
  const inBranch = await addStaff(branch, 'can');
  await inBranch.post('/me/password', {
    currentPassword: STAFF_PASSWORD,
    newPassword: 'my own one',
  });

  await TelegramChat.linkedTo(employee, chatId);
  await owner.post('/telegram/link');
  await employee.post('/push/register', { deviceToken: `${word} phone` });
  await employee.put('/reminders/phone-plan', { revision: 0, coversUntil: at('2027-03-09 08:00') });
  const task = await owner.addTask([employee], { title: `${word} till`, reminderTime: '09:00' });
  await owner.addTask([employee], { title: `${word} fridge`, reading: { unit: '°C' } });
  const done = await employee.tick(`${word} fridge`, `4 ${word}`);
  const open = await employee.instance(`${word} till`);

  const friday = {
    memberId: employee.id,
    clockIn: at('2027-03-05 09:00'),
    clockOut: at('2027-03-05 17:00'),
    reason: word,
  };
  const stray = await owner.post('/shifts', friday);
  await owner.post(`/shifts/${stray.id}/void`, { reason: word });
  const shift = await owner.post('/shifts', friday);
  await owner.put(`/schedule/${employee.id}/2027-03-09`, { start: '09:00', end: '17:00' });
  const days = { from: '2027-03-22', to: '2027-03-23' };
  const leave = await employee.post('/leave', { ...days, type: 'annual', note: word });
  const approved = await employee.post('/leave', {
    from: '2027-05-03',
    to: '2027-05-03',
    type: 'sick',
  });
  await owner.post(`/leave/${approved.id}/approve`);
  const announcement = await owner.post('/announcements', { body: word });
  const people = { owner, employee, former, inBranch };
  return { word, ...people, task, done, open, shift, leave, approved, announcement };
}

async function withReminders(workspace: Awaited<ReturnType<typeof fillWorkspace>>) {
  const { owner, employee, open } = workspace;
  await (await offline(employee, '/reminders/snooze', { instanceIds: [open.id] })).send();
  const [message] = await employee.inbox('reminder');
  const [logEntry] = await owner.list('/reminders/log');
  return { ...workspace, message, logEntry };
}

export type BusyWorkspace = Awaited<ReturnType<typeof withReminders>>;

/** Two businesses on one server at 09:00 on Monday 8 March, each with rows in every table. */
export async function twoBusyWorkspaces() {
  // Every route is tried on these workspaces, those of push too.
  const { anyone, clock } = await emptyServer({ withPush: true });
  const filled = await Promise.all([
    fillWorkspace('kahveci', 'dev-owner-1', 7001),
    fillWorkspace('pastane', 'dev-owner-2', 7002),
  ]);
  await clock.moveTo('2027-03-08 09:00');
  const [cafe, rival] = await Promise.all(filled.map(withReminders));
  return { anyone, cafe, rival };
}
