import type { Page } from '@playwright/test';
import { button, field, tab } from './fixtures';

export const TEMPORARY_PASSWORD = 'first-day-1';

export async function addPerson(page: Page, name: string, username: string) {
  await tab(page, 'Team').or(tab(page, 'Clients')).click();
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Username').fill(username);
  await field(page, 'Temporary password').fill(TEMPORARY_PASSWORD);
  await button(page, 'Save').click();
  await button(page, 'Close').click();
}

export async function signInAsStaff(page: Page, username: string) {
  await page.goto('/');
  await button(page, 'Staff sign-in').click();
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(TEMPORARY_PASSWORD);
  await button(page, 'Sign in').click();
}
