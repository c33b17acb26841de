import { at, cafeWithTask, Person, serverUrl } from '@tikir/dev/testing/cafe';
import {
  fireEvent,
  notifications,
  openApp,
  screen,
  tap,
  tick,
  waitFor,
} from '@tikir/dev/testing/phone';
import { denizWithReminder, nextRingIs } from '@tikir/dev/testing/phone/reminders';

const nothingIsScheduled = () => waitFor(() => expect(notifications.scheduled()).toEqual([]));

test('the phone schedules its next 60 reminders, in words that ask rather than accuse', async () => {
  await denizWithReminder();

  await waitFor(() => expect(notifications.scheduled()).toHaveLength(60));

  expect(notifications.scheduled()[0]).toMatchObject({
    at: at('2027-03-08 17:00'),
    title: 'Kadıköy Branch: has this been done?',
    body: 'Close the till',
  });
});

test('a tick cancels today’s alert, even with no signal', async () => {
  const { phone } = await denizWithReminder();
  phone.loseSignal();

  await tick('Close the till');

  await nextRingIs('2027-03-09 17:00');
});

test('undo brings the alert back', async () => {
  await denizWithReminder();
  await tick('Close the till');
  await nextRingIs('2027-03-09 17:00');

  await tap('Undo');

  await nextRingIs('2027-03-08 17:00');
});

test('an alert that the system is late with is not cancelled', async () => {
  const { phone, clock } = await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await clock.moveTo('2027-03-08 17:04');

  await phone.comeBack();

  await waitFor(() => expect(notifications.scheduled()).toHaveLength(61));
});

test('a phone that is a minute fast does not set again the alert that it has just rung', async () => {
  const { phone, clock } = await denizWithReminder({ clockErrorMin: 1 });
  await nextRingIs('2027-03-08 17:00');
  phone.close();
  await clock.moveTo('2027-03-08 16:59');

  notifications.ringNext().press('In 30 minutes');
  await phone.launch();

  await nextRingIs('2027-03-08 17:29');
});

test('a phone whose clock is an hour fast rings at the true time', async () => {
  await denizWithReminder({ clockErrorMin: 60 });

  await nextRingIs('2027-03-08 18:00');
});

test('a manager’s phone rings for the summary, and for their tasks in every workspace', async () => {
  const { owner } = await cafeWithTask();
  const sameOwner = await Person.newOwner(serverUrl(), { name: 'Moda' });
  await sameOwner.addTask([sameOwner], { frequency: 'weekly', weekday: 2, reminderTime: '09:00' });
  await openApp();

  await tap('Continue with Google');

  await waitFor(() =>
    expect(notifications.scheduled().slice(0, 2)).toMatchObject([
      { at: at('2027-03-08 18:00'), title: `${owner.workspace.name}: today's summary` },
      { at: at('2027-03-09 09:00'), title: 'Moda: has this been done?' },
    ]),
  );
});

test('the phone tells the server that it has the reminder', async () => {
  const { owner, deniz } = await denizWithReminder();

  await waitFor(async () =>
    expect(await owner.list('/reminders/reach')).toContainEqual(
      expect.objectContaining({ memberId: deniz.id, phone: true, notPickedUp: [] }),
    ),
  );
});

test('a phone that is registered for pushes schedules nothing itself', async () => {
  const { deniz } = await cafeWithTask({ reminderTime: '17:00' }, { withPush: true });
  await openApp({ as: deniz, pushToken: async () => 'phone-1' });

  await waitFor(async () => expect(await deniz.get('/me')).toMatchObject({ push: 'registered' }));

  await nothingIsScheduled();
});

test('turning alerts off cancels them', async () => {
  await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await tap('More');
  await tap('Reminders');

  fireEvent(await screen.findByLabelText('Alerts on my phone'), 'valueChange', false);

  await nothingIsScheduled();
});

test('signing out cancels every alert', async () => {
  await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await tap('More');

  await tap('Sign out');
  await tap('Yes, sign out');

  await nothingIsScheduled();
});

test('a test reminder rings on the phone and reaches the inbox', async () => {
  const { deniz } = await denizWithReminder();
  await tap('More');
  await tap('Reminders');

  await tap('Send me a test reminder');

  await screen.findByText('It rings in a few seconds.');
  expect(notifications.waiting.get('test').content.title).toBe('Kadıköy Branch: test reminder');
  expect(await deniz.inbox('test')).toHaveLength(1);
});
