import { addDays } from '@tikir/core/calendar/days';
import { addMinutes } from '@tikir/core/calendar/instants';
import { unique } from '@tikir/core/collections';
import { planAlerts } from '@tikir/core/reminders/phonePlan';
import { expect } from 'vitest';
import { at, offline, openCafe } from '../cafe';
import {
  answersOf,
  expectNextDue,
  expectNoPrivateNote,
  expectNotesKept,
  expectSameCounts,
  expectSameList,
  outlookOfSaved,
} from './checks';
import { RING_TIMES } from './steps';

const STOPS = ['00:00', ...RING_TIMES];

/** Three people and three tasks, on a Saturday from which a week crosses into a new week and month. */
export async function startWeek() {
  const cafe = await openCafe({ now: '2027-03-27 00:10' });
  const staff = [
    cafe.deniz,
    cafe.ece,
    await cafe.owner.addStaff({ displayName: 'Mert', username: 'mert' }),
  ];
  const tasks = [
    await cafe.owner.addTask(staff, { reminderTime: '09:00' }),
    await cafe.owner.addTask(staff, {
      reminderTime: '17:00',
      completion: 'everyone',
      frequency: 'weekly',
      weekday: 6,
    }),
    await cafe.owner.addTask([], { reminderTime: '17:00', audience: 'onShift', followUpMin: 30 }),
  ];
  const moment = { workspace: cafe.workspace, now: at('2027-03-27 00:10'), today: '2027-03-27' };
  return {
    ...cafe,
    staff,
    tasks,
    moment,
    stop: 0,
    active: new Set(staff),
    notes: [],
    unsent: [],
    seenIds: new Map(),
  };
}

/** A refusal is one of the things that may happen. A fault is not. */
const orRefused = (error) => (error.status < 500 ? error : Promise.reject(error));

async function edit(week, { task: place, change: { people, inDays, ...fields } }) {
  const task = week.tasks[place];
  const changes = {
    ...fields,
    ...(people && { assigneeIds: people.map((person) => week.staff[person].id) }),
    ...(inDays !== undefined && { dueDate: addDays(week.moment.today, inDays) }),
  };
  const promised = await week.owner
    .post('/tasks/outlook', { id: task.id, ...changes })
    .catch(orRefused);
  if (promised instanceof Error) return;
  await week.owner.patch(`/tasks/${task.id}`, changes);
  expect(promised).toMatchObject(await outlookOfSaved(week, task));
  expectNextDue(await week.owner.list('/tasks/today'), task, promised.nextDue);
}

async function act(week, { person: place, row, kind, isOffline }) {
  const person = week.staff[place];
  const rows = week.active.has(person) ? await person.today() : [];
  const instance = rows.find(({ taskDefId }) => taskDefId === week.tasks[row].id);
  if (!instance) return;

  const note = {
    text: `Note ${week.notes.length}.`,
    privateTo: instance.completion === 'everyone' && person.id,
    wasTaken: false,
  };
  week.notes.push(note);
  week.seenIds.set(instance.id, person);
  const action = await offline(
    kind === 'send-back' ? week.owner : person,
    `/instances/${instance.id}/${kind}`,
    { note: note.text },
  );
  const send = async () => {
    const { code } = await action.send().catch(orRefused);
    note.wasTaken = kind !== 'undo' && (!code || code === 'already_done');
  };
  if (isOffline) week.unsent.push(send);
  else await send();
}

/** Goes to the next stop, and returns who was rung there for which instances. */
async function moveOn(week) {
  week.stop = (week.stop + 1) % STOPS.length;
  const today = addDays(week.moment.today, week.stop === 0 ? 1 : 0);
  const ringAt = at(`${today} ${STOPS[week.stop]}`);
  week.moment = { ...week.moment, today, now: addMinutes(ringAt, 10) };
  await week.clock.moveTo(week.moment.now);

  const inboxes = await Promise.all([...week.active].map((person) => person.inbox('reminder')));
  const rung = inboxes
    .flat()
    .filter(({ createdAt }) => createdAt >= ringAt)
    .flatMap(({ instances }) => instances);
  return { ringAt, rung };
}

/** Lets time pass with nobody doing anything, so that what was foretold must now happen. */
async function wait(week, { stops }) {
  const agendas = await Promise.all([...week.active].map((person) => person.get('/agenda')));
  const clockedIn = agendas
    .filter(({ shifts }) => shifts.some(({ clockOut }) => !clockOut))
    .map(({ member }) => member.id);
  const planned = agendas.flatMap((agenda) => planAlerts([agenda], week.moment.now).alerts);
  const outlooks = await Promise.all(
    week.tasks.map(async (task) => ({ task, ...(await outlookOfSaved(week, task)) })),
  );

  for (let count = 0; count < stops; count += 1) {
    const { ringAt, rung } = await moveOn(week);
    const onPhones = planned
      .filter((alert) => alert.at === ringAt)
      .flatMap(({ instances }) => instances);
    expect(onPhones.map(({ id }) => id).sort(), `the phones’ plan for ${ringAt}`).toEqual(
      rung.map(({ id }) => id).sort(),
    );

    const listed = await week.owner.list('/tasks/today');
    for (const agenda of agendas) expectSameList(agenda, listed, week.moment);
    for (const { task, nextDue, nextReminder: next } of outlooks) {
      if (!nextDue || nextDue >= week.moment.today) expectNextDue(listed, task, nextDue);
      if (nextDue === week.moment.today)
        expect(listed).toContainEqual(
          expect.objectContaining({ taskDefId: task.id, dueDate: nextDue }),
        );
      if (next && next.at < ringAt) continue;
      const promised = next?.at === ringAt ? next.memberIds : [];
      // The editor can't know that someone will stay clocked in past their hours.
      const people = rung
        .filter(({ taskDefId }) => taskDefId === task.id)
        .filter(
          ({ memberId, followsShift }) =>
            promised.includes(memberId) || !followsShift || !clockedIn.includes(memberId),
        )
        .map(({ memberId }) => memberId);
      expect(unique(people).sort(), `the next reminder, at ${ringAt}`).toEqual(promised.toSorted());
    }
  }
}

const DEEDS = {
  edit,
  act,
  wait,
  replace: async ({ owner, tasks }, { task }) => {
    await owner.delete(`/tasks/${tasks[task].id}`);
    tasks[task] = await owner.addTask([], { audience: 'team', reminderTime: '17:00' });
  },
  reconnect: async ({ unsent }) => {
    for (const send of unsent.splice(0)) await send();
  },
  leave: ({ owner, staff, moment }, { person, inDays }) => {
    const day = addDays(moment.today, inDays);
    return owner
      .post('/leave', { memberId: staff[person].id, type: 'sick', from: day, to: day })
      .catch(orRefused);
  },
  schedule: ({ owner, staff, moment }, { person, inDays, cell }) =>
    owner
      .put(`/schedule/${staff[person].id}/${addDays(moment.today, inDays)}`, cell)
      .catch(orRefused),
  tapClock: ({ staff }, { person }) =>
    staff[person]
      .post('/shifts/clock-in')
      .catch(() => staff[person].post('/shifts/clock-out'))
      .catch(orRefused),
  toggleActive: async ({ owner, staff, active }, { person }) => {
    const wasActive = active.delete(staff[person]);
    if (!wasActive) active.add(staff[person]);
    await owner.patch(`/members/${staff[person].id}`, { active: !wasActive });
  },
};

/** Takes one step, and checks what must hold after every step. */
export async function playStep(week, step) {
  const keepsAnswers = step.does !== 'act' && step.does !== 'reconnect';
  const answers = keepsAnswers ? await answersOf(week) : [];
  await DEEDS[step.does](week, step);
  if (keepsAnswers)
    expect(await answersOf(week), 'answers').toEqual(expect.arrayContaining(answers));

  const agendas = [];
  for (const person of week.active) {
    const agenda = await person.get('/agenda');
    const pages = await Promise.all(
      agenda.instances.map(({ id }) => person.get(`/instances/${id}`)),
    );
    expectNoPrivateNote(week, person, [agenda, pages, await person.get('/notes')]);
    agendas.push(agenda);
  }
  await expectSameCounts(week, agendas, week.moment);
  await expectNotesKept(week);
}
