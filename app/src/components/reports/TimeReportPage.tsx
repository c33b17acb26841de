import type { TimeReport } from '@tikir/core/contract/timeReport';
import { timeDocument } from '@tikir/core/reports/timeDocument';
import { timeOverview } from '@tikir/core/reports/timeOverview';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTimeReportQuery } from '../../services/api/reports';
import { HoursChart } from './HoursChart';
import type { ReportChoice } from './ReportFilters';
import { ReportPage, type ReportContent } from './ReportPage';
import { TimeLineCard } from './TimeLineCard';

export function TimeReportPage(choice: Binding<ReportChoice>): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const { from, to, memberId } = choice.value;
  const asked = { from, to, memberId };

  const contentOf = (report: TimeReport): ReportContent => {
    const days = report.people.find((person) => person.memberId === memberId)?.days ?? [];
    return {
      overview: timeOverview(t, report),
      chart: <HoursChart range={asked} report={report} />,
      linesTitle: t('reports.timeLines'),
      lines: days.map((day) => <TimeLineCard key={day.date} day={day} />),
      makePdf: () => timeDocument(t, { ...asked, workspace }, report),
    };
  };
  return <ReportPage choice={choice} query={useTimeReportQuery(asked)} contentOf={contentOf} />;
}
