import { addMinutes } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import {
  telegramLinkUrl,
  type TelegramLink,
  type TelegramStatus,
} from '@tikir/core/contract/telegram';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import type { MemberRow } from '../../db/tables/accounts';
import { hashToken, newToken } from '../../http/tokens';

const LINK_LASTS_MIN = 60;
const UNLINKED = { telegramChatId: null, telegramBlocked: false };

export function telegramStatus({ telegram }: Services, member: MemberRow): TelegramStatus {
  if (!telegram) return { state: 'unavailable', botUsername: null };
  const { botUsername } = telegram;
  if (member.telegramChatId) return { state: 'linked', botUsername };
  return { state: member.telegramBlocked ? 'blocked' : 'unlinked', botUsername };
}

export async function createLink(
  { db, telegram }: Services,
  { member, now }: Caller,
): Promise<TelegramLink> {
  if (!telegram) throw new Refusal('telegram_unavailable');
  const token = newToken();
  const expiresAt = addMinutes(now, LINK_LASTS_MIN);
  await db
    .insertInto('telegramLinkTokens')
    .values({ tokenHash: hashToken(token), memberId: member.id, expiresAt })
    .execute();
  return { url: telegramLinkUrl(telegram.botUsername, token), expiresAt };
}

/** Links the chat and returns the member's id, or null if the token is unknown, used or too old. */
export function redeemLink(
  { db, clock }: Services,
  token: string,
  chatId: string,
): Promise<string | null> {
  return db.transaction().execute(async (trx) => {
    // A reset or a deletion takes the person's row and then their tokens, so this does too.
    await trx
      .selectFrom('members')
      .innerJoin('telegramLinkTokens', 'memberId', 'id')
      .select('id')
      .where('tokenHash', '=', hashToken(token))
      .forNoKeyUpdate('members')
      .execute();
    const used = await trx
      .deleteFrom('telegramLinkTokens')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', clock.now())
      .returning('memberId')
      .executeTakeFirst();
    if (!used) return null;
    const linked = await trx
      .updateTable('members')
      .set({ telegramChatId: chatId, telegramBlocked: false })
      .where('id', '=', used.memberId)
      .where('active', '=', true)
      .returning('id')
      .executeTakeFirst();
    return linked?.id ?? null;
  });
}

/** Ends the links, and the unused invitations to link, of one membership or of all of a user's. */
export async function forgetChats(db: Database, by: 'id' | 'userId', id: string): Promise<void> {
  const memberIds = db.selectFrom('members').select('id').where(by, '=', id);
  for (const table of ['telegramLinkTokens', 'telegramThreads'] as const) {
    await db.deleteFrom(table).where('memberId', 'in', memberIds).execute();
  }
  await db.updateTable('members').set(UNLINKED).where(by, '=', id).execute();
}

export async function unlink(services: Services, { member }: Caller): Promise<TelegramStatus> {
  await forgetChats(services.db, 'id', member.id);
  return telegramStatus(services, { ...member, ...UNLINKED });
}
