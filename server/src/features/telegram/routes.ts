import { emptyReplySchema } from '@tikir/core/contract/common';
import { Refusal } from '@tikir/core/contract/refusal';
import { telegramLinkSchema, telegramStatusSchema } from '@tikir/core/contract/telegram';
import type { BotError } from 'grammy';
import type { Update } from 'grammy/types';
import { z } from 'zod';
import type { Services } from '../../context/services';
import { isConnectionError } from '../../db/errors';
import { TELEGRAM_WEBHOOK_PATH, type TelegramGateway } from '../../gateways/telegram';
import type { Api } from '../../http/api';
import { hashToken } from '../../http/tokens';
import { createBot } from './createBot';
import { createLink, telegramStatus, unlink } from './linking';

function webhookRoute(api: Api, services: Services, telegram: TelegramGateway): void {
  const bot = createBot(services, telegram);
  api.post(TELEGRAM_WEBHOOK_PATH, {
    config: { access: 'public' },
    schema: {
      hide: true,
      body: z.looseObject({ update_id: z.number() }),
      response: { 200: emptyReplySchema },
    },
    onRequest: async ({ headers }) => {
      // Hashes are compared, so that the time taken says nothing about the secret.
      const given = hashToken(String(headers['x-telegram-bot-api-secret-token']));
      if (given !== hashToken(telegram.webhookSecret)) throw new Refusal('not_signed_in');
    },
    handler: async ({ body, log }) => {
      await bot.handleUpdate(body as Update).catch(({ error }: BotError) => {
        // An update that we fail is sent again and holds up its chat, which only an outage is worth.
        if (isConnectionError(error)) throw error;
        log.error({ err: error }, 'could not answer a Telegram update');
      });
      return {};
    },
  });
}

export function telegramRoutes(api: Api, services: Services): void {
  if (services.telegram) webhookRoute(api, services, services.telegram);

  api.get('/telegram/link', {
    config: { access: 'member' },
    schema: { response: { 200: telegramStatusSchema } },
    handler: ({ caller }) => telegramStatus(services, caller.member),
  });

  api.post('/telegram/link', {
    config: { access: 'member' },
    schema: { response: { 200: telegramLinkSchema } },
    handler: ({ caller }) => createLink(services, caller),
  });

  api.delete('/telegram/link', {
    config: { access: 'member' },
    schema: { response: { 200: telegramStatusSchema } },
    handler: ({ caller }) => unlink(services, caller),
  });
}
