import { at, openCafe } from '@tikir/dev/testing/cafe';
import { query } from '@tikir/dev/testing/rows';
import { latestShift, reportOf, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

async function voidedMorning() {
  const cafe = await openCafe();
  const { id } = await work(cafe, '10:00', '10:30');
  await cafe.owner.post(`/shifts/${id}/void`, { reason: 'Tapped by mistake' });
  return { ...cafe, id };
}

test('a voided shift counts nowhere', async () => {
  const cafe = await voidedMorning();

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 0, days: [] });
  expect(await latestShift(cafe.deniz)).toBeNull();
  expect((await cafe.owner.list('/board'))[0]).toMatchObject({ status: 'notStarted' });
});

test('its person can still read its times, and who voided it and why', async () => {
  const { deniz, id } = await voidedMorning();

  expect(await deniz.get(`/shifts/${id}`)).toMatchObject({
    voided: true,
    clockIn: expect.stringContaining('T07:00'),
    corrections: [{ managerName: 'Ayşe Yılmaz', reason: 'Tapped by mistake' }],
  });
});

test('a colleague can’t', async () => {
  const { ece, id } = await voidedMorning();

  await expect(ece.get(`/shifts/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('its person is told of each change that a manager makes', async () => {
  const { owner, deniz } = await voidedMorning();
  const times = { clockIn: at('2027-03-08 09:00'), clockOut: at('2027-03-08 10:15') };

  const { id } = await owner.post('/shifts', { ...times, memberId: deniz.id, reason: 'No phone' });
  await owner.patch(`/shifts/${id}`, { clockIn: at('2027-03-08 08:00'), reason: 'Came early' });

  expect(await deniz.inbox('hours')).toMatchObject([
    { title: 'Kadıköy Branch: your shift was corrected' },
    { title: 'Kadıköy Branch: a shift was added for you' },
    {
      title: 'Kadıköy Branch: your shift was voided',
      body: 'Monday 8 March · 10:00–10:30\nReason: Tapped by mistake',
    },
  ]);
});

test('voided shifts go with their workspace', async () => {
  const { owner, workspace } = await voidedMorning();

  await owner.delete(`/workspaces/${workspace.id}`, { name: workspace.name });

  expect(
    await query('select id from voided_shifts union select shift_id from shift_corrections'),
  ).toEqual([]);
});
