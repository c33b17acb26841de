import { wallClockAt } from '@tikir/core/calendar/workingDay';
import { explainDelivery } from '@tikir/core/reminders/explainDelivery';
import { planAlerts, planReportOf } from '@tikir/core/reminders/phonePlan';
import { translator } from '@tikir/core/text/translate';
import { cafeWithTask, TelegramChat, trueTime } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const AT_FIVE = { reminderTime: '17:00' };

/** The person's latest entry as the screen words it, by channel. */
async function logOf(person) {
  const [entry] = await person.list('/reminders/log');
  const lines = explainDelivery(
    translator('en'),
    entry,
    (instant) => wallClockAt(person.workspace, instant).time,
  );
  return Object.fromEntries(lines.map(({ channel, words }) => [channel, words]));
}

async function planOnPhone(person) {
  const agenda = await person.get('/agenda');
  await person.put(
    '/reminders/phone-plan',
    planReportOf(agenda, planAlerts([agenda], trueTime.now())),
  );
}

const reachOf = async (owner, person) =>
  (await owner.list('/reminders/reach')).find(({ memberId }) => memberId === person.id);

test('the log claims no channel that the person does not have', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE, { withPush: true });

  await clock.moveTo('2027-03-08 17:00');

  expect(await logOf(deniz)).toEqual({
    'In the app': 'sent at 17:00; not opened yet',
    Phone: "their phone doesn't have this reminder",
    Push: 'skipped: no phone is registered',
    Telegram: 'skipped: not linked',
  });
});

test('a reminder that an outage held up is logged as late', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  await TelegramChat.linkedTo(deniz);

  await clock.moveTo('2027-03-08 17:10');

  expect(await logOf(deniz)).toMatchObject({ Telegram: 'sent late, at 17:10' });
});

test('the log says when a reminder was opened', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  await clock.moveTo('2027-03-08 17:00');
  await clock.moveTo('2027-03-08 17:25');

  await deniz.post('/inbox/read', { messageIds: [(await deniz.inbox())[0].id] });

  expect(await logOf(deniz)).toMatchObject({ 'In the app': 'sent at 17:00; opened at 17:25' });
});

test.each([
  ['it was no longer open', ({ ece }) => ece.tick()],
  [
    'their account is deactivated',
    ({ owner, deniz }) => owner.patch(`/members/${deniz.id}`, { active: false }),
  ],
])('the log explains a silence: %s', async (words, cause) => {
  const cafe = await cafeWithTask(AT_FIVE);
  await cause(cafe);

  await cafe.clock.moveTo('2027-03-08 17:00');

  const [entry] = await cafe.owner.list(`/reminders/log?memberId=${cafe.deniz.id}`);
  expect(explainDelivery(translator('en'), entry, String)).toMatchObject([
    { channel: 'Not reminded', words },
  ]);
});

test('a message that Telegram has not taken is not logged as sent', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  const chat = await TelegramChat.linkedTo(deniz);
  testServer.telegram.troubles.set(chat.id, 500);

  await clock.moveTo('2027-03-08 17:00');

  expect(await logOf(deniz)).toMatchObject({
    Telegram: "the service didn't answer; we will try again",
  });
});

test('"set on their phone" needs the phone to have said so after the last change', async () => {
  const { owner, deniz, ece, task, clock } = await cafeWithTask({ reminderTime: '16:00' });
  await planOnPhone(ece);
  await owner.patch(`/tasks/${task.id}`, AT_FIVE);
  await planOnPhone(deniz);

  await clock.moveTo('2027-03-08 17:00');

  expect([(await logOf(deniz)).Phone, (await logOf(ece)).Phone]).toEqual([
    'set on their phone',
    "their phone doesn't have this reminder",
  ]);
});

test('an employee’s log holds only their own reminders', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);

  await clock.moveTo('2027-03-08 18:00');

  expect(await deniz.list('/reminders/log')).toMatchObject([{ memberId: deniz.id }]);
});

test('a manager sees whose phone has not picked up a changed reminder', async () => {
  const { owner, deniz, task } = await cafeWithTask(AT_FIVE);
  await planOnPhone(deniz);

  await owner.patch(`/tasks/${task.id}`, { reminderTime: '16:00' });

  expect(await reachOf(owner, deniz)).toMatchObject({ phone: true, notPickedUp: [task.id] });
});

test('a phone that has signed out no longer counts as a way to reach its person', async () => {
  const { owner, deniz } = await cafeWithTask(AT_FIVE);
  await planOnPhone(deniz);

  await deniz.post('/auth/sign-out');

  expect(await reachOf(owner, deniz)).toMatchObject({ phone: false, push: false, telegram: false });
});

test.each([
  [
    'during leave that is then taken back',
    ({ owner, deniz }) =>
      owner.post('/leave', {
        memberId: deniz.id,
        type: 'sick',
        from: '2027-03-08',
        to: '2027-03-08',
      }),
    ({ owner }, { id }) => owner.post(`/leave/${id}/take-back`, { reason: 'Better' }),
  ],
  [
    'after a tick that is then sent back',
    ({ deniz }) => deniz.tick(),
    ({ owner }, { id }) => owner.post(`/instances/${id}/send-back`, { note: 'Again' }),
  ],
])('a phone that planned %s does not have the reminder', async (_name, silence, reverse) => {
  const cafe = await cafeWithTask(AT_FIVE);
  const made = await silence(cafe);
  await planOnPhone(cafe.deniz);
  await reverse(cafe, made);

  await cafe.clock.moveTo('2027-03-08 17:00');

  expect(await logOf(cafe.deniz)).toMatchObject({
    Phone: "their phone doesn't have this reminder",
  });
});

test.each([
  ['in the app', '/push/setting', { pushEnabled: false }],
  ['on the phone', '/reminders/phone-plan', { revision: 1, coversUntil: null, turnedOff: true }],
])('alerts turned off %s are logged as that, with no line for push', async (_name, path, body) => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  await deniz.put(path, body);

  await clock.moveTo('2027-03-08 17:00');

  expect(await logOf(deniz)).toEqual({
    'In the app': expect.any(String),
    Phone: 'they turned alerts off',
    Telegram: expect.any(String),
  });
});

test('a reminder that the server slept through until the next day is logged as not sent', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);

  await clock.moveTo('2027-03-09 00:10');

  expect(await deniz.list('/reminders/log?date=2027-03-08')).toMatchObject([
    { titles: ['Close the till'], silence: 'outage' },
  ]);
});

test('one’s own log says “you”', async () => {
  const { owner, deniz, clock } = await cafeWithTask(AT_FIVE);
  await owner.put(`/schedule/${deniz.id}/2027-03-08`, { dayOff: true });
  await clock.moveTo('2027-03-08 17:00');

  const [entry] = await deniz.list('/reminders/log');

  expect(explainDelivery(translator('en'), entry, String, deniz.id)).toMatchObject([
    { words: 'you were on leave or had a day off' },
  ]);
});
