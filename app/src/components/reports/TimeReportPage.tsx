import type { TimeReport } from '@tikir/core/contract/timeReport';
import { timeDocument } from '@tikir/core/reports/timeDocument';
import { timeLines } from '@tikir/core/reports/timeLines';
import { markedName, timeOverview } from '@tikir/core/reports/timeOverview';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTimeReportQuery } from '../../store/api/reports';
import { HoursChart } from './HoursChart';
import type { ReportChoice } from './ReportFilters';
import { ReportPage, type ReportContent } from './ReportPage';
import { TimeLineCard } from './TimeLineCard';

export function TimeReportPage(choice: Binding<ReportChoice>): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const { from, to, memberId } = choice.value;
  const asked = { from, to, memberId };
  const query = useTimeReportQuery(asked);

  const contentOf = (report: TimeReport): ReportContent => {
    const person = report.people.find((one) => one.memberId === memberId);
    const subject = { from, to, workspace, person: person && markedName(t, person) };
    return {
      overview: timeOverview(t, report),
      chart: <HoursChart range={asked} report={report} />,
      lines: person
        ? {
            title: t('reports.timeLines'),
            cards: timeLines(t, person).map((line) => <TimeLineCard key={line.key} line={line} />),
          }
        : null,
      makePdf: async () => timeDocument(t, subject, await query.refetch().unwrap()),
    };
  };
  return <ReportPage choice={choice} query={query} contentOf={contentOf} />;
}
