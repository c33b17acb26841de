import { addDays, eachDay, type Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { ascending, groupBy, unique } from '@tikir/core/collections';
import type { DayOverview } from '@tikir/core/contract/summary';
import { instanceId } from '@tikir/core/instances/instanceId';
import { roundsOf } from '@tikir/core/reminders/ringing';
import { periodOn } from '@tikir/core/tasks/periods';
import { at, setClock } from '../client/controls';
import { Person } from '../client/person';
import { STAFF } from '../logins';
import { absenceEvents } from './absences';
import { announcementEvents } from './announcements';
import type { DemoCafe, DemoEvent } from './events';
import { isAway, shiftEvents } from './shifts';
import { DEMO_TASKS } from './tasks';

const DAYS_OF_HISTORY = 14;
const FORGETS_ONE_IN = 25;

async function openCafe(url: string): Promise<DemoCafe> {
  const owner = await Person.newOwner(url, { name: 'Moda Kahve', summaryTime: '22:30' });
  const staff = {
    deniz: await owner.addStaff(STAFF.deniz),
    ece: await owner.addStaff(STAFF.ece),
    mert: await owner.addStaff(STAFF.mert),
    zeynep: await owner.addStaff(STAFF.zeynep),
  };
  const tasks = DEMO_TASKS.map(({ task, people }) => ({
    ...task,
    assigneeIds: people.map((name) => staff[name].id),
  }));
  return { owner, staff, tasks: (await owner.post('/tasks/batch', { tasks })).items };
}

function answersOn({ staff, tasks }: DemoCafe, day: Day, dayNumber: number): DemoEvent[] {
  return DEMO_TASKS.flatMap(({ people, doneAt, notes = [] }, taskNumber) => {
    const task = tasks[taskNumber];
    const period = task && periodOn(task, day);
    const present = people.filter((one) => !isAway(one, dayNumber));
    const name = present[(dayNumber + taskNumber) % present.length];
    if (
      !task ||
      !name ||
      period?.dueDate !== day ||
      (dayNumber * 3 + taskNumber) % FORGETS_ONE_IN === 0
    )
      return [];

    const path = `/instances/${instanceId(task.id, staff[name].id, period.periodKey)}`;
    const isBroken = dayNumber === DAYS_OF_HISTORY && task.title === 'Set the grinder';
    const happen = (): Promise<unknown> =>
      isBroken
        ? staff[name].post(`${path}/unable`, { note: 'It smells of burning' })
        : staff[name].post(`${path}/complete`, { note: notes[dayNumber % notes.length] });
    return { at: at(`${day} ${doneAt}`), happen };
  });
}

/** Each morning the owner answers the problems of the day before. */
function repliesOn({ owner }: DemoCafe, day: Day): DemoEvent {
  const happen = async (): Promise<void> => {
    const { problems }: DayOverview = await owner.get('/overview');
    for (const { id } of problems) {
      await owner.post(`/instances/${id}/opened`);
      await owner.post(`/instances/${id}/reply`, {
        note: 'Thanks. Please check it again at noon.',
      });
    }
  };
  return { at: at(`${day} 07:30`), happen };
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
function ringsOn({ owner: { workspace }, tasks }: DemoCafe, day: Day): DemoEvent[] {
  const rounds = tasks.flatMap((task) => roundsOf(workspace, task, day));
  const instants = unique([
    ...rounds.map((round) => round.at),
    at(`${day} ${workspace.summaryTime}`),
  ]);
  return instants.map((instant) => ({ at: instant, happen: () => Promise.resolve() }));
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
      repliesOn(cafe, day),
      ...answersOn(cafe, day, dayNumber),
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
