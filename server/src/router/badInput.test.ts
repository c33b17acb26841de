import { badValuesFor } from '@tikir/dev/testing/badValues';
import { twoBusyWorkspaces } from '@tikir/dev/testing/busyWorkspace';
import { exampleCall } from '@tikir/dev/testing/exampleCalls';
import { allowedCallers, routesWhere, send, withValueAt } from '@tikir/dev/testing/routes';
import { query, saveRows } from '@tikir/dev/testing/rows';
import { afterEach, beforeEach, expect, test } from 'vitest';

const { cafe } = await twoBusyWorkspaces();
const restoreRows = await saveRows();
beforeEach(restoreRows);
// Or each restoring would have to pass over the dead rows of the thousands before it.
afterEach(() => query('vacuum'));

// Without these, the tap would be refused before its input is used.
const TAPS_BEFORE = {
  '/shifts/break/start': ['/shifts/clock-in'],
  '/shifts/break/end': ['/shifts/clock-in', '/shifts/break/start'],
  '/shifts/clock-out': ['/shifts/clock-in'],
};

/** Undoes what the call changed, so that it can't shield the route from the next one. */
async function attempt(route, call) {
  const [caller] = allowedCallers(route, cafe);
  const taps = TAPS_BEFORE[route.url] ?? [];
  for (const tap of taps) await caller.post(tap);
  const reply = await send(caller, route, call);
  const mayHaveWritten = route.method !== 'GET' && reply.code !== 'bad_input';
  if (taps.length > 0 || mayHaveWritten) await restoreRows();
  return reply;
}

const WITH_INPUT = routesWhere(({ fields }) => fields.length > 0);

test.each(WITH_INPUT)('%s has a well-formed example to spoil', async (_name, route) => {
  const { status, text } = await attempt(route, exampleCall(route.name, cafe));

  expect(status, text).toBeLessThan(400);
});

test.each(WITH_INPUT)('%s never fails on a bad value in any field', async (_name, route) => {
  const example = exampleCall(route.name, cafe);
  const failures = [];

  for (const [seed, field] of route.fields.entries()) {
    for (const value of badValuesFor(field, seed)) {
      const { status } = await attempt(route, withValueAt(example, field.path, value));
      if (status >= 500) failures.push({ field: field.path.join('.'), value, status });
    }
  }

  expect(failures).toEqual([]);
});

test.each([
  ['JSON that is cut short', '/tasks', {}, '{"title":'],
  ['JSON that sets a prototype', '/tasks', {}, '{"__proto__":{"title":"x"}}'],
  ['JSON nested 100,000 deep', '/tasks', {}, '['.repeat(100_000) + ']'.repeat(100_000)],
  ['a number too large to hold', '/tasks', {}, '{"weekday":1e999}'],
  ['bytes that are not text', '/tasks', {}, Uint8Array.of(0xff, 0xfe, 0)],
  ['a form', '/tasks', { 'content-type': 'application/x-www-form-urlencoded' }, 'title=x'],
  ['plain text', '/tasks', { 'content-type': 'text/plain' }, 'Close the till'],
  ['a broken escape in the address', '/instances/%E0%A4%A/complete', {}, '{}'],
  ['a workspace id that is no id', '/tasks', { 'x-workspace-id': "' or true" }, '{}'],
  ['an unreadable language', '/tasks', { 'accept-language': ';;q=,*;q=x' }, '{}'],
  ['an endless action id', '/shifts/clock-in', { 'idempotency-key': 'x'.repeat(9000) }, '{}'],
])('%s gets a 400 with a code and a message', async (_name, path, headers, body) => {
  const reply = await fetch(cafe.owner.url + path, {
    method: 'POST',
    headers: { ...cafe.owner.headers, 'content-type': 'application/json', ...headers },
    body,
  });

  expect(reply.status).toBe(400);
  expect(await reply.json()).toMatchObject({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.any(String),
  });
});
