import type { Role } from '../contract/members';
import type { Workspace } from '../contract/workspaces';
import type { Translate } from '../text/translate';

export function roleName(t: Translate, { forClients }: Workspace, role: Role): string {
  if (role === 'manager') return t(forClients ? 'members.coach' : 'members.manager');
  return t(forClients ? 'members.client' : 'members.employee');
}
