import { openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';
import { createServer } from '../createServer';

// Addresses reserved for examples. `inject` only labels a request with one, and opens no socket.
const PROXY = '192.0.2.1';
const SHOP = '198.51.100.1';
const HOME = '203.0.113.1';

const api = await createServer(testServer.services, { trustedProxies: [PROXY] });

async function signIn({ from, forwardedFor, username = 'deniz.k', password = STAFF_PASSWORD }) {
  const reply = await api.inject({
    method: 'POST',
    url: '/auth/staff',
    remoteAddress: from,
    headers: { 'x-forwarded-for': forwardedFor },
    payload: { username, password },
  });
  return reply.statusCode;
}

async function failTenTimes(addresses) {
  await openCafe();
  for (let count = 0; count < 10; count++) await signIn({ ...addresses, password: 'wrong' });
}

test('behind a proxy, the sign-in limit follows the caller’s address', async () => {
  await failTenTimes({ from: PROXY, forwardedFor: SHOP });

  expect(await signIn({ from: PROXY, forwardedFor: SHOP })).toBe(429);
  expect(await signIn({ from: PROXY, forwardedFor: HOME })).toBe(200);
});

test('an address that the caller puts before the proxy’s does not lift the limit', async () => {
  await failTenTimes({ from: PROXY, forwardedFor: SHOP });

  expect(await signIn({ from: PROXY, forwardedFor: `${HOME}, ${SHOP}` })).toBe(429);
});

test('a caller who is no trusted proxy cannot name another address', async () => {
  await failTenTimes({ from: SHOP, forwardedFor: SHOP });

  expect(await signIn({ from: SHOP, forwardedFor: HOME })).toBe(429);
});

test('fifty staff on one Wi-Fi all sign in, even after each has mistyped once', async () => {
  const { owner } = await openCafe();
  const statuses = [];

  for (let number = 1; number <= 50; number++) {
    const username = `staff${number}`;
    await owner.post('/members', { displayName: username, username, password: STAFF_PASSWORD });
    await signIn({ from: PROXY, forwardedFor: SHOP, username, password: 'mistyped' });
    statuses.push(await signIn({ from: PROXY, forwardedFor: SHOP, username }));
  }

  expect(statuses).toEqual(Array(50).fill(200));
});
