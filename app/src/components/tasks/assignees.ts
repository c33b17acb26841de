import type { Member } from '@tikir/core/contract/members';
import { formatList } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';

/** A task's active assignees, in the team's order. */
export function assigneesOf(
  { assigneeIds }: { assigneeIds: string[] },
  members: Member[],
): Member[] {
  const ids = new Set(assigneeIds);
  return members.filter(({ id, active }) => active && ids.has(id));
}

export function namesOf(t: Translate, people: { displayName: string }[], most = 5): string {
  return formatList(
    t,
    people.map(({ displayName }) => displayName),
    most,
  );
}
