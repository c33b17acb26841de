import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { Message, MessageKind } from '@tikir/core/contract/messages';
import type { Delivery, PhonePlanReport, Silence } from '@tikir/core/contract/reminders';
import type { Generated, JSONColumnType } from 'kysely';

export interface MessageTables {
  messages: Message & {
    sequence: Generated<number>;
    memberId: string;
    day: Day;
    /** After this it is no longer worth sending by push or Telegram. It stays in the inbox. */
    expiresAt: Instant;
    /** When a problem's task was opened. Passing it in the inbox only marks it as read. */
    openedAt: Instant | null;
  };
  deliveries: Delivery & {
    messageId: string;
    workspaceId: string;
    memberId: string;
    attempts: Generated<number>;
    /** When to try next. While it is being sent, when another process may take it over. */
    dueAt: Instant | null;
  };
  reminderLog: {
    id: Generated<string>;
    sequence: Generated<number>;
    workspaceId: string;
    memberId: string;
    kind: MessageKind;
    day: Day;
    dueAt: Instant;
    createdAt: Instant;
    titles: string[];
    silence: Silence | null;
    setOnPhone: boolean;
    alertsOff: Generated<boolean>;
    /** The names of the rounds that it stands for. */
    rounds: Generated<string[]>;
    messageId: string | null;
  };
  snoozes: { instanceId: string; workspaceId: string; memberId: string; dueAt: Instant };
  /** What each signed-in phone last said it had scheduled. */
  phonePlans: {
    memberId: string;
    tokenHash: string;
    revision: number;
    plannedAt: Instant;
    coversUntil: Instant | null;
    alerts: JSONColumnType<NonNullable<PhonePlanReport['alerts']>>;
    turnedOff: boolean;
  };
  /** A row for each change that a member, or under `team` a workspace's managers, should read. */
  news: {
    readerId: string;
    topic: 'agenda' | 'inbox' | 'team';
    sequence: Generated<number>;
    createdAt: Instant;
  };
  telegramLinkTokens: { tokenHash: string; memberId: string; expiresAt: Instant };
  /** Which tasks one of the bot's messages was about, so that a reply to it can be understood. */
  telegramThreads: {
    chatId: string;
    telegramMessageId: number;
    memberId: string;
    instanceIds: string[];
    /** A note that waits for the person to say which of the tasks it is for. */
    note: string | null;
    /** Whether an answer to it is a reply in the task's history, rather than a tick. */
    takesReplies: Generated<boolean>;
    createdAt: Instant;
  };
  telegramPace: { nextRoundAt: Instant };
}
