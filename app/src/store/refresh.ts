import { todayAt } from '@tikir/core/calendar/workingDay';
import type { Account } from '@tikir/core/contract/accounts';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { Today } from '@tikir/core/contract/instances';
import { callServer } from '../services/api/callServer';
import { accountRead } from './account';
import { agendaRead, latestSnoozes, workspaceLeft } from './agendas';
import { newerOf } from './confirmed';
import { selectAgenda, selectMemberships, selectWorkspaceId } from './selectors';
import { signedOut } from './session';
import { refreshShift } from './shifts/refreshShift';
import type { Thunk } from './types';

export function refreshAccount(): Thunk {
  return async (dispatch, getState) => {
    if (!getState().session.signIn) return;
    const { data, error } = await dispatch(callServer<Account>({ url: '/me' }));
    if (error?.code === 'account_disabled') dispatch(signedOut({ because: error.message }));
    if (!data) return;

    dispatch(accountRead(data));
    const theirs = new Set(data.memberships.map(({ workspace }) => workspace.id));
    const left = Object.keys(getState().agendas).filter((id) => !theirs.has(id));
    for (const workspaceId of left) dispatch(workspaceLeft(workspaceId));
  };
}

/** Stores an agenda, without undoing a tick or snooze that was confirmed while it was on its way. */
function keepAgenda(agenda: Agenda): Thunk<void> {
  return (dispatch, getState) => {
    const { agendas, confirmed, session } = getState();
    const instances = agenda.instances.map((instance) => newerOf(instance, confirmed[instance.id]));
    const stored = agendas[agenda.workspace.id]?.snoozes ?? [];
    const snoozes = latestSnoozes([...stored, ...agenda.snoozes]).filter(
      ({ dueAt }) => dueAt > session.minute,
    );
    dispatch(agendaRead({ ...agenda, instances, snoozes }));
  };
}

/** Reads all that the phone keeps of a workspace: the agenda, and with it the latest shift. */
export function refreshAgenda(workspaceId: string): Thunk {
  return async (dispatch) => {
    const readingShift = dispatch(refreshShift(workspaceId));
    const { data } = await dispatch(callServer<Agenda>({ url: '/agenda', workspaceId }));
    if (data) dispatch(keepAgenda(data));
    await readingShift;
  };
}

export function refreshOpenAgenda(): Thunk {
  return async (dispatch, getState) => {
    const workspaceId = selectWorkspaceId(getState());
    if (workspaceId) await dispatch(refreshAgenda(workspaceId));
  };
}

/** The account and every workspace's agenda, the open one first. */
export function refreshEverything(): Thunk {
  return async (dispatch, getState) => {
    await Promise.all([dispatch(refreshAccount()), dispatch(refreshOpenAgenda())]);
    const openId = selectWorkspaceId(getState());
    for (const { workspace } of selectMemberships(getState())) {
      const { online, signIn } = getState().session;
      if (online && signIn && workspace.id !== openId) await dispatch(refreshAgenda(workspace.id));
    }
  };
}

/** The cheap, frequent check: one small call, and the whole agenda only when that shows a change. */
export function refreshToday(): Thunk {
  return async (dispatch, getState) => {
    const before = selectAgenda(getState());
    if (!before) return dispatch(refreshEverything());

    const workspaceId = before.workspace.id;
    const params = { memberId: before.member.id };
    const { data } = await dispatch(
      callServer<Today>({ url: '/tasks/today', params, workspaceId }),
    );
    const agenda = getState().agendas[workspaceId];
    if (!data || !agenda) return;

    const today = todayAt(agenda.workspace, getState().session.minute);
    if (data.revision === agenda.revision && agenda.day === today) {
      dispatch(keepAgenda({ ...agenda, instances: data.items }));
    } else {
      await Promise.all([dispatch(refreshAccount()), dispatch(refreshAgenda(workspaceId))]);
    }
  };
}
