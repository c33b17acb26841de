import { at, cafeWithTask, offline } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const AT_FIVE = { reminderTime: '17:00' };
const reminders = (person) => person.inbox('reminder');

test('a snooze adds one reminder, for that person alone', async () => {
  const { deniz, ece, clock } = await cafeWithTask(AT_FIVE);
  await clock.moveTo('2027-03-08 17:00');

  await deniz.post('/reminders/snooze', { instanceIds: [(await deniz.instance()).id] });
  for (const time of ['17:29', '17:30', '18:00']) await clock.moveTo(`2027-03-08 ${time}`);

  expect((await reminders(deniz)).map(({ createdAt }) => createdAt.slice(11, 16))).toEqual([
    '14:30',
    '14:00',
  ]);
  expect(await reminders(ece)).toHaveLength(1);
});

test('a snooze counts from when it was pressed, not from when it arrived', async () => {
  const { deniz, clock } = await cafeWithTask({}, { now: '2027-03-08 17:00' });
  const snooze = await offline(deniz, '/reminders/snooze', {
    instanceIds: [(await deniz.instance()).id],
  });
  await clock.moveTo('2027-03-08 17:20');

  expect(await snooze.send()).toMatchObject({ dueAt: at('2027-03-08 17:30') });
});

test('a snoozed task that gets done stays silent', async () => {
  const { deniz, clock } = await cafeWithTask();
  await deniz.post('/reminders/snooze', { instanceIds: [(await deniz.instance()).id] });
  await deniz.tick();

  await clock.moveTo('2027-03-08 08:30');

  expect(await reminders(deniz)).toEqual([]);
});

test('nobody can snooze a colleague’s task', async () => {
  const { deniz, ece } = await cafeWithTask();

  const snoozing = deniz.post('/reminders/snooze', { instanceIds: [(await ece.instance()).id] });

  await expect(snoozing).rejects.toMatchObject({ status: 404 });
});

test('“Remind now” works once in 10 minutes for each person', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  const answers = [];

  for (const time of ['08:01', '08:10', '08:12']) {
    await clock.moveTo(`2027-03-08 ${time}`);
    answers.push(
      await owner.post('/reminders/now', { memberId: deniz.id }).then(
        () => 'sent',
        ({ code }) => code,
      ),
    );
  }

  expect(answers).toEqual(['sent', 'reminded_recently', 'sent']);
  expect(await reminders(deniz)).toHaveLength(2);
});

test('“Remind now” says so when nothing is open', async () => {
  const { owner, deniz } = await cafeWithTask();
  await deniz.tick();

  await expect(owner.post('/reminders/now', { memberId: deniz.id })).rejects.toMatchObject({
    message: 'Deniz has no open tasks.',
  });
});

test('“Remind now” for a follow-up’s task leaves out the person’s other tasks', async () => {
  const { owner, deniz } = await cafeWithTask();
  await owner.addTask([deniz], { title: 'Mop' });
  const instanceIds = [(await deniz.instance('Mop')).id];

  await owner.post('/reminders/now', { memberId: deniz.id, instanceIds });

  expect(await reminders(deniz)).toMatchObject([{ instanceIds }]);
});

test('“Remind now” for a task that has just been ticked does not claim that nothing is open', async () => {
  const { owner, deniz } = await cafeWithTask();
  await owner.addTask([deniz], { title: 'Mop' });
  const instanceIds = [(await deniz.tick()).id];

  const reminding = owner.post('/reminders/now', { memberId: deniz.id, instanceIds });

  await expect(reminding).rejects.toMatchObject({ message: 'Deniz no longer has these open.' });
});
