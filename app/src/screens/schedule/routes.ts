import type { ScreenTable } from '../screenTable';
import { ScheduleScreen } from './ScheduleScreen';

export type ScheduleRoutes = { Schedule: undefined };

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  Schedule: { component: ScheduleScreen, title: 'schedule.title', path: 'schedule' },
};
