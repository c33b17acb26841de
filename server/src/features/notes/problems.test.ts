import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const FRIDGE = { reading: { unit: '°C', min: 0, max: 5 } };
const BROKEN = { note: 'Grinder broken' };
const problemsOnHome = async (manager) => (await manager.get('/overview')).problems;

test('“Couldn’t do it” tells the manager at once', async () => {
  const { owner, deniz } = await cafeWithTask();

  await deniz.act('unable', BROKEN);

  expect(await owner.inbox('problem')).toMatchObject([
    { title: 'Kadıköy Branch: Deniz reported a problem', body: 'Close the till\nGrinder broken' },
  ]);
});

test('a problem is told once for each instance', async () => {
  const { owner, deniz } = await cafeWithTask();

  for (const kind of ['unable', 'note', 'undo', 'unable']) await deniz.act(kind, BROKEN);

  expect([await owner.inbox('problem'), await problemsOnHome(owner)]).toMatchObject([
    [{}],
    [BROKEN],
  ]);
});

test('a colleague sees the problem on their own row, with its name and reason', async () => {
  const { deniz, ece } = await cafeWithTask();

  await deniz.act('unable', BROKEN);

  expect(await ece.instance()).toMatchObject({
    state: 'open',
    asides: [{ kind: 'unable', memberName: 'Deniz', ...BROKEN }],
  });
});

test.each([
  ['opened', ({ owner }, { id }) => owner.post(`/instances/${id}/opened`)],
  ['done by a colleague', ({ ece }) => ece.tick()],
  ['ticked after all', ({ deniz }) => deniz.tick()],
  [
    'sent back',
    ({ owner }, { id }) => owner.post(`/instances/${id}/send-back`, { note: 'Use the spare' }),
  ],
])('a problem leaves Home once it is %s', async (_name, settle) => {
  const cafe = await cafeWithTask();
  const instance = await cafe.deniz.act('unable', BROKEN);

  await settle(cafe, instance);

  expect(await problemsOnHome(cafe.owner)).toEqual([]);
});

test('an unopened problem is still on Home the next day', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  await deniz.act('unable', BROKEN);

  await clock.moveTo('2027-03-09 09:00');

  expect(await problemsOnHome(owner)).toMatchObject([BROKEN]);
});

test('when one person couldn’t do a shared task and nobody did, the total counts it', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  await deniz.act('unable', BROKEN);

  await clock.moveTo('2027-03-09 09:00');

  expect(await owner.get('/reports/tasks?from=2027-03-08&to=2027-03-08')).toMatchObject({
    totals: { unable: 1, missed: 0 },
  });
});

test('sending back reopens both people who couldn’t do it', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await ece.act('unable', { note: 'No key' });
  const { id } = await deniz.act('unable', BROKEN);

  await owner.post(`/instances/${id}/send-back`, { note: 'Try again' });

  expect(await owner.list('/tasks/today')).toMatchObject([
    { state: 'open', asides: [] },
    { state: 'open', asides: [] },
  ]);
});

test.each([
  [{ value: 3 }, { value: 3, note: null, outOfRange: false }],
  [{ note: '2,5' }, { value: 2.5, note: null }],
  [{ note: '14 door was open' }, { value: 14, note: 'door was open', outOfRange: true }],
  [
    { value: 0, note: '2 shelves checked' },
    { value: 0, note: '2 shelves checked' },
  ],
])('a reading sent as %o', async (answer, stored) => {
  const { deniz } = await cafeWithTask(FRIDGE);

  expect(await deniz.act('complete', answer)).toMatchObject(stored);
});

test.each([
  [undefined, 'reading_required'],
  ['tamam', 'reading_not_number'],
  ['1.250', 'reading_ambiguous'],
])('a reading of “%s” is refused', async (note, code) => {
  const { deniz } = await cafeWithTask(FRIDGE);

  await expect(deniz.act('complete', { note })).rejects.toMatchObject({ status: 400, code });
});

test('a reading out of range tells the manager, with its range', async () => {
  const { owner, deniz } = await cafeWithTask(FRIDGE);

  await deniz.act('complete', { value: 14 });

  expect(await owner.inbox('problem')).toMatchObject([{ body: 'Close the till\n14 °C (0 to 5)' }]);
});

test('a mistyped reading that is corrected is no longer a problem', async () => {
  const { owner, deniz } = await cafeWithTask(FRIDGE);
  await deniz.act('complete', { value: 14 });

  await deniz.act('note', { value: 4 });

  expect(await problemsOnHome(owner)).toEqual([]);
});

test('a reading is judged by the range of its day', async () => {
  const { owner, deniz, task } = await cafeWithTask(FRIDGE);
  await deniz.act('complete', { value: 4 });

  await owner.patch(`/tasks/${task.id}`, { reading: { unit: '°C', max: 2 } });

  expect(await deniz.instance()).toMatchObject({ ...FRIDGE, outOfRange: false });
});

test('a temperature that was written as a note is not offered as tomorrow’s answer', async () => {
  const { deniz } = await cafeWithTask({ noteRequired: true });

  await deniz.tick('Close the till', '4 °C');

  expect(await deniz.get('/agenda')).toMatchObject({ tasks: [{ recentNotes: [] }] });
});
