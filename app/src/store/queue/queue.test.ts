import { cafeWithTask, openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { createTestDevice, putPhonesAway } from '@tikir/dev/testing/device';
import { TROUBLES } from '@tikir/dev/testing/network';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { restore, saveCopies } from '../copies';
import { refreshEverything, refreshToday } from '../refresh';
import { selectAgenda, selectMembership } from '../selectors';
import { signInAsStaff, signOut } from '../signIn';
import { enqueue } from './enqueue';
import { sendQueue } from './sendQueue';
import { selectRefused, selectWaiting } from './slice';

afterEach(putPhonesAway);

/** One run of the app, without its screens. */
async function run(phone) {
  const { dispatch, getState } = phone.boot().store;
  await dispatch(restore());
  return {
    dispatch,
    select: (selector) => selector(getState()),
    act: ({ id, title }, kind, note = null) =>
      dispatch(enqueue(selectMembership(getState()).member, { kind, instanceId: id, title, note })),
  };
}

async function phoneOf(person, options = {}) {
  const phone = await createTestDevice({ as: person, ...options });
  const app = await run(phone);
  await app.dispatch(refreshEverything());
  await vi.waitUntil(() => app.select(selectAgenda), 10_000);
  await app.dispatch(saveCopies());
  return { phone, app };
}

const historyOf = async (person, { id }) =>
  (await person.get(`/instances/${id}`)).history.map(({ kind, note }) => [kind, note]);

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
  phone.network.set((path) => (path.startsWith('/tasks/today') ? 'holdsReply' : 'fine'));
  const slowRefresh = app.dispatch(refreshToday());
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

test('two tabs that send one queue at once repeat nothing and keep its order', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app: first } = await phoneOf(deniz);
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

const step = fc.record({
  task: fc.nat(1),
  deed: fc.constantFrom('toggle', 'toggle', 'note'),
  then: fc.constantFrom('hurry', 'wait', 'restart'),
});
const weather = fc.array(fc.constantFrom('fine', 'fine', 'fine', ...TROUBLES), {
  minLength: 30,
  maxLength: 30,
});

test('through any bad network and restarts, each action takes effect once, in order, or stands refused', async () => {
  const { owner, deniz } = await openCafe();
  let tasksMade = 0;
  const newInstance = async () =>
    deniz.instance((await owner.addTask([deniz], { title: `Task ${tasksMade++}` })).title);

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 14 }),
    weather,
    async (steps, conditions) => {
      const tasks = [await newInstance(), await newInstance()].map((instance) => ({
        instance,
        isDone: false,
        history: [],
      }));
      const refusedNotes = [];
      let { phone, app } = await phoneOf(deniz);
      const coming = [...conditions];
      phone.network.set(() => coming.shift() ?? 'fine');

      for (const [number, { task: index, deed, then }] of steps.entries()) {
        const task = tasks[index];
        const toggle = task.isDone ? 'undo' : 'complete';
        const kind = deed === 'note' ? 'note' : toggle;
        const note = kind === 'undo' ? null : `note ${number}`;
        await app.act(task.instance, kind, note);

        if (kind === 'note' && !task.isDone) refusedNotes.push(note);
        else task.history.push([kind, note]);
        if (deed === 'toggle') task.isDone = !task.isDone;

        if (then === 'wait') await app.dispatch(sendQueue());
        if (then === 'restart') {
          phone.kill();
          app = await run(phone);
        }
      }
      while (app.select(selectWaiting).length > 0) await app.dispatch(sendQueue());

      for (const { instance, history } of tasks)
        expect(await historyOf(deniz, instance)).toEqual(history);
      expect(app.select(selectRefused).map(({ note }) => note)).toEqual(refusedNotes);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20 });
}, 180_000);
