import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { Provider } from '@tikir/core/contract/accounts';
import type { Role } from '@tikir/core/contract/members';
import type { Workspace } from '@tikir/core/contract/workspaces';
import type { Language } from '@tikir/core/languages';
import type { ColumnType, Generated, Selectable } from 'kysely';

interface WorkspacesTable extends Omit<Workspace, 'id'> {
  id: Generated<string>;
  /** Grows whenever something changes that phones keep: tasks, settings, members or absences. */
  revision: Generated<number>;
  /** The last working day whose instances were made. */
  openedDay: Day;
  /** The names of the rounds of reminders that have been dealt with on that day. */
  rungTimes: Generated<Time[]>;
  /** The last day whose summary has been dealt with. */
  summaryDay: Day | null;
  /** When the sweep should next look at this workspace. */
  dueAt: Instant;
  /** When it last did. */
  sweptAt: Instant | null;
}

export type WorkspaceRow = Selectable<WorkspacesTable>;

interface MembersTable {
  id: Generated<string>;
  workspaceId: string;
  userId: string;
  displayName: string;
  username: string | null;
  role: Role;
  active: Generated<boolean>;
  telegramChatId: string | null;
  telegramBlocked: Generated<boolean>;
  pushEnabled: Generated<boolean>;
  remindedNowAt: Instant | null;
  /** The last day on which they ticked a task, or said that they couldn't. */
  lastAnsweredOn: Day | null;
  /** The sequence number of the last note that they have seen. */
  notesSeen: Generated<number>;
}
export type MemberRow = Selectable<MembersTable>;

export interface AccountTables {
  users: {
    id: Generated<string>;
    provider: Provider | null;
    subject: string | null;
    name: string | null;
    passwordHash: string | null;
    passwordIsTemporary: Generated<boolean>;
    /** Of the last temporary password, once that has been replaced. It never signs in. */
    formerTemporaryHash: string | null;
    passwordResetAt: Instant | null;
    language: Language | null;
  };
  appleTokens: {
    id: Generated<string>;
    /** Null once the account is deleted. The token is then due to be revoked at `revokeAt`. */
    userId: string | null;
    clientId: string;
    token: string;
    revokeAt: Instant | null;
    attempts: Generated<number>;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Instant; deviceToken: string | null };
  signInAttempts: {
    kind: 'signIn' | 'amongNamesakes' | 'afterReset' | 'passwordChange';
    username: string | null;
    userId: string | null;
    address: string | null;
    firstAt: Instant;
    count: number;
  };
  workspaces: WorkspacesTable;
  members: MembersTable;
  /** Actions that have taken effect, so that a repeat gets the same answer. */
  actions: {
    memberId: string | null;
    /** In place of the member, for what is done outside any workspace. */
    userId: string | null;
    id: string;
    path: string;
    result: ColumnType<unknown, never, string>;
    createdAt: Instant;
  };
}
