import type { KeyObject } from 'node:crypto';
import type { Instant } from '@tikir/core/calendar/instants';
import { SignJWT } from 'jose';
import { z } from 'zod';

/** What Apple gives the app beside an identity token. It works once, for five minutes. */
interface AppleCode {
  clientId: string;
  code: string;
  /** Only a sign-in on Apple's web page has one. */
  redirectUri?: string | null;
}

/** Both calls reject if Apple refuses, or doesn't answer in time. */
export interface AppleGateway {
  /** Resolves to a refresh token, which is good for as long as the person uses the app. */
  redeem(code: AppleCode, now: Instant): Promise<string>;
  revoke(token: { clientId: string; token: string }, now: Instant): Promise<void>;
}

export interface AppleSettings {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  apiRoot?: string;
  timeoutMs?: number;
}

const APPLE = 'https://appleid.apple.com';
const SECRET_SECONDS = 300;

const tokensSchema = z.object({ refresh_token: z.string() });

export function createAppleGateway({
  teamId,
  keyId,
  privateKey,
  apiRoot = APPLE,
  timeoutMs = 5000,
}: AppleSettings): AppleGateway {
  const clientSecret = (clientId: string, now: Instant): Promise<string> => {
    const iat = Math.floor(Date.parse(now) / 1000);
    return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE, iat, exp: iat + SECRET_SECONDS })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(privateKey);
  };

  const post = async (
    path: string,
    clientId: string,
    now: Instant,
    fields: Record<string, string>,
  ): Promise<Response> => {
    const client = { client_id: clientId, client_secret: await clientSecret(clientId, now) };
    const reply = await fetch(apiRoot + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!reply.ok) throw new Error(`Apple answered ${reply.status}: ${await reply.text()}`);
    return reply;
  };

  return {
    redeem: async ({ clientId, code, redirectUri }, now) => {
      const reply = await post('/auth/token', clientId, now, {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri ? { redirect_uri: redirectUri } : {}),
      });
      return tokensSchema.parse(await reply.json()).refresh_token;
    },
    revoke: async ({ clientId, token }, now) => {
      await post('/auth/revoke', clientId, now, { token, token_type_hint: 'refresh_token' });
    },
  };
}
