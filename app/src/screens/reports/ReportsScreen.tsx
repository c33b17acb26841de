import { dayRangeSchema } from '@tikir/core/contract/common';
import { quickRanges } from '@tikir/core/reports/quickRanges';
import { useState, type ReactNode } from 'react';
import type { ReportChoice } from '../../components/reports/ReportFilters';
import { TaskReportPage } from '../../components/reports/TaskReportPage';
import { TimeReportPage } from '../../components/reports/TimeReportPage';
import { useWorkspace } from '../../contexts/workspace';

/** Its params may come from an address that someone typed. */
export function ReportsScreen(params: Partial<ReportChoice>): ReactNode {
  const { today } = useWorkspace();
  const [choice, setChoice] = useState<ReportChoice>({
    kind: params.kind === 'time' ? 'time' : 'tasks',
    memberId: params.memberId,
    taskDefId: params.taskDefId,
    list: params.list,
    ...(dayRangeSchema.safeParse(params).data ?? quickRanges(today).thisWeek),
  });
  const Page = choice.kind === 'time' ? TimeReportPage : TaskReportPage;
  return <Page value={choice} onChange={setChoice} />;
}
