import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

async function missedMonday(now = '2027-03-09 09:00') {
  const cafe = await cafeWithTask();
  const { id } = await cafe.deniz.instance();
  await cafe.clock.moveTo(now);
  return { ...cafe, path: `/instances/${id}` };
}

test('a manager ticks yesterday’s task with a note, and the history shows both days', async () => {
  const { owner, deniz, path } = await missedMonday();

  await owner.post(`${path}/complete`, { note: 'Deniz forgot to tick' });

  expect(await deniz.get(path)).toMatchObject({
    state: 'done',
    dueDate: '2027-03-08',
    doneFor: deniz.id,
    history: [{ memberId: owner.id, at: expect.stringContaining('2027-03-09') }],
  });
});

test('putting a past day right needs a note', async () => {
  const { owner, path } = await missedMonday();

  await expect(owner.post(`${path}/complete`)).rejects.toMatchObject({
    status: 400,
    code: 'correction_needs_note',
  });
});

test('a day can be put right on the seventh day after it', async () => {
  const { owner, path } = await missedMonday('2027-03-15 23:00');

  expect(await owner.post(`${path}/complete`, { note: 'It was done' })).toMatchObject({
    state: 'done',
  });
});

test('a day cannot be put right on the eighth day after it', async () => {
  const { owner, path } = await missedMonday('2027-03-16 00:01');

  await expect(owner.post(`${path}/complete`, { note: 'It was done' })).rejects.toMatchObject({
    code: 'period_ended',
  });
});

test('sending back yesterday’s tick makes it missed for all who shared it', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTask();
  const { id } = await deniz.tick();
  await clock.moveTo('2027-03-09 09:00');

  await owner.post(`/instances/${id}/send-back`, { note: 'The till was open' });

  expect(await ece.dueBetween('2027-03-08', '2027-03-08')).toMatchObject([{ state: 'missed' }]);
});

test.each([
  ['daily', { frequency: 'daily' }, 'markedMissed', 'marked a task as missed'],
  ['one-off', { frequency: 'once', dueDate: '2027-03-08' }, 'sentBack', 'sent a task back'],
])(
  'sending back yesterday’s %s task asks for it again only if it can be done',
  async (_, task, kind, deed) => {
    const { owner, deniz, clock } = await cafeWithTask(task);
    const { id } = await deniz.tick();
    await clock.moveTo('2027-03-09 09:00');

    await owner.post(`/instances/${id}/send-back`, { note: 'The till was open' });

    expect(await deniz.inbox()).toMatchObject([
      { kind, title: `Kadıköy Branch: Ayşe Yılmaz ${deed}` },
    ]);
  },
);

test('a manager’s reason for ticking yesterday is not handed over to today’s shift', async () => {
  const { owner, ece, path } = await missedMonday();

  await owner.post(`${path}/complete`, { note: 'Deniz forgot to tick' });

  expect(await ece.get('/notes/unseen')).toMatchObject({ count: 0 });
});
