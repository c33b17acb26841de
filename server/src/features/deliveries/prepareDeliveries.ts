import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import type { Calendar } from '@tikir/core/calendar/workingDay';
import type { Attendance } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import type { MessageKind, MessageText } from '@tikir/core/contract/messages';
import type { Channel, Delivery } from '@tikir/core/contract/reminders';
import { hasClockedOut } from '@tikir/core/instances/duty';
import type { Language } from '@tikir/core/languages';
import { followUpText, reminderText, type StillOpen } from '@tikir/core/reminders/wording';
import { titlesOf } from '@tikir/core/tasks/titles';
import { translator } from '@tikir/core/text/translate';
import { sql } from 'kysely';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import { isAway } from '../attendance/isAway';
import { readAttendance } from '../attendance/readAttendance';
import { IS_UNANSWERED, isHeld, isListed } from '../instances/conditions';
import { whyClosed } from '../messages/channels';
import { HAS_DEVICE } from '../messages/pushDevices';
import { recordAttempts, type DeliveryAttempt } from './deliveries';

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
  senderName: string | null;
  /** Why the last attempt failed, if there was one. */
  reason: Delivery['reason'];
  instanceIds: string[];
  stillOpen: (StillOpen & Pick<Instance, 'followsShift' | 'reminderTime'>)[];
  calendar: Calendar;
  day: Day;
}

function readOutgoing(db: Database, channel: Channel, messageIds: string[]): Promise<Outgoing[]> {
  const stillOpen = sql<Outgoing['stillOpen']>`(
    select coalesce(json_agg(json_build_object(
        'id', id, 'taskDefId', task_def_id, 'title', title, 'followsShift', follows_shift,
        'reminderTime', reminder_time,
        'name', case when ${isHeld(sql`array[workspaces.id]`, sql`messages.day`)}
          then (select display_name from members where members.id = instances.member_id) end
      ) order by place), '[]')
    from unnest(messages.instance_ids) with ordinality as listed (id, place)
    join instances using (id)
    where ${IS_UNANSWERED} and ${isListed(sql`workspaces.opened_day`)})`;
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
      'senderName',
      'reason',
      'instanceIds',
      'day',
      sql<Calendar>`json_build_object('timeZone', time_zone, 'dayStartsAt', day_starts_at)`.as(
        'calendar',
      ),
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

/** Of a reminder's open tasks, those that its reader is still there to do. */
function stillTheirs(
  { stillOpen, away, calendar, day }: Outgoing,
  attendance: Attendance,
  now: Instant,
): Outgoing['stillOpen'] {
  return stillOpen.filter(({ followsShift, reminderTime }) =>
    followsShift && reminderTime
      ? !hasClockedOut(calendar, attendance, ringsAt(calendar, day, reminderTime), now)
      : !away,
  );
}

/** The message as it should go now, or why it should not. */
function refreshed(
  message: Outgoing,
  attendance: Attendance,
  now: Instant,
): Outgoing | NonNullable<Delivery['reason']> {
  const { kind, workspaceName, senderName } = message;
  const t = translator(message.language);
  if (!message.active) return 'deactivated';
  if (message.expiresAt <= now) return 'expired';
  if (kind !== 'reminder' && kind !== 'followUp') return message;
  if (message.stillOpen.length === 0) return 'finished';
  if (kind === 'followUp')
    return { ...message, ...followUpText(t, workspaceName, message.stillOpen) };

  const stillOpen = stillTheirs(message, attendance, now);
  if (stillOpen.length === 0) return message.away ? 'away' : 'clocked_out';
  const titles = titlesOf(stillOpen);
  return { ...message, stillOpen, ...reminderText(t, workspaceName, titles, senderName) };
}

/** Whether a message asks its reader to do its tasks, and so has buttons for them. */
export function asksForTasks({ kind }: Outgoing): boolean {
  return kind === 'reminder' || kind === 'sentBack';
}

/** Reads the claimed messages afresh. Those that should no longer go are recorded as skipped. */
export async function prepareDeliveries(
  services: Services,
  channel: Channel,
  messageIds: string[],
): Promise<Outgoing[]> {
  const now = services.clock.now();
  const ready: Outgoing[] = [];
  const skipped: DeliveryAttempt[] = [];
  const messages = await readOutgoing(services.db, channel, messageIds);
  const onShift = messages.filter(({ stillOpen }) =>
    stillOpen.some(({ followsShift }) => followsShift),
  );
  const utcDay = now.slice(0, 10);
  const attendanceOf = await readAttendance(
    services.db,
    onShift.map(({ memberId }) => memberId),
    { from: utcDay, to: utcDay },
  );

  for (const message of messages) {
    const { messageId, memberId, reason: lastFailure } = message;
    const outcome =
      whyClosed(services, channel, message) ?? refreshed(message, attendanceOf(memberId), now);
    if (typeof outcome !== 'string') ready.push(outcome);
    // Giving up on a message that could not be sent does not undo that failure.
    else if (lastFailure) skipped.push({ messageId, state: 'failed', reason: lastFailure });
    else skipped.push({ messageId, state: 'skipped', reason: outcome });
  }
  await recordAttempts(services, channel, skipped);
  return ready;
}
