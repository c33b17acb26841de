import { eachDay } from '@tikir/core/calendar/days';
import { at, cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, openAs, test, text } from './fixtures';
import { printPdf } from './pdf';

const TURKISH = 'Kadıköy ÇĞİÖŞÜ çğıöşü ₺';
const FRIDGE = 'Dolap_2 <4°C & süt*';
const SCRIPT = '<script>alert(1)</script>';

/** Three people with four daily tasks each. Last week Deniz did 8 of them, and Ece 1. */
async function cafeAfterAWeek() {
  const { owner, deniz, ece, clock } = await openCafe();
  const third = await owner.addStaff({ displayName: TURKISH, username: 'third' });
  for (const title of ['Close the till', FRIDGE, 'Mop the floor', 'Take out the bins'])
    await owner.addTask([deniz, ece, third], { title, completion: 'everyone' });
  await deniz.tick(FRIDGE, SCRIPT);
  await ece.tick(FRIDGE, TURKISH);
  const mopping = await ece.instance('Mop the floor');
  await ece.post(`/instances/${mopping.id}/unable`, { note: 'The water was off. '.repeat(20) });
  for (const nextDay of eachDay('2027-03-09', '2027-03-15')) {
    await deniz.tick('Close the till');
    await clock.moveTo(`${nextDay} 08:00`);
  }
  return owner;
}

/** The shared fridge was read on each day of March, with a note. On the 1st it was too warm. */
async function cafeAfterMarch() {
  const { owner, deniz, ece, clock } = await cafeWithTask({}, { now: '2027-03-01 08:00' });
  const title = 'Milk fridge';
  await owner.addTask([deniz, ece], { title, reading: { unit: '°C', min: 0, max: 5 } });
  await ece.act('complete', { value: 14, note: 'Door was open' }, title);
  for (const day of eachDay('2027-03-02', '2027-03-31')) {
    await clock.moveTo(`${day} 08:00`);
    await deniz.act(
      'complete',
      { value: 3.5, note: 'Checked the seal and wiped the shelves' },
      title,
    );
  }
  return owner;
}

/** Deniz and Ece worked from 09:00 to 17:00 for 40 days. Deniz came at 09:12 on 8 March. */
async function cafeAfterFortyDays() {
  const { owner, deniz, ece } = await openCafe({ now: '2027-03-12 18:00' });
  await owner.put(`/schedule/${deniz.id}/2027-03-08`, { start: '09:00', end: '17:00' });
  for (const day of eachDay('2027-02-01', '2027-03-12'))
    for (const { id } of [deniz, ece]) {
      const start = id === deniz.id && day === '2027-03-08' ? '09:12' : '09:00';
      const times = { clockIn: at(`${day} ${start}`), clockOut: at(`${day} 17:00`) };
      await owner.post('/shifts', { memberId: id, ...times, reason: 'From the paper sheet' });
    }
  return owner;
}

test('a week’s task report reads the same on the screen and in its PDF', async ({ page }) => {
  await openAs(page, await cafeAfterAWeek(), 'reports');

  await test.step('the screen shows last week’s totals', async () => {
    await button(page, 'Dates: This week').click();
    await lookAt(page, 'report-dates');
    await page.getByRole('radio', { name: 'Last week' }).click();
    await expect(page.getByLabel('Done: 9')).toBeVisible();
    await expect(page.getByLabel('Missed: 74')).toBeVisible();
    await lookAt(page, 'task-report');
  });

  const pages = await printPdf(page, 'Share PDF', 'task-report');
  const whole = pages.join(' ');

  await test.step('the PDF opens with the workspace, the days and the same figures', () => {
    expect(pages[0]).toContain('Task report Kadıköy Branch 8–14 March 2027 · Everyone');
    expect(pages[0]).toContain("Done 9 Couldn't do it 1 Missed 74 Excused 0 Open 0");
    expect(pages[0]).toContain('Deniz 8 0 20 0 0 Ece 1 1 26 0 0');
  });

  await test.step('it lists every task, under a name and a header row on each page', () => {
    expect(pages.length).toBeGreaterThan(2);
    for (const later of pages.slice(1))
      expect(later).toMatch(/^\d \/ \d (Deniz|Ece|Kadıköy.*₺) Day Time Task State Note/);
    expect(whole.match(/(till|süt\*|floor|bins) Done/g)).toHaveLength(9);
    expect(whole.match(/(till|süt\*|floor|bins) Missed/g)).toHaveLength(74);
  });

  await test.step('markup stays text, and Turkish letters survive both plain and bold', () => {
    expect(whole).toContain(`${FRIDGE} Done ${SCRIPT}`);
    expect(whole).toContain(`Done ${TURKISH} Mon 8 March`);
    expect(whole).toContain(`${TURKISH} Day Time`);
  });

  await test.step('a person’s row opens their tasks and notes', async () => {
    await button(page, 'Deniz').click();
    await expect(text(page, `“${SCRIPT}”`)).toBeVisible();
    await lookAt(page, 'task-report-person');
  });
});

test('a month of one fridge is a PDF of at most two pages', async ({ page }) => {
  await openAs(page, await cafeAfterMarch(), 'reports?from=2027-03-01&to=2027-03-31');

  await button(page, 'Task or list: All tasks').click();
  await page.getByRole('radio', { name: 'Milk fridge' }).click();
  await expect(text(page, '14 °C (0 to 5) “Door was open”')).toBeVisible();
  await lookAt(page, 'task-log');
  const pages = await printPdf(page, 'Share PDF', 'task-log');

  expect(pages.length).toBeLessThanOrEqual(2);
  expect(pages.join(' ').match(/Deniz Done 3\.5 °C/g)).toHaveLength(30);
  expect(pages[0]).toMatch(/Mon 1 March 08:\d\d Ece Out of range 14 °C \(0 to 5\) Door was open/);
  expect(pages.join(' ')).not.toContain('Close the till');
});

test('yesterday’s missed tasks are one tap from Home', async ({ page }) => {
  await openAs(page, await cafeAfterAWeek());

  await page.getByRole('button', { name: /^Yesterday/ }).click();

  await expect(text(page, 'Missed: 11')).toBeVisible();
  await expect(page.getByRole('button', { name: /Missed · / })).toHaveCount(11);
  await lookAt(page, 'report-lines');
});

test('a time report flags a late start on the screen and in its PDF', async ({ page }) => {
  await openAs(page, await cafeAfterFortyDays(), 'reports');

  await test.step('the screen shows the totals of the chosen days', async () => {
    await page.getByRole('radio', { name: 'Time report' }).click();
    await button(page, 'Dates: This week').click();
    await page.getByLabel('First day').fill('2027-02-01');
    await button(page, 'Show these days').click();
    await expect(page.getByLabel('Worked: 639 h 48 min')).toBeVisible();
    await lookAt(page, 'time-report');
  });

  await test.step('the PDF has the same totals, the flag, and a header row on each page', async () => {
    const pages = await printPdf(page, 'Share PDF', 'time-report');
    expect(pages[0]).toContain('Worked 639 h 48 min Breaks 0 min Late starts 1 Early finishes 0');
    expect(pages.join(' ')).toContain('Mon 8 March 09:12–17:00 7 h 48 min 0 min 12 min late');
    expect(pages.length).toBeGreaterThan(2);
    for (const later of pages.slice(1))
      expect(later).toMatch(/^\d \/ \d (Deniz|Ece) Day In and out Worked Breaks/);
  });

  await test.step('a person’s row opens their days', async () => {
    await button(page, 'Deniz').click();
    await button(page, 'Dates: Other dates').click();
    await page.getByRole('radio', { name: 'This week' }).click();
    await expect(text(page, /^12 min late/)).toBeVisible();
    await lookAt(page, 'time-report-person');
  });
});

test('past 10,000 lines the figures show, and the PDF is refused by name', async ({ page }) => {
  const { owner, deniz, ece, clock } = await openCafe();
  for (let n = 0; n < 250; n++)
    await owner.addTask([owner, deniz, ece], { title: `Task ${n}`, completion: 'everyone' });
  await clock.moveTo('2027-03-14 08:00');
  await clock.moveTo('2027-03-21 08:00');
  await openAs(page, owner, 'reports?from=2027-03-08&to=2027-03-21');

  await button(page, 'Share PDF').click();

  await expect(text(page, /at most 10,000 lines/)).toBeVisible();
  await expect(page.getByLabel('Missed: 9750')).toBeVisible();
  await lookAt(page, 'report-too-long');
});

test.describe('for a Turkish reader', () => {
  test.use({ locale: 'tr-TR' });

  test('the PDF is in Turkish', async ({ page }) => {
    const owner = await cafeAfterAWeek();
    await owner.patch('/me', { language: 'tr' });
    await openAs(page, owner, 'reports?from=2027-03-08&to=2027-03-14');

    const pages = await printPdf(page, 'PDF paylaş', 'task-report-turkish');

    expect(pages[0]).toContain('Görev raporu Kadıköy Branch 8–14 Mart 2027 · Herkes Yapıldı 9');
    expect(pages.join(' ')).toContain('10 Mart Çar Mop the floor Kaçırıldı');
  });
});
