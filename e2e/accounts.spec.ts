import { openTwoBranches } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { button, expect, field, lookAt, openAs, tab, test, text } from './fixtures';
import { signInAsStaff } from './people';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a new person gets their details, chooses a password and joins a second branch', async ({
  page: owner,
  newDevice,
}) => {
  const { workspace } = await openTwoBranches();
  const mert = await newDevice();

  await test.step('the owner adds Mert, and copies his sign-in details', async () => {
    await owner.goto('/');
    await button(owner, 'Continue with Google').click();
    await text(owner, 'Kadıköy Branch').click();
    await tab(owner, 'Team').click();
    await button(owner, 'Add a person').click();
    await field(owner, 'Name').fill('Mert Işık');
    await field(owner, 'Username').fill('mert.i');
    await field(owner, 'Temporary password').fill('first-day-1');
    await lookAt(owner, 'new-person');
    await button(owner, 'Save').click();
    await button(owner, 'Share sign-in details').waitFor();
    await lookAt(owner, 'sign-in-details');
    await button(owner, 'Share sign-in details').click();

    await expect(text(owner, 'Copied.')).toBeVisible();
    expect(await owner.evaluate(() => navigator.clipboard.readText())).toContain(
      `Username: mert.i\nTemporary password: first-day-1\nWorkspace code: ${workspace.code}`,
    );
    expect(owner.url()).not.toContain('first-day-1');
    await button(owner, 'Close').click();
  });

  await test.step('Mert signs in, and takes the invitation to choose his own', async () => {
    await signInAsStaff(mert, 'mert.i');
    await button(mert, 'Change password').waitFor();
    await lookAt(mert, 'password-invitation');
    await button(mert, 'Change password').click();
    await field(mert, 'Current password').fill('first-day-1');
    await field(mert, 'New password').fill('known-to-mert');
    await lookAt(mert, 'change-password');
    await button(mert, 'Save').click();
    await expect(text(mert, 'Saved')).toBeVisible();
  });

  await test.step('the owner adds him to the other branch, which he can then open', async () => {
    await button(owner, 'Kadıköy Branch, Switch workspace').click();
    await text(owner, 'Moda Branch').click();
    await tab(owner, 'Team').click();
    await button(owner, 'Add a person').click();
    await text(owner, 'Add from another branch').click();
    await text(owner, 'Mert Işık').waitFor();
    await lookAt(owner, 'other-branches');
    await text(owner, 'Mert Işık').click();
    await lookAt(owner, 'add-from-branch');
    await button(owner, 'Add to this workspace').click();
    await expect(text(owner, 'Mert Işık is on the team.')).toBeVisible();

    await mert.reload();
    await button(mert, 'Kadıköy Branch, Switch workspace').click();
    await text(mert, 'Moda Branch').click();
    await expect(button(mert, 'Moda Branch, Switch workspace')).toBeVisible();
  });
});

test('an owner closes their business, and then deletes their account', async ({ page }) => {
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

  await text(page, 'Delete my account').click();
  await button(page, 'Yes, delete my account').waitFor();
  await lookAt(page, 'delete-account');
  await button(page, 'Yes, delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});
