import { at, openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { phoneOf } from '@tikir/dev/testing/headlessApp';
import { schedule } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';
import { refreshEverything } from '../copies/refresh';
import { refreshShift } from '../copies/refreshShift';
import { workspaceChosen } from '../state/account';
import { selectMembership } from '../state/selectors';
import { signedOut } from '../state/session';
import { enqueue } from './enqueue';
import { selectOwnShift } from './overlayShift';
import { sendQueue } from './sendQueue';

async function tapClock(app, kind) {
  await app.dispatch(enqueue(app.select(selectMembership).member, { kind }));
  await app.dispatch(sendQueue());
}

test.each([
  [['break/start'], 'onBreak'],
  [['clock-out', 'clock-in', 'clock-out'], 'closed'],
])(
  'a refresh that was answered before %j, and arrives after, undoes nothing',
  async (taps, status) => {
    const { deniz, workspace } = await openCafe();
    const { phone, app } = await phoneOf(deniz);
    await tapClock(app, 'clock-in');
    phone.network.set((path) => (path === '/shifts/latest' ? 'holdsReply' : 'fine'));
    const refreshing = app.dispatch(refreshShift(workspace.id));
    await expect.poll(() => phone.network.heldReplies).not.toEqual([]);
    for (const kind of taps) await tapClock(app, kind);

    phone.network.heldReplies.forEach((pass) => pass());
    await refreshing;

    expect(app.select(selectOwnShift)).toMatchObject({ shift: { status }, pending: false });
  },
);

test('the old reply to a repeated clock-in doesn’t reopen a shift that has ended', async () => {
  const { deniz, workspace } = await openCafe();
  const { phone, app } = await phoneOf(deniz);
  phone.network.set((path) => (path === '/shifts/clock-in' ? 'losesReply' : 'fine'));
  await tapClock(app, 'clock-in');
  await deniz.post('/shifts/clock-out');
  await app.dispatch(refreshShift(workspace.id));
  await app.dispatch(sendQueue());

  phone.network.set('fine');
  await app.dispatch(sendQueue());

  expect(app.select(selectOwnShift)).toMatchObject({ shift: { status: 'closed' }, pending: false });
});

test('a waiting tap shows only in its own workspace', async () => {
  const { owner } = await openCafe();
  const { phone, app } = await phoneOf(owner);
  const branch = await Person.newOwner(serverUrl(), { name: 'Moda Branch' });
  await app.dispatch(refreshEverything());
  phone.network.set('down');
  await tapClock(app, 'clock-in');

  app.dispatch(workspaceChosen(branch.workspace.id));

  expect(app.select(selectOwnShift)).toMatchObject({ shift: null, pending: false });
});

test('signing out forgets the stored shift', async () => {
  const { deniz } = await openCafe();
  const { app } = await phoneOf(deniz);
  await tapClock(app, 'clock-in');

  app.dispatch(signedOut({ because: null }));

  expect(app.select(({ shifts }) => shifts)).toEqual({});
});

test('a running shift that a manager voids leaves the phone', async () => {
  const { owner, deniz, workspace } = await openCafe();
  const { id } = await deniz.post('/shifts/clock-in');
  const { app } = await phoneOf(deniz);
  await owner.post(`/shifts/${id}/void`, { reason: 'Not at work' });

  await app.dispatch(refreshShift(workspace.id));

  expect(app.select(selectOwnShift).shift).toBeNull();
});

test('a shift started with no signal already knows its slot', async () => {
  const cafe = await openCafe({ now: '2027-03-07 23:55' });
  await schedule(cafe, '00:00', '08:00');
  const { phone, app } = await phoneOf(cafe.deniz);
  phone.network.set('down');

  await tapClock(app, 'clock-in');

  expect(app.select(selectOwnShift).shift).toMatchObject({
    date: '2027-03-08',
    slotEnd: at('2027-03-08 08:00'),
  });
});
