import { at, cafeWithTask, emptyServer, openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap, type, untilGone } from '@tikir/dev/testing/phone';
import { forgetToEnd, reportOf, schedule, work } from '@tikir/dev/testing/shifts';

async function lateMonday() {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');
  await work(cafe, '09:12', '17:00');
  return cafe;
}

async function openCorrection({ owner }, times) {
  const phone = await openApp({ as: owner });
  await tap(/^Deniz/);
  await tap(times);
  await tap('Correct the shift');
  await type('Reason', 'The phone was flat');
  return phone;
}

test('a new owner sees the empty board and is asked for a first task', async () => {
  await emptyServer();
  await openApp();

  await tap('Continue with Google');
  await tap('New workspace');
  await type('Name', 'Kadıköy Branch');
  await tap('Create workspace');

  expect(await screen.findByText('Nobody is here yet')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first task.')).toBeOnTheScreen();
});

test('the board shows a finished person by itself, with hours and open tasks', async () => {
  const cafe = await cafeWithTask();
  await openApp({ as: cafe.owner, pollMs: 500 });
  await screen.findByText('Not started (2)');

  await work(cafe, '09:00', '16:30');

  expect(await screen.findByText('Finished (1)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /7 h 30 min/ })).toHaveTextContent(
    /Deniz.*1 open task$/,
  );
});

test('a long group shows five people on Home, and the rest on a screen of its own', async () => {
  const { owner } = await openCafe();
  for (const displayName of ['Fatma', 'Gaye', 'Hakan', 'IŞIK'])
    await owner.addStaff({ displayName, username: `staff.${displayName[0]}` });
  await openApp({ as: owner });
  await screen.findByText('Hakan');
  expect(screen.queryByText('IŞIK')).toBeNull();

  await tap('Not started: See all 6');

  expect(await screen.findByText('IŞIK')).toBeOnTheScreen();
});

test('an employee’s Time shows each day with its late start', async () => {
  const { deniz } = await lateMonday();
  await openApp({ as: deniz });

  await tap(/^Time/);

  expect(await screen.findByText('12 min late')).toBeOnTheScreen();
  expect(screen.getByText('Monday 8 March')).toBeOnTheScreen();
});

test('Time says why a running shift is not in the hours yet', async () => {
  const { deniz } = await openCafe();
  await deniz.post('/shifts/clock-in');
  await openApp({ as: deniz });

  await tap(/^Time/);

  expect(await screen.findByText('The running shift is added when it ends.')).toBeOnTheScreen();
});

test('an employee can open a shift but not correct it', async () => {
  const { deniz } = await lateMonday();
  await openApp({ as: deniz });
  await tap(/^Time/);

  await tap('09:12–17:00');

  await screen.findByText('Started');
  expect(screen.queryByRole('button', { name: 'Correct the shift' })).toBeNull();
});

test('the range that a manager chose carries over to a person’s days', async () => {
  const cafe = await lateMonday();
  await cafe.clock.moveTo('2027-04-02 09:00');
  await openApp({ as: cafe.owner });
  await tap(/^Time/);

  await tap(/: This month$/);
  await tap('Last month');
  await tap(/7 h 48 min · 1 day/);

  expect(await screen.findByText('Monday 8 March')).toBeOnTheScreen();
});

test('correcting 09:12 to 09:05 keeps the original and takes the late flag away', async () => {
  await openCorrection(await lateMonday(), '09:12–17:00');

  await pick('Start time', '09:05');
  await tap('Save');

  expect(await screen.findByText('Before: 8 March 09:12–17:00')).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByText('09:05–17:00')).toBeOnTheScreen();
  await untilGone('12 min late');
});

test('an end entered on the night that clocks go back gives 4 h 30 min', async () => {
  const cafe = await openCafe({ timeZone: 'Europe/Berlin', now: '2027-10-31T00:30:00Z' });
  await cafe.deniz.post('/shifts/clock-in');
  await cafe.clock.moveTo('2027-10-31 09:00');
  await openCorrection(cafe, /^02:30–…/);

  await pick('End time', '06:00');
  await tap('Save');

  expect(await screen.findByText('4 h 30 min')).toBeOnTheScreen();
});

test('a break outside its shift is explained, and what was entered stays', async () => {
  await openCorrection(await lateMonday(), '09:12–17:00');

  await tap('Add a break');
  await pick('Break 1 start', '16:50');
  await pick('Break 1 end', '17:20');
  await tap('Save');

  expect(await screen.findByText(/^A break must be between/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The phone was flat');
});

test('leaving a changed time unsaved asks first', async () => {
  await openCorrection(await lateMonday(), '09:12–17:00');
  await type('Reason', '');
  await pick('Start time', '09:05');

  await tap('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a manager adds a shift that was never clocked', async () => {
  const cafe = await openCafe({ now: '2027-03-10 08:00' });
  await openApp({ as: cafe.owner });
  await tap('Time');
  await tap(/^Deniz/);

  await tap('Add a shift');
  await pick('Start day', '2027-03-08');
  await pick('Start time', '09:00');
  await pick('End time', '13:00');
  await type('Reason', 'Left the phone at home');
  await tap('Save');

  expect(await screen.findByText('09:00–13:00')).toBeOnTheScreen();
  expect((await reportOf(cafe)).days).toMatchObject([{ date: '2027-03-08', workedMin: 240 }]);
});

test('a manager confirms a forgotten shift, and its hours count', async () => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);
  await cafe.deniz.post('/shifts/clock-out', { finishedAt: at('2027-03-08 17:00') });
  await openApp({ as: cafe.owner });
  await tap(/^Time/);

  await tap(/^Needs review \(1\)/);
  await tap(/09:00–17:00/);
  await tap('Confirm these times');

  expect(await screen.findByText('Nothing needs review')).toBeOnTheScreen();
  expect(await reportOf(cafe)).toMatchObject({ workedMin: 480 });
});
