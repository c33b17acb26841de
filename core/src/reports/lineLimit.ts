import { sumOf } from '../collections';
import { Refusal } from '../contract/refusal';
import type { TaskReport } from '../contract/taskReport';
import type { TimeReport } from '../contract/timeReport';
import { LIMITS } from '../limits';
import { countTimeLines } from './countRange';
import { countAll } from './taskOverview';

export function checkLines(count: number): void {
  if (count > LIMITS.pdfLines) throw new Refusal('too_many_lines');
}

export function checkTaskLines({ people }: TaskReport): void {
  checkLines(sumOf(people, countAll));
}

export function checkTimeLines({ people }: TimeReport): void {
  checkLines(sumOf(people, countTimeLines));
}
