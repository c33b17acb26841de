import { resolve } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import { spawnScratchServer } from '@tikir/dev/testing/serverProcess';
import axe from 'axe-core';
import { clickAtHumanPace } from './humanPace';

export { openAs } from '@tikir/dev/chromium';
export { expect };

// The browser itself reports each refused or dropped call, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource/;

/** A list that fills with the context's errors and warnings. */
function watchConsole(context: BrowserContext) {
  const complaints = [];
  context.on('weberror', (error) => complaints.push(error.error().stack));
  context.on('console', (message) => {
    const isComplaint = ['warning', 'error'].includes(message.type());
    if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
  });
  return complaints;
}

/** Readies a context as one person's device, and returns its list of complaints. */
async function prepare(context: BrowserContext, pollsQuickly: boolean) {
  await context.addInitScript(clickAtHumanPace);
  if (pollsQuickly) await context.addInitScript('testPollMs = 1000');
  return watchConsole(context);
}

/** Each worker has a dev server that serves the web export. A test fails on a dirty console. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await spawnScratchServer({ WEB_APP_FOLDER: resolve('dev/dist') });
      process.env.TEST_SERVER_URL = server.url;
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  /** For tests that would otherwise wait out the app's poll for another person's change. */
  pollsQuickly: [false, { option: true }],
  context: async ({ context, pollsQuickly }, provide) => {
    const complaints = await prepare(context, pollsQuickly);
    await provide(context);
    expect(complaints).toEqual([]);
  },
  /** Opens a page that shares no storage with the test's own. */
  newDevice: async ({ browser, pollsQuickly }, provide) => {
    const devices = [];
    await provide(async () => {
      const context = await browser.newContext();
      devices.push({ context, complaints: await prepare(context, pollsQuickly) });
      return context.newPage();
    });
    for (const { context } of devices) await context.close();
    expect(devices.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
});

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
/** Text on the screen in view. Tabs that were visited before stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

/** Matches the first ten minutes of an hour, because the server's clock runs on during a test. */
export const justAfter = (hour: string) => expect.stringMatching(`^${hour.slice(0, -1)}\\d$`);

/** Turns the mouse wheel, as often as it takes, until something is in view. */
export async function expectWheelToReach(target: Locator) {
  await expect(async () => {
    await target.page().mouse.wheel(0, 5000);
    await expect(target).toBeInViewport({ timeout: 2000 });
  }).toPass();
}

/** Runs in the page. A control takes a moment to change colour, and a notice to fade in. */
function isAtRest() {
  const notice = document.querySelector('[data-testid=toastAnimatedContainer]:has([role=status])');
  const isFading = notice && getComputedStyle(notice).opacity !== '1';
  return !isFading && document.getAnimations().length === 0;
}

/** Saves a picture under `test-results/screens`, and has axe check the page. */
export async function lookAt(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ })).toHaveCount(0);
  await page.waitForFunction(isAtRest);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ reporter: 'no-passes' }));
  await page.screenshot({ path: `test-results/screens/${name}.png` });
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const found = serious.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, name).toEqual([]);
}
