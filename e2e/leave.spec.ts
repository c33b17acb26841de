import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, openAs, test, text } from './fixtures';

test.use({ pollsQuickly: true });

const askForLeave = (person, from = '2027-03-15', to = '2027-03-17') =>
  person.post('/leave', { type: 'annual', from, to, note: 'Visiting my family' });

test('an employee’s first request shows as pending', async ({ page }) => {
  const { deniz } = await openCafe();
  await openAs(page, deniz, 'leave');
  await expect(text(page, 'No leave yet')).toBeVisible();
  await lookAt(page, 'leave-empty');

  await button(page, 'Ask for leave').click();
  await page.getByLabel('First day').fill('2027-03-15');
  await page.getByLabel('Last day').fill('2027-03-17');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Visiting my family');
  await lookAt(page, 'leave-form');
  await button(page, 'Send request').click();

  await expect(text(page, 'Pending')).toBeVisible();
});

test('a manager cannot decline without a reason', async ({ page }) => {
  const { owner, deniz } = await openCafe();
  await askForLeave(deniz);
  await openAs(page, owner);
  await text(page, '1 leave request is waiting').click();

  await button(page, 'Decline: Deniz, 15–17 March 2027').click();
  await button(page, 'Decline').click();

  await expect(text(page, 'Fill this in.')).toBeVisible();
  await lookAt(page, 'leave-decline');
});

test('the employee sees "Declined" and why', async ({ page: owner, newDevice }) => {
  const cafe = await openCafe();
  await askForLeave(cafe.deniz);
  const deniz = await newDevice();
  await openAs(deniz, cafe.deniz, 'leave');
  await openAs(owner, cafe.owner, 'leave-requests');

  await button(owner, 'Decline: Deniz, 15–17 March 2027').click();
  await owner.getByRole('textbox', { name: 'Reason' }).fill('We are short that week.');
  await button(owner, 'Decline').click();

  await expect(text(deniz, 'Declined')).toBeVisible();
  await expect(text(deniz, 'We are short that week.')).toBeVisible();
});

test('a new request joins the queue under the one just decided', async ({ page }) => {
  const { owner, deniz } = await openCafe();
  await askForLeave(deniz);
  await openAs(page, owner, 'leave-requests');
  await button(page, 'Approve: Deniz, 15–17 March 2027').click();

  await askForLeave(deniz, '2027-03-22', '2027-03-24');

  await expect(text(page, /^\d+–\d+ March$/)).toHaveText(['15–17 March', '22–24 March']);
  await lookAt(page, 'leave-requests');
});

test('the employee sees an approval', async ({ page: owner, newDevice }) => {
  const cafe = await openCafe();
  await askForLeave(cafe.deniz);
  const deniz = await newDevice();
  await openAs(deniz, cafe.deniz, 'leave');
  await openAs(owner, cafe.owner, 'leave-requests');

  await button(owner, 'Approve: Deniz, 15–17 March 2027').click();

  await expect(text(deniz, 'Approved')).toBeVisible();
  await lookAt(deniz, 'leave-mine');
});
