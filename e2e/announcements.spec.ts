import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, expectWheelToReach, lookAt, openAs, test, text } from './fixtures';

const NEWS = 'We open at 10:00 on Sunday.\n\nPlease bring your <b>new</b> apron.';

test.use({ pollsQuickly: true });

test('one of two employees opens an announcement, and the manager sees read 1/2 and who', async ({
  page,
  newDevice,
}) => {
  const { owner, deniz } = await openCafe();

  await test.step('the owner sends it', async () => {
    await openAs(page, owner, 'announcements');
    await text(page, 'No announcements yet').waitFor();
    await lookAt(page, 'announcements-empty');
    await button(page, 'New announcement').click();
    await page.getByRole('textbox', { name: 'What should everyone know?' }).fill(NEWS);
    await lookAt(page, 'announcement-new');
    await button(page, 'Send to everyone').click();
    await expect(text(page, 'Read 0/2')).toBeVisible();
  });

  await test.step('Deniz opens it from Home, which then drops it', async () => {
    const phone = await newDevice();
    await openAs(phone, deniz);
    await phone.getByRole('button', { name: 'New announcement' }).waitFor();
    await lookAt(phone, 'announcement-on-home');
    await phone.getByRole('button', { name: 'New announcement' }).click();
    await text(phone, 'Ayşe Yılmaz').waitFor();
    await expect(text(phone, NEWS)).toBeVisible();
    await button(phone, 'Back').click();
    await phone.getByRole('tablist').waitFor();
    await expect(phone.getByRole('button', { name: 'New announcement' })).toHaveCount(0);
  });

  await test.step('the owner sees who has and has not read it', async () => {
    await expect(text(page, 'Read 1/2')).toBeVisible();
    await lookAt(page, 'announcements');
    await text(page, 'Read 1/2').click();
    await expect(text(page, /^(Read by|Not read yet|Deniz|Ece)$/)).toHaveText([
      'Read by',
      'Deniz',
      'Not read yet',
      'Ece',
    ]);
    await lookAt(page, 'announcement-readers');
  });
});

test('scrolling down reaches the oldest announcement', async ({ page }) => {
  const { owner } = await openCafe();
  for (let number = 1; number <= 45; number += 1) {
    await owner.post('/announcements', { body: `News ${number}` });
  }
  await openAs(page, owner, 'announcements');
  await text(page, 'News 45').hover();

  await expectWheelToReach(text(page, /^News 1$/));
});
