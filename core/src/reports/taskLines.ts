import type { Calendar } from '../calendar/workingDay';
import type { LogLine, TaskReportLine, TaskReportQuery } from '../contract/taskReport';
import { describeAside, describeSendBack } from '../instances/wording';
import { describeAnswer } from '../tasks/describeReading';
import { titleWithTime } from '../tasks/titles';
import { formatList } from '../text/format';
import { formatWhen } from '../text/formatWhen';
import type { Translate } from '../text/translate';
import type { ReportTone } from './overview';
import { STATE_TONES } from './taskOverview';

/** A line in the reader's words. The screen and the PDFs all draw this. */
export interface LineWords {
  /** "21:04", with its day when that is not the due day. With no answer, "due 22:00" or nothing. */
  time: string;
  state: string;
  tone: ReportTone;
  /** "Couldn't do it", or a reading out of range. */
  isProblem: boolean;
  /** "3.5 °C", or "14 °C (0 to 5)". */
  reading: string;
  /** Why it was sent back, and colleagues' reasons, beaten notes and corrections, each with its name. */
  asides: string[];
}

function describeTime(t: Translate, calendar: Calendar, line: TaskReportLine): string {
  const answeredAt = line.doneAt ?? line.unableAt;
  if (answeredAt) return formatWhen(t, calendar, answeredAt, line.dueDate);
  return line.reminderTime ? t('reports.dueAt', { time: line.reminderTime }) : '';
}

export function wordsOfLine(t: Translate, calendar: Calendar, line: TaskReportLine): LineWords {
  const { value, reading, outOfRange, tickedBy } = line;
  const state = t(outOfRange ? 'notes.outOfRange' : `instances.${line.state}`);
  const sentBack = describeSendBack(t, line);
  const said = line.asides
    .filter(({ kind }) => kind !== 'reply')
    .map((aside) => describeAside(t, aside, reading));
  return {
    time: describeTime(t, calendar, line),
    state: tickedBy ? `${state} · ${t('reports.tickedBy', { name: tickedBy })}` : state,
    tone: outOfRange ? 'warning' : STATE_TONES[line.state],
    isProblem: outOfRange || line.state === 'unable',
    reading: describeAnswer(t, { value, reading, note: null }),
    asides: sentBack ? [sentBack, ...said] : said,
  };
}

/** "Deniz and Ece", or "Nobody on shift". */
export function describeWhose(t: Translate, { names, peopleCount }: LogLine): string {
  if (peopleCount === 0) return t('instances.nobodyHasIt');
  const count = peopleCount - names.length;
  return formatList(t, count > 0 ? [...names, t('common.more', { count })] : names);
}

/** The list or the task that some lines were narrowed to. A renamed task goes by its last title. */
export function narrowedTo(asked: TaskReportQuery, lines: LogLine[]): string | undefined {
  const last = lines.at(-1);
  return asked.taskDefId ? last && titleWithTime(last) : (asked.list ?? undefined);
}
