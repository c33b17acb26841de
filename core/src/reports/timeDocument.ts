import type { TimeReport } from '../contract/timeReport';
import type { PdfDocument } from '../documents/a4Document';
import { table, type TableCell } from '../documents/table';
import { formatDuration } from '../text/format';
import type { Translate } from '../text/translate';
import { checkTimeLines } from './lineLimit';
import { reportDocument, type Subject } from './reportDocument';
import { timeLines, type TimeLine } from './timeLines';
import { markedName, timeOverview } from './timeOverview';

export function timeDocument(t: Translate, subject: Subject, report: TimeReport): PdfDocument {
  checkTimeLines(report);
  const columns = [
    { label: t('reports.day'), width: 19 },
    { label: t('reports.inAndOut'), width: 15 },
    { label: t('shifts.worked'), width: 14, isFigure: true },
    { label: t('shifts.breaks'), width: 14, isFigure: true },
    { label: t('reports.note'), width: 38 },
  ];
  const rowOf = ({ when, times, minutes, note, tone }: TimeLine): TableCell[] => [
    { text: when },
    { text: times.join('\n') },
    { text: minutes ? formatDuration(t, minutes.workedMin) : '' },
    { text: minutes ? formatDuration(t, minutes.breakMin) : '' },
    { text: note, tone },
  ];
  const tables = report.people.map((person) =>
    table({ title: markedName(t, person), columns, rows: timeLines(t, person).map(rowOf) }),
  );
  return reportDocument(t, subject, timeOverview(t, report), tables);
}
