import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { STATUSES } from '../http/statuses';
import { createIdentityGateway } from './identity';

const NOW = '2027-03-08T05:00:00.000Z';
const SECONDS_NOW = Date.parse(NOW) / 1000;
const AUDIENCES = { google: ['web-client', 'ios-client'], apple: ['app.tikir'] };
const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '1234',
  exp: SECONDS_NOW + 600,
};
const HASHED_NONCE = `sha256.${createHash('sha256').update('the secret').digest('hex')}`;
const REJECTED = { code: 'identity_rejected' };

const providerKeys = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'current' }] };
const keyServer = createServer((request, reply) =>
  request.url === '/keys' ? reply.end(JSON.stringify(keySet)) : reply.writeHead(503).end(),
);
await once(keyServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => keyServer.close());

function gateway({ audiences = AUDIENCES, keyPath = '/keys' } = {}) {
  const address = `http://127.0.0.1:${keyServer.address().port}${keyPath}`;
  return createIdentityGateway(audiences, { google: address, apple: address });
}

const sign = (claims = {}, key = providerKeys.privateKey) =>
  new SignJWT({ ...GOOGLE_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'current' })
    .sign(key);

const verify = async (token, { provider = 'google', nonce = undefined, ...options } = {}) =>
  gateway(options).verify(provider, { identityToken: await token, nonce }, NOW);

test('a Google token gives its subject and name, and never its e-mail address', async () => {
  const identity = await verify(sign({ name: 'Ayşe Yılmaz', email: 'ayse@example.com' }));

  expect(identity).toEqual({ subject: '1234', name: 'Ayşe Yılmaz', clientId: 'web-client' });
});

test('an Apple token gives its subject', async () => {
  const token = sign({ iss: 'https://appleid.apple.com', aud: 'app.tikir' });

  expect(await verify(token, { provider: 'apple' })).toEqual({
    subject: '1234',
    name: null,
    clientId: 'app.tikir',
  });
});

test.each([
  ['Google’s issuer without https', { iss: 'accounts.google.com' }, undefined],
  ['our other client id', { aud: 'ios-client' }, undefined],
  ['the nonce that the app sent', { nonce: 'abc' }, 'abc'],
  ['a nonce of the phone library’s own', { nonce: 'abc' }, undefined],
  ['the hash of the app’s secret', { nonce: HASHED_NONCE }, 'the secret'],
])('a token with %s is accepted', async (_case, claims, nonce) => {
  expect(await verify(sign(claims), { nonce })).toMatchObject({ subject: '1234' });
});

test.each([
  ['another issuer', { iss: 'https://appleid.apple.com' }, undefined],
  ['another app’s audience', { aud: 'someone-else' }, undefined],
  ['our audience at the other provider', { aud: 'app.tikir' }, undefined],
  ['an expiry in the past', { exp: SECONDS_NOW - 1 }, undefined],
  ['no expiry', { exp: undefined }, undefined],
  ['no subject', { sub: undefined }, undefined],
  ['another nonce than the app sent', { nonce: 'xyz' }, 'abc'],
  ['no nonce, though the app sent one', {}, 'abc'],
  ['a hashed nonce and no secret', { nonce: HASHED_NONCE }, undefined],
  ['a hashed nonce that is merely repeated', { nonce: HASHED_NONCE }, HASHED_NONCE],
])('a token with %s is refused', async (_case, claims, nonce) => {
  await expect(verify(sign(claims), { nonce })).rejects.toMatchObject(REJECTED);
});

test('a token signed with another key is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');

  await expect(verify(sign({}, privateKey))).rejects.toMatchObject(REJECTED);
});

test.each([
  ['an unsigned token', new UnsecuredJWT(GOOGLE_CLAIMS).encode()],
  ['text that is no token', 'dev-owner-1'],
])('%s is refused', async (_case, token) => {
  await expect(verify(token)).rejects.toMatchObject(REJECTED);
});

test('a provider with no audience is not offered, and refuses even a good token', async () => {
  const audiences = { ...AUDIENCES, google: [] };

  expect(gateway({ audiences }).providers).toEqual(['apple']);
  await expect(verify(sign(), { audiences })).rejects.toMatchObject({ code: 'provider_off' });
});

test('keys that can’t be read are told apart from a bad token', async () => {
  await expect(verify(sign(), { keyPath: '/down' })).rejects.toMatchObject({
    code: 'provider_unreachable',
  });
});

test('a bad token answers 401, and keys that can’t be read 503', () => {
  expect(STATUSES).toMatchObject({ identity_rejected: 401, provider_unreachable: 503 });
});
