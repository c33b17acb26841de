import { createSelector } from '@reduxjs/toolkit';
import type { Membership } from '@tikir/core/contract/accounts';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { Language } from '@tikir/core/languages';
import { translator } from '@tikir/core/text/translate';
import type { RootState } from './types';

const NO_MEMBERSHIPS: Membership[] = [];

export function selectMemberships({ account }: RootState): Membership[] {
  return account.details?.memberships ?? NO_MEMBERSHIPS;
}

/** The open workspace and the person's place in it. */
export function selectMembership(state: RootState): Membership | undefined {
  return selectMemberships(state).find(
    ({ workspace }) => workspace.id === state.account.workspaceId,
  );
}

export function selectWorkspaceId(state: RootState): string | undefined {
  return selectMembership(state)?.workspace.id;
}

export function selectAgenda(state: RootState): Agenda | undefined {
  const workspaceId = selectWorkspaceId(state);
  return workspaceId ? state.agendas[workspaceId] : undefined;
}

export function selectLanguage({ account, phone, session }: RootState): Language {
  return account.details?.language ?? phone.language ?? session.phoneLanguage;
}

function selectForClients(state: RootState): boolean {
  return selectMembership(state)?.workspace.forClients ?? false;
}

export const selectTranslate = createSelector([selectLanguage, selectForClients], translator);

// Nobody sees or sends what another person left on the phone.
export const selectOwnActions = createSelector(
  [(state: RootState) => state.queue.actions, (state: RootState) => state.session.signIn],
  (actions, signIn) => actions.filter((action) => action.userId === signIn?.userId),
);

export const selectWaiting = createSelector([selectOwnActions], (actions) =>
  actions.filter((action) => !action.refusal),
);

export const selectRefused = createSelector([selectOwnActions], (actions) =>
  actions.filter((action) => action.refusal),
);
