import { openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { createTestDevice, putPhonesAway } from '@tikir/dev/testing/device';
import { afterEach, expect, test, vi } from 'vitest';
import { workspaceChosen } from '../account';
import { restore } from '../copies';
import { enqueue } from '../queue/enqueue';
import { sendQueue } from '../queue/sendQueue';
import { refreshEverything } from '../refresh';
import { selectMembership } from '../selectors';
import { signedOut } from '../session';
import { selectOwnShift } from './overlay';
import { refreshShift } from './refreshShift';

afterEach(putPhonesAway);

async function phoneOf(person) {
  const { network, boot } = await createTestDevice({ as: person });
  const { dispatch, getState } = boot().store;
  await dispatch(restore());
  await dispatch(refreshEverything());
  const tap = async (kind) => {
    await dispatch(enqueue(selectMembership(getState()).member, { kind }));
    await dispatch(sendQueue());
  };
  return { network, dispatch, getState, tap, shown: () => selectOwnShift(getState()) };
}

test.each([
  [['break/start'], 'onBreak'],
  [['clock-out', 'clock-in', 'clock-out'], 'closed'],
])(
  'a refresh that was answered before %j, and arrives after, undoes nothing',
  async (taps, status) => {
    const { deniz, workspace } = await openCafe();
    const phone = await phoneOf(deniz);
    await phone.tap('clock-in');
    phone.network.set((path) => (path === '/shifts/latest' ? 'holdsReply' : 'fine'));
    const refreshing = phone.dispatch(refreshShift(workspace.id));
    await vi.waitFor(() => expect(phone.network.heldReplies).not.toEqual([]));
    for (const kind of taps) await phone.tap(kind);

    phone.network.heldReplies.forEach((pass) => pass());
    await refreshing;

    expect(phone.shown()).toMatchObject({ shift: { status }, pending: false });
  },
);

test('the old reply to a repeated clock-in doesn’t reopen a shift that has ended', async () => {
  const { deniz, workspace } = await openCafe();
  const phone = await phoneOf(deniz);
  phone.network.set((path) => (path === '/shifts/clock-in' ? 'losesReply' : 'fine'));
  await phone.tap('clock-in');
  await deniz.post('/shifts/clock-out');
  await phone.dispatch(refreshShift(workspace.id));
  await phone.dispatch(sendQueue());

  phone.network.set('fine');
  await phone.dispatch(sendQueue());

  expect(phone.shown()).toMatchObject({ shift: { status: 'closed' }, pending: false });
});

test('a waiting tap shows only in its own workspace', async () => {
  const { owner } = await openCafe();
  const phone = await phoneOf(owner);
  const branch = await Person.newOwner(serverUrl(), { name: 'Moda Branch' });
  await phone.dispatch(refreshEverything());
  phone.network.set('down');
  await phone.tap('clock-in');

  phone.dispatch(workspaceChosen(branch.workspace.id));

  expect(phone.shown()).toEqual({ shift: null, pending: false });
});

test('signing out forgets the stored shift', async () => {
  const { deniz } = await openCafe();
  const phone = await phoneOf(deniz);
  await phone.tap('clock-in');

  phone.dispatch(signedOut({ because: null }));

  expect(phone.getState().shifts).toEqual({});
});
