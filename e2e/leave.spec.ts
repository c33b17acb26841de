import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, openAs, test, text } from './fixtures';

async function askForLeave(page, from, to) {
  await button(page, 'Ask for leave').click();
  await page.getByLabel('First day').fill(from);
  await page.getByLabel('Last day').fill(to);
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Visiting my family');
  await lookAt(page, 'leave-form');
  await button(page, 'Send request').click();
  await expect(text(page, 'Pending')).toBeVisible();
}

test('one request is declined with a reason, and the next is approved', async ({
  page: owner,
  newDevice,
}) => {
  const cafe = await openCafe();
  const deniz = await newDevice();

  await test.step('an employee asks for leave', async () => {
    await openAs(deniz, cafe.deniz, 'leave');
    await expect(text(deniz, 'No leave yet')).toBeVisible();
    await lookAt(deniz, 'leave-empty');
    await askForLeave(deniz, '2027-03-15', '2027-03-17');
  });

  await test.step('the manager cannot decline it without a reason', async () => {
    await openAs(owner, cafe.owner);
    await text(owner, '1 leave request is waiting').click();
    await button(owner, 'Decline: Deniz, 15–17 March 2027').click();
    await button(owner, 'Decline').click();
    await expect(text(owner, 'Fill this in.')).toBeVisible();
    await lookAt(owner, 'leave-decline');
  });

  await test.step('with a reason, the employee sees "Declined" and why', async () => {
    await owner.getByRole('textbox', { name: 'Reason' }).fill('We are short that week.');
    await button(owner, 'Decline').click();
    await expect(text(deniz, 'Declined')).toBeVisible();
    await expect(text(deniz, 'We are short that week.')).toBeVisible();
  });

  await test.step('the next request joins the queue under the decided one, and is approved', async () => {
    await askForLeave(deniz, '2027-03-22', '2027-03-24');
    await expect(text(owner, /^\d+–\d+ March$/)).toHaveText(['15–17 March', '22–24 March']);
    await lookAt(owner, 'leave-requests');
    await button(owner, 'Approve: Deniz, 22–24 March 2027').click();
    await expect(text(deniz, 'Approved')).toBeVisible();
    await lookAt(deniz, 'leave-mine');
  });
});
