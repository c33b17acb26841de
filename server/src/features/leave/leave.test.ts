import { addDays } from '@tikir/core/calendar/days';
import { openCafe, openRival } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const NEXT_WEEK = { type: 'annual', from: '2027-03-15', to: '2027-03-17' };
const REASON = { reason: 'We are short that week.' };

const oneDay = (day) => ({ type: 'personal', from: day, to: day });
const daysFromApril = (count) => Array.from({ length: count }, (_, n) => addDays('2027-04-01', n));

async function cafeWithRequest() {
  const cafe = await openCafe();
  const request = await cafe.deniz.post('/leave', NEXT_WEEK);
  return { ...cafe, request, path: `/leave/${request.id}` };
}

test('a new request waits in the pending queue', async () => {
  const { owner, deniz } = await openCafe();

  await deniz.post('/leave', { ...NEXT_WEEK, note: ' Düğün var ' });

  expect(await owner.list('/leave?state=pending')).toMatchObject([
    { ...NEXT_WEEK, memberId: deniz.id, displayName: 'Deniz', note: 'Düğün var' },
  ]);
  expect(await owner.get('/leave/pending')).toEqual({ count: 1 });
});

test('an approved request names who decided, and leaves the queue', async () => {
  const { owner, path } = await cafeWithRequest();

  const approved = await owner.post(`${path}/approve`);

  expect(approved).toMatchObject({ state: 'approved', decidedBy: owner.id });
  expect(await owner.get('/leave/pending')).toEqual({ count: 0 });
});

test('the employee sees why a request was declined', async () => {
  const { owner, deniz, path } = await cafeWithRequest();

  await owner.post(`${path}/decline`, REASON);

  expect(await deniz.list('/leave')).toMatchObject([
    { state: 'declined', declineReason: REASON.reason },
  ]);
});

test.each([
  ['an empty', '', 'Fill this in.'],
  ['a blank', ' \n ', 'Fill this in.'],
  ['too long a', 'x'.repeat(301), 'Use at most 300 characters.'],
])('declining with %s reason changes nothing', async (_kind, reason, message) => {
  const { owner, deniz, path } = await cafeWithRequest();

  const declining = owner.post(`${path}/decline`, { reason });

  await expect(declining).rejects.toMatchObject({ status: 400, fields: { reason: message } });
  expect(await deniz.list('/leave')).toMatchObject([{ state: 'pending' }]);
});

test.each([
  [{ to: '2027-03-14' }, { to: "The end can't be before the start." }],
  [{ to: '2028-03-15' }, { to: 'Choose at most 366 days.' }],
  [{ from: '2027-02-30' }, { from: expect.stringContaining('Enter a real date') }],
  [{ type: 'holiday' }, { type: 'Choose one of: annual, sick, personal.' }],
])('a request with %o is refused by that field', async (mistake, fields) => {
  const { deniz } = await openCafe();

  const asking = deniz.post('/leave', { ...NEXT_WEEK, ...mistake });

  await expect(asking).rejects.toMatchObject({ status: 400, fields });
});

test('a request that shares one day with a pending one is refused', async () => {
  const { deniz } = await cafeWithRequest();

  const asking = deniz.post('/leave', { type: 'sick', from: '2027-03-17', to: '2027-03-20' });

  await expect(asking).rejects.toMatchObject({ status: 409, code: 'leave_overlaps' });
});

test('a request inside approved leave is refused', async () => {
  const { owner, deniz, path } = await cafeWithRequest();
  await owner.post(`${path}/approve`);

  const asking = deniz.post('/leave', oneDay('2027-03-16'));

  await expect(asking).rejects.toMatchObject({ status: 409, code: 'leave_overlaps' });
});

test.each([
  ['owner', 'decline'],
  ['deniz', 'cancel'],
])('the same days can be asked for again after %s chose to %s', async (who, action) => {
  const cafe = await cafeWithRequest();
  await cafe[who].post(`${cafe.path}/${action}`, REASON);

  expect(await cafe.deniz.post('/leave', NEXT_WEEK)).toMatchObject({ state: 'pending' });
});

test.each([
  ['owner', 'approve'],
  ['owner', 'decline'],
  ['deniz', 'cancel'],
])('%s cannot %s a request that is already decided', async (who, action) => {
  const cafe = await cafeWithRequest();
  await cafe.owner.post(`${cafe.path}/approve`);

  const acting = cafe[who].post(`${cafe.path}/${action}`, REASON);

  await expect(acting).rejects.toMatchObject({ status: 409, code: 'leave_already_decided' });
  expect(await cafe.deniz.list('/leave')).toMatchObject([{ state: 'approved' }]);
});

test('approving a cancelled request says that it was cancelled', async () => {
  const { owner, deniz, path } = await cafeWithRequest();
  await deniz.post(`${path}/cancel`);

  const approving = owner.post(`${path}/approve`);

  await expect(approving).rejects.toMatchObject({ status: 409, code: 'leave_already_cancelled' });
});

test('a request that still waits cannot be taken back', async () => {
  const { owner, path } = await cafeWithRequest();

  const takingBack = owner.post(`${path}/take-back`, REASON);

  await expect(takingBack).rejects.toMatchObject({ status: 409, code: 'leave_not_decided' });
});

test('of two overlapping requests sent together, exactly one is kept', async () => {
  const { deniz } = await openCafe();

  for (const day of daysFromApril(19)) {
    const ask = () => deniz.post('/leave', oneDay(day)).catch((refusal) => refusal);
    const answers = await Promise.all([ask(), ask()]);

    const outcomes = answers.map(({ state, code }) => state ?? code);
    expect(outcomes.sort()).toEqual(['leave_overlaps', 'pending']);
  }
});

test('of an approval and a cancellation sent together, one wins and the other is refused', async () => {
  const { owner, deniz } = await openCafe();

  for (const day of daysFromApril(10)) {
    const { id } = await deniz.post('/leave', oneDay(day));
    const answers = await Promise.all([
      owner.post(`/leave/${id}/approve`).catch((refusal) => refusal),
      deniz.post(`/leave/${id}/cancel`).catch((refusal) => refusal),
    ]);

    const [stored] = await deniz.list('/leave');
    expect(answers.map(({ state, status }) => state ?? status).sort()).toEqual([409, stored.state]);
  }
});

test("an employee's list holds nobody else's leave", async () => {
  const { deniz, ece } = await cafeWithRequest();

  expect(await ece.list('/leave')).toEqual([]);
  await expect(ece.get(`/leave?memberId=${deniz.id}`)).rejects.toMatchObject({ status: 403 });
});

test.each(['ece', 'owner'])("%s cannot cancel someone else's request", async (who) => {
  const cafe = await cafeWithRequest();

  await expect(cafe[who].post(`${cafe.path}/cancel`)).rejects.toMatchObject({ status: 404 });
});

test.each(['approve', 'decline'])("only this workspace's managers can %s", async (action) => {
  const { deniz, path } = await cafeWithRequest();
  const rival = await openRival();

  await expect(deniz.post(`${path}/${action}`, REASON)).rejects.toMatchObject({ status: 403 });
  await expect(rival.post(`${path}/${action}`, REASON)).rejects.toMatchObject({ status: 404 });
});

test('over several pages, the queue runs from the soonest and the history from the latest', async () => {
  const { owner, deniz, ece } = await openCafe();
  const days = daysFromApril(52);
  const people = [owner, deniz, ece];
  for (const [turn, day] of days.entries()) await people[turn % 3].post('/leave', oneDay(day));

  const queue = await owner.list('/leave?state=pending');
  const history = await owner.list('/leave');

  expect(queue.map(({ from }) => from)).toEqual(days);
  expect(history.map(({ from }) => from)).toEqual(days.toReversed());
});
