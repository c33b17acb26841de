import type { Account } from '@tikir/core/contract/accounts';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { List } from '@tikir/core/contract/common';
import type { AgendaStamp, News } from '@tikir/core/contract/news';
import isEqual from 'fast-deep-equal';
import { api, READS_OF_ACTIONS, READS_OF_INBOX } from '../api/api';
import { callServer } from '../api/callServer';
import { accountRead } from '../state/account';
import { agendaRead, latestSnoozes, workspaceLeft } from '../state/agendas';
import {
  selectAgenda,
  selectMembership,
  selectMemberships,
  selectOwnActions,
  selectTranslate,
  selectWorkspaceId,
} from '../state/selectors';
import { newsRead, signedOut } from '../state/session';
import type { Thunk } from '../state/types';
import { refreshShift } from './refreshShift';

/** Signs out someone who has been deactivated. What they had yet to send can no longer go, so they are told. */
function shutOut(reason: string): Thunk<void> {
  return (dispatch, getState) => {
    const count = selectOwnActions(getState()).length;
    const unsent = selectTranslate(getState())('accounts.leftUnsent', { count });
    if (getState().session.signIn)
      dispatch(signedOut({ because: count > 0 ? `${reason} ${unsent}` : reason }));
  };
}

export function refreshAccount(): Thunk {
  return async (dispatch, getState, { accountReads }) => {
    if (!getState().session.signIn) return;
    accountReads.begun += 1;
    const number = accountReads.begun;
    const { data, error } = await dispatch(callServer<Account>({ url: '/me' }));
    if (error?.code === 'account_disabled') dispatch(shutOut(error.message));
    if (!data || number < accountReads.kept) return;

    accountReads.kept = number;
    dispatch(accountRead(data));
    const theirs = new Set(data.memberships.map(({ workspace }) => workspace.id));
    const left = Object.keys(getState().agendas).filter((id) => !theirs.has(id));
    for (const workspaceId of left) dispatch(workspaceLeft(workspaceId));
  };
}

/** Stores an agenda, without undoing a snooze that was confirmed while it was on its way. */
function keepAgenda(agenda: Agenda): Thunk<void> {
  return (dispatch, getState) => {
    const { agendas, session } = getState();
    const stored = agendas[agenda.workspace.id]?.snoozes ?? [];
    const snoozes = latestSnoozes([...stored, ...agenda.snoozes]).filter(
      ({ dueAt }) => dueAt > session.minute,
    );
    dispatch(agendaRead({ ...agenda, snoozes }));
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

/** The account, the open workspace's agenda, and those of the others that have changed. */
export function refreshEverything(): Thunk {
  return async (dispatch, getState) => {
    await Promise.all([dispatch(refreshAccount()), dispatch(refreshOpenAgenda())]);
    const openId = selectWorkspaceId(getState());
    if (selectMemberships(getState()).every(({ workspace }) => workspace.id === openId)) return;

    const { data } = await dispatch(callServer<List<AgendaStamp>>({ url: '/news/agendas' }));
    for (const { workspaceId, stamp } of data?.items ?? []) {
      const { session, agendas } = getState();
      if (session.online && session.signIn && agendas[workspaceId]?.stamp !== stamp)
        await dispatch(refreshAgenda(workspaceId));
    }
  };
}

/** The frequent check: one small call, and more only for what it shows to have changed. */
export function checkForNews(): Thunk {
  return async (dispatch, getState) => {
    const agenda = selectAgenda(getState());
    if (!agenda) return dispatch(refreshEverything());
    const workspaceId = agenda.workspace.id;
    const { data: news } = await dispatch(callServer<News>({ url: '/news', workspaceId }));
    if (!news) return;

    const last = getState().session.news;
    dispatch(newsRead(news));
    if (news.inbox !== last?.inbox) dispatch(api.util.invalidateTags(READS_OF_INBOX));
    if (news.team !== last?.team || news.agenda !== last.agenda || news.day !== last.day)
      dispatch(api.util.invalidateTags(READS_OF_ACTIONS));
    if (news.agenda !== agenda.stamp || news.day !== agenda.day)
      await dispatch(refreshAgenda(workspaceId));

    const { workspace, member } = selectAgenda(getState()) ?? agenda;
    const known = selectMembership(getState());
    if (!isEqual([workspace, member], [known?.workspace, known?.member]))
      await dispatch(refreshAccount());
  };
}
