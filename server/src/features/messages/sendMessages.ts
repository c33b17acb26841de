import { randomUUID } from 'node:crypto';
import { addDays } from '@tikir/core/calendar/days';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import { byId } from '@tikir/core/collections';
import type { MessageKind, MessageText } from '@tikir/core/contract/messages';
import { CHANNELS } from '@tikir/core/contract/reminders';
import { translator, type Translate } from '@tikir/core/text/translate';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { insertMany } from '../../db/insertMany';
import { queueSending } from '../../db/jobQueue';
import { anyOf } from '../../db/sql';
import { spreadNews } from '../news/spreadNews';
import { whyClosed } from './channels';

export interface MessageDraft {
  memberId: string;
  kind: MessageKind;
  instanceIds?: string[];
  senderName?: string;
  /** Called with the reader's language. Name the workspace in it. */
  write: (t: Translate) => MessageText;
}

// A reminder or a summary is about one day. Other news is still worth sending a few days later.
const DAYS_WORTH_SENDING = 3;

function isAboutTheDay(kind: MessageKind): boolean {
  return kind === 'reminder' || kind === 'followUp' || kind === 'summary';
}

/**
 * Puts one message in each person's inbox, and queues it for their other channels. Returns the
 * message ids by member id.
 */
export async function sendMessages(
  services: Services<Transaction>,
  { workspace, now, today }: WorkspaceNow,
  drafts: MessageDraft[],
): Promise<Map<string, string>> {
  if (drafts.length === 0) return new Map();
  const { db } = services;
  const readers = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'language', 'pushEnabled', 'telegramChatId'])
    .where('members.id', '=', anyOf(drafts.map((draft) => draft.memberId)))
    .where('workspaceId', '=', workspace.id)
    .where('active', '=', true)
    .execute()
    .then(byId);
  const addressed = drafts.flatMap((draft) => {
    const reader = readers.get(draft.memberId);
    return reader ? { ...draft, id: randomUUID(), reader } : [];
  });
  if (addressed.length === 0) return new Map();

  const messages = addressed.map(
    ({ id, memberId, kind, instanceIds = [], senderName, write, reader }) => ({
      id,
      memberId,
      kind,
      instanceIds,
      senderName,
      ...write(translator(reader.language ?? workspace.language, workspace.forClients)),
      day: today,
      createdAt: now,
      expiresAt: dayEnd(workspace, addDays(today, isAboutTheDay(kind) ? 0 : DAYS_WORTH_SENDING)),
    }),
  );
  const channels = CHANNELS.filter((channel) => services[channel]);
  const deliveries = addressed.flatMap(({ id, memberId, reader }) =>
    channels.map((channel) => {
      const reason = whyClosed(services, channel, reader);
      const state = reason ? ('skipped' as const) : ('waiting' as const);
      return {
        messageId: id,
        channel,
        workspaceId: workspace.id,
        memberId,
        state,
        reason,
        dueAt: reason ? null : now,
      };
    }),
  );
  await insertMany(db, 'messages', messages);
  await insertMany(db, 'deliveries', deliveries);
  await spreadNews(db, { workspace, now }, [...readers.keys()], 'inbox');

  const waiting = new Set(deliveries.filter(({ dueAt }) => dueAt).map(({ channel }) => channel));
  for (const channel of waiting) await queueSending(db, channel, workspace.id);
  return new Map(addressed.map(({ id, memberId }) => [memberId, id]));
}
