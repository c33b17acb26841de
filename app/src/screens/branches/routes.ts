import type { ScreenTable } from '../../navigation/screenTable';

export type BranchRoutes = Record<never, never>;

export const branchScreens: ScreenTable<BranchRoutes> = {};
