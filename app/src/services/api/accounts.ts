import type { Account, AccountChanges, SignInOptions } from '@tikir/core/contract/accounts';
import { api, reading, writing } from './api';

export const { useSignInOptionsQuery, useChangeAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query<SignInOptions, void>(reading(() => ({ url: '/auth/options' }))),
    changeAccount: build.mutation<Account, AccountChanges>(
      writing((body) => ({ method: 'PATCH', url: '/me', body })),
    ),
  }),
});
