import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap, type, untilSent, waitFor } from '@tikir/dev/testing/phone';
import { reportOf, schedule, tapAt, work } from '@tikir/dev/testing/shifts';

/** Deniz was due to end at 23:00, and taps End at 08:00. */
async function endNextMorning() {
  const cafe = await openCafe();
  await schedule(cafe, '17:00', '23:00');
  await tapAt(cafe, '17:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-09 08:00');
  await openApp({ as: cafe.deniz });
  await tap('End');
  return cafe;
}

test('End long after the slot asks when they finished, and sends that to review', async () => {
  const cafe = await endNextMorning();

  await pick('Finish time', '23:10');
  await tap('Save');

  await screen.findByText('Not started');
  await untilSent();
  expect((await reportOf(cafe)).days).toMatchObject([{ lastOut: '23:10', needsReview: true }]);
});

test('the answer may be “Now”', async () => {
  await endNextMorning();

  await tap('Now');

  expect(await screen.findByText('17:00–08:00 · Needs review')).toBeOnTheScreen();
});

test('after a second Start, the timer and then the total are the whole day’s, with no signal too', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '11:00');
  await tapAt(cafe, '14:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-08T14:00:10Z');
  const phone = await openApp({ as: cafe.deniz });
  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(/^05:00:/));
  phone.loseSignal();

  await tap('End');

  expect(await screen.findByText('09:00–11:00, 14:00–17:00 · 5 h')).toBeOnTheScreen();
});

test('on a day of leave, Home says so', async () => {
  const { owner, deniz } = await openCafe();
  await owner.post('/leave', {
    memberId: deniz.id,
    type: 'sick',
    from: '2027-03-08',
    to: '2027-03-08',
  });

  await openApp({ as: deniz });

  expect(await screen.findByText('On leave')).toBeOnTheScreen();
});

test('the board leads to a shift not ended last month, whose correction asks for the end', async () => {
  const cafe = await openCafe({ now: '2027-03-31 09:00' });
  await cafe.deniz.post('/shifts/clock-in');
  await cafe.clock.moveTo('2027-04-01 08:00');
  await openApp({ as: cafe.owner });

  await tap(/Didn't end yesterday's shift/);
  await tap('Correct the shift');
  await type('Reason', 'Forgot');
  await tap('Save');

  expect(await screen.findByText('Enter when this shift ended.')).toBeOnTheScreen();
});

test('a manager voids a stray shift', async () => {
  const cafe = await openCafe();
  await work(cafe, '10:00', '10:01');
  await openApp({ as: cafe.owner });
  await tap(/1 min worked/);
  await tap('10:00–10:01');

  await tap('Void the shift');
  await type('Reason', 'Tapped by mistake');
  await tap('Void the shift');

  expect(await screen.findByText('Voided by Ayşe Yılmaz')).toBeOnTheScreen();
});

test('with no schedule, End on the morning after asks when they finished', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '19:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-09 07:00');
  await openApp({ as: cafe.deniz });

  await tap('End');

  expect(await screen.findByText('When did you finish?')).toBeOnTheScreen();
});

test('End during a long break says how much has counted as break', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '15:00', 'clock-in');
  await tapAt(cafe, '19:00', 'break/start');
  await cafe.clock.moveTo('2027-03-08T20:00:10Z');
  await openApp({ as: cafe.deniz });

  await tap('End');

  expect(await screen.findByText(/^Your break was still running, so 4 h/)).toBeOnTheScreen();
});

test('on a day off, Home says so', async () => {
  const { owner, deniz } = await openCafe();
  await owner.put(`/schedule/${deniz.id}/2027-03-08`, { dayOff: true });

  await openApp({ as: deniz });

  expect(await screen.findByText('Day off')).toBeOnTheScreen();
});
