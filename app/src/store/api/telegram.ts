import type { TelegramLink, TelegramStatus } from '@tikir/core/contract/telegram';
import { api, reading, writing } from './api';

const url = '/telegram/link';

export const { useTelegramStatusQuery, useCreateTelegramLinkMutation, useUnlinkTelegramMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      telegramStatus: build.query<TelegramStatus, void>(reading(() => ({ url }))),
      createTelegramLink: build.mutation<TelegramLink, void>(
        writing(() => ({ method: 'POST', url })),
      ),
      unlinkTelegram: build.mutation<TelegramStatus, void>(
        writing(() => ({ method: 'DELETE', url })),
      ),
    }),
  });
