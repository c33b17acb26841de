import { randomUUID } from 'node:crypto';
import { twoBusyWorkspaces } from '@tikir/dev/testing/busyWorkspace';
import { exampleCall } from '@tikir/dev/testing/exampleCalls';
import { allowedCallers, routesWhere, send, valueAt, withValueAt } from '@tikir/dev/testing/routes';
import { allRows, saveRows, tableNames } from '@tikir/dev/testing/rows';
import { beforeEach, expect, test } from 'vitest';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
// These tables belong to no workspace. Sign-in attempts are counted by address, for a day.
const SERVERS_OWN = /^(apple_tokens|kysely_migration|sign_in_attempts|telegram_pace)/;

const { cafe, rival } = await twoBusyWorkspaces();
const restoreRows = await saveRows();
beforeEach(restoreRows);

const readRows = async () => (await allRows()).filter((row) => !SERVERS_OWN.test(row));
const rowsNaming = (rows, ids) => rows.filter((row) => ids.some((id) => row.includes(id)));

/** The ids in the rows that name one of these, and so on until there are no more. */
function idsLinkedTo(rows, ids) {
  const linked = [...new Set(rowsNaming(rows, ids).join().match(ID))];
  return linked.length > ids.length ? idsLinkedTo(rows, linked) : linked;
}

const cafeIds = idsLinkedTo(await readRows(), [cafe.owner.workspace.id]);
const cafeRows = rowsNaming(await readRows(), cafeIds);
const idPaths = ({ fields }) =>
  fields.filter(({ rules }) => rules.format === 'uuid').map(({ path }) => path);

/** The rival's own call, and the same with each mix of the café's ids and left-out ones. */
function mixedCalls(route) {
  const foreign = exampleCall(route.name, cafe);
  const mixes = idPaths(route).reduce(
    (calls, path) =>
      calls.flatMap((call) => [
        call,
        withValueAt(call, path, valueAt(foreign, path)),
        withValueAt(call, path, undefined),
      ]),
    [exampleCall(route.name, rival)],
  );
  return [foreign, ...mixes];
}

async function sendAndUndo(caller, route, call) {
  const reply = await send(caller, route, call);
  const rows = await readRows();
  await restoreRows();
  return { ...reply, rows };
}

async function deleteCafe() {
  for (const { id, name } of await cafe.owner.list('/workspaces')) {
    await cafe.owner.call('DELETE', `/workspaces/${id}`, { name }, { 'x-workspace-id': id });
  }
  await cafe.owner.delete('/me');
}

const SIGNED_IN = routesWhere(({ access }) => access !== 'public');
const READS = SIGNED_IN.filter(([, { method }]) => method === 'GET');
const WITH_IDS = routesWhere((route) => route.access !== 'public' && idPaths(route).length > 0);

test.each(WITH_IDS)('%s has an example that works and uses each id', async (_name, route) => {
  const call = exampleCall(route.name, cafe);

  const reply = await send(allowedCallers(route, cafe)[0], route, call);

  expect(reply).toMatchObject({ status: 200, code: null });
  expect(idPaths(route).filter((path) => !cafeIds.includes(valueAt(call, path)))).toEqual([]);
});

test.each(SIGNED_IN)('%s neither shows nor changes another workspace', async (_name, route) => {
  for (const caller of allowedCallers(route, rival)) {
    for (const call of mixedCalls(route)) {
      const { status, text, rows } = await sendAndUndo(caller, route, call);

      const sent = JSON.stringify(call);
      const leaked = [cafe.word, ...cafeIds].filter((mark) => text.includes(mark));
      expect(status, sent).toBeLessThan(500);
      expect(leaked, sent).toEqual([]);
      expect(rowsNaming(rows, cafeIds), sent).toEqual(cafeRows);
    }
  }
});

test.each(WITH_IDS)('%s answers a foreign id as it does an unknown one', async (_name, route) => {
  const own = exampleCall(route.name, rival);
  for (const path of idPaths(route)) {
    const foreignId = valueAt(exampleCall(route.name, cafe), path);

    const foreign = await sendAndUndo(rival.owner, route, withValueAt(own, path, foreignId));
    const unknown = await sendAndUndo(rival.owner, route, withValueAt(own, path, randomUUID()));

    expect([path, foreign.status, foreign.code]).toEqual([path, unknown.status, unknown.code]);
  }
});

test.each(READS)('%s counts nothing of another workspace', async (_name, route) => {
  const read = () => Promise.all(mixedCalls(route).map((call) => send(rival.owner, route, call)));
  const besideTheCafe = await read();

  await deleteCafe();

  expect(await read()).toEqual(besideTheCafe);
});

test('the café of these tests has rows in every table that can belong to a workspace', async () => {
  const filled = new Set(cafeRows.map((row) => row.split(' ')[0]));

  const unfilled = (await tableNames()).filter((table) => !filled.has(table));

  expect(unfilled.filter((table) => !SERVERS_OWN.test(table))).toEqual([]);
});

test('deleting an owner’s workspaces and account removes all their rows, and no others', async () => {
  const othersRows = (await readRows()).filter((row) => !cafeRows.includes(row));

  await deleteCafe();

  expect(await readRows()).toEqual(othersRows);
});
