import { cafeWithTask, openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import {
  fireEvent,
  openApp,
  pick,
  screen,
  tap,
  tick,
  touch,
  type,
  untilSent,
  waitFor,
} from '@tikir/dev/testing/phone';
import { forgetToEnd, latestShift, reportOf, shiftsOf, tapAt } from '@tikir/dev/testing/shifts';

const NINE = { now: '2027-03-08 09:00' };
const button = (name) => screen.findByRole('button', { name });

async function tapAndSend(name, status) {
  await tap(name);
  await screen.findByText(status);
  await untilSent();
}

test('an employee who signs in lands on Home with the Start button', async () => {
  await openCafe();
  await openApp();

  await tap('Staff sign-in');
  await type('Username', 'deniz.k');
  await type('Password', STAFF_PASSWORD);
  await tap('Sign in');

  expect(await button('Start')).toBeOnTheScreen();
});

test('Start, Break, End break and End are one tap each, and the break is left out', async () => {
  const { deniz, clock } = await openCafe(NINE);
  await openApp({ as: deniz });

  await tapAndSend('Start', 'Working');
  await clock.moveTo('2027-03-08 12:00');
  await tapAndSend('Break', 'On break');
  await clock.moveTo('2027-03-08 12:10');
  await tapAndSend('End break', 'Working');
  await clock.moveTo('2027-03-08 17:00');
  await tapAndSend('End', 'Finished');

  expect(screen.getByText('09:00–17:00 · 7 h 50 min')).toBeOnTheScreen();
  expect(await latestShift(deniz)).toMatchObject({ workedMin: 470, breakMin: 10 });
});

test('the timer runs by itself, and is right on a phone whose clock is wrong', async () => {
  const { deniz, clock } = await openCafe(NINE);
  await openApp({ as: deniz, clockErrorMin: 180 });
  await tapAndSend('Start', 'Working');

  await clock.moveTo('2027-03-08T07:30:30Z');

  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(/^01:30:/));
});

test('the timer is right after a restart with no signal', async () => {
  const { deniz, clock } = await openCafe(NINE);
  const phone = await openApp({ as: deniz });
  await tapAndSend('Start', 'Working');
  phone.loseSignal();
  await clock.moveTo('2027-03-08T08:00:30Z');

  await phone.restart();

  expect(await screen.findByRole('timer')).toHaveTextContent(/^02:00:/);
});

test('a double tap on Start does not land on End', async () => {
  const { deniz } = await openCafe();
  await openApp({ as: deniz });
  const spot = { pageX: 300, pageY: 200 };

  touch(await button('Start'), { ...spot, timestamp: 0 });
  touch(await button('End'), { ...spot, timestamp: 250 });

  await untilSent();
  expect(screen.queryByText(/not sent/)).toBeNull();
  expect(await shiftsOf(deniz)).toMatchObject([{ status: 'working' }]);
});

test('a clock-in and a tick made offline outlive a restart, and are sent with their own times', async () => {
  const cafe = await cafeWithTask({}, NINE);
  const phone = await openApp({ as: cafe.deniz });
  phone.loseSignal();
  await tap('Start');
  await cafe.clock.moveTo('2027-03-08 09:05');
  await tick('Close the till');
  await phone.restart();
  expect(await screen.findAllByLabelText('Waiting to send')).toHaveLength(2);
  await cafe.clock.moveTo('2027-03-08 09:30');

  await phone.regainSignal();

  await untilSent();
  expect((await reportOf(cafe)).days).toMatchObject([{ firstIn: '09:00' }]);
  expect((await cafe.deniz.instance()).doneAt).toMatch('T06:05');
});

test('a clock-in whose reply is lost leaves one shift and no notice', async () => {
  const { deniz } = await openCafe();
  const phone = await openApp({ as: deniz });
  phone.network.set('losesReply');
  await tap('Start');
  await waitFor(async () => expect(await latestShift(deniz)).not.toBeNull());

  await phone.regainSignal();

  await untilSent();
  expect(screen.queryByText(/not sent/)).toBeNull();
  expect(await shiftsOf(deniz)).toHaveLength(1);
});

test('Start on a second device is refused visibly, and the first one’s shift shows', async () => {
  const cafe = await openCafe();
  const phone = await openApp({ as: cafe.deniz });
  phone.loseSignal();
  await tapAt(cafe, '09:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-08 09:20');
  await tap('Start');

  await phone.regainSignal();

  expect(await screen.findByText('1 thing was not sent')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Working, Since 09:00')).toBeOnTheScreen();
});

test('a tap that the phone can’t store says so, and doesn’t pretend to have started', async () => {
  const { deniz } = await openCafe();
  const phone = await openApp({ as: deniz });
  phone.storage.isFull = true;

  await tap('Start');

  expect(await screen.findByText(/^That wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

test('the morning after a forgotten End, with no signal, Home asks when and then offers Start', async () => {
  const cafe = await openCafe(NINE);
  const phone = await openApp({ as: cafe.deniz });
  await tapAndSend('Start', 'Working');
  phone.loseSignal();
  await cafe.clock.moveTo('2027-03-09 08:00');
  await phone.restart();

  await tap('Enter the finish time');
  await pick('Finish time', '17:00');
  await tap('Save');
  await tap('Start');

  await screen.findByText('Working');
  await phone.regainSignal();
  await untilSent();
  expect((await reportOf(cafe)).days).toMatchObject([
    { date: '2027-03-08', lastOut: '17:00', needsReview: true },
    { date: '2027-03-09', firstIn: '08:00', needsReview: false },
  ]);
});

test('a finish time that hasn’t come yet is refused at once', async () => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);
  await openApp({ as: cafe.deniz });

  await tap('Enter the finish time');
  await pick('Finish time', '08:30');
  await tap('Save');

  expect(await screen.findByText("That time hasn't come yet.")).toBeOnTheScreen();
});

test('a manager clocks in from Time', async () => {
  const { owner } = await openCafe();
  await openApp({ as: owner });
  await tap(/^Time/);

  await tapAndSend('Start my shift', 'Working');

  expect(await latestShift(owner)).toMatchObject({ status: 'working' });
});

test('a second tap on Start, before the first is stored, starts nothing', async () => {
  const { deniz } = await openCafe();
  await openApp({ as: deniz });
  const start = await button('Start');

  fireEvent.press(start);
  fireEvent.press(start);

  await button('End');
  await untilSent();
  expect(screen.queryByText(/not sent/)).toBeNull();
  expect(await shiftsOf(deniz)).toMatchObject([{ status: 'working' }]);
});
