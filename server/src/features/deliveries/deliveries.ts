import { addSeconds, type Instant } from '@tikir/core/calendar/instants';
import { groupBy } from '@tikir/core/collections';
import type { Channel, Delivery } from '@tikir/core/contract/reminders';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { Tables } from '../../db/tables';

// Longer than any gateway's time-out. After it, a delivery whose process died is tried again.
export const CLAIM_SECONDS = 45;

export interface DeliveryAttempt extends Pick<Delivery, 'state' | 'reason'> {
  messageId: string;
  /** With the state `waiting`: how long until the next attempt. */
  retryInSeconds?: number;
}

export function dueDeliveries(
  db: Database,
  channel: Channel,
  now: Instant,
): SelectQueryBuilder<Tables, 'deliveries', { messageId: string }> {
  return db
    .selectFrom('deliveries')
    .select('messageId')
    .where('channel', '=', channel)
    .where('dueAt', '<=', now);
}

/** Marks those of the deliveries that are still due as being sent by this process. */
export async function claimDeliveries(
  db: Database,
  channel: Channel,
  now: Instant,
  wanted: Expression<{ messageId: string }>,
): Promise<string[]> {
  const claimed = await db
    .updateTable('deliveries')
    .set({ state: 'sending', attempts: sql`attempts + 1`, dueAt: addSeconds(now, CLAIM_SECONDS) })
    .where('messageId', '=', sql<string>`any(array${wanted})`)
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .returning('messageId')
    .execute();
  return claimed.map(({ messageId }) => messageId);
}

export async function recordAttempts(
  { db, clock }: Services,
  channel: Channel,
  attempts: DeliveryAttempt[],
): Promise<void> {
  const now = clock.now();
  const alike = groupBy(
    attempts,
    ({ state, reason, retryInSeconds }) => `${state} ${reason} ${retryInSeconds}`,
  );
  for (const group of alike.values()) {
    const { state, reason, retryInSeconds = 0 } = group[0];
    await db
      .updateTable('deliveries')
      .set({
        state,
        reason,
        sentAt: state === 'sent' ? now : null,
        dueAt: state === 'waiting' ? addSeconds(now, retryInSeconds) : null,
      })
      .where('messageId', '=', anyOf(group.map(({ messageId }) => messageId)))
      .where('channel', '=', channel)
      .execute();
  }
}
