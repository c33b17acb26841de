import type { Instant } from '@tikir/core/calendar/instants';
import { instantAt } from '@tikir/core/calendar/workingDay';
import type { SentPush } from '../fakePush';
import { Client } from './client';
import type { Person } from './person';

/** The instant of a wall-clock time such as `2027-03-08 23:50`. An ISO instant is taken as it is. */
export function at(time: string, timeZone = 'Europe/Istanbul'): Instant {
  if (time.endsWith('Z')) return new Date(time).toISOString();
  return instantAt({ timeZone, dayStartsAt: '00:00' }, time.slice(0, 10), time.slice(11));
}

/** Sets the dev server's clock, if given a time, and waits for the work that is due. */
export async function setClock(url: string, now?: Instant): Promise<void> {
  await new Client(url).post('/dev/clock', { now });
}

export async function pushesTo(person: Person): Promise<SentPush[]> {
  const pushes: SentPush[] = await person.list('/dev/pushes');
  return pushes.filter((push) => push.memberId === person.id);
}
