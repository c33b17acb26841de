import type { ProviderFlows } from '@tikir/app/src/services/device/device';
import { PROVIDER_TOKENS } from '../logins';

/** Each button signs in at once, with a token that only the dev server accepts. */
export const fakeProviders: ProviderFlows = {
  google: () => Promise.resolve({ identityToken: PROVIDER_TOKENS.google }),
  apple: () => Promise.resolve({ identityToken: PROVIDER_TOKENS.apple }),
};
