import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { Clock } from '@tikir/server/context/clock';
import type { AppleSettings } from '@tikir/server/gateways/apple';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

type Form = Record<string, string>;

export interface FakeApple {
  /** What the real gateway needs in order to call it. */
  settings: AppleSettings;
  /** The calls that succeeded, without their secret. */
  calls: Form[];
  trouble: 'refuses' | 'hangs' | null;
  close(): Promise<void>;
}

const TEAM_ID = 'DEVTEAM001';

/** A stand-in for Apple's token and revoke calls, made from their documentation. */
export async function startFakeApple(clock: Clock): Promise<FakeApple> {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);

  const isOurSecret = (secret = '', clientId = ''): Promise<boolean> =>
    jwtVerify(secret, publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: clientId,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === apple.settings.keyId,
      () => false,
    );

  server.post<{ Body: Form }>('/auth/:call', async ({ url: path, body }, reply) => {
    const { client_secret: secret, ...fields } = body;
    if (apple.trouble === 'hangs') return reply;
    if (apple.trouble === 'refuses' || !(await isOurSecret(secret, fields.client_id))) {
      return reply.status(400).send({ error: 'invalid_client' });
    }
    apple.calls.push({ path, ...fields });
    return reply.send(path === '/auth/token' ? { refresh_token: `token-for-${fields.code}` } : '');
  });

  const apiRoot = await server.listen({ host: '127.0.0.1', port: 0 });
  const apple: FakeApple = {
    settings: { teamId: TEAM_ID, keyId: 'DEVKEY0001', privateKey, apiRoot },
    calls: [],
    trouble: null,
    close: () => server.close(),
  };
  return apple;
}
