import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import {
  openApp,
  row,
  screen,
  tap,
  tick,
  type,
  untilGone,
  untilSent,
} from '@tikir/dev/testing/phone';
import * as words from '../../components/instances/describeLine';

async function denizWithNoSignal(task = {}, options = {}) {
  const cafe = await cafeWithTask(task, options);
  const phone = await openApp({ as: cafe.deniz });
  phone.loseSignal();
  return { ...cafe, phone };
}

test('with no signal a tick shows at once, marked as waiting', async () => {
  await denizWithNoSignal();

  await tick('Close the till');

  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(await screen.findByText(/^No connection\. /)).toBeOnTheScreen();
});

test('a tick outlasts a restart, goes with no touch when the signal returns, and keeps its time', async () => {
  const { deniz, phone, clock } = await denizWithNoSignal({}, { now: '2027-03-08 09:05' });
  await tick('Close the till');
  await phone.restart();
  await row('Close the till', { checked: true });
  await clock.moveTo('2027-03-08 09:30');

  await phone.regainSignal();

  await untilSent();
  expect((await deniz.instance()).doneAt).toMatch(/^2027-03-08T06:05/);
});

test('the queue tries again by itself when nothing says that the signal is back', async () => {
  const { deniz, phone } = await denizWithNoSignal();
  await tick('Close the till');
  await screen.findByText(/^No connection\. /);

  phone.network.set('fine');

  await untilSent();
  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});

test('days after its last refresh, a phone with no signal lists and ticks today’s task', async () => {
  const { deniz, phone, clock } = await denizWithNoSignal();
  await clock.moveTo('2027-03-12 09:00');
  await phone.restart();

  await tick('Close the till');

  await phone.regainSignal();
  await untilSent();
  expect(await deniz.instance()).toMatchObject({ periodKey: '2027-03-12', state: 'done' });
});

test('a tick that a colleague beat is dropped, with a notice that names them', async () => {
  const { ece, phone } = await denizWithNoSignal();
  await tick('Close the till', '20 ₺ short');
  await ece.tick();

  await phone.regainSignal();

  expect(
    await screen.findByText(
      'Close the till (8 March): Already done by Ece. Your note is kept in its history.',
    ),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Done · Ece · 08:00')).toBeOnTheScreen();
});

test('a beaten tick’s offer to undo goes as soon as the news comes', async () => {
  const { deniz, ece } = await cafeWithTask();
  await openApp({ as: deniz });
  await tap('Close the till');
  await ece.tick();

  await tap('Done', 'button');

  await screen.findByText('Close the till (8 March): Already done by Ece.');
  await untilSent();
  expect(screen.queryByText('Undo')).toBeNull();
});

async function refusedTick() {
  const cafe = await denizWithNoSignal();
  await cafe.owner.patch(`/tasks/${cafe.task.id}`, { noteRequired: true });
  await cafe.clock.moveTo('2027-03-08 09:30');
  await tick('Close the till');
  await cafe.phone.regainSignal();
  await tap('1 thing was not sent');
  return cafe;
}

test('a refused tick stands under "Not sent" with its reason', async () => {
  await refusedTick();

  expect(await screen.findByText('Tick: Close the till')).toBeOnTheScreen();
  expect(screen.getByText('This task needs a note.')).toBeOnTheScreen();
});

test('a refused tick can be tried again', async () => {
  const { owner, deniz, task } = await refusedTick();
  await owner.patch(`/tasks/${task.id}`, { noteRequired: false });

  await tap('Try again');

  await tap('Back');
  await untilSent();
  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});

test('a refused tick that is dismissed stays away after a restart', async () => {
  const { phone } = await refusedTick();

  await tap('Dismiss');

  await untilGone('Tick: Close the till');
  await phone.restart();
  await row('Close the till', { checked: false });
  expect(screen.queryByText('1 thing was not sent')).toBeNull();
});

test('a tick that cannot be stored says so, and keeps its note on screen', async () => {
  const { phone } = await denizWithNoSignal();
  await tap('Close the till');
  await type(/^Add a note/, '20 ₺ short');
  phone.storage.isFull = true;

  await tap('Done');

  expect(await screen.findByText(/^That wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Add a note/)).toHaveDisplayValue('20 ₺ short');
});

test('in a list of 500, a tick renders its own row and the progress, and no other row', async () => {
  const { owner, deniz } = await openCafe();
  const tasks = Array.from({ length: 500 }, (_task, place) => ({
    title: `Task ${place + 1}`,
    frequency: 'daily',
    assigneeIds: [deniz.id],
  }));
  await owner.post('/tasks/batch', { tasks });
  await openApp({ as: deniz });
  await row('Task 3');
  // Each render of a row words its second line.
  const renders = jest.spyOn(words, 'describeLine');

  await tick('Task 3');
  await untilSent();

  expect(new Set(renders.mock.calls.map(([, line]) => line.instance.title))).toEqual(
    new Set(['Task 3']),
  );
  expect(screen.getByText('1 of 500 done')).toBeOnTheScreen();
});

test('someone deactivated while a tick waited is told that it was not sent', async () => {
  const { owner, deniz } = await cafeWithTask();
  const phone = await openApp({ as: deniz });
  phone.loseSignal();
  await tick('Close the till');
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await phone.regainSignal();

  expect(await screen.findByText(/1 thing you did was not sent/)).toBeOnTheScreen();
});
