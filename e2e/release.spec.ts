import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { expect, test } from '@playwright/test';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '@tikir/dev/databases';
import { OWNERS, STAFF_PASSWORD } from '@tikir/dev/logins';

// These run on the build, which `npm start` serves.
const DATABASE_URL = scratchDatabaseUrl();
let server;
let url;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  await createDatabaseIfMissing(DATABASE_URL);
  server = spawn(process.execPath, ['server/dist/main.js'], {
    env: { DATABASE_URL, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [firstLine] = await once(createInterface(server.stdout), 'line');
  [url] = /http:\/\/[\d.:]+/.exec(firstLine);
});

test.afterAll(async () => {
  server.kill();
  await once(server, 'exit');
  await dropDatabase(DATABASE_URL);
});

test('given only a database, the server serves the web app', async ({ page }) => {
  await page.goto(url);

  await expect(page.getByRole('button', { name: 'Staff sign-in' })).toBeVisible();
});

test('the web app’s code travels compressed', async ({ page }) => {
  const [code] = await Promise.all([page.waitForResponse(/\.js$/), page.goto(url)]);

  expect(code.headers()['content-encoding']).toBe('gzip');
});

test('the page may run no script but its own', async ({ request }) => {
  const reply = await request.get(`${url}/app`);

  expect(reply.headers()['content-security-policy']).toContain("script-src 'self';");
});

test('the server has no dev route', async ({ request }) => {
  const replies = await Promise.all([
    request.get(`${url}/dev`),
    request.get(`${url}/dev/pushes`),
    request.post(`${url}/dev/clock`),
    request.post(`${url}/dev/reset`),
  ]);

  expect(replies.map((reply) => reply.status())).toEqual([404, 404, 404, 404]);
});

test('the server accepts no test login', async ({ request }) => {
  const [identityToken] = OWNERS.keys();

  const replies = await Promise.all([
    request.post(`${url}/auth/google`, { data: { identityToken } }),
    request.post(`${url}/auth/apple`, { data: { identityToken } }),
    request.post(`${url}/auth/staff`, { data: { username: 'deniz.k', password: STAFF_PASSWORD } }),
  ]);

  expect(replies.map((reply) => reply.status())).toEqual([401, 401, 401]);
});

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds no test login`, () => {
    const folder = `app/dist/_expo/static/js/${platform}`;
    const code = readdirSync(folder)
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
      .join();

    const found = ['Staff sign-in', STAFF_PASSWORD, ...OWNERS.keys()].filter((words) =>
      code.includes(words),
    );

    expect(found).toEqual(['Staff sign-in']);
  });
}
