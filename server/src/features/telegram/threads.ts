import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

type Thread = Selectable<Tables['telegramThreads']>;

export async function saveThread(
  db: Database,
  thread: Insertable<Tables['telegramThreads']>,
): Promise<void> {
  await db
    .insertInto('telegramThreads')
    .values(thread)
    // Message numbers start again when the server is given another bot.
    .onConflict((conflict) =>
      conflict
        .columns(['chatId', 'telegramMessageId'])
        .doUpdateSet({ note: null, takesReplies: false, ...thread }),
    )
    .execute();
}

export async function findThread(
  db: Database,
  chatId: string,
  telegramMessageId: number | undefined,
): Promise<Thread | undefined> {
  if (telegramMessageId === undefined) return undefined;
  return db
    .selectFrom('telegramThreads')
    .selectAll()
    .where('chatId', '=', chatId)
    .where('telegramMessageId', '=', telegramMessageId)
    .executeTakeFirst();
}
