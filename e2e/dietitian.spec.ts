import { emptyServer } from '@tikir/dev/testing/cafe';
import { button, expect, field, lookAt, tab, test, text } from './fixtures';
import { addPerson, signInAsStaff } from './people';

const CLIENTS = ['Aylin', 'Berk', 'Cem'];

test('a dietitian follows three clients, who never learn of each other', async ({
  page: coach,
  newDevice,
}) => {
  const { clock } = await emptyServer();
  const aylin = await newDevice();
  const berk = await newDevice();

  await test.step('she makes a workspace for clients, and adds three', async () => {
    await coach.goto('/');
    await button(coach, 'Continue with Google').click();
    await button(coach, 'New workspace').click();
    await field(coach, 'Name').fill('Ayşe Nutrition');
    await coach.getByRole('radio', { name: 'Clients' }).click();
    await lookAt(coach, 'coach/workspace');
    await button(coach, 'Create workspace').click();
    await text(coach, 'Add your first person.').waitFor();
    await lookAt(coach, 'coach/empty-home');
    for (const name of CLIENTS) await addPerson(coach, name, name);
  });

  await test.step('she gives all three a ready-made list', async () => {
    await tab(coach, 'Home').click();
    await button(coach, 'Get Inspired').click();
    await text(coach, /^Dietitian/).click();
    await button(coach, 'Add all').click();
    await coach.getByRole('checkbox', { name: 'Everyone' }).click();
    await lookAt(coach, 'coach/assign');
    await button(coach, 'Save').click();
    await button(coach, 'Added. See all tasks').waitFor();
  });

  await test.step('Aylin ticks with a note, of which Berk sees nothing', async () => {
    await signInAsStaff(aylin, 'aylin');
    await aylin.getByRole('checkbox').first().click();
    await aylin.getByRole('textbox').fill('Hard today');
    await button(aylin, 'Done').click();
    await expect(aylin.getByRole('checkbox').first()).toBeChecked();
    await expect(aylin.getByLabel('Waiting to send')).toHaveCount(0);
    await lookAt(aylin, 'coach/client-home');

    await signInAsStaff(berk, 'berk');
    await expect(berk.getByRole('checkbox').first()).not.toBeChecked();
    await expect(berk.locator('body')).not.toContainText(/Aylin|Cem|Hard today/);
  });

  await test.step('the next day, Home leads her to Aylin’s weeks and note', async () => {
    await clock.moveTo('2027-03-09 09:00');
    await coach.goto('/');
    await text(coach, 'Aylin').waitFor();
    await lookAt(coach, 'coach/home');
    await text(coach, 'Summary').click();
    await button(coach, 'Aylin 6 open').click();
    await expect(text(coach, '“Hard today”')).toBeVisible();
    await lookAt(coach, 'coach/client');
  });
});
