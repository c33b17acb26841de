import type { ReportChoice } from '../../components/reports/ReportFilters';
import type { ScreenTable } from '../../navigation/screenTable';
import { ReportsScreen } from './ReportsScreen';

export type ReportRoutes = { Reports: Partial<ReportChoice> | undefined };

export const reportScreens: ScreenTable<ReportRoutes> = {
  Reports: {
    component: ReportsScreen,
    title: 'reports.title',
    path: 'reports',
    managersOnly: true,
  },
};
