import { addDays, eachDay } from '@tikir/core/calendar/days';
import { shiftPlanCard } from '@tikir/core/schedule/shiftPlanCard';
import { translator } from '@tikir/core/text/translate';
import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, openAs, test, text } from './fixtures';
import { pdfOf, printPdf } from './pdf';

const WEEK = { from: '2027-03-08', to: '2027-03-14' };

const namesFor = (count) => Array.from({ length: count }, (_, index) => `Çağrı ${index + 1} Işık`);

function weekOf(names) {
  const cells = eachDay(WEEK.from, WEEK.to).map((date) => ({
    date,
    kind: 'hours',
    start: '08:00',
    end: '16:00',
  }));
  return { ...WEEK, people: names.map((name) => ({ memberId: name, displayName: name, cells })) };
}

/** Deniz works the night from that Monday, and has the Tuesday off. */
async function planNight({ owner, deniz }, monday) {
  await owner.put(`/schedule/${deniz.id}/${monday}`, { start: '22:00', end: '06:00' });
  await owner.put(`/schedule/${deniz.id}/${addDays(monday, 1)}`, { dayOff: true });
}

/** Ece is away on 17 and 18 March. */
async function cafeWithLeave() {
  const cafe = await openCafe();
  const days = { from: '2027-03-17', to: '2027-03-18' };
  const leave = await cafe.ece.post('/leave', { type: 'annual', ...days });
  await cafe.owner.post(`/leave/${leave.id}/approve`);
  return cafe;
}

test('a manager plans a night shift', async ({ page }) => {
  const { owner } = await openCafe();
  await openAs(page, owner, 'schedule');

  await button(page, 'Deniz, Monday 8 March: Not planned').click();
  await page.getByLabel('Start', { exact: true }).fill('22:00');
  await page.getByLabel('End', { exact: true }).fill('06:00');
  await lookAt(page, 'schedule-cell');
  await button(page, 'Save').click();

  await expect(button(page, 'Deniz, Monday 8 March: 22:00–06:00')).toBeVisible();
});

test('a manager gives a day off', async ({ page }) => {
  const { owner } = await openCafe();
  await openAs(page, owner, 'schedule');

  await button(page, 'Deniz, Tuesday 9 March: Not planned').click();
  await page.getByRole('radio', { name: 'Day off' }).click();
  await button(page, 'Save').click();

  await expect(button(page, 'Deniz, Tuesday 9 March: Day off')).toBeVisible();
});

test('a week is copied from the last', async ({ page }) => {
  const cafe = await cafeWithLeave();
  await planNight(cafe, '2027-03-08');
  await openAs(page, cafe.owner, 'schedule');
  await button(page, 'Next week').click();
  await expect(page.getByLabel('Ece, Wednesday 17 March: On leave')).toBeVisible();

  await button(page, 'Copy last week').click();

  await expect(button(page, 'Deniz, Monday 15 March: 22:00–06:00')).toBeVisible();
  await lookAt(page, 'schedule');
});

test('the card shows the week that is on the screen', async ({ page }) => {
  const cafe = await cafeWithLeave();
  await planNight(cafe, '2027-03-15');
  await openAs(page, cafe.owner, 'schedule');
  await button(page, 'Next week').click();
  await button(page, 'Deniz, Monday 15 March: 22:00–06:00').waitFor();

  await button(page, 'Share card').click();
  const [card] = await printPdf(page, 'Share card', 'shift-plan');

  expect(card).toContain('Kadıköy Branch · 15–21 March 2027');
  expect(card).toContain('Deniz 22:00–06:00 Day off');
  expect(card).toContain('Ece – – On leave On leave');
});

test('an employee sees their own days', async ({ page }) => {
  const cafe = await openCafe();
  await planNight(cafe, '2027-03-08');

  await openAs(page, cafe.deniz, 'schedule');

  await expect(text(page, '22:00–06:00')).toBeVisible();
  await lookAt(page, 'schedule-own');
});

for (const count of [30, 60, 1000]) {
  test(`the card for ${count} people is one page that holds them all`, async ({ context }) => {
    const names = namesFor(count);
    const { html } = shiftPlanCard(translator('tr'), 'W'.repeat(80), weekOf(names));

    const pages = await pdfOf(context, html, `shift-plan-${count}`);

    expect(pages).toHaveLength(1);
    expect(names.filter((name) => !pages[0].includes(name))).toEqual([]);
  });
}

test('the card shows names exactly as they were typed', async ({ context }) => {
  const names = ['ÇĞİÖŞÜ çğıöşü ₺', '<b>Ali</b> & "Veli"'];
  const { html } = shiftPlanCard(translator('en'), '<i>Café', weekOf(names));

  const [card] = await pdfOf(context, html, 'shift-plan-names');

  for (const typed of [...names, '<i>Café']) expect(card).toContain(typed);
});

test('on a narrow phone with 1,000 people, the grid draws a few whole weeks and finds the rest', async ({
  page,
}) => {
  const { owner } = await openCafe();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.route(/\/schedule\?week=/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: weekOf(namesFor(1000)) }),
  );
  await openAs(page, owner, 'schedule');
  await expect(page.getByLabel('Çağrı 1 Işık, Sunday')).toBeInViewport({ ratio: 1 });
  expect(await page.getByLabel('Sunday').count()).toBeLessThan(100);

  await page.getByRole('textbox', { name: 'Search the team' }).fill('cagri 1000');

  await expect(page.getByLabel('Çağrı 1000 Işık, Sunday')).toBeInViewport({ ratio: 1 });
});
