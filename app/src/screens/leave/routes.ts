import type { ScreenTable } from '../../navigation/screenTable';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { MyLeaveScreen } from './MyLeaveScreen';
import { NewLeaveScreen } from './NewLeaveScreen';

export type LeaveRoutes = { MyLeave: undefined; NewLeave: undefined; LeaveRequests: undefined };

export const leaveScreens: ScreenTable<LeaveRoutes> = {
  MyLeave: { component: MyLeaveScreen, title: 'leave.mine', path: 'my-leave' },
  NewLeave: { component: NewLeaveScreen, title: 'leave.ask', path: 'my-leave/new' },
  LeaveRequests: {
    component: LeaveRequestsScreen,
    title: 'home.leaveRequests',
    path: 'leave-requests',
    managersOnly: true,
  },
};
