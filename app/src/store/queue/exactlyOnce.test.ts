import { openCafe } from '@tikir/dev/testing/cafe';
import { historyOf, phoneOf, run } from '@tikir/dev/testing/headlessApp';
import { TROUBLES } from '@tikir/dev/testing/network';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectRefused, selectWaiting } from '../state/selectors';
import { sendQueue } from './sendQueue';

const step = fc.record({
  task: fc.nat(1),
  deed: fc.constantFrom('toggle', 'toggle', 'note', 'reply'),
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
    deniz.instance(
      (
        await owner.addTask([deniz], {
          title: `Task ${tasksMade++}`,
          reading: { unit: '°C', max: 5 },
        })
      ).title,
    );

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 14 }),
    weather,
    async (steps, conditions) => {
      const tasks = [await newInstance(), await newInstance()].map((instance) => ({
        instance,
        isDone: false,
        value: null,
        history: [],
      }));
      const refusedNotes = [];
      let { phone, app } = await phoneOf(deniz);
      const coming = [...conditions];
      phone.network.set(() => coming.shift() ?? 'fine');

      for (const [number, { task: index, deed, then }] of steps.entries()) {
        const task = tasks[index];
        const toggle = task.isDone ? 'undo' : 'complete';
        const kind = deed === 'toggle' ? toggle : deed;
        const note = kind === 'undo' ? null : `note ${number}`;
        await app.act(task.instance, kind, note, kind === 'complete' ? number : null);
        if (deed === 'toggle') task.value = task.isDone ? null : number;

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

      for (const { instance, history, value } of tasks) {
        expect(await historyOf(deniz, instance)).toEqual(history);
        expect(await deniz.instance(instance.title)).toMatchObject({ value });
      }
      expect(app.select(selectRefused).map(({ note }) => note)).toEqual(refusedNotes);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20 });
}, 180_000);
