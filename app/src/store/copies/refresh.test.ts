import { addMinutes } from '@tikir/core/calendar/instants';
import { planAlerts } from '@tikir/core/reminders/phonePlan';
import { at, cafeWithTask, Person, serverUrl, trueTime } from '@tikir/dev/testing/cafe';
import { phoneOf, run } from '@tikir/dev/testing/headlessApp';
import { expect, test, vi } from 'vitest';
import { sendQueue } from '../queue/sendQueue';
import { selectAgenda, selectMemberships } from '../state/selectors';
import { saveCopies } from './copies';
import { checkForNews, refreshAccount, refreshEverything, refreshOpenAgenda } from './refresh';
import { COPY_VERSION, upgradeCopy } from './upgradeCopies';

/** The paths of the calls that the phone makes during some work. */
async function callsDuring(phone, work) {
  const paths = [];
  phone.network.set((path) => paths.push(path) && 'fine');
  await work();
  return paths;
}

test.each(['owner', 'deniz'])('with no news, the phone of %s makes one call', async (who) => {
  const { phone, app } = await phoneOf((await cafeWithTask())[who]);

  expect(await callsDuring(phone, () => app.dispatch(checkForNews()))).toEqual(['/news']);
});

test('a colleague’s tick comes with the next check', async () => {
  const { deniz, ece } = await cafeWithTask();
  const { app } = await phoneOf(deniz);
  await ece.tick();

  await app.dispatch(checkForNews());

  expect(app.select(selectAgenda).instances).toMatchObject([{ doneByName: 'Ece' }]);
});

test('a slow refresh does not untick a colleague’s tick', async () => {
  const { deniz, ece } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set((path) => (path === '/agenda' ? 'holdsReply' : 'fine'));
  const slowRefresh = app.dispatch(refreshOpenAgenda());
  const release = await vi.waitUntil(() => phone.network.heldReplies[0], 10_000);
  phone.network.set('fine');
  await ece.tick();
  await app.dispatch(checkForNews());

  release();
  await slowRefresh;

  expect(app.select(selectAgenda).instances).toMatchObject([{ state: 'done' }]);
});

test('a slow read of the account does not take a new branch away', async () => {
  const { phone, app } = await phoneOf((await cafeWithTask()).owner);
  phone.network.set((path) => (path === '/me' ? 'holdsReply' : 'fine'));
  const slowRead = app.dispatch(refreshAccount());
  await vi.waitUntil(() => phone.network.heldReplies[0], 10_000);
  phone.network.set('fine');
  await Person.newOwner(serverUrl(), { name: 'Moda' });
  await app.dispatch(refreshAccount());

  await phone.network.deliverHeldReplies();
  await slowRead;

  expect(app.select(selectMemberships)).toHaveLength(2);
});

test('coming to the front reads the open branch and those that changed', async () => {
  const { owner } = await cafeWithTask();
  const { phone, app } = await phoneOf(owner);
  const branches = [];
  for (const name of ['Moda', 'Bebek', 'Şişli'])
    branches.push(await Person.newOwner(serverUrl(), { name }));
  await app.dispatch(refreshEverything());
  await branches[0].addTask([branches[0]]);

  const paths = await callsDuring(phone, () => app.dispatch(refreshEverything()));

  expect(paths.filter((path) => path === '/agenda')).toHaveLength(2);
});

test('the summaries of several branches share one alert', async () => {
  const { owner } = await cafeWithTask();
  const moda = await Person.newOwner(serverUrl(), { name: 'Moda' });
  await moda.addTask([moda]);

  const { alerts } = planAlerts(
    [await owner.get('/agenda'), await moda.get('/agenda')],
    trueTime.now(),
  );

  expect(alerts.slice(0, 2)).toMatchObject([
    { at: at('2027-03-08 18:00'), workspaceCount: 2 },
    { at: at('2027-03-09 18:00') },
  ]);
});

test('a copy that could not be written is written by the next save', async () => {
  const { deniz, ece } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  await ece.tick();
  phone.storage.isFull = true;
  await app.dispatch(checkForNews());
  await app.dispatch(saveCopies());

  phone.storage.isFull = false;
  await app.dispatch(saveCopies());

  expect((await run(phone)).select(selectAgenda).instances).toMatchObject([{ state: 'done' }]);
});

test('a copy from a later release is left unread', () => {
  expect(upgradeCopy('agendas', COPY_VERSION + 1, { shape: 'unknown' })).toBeUndefined();
});

test('putting the phone’s clock right before a tick is sent does not move it', async () => {
  const { deniz, clock } = await cafeWithTask({}, { now: '2027-03-08 10:00' });
  let errorMin = -180;
  const { phone, app } = await phoneOf(deniz, { now: () => addMinutes(trueTime.now(), errorMin) });
  await clock.moveTo('2027-03-08T07:05:30Z');
  phone.network.set('down');
  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());
  await clock.moveTo('2027-03-08 11:00');

  errorMin = 0;
  phone.network.set('fine');
  await app.dispatch(sendQueue());

  expect((await deniz.instance()).doneAt).toContain('T07:05');
});
