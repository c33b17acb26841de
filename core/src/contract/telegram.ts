import { z } from 'zod';

export const telegramStatusSchema = z.object({
  /** `blocked`: Telegram refused our last message, so the link was dropped. */
  state: z.enum(['unavailable', 'unlinked', 'linked', 'blocked']),
  botUsername: z.string().nullable(),
});
export type TelegramStatus = z.infer<typeof telegramStatusSchema>;

export const telegramLinkSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type TelegramLink = z.infer<typeof telegramLinkSchema>;

export function telegramLinkUrl(botUsername: string, token: string): string {
  return `https://t.me/${botUsername}?start=${token}`;
}

export function isTelegramLinkOf(botUsername: string, url: string): boolean {
  const start = telegramLinkUrl(botUsername, '');
  return url.startsWith(start) && /^[\w-]{1,64}$/.test(url.slice(start.length));
}
