import { addMinutes, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import type { SignInReply } from '@tikir/core/contract/accounts';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { hashToken, newToken } from '../../http/tokens';
import { unregisterDevice } from '../messages/pushDevices';

const UNUSED_DAYS = 180;

/** A session that was last used before this instant has expired. */
export function oldestLiveUse(now: Instant): Instant {
  return addMinutes(now, -UNUSED_DAYS * MINUTES_IN_DAY);
}

export async function startSession(
  db: Database,
  userId: string,
  now: Instant,
): Promise<SignInReply> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return { token };
}

/** Ends the matching sign-ins, and stops pushes to their phones. */
export async function endSessions(
  services: Services,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const ended = await services.db
    .deleteFrom('sessions')
    .where(which)
    .returning(['userId', 'deviceToken'])
    .execute();
  for (const { userId, deviceToken } of ended) {
    if (deviceToken) await unregisterDevice(services, userId, deviceToken);
  }
}
