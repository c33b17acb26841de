import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SignInParams } from '../links/signInLink';
import { accountScreens, type AccountRoutes } from '../screens/accounts/routes';
import { announcementScreens, type AnnouncementRoutes } from '../screens/announcements/routes';
import { branchScreens, type BranchRoutes } from '../screens/branches/routes';
import { instanceScreens, type InstanceRoutes } from '../screens/instances/routes';
import { leaveScreens, type LeaveRoutes } from '../screens/leave/routes';
import { libraryScreens, type LibraryRoutes } from '../screens/library/routes';
import { memberScreens, type MemberRoutes } from '../screens/members/routes';
import { noteScreens, type NoteRoutes } from '../screens/notes/routes';
import { reminderScreens, type ReminderRoutes } from '../screens/reminders/routes';
import { reportScreens, type ReportRoutes } from '../screens/reports/routes';
import { scheduleScreens, type ScheduleRoutes } from '../screens/schedule/routes';
import type { ScreenEntry } from '../screens/screenTable';
import { shiftScreens, type ShiftRoutes } from '../screens/shifts/routes';
import { taskScreens, type TaskRoutes } from '../screens/tasks/routes';
import { workspaceScreens, type WorkspaceRoutes } from '../screens/workspaces/routes';

export type TabRoutes = Record<'Home' | 'Time' | 'Team' | 'Leave' | 'More', undefined> & {
  /** A manager's tab can be narrowed to one list. Tasks with none are in `''`. */
  Tasks: { list?: string } | undefined;
};

type EntranceRoutes = Record<'Welcome' | 'Workspaces', undefined> & {
  StaffSignIn: SignInParams | undefined;
};

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & EntranceRoutes &
  AccountRoutes &
  AnnouncementRoutes &
  BranchRoutes &
  InstanceRoutes &
  LeaveRoutes &
  LibraryRoutes &
  NoteRoutes &
  ReminderRoutes &
  ReportRoutes &
  ScheduleRoutes &
  ShiftRoutes &
  TaskRoutes &
  MemberRoutes &
  WorkspaceRoutes;

declare global {
  // React Navigation reads the types of its routes here.
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** The screens that open over the tabs. */
export const STACKED_SCREENS = {
  ...accountScreens,
  ...announcementScreens,
  ...branchScreens,
  ...instanceScreens,
  ...leaveScreens,
  ...libraryScreens,
  ...noteScreens,
  ...reminderScreens,
  ...reportScreens,
  ...scheduleScreens,
  ...shiftScreens,
  ...taskScreens,
  ...memberScreens,
  ...workspaceScreens,
} as Record<string, ScreenEntry<never>> as Record<string, ScreenEntry<object>>;
