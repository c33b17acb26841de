import type { ScreenTable } from '../../navigation/screenTable';

export type ShiftRoutes = Record<never, never>;

export const shiftScreens: ScreenTable<ShiftRoutes> = {};
