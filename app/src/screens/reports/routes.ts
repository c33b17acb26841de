import type { TaskLogQuery } from '@tikir/core/contract/taskReport';
import type { ReportChoice } from '../../components/reports/ReportFilters';
import type { ScreenTable } from '../screenTable';
import { ReportLinesScreen } from './ReportLinesScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportRoutes = {
  Reports: Partial<ReportChoice> | undefined;
  ReportLines: TaskLogQuery;
};

export const reportScreens: ScreenTable<ReportRoutes> = {
  Reports: {
    component: ReportsScreen,
    title: 'reports.title',
    path: 'reports',
    managersOnly: true,
  },
  ReportLines: {
    component: ReportLinesScreen,
    title: 'reports.tasks',
    path: 'reports/lines',
    managersOnly: true,
  },
};
