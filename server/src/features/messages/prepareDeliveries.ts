import type { Instant } from '@tikir/core/calendar/instants';
import type { MessageKind } from '@tikir/core/contract/messages';
import type { Channel, Delivery } from '@tikir/core/contract/reminders';
import { reminderText, type MessageText } from '@tikir/core/reminders/wording';
import type { Language } from '@tikir/core/text/phrases';
import { translator } from '@tikir/core/text/translate';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { Services } from '../../services';
import { isAway } from '../absences/isAway';
import { whyClosed } from './channels';
import { recordAttempts, type Attempt } from './deliveries';
import { HAS_DEVICE } from './pushDevices';

/** A claimed message, with how things stand for its reader now. */
export interface Outgoing extends MessageText {
  messageId: string;
  kind: MessageKind;
  attempts: number;
  expiresAt: Instant;
  workspaceId: string;
  workspaceName: string;
  memberId: string;
  language: Language;
  active: boolean;
  away: boolean;
  pushEnabled: boolean;
  hasDevice: boolean;
  telegramChatId: string | null;
  stillOpen: { id: string; title: string }[];
}

function readOutgoing(db: Database, channel: Channel, messageIds: string[]): Promise<Outgoing[]> {
  const stillOpen = sql<Outgoing['stillOpen']>`(
    select coalesce(json_agg(json_build_object('id', id, 'title', title) order by place), '[]')
    from unnest(messages.instance_ids) with ordinality as listed (id, place)
    join visible_instances using (id)
    where state = 'open')`;
  return db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'messageId')
    .innerJoin('members', 'members.id', 'messages.memberId')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select((eb) => [
      'messageId',
      'kind',
      'title',
      'body',
      'attempts',
      'expiresAt',
      'members.workspaceId',
      'workspaces.name as workspaceName',
      'messages.memberId',
      'active',
      'pushEnabled',
      'telegramChatId',
      eb.fn.coalesce('users.language', 'workspaces.language').as('language'),
      isAway('members.id', sql`messages.day`).as('away'),
      HAS_DEVICE.as('hasDevice'),
      stillOpen.as('stillOpen'),
    ])
    .where('messageId', '=', anyOf(messageIds))
    .where('channel', '=', channel)
    .execute();
}

function whyNotNow(message: Outgoing, now: Instant): Delivery['reason'] {
  if (!message.active) return 'deactivated';
  if (message.expiresAt <= now) return 'expired';
  if (message.kind !== 'reminder') return null;
  if (message.away) return 'away';
  return message.stillOpen.length === 0 ? 'finished' : null;
}

function reworded(message: Outgoing): Outgoing {
  if (message.kind !== 'reminder') return message;
  const titles = message.stillOpen.map((task) => task.title);
  return {
    ...message,
    ...reminderText(translator(message.language), message.workspaceName, titles),
  };
}

/** Reads the claimed messages afresh. Those that should no longer go are recorded as skipped. */
export async function prepareDeliveries(
  services: Services,
  channel: Channel,
  messageIds: string[],
): Promise<Outgoing[]> {
  const now = services.clock.now();
  const ready: Outgoing[] = [];
  const skipped: Attempt[] = [];
  for (const message of await readOutgoing(services.db, channel, messageIds)) {
    const reason = whyClosed(services, channel, message) ?? whyNotNow(message, now);
    if (reason) skipped.push({ messageId: message.messageId, state: 'skipped', reason });
    else ready.push(reworded(message));
  }
  await recordAttempts(services, channel, skipped);
  return ready;
}
