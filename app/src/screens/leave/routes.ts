import type { ScreenTable } from '../screenTable';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { MyLeaveScreen } from './MyLeaveScreen';
import { NewLeaveScreen } from './NewLeaveScreen';
import { RecordLeaveScreen } from './RecordLeaveScreen';

export type LeaveRoutes = {
  MyLeave: undefined;
  NewLeave: undefined;
  LeaveRequests: undefined;
  RecordLeave: undefined;
};

export const leaveScreens: ScreenTable<LeaveRoutes> = {
  MyLeave: { component: MyLeaveScreen, title: 'leave.mine', path: 'my-leave' },
  NewLeave: { component: NewLeaveScreen, title: 'leave.ask', path: 'my-leave/new' },
  RecordLeave: {
    component: RecordLeaveScreen,
    title: 'leave.record',
    path: 'leave-requests/new',
    managersOnly: true,
  },
  LeaveRequests: {
    component: LeaveRequestsScreen,
    title: 'home.leaveRequests',
    path: 'leave-requests',
    managersOnly: true,
  },
};
