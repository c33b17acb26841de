import { fieldErrors } from '@tikir/core/contract/fieldErrors';
import { Refusal } from '@tikir/core/contract/refusal';
import type { TextKey } from '@tikir/core/text/translate';
import { Bot, type Context } from 'grammy';
import { ZodError } from 'zod';
import type { Services } from '../../context/services';
import type { TelegramGateway } from '../../gateways/telegram';
import { takeReply } from './answers';
import { pressOf } from './buttons';
import { callerIn, chatLanguage, type Chat } from './chatCaller';
import { redeemLink } from './linking';
import { pressDone, pressNote, pressSnooze } from './presses';

const PRESSES = [
  ['done', pressDone],
  ['note', pressNote],
  ['snooze', pressSnooze],
] as const;

/** A refusal in words. Any other error is a fault, and is thrown on. */
function inWords({ t }: Chat, error: unknown): string {
  if (error instanceof Refusal) return error.toReply(t).message;
  if (error instanceof ZodError) return Object.values(fieldErrors(error, t)).join(' ');
  throw error;
}

export function createBot(services: Services, telegram: TelegramGateway): Bot {
  // Without `botInfo`, grammY would ask Telegram for it and wait for as long as that is unreachable.
  const botInfo = { is_bot: true, username: telegram.botUsername } as Bot['botInfo'];
  const bot = new Bot(telegram.api.token, { botInfo, client: telegram.api.options });

  // A private chat has its person's id, which a press carries even when its message is missing.
  const chatWith = async (context: Context, personId: number): Promise<Chat> => {
    const chatId = String(personId);
    return { services, context, chatId, t: await chatLanguage(services, context, chatId) };
  };
  const privateChats = bot.chatType('private');

  privateChats.hears(/^\/start(?:\s+(\S+))?\s*$/, async (context) => {
    const token = context.match[1];
    const memberId = token ? await redeemLink(services, token, String(context.chat.id)) : null;
    const chat = await chatWith(context, context.chat.id);
    if (!memberId)
      return context.reply(chat.t(token ? 'telegram.linkExpired' : 'telegram.howToLink'));
    const { workspace, member } = await callerIn(chat, memberId);
    return context.reply(
      chat.t('telegram.welcome', { workspace: workspace.name, name: member.displayName }),
    );
  });

  privateChats.on('message:text', async (context) => {
    const chat = await chatWith(context, context.chat.id);
    const { text, reply_to_message: repliedTo } = context.message;
    await takeReply(chat, text, repliedTo).catch((error: unknown) =>
      context.reply(inWords(chat, error)),
    );
  });

  const answerWith = (text: TextKey) => async (context: Context & { chat: { id: number } }) =>
    context.reply((await chatWith(context, context.chat.id)).t(text));
  privateChats.on('message', answerWith('telegram.onlyText'));
  privateChats.on('edited_message:text', answerWith('telegram.editsIgnored'));

  for (const [kind, press] of PRESSES) {
    bot.callbackQuery(pressOf(kind), async (context) => {
      const chat = await chatWith(context, context.from.id);
      const answer = await press(chat, context.match[1] ?? '').then(
        (text) => ({ text }),
        (error: unknown) => ({ text: inWords(chat, error), show_alert: true }),
      );
      await context.answerCallbackQuery(answer);
    });
  }
  bot.on('callback_query', (context) => context.answerCallbackQuery());

  return bot;
}
