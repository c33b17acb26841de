import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const whoHeard = async (people) =>
  Promise.all(people.map(async (person) => (await person.inbox('reply')).length));

test('a reply joins the history and changes no state', async () => {
  const { owner, deniz } = await cafeWithTask();
  const { id } = await deniz.tick('Close the till', 'Is 5 ₺ over all right?');

  await owner.post(`/instances/${id}/reply`, { note: 'Yes' });

  expect(await deniz.get(`/instances/${id}`)).toMatchObject({
    state: 'done',
    note: 'Is 5 ₺ over all right?',
    history: [{}, { kind: 'reply', note: 'Yes' }],
  });
});

test('on a shared task a reply tells whoever answered it', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await deniz.tick();

  await owner.post(`/instances/${(await ece.instance()).id}/reply`, { note: 'Thanks' });

  expect(await whoHeard([owner, deniz, ece])).toEqual([0, 1, 0]);
});

test('on an open shared task a reply tells all whose task it is', async () => {
  const { owner, deniz, ece } = await cafeWithTask();

  await owner.post(`/instances/${(await ece.instance()).id}/reply`, {
    note: 'The key is in the drawer',
  });

  expect(await whoHeard([deniz, ece])).toEqual([1, 1]);
});

test('an employee’s reply tells every manager, until one has replied', async () => {
  const { owner, deniz } = await cafeWithTask();
  const mert = await owner.addStaff({ displayName: 'Mert', username: 'mert', role: 'manager' });
  const { id } = await deniz.act('reply', { note: 'Where is the key?' });
  await owner.post(`/instances/${id}/reply`, { note: 'In the drawer' });

  await deniz.act('reply', { note: 'Found it' });

  expect(await whoHeard([owner, mert])).toEqual([2, 1]);
});

test('a task takes no reply from 31 days after its period', async () => {
  const { deniz, clock } = await cafeWithTask();
  const { id } = await deniz.tick();
  await clock.moveTo('2027-04-08 09:00');

  await expect(deniz.post(`/instances/${id}/reply`, { note: 'Late' })).rejects.toMatchObject({
    code: 'replies_closed',
  });
});
