import type { ScreenTable } from '../../navigation/screenTable';
import { MyLeaveScreen } from './MyLeaveScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';

export type LeaveRoutes = { MyLeave: undefined; LeaveRequests: undefined };

export const leaveScreens: ScreenTable<LeaveRoutes> = {
  MyLeave: { component: MyLeaveScreen, title: 'leave.title', path: 'my-leave' },
  LeaveRequests: {
    component: LeaveRequestsScreen,
    title: 'home.leaveRequests',
    path: 'leave-requests',
    managersOnly: true,
  },
};
