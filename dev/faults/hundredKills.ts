import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runKills } from './runKills';

const { values } = parseArgs({ options: { kills: { type: 'string' }, seed: { type: 'string' } } });
const { kills, seed } = z
  .object({
    kills: z.coerce.number().int().min(1).default(100),
    seed: z.coerce.number().int().default(randomInt(1_000_000)),
  })
  .parse(values);

console.log(`Killing one of two servers ${kills} times, with --seed ${seed}`);
const totals = await runKills({
  kills,
  seed,
  onRound: ({ day, time, job, killAfterMs }, { resentActions, repeatedMessages }) =>
    console.log(
      `${day} ${time}: killed ${killAfterMs} ms into a ${job} job. ` +
        `Actions resent: ${resentActions}. Messages repeated: ${repeatedMessages}.`,
    ),
});
console.log('No action or reminder was lost, and no action or inbox message doubled.', totals);
