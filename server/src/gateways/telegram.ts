import { Api } from 'grammy';

export const TELEGRAM_WEBHOOK_PATH = '/telegram/webhook';
// Telegram may have taken a message that it is slow to answer for, and giving up would send it twice.
const TIMEOUT_SECONDS = 35;

export interface TelegramGateway {
  api: Api;
  botUsername: string;
  webhookSecret: string;
  /** Tells Telegram where to send updates. */
  registerWebhook(): Promise<void>;
}

interface TelegramSettings {
  token: string;
  botUsername: string;
  webhookSecret: string;
  publicUrl: string;
  /** Another Bot API server than Telegram's own. */
  apiRoot?: string;
  timeoutSeconds?: number;
}

export function createTelegramGateway(settings: TelegramSettings): TelegramGateway {
  const { token, botUsername, webhookSecret, publicUrl, apiRoot } = settings;
  const api = new Api(token, {
    apiRoot,
    timeoutSeconds: settings.timeoutSeconds ?? TIMEOUT_SECONDS,
  });
  return {
    api,
    botUsername,
    webhookSecret,
    registerWebhook: async () => {
      await api.setWebhook(new URL(TELEGRAM_WEBHOOK_PATH, publicUrl).href, {
        secret_token: webhookSecret,
        allowed_updates: ['message', 'edited_message', 'callback_query'],
      });
    },
  };
}
