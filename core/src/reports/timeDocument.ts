import type { TimeReport, TimeReportDay } from '../contract/timeReport';
import type { PdfDocument } from '../documents/a4Document';
import { table, type Cell } from '../documents/table';
import { describeFlags, toneOfFlags } from '../shifts/flags';
import { formatDuration } from '../text/format';
import type { Translate } from '../text/translate';
import { formatLineDay } from './formatLineDay';
import { checkTimeLines } from './lineLimit';
import { reportDocument, type Subject } from './reportDocument';
import { formatInAndOut, timeOverview } from './timeOverview';

export function timeDocument(t: Translate, subject: Subject, report: TimeReport): PdfDocument {
  checkTimeLines(report);
  const columns = [
    { label: t('reports.day'), width: 19 },
    { label: t('reports.inAndOut'), width: 15 },
    { label: t('shifts.worked'), width: 14, isFigure: true },
    { label: t('shifts.breaks'), width: 14, isFigure: true },
    { label: t('reports.note'), width: 38 },
  ];
  const rowOf = (day: TimeReportDay): Cell[] => [
    { text: formatLineDay(t, day.date) },
    { text: formatInAndOut(day) },
    { text: formatDuration(t, day.workedMin) },
    { text: formatDuration(t, day.breakMin) },
    { text: describeFlags(t, day), tone: toneOfFlags(day) },
  ];
  const tables = report.people.flatMap(({ displayName, days }) =>
    table({ title: displayName, columns, rows: days.map(rowOf) }),
  );
  return reportDocument(t, subject, timeOverview(t, report), tables);
}
