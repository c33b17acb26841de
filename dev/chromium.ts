import type { Page } from '@playwright/test';
import which from 'which';
import type { Person } from './client/person';

// The headless shell draws no window around each page, so it takes a third less time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

/** Playwright's launch options for the Chromium that is installed on this computer. */
export function chromiumOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath };
}

/** Opens a screen, such as `tasks`, as someone who has signed in before. */
export async function openAs(page: Page, person: Person, path = 'home'): Promise<void> {
  const signIn = JSON.stringify({ token: person.token, userId: (await person.get('/me')).userId });
  await page.goto(`${person.url}/health`);
  await page.evaluate(`localStorage.setItem('tikir.signIn', ${JSON.stringify(signIn)})`);
  await page.goto(`${person.url}/app`);
  await page.getByRole('tablist').waitFor();
  if (path !== 'home') await page.goto(`${person.url}/app/${path}`);
}
