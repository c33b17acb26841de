import { twoBusyWorkspaces } from '@tikir/dev/testing/busyWorkspace';
import { Client, Person } from '@tikir/dev/testing/cafe';
import { exampleCall } from '@tikir/dev/testing/exampleCalls';
import { ROUTES, routesWhere, send } from '@tikir/dev/testing/routes';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';
import { createServer } from '../createServer';

const { anyone, cafe, rival } = await twoBusyWorkspaces();

const callCafe = (caller, route) => send(caller, route, exampleCall(route.name, cafe));
const SIGNED_IN = routesWhere(({ access }) => access !== 'public');
const IN_WORKSPACE = routesWhere(({ access }) => access === 'member' || access === 'manager');
const FOR_MANAGERS = routesWhere(({ access }) => access === 'manager');

test('a route that does not say who may call it stops the server from starting', async () => {
  const api = await createServer(testServer.services);

  expect(() => api.get('/wages', () => ({}))).toThrow('GET /wages does not say who may call it');
});

test('who may call each route is what has been agreed', async () => {
  const lines = ROUTES.map(({ access, url, method }) => `${access.padEnd(8)}${url} ${method}\n`);

  await expect(lines.sort().join('')).toMatchFileSnapshot('./access.snapshot.txt');
});

test.each(SIGNED_IN)('%s refuses someone who is signed out', async (_name, route) => {
  expect(await callCafe(anyone, route)).toMatchObject({ status: 401, code: 'not_signed_in' });
});

test.each(SIGNED_IN)('%s refuses a token that was never given out', async (_name, route) => {
  const stranger = new Client(anyone.url, { ...cafe.owner.headers, authorization: 'Bearer guess' });

  expect(await callCafe(stranger, route)).toMatchObject({ status: 401, code: 'not_signed_in' });
});

test.each(FOR_MANAGERS)('%s refuses an employee', async (_name, route) => {
  const reply = await callCafe(cafe.employee, route);

  expect(reply).toMatchObject({ status: 403, code: 'managers_only' });
});

test.each(IN_WORKSPACE)('%s refuses a deactivated member', async (_name, route) => {
  const reply = await callCafe(cafe.former, route);

  expect(reply).toMatchObject({ status: 403, code: 'account_disabled' });
});

test.each(IN_WORKSPACE)('%s refuses another workspace’s manager', async (_name, route) => {
  const outsider = new Person(anyone.url, rival.owner.token, cafe.owner.workspace, rival.owner.id);

  expect(await callCafe(outsider, route)).toMatchObject({
    status: 404,
    code: 'workspace_not_found',
  });
});
