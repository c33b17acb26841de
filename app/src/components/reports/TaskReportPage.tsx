import type { TaskReport } from '@tikir/core/contract/taskReport';
import { checkTaskLines } from '@tikir/core/reports/lineLimit';
import { taskDocument } from '@tikir/core/reports/taskDocument';
import { taskOverview } from '@tikir/core/reports/taskOverview';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import {
  useItemisedTaskReportQuery,
  useTaskReportForPdfMutation,
  useTaskReportQuery,
} from '../../services/api/reports';
import { Waiting } from '../common/Waiting';
import { OutcomesChart } from './OutcomesChart';
import type { ReportChoice } from './ReportFilters';
import { ReportPage, type ReportContent } from './ReportPage';
import { TaskLineCard } from './TaskLineCard';

export function TaskReportPage(choice: Binding<ReportChoice>): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const { from, to, memberId } = choice.value;
  const asked = { from, to, memberId };
  // Asked for apart, so that the figures show even when there are too many lines to list.
  const figures = useTaskReportQuery(asked);
  const itemised = useItemisedTaskReportQuery(asked, { skip: !memberId });
  const [readForPdf] = useTaskReportForPdfMutation();

  const refetch = (): void => {
    void figures.refetch();
    if (memberId) void itemised.refetch();
  };
  const lines = itemised.currentData?.people[0]?.lines;
  const contentOf = (report: TaskReport): ReportContent => ({
    overview: taskOverview(t, report),
    chart: <OutcomesChart totals={report.totals} />,
    linesTitle: t('reports.taskLines'),
    lines: lines?.map((line) => <TaskLineCard key={line.id} line={line} />) ?? [
      <Waiting key="waiting" query={itemised} />,
    ],
    makePdf: async () => {
      checkTaskLines(report);
      // The screen must not go on showing older figures than the PDF.
      refetch();
      return taskDocument(t, { ...asked, workspace }, await readForPdf(asked).unwrap());
    },
  });
  return <ReportPage choice={choice} query={{ ...figures, refetch }} contentOf={contentOf} />;
}
