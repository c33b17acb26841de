import { emptyServer, openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { forgetToEnd, reportOf, schedule, tapAt } from '@tikir/dev/testing/shifts';
import { button, expect, justAfter, lookAt, openAs, tab, test, text } from './fixtures';

test.use({ pollsQuickly: true });

async function cafeWithNineToFive() {
  const cafe = await openCafe({ now: '2027-03-08 09:12' });
  await schedule(cafe, '09:00', '17:00');
  return cafe;
}

async function workFromTwelvePast(cafe) {
  await tapAt(cafe, '09:12', 'clock-in');
  await tapAt(cafe, '12:00', 'break/start');
  await tapAt(cafe, '12:10', 'break/end');
  await tapAt(cafe, '17:00', 'clock-out');
}

test('a new workspace shows the empty board', async ({ page }) => {
  await emptyServer();

  await openAs(page, await Person.newOwner(serverUrl()));

  await expect(text(page, 'Nobody is here yet')).toBeVisible();
});

test('Start runs the timer, and the board shows it by itself', async ({
  page: owner,
  newDevice,
}) => {
  const cafe = await cafeWithNineToFive();
  const deniz = await newDevice();
  await openAs(owner, cafe.owner);
  await openAs(deniz, cafe.deniz);
  await lookAt(deniz, 'clock-start');

  await button(deniz, 'Start').click();

  await expect(deniz.getByRole('timer')).toHaveText(/^00:00:\d[1-9]$/);
  await lookAt(deniz, 'clock-working');
  await expect(text(owner, 'Working (1)')).toBeVisible();
});

test('ten minutes of break are left out of the hours', async ({ page }) => {
  const cafe = await cafeWithNineToFive();
  await tapAt(cafe, '09:12', 'clock-in');
  await openAs(page, cafe.deniz);
  const pressAt = async (time, name) => {
    await cafe.clock.moveTo(`2027-03-08 ${time}`);
    await page.reload();
    const sent = page.waitForResponse(/\/shifts\/(clock|break)/);
    await button(page, name).click();
    await sent;
  };

  await pressAt('12:00', 'Break');
  await lookAt(page, 'clock-break');
  await pressAt('12:10', 'End break');
  await pressAt('17:00', 'End');

  await expect(text(page, '09:12–17:00 · 7 h 38 min')).toBeVisible();
});

test('a finished shift reaches the board by itself, with its hours', async ({ page }) => {
  const cafe = await cafeWithNineToFive();
  await openAs(page, cafe.owner);

  await workFromTwelvePast(cafe);

  await expect(text(page, 'Finished (1)')).toBeVisible();
  await text(page, '7 h 38 min').scrollIntoViewIfNeeded();
  await lookAt(page, 'board');
});

test('a corrected start is not late, and the original is kept', async ({ page }) => {
  const cafe = await cafeWithNineToFive();
  await workFromTwelvePast(cafe);
  await openAs(page, cafe.owner);
  await text(page, '12 min late').click();
  await text(page, '09:12–17:00 · 10 min break').waitFor();
  await lookAt(page, 'timesheet');
  await text(page, '09:12–17:00 · 10 min break').click();

  await button(page, 'Correct the shift').click();
  await page.getByLabel('Start time').fill('09:05');
  await page.getByRole('textbox', { name: 'Reason' }).fill('The phone was flat');
  await lookAt(page, 'shift-editor');
  await button(page, 'Save').click();

  await expect(text(page, 'Before: 8 March 09:12–17:00')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '09:05–17:00')).toBeVisible();
  await expect(text(page, '12 min late')).toHaveCount(0);
});

test('with no network, a forgotten shift is ended, a new one started and a task ticked', async ({
  page,
  context,
}) => {
  const cafe = await openCafe();
  await cafe.owner.addTask([cafe.deniz]);
  await forgetToEnd(cafe);
  await openAs(page, cafe.deniz);
  const pendingMarks = page.getByRole('img', { name: 'Waiting to send' });
  await text(page, 'When did you finish?').waitFor();
  await lookAt(page, 'clock-forgotten');
  await context.setOffline(true);

  await button(page, 'Enter the finish time').click();
  await page.getByLabel('Finish time', { exact: true }).fill('17:00');
  await button(page, 'Save').click();
  await button(page, 'Start').click();
  await page.getByRole('checkbox', { name: 'Close the till' }).click();
  await button(page, 'Done').click();
  await expect(pendingMarks).toHaveCount(2);
  await context.setOffline(false);

  await expect(pendingMarks).toHaveCount(0);
  expect(await cafe.deniz.instance()).toMatchObject({ state: 'done' });
  expect((await reportOf(cafe)).days).toMatchObject([
    { lastOut: '17:00', needsReview: true },
    { firstIn: justAfter('08:00'), lastOut: null },
  ]);
  await tab(page, 'Time').click();
  await expect(text(page, /^Needs review$/)).toBeVisible();
});
