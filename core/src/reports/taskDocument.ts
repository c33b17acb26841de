import { sumOf } from '../collections';
import type { List } from '../contract/common';
import { Refusal } from '../contract/refusal';
import type {
  ItemisedTaskReport,
  LogLine,
  TaskLogQuery,
  TaskReportLine,
} from '../contract/taskReport';
import type { PdfDocument } from '../documents/a4Document';
import type { Html } from '../documents/html';
import { table, type TableCell, type TableColumn } from '../documents/table';
import { titlesAtSeveralTimes, titleWithTime } from '../tasks/titles';
import type { Translate } from '../text/translate';
import { formatLineDay } from './formatLineDay';
import { reportDocument, type Subject } from './reportDocument';
import { describeWhose, narrowedTo, wordsOfLine, type LineWords } from './taskLines';
import { countStates, statesShown, taskFigures, taskOverview } from './taskOverview';

interface LineColumn<Line> extends TableColumn {
  cellOf: (line: Line, words: LineWords) => TableCell;
}

/** Where the lines of a table differ from a person's own. */
interface Layout<Line> {
  title: string;
  /** The title already names the one task. */
  isOneTask?: boolean;
  whoOf?: (line: Line) => string;
}

function columnsOf<Line extends TaskReportLine>(
  t: Translate,
  lines: Line[],
  { isOneTask, whoOf }: Layout<Line>,
): LineColumn<Line>[] {
  const repeated = titlesAtSeveralTimes(lines);
  const possible: (LineColumn<Line> | false | undefined)[] = [
    {
      label: t('reports.day'),
      width: 19,
      cellOf: ({ dueDate }) => ({ text: formatLineDay(t, dueDate) }),
    },
    { label: t('reports.timeOfDay'), width: 14, cellOf: (_line, { time }) => ({ text: time }) },
    !isOneTask && {
      label: t('instances.task'),
      width: 27,
      cellOf: (line) => ({ text: repeated.has(line.title) ? titleWithTime(line) : line.title }),
    },
    whoOf && { label: t('reports.who'), width: 23, cellOf: (line) => ({ text: whoOf(line) }) },
    {
      label: t('instances.state'),
      width: 16,
      cellOf: (_line, { state, tone, isProblem }) => ({ text: state, tone, isMarked: isProblem }),
    },
    lines.some(({ value }) => value !== null) && {
      label: t('reports.reading'),
      width: 16,
      cellOf: ({ outOfRange }, { reading }) => ({ text: reading, isMarked: outOfRange }),
    },
    {
      label: t('reports.note'),
      width: 28,
      cellOf: ({ note }, { asides }) => ({ text: [note, ...asides].filter(Boolean).join('\n') }),
    },
  ];
  const columns = possible.flatMap((column) => column || []);
  const whole = sumOf(columns, ({ width }) => width);
  return columns.map((column) => ({ ...column, width: (100 * column.width) / whole }));
}

function linesTable<Line extends TaskReportLine>(
  t: Translate,
  { workspace }: Subject,
  lines: Line[],
  layout: Layout<Line>,
): Html {
  const columns = columnsOf(t, lines, layout);
  const rows = lines.map((line) => {
    const words = wordsOfLine(t, workspace, line);
    return columns.map(({ cellOf }) => cellOf(line, words));
  });
  return table({ title: layout.title, columns, rows });
}

/** Everyone's figures, and then each person's lines. */
export function taskDocument(
  t: Translate,
  subject: Subject,
  report: ItemisedTaskReport,
): PdfDocument {
  const tables = report.people.map(({ displayName, lines }) =>
    linesTable(t, subject, lines, { title: displayName }),
  );
  return reportDocument(t, subject, taskOverview(t, subject.workspace, report), tables);
}

/** One run of lines, with a shared task once, under the figures that they add up to. */
export function logDocument(
  t: Translate,
  subject: Subject & TaskLogQuery,
  { items: lines, next }: List<LogLine>,
): PdfDocument {
  if (next) throw new Refusal('too_many_lines');
  const topic = narrowedTo(subject, lines);
  const counts = countStates(lines);
  const states = subject.state ? [subject.state] : statesShown(subject.workspace, [counts]);
  const totals = taskFigures(t, states, counts);
  const log = linesTable(t, subject, lines, {
    title: topic ?? t('reports.taskLines'),
    isOneTask: Boolean(subject.taskDefId) && lines.every(({ title }) => title === lines[0]?.title),
    whoOf: (line) => describeWhose(t, line),
  });
  const overview = { title: t('reports.tasks'), totals, people: [], remark: null, whyEmpty: null };
  return reportDocument(t, { ...subject, topic }, overview, [log]);
}
