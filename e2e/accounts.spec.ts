import { chooseOwnPassword, openTwoBranches } from '@tikir/dev/testing/accounts';
import { emptyServer, openCafe, Person, serverUrl, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { button, expect, field, lookAt, openAs, tab, test, text } from './fixtures';
import { watchNotices } from './notices';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a new person’s sign-in details are copied, and stay out of the address', async ({ page }) => {
  const { workspace } = await openTwoBranches();
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await text(page, 'Kadıköy Branch').click();
  await tab(page, 'Team').click();
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill('Mert Işık');
  await field(page, 'Username').fill('mert.i');
  await field(page, 'Temporary password').fill('first-day-1');
  await lookAt(page, 'new-person');
  await button(page, 'Save').click();
  await button(page, 'Share sign-in details').waitFor();
  await lookAt(page, 'sign-in-details');
  const notices = await watchNotices(page);

  await button(page, 'Share sign-in details').click();

  await expect.poll(notices).toContain('Copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `Username: mert.i\nTemporary password: first-day-1\nWorkspace code: ${workspace.code}`,
  );
  expect(page.url()).not.toContain('first-day-1');
});

test('a new person takes the invitation to choose their own password', async ({ page }) => {
  const { deniz } = await openCafe();
  await openAs(page, deniz);
  // A browser can't ring, so Telegram is offered first.
  await button(page, 'Not now').click();
  await button(page, 'Change password').waitFor();
  await lookAt(page, 'password-invitation');

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(STAFF_PASSWORD);
  await field(page, 'New password').fill('known-to-deniz');
  await lookAt(page, 'change-password');
  const notices = await watchNotices(page);
  await button(page, 'Save').click();

  await expect.poll(notices).toContain('Saved');
});

test('someone added from another branch can open both', async ({ page: owner, newDevice }) => {
  const cafe = await openCafe();
  await chooseOwnPassword(cafe.deniz);
  const deniz = await newDevice();
  await openAs(deniz, cafe.deniz);
  await openAs(owner, cafe.owner);
  await Person.newOwner(serverUrl(), { name: 'Moda Branch' });
  await owner.reload();
  await button(owner, 'Kadıköy Branch, Switch workspace').click();
  await text(owner, 'Moda Branch').click();
  await tab(owner, 'Team').click();

  await button(owner, 'Add a person').click();
  await text(owner, 'Add from another branch').click();
  await text(owner, /^Deniz$/).waitFor();
  await lookAt(owner, 'other-branches');
  await text(owner, /^Deniz$/).click();
  await lookAt(owner, 'add-from-branch');
  const notices = await watchNotices(owner);
  await button(owner, 'Add to this workspace').click();

  await expect.poll(notices).toContain('Deniz is on the team.');
  await deniz.reload();
  await button(deniz, 'Kadıköy Branch, Switch workspace').click();
  await text(deniz, 'Moda Branch').click();
  await expect(button(deniz, 'Moda Branch, Switch workspace')).toBeVisible();
});

test('an owner who wants to delete their account is led to close their business', async ({
  page,
}) => {
  const { owner } = await openCafe();
  await openAs(page, owner, 'more');
  await text(page, 'Delete my account').click();
  await button(page, 'Delete workspace: Kadıköy Branch').waitFor();
  await lookAt(page, 'managed-alone');

  await button(page, 'Delete workspace: Kadıköy Branch').click();
  await field(page, "Type the workspace's name").fill('Kadıköy Branch');
  await lookAt(page, 'delete-workspace');
  await button(page, 'Delete for good').click();

  await expect(text(page, 'Welcome to Tıkır')).toBeVisible();
});

test('an owner with no workspace deletes their account', async ({ page }) => {
  await emptyServer();
  await page.goto('/');
  await button(page, 'Continue with Google').click();

  await text(page, 'Delete my account').click();
  await button(page, 'Yes, delete my account').waitFor();
  await lookAt(page, 'delete-account');
  await button(page, 'Yes, delete my account').click();

  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});
