import { addMinutes, MINUTES_IN_DAY, toInstant, type Instant } from '@tikir/core/calendar/instants';
import type { AssignedTask } from '@tikir/core/contract/agenda';
import type { List } from '@tikir/core/contract/common';
import type { Instance } from '@tikir/core/contract/instances';
import type { Role } from '@tikir/core/contract/members';
import type {
  ListedNote,
  Note,
  NotesQuery,
  SeenNotes,
  UnseenNotes,
} from '@tikir/core/contract/notes';
import { isKeptFromOthers } from '@tikir/core/instances/privacy';
import { sql, type NotNull } from 'kysely';
import { whoseRows, type Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { selectNotes, selectNotesOf } from './queries';

const PAGE_SIZE = 50;
/** How far back an employee's list, and a sheet's last note, reach. */
const SHARED_NOTE_DAYS = 35;
/** For how many days a note that they haven't seen counts as new. */
const NEW_FOR_DAYS: Record<Role, number> = { employee: 1, manager: 14 };

/** A note on a shared task, but not a manager's reason for putting a past day right. */
const IS_FOR_COLLEAGUES = sql<boolean>`completion = 'anyone' and (at < ends_at or steps.member_id = for_member_id)`;

function daysBefore(now: Instant, days: number): Instant {
  return addMinutes(now, -days * MINUTES_IN_DAY);
}

function selectVisibleNotes(db: Database, caller: Caller): ReturnType<typeof selectNotes> {
  const { workspace, member, now } = caller;
  if (member.role === 'manager') return selectNotes(db, workspace.id);
  return selectNotesOf(db, caller).where('at', '>=', daysBefore(now, SHARED_NOTE_DAYS));
}

const NOTHING_SINCE = {
  wasSentBack: false,
  wasMarkedMissed: false,
  correctedTo: null,
  lastReply: null,
};

const OF_ITS_COPY = [
  'asides',
  'lastSendBack',
  'completion',
  'withdrawnAt',
  'doneBy',
  'state',
  'doneFor',
] as const;

type NoteOnCopy = Note & Pick<Instance, (typeof OF_ITS_COPY)[number]> & { valueNow: number | null };

/** What others have said since a note, read from the copy that it is on. */
function saidSince(note: NoteOnCopy): Omit<ListedNote, keyof Note> {
  const { at, lastSendBack, value, valueNow } = note;
  const asides = note.asides.filter((aside) => aside.at >= at);
  const reply = asides.find(({ kind }) => kind === 'reply');
  const wasCorrected =
    note.authorId === note.doneBy &&
    value !== null &&
    value !== valueNow &&
    asides.some(({ kind }) => kind === 'correct');
  const wasSentBack = lastSendBack !== null && lastSendBack.at > at;
  return {
    wasSentBack,
    wasMarkedMissed: wasSentBack && lastSendBack.missedFrom !== undefined,
    correctedTo: wasCorrected ? valueNow : null,
    lastReply: reply ? { authorName: reply.memberName, note: reply.note } : null,
  };
}

/** The notes that the caller may see, newest first. */
export async function listNotes(
  db: Database,
  caller: Caller,
  asked: NotesQuery,
): Promise<List<ListedNote>> {
  let query = selectVisibleNotes(db, caller)
    .select([...OF_ITS_COPY, 'instances.value as valueNow'])
    .orderBy('at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1);
  const memberId = asked.memberId && whoseRows(caller, asked.memberId);
  if (memberId) query = query.where('forMemberId', '=', memberId);
  if (asked.cursor) {
    const [epochMs = 0, sequence] = asked.cursor.split('-').map(Number);
    query = query.where(sql<boolean>`(at, sequence) < (${toInstant(epochMs)}, ${sequence})`);
  }

  const notes = await query.execute();
  const last = notes.length > PAGE_SIZE ? notes[PAGE_SIZE - 1] : undefined;
  return {
    items: notes.slice(0, PAGE_SIZE).map((note) => ({
      ...note,
      ...(isKeptFromOthers(caller, note) ? NOTHING_SINCE : saidSince(note)),
    })),
    next: last ? `${Date.parse(last.at)}-${last.sequence}` : null,
  };
}

export async function readUnseenNotes(db: Database, caller: Caller): Promise<UnseenNotes> {
  const { member, now } = caller;
  const newest = await selectVisibleNotes(db, caller)
    .select(sql<number>`count(*) over ()`.as('count'))
    .where('at', '>=', daysBefore(now, NEW_FOR_DAYS[member.role]))
    .where('sequence', '>', member.notesSeen)
    .where('steps.memberId', '!=', member.id)
    .$if(member.role !== 'manager', (query) => query.where(IS_FOR_COLLEAGUES))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { count: newest?.count ?? 0, newest: newest ?? null };
}

export async function markNotesSeen(
  db: Database,
  { member }: Caller,
  { upToSequence }: SeenNotes,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ notesSeen: sql`greatest(notes_seen, ${upToSequence})` })
    .where('id', '=', member.id)
    .execute();
}

/** The last note on each of the caller's shared tasks, by task id. */
export async function readLastSharedNotes(
  db: Database,
  caller: Caller,
): Promise<Map<string, AssignedTask['lastNote']>> {
  const notes = await selectNotesOf(db, caller)
    .distinctOn('taskDefId')
    .where('at', '>=', daysBefore(caller.now, SHARED_NOTE_DAYS))
    .where(IS_FOR_COLLEAGUES)
    .where('steps.note', 'is not', null)
    .$narrowType<{ note: NotNull }>()
    .orderBy('taskDefId')
    .orderBy('at', 'desc')
    .execute();
  return new Map(
    notes.map(({ taskDefId, authorName, note, at }) => [
      taskDefId,
      { memberName: authorName, note, at },
    ]),
  );
}
