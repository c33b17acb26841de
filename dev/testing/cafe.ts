import { randomUUID } from 'node:crypto';
import type { NewTask } from '@tikir/core/contract/tasks';
import type { NewWorkspace } from '@tikir/core/contract/workspaces';
import { Client } from '../client/client';
import { at, setClock } from '../client/controls';
import { Person } from '../client/person';
import { createFakeClock } from '../fakeClock';

export { Client } from '../client/client';
export { at, pushesTo } from '../client/controls';
export { Person } from '../client/person';
export { TelegramChat } from '../client/telegramChat';
export { STAFF_PASSWORD } from '../logins';

/** A Monday morning in Istanbul. */
const MONDAY_MORNING = '2027-03-08 08:00';

/** What a phone with a correct clock reads. It moves with the server's clock. */
export const trueTime = createFakeClock();

let lastMove: Promise<unknown> = Promise.resolve();

/** A phone that called while only its own clock had been moved would take that clock for wrong. */
export const untilClocksAgree = () => Promise.allSettled([lastMove]);

/** The address of the server that this test file has to itself. */
export const serverUrl = () => process.env.TEST_SERVER_URL as string;

/**
 * Empties the server and sets its clock. Times are on the zone's wall clock, or ISO instants.
 * As in a release there is no push gateway, unless a test about pushes asks for one.
 */
export async function emptyServer({
  now = MONDAY_MORNING,
  timeZone = 'Europe/Istanbul',
  withPush = false,
} = {}) {
  const anyone = new Client(serverUrl());
  const clock = {
    moveTo: (time: string) => {
      const instant = at(time, timeZone);
      trueTime.set(instant);
      // Set again, or a phone would learn that it runs ahead, and put its next tap before the next move.
      lastMove = setClock(serverUrl(), instant).then(() => trueTime.set(instant));
      return lastMove;
    },
    /** Runs what is due, and sends what is waiting, without moving the clock. */
    runDueWork: () => setClock(serverUrl()),
  };
  await anyone.post('/dev/reset');
  await anyone.put('/dev/push-gateway', { isOn: withPush });
  await clock.moveTo(now);
  return { anyone, clock };
}

type CafeOptions = Partial<NewWorkspace> & { now?: string; withPush?: boolean };

/** "Kadıköy Branch", alone on the server, with its owner Ayşe Yılmaz and the staff Deniz and Ece. */
export async function openCafe({ now, withPush, ...settings }: CafeOptions = {}) {
  const server = await emptyServer({ now, withPush, timeZone: settings.timeZone });
  const owner = await Person.newOwner(serverUrl(), settings);
  const deniz = await owner.addStaff({ displayName: 'Deniz', username: 'deniz.k' });
  const ece = await owner.addStaff({ displayName: 'Ece', username: 'ece.s' });
  return { ...server, workspace: owner.workspace, owner, deniz, ece };
}

/** The café with one task for Deniz and Ece: by default the daily "Close the till". */
export async function cafeWithTask(details: Partial<NewTask> = {}, options: CafeOptions = {}) {
  const cafe = await openCafe(options);
  return { ...cafe, task: await cafe.owner.addTask([cafe.deniz, cafe.ece], details) };
}

/** The owner of another business on the same server. */
export const openRival = (settings: Partial<NewWorkspace> = {}) =>
  Person.newOwner(serverUrl(), { name: 'Rival Bakery', ...settings }, 'dev-owner-2');

/** An action made now on a phone with no signal. `send` delivers it, as often as it is called. */
export async function offline(person: Person, path: string, body = {}) {
  const readClock = async () => (await person.get('/dev/clock')).now;
  const deviceTime = await readClock();
  const headers = { 'idempotency-key': randomUUID() };
  return {
    send: async () =>
      person.post(path, { ...body, deviceTime, sentAt: await readClock() }, headers),
  };
}

export async function tickOffline(person: Person, title?: string, note?: string) {
  return offline(person, `/instances/${(await person.instance(title)).id}/complete`, { note });
}
