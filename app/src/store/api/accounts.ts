import type {
  Account,
  AccountChanges,
  PasswordChange,
  SignInOptions,
} from '@tikir/core/contract/accounts';
import { api, creating, reading, writing, type Creation } from './api';

export const { useSignInOptionsQuery, useChangeAccountMutation, useChangePasswordMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      signInOptions: build.query<SignInOptions, void>(reading(() => ({ url: '/auth/options' }))),
      changeAccount: build.mutation<Account, AccountChanges>(
        writing((body) => ({ method: 'PATCH', url: '/me', body })),
      ),
      changePassword: build.mutation<object, Creation<PasswordChange>>(creating('/me/password')),
    }),
  });
