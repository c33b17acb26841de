import type { ScreenTable } from '../../navigation/screenTable';
import { ChangePasswordScreen } from '../accounts/ChangePasswordScreen';
import { ResetPasswordScreen } from '../accounts/ResetPasswordScreen';
import { SignInDetailsScreen } from '../accounts/SignInDetailsScreen';
import { AddFromBranchScreen } from './AddFromBranchScreen';

export type BranchRoutes = {
  AddFromBranch: undefined;
  ChangePassword: undefined;
  ResetPassword: { id: string };
  SignInDetails: { id: string };
};

export const branchScreens: ScreenTable<BranchRoutes> = {
  AddFromBranch: {
    component: AddFromBranchScreen,
    title: 'branches.addFrom',
    path: 'branches/people',
    managersOnly: true,
  },
  ChangePassword: {
    component: ChangePasswordScreen,
    title: 'accounts.changePassword',
    path: 'password',
  },
  ResetPassword: {
    component: ResetPasswordScreen,
    title: 'team.resetPassword',
    path: 'team/:id/password',
    managersOnly: true,
  },
  SignInDetails: {
    component: SignInDetailsScreen,
    title: 'team.signInDetails',
    path: 'team/:id/sign-in',
    managersOnly: true,
  },
};
