import type { ScreenTable } from '../../navigation/screenTable';
import { ReportsScreen } from './ReportsScreen';

export type ReportRoutes = { Reports: undefined };

export const reportScreens: ScreenTable<ReportRoutes> = {
  Reports: {
    component: ReportsScreen,
    title: 'reports.title',
    path: 'reports',
    managersOnly: true,
  },
};
