import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { button, expect, openAs, tab, test, text } from './fixtures';

async function tick(page, title) {
  await page.getByRole('checkbox', { name: title }).click();
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox', { name: title })).toBeChecked();
}

const historyOf = async (person, title) =>
  (await person.get(`/instances/${(await person.instance(title)).id}`)).history;

test.use({ pollsQuickly: true });

test('ticks made offline in two tabs each arrive once, though one tab is closed', async ({
  page,
  context,
}) => {
  const { owner, deniz } = await cafeWithTask();
  await owner.addTask([deniz], { title: 'Mop the floor' });
  const otherTab = await context.newPage();
  for (const one of [page, otherTab]) {
    await openAs(one, deniz);
    await text(one, 'Mop the floor').waitFor();
  }
  await context.setOffline(true);
  await tick(page, 'Close the till');
  await tick(otherTab, 'Mop the floor');
  await otherTab.close();

  await context.setOffline(false);

  await expect(text(page, '2 of 2 done')).toBeVisible();
  await expect(page.getByLabel('Waiting to send')).toHaveCount(0);
  expect(await historyOf(deniz, 'Close the till')).toHaveLength(1);
  expect(await historyOf(deniz, 'Mop the floor')).toHaveLength(1);
});

test('a screen’s address survives a reload, and the back button works', async ({ page }) => {
  const { deniz } = await cafeWithTask();
  await openAs(page, deniz);
  await tab(page, 'Tasks').click();
  await button(page, 'Details of Close the till').click();
  await text(page, 'History').waitFor();

  await page.reload();
  await text(page, 'History').waitFor();
  await page.goBack();

  await expect(page).toHaveURL('/app/tasks');
  await expect(text(page, '0 of 1 done')).toBeVisible();
});

test('a task can be ticked with the keyboard alone', async ({ page }) => {
  const { deniz } = await cafeWithTask({ noteRequired: true });
  await openAs(page, deniz);

  await page.getByRole('checkbox', { name: 'Close the till' }).press('Enter');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('4 °C');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect.poll(() => deniz.instance()).toMatchObject({ state: 'done', note: '4 °C' });
});

test('a sheet slides up, and a drag down closes it', async ({ page }) => {
  const { deniz } = await cafeWithTask();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAs(page, deniz);
  await page.getByRole('checkbox', { name: 'Close the till' }).click();

  await page.getByRole('dialog').getByRole('heading', { name: 'Close the till' }).hover();
  await page.mouse.down();
  await page.mouse.move(150, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
