import { useNavigation } from '@react-navigation/native';
import type { TaskReport } from '@tikir/core/contract/taskReport';
import { taskOverview } from '@tikir/core/reports/taskOverview';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTaskReportQuery } from '../../store/api/reports';
import { Waiting } from '../common/Waiting';
import { OutcomesChart } from './OutcomesChart';
import type { ReportChoice } from './ReportFilters';
import { ReportPage, type ReportContent } from './ReportPage';
import { useTaskLog } from './useTaskLog';
import { useTaskPdfs } from './useTaskPdfs';

export function TaskReportPage(choice: Binding<ReportChoice>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const { from, to, memberId, taskDefId, list } = choice.value;
  const asked = { from, to, memberId, taskDefId, list };
  const isLog = Boolean(taskDefId || list);
  const hasLines = isLog || Boolean(memberId);

  const figures = useTaskReportQuery(asked);
  const log = useTaskLog(asked, { skip: !hasLines });
  const pdfs = useTaskPdfs(asked);
  const refetch = (): void => {
    void figures.refetch();
    if (hasLines) log.query.refetch();
  };

  const contentOf = (report: TaskReport): ReportContent => ({
    overview: taskOverview(t, workspace, report),
    chart: !isLog && <OutcomesChart totals={report.totals} />,
    lines: hasLines
      ? {
          title: t('reports.taskLines'),
          cards: log.cards ?? [<Waiting key="waiting" query={log.query} />],
          readMore: log.readMore,
        }
      : null,
    openFigure: (state, whose = memberId) =>
      navigation.navigate('ReportLines', { ...asked, state, memberId: whose }),
    makePdf: () => {
      // The screen must not go on showing older figures than the PDF.
      refetch();
      return isLog ? pdfs.asLog(report) : pdfs.byPerson(report);
    },
  });

  return <ReportPage choice={choice} query={{ ...figures, refetch }} contentOf={contentOf} />;
}
