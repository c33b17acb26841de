import { randomSteps } from '@tikir/dev/testing/randomWeek/steps';
import { playStep, startWeek } from '@tikir/dev/testing/randomWeek/week';
import fc from 'fast-check';
import { test } from 'vitest';

test('through random weeks, the editor and the phones foretell what happens, and no note is lost or leaked', async () => {
  const property = fc.asyncProperty(randomSteps, async (steps) => {
    const week = await startWeek();
    for (const [place, step] of steps.entries()) {
      await playStep(week, step).catch((cause) => {
        throw new Error(`Step ${place} failed`, { cause });
      });
    }
  });
  await fc.assert(property, {
    seed: 12,
    numRuns: Number(process.env.RANDOM_WEEKS ?? 5),
    endOnFailure: true,
  });
}, 600_000);
