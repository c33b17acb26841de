import { emptyServer, openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { forgetToEnd, reportOf, schedule } from '@tikir/dev/testing/shifts';
import { button, expect, lookAt, openAs, tab, test, text } from './fixtures';

test('a new workspace shows the empty board', async ({ page }) => {
  await emptyServer();

  await openAs(page, await Person.newOwner(serverUrl()));

  await expect(text(page, 'Nobody is here yet')).toBeVisible();
});

test('a late start, a break and an end reach the board, and the manager corrects the start', async ({
  page: owner,
  newDevice,
}) => {
  const cafe = await openCafe({ now: '2027-03-08 09:12' });
  await schedule(cafe, '09:00', '17:00');
  const deniz = await newDevice();
  await openAs(owner, cafe.owner);
  await openAs(deniz, cafe.deniz);

  const tapAt = async (time, name) => {
    await cafe.clock.moveTo(`2027-03-08 ${time}`);
    await deniz.reload();
    const sent = deniz.waitForResponse(/\/shifts\/(clock|break)/);
    await button(deniz, name).click();
    await sent;
  };

  await test.step('Deniz starts, and the board shows it by itself', async () => {
    await lookAt(deniz, 'clock-start');
    await tapAt('09:12', 'Start');
    await expect(deniz.getByRole('timer')).toHaveText(/^00:00:\d[1-9]$/);
    await lookAt(deniz, 'clock-working');
    await expect(text(owner, 'Working (1)')).toBeVisible();
  });

  await test.step('ten minutes of break are left out of the hours', async () => {
    await tapAt('12:00', 'Break');
    await lookAt(deniz, 'clock-break');
    await tapAt('12:10', 'End break');
    await tapAt('17:00', 'End');
    await expect(text(deniz, '09:12–17:00 · 7 h 38 min')).toBeVisible();
    await expect(text(owner, 'Finished (1)')).toBeVisible();
    await text(owner, '7 h 38 min').scrollIntoViewIfNeeded();
    await lookAt(owner, 'board');
  });

  await test.step('the corrected start is not late, and the original is kept', async () => {
    await text(owner, '12 min late').click();
    await text(owner, '09:12–17:00 · 10 min break').waitFor();
    await lookAt(owner, 'timesheet');
    await text(owner, '09:12–17:00 · 10 min break').click();
    await button(owner, 'Correct the shift').click();
    await owner.getByLabel('Start time').fill('09:05');
    await owner.getByRole('textbox', { name: 'Reason' }).fill('The phone was flat');
    await lookAt(owner, 'shift-editor');
    await button(owner, 'Save').click();
    await expect(text(owner, 'Before: 8 March 09:12–17:00')).toBeVisible();
    await button(owner, 'Back').click();
    await expect(text(owner, '09:05–17:00')).toBeVisible();
    await expect(text(owner, '12 min late')).toHaveCount(0);
  });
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
    { firstIn: '08:00', lastOut: null },
  ]);
  await tab(page, 'Time').click();
  await expect(text(page, /^Needs review$/)).toBeVisible();
});
