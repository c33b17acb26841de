import { addDays, eachDay, type Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { ascending, groupBy, unique } from '@tikir/core/collections';
import { at, setClock } from '../client/controls';
import { Person } from '../client/person';
import { STAFF } from '../logins';
import { absenceEvents } from './absences';
import { announcementEvents } from './announcements';
import type { DemoCafe, DemoEvent } from './events';
import { isAway, shiftEvents } from './shifts';
import { DEMO_TASKS } from './tasks';

const DAYS_OF_HISTORY = 14;
const FORGETS_ONE_IN = 11;

async function openCafe(url: string): Promise<DemoCafe> {
  const owner = await Person.newOwner(url, { name: 'Moda Kahve', summaryTime: '22:30' });
  const staff = {
    deniz: await owner.addStaff(STAFF.deniz),
    ece: await owner.addStaff(STAFF.ece),
    mert: await owner.addStaff(STAFF.mert),
    zeynep: await owner.addStaff(STAFF.zeynep),
  };
  for (const { task, people } of DEMO_TASKS)
    await owner.addTask(
      people.map((name) => staff[name]),
      task,
    );
  return { owner, staff };
}

function ticksOn({ staff }: DemoCafe, day: Day, dayNumber: number): DemoEvent[] {
  return DEMO_TASKS.flatMap(({ task, people, doneAt, notes = [] }, taskNumber) => {
    const name = people[(dayNumber + taskNumber) % people.length];
    if (!name || isAway(name, dayNumber) || (dayNumber * 3 + taskNumber) % FORGETS_ONE_IN === 0)
      return [];
    const happen = async (): Promise<void> => {
      const due = (await staff[name].today()).find(
        ({ title, dueDate }) => title === task.title && dueDate === day,
      );
      if (due)
        await staff[name].post(`/instances/${due.id}/complete`, {
          note: notes[dayNumber % notes.length],
        });
    };
    return { at: at(`${day} ${doneAt}`), happen };
  });
}

function readingOn({ owner, staff }: DemoCafe, day: Day): DemoEvent[] {
  return [owner, ...Object.values(staff)].map((person) => ({
    at: at(`${day} 07:30`),
    happen: async () => {
      const messageIds = (await person.inbox()).map((message) => message.id);
      if (messageIds.length > 0) await person.post('/inbox/read', { messageIds });
    },
  }));
}

/** Stops the clock at each reminder and summary time, or they would all be logged as late. */
function ringsOn({ owner }: DemoCafe, day: Day): DemoEvent[] {
  const times = unique(DEMO_TASKS.flatMap(({ task }) => task.reminderTime ?? []));
  return [...times, owner.workspace.summaryTime].map((time) => ({
    at: at(`${day} ${time}`),
    happen: () => Promise.resolve(),
  }));
}

/** Lives through a café's last two weeks by the API, moving the clock, and ends at `now`. */
export async function seedDemoCafe(url: string, now: Instant): Promise<DemoCafe> {
  const today = workingDayAt({ timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' }, now);
  const days = eachDay(addDays(today, -DAYS_OF_HISTORY), today);

  await setClock(url, at(`${days[0]} 07:00`));
  const cafe = await openCafe(url);
  const events = [
    ...absenceEvents(cafe, days),
    ...shiftEvents(cafe, days),
    ...announcementEvents(cafe, days),
    ...days.flatMap((day, dayNumber) => [
      ...readingOn(cafe, day),
      ...ticksOn(cafe, day, dayNumber),
      ...ringsOn(cafe, day),
    ]),
  ];

  const past = events.filter((event) => event.at < now).sort((a, b) => ascending(a.at, b.at));
  for (const [instant, together] of groupBy(past, (event) => event.at)) {
    await setClock(url, instant);
    for (const event of together) await event.happen();
  }
  await setClock(url, now);
  return cafe;
}
