import { cafeWithTask, TelegramChat } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const { troubles, failedCalls, calls } = testServer.telegram;
const AT_FIVE = { reminderTime: '17:00' };

const remindersIn = async (chat) =>
  (await chat.messages()).filter(({ text }) => text.includes('still open'));

test('a reminder arrives with its title exactly as typed, in a chat whose id needs 52 bits', async () => {
  const { deniz, clock } = await cafeWithTask({ ...AT_FIVE, title: 'Dolap_2 <4°C & süt*' });
  const chat = await TelegramChat.linkedTo(deniz, 2 ** 52 - 1);

  await clock.moveTo('2027-03-08 17:00');

  const message = await chat.lastMessage();
  expect(message.text).toBe('Kadıköy Branch: 1 task is still open\nDolap_2 <4°C & süt*');
  expect(message).not.toHaveProperty('parse_mode');
});

test('nothing arrives after unlinking', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  const chat = await TelegramChat.linkedTo(deniz);
  await deniz.delete('/telegram/link');

  await clock.moveTo('2027-03-08 17:00');

  expect(await remindersIn(chat)).toEqual([]);
});

test.each([403, 400])(
  'a final %i is not retried, and the person is offered a new link',
  async (status) => {
    const { deniz, clock } = await cafeWithTask(AT_FIVE);
    troubles.set((await TelegramChat.linkedTo(deniz)).id, status);

    await clock.moveTo('2027-03-08 17:00');
    await clock.moveTo('2027-03-08 17:30');

    expect(failedCalls).toHaveLength(1);
    expect(await deniz.get('/telegram/link')).toMatchObject({ state: 'blocked' });
  },
);

test('one blocked chat holds up no other', async () => {
  const { deniz, ece, clock } = await cafeWithTask(AT_FIVE);
  troubles.set((await TelegramChat.linkedTo(deniz, 1)).id, 403);
  const chat = await TelegramChat.linkedTo(ece, 2);

  await clock.moveTo('2027-03-08 17:00');

  expect(await remindersIn(chat)).toHaveLength(1);
});

test.each([500, 429])('after a %i the message goes later, and the link stays', async (status) => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  const chat = await TelegramChat.linkedTo(deniz);
  troubles.set(chat.id, status);
  await clock.moveTo('2027-03-08 17:00');
  troubles.clear();

  await clock.moveTo('2027-03-08 17:02');

  expect(await remindersIn(chat)).toHaveLength(1);
  expect(await deniz.get('/telegram/link')).toMatchObject({ state: 'linked' });
});

test('two messages for one chat go in separate rounds', async () => {
  const { owner, clock } = await cafeWithTask();
  await owner.addTask([owner], { title: 'Bank the takings', reminderTime: '18:00' });
  await TelegramChat.linkedTo(owner);
  const startedAtMs = Date.now();

  await clock.moveTo('2027-03-08 18:00');

  const [, , second] = calls;
  expect(second.receivedAtMs - startedAtMs).toBeGreaterThanOrEqual(1000);
});
