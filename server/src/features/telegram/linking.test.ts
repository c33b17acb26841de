import { openCafe, TelegramChat } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';
import { TELEGRAM_WEBHOOK_PATH } from '../../gateways/telegram';

const stateOf = async (person) => (await person.get('/telegram/link')).state;

test('a link is one that Telegram accepts', async () => {
  const { deniz } = await openCafe();

  const { url } = await deniz.post('/telegram/link');

  expect(url).toMatch(/^https:\/\/t\.me\/tikir_dev_bot\?start=[\w-]{20,64}$/);
});

test('pressing Start links the chat, and the bot says so', async () => {
  const { deniz } = await openCafe();

  const chat = await TelegramChat.linkedTo(deniz);

  expect(await stateOf(deniz)).toBe('linked');
  expect((await chat.lastMessage()).text).toBe(
    'Linked. Reminders for Deniz at Kadıköy Branch will arrive here.',
  );
});

test('a link works once', async () => {
  const { owner, deniz } = await openCafe();
  const { url } = await deniz.post('/telegram/link');
  await new TelegramChat(deniz, 1).open(url);

  await new TelegramChat(deniz, 2).open(url);

  expect(await owner.list('/members')).toContainEqual(
    expect.objectContaining({ id: deniz.id, telegramChatId: '1' }),
  );
});

test('a link lasts an hour', async () => {
  const { deniz, clock } = await openCafe({ now: '2027-03-08 08:00' });
  const { url } = await deniz.post('/telegram/link');
  await clock.moveTo('2027-03-08 09:01');

  await new TelegramChat(deniz, 1).open(url);

  expect(await stateOf(deniz)).toBe('unlinked');
});

test('a group chat cannot be linked', async () => {
  const { deniz } = await openCafe();
  const token = (await deniz.post('/telegram/link')).url.split('start=')[1];
  const message = {
    message_id: 1,
    date: 1,
    chat: { id: -5, type: 'group' },
    text: `/start ${token}`,
  };

  await deniz.post('/dev/telegram/update', { update_id: 1, message });

  expect(await stateOf(deniz)).toBe('unlinked');
});

test('the webhook refuses an update that lacks its secret', async () => {
  const { anyone } = await openCafe();

  const update = anyone.post(TELEGRAM_WEBHOOK_PATH, { update_id: 1 });

  await expect(update).rejects.toMatchObject({ status: 401 });
});
