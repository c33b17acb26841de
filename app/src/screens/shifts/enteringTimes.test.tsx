import { openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap, type } from '@tikir/dev/testing/phone';
import { reportOf, schedule, work } from '@tikir/dev/testing/shifts';

async function openDenizsHours(cafe) {
  await cafe.clock.moveTo('2027-03-09 16:00');
  await openApp({ as: cafe.owner });
  await tap('Time');
  await screen.findByText('Ece');
  await tap(/^Deniz/);
}

async function saveBecause(reason) {
  await type('Reason', reason);
  await tap('Save');
  await screen.findByText('Saved');
}

/** Deniz began on Monday at 07:00, and the shift ran until Tuesday 03:00. */
async function correctOverlongShift() {
  const cafe = await openCafe({ now: '2027-03-08 06:00' });
  await work(cafe, '07:00', '2027-03-09 03:00');
  await openDenizsHours(cafe);
  await tap(/^07:00–03:00/);
  await tap('Correct the shift');
  return cafe;
}

test('a corrected end time brings the end’s day back with it', async () => {
  const cafe = await correctOverlongShift();

  await pick('End time', '15:00');
  await saveBecause('She left at three');

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 8 * 60 });
});

test('an end day that was chosen stays, and the form says how long that makes it', async () => {
  await correctOverlongShift();
  await pick('End day', '2027-03-09');

  await pick('End time', '08:00');

  expect(await screen.findByText('25 h from start to end.')).toBeOnTheScreen();
});

test.each([
  ['22:00', '06:00'],
  ['00:30', '08:30'],
])('a scheduled night from %s with no shift is added from its row', async (start, end) => {
  const cafe = await openCafe({ dayStartsAt: '04:00' });
  await schedule(cafe, start, end);
  await openDenizsHours(cafe);

  await tap('They worked: add the shift');
  await saveBecause('She forgot Start');

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 8 * 60, absentDays: 0 });
});
