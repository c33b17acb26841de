import type { Account, FormerWorkspace } from '@tikir/core/contract/accounts';

export interface LostWorkspace extends FormerWorkspace {
  wasDeleted: boolean;
}

/** What the person has lost and not yet been told of, once a newer account has been read. */
export function lostWorkspacesAfter(
  untold: LostWorkspace[],
  before: Account | null,
  now: Account,
): LostWorkspace[] {
  const isTheirs = ({ id }: FormerWorkspace): boolean =>
    now.memberships.some(({ workspace }) => workspace.id === id);
  // Someone who has just signed in may have been deactivated while they were signed out.
  const had = before?.memberships.map(({ workspace }) => workspace) ?? now.deactivatedIn;
  const asLost = ({ id, name, forClients }: FormerWorkspace): LostWorkspace => ({
    id,
    name,
    forClients,
    wasDeleted: !now.deactivatedIn.some((workspace) => workspace.id === id),
  });
  return [...untold, ...had.map(asLost)].filter((workspace) => !isTheirs(workspace));
}
