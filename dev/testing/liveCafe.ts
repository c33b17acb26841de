import { onTestFinished } from 'vitest';
import { countSent, openBranch, through, type Reader } from '../faults/branch';
import { Cluster } from '../faults/cluster';
import { startDatabaseProxy } from '../faults/databaseProxy';

export const ONE_ON_EACH_CHANNEL = { inbox: 1, push: 1, telegram: 1 };

/**
 * The café on real server processes, whose own jobs do the work. Deniz and Ece have linked Telegram
 * and have "Close the till" at 17:00. The first server reaches the database through `proxy`.
 */
export async function liveCafe({ servers = 1, ...timeouts } = {}) {
  const cluster = await Cluster.open('2027-03-08 08:00', timeouts);
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  onTestFinished(async () => {
    await cluster.close();
    proxy.close();
  });
  const [first, second] = await Promise.all([
    cluster.start(cluster.load(proxy.url)),
    servers === 2 ? cluster.start() : undefined,
  ]);

  const addBranch = async (name: string, staffNames: string[]) => {
    const { owner, staff } = await openBranch(first, name, staffNames);
    const people = staff.map(({ person }) => person);
    await owner.addTask(people, { reminderTime: '17:00', completion: 'everyone' });
    await cluster.finishJobs();
    return { owner, staff };
  };
  const { owner, staff } = await addBranch('Kadıköy Branch', ['Deniz', 'Ece']);
  const [deniz, ece] = staff;

  const remindersTo = async (reader: Reader) => ({
    inbox: (await through(cluster.running.at(-1), reader.person).inbox('reminder')).length,
    ...countSent(cluster.processes, reader, 'Close the till'),
  });
  return { cluster, proxy, first, second, owner, deniz, ece, addBranch, remindersTo };
}
