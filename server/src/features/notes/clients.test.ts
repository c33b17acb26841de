import { cafeWithTask, TelegramChat } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const WEIGHT = { reading: { unit: 'kg', max: 90 }, reminderTime: '17:00' };
const WORDS = /94\.5|insulin|dizzy|dose|weigh again/;

async function everythingSeenBy(client) {
  const instances = await client.dueBetween('2027-03-01', '2027-03-31');
  const paths = [
    '/agenda',
    '/tasks/today',
    '/notes',
    '/notes/unseen',
    '/inbox',
    '/reminders/log',
    ...instances.map(({ id }) => `/instances/${id}`),
  ];
  return JSON.stringify([instances, await Promise.all(paths.map((path) => client.get(path)))]);
}

/** Ece and her coach write in every way that there is. */
async function converse({ owner, ece }) {
  const { id } = await ece.act('unable', { note: 'Felt dizzy' });
  await owner.post(`/instances/${id}/send-back`, { note: 'Please weigh again' });
  await ece.act('complete', { value: 94.5, note: 'On insulin' });
  await ece.act('reply', { note: 'Which dose?' });
  await owner.post(`/instances/${id}/reply`, { note: 'The same dose' });
}

test.each([
  ['undo', '2027-03-08 08:05'],
  ['send-back', '2027-03-09 08:00'],
])(
  'what a coach enters for the wrong client is gone from that client after %s',
  async (kind, now) => {
    const { owner, deniz, clock } = await cafeWithTask(WEIGHT, { forClients: true });
    const path = `/instances/${(await deniz.instance()).id}`;
    await owner.post(`${path}/complete`, { value: 94.5, note: 'Ece is on insulin' });
    await owner.post(`${path}/correct`, { value: 95, note: 'She was dizzy' });
    await clock.moveTo(now);

    await owner.post(`${path}/${kind}`, { note: 'My mistake' });

    expect(await everythingSeenBy(deniz)).not.toMatch(WORDS);
    expect(JSON.stringify(await owner.get(path))).toMatch(WORDS);
  },
);

test('a task for two clients is private, with no word said', async () => {
  const { task } = await cafeWithTask({}, { forClients: true });

  expect(task.completion).toBe('everyone');
});

test.each([{ completion: 'anyone' }, { audience: 'onShift', reminderTime: '09:00' }])(
  'a coach’s task cannot be %o',
  async (details) => {
    await expect(cafeWithTask(details, { forClients: true })).rejects.toMatchObject({
      status: 400,
    });
  },
);

test('no reply, reading, note list or message gives one client anything of another’s', async () => {
  const cafe = await cafeWithTask(WEIGHT, { forClients: true });
  await converse(cafe);
  await cafe.clock.moveTo('2027-03-08 18:00');

  expect(await everythingSeenBy(cafe.deniz)).not.toMatch(
    new RegExp(`${WORDS.source}|Ece|${cafe.ece.id.slice(-12)}`),
  );
});

test.each([
  ['running', '2027-03-08 10:00'],
  ['ended', '2027-03-09 10:00'],
])(
  'turning to Clients hides what others wrote in a shared period that is %s',
  async (_name, now) => {
    const cafe = await cafeWithTask(WEIGHT);
    await cafe.deniz.act('reply', { note: 'Me too' });
    await converse(cafe);
    await cafe.clock.moveTo(now);

    await cafe.owner.patch(`/workspaces/${cafe.workspace.id}`, { forClients: true });

    expect(await everythingSeenBy(cafe.deniz)).not.toMatch(
      new RegExp(`${WORDS.source}|Ece|${cafe.ece.id.slice(-12)}`),
    );
  },
);

test('a client’s words are in no notification or Telegram message, the summary included', async () => {
  const cafe = await cafeWithTask(WEIGHT, { forClients: true });
  const chats = [
    await TelegramChat.linkedTo(cafe.owner),
    await TelegramChat.linkedTo(cafe.ece, 7002),
  ];
  await converse(cafe);

  await cafe.clock.moveTo('2027-03-08 18:00');

  const messages = await Promise.all([
    cafe.owner.inbox(),
    cafe.ece.inbox(),
    ...chats.map((chat) => chat.messages()),
  ]);
  const texts = messages
    .flat()
    .map(({ title, body, text }) => text ?? `${title} ${body}`)
    .join('\n');
  expect(texts).toContain('Problems:');
  expect(texts).not.toMatch(WORDS);
});
