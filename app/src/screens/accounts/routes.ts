import type { ScreenTable } from '../screenTable';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInDetailsScreen } from './SignInDetailsScreen';

export type AccountRoutes = {
  DeleteAccount: undefined;
  ChangePassword: undefined;
  ResetPassword: { id: string };
  SignInDetails: { id: string };
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  DeleteAccount: {
    component: DeleteAccountScreen,
    title: 'branches.deleteAccount',
    path: 'delete-account',
  },
  ChangePassword: {
    component: ChangePasswordScreen,
    title: 'accounts.changePassword',
    path: 'password',
  },
  ResetPassword: {
    component: ResetPasswordScreen,
    title: 'members.resetPassword',
    path: 'team/:id/password',
    managersOnly: true,
  },
  SignInDetails: {
    component: SignInDetailsScreen,
    title: 'members.signInDetails',
    path: 'team/:id/sign-in',
    managersOnly: true,
  },
};
