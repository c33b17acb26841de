import type { Person } from './person';

export interface BotMessage {
  message_id: number;
  chat_id: number;
  text: string;
  reply_markup?: { inline_keyboard?: { text: string; callback_data: string }[][] };
}

/** A person's side of their private chat with the bot. */
export class TelegramChat {
  readonly id: number;
  private readonly person: Person;
  private updates = 0;

  constructor(person: Person, id: number) {
    this.person = person;
    this.id = id;
  }

  /** Asks for a link in the app, opens it and presses Start. */
  static async linkedTo(person: Person, id = 7001): Promise<TelegramChat> {
    const chat = new TelegramChat(person, id);
    await chat.open((await person.post('/telegram/link')).url);
    return chat;
  }

  async open(url: string): Promise<void> {
    await this.say(`/start ${url.split('start=')[1]}`);
  }

  async say(text: string, replyTo?: BotMessage): Promise<void> {
    // Telegram repeats a message's buttons, and no other markup.
    const reply_markup = replyTo?.reply_markup?.inline_keyboard && replyTo.reply_markup;
    const reply_to_message = replyTo && { ...this.envelope(replyTo.message_id), reply_markup };
    await this.send({
      message: { ...this.envelope(10_000 + this.updates), text, reply_to_message },
    });
  }

  /** A photo, a voice note or anything else that is not typed. */
  async sendOther(content: object): Promise<void> {
    await this.send({ message: { ...this.envelope(10_000 + this.updates), ...content } });
  }

  async editLast(text: string): Promise<void> {
    await this.send({ edited_message: { ...this.envelope(10_000 + this.updates - 1), text } });
  }

  async press(message: BotMessage, label: string): Promise<void> {
    const buttons = message.reply_markup?.inline_keyboard?.flat() ?? [];
    const button = buttons.find(({ text }) => text.includes(label));
    if (!button) throw new Error(`No button says "${label}"`);
    await this.pressData(button.callback_data, message);
  }

  async pressData(data: string, message?: BotMessage): Promise<void> {
    const press = { id: String(this.updates), from: { id: this.id }, data };
    await this.send({
      callback_query: {
        ...press,
        message: message && {
          ...this.envelope(message.message_id),
          reply_markup: message.reply_markup,
        },
      },
    });
  }

  /** What the bot has sent here, oldest first. */
  async messages(): Promise<BotMessage[]> {
    const all: BotMessage[] = await this.person.list('/dev/telegram/messages');
    return all.filter((message) => message.chat_id === this.id);
  }

  async lastMessage(): Promise<BotMessage> {
    const last = (await this.messages()).at(-1);
    if (!last) throw new Error('The bot has sent nothing');
    return last;
  }

  private envelope(messageId: number): object {
    return {
      message_id: messageId,
      date: 1,
      chat: { id: this.id, type: 'private' },
      from: { id: this.id },
    };
  }

  private async send(update: object): Promise<void> {
    this.updates += 1;
    await this.person.post('/dev/telegram/update', { update_id: this.updates, ...update });
  }
}
