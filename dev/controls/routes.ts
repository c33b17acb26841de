import { instantSchema } from '@tikir/core/contract/common';
import type { Services } from '@tikir/server/context/services';
import { wholeList } from '@tikir/server/db/pages';
import { TELEGRAM_WEBHOOK_PATH } from '@tikir/server/gateways/telegram';
import type { Api } from '@tikir/server/http/api';
import { z } from 'zod';
import type { FakeClock } from '../fakeClock';
import type { FakePush } from '../fakePush';
import type { FakeTelegram } from '../fakeTelegram';
import { moveClock } from './moveClock';
import { CONTROLS_PAGE } from './page';
import { watchCalls } from './watchCalls';

export interface StandIns {
  clock: FakeClock;
  push: FakePush;
  telegram: FakeTelegram;
}

const config = { access: 'public' } as const;

export function addControls(
  api: Api,
  services: Services,
  { clock, push, telegram }: StandIns,
): void {
  api.get('/dev', { config }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(CONTROLS_PAGE),
  );

  api.get('/dev/clock', { config }, () => ({ now: clock.now() }));

  api.post(
    '/dev/clock',
    { config, schema: { body: z.object({ now: instantSchema.optional() }) } },
    async ({ body }) => {
      await moveClock(services, clock, body.now);
      return { now: clock.now() };
    },
  );

  api.put(
    '/dev/push-gateway',
    { config, schema: { body: z.object({ isOn: z.boolean() }) } },
    ({ body }) => {
      services.push = body.isOn ? push : undefined;
      return {};
    },
  );

  api.get('/dev/pushes', { config }, () => wholeList(push.sent));

  api.get('/dev/telegram/messages', { config }, () => {
    const sent = telegram.calls.filter((call) => call.method === 'sendMessage');
    return wholeList(sent.map(({ body, messageId }) => ({ ...body, message_id: messageId })));
  });

  api.post('/dev/telegram/update', { config }, async ({ body }, reply) => {
    const answer = await api.inject({
      method: 'POST',
      url: TELEGRAM_WEBHOOK_PATH,
      headers: { 'x-telegram-bot-api-secret-token': services.telegram?.webhookSecret },
      payload: body as object,
    });
    return reply.status(answer.statusCode).send(answer.json());
  });

  // A closed app's last write may still be under way, and could deadlock with the deletes.
  const betweenCalls = watchCalls(api);
  api.post('/dev/reset', { config }, async () => {
    await betweenCalls(async () => {
      for (const table of ['workspaces', 'taskDefs', 'users', 'signInAttempts'] as const) {
        await services.db.deleteFrom(table).execute();
      }
    });
    push.reset();
    telegram.reset();
    return {};
  });
}
