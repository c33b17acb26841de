import { addDays } from '@tikir/core/calendar/days';
import { groupBy, unique } from '@tikir/core/collections';
import type { AssignedTask } from '@tikir/core/contract/agenda';
import { dayAfterPeriod } from '@tikir/core/tasks/periods';
import type { NotNull } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { readLastSharedNotes } from '../notes/listNotes';
import { liveTasks } from '../tasks/queries';

const RECENT_NOTES = 3;
const RECENT_NOTE_DAYS = 35;

/** The person's own notes on their ticks, newest first. */
function readOwnNotes(
  db: Database,
  { member, today }: Caller,
): Promise<{ taskDefId: string; note: string }[]> {
  return db
    .selectFrom('instances')
    .select(['taskDefId', 'note'])
    .where('memberId', '=', member.id)
    .where('periodEnd', '>=', addDays(today, -RECENT_NOTE_DAYS))
    .where('doneBy', '=', member.id)
    .where('note', 'is not', null)
    .$narrowType<{ note: NotNull }>()
    .orderBy('doneAt', 'desc')
    .execute();
}

export async function readAssignedTasks(db: Database, caller: Caller): Promise<AssignedTask[]> {
  const { workspace, member, today } = caller;
  const [tasks, ownNotes, lastNotes] = await Promise.all([
    liveTasks(db, workspace.id)
      .innerJoin('liveAssignments', 'taskDefId', 'taskDefs.id')
      .selectAll('taskDefs')
      .where('memberId', '=', member.id)
      .orderBy('taskDefs.position')
      .execute(),
    readOwnNotes(db, caller),
    readLastSharedNotes(db, caller),
  ]);

  const notesByTask = groupBy(ownNotes, ({ taskDefId }) => taskDefId);
  return tasks.map((task) => {
    const written = notesByTask.get(task.id)?.map(({ note }) => note) ?? [];
    // An earlier reading is never a one-tap answer, not even one that was written as a note.
    const isReading = (note: string): boolean =>
      Boolean(task.reading || task.noteRequired) && /\d/.test(note);
    return {
      ...task,
      firstDue: dayAfterPeriod(task, today),
      recentNotes: unique(written)
        .filter((note) => !isReading(note))
        .slice(0, RECENT_NOTES),
      lastNote: task.completion === 'anyone' ? (lastNotes.get(task.id) ?? null) : null,
    };
  });
}
