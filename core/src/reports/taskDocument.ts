import type { ItemisedTaskReport, TaskReportLine } from '../contract/taskReport';
import type { PdfDocument } from '../documents/a4Document';
import { table, type Cell } from '../documents/table';
import type { Translate } from '../text/translate';
import { formatLineDay } from './formatLineDay';
import { reportDocument, type Subject } from './reportDocument';
import { describeOutcome, STATE_TONES, taskOverview } from './taskOverview';

export function taskDocument(
  t: Translate,
  subject: Subject,
  report: ItemisedTaskReport,
): PdfDocument {
  const columns = [
    { label: t('reports.day'), width: 19 },
    { label: t('tasks.task'), width: 32 },
    { label: t('tasks.state'), width: 18 },
    { label: t('reports.note'), width: 31 },
  ];
  const rowOf = (line: TaskReportLine): Cell[] => [
    { text: formatLineDay(t, line.dueDate) },
    { text: line.title },
    { text: describeOutcome(t, subject.workspace, line), tone: STATE_TONES[line.state] },
    { text: line.note ?? '' },
  ];
  const tables = report.people.map(({ displayName, lines }) =>
    table({ title: displayName, columns, rows: lines.map(rowOf) }),
  );
  return reportDocument(t, subject, taskOverview(t, report), tables);
}
