import { signInOwner, signInStaff } from '@tikir/dev/testing/accounts';
import { emptyServer } from '@tikir/dev/testing/cafe';
import { button, expect, lookAt, tab, test, text } from './fixtures';
import { printPdf } from './pdf';
import { addPerson, signInAsStaff, TEMPORARY_PASSWORD } from './people';

async function inboxOf(signingIn) {
  const client = await signingIn;
  const [{ workspace }] = (await client.get('/me')).memberships;
  const { items } = await client.get('/inbox', { 'x-workspace-id': workspace.id });
  return items.map(({ title, body }) => [title, body]);
}

const staff = (username) => signInStaff({ username, password: TEMPORARY_PASSWORD });

test.use({ pollsQuickly: true });

test('from an empty server to a tick with a note, the reminder, the summary and a week’s PDF', async ({
  page: owner,
  newDevice,
}) => {
  const { clock } = await emptyServer({ now: '2027-03-08 08:00' });
  const deniz = await newDevice();

  await test.step('a new owner creates a workspace and is asked for a first task', async () => {
    await owner.goto('/');
    await button(owner, 'Continue with Google').waitFor();
    await lookAt(owner, 'welcome');
    await button(owner, 'Continue with Google').click();
    await button(owner, 'New workspace').waitFor();
    await lookAt(owner, 'no-workspace');
    await button(owner, 'New workspace').click();
    await owner.getByRole('textbox', { name: 'Name' }).fill('Kadıköy Branch');
    await button(owner, 'Create workspace').click();
    await expect(text(owner, 'Add your first task.')).toBeVisible();
    await lookAt(owner, 'empty-home');
  });

  await test.step('they add two people, and a daily task that each must do', async () => {
    await addPerson(owner, 'Deniz', 'deniz.k');
    await addPerson(owner, 'Ece', 'ece.s');
    await tab(owner, 'Tasks').click();
    await button(owner, 'Add a task').click();
    await owner.getByRole('textbox', { name: 'What needs doing?' }).fill('Close the till');
    await owner.getByRole('checkbox', { name: 'Deniz' }).click();
    await owner.getByRole('checkbox', { name: 'Ece' }).click();
    await owner.getByRole('radio', { name: 'Each person does it' }).click();
    await owner.getByLabel('Reminder time').fill('17:00');
    await text(
      owner,
      "Every day. Deniz and Ece are reminded at 17:00 if it isn't done. First due today.",
    ).scrollIntoViewIfNeeded();
    await lookAt(owner, 'task-editor');
    await button(owner, 'Save').click();
    await expect(owner.getByRole('checkbox', { name: 'Close the till' })).toHaveCount(2);
  });

  await test.step('Deniz signs in on another device and ticks it with a note', async () => {
    await signInAsStaff(deniz, ' DENİZ.K ');
    await deniz.getByRole('checkbox', { name: 'Close the till' }).click();
    await deniz.getByRole('textbox', { name: 'Add a note' }).fill('20 ₺ short');
    await button(deniz, 'Done').click();
    await expect(text(owner, '“20 ₺ short”')).toBeVisible();
  });

  await test.step('only Ece is reminded, and the owner gets the summary', async () => {
    await clock.moveTo('2027-03-08 17:00');
    await clock.moveTo('2027-03-08 18:00');
    expect(await inboxOf(staff('deniz.k'))).toEqual([]);
    expect(await inboxOf(staff('ece.s'))).toEqual([
      ['Kadıköy Branch: 1 task is still open', 'Close the till'],
    ]);
    expect(await inboxOf(signInOwner())).toEqual([
      [
        "Kadıköy Branch: today's summary",
        'Late:\n• Close the till (since 17:00 · Ece)\n\n1 task is open for 1 person.\n• Ece: 1',
      ],
    ]);
  });

  await test.step('after midnight the task is open again', async () => {
    await clock.moveTo('2027-03-09 00:01');
    await expect(deniz.getByRole('checkbox', { name: 'Close the till' })).not.toBeChecked();
  });

  await test.step('on Sunday the owner shares the week as a PDF', async () => {
    await clock.moveTo('2027-03-14 20:00');
    await tab(owner, 'Home').click();
    await button(owner, 'Reports').click();

    const [report] = await printPdf(owner, 'Share PDF', 'first-week');

    expect(report).toContain("Done 1 Couldn't do it 0 Missed 11 Excused 0 Open 2");
  });
});
