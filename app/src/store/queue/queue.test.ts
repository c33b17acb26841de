import { cafeWithTask, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { historyOf, phoneOf, run } from '@tikir/dev/testing/headlessApp';
import { TROUBLES } from '@tikir/dev/testing/network';
import { expect, test, vi } from 'vitest';
import { signInAsStaff } from '../accounts/signIn';
import { signOut, tellOfSignOuts } from '../accounts/signOut';
import { refreshOpenAgenda } from '../copies/refresh';
import { selectAgenda, selectWaiting } from '../state/selectors';
import { sendQueue } from './sendQueue';

test.each(TROUBLES)('an action is kept when the network %s', async (trouble) => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set(trouble);

  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());

  expect(app.select(selectWaiting)).toHaveLength(1);
});

test('a tick whose reply was lost leaves one record and no warning', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set('losesReply');
  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());
  phone.network.set('fine');

  await app.dispatch(sendQueue());

  expect(await historyOf(deniz, await deniz.instance())).toEqual([['complete', null]]);
  expect(app.select(({ warnings }) => warnings)).toEqual([]);
});

test('a slow refresh does not untick a row', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set((path) => (path === '/agenda' ? 'holdsReply' : 'fine'));
  const slowRefresh = app.dispatch(refreshOpenAgenda());
  const release = await vi.waitUntil(() => phone.network.heldReplies[0], 10_000);
  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());

  release();
  await slowRefresh;

  expect(app.select(selectAgenda).instances).toMatchObject([{ state: 'done' }]);
});

test('a phone whose clock is a day ahead ticks today’s task at the true time', async () => {
  const { deniz } = await cafeWithTask({}, { now: '2027-03-08 08:00' });
  const { app } = await phoneOf(deniz, { clockErrorMin: 24 * 60 });

  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());

  expect((await deniz.instance()).doneAt).toMatch(/^2027-03-08T05:00/);
});

test('work waits out a password reset, and goes once its person signs in again', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  const { app } = await phoneOf(deniz);
  const instance = await deniz.instance();
  await owner.patch(`/members/${deniz.id}`, { password: 'a new password' });
  await app.act(instance, 'complete');
  await app.dispatch(sendQueue());

  await app.dispatch(signInAsStaff({ username: 'deniz.k', password: 'a new password' }));
  await app.dispatch(sendQueue());

  expect(await ece.instance()).toMatchObject({ doneBy: deniz.id });
});

test('the next person on a shared phone neither sees nor sends what the last one left', async () => {
  const { deniz, ece } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set('down');
  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());
  await app.dispatch(signOut());
  phone.network.set('fine');

  await app.dispatch(signInAsStaff({ username: 'ece.s', password: STAFF_PASSWORD }));
  await app.dispatch(sendQueue());

  expect(app.select(selectWaiting)).toEqual([]);
  expect(await ece.instance()).toMatchObject({ state: 'open' });
});

test('signing out leaves none of the person’s lists on the phone', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);

  await app.dispatch(signOut());

  expect([...phone.storage.items.values(), ...phone.secrets.items.values()].join()).not.toMatch(
    /Deniz|Close the till|token/,
  );
});

test('a sign-out made offline reaches the server later', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set('down');
  await app.dispatch(signOut());
  phone.network.set('fine');

  await (await run(phone)).dispatch(tellOfSignOuts());

  await expect(deniz.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a manager who takes back their own beaten tick leaves the colleague’s alone', async () => {
  const { owner, deniz } = await cafeWithTask();
  const { app } = await phoneOf(owner);
  const instance = await deniz.tick('Close the till', 'All correct');

  await app.act(instance, 'complete');
  await app.act(instance, 'undo');
  await app.dispatch(sendQueue());

  expect(await deniz.instance()).toMatchObject({ state: 'done', note: 'All correct' });
});

test('the news that a colleague was first outlasts the app being closed', async () => {
  const { deniz, ece } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  await ece.tick();
  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());

  const next = await run(phone);

  expect(next.select(({ warnings }) => warnings)).toEqual([
    'Close the till (8 March): Already done by Ece.',
  ]);
});

test('an unreadable entry holds up no other', async () => {
  const { deniz } = await cafeWithTask();
  const { phone } = await phoneOf(deniz);
  phone.storage.items.set('tikir.queue.torn', '{"version":');
  const app = await run(phone);

  await app.act(await deniz.instance(), 'complete');
  await app.dispatch(sendQueue());

  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});

test('two tabs that send one queue at once repeat nothing and keep its order', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app: first } = await phoneOf(deniz, { isStorageShared: true });
  const second = await run(phone);
  const instance = await deniz.instance();
  const sendFromBoth = () =>
    Promise.all([first.dispatch(sendQueue()), second.dispatch(sendQueue())]);
  phone.network.set('down');
  await first.act(instance, 'complete', 'first');
  await sendFromBoth();
  await second.act(instance, 'note', 'second');
  await sendFromBoth();
  phone.network.set('fine');

  await sendFromBoth();

  expect(await historyOf(deniz, instance)).toEqual([
    ['complete', 'first'],
    ['note', 'second'],
  ]);
});
