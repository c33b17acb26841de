import { randomInt } from 'node:crypto';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { mayCreateWorkspace, type Account } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import {
  WORKSPACE_DEFAULTS,
  type NewWorkspace,
  type Workspace,
} from '@tikir/core/contract/workspaces';
import { translator } from '@tikir/core/text/translate';
import type { Session } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { refuseTakenUsername } from '../../db/queries/members';
import { runOnce, type ActionKey } from '../../locking/runOnce';
import { ownerOver, type Founder } from '../accounts/ownerOver';
import { readAccount } from '../accounts/readAccount';

// Without the letters and digits that people mistake for each other.
const CODE_ALPHABET = 'ABCDEFGHJKMNPRSTUVYZ23456789';
const CODE_LENGTH = 8;
const MOST_OF_ONE_OWNER = 1000;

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

async function checkRoomForAnother(trx: Transaction, creatorId: string): Promise<void> {
  // Locked, so that two calls at once can't both take the last place.
  await trx.selectFrom('users').select('id').where('id', '=', creatorId).forNoKeyUpdate().execute();
  const { count } = await trx
    .selectFrom('workspaces')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('createdBy', '=', creatorId)
    .executeTakeFirstOrThrow();
  if (count >= MOST_OF_ONE_OWNER) throw new Refusal('too_many_workspaces');
}

/** The caller, under the names that they have in their other workspaces. */
function asFounder({ userId, name, memberships }: Account, input: NewWorkspace): Founder {
  const elsewhere = memberships[0]?.member;
  return {
    userId,
    displayName:
      elsewhere?.displayName ??
      name ??
      translator(input.language)(input.forClients ? 'members.coach' : 'members.manager'),
    username: elsewhere?.username ?? null,
  };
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
  const today = workingDayAt(settings, now);
  const summaryHasPassed = ringsAt(settings, today, settings.summaryTime) <= now;
  const maker = asFounder(account, input);

  return runOnce(services.db, { userId: account.userId, now }, key, async (trx) => {
    // Locked, so that the owner can't delete their account meanwhile.
    const owner = account.provider
      ? undefined
      : await ownerOver(trx, maker.userId).forNoKeyUpdate('users').executeTakeFirst();
    const creator = owner ?? maker;
    await checkRoomForAnother(trx, creator.userId);

    const workspace = await trx
      .insertInto('workspaces')
      .values({
        ...settings,
        code: newCode(),
        createdBy: creator.userId,
        createdAt: now,
        openedDay: today,
        summaryDay: summaryHasPassed ? today : null,
        dueAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const managers = creator.userId === maker.userId ? [maker] : [creator, maker];
    for (const manager of managers) {
      await trx
        .insertInto('members')
        .values({ ...manager, workspaceId: workspace.id, role: 'manager' })
        .execute()
        .catch(refuseTakenUsername);
    }
    return workspace;
  });
}
