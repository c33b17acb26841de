import { openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

test('a long reply travels compressed', async () => {
  const { owner } = await openCafe();

  const reply = await fetch(`${owner.url}/templates`, { headers: owner.headers });

  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect(await reply.json()).toHaveProperty('items');
});
