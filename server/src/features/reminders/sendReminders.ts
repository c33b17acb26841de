import type { Instant } from '@tikir/core/calendar/instants';
import { ascending, byId, groupBy } from '@tikir/core/collections';
import type { Silence } from '@tikir/core/reminders/ringing';
import { reminderText } from '@tikir/core/reminders/wording';
import { insertMany } from '../../db/insertMany';
import type { Services } from '../../services';
import type { WorkspaceNow } from '../accounts/identify';
import { sendMessages, type Draft } from '../messages/sendMessages';

/** One instance whose time to ring has come. */
export interface Ring {
  id: string;
  memberId: string;
  title: string;
  dueAt: Instant;
  silence: Silence | null;
  /** Whether the person's phone said that it had scheduled this itself. */
  setOnPhone: boolean;
}

/** Makes one message of each person's rings, and logs those and the ones that stayed silent. */
export async function sendReminders(
  services: Services,
  current: WorkspaceNow,
  rings: Ring[],
): Promise<void> {
  if (rings.length === 0) return;
  const { workspace, now, today } = current;
  const inOrder = rings.toSorted((a, b) => ascending(a.dueAt, b.dueAt));
  const groups = [...groupBy(inOrder, (ring) => `${ring.memberId} ${ring.silence}`).values()];
  const entries = groups.map((group) => {
    const tasks = [...byId(group).values()];
    const { memberId, dueAt, silence } = group[0];
    const setOnPhone = !silence && group.every((ring) => ring.setOnPhone);
    return {
      memberId,
      dueAt,
      silence,
      setOnPhone,
      ids: tasks.map(({ id }) => id),
      titles: tasks.map(({ title }) => title),
    };
  });

  const drafts = entries
    .filter(({ silence }) => !silence)
    .map(({ memberId, ids, titles }): Draft => ({
      memberId,
      kind: 'reminder',
      instanceIds: ids,
      write: (t) => reminderText(t, workspace.name, titles),
    }));
  const messageIds = await sendMessages(services, current, drafts);

  const log = entries.map(({ ids: _ids, ...entry }) => ({
    ...entry,
    workspaceId: workspace.id,
    kind: 'reminder' as const,
    day: today,
    createdAt: now,
    messageId: entry.silence ? null : (messageIds.get(entry.memberId) ?? null),
  }));
  await insertMany(services.db, 'reminderLog', log);
}
