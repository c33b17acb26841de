import { createHash } from 'node:crypto';
import type { Instant } from '@tikir/core/calendar/instants';
import { PROVIDERS, type Provider, type ProviderSignIn } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { HASHED_NONCE_PREFIX } from '@tikir/core/contract/webSignIn';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

interface Identity {
  subject: string;
  name: string | null;
  /** Which of our client ids the token was issued to. */
  clientId: string;
}

export interface IdentityGateway {
  /** The providers that are switched on. */
  providers: Provider[];
  /** Who the token stands for. Refuses a token that the provider did not issue to our app. */
  verify(provider: Provider, signIn: ProviderSignIn, now: Instant): Promise<Identity>;
}

const ISSUERS: Record<Provider, string[]> = {
  google: ['https://accounts.google.com', 'accounts.google.com'],
  apple: ['https://appleid.apple.com'],
};

const KEY_ADDRESSES: Record<Provider, string> = {
  google: 'https://www.googleapis.com/oauth2/v3/certs',
  apple: 'https://appleid.apple.com/auth/keys',
};

// The other errors of jose are about the token. These mean that the keys could not be read.
const KEYS_UNREADABLE = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

function refuse(error: unknown): never {
  const isBadToken = error instanceof errors.JOSEError && !KEYS_UNREADABLE.includes(error.code);
  throw new Refusal(isBadToken ? 'identity_rejected' : 'provider_unreachable');
}

function nonceHolds(claim: unknown, nonce: ProviderSignIn['nonce']): boolean {
  if (String(claim).startsWith(HASHED_NONCE_PREFIX)) {
    const hash = createHash('sha256').update(nonce ?? '');
    return claim === HASHED_NONCE_PREFIX + hash.digest('hex');
  }
  // Google's phone library takes no nonce from the app, though it may put in one of its own.
  return !nonce || claim === nonce;
}

/** A provider with no audience is switched off. */
export function createIdentityGateway(
  audiences: Record<Provider, string[]>,
  keyAddresses = KEY_ADDRESSES,
): IdentityGateway {
  const keys = {
    google: createRemoteJWKSet(new URL(keyAddresses.google)),
    apple: createRemoteJWKSet(new URL(keyAddresses.apple)),
  };
  const providers = PROVIDERS.filter((provider) => audiences[provider].length > 0);
  return {
    providers,
    verify: async (provider, { identityToken, nonce }, now) => {
      if (!providers.includes(provider)) throw new Refusal('provider_off');
      const { payload } = await jwtVerify(identityToken, keys[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: audiences[provider],
        requiredClaims: ['exp'],
        currentDate: new Date(now),
      }).catch(refuse);
      if (!payload.sub || !nonceHolds(payload.nonce, nonce)) throw new Refusal('identity_rejected');
      const name = typeof payload.name === 'string' ? payload.name : null;
      return { subject: payload.sub, name, clientId: String(payload.aud) };
    },
  };
}
