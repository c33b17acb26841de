import { twoBusyWorkspaces } from '@tikir/dev/testing/busyWorkspace';
import { STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { exampleCall } from '@tikir/dev/testing/exampleCalls';
import { allowedCallers, routesWhere, send } from '@tikir/dev/testing/routes';
import { copyRow, query, saveRows } from '@tikir/dev/testing/rows';
import { beforeEach, expect, test } from 'vitest';

const { cafe } = await twoBusyWorkspaces();
const { owner, employee } = cafe;
beforeEach(await saveRows());

const naming = (limit) => ({ message: expect.stringContaining(limit) });
const routesWith = (field) =>
  routesWhere(({ fields }) => fields.some(({ path }) => path.join('.') === field));

async function sendWith(route, part, fields) {
  const example = exampleCall(route.name, cafe);
  const call = { ...example, [part]: { ...example[part], ...fields } };
  const { status, text } = await send(allowedCallers(route, cafe)[0], route, call);
  return { status, message: JSON.parse(text).message };
}

async function growTeamTo(size) {
  await query(
    `with added as (
       insert into users (password_hash) select '' from generate_series(1, $2) returning id)
     insert into members (workspace_id, user_id, display_name, role)
     select $1, id, 'Someone', 'employee' from added`,
    [owner.workspace.id, size - (await owner.list('/members')).length],
  );
}

async function growTasksTo(size) {
  const missing = size - (await owner.list('/tasks')).length;
  await copyRow('task_defs', cafe.task.id, missing, "'title', n");
}

test.each(routesWith('body'))('%s refuses a body over 256 KB', async (_name, route) => {
  const reply = await sendWith(route, 'body', { padding: 'x'.repeat(256 * 1024) });

  expect(reply).toMatchObject({ status: 413, ...naming('256 KB') });
});

test.each(routesWith('body.note'))('%s takes a note of up to 1,000 letters', async (_, route) => {
  const over = await sendWith(route, 'body', { note: 'ğ'.repeat(1001) });
  const within = await sendWith(route, 'body', { note: 'ğ'.repeat(1000) });

  expect(over).toMatchObject({ status: 400, ...naming('1000 characters') });
  expect(within.status).toBe(200);
});

test.each(routesWith('querystring.to'))('%s takes up to 366 days', async (_name, route) => {
  const over = await sendWith(route, 'querystring', { from: '2026-03-07', to: '2027-03-08' });
  const within = await sendWith(route, 'querystring', { from: '2026-03-08', to: '2027-03-08' });

  expect(over).toMatchObject({ status: 400, ...naming('366 days') });
  expect(within.status).toBe(200);
});

test('of two people added together to a team of 999, one is refused', async () => {
  await growTeamTo(999);
  const add = (username) =>
    owner.post('/members', { displayName: username, username, password: STAFF_PASSWORD });

  const results = await Promise.allSettled([add('mert'), add('selin')]);

  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([naming('1,000 people')]);
});

test('a full team takes nobody from another branch', async () => {
  await growTeamTo(1000);

  const adding = owner.post('/branches/people', { memberId: cafe.inBranch.id });

  await expect(adding).rejects.toMatchObject(naming('1,000 people'));
});

test('of two tasks added together to 1,999, one is refused', async () => {
  await growTasksTo(1999);

  const results = await Promise.allSettled([owner.addTask([employee]), owner.addTask([employee])]);

  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([naming('2,000 tasks')]);
});

test('a ready-made list that would pass 2,000 tasks adds none', async () => {
  await growTasksTo(1999);

  const adding = owner.post('/templates/cafe-opening/add');

  await expect(adding).rejects.toMatchObject(naming('2,000 tasks'));
  expect(await owner.list('/tasks')).toHaveLength(1999);
});
