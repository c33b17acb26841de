import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, openAs, test, text } from './fixtures';

test('from a ready-made list to its tasks on an employee’s Home, and their reminder', async ({
  page,
  newDevice,
}) => {
  const { owner, deniz, clock } = await openCafe();

  await test.step('the owner finds the café’s closing list', async () => {
    await openAs(page, owner);
    await button(page, 'Get Inspired').click();
    await text(page, 'Restaurant').waitFor();
    await lookAt(page, 'library');
    await text(page, 'Café').click();
    await page.getByRole('radio', { name: 'Closing' }).click();
    await lookAt(page, 'library-preview');
  });

  await test.step('they add it, and give it people and a reminder time', async () => {
    await button(page, 'Add all').click();
    await page.getByRole('checkbox', { name: 'Deniz' }).click();
    await page.getByRole('checkbox', { name: 'Ece' }).click();
    await page.getByRole('radio', { name: 'One person is enough' }).click();
    await page.getByLabel('Reminder time').fill('22:00');
    await lookAt(page, 'library-assign');
    await button(page, 'Save').click();
    await expect(button(page, 'Added. See all tasks')).toBeVisible();
    await lookAt(page, 'library-added');
  });

  await test.step('Deniz has the list, and gets one reminder for all of it', async () => {
    const phone = await newDevice();
    await openAs(phone, deniz, 'tasks');
    await expect(phone.getByRole('heading', { name: 'Closing' })).toBeVisible();
    await clock.moveTo('2027-03-08 22:00');
    expect(await deniz.inbox('reminder')).toHaveLength(1);
  });
});
