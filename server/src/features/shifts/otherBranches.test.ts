import { shareDeniz } from '@tikir/dev/testing/accounts';
import { at, offline } from '@tikir/dev/testing/cafe';
import { tapAt, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

/** Deniz starts in Kadıköy at 09:00 and, without ending that shift, in Moda at 14:00. */
async function clockedInAtBoth() {
  const kadikoy = await shareDeniz();
  const moda = { ...kadikoy, deniz: kadikoy.modaDeniz };
  await tapAt(kadikoy, '09:00', 'clock-in');
  await tapAt(moda, '14:00', 'clock-in');
  return { kadikoy, moda };
}

test('a shift that ran on after a Start in another branch needs review, and says why', async () => {
  const { kadikoy } = await clockedInAtBoth();

  const { id } = await tapAt(kadikoy, '18:00', 'clock-out');

  expect(await kadikoy.owner.get(`/shifts/${id}`)).toMatchObject({
    needsReview: true,
    overlapsOtherBranch: true,
  });
});

test('the later shift counts while the earlier one runs on', async () => {
  const { moda } = await clockedInAtBoth();

  expect(await tapAt(moda, '18:00', 'clock-out')).toMatchObject({ needsReview: false });
});

test('the later shift counts after the earlier one has gone to review', async () => {
  const { kadikoy, moda } = await clockedInAtBoth();
  await tapAt(kadikoy, '17:00', 'clock-out');

  expect(await tapAt(moda, '18:00', 'clock-out')).toMatchObject({ needsReview: false });
});

test('ending the earlier shift a minute after the other’s Start is no mistake', async () => {
  const { kadikoy } = await clockedInAtBoth();

  expect(await tapAt(kadikoy, '14:01', 'clock-out')).toMatchObject({ needsReview: false });
});

test('a shift sent later needs review when another branch has counted its time', async () => {
  const kadikoy = await shareDeniz();
  const moda = { ...kadikoy, deniz: kadikoy.modaDeniz };
  await tapAt(kadikoy, '09:00', 'clock-in');
  await moda.clock.moveTo('2027-03-08 11:00');
  const start = await offline(moda.deniz, '/shifts/clock-in');
  await tapAt(kadikoy, '12:00', 'clock-out');
  await start.send();

  expect(await tapAt(moda, '13:00', 'clock-out')).toMatchObject({ needsReview: true });
});

test('a stray Start and End in another branch leave the day’s shift counted', async () => {
  const { kadikoy, moda } = await clockedInAtBoth();
  await tapAt(moda, '14:01', 'clock-out');

  expect(await tapAt(kadikoy, '18:00', 'clock-out')).toMatchObject({ needsReview: false });
});

test('a shift added over hours that another branch has counted needs review', async () => {
  const kadikoy = await shareDeniz();
  await work(kadikoy, '09:00', '17:00');
  const times = { clockIn: at('2027-03-08 10:00'), clockOut: at('2027-03-08 16:00') };

  const added = await kadikoy.modaOwner.post('/shifts', {
    memberId: kadikoy.modaDeniz.id,
    ...times,
    reason: 'On the rota',
  });

  expect(added).toMatchObject({ needsReview: true });
});

test('shifts in two branches, one after the other, both count', async () => {
  const kadikoy = await shareDeniz();
  await work(kadikoy, '09:00', '12:00');

  const later = await work({ ...kadikoy, deniz: kadikoy.modaDeniz }, '12:00', '18:00');

  expect(later).toMatchObject({ needsReview: false });
});
