/** Where a provider's web page hands its answer to the app: in a browser, and on Android. */
export const RETURN_ADDRESSES = { web: '/app/welcome', android: 'tikir://signed-in' } as const;
export type WebSignInPlatform = keyof typeof RETURN_ADDRESSES;

/** Apple posts its answer as a form, which only a server can take. This route passes it on. */
export function appleReturnPath(platform: WebSignInPlatform): string {
  return `/auth/apple/return/${platform}`;
}

/**
 * A web flow's token travels in an address, where browser history or another app could read it.
 * So its nonce is this prefix and the SHA-256 of a secret, without which the server refuses it.
 */
export const HASHED_NONCE_PREFIX = 'sha256.';
