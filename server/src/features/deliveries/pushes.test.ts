import { cafeWithTask, pushesTo, TelegramChat } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

const { push } = testServer;

/** A café in which only Deniz has something open at 17:00. */
async function denizIsBehind() {
  const cafe = await cafeWithTask(
    { reminderTime: '17:00', completion: 'everyone' },
    { withPush: true },
  );
  await cafe.ece.tick();
  return cafe;
}

test('with no gateway, a phone’s token is refused', async () => {
  const { deniz } = await cafeWithTask();

  const registering = deniz.post('/push/register', { deviceToken: 'phone-1' });

  await expect(registering).rejects.toMatchObject({ code: 'push_unavailable' });
});

test('a phone’s token is handed to the gateway', async () => {
  const { deniz } = await denizIsBehind();

  await deniz.post('/push/register', { deviceToken: 'phone-1' });

  expect(push.registered).toEqual([{ memberId: deniz.id, deviceToken: 'phone-1' }]);
});

test('signing out takes the token back', async () => {
  const { deniz } = await denizIsBehind();
  await deniz.post('/push/register', { deviceToken: 'phone-1' });

  await deniz.post('/auth/sign-out');

  expect(push.registered).toEqual([]);
});

test('a shared phone gets only its newest person’s pushes', async () => {
  const { deniz, ece } = await denizIsBehind();
  await deniz.post('/push/register', { deviceToken: 'phone-1' });

  await ece.post('/push/register', { deviceToken: 'phone-1' });

  expect(push.registered).toEqual([{ memberId: ece.id, deviceToken: 'phone-1' }]);
});

test('a push carries what its buttons need', async () => {
  const { deniz, workspace, clock } = await denizIsBehind();

  await clock.moveTo('2027-03-08 17:00');

  const data = {
    kind: 'reminder',
    workspaceId: workspace.id,
    instanceIds: [(await deniz.instance()).id],
  };
  expect(await pushesTo(deniz)).toMatchObject([{ data }]);
});

test('someone who turned alerts off gets the inbox message and no push', async () => {
  const { deniz, clock } = await denizIsBehind();
  await deniz.put('/push/setting', { pushEnabled: false });

  await clock.moveTo('2027-03-08 17:00');

  expect(await pushesTo(deniz)).toEqual([]);
  expect(await deniz.inbox('reminder')).toHaveLength(1);
});

test.each([
  { failures: 1, pushes: 1 },
  { failures: 2, pushes: 0 },
])(
  'a push is retried once: after $failures failures, $pushes arrive',
  async ({ failures, pushes }) => {
    const { deniz, clock } = await denizIsBehind();
    push.failuresLeft = failures;

    for (const time of ['17:00', '17:01', '17:02']) await clock.moveTo(`2027-03-08 ${time}`);

    expect(await pushesTo(deniz)).toHaveLength(pushes);
  },
);

test('a retry does not nag about a task that was done in the meantime', async () => {
  const { deniz, clock } = await denizIsBehind();
  push.failuresLeft = 1;
  await clock.moveTo('2027-03-08 17:00');
  await deniz.tick();

  await clock.moveTo('2027-03-08 17:01');

  expect(await pushesTo(deniz)).toEqual([]);
});

test('a failing push blocks neither Telegram nor the summary', async () => {
  const { owner, deniz, clock } = await denizIsBehind();
  const chat = await TelegramChat.linkedTo(deniz);
  push.failuresLeft = Infinity;

  await clock.moveTo('2027-03-08 18:00');

  expect((await chat.lastMessage()).text).toContain('Close the till');
  expect(await owner.inbox('summary')).toHaveLength(1);
});
