import type { ProviderSignIn } from '@tikir/core/contract/accounts';
import {
  appleReturnPath,
  HASHED_NONCE_PREFIX,
  RETURN_ADDRESSES,
  type WebSignInPlatform,
} from '@tikir/core/contract/webSignIn';
import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { serverUrl } from './serverUrl';

// Signing in on a provider's own web page, where the platform has no library of theirs.

type Flow = () => Promise<ProviderSignIn | null>;

interface Page extends AuthRequestConfig {
  authorizationEndpoint: string;
  /** Where the answer reaches the app, which for Apple is one step past `redirectUri`. */
  returnUrl: string;
}

interface Nonce {
  secret: string;
  hashed: string;
}

const RETURN_URLS = { ...RETURN_ADDRESSES, web: serverUrl + RETURN_ADDRESSES.web };
const BACKED_OUT = ['access_denied', 'user_cancelled_authorize'];

async function newNonce(): Promise<Nonce> {
  const secret = randomUUID();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
  return { secret, hashed: HASHED_NONCE_PREFIX + hash };
}

async function signInOn(page: Page, nonce: Nonce): Promise<ProviderSignIn | null> {
  const request = new AuthRequest({
    ...page,
    state: randomUUID(),
    // The identity token comes with the answer, so the app exchanges no code.
    usePKCE: false,
    extraParams: { ...page.extraParams, nonce: nonce.hashed },
  });
  const visit = await openAuthSessionAsync(await request.makeAuthUrlAsync(page), page.returnUrl);
  if (visit.type !== 'success') return null;

  // An answer whose `state` is not this request's counts as an error.
  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === 'error' && BACKED_OUT.includes(answer.error?.code ?? '')) return null;
  if (answer.type !== 'success' || !answer.params.id_token) {
    const code = answer.type === 'error' ? answer.error?.code : 'no_token';
    throw Object.assign(new Error('The answer holds no identity token for this request'), { code });
  }
  const { id_token: identityToken, code: authorizationCode, name } = answer.params;
  return {
    identityToken,
    name,
    nonce: nonce.secret,
    authorizationCode,
    redirectUri: page.redirectUri,
  };
}

function flowOn(page: Page): Flow {
  // Made ahead, because a browser blocks a window that does not open straight after the tap.
  let nextNonce = newNonce();
  return async () => {
    const nonce = await nextNonce;
    nextNonce = newNonce();
    return signInOn(page, nonce);
  };
}

export function googlePageFlow(clientId: string): Flow {
  return flowOn({
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    clientId,
    responseType: 'id_token',
    scopes: ['openid', 'profile'],
    // Or the next person at a shared computer would be let in as the last one, unasked.
    prompt: Prompt.SelectAccount,
    redirectUri: RETURN_URLS.web,
    returnUrl: RETURN_URLS.web,
  });
}

export function applePageFlow(servicesId: string, platform: WebSignInPlatform): Flow {
  return flowOn({
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    clientId: servicesId,
    // Apple gives a token only beside a code, and a name only in a posted form.
    responseType: 'code id_token',
    scopes: ['name'],
    extraParams: { response_mode: 'form_post' },
    redirectUri: serverUrl + appleReturnPath(platform),
    returnUrl: RETURN_URLS[platform],
  });
}
