import type { Instant } from '@tikir/core/calendar/instants';
import { ascending, byId, groupBy, unique } from '@tikir/core/collections';
import { reminderText } from '@tikir/core/reminders/wording';
import { titlesOf } from '@tikir/core/tasks/titles';
import type { Insertable } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { insertMany } from '../../db/insertMany';
import type { Tables } from '../../db/tables';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';
import { findTimedRings, readRounds, type Ring } from './findRings';
import { readPhonePlans } from './phonePlans';

type LogEntry = Insertable<Tables['reminderLog']>;

/** One line of the log: a person's rings that had the same verdict. */
interface Group {
  rings: Ring[];
  instanceIds: string[];
  entry: LogEntry;
}

function groupRings({ workspace, now, today }: WorkspaceNow, all: Ring[]): Group[] {
  const inOrder = all.toSorted((a, b) => ascending(a.dueAt, b.dueAt));
  return [
    ...groupBy(inOrder, ({ memberId, verdict }) => `${memberId} ${verdict}`).values(),
  ].flatMap((rings) => {
    const { memberId, dueAt, verdict } = rings[0];
    if (verdict === 'not_due' || verdict === 'off_shift') return [];
    const tasks = [...byId(rings).values()];
    const entry: LogEntry = {
      workspaceId: workspace.id,
      memberId,
      kind: 'reminder',
      day: today,
      dueAt,
      createdAt: now,
      titles: titlesOf(tasks),
      rounds: unique(rings.flatMap(({ round }) => round?.name ?? [])),
      silence: verdict === 'rings' ? null : verdict,
      setOnPhone: false,
      alertsOff: false,
      messageId: null,
    };
    return { rings, instanceIds: tasks.map(({ id }) => id), entry };
  });
}

/** Makes one message of each person's rings, and logs those and the ones that stayed silent. */
export async function sendReminders(
  services: Services<Transaction>,
  current: WorkspaceNow,
  rings: Ring[],
  senderName?: string,
): Promise<void> {
  const groups = groupRings(current, rings);
  if (groups.length === 0) return;
  const rung = groups.filter(({ entry }) => !entry.silence);

  const drafts = rung.map(({ entry, instanceIds }): MessageDraft => ({
    memberId: entry.memberId,
    kind: 'reminder',
    instanceIds,
    senderName,
    write: (t) => reminderText(t, current.workspace.name, entry.titles, senderName),
  }));
  const messageIds = await sendMessages(services, current, drafts);

  const onPhone = await readPhonePlans(
    services.db,
    rung.flatMap((group) => group.rings),
  );
  const log = groups.map(({ entry, rings: own }) =>
    entry.silence
      ? entry
      : { ...entry, ...onPhone(entry.memberId, own), messageId: messageIds.get(entry.memberId) },
  );
  await insertMany(services.db, 'reminderLog', log);
}

/** Logs, as not sent, the reminders of a day that ended before the server got to them. */
export async function logUnsentRounds(trx: Transaction, thatDay: WorkspaceNow): Promise<void> {
  const { workspace, today } = thatDay;
  const rung = today === workspace.openedDay ? workspace.rungTimes : [];
  const rounds = (await readRounds(trx, thatDay)).filter(({ name }) => !rung.includes(name));
  const groups = groupRings(thatDay, await findTimedRings(trx, thatDay, rounds));
  await insertMany(
    trx,
    'reminderLog',
    groups.map(({ entry }) => ({ ...entry, rounds: [], silence: entry.silence ?? 'outage' })),
  );
}

/** Sends each of the managers the same message, and logs it. */
export async function sendToManagers(
  services: Services<Transaction>,
  current: WorkspaceNow,
  managerIds: string[],
  {
    dueAt,
    titles = [],
    rounds = [],
    ...draft
  }: Omit<MessageDraft, 'memberId'> & { dueAt: Instant; titles?: string[]; rounds?: string[] },
): Promise<void> {
  const { workspace, now, today } = current;
  const messageIds = await sendMessages(
    services,
    current,
    managerIds.map((memberId) => ({ ...draft, memberId })),
  );
  const entry = {
    workspaceId: workspace.id,
    kind: draft.kind,
    day: today,
    dueAt,
    createdAt: now,
    titles,
    rounds,
    setOnPhone: false,
  };
  await insertMany(
    services.db,
    'reminderLog',
    [...messageIds].map(([memberId, messageId]) => ({ ...entry, memberId, messageId })),
  );
}
