import type { ScreenTable } from '../screenTable';
import { AddFromBranchScreen } from './AddFromBranchScreen';

export type BranchRoutes = { AddFromBranch: undefined };

export const branchScreens: ScreenTable<BranchRoutes> = {
  AddFromBranch: {
    component: AddFromBranchScreen,
    title: 'branches.addFrom',
    path: 'branches/people',
    managersOnly: true,
  },
};
