import { isAwayOn, isOnDuty } from '@tikir/core/instances/duty';
import { instancesOn } from '@tikir/core/instances/instancesOn';
import { isAnswered, isDoneByColleague } from '@tikir/core/instances/outcome';
import { countsToday, standingOf } from '@tikir/core/instances/standing';
import { expect } from 'vitest';

const DAYS = 'from=2027-03-01&to=2027-05-31';

const owedOf = (instances, { id }) =>
  instances.filter((one) => one.taskDefId === id && !isAnswered(one));

export const outlookOfSaved = async ({ owner }, { id }) => {
  const { nextDue, nextReminder } = await owner.post('/tasks/outlook', { id });
  return { nextDue, nextReminder };
};

/** Once something is on the list, the earliest of it is what the editor called "next due". */
export function expectNextDue(instances, task, nextDue) {
  const [earliest = nextDue] = owedOf(instances, task)
    .map(({ dueDate }) => dueDate)
    .sort();
  expect(earliest, 'next due').toBe(nextDue);
}

export async function answersOf({ owner }) {
  const instances = await owner.list(`/instances?${DAYS}`);
  return instances
    .filter((one) => isAnswered(one) && !isDoneByColleague(one))
    .map(({ id, state, note }) => `${id} ${state} ${note}`);
}

/** The list that a phone works out from its agenda, however old, is the server's. */
export function expectSameList(agenda, instances, moment) {
  const own = instances.filter(({ memberId }) => memberId === agenda.member.id);
  const describe = ({ id, dueDate, state }, onDuty) =>
    `${id} ${dueDate} ${isAnswered({ state }) ? state : onDuty}`;
  expect(
    instancesOn(agenda, moment.today)
      .map((one) => describe(one, isOnDuty(one, agenda, moment)))
      .sort(),
    'the phone’s list',
  ).toEqual(own.map((one) => describe(one, one.onDuty)).sort());
}

/** The counts that SQL makes are those that core's rules give. */
export async function expectSameCounts({ owner }, agendas, moment) {
  const counts = agendas.map((agenda) => {
    const isThere = (one) => (one.followsShift ? one.onDuty : !isAwayOn(agenda.away, moment.today));
    const open = instancesOn(agenda, moment.today).filter(
      (one) => !isAnswered(one) && isThere(one) && countsToday(standingOf(one, moment)),
    );
    return [agenda.member.id, open.length];
  });
  const board = (await owner.list('/board')).map(({ memberId, openTasks }) => [
    memberId,
    openTasks,
  ]);
  expect(Object.fromEntries(board), 'open counts').toEqual(Object.fromEntries(counts));
}

export async function expectNotesKept({ owner, notes, seenIds }) {
  const pages = await Promise.all(
    [...seenIds.keys()].map((id) => owner.get(`/instances/${id}`).catch(() => ({ history: [] }))),
  );
  const kept = pages.flatMap(({ history }) => history.map(({ note }) => note));
  expect(kept, 'notes').toEqual(
    expect.arrayContaining(notes.filter(({ wasTaken }) => wasTaken).map(({ text }) => text)),
  );
}

export function expectNoPrivateNote({ notes }, person, seen) {
  const words = JSON.stringify(seen);
  const leaked = notes.filter(
    ({ text, privateTo }) => privateTo && privateTo !== person.id && words.includes(text),
  );
  expect(leaked, 'private notes').toEqual([]);
}
