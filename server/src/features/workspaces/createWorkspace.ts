import { randomInt } from 'node:crypto';
import { todayAt } from '@tikir/core/calendar/workingDay';
import { mayCreateWorkspace, type Account } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import {
  WORKSPACE_DEFAULTS,
  type NewWorkspace,
  type Workspace,
} from '@tikir/core/contract/workspaces';
import { ringsAt } from '@tikir/core/reminders/ringing';
import { translator } from '@tikir/core/text/translate';
import type { Services } from '../../services';
import type { Session } from '../accounts/identify';
import { readAccount } from '../accounts/readAccount';
import { runOnce, type ActionKey } from '../actions/runOnce';

// Without the letters and digits that people mistake for each other.
const CODE_ALPHABET = 'ABCDEFGHJKMNPRSTUVYZ23456789';
const CODE_LENGTH = 8;

function newCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function checkMayCreate(account: Account): void {
  if (!mayCreateWorkspace(account)) throw new Refusal('managers_only');
  // Whoever gave them that password could otherwise sign in to the new workspace.
  if (account.passwordIsTemporary) throw new Refusal('own_password_first');
}

export async function createWorkspace(
  services: Services,
  session: Session,
  input: NewWorkspace,
  key: ActionKey | null,
): Promise<Workspace> {
  const account = await readAccount(services, session);
  checkMayCreate(account);

  const now = services.clock.now();
  const settings = { ...WORKSPACE_DEFAULTS, ...input };
  const today = todayAt(settings, now);
  const summaryHasPassed = ringsAt(settings, today, settings.summaryTime) <= now;
  const elsewhere = account.memberships[0]?.member;

  return runOnce(services.db, { userId: account.userId, now }, key, async (trx) => {
    const workspace = await trx
      .insertInto('workspaces')
      .values({
        ...settings,
        code: newCode(),
        createdBy: account.userId,
        createdAt: now,
        openedDay: today,
        summaryDay: summaryHasPassed ? today : null,
        dueAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('members')
      .values({
        workspaceId: workspace.id,
        userId: account.userId,
        displayName:
          elsewhere?.displayName ?? account.name ?? translator(input.language)('team.manager'),
        username: elsewhere?.username,
        role: 'manager',
      })
      .execute();
    return workspace;
  });
}
