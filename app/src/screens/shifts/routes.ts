import type { DayRange } from '@tikir/core/calendar/days';
import type { BoardStatus } from '@tikir/core/contract/board';
import type { ScreenTable } from '../screenTable';
import { BoardGroupScreen } from './BoardGroupScreen';
import { CorrectShiftScreen } from './CorrectShiftScreen';
import { NewShiftScreen, type KnownShift } from './NewShiftScreen';
import { ShiftScreen } from './ShiftScreen';
import { ShiftsToReviewScreen } from './ShiftsToReviewScreen';
import { TimesheetScreen } from './TimesheetScreen';

export type ShiftRoutes = {
  BoardGroup: { status: BoardStatus };
  Timesheet: Partial<DayRange> & { memberId: string };
  ShiftsToReview: undefined;
  NewShift: KnownShift | undefined;
  Shift: { id: string };
  CorrectShift: { id: string };
};

export const shiftScreens: ScreenTable<ShiftRoutes> = {
  BoardGroup: {
    component: BoardGroupScreen,
    title: 'shifts.board',
    path: 'board/:status',
    managersOnly: true,
  },
  Timesheet: {
    component: TimesheetScreen,
    title: 'shifts.hours',
    path: 'time/:memberId',
    managersOnly: true,
  },
  ShiftsToReview: {
    component: ShiftsToReviewScreen,
    title: 'shifts.needsReview',
    path: 'shifts/to-review',
    managersOnly: true,
  },
  NewShift: {
    component: NewShiftScreen,
    title: 'shifts.add',
    path: 'shifts/new',
    managersOnly: true,
  },
  Shift: { component: ShiftScreen, title: 'shifts.shift', path: 'shifts/:id' },
  CorrectShift: {
    component: CorrectShiftScreen,
    title: 'shifts.correct',
    path: 'shifts/:id/correct',
    managersOnly: true,
  },
};
