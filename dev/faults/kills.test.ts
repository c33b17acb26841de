import { expect, test } from 'vitest';
import { MOMENTS } from './chain';
import { runKills } from './runKills';

test('kills during generation, reminding, follow-ups and sending lose and double nothing', async () => {
  const { resentActions } = await runKills({ kills: MOMENTS.length, seed: 7 });

  // The run checks each round itself. This shows that the kills met actions on their way.
  expect(resentActions).toBeGreaterThan(0);
});
