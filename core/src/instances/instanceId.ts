// An instance's id is a version 8 UUID that spells out its key:
//
//   pppppptt-tttt-8ttt-8ttt-mmmmmmmmmmmm     p: period, t: task, m: member
//
// So a phone knows tomorrow's ids with no network, and new rows go to the end of the primary key
// however long the history is. The layout is only for making ids: to learn anything of an instance,
// ask its fields.

/** The task and the member each give the last, wholly random, group of their own id. */
export const ID_TAIL_LENGTH = 12;

/** `2027-03-08` is `270308`, week `2027-W10` is `27ee10` and month `2027-03` is `2703ff`. */
function periodDigits(periodKey: string): string {
  return periodKey.slice(2).replaceAll('-', '').replace('W', 'ee').padEnd(6, 'f');
}

/** What the ids of every assignee's instance of this task and period start with. */
export function instanceIdPrefix(taskDefId: string, periodKey: string): string {
  const digits = periodDigits(periodKey) + taskDefId.slice(-ID_TAIL_LENGTH);
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-8${digits.slice(12, 15)}-8${digits.slice(15)}-`;
}

export function instanceId(taskDefId: string, memberId: string, periodKey: string): string {
  return instanceIdPrefix(taskDefId, periodKey) + memberId.slice(-ID_TAIL_LENGTH);
}
