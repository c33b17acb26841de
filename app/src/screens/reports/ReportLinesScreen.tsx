import type { TaskLogQuery } from '@tikir/core/contract/taskReport';
import type { PdfDocument } from '@tikir/core/documents/a4Document';
import { describeDays } from '@tikir/core/reports/endedOn';
import { narrowedTo } from '@tikir/core/reports/taskLines';
import { chosenName } from '@tikir/core/reports/taskOverview';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { Screen } from '../../components/frames/Screen';
import { SharePdfButton } from '../../components/reports/SharePdfButton';
import { useTaskLog } from '../../components/reports/useTaskLog';
import { useTaskPdfs } from '../../components/reports/useTaskPdfs';
import { allOf } from '../../hooks/loadable';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useTaskReportQuery } from '../../store/api/reports';

/** The lines behind one figure of the task report. */
export function ReportLinesScreen(params: TaskLogQuery): ReactNode {
  const t = useT();
  const { from, to, endedOn, memberId, taskDefId, list, state } = params;
  const report = { from, to, endedOn, memberId, taskDefId, list };
  const asked = { ...report, state };
  const log = useTaskLog(asked);
  const pdfs = useTaskPdfs(asked);
  const query = allOf({ figures: useTaskReportQuery(report), log: log.query });
  useRefetchOnReturn(query.refetch);

  const figures = query.currentData?.figures;
  if (!figures || !log.lines || !log.cards)
    return (
      <Screen>
        <Waiting query={query} />
      </Screen>
    );

  const isDayNamedBelow = (endedOn ?? from) === to && log.lines[0]?.dueDate === to;
  const about = [
    !isDayNamedBelow && describeDays(t, asked),
    chosenName(figures, asked),
    narrowedTo(asked, log.lines),
  ];
  const header = (
    <Column gap={2}>
      <Text variant="section">
        {state ? `${t(`instances.${state}`)}: ${figures.totals[state]}` : t('reports.taskLines')}
      </Text>
      {about.some(Boolean) && <Text variant="quiet">{about.filter(Boolean).join(' · ')}</Text>}
    </Column>
  );
  const makePdf = (): Promise<PdfDocument> => {
    query.refetch();
    return pdfs.asLog(figures);
  };

  return (
    <ListScreen
      items={log.cards}
      keyOf={({ key }) => String(key)}
      render={(card) => card}
      header={header}
      empty={
        <EmptyState
          icon={ListChecks}
          title={t('reports.noLines')}
          help={t('reports.noLinesHelp')}
        />
      }
      onEndReached={log.readMore}
      footer={log.lines.length > 0 && <SharePdfButton makePdf={makePdf} />}
    />
  );
}
