import { Person } from '../client/person';
import { TelegramChat } from '../client/telegramChat';
import type { ServerProcess } from './serverProcess';

/** A member of staff who has linked Telegram. */
export interface Reader {
  person: Person;
  chatId: number;
}

export interface Branch {
  owner: Person;
  staff: Reader[];
}

let lastChatId = 7000;

export async function openBranch(
  server: ServerProcess,
  name: string,
  staffNames: string[],
): Promise<Branch> {
  const owner = await Person.newOwner(server.url, { name });
  const staff: Reader[] = [];
  for (const displayName of staffNames) {
    const person = await owner.addStaff({ displayName, username: displayName });
    const chat = await TelegramChat.linkedTo(person, ++lastChatId);
    staff.push({ person, chatId: chat.id });
  }
  return { owner, staff };
}

/** The same person, calling another server. */
export function through(server: ServerProcess, person: Person): Person {
  return new Person(server.url, person.token, person.workspace, person.id);
}

/** How many messages that name a task the servers have handed to each gateway for a person. */
export function countSent(
  servers: ServerProcess[],
  { person, chatId }: Reader,
  title: string,
): { push: number; telegram: number } {
  const pushes = servers
    .flatMap((server) => server.pushes)
    .filter(({ memberId, body }) => memberId === person.id && body.includes(title));
  const calls = servers
    .flatMap((server) => server.telegram.calls)
    .filter(({ body }) => body.chat_id === chatId && String(body.text).includes(title));
  return { push: pushes.length, telegram: calls.length };
}
