import type { Time } from '../calendar/workingDay';
import type { Cell } from '../contract/schedule';
import type { Translate } from '../text/translate';

export interface Hours {
  start: Time;
  end: Time;
}

export function runsOvernight({ start, end }: Hours): boolean {
  return end < start;
}

/** "08:00–16:00", "Day off", "On leave" or "Not planned". */
export function describeCell(t: Translate, cell: Cell): string {
  return cell.kind === 'hours' ? `${cell.start}–${cell.end}` : t(`schedule.${cell.kind}`);
}
