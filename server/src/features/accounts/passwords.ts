import { hash, verify } from '@node-rs/argon2';
import { unique } from '@tikir/core/collections';
import { tidyText } from '@tikir/core/text/tidy';
import { Semaphore } from 'async-mutex';
import { sql } from 'kysely';

// Hashing shares Node's four threads with gzip and with connecting to the database.
const hashing = new Semaphore(2);

/** Argon2id with the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hashing.runExclusive(() => hash(password));
}

/** What a typed password may be stored as: tidied, or by the first release exactly as typed. */
export function spellingsOf(typed: string): string[] {
  return unique([tidyText(typed), typed]);
}

export async function passwordMatches(passwordHash: string, typed: string): Promise<boolean> {
  const checks = spellingsOf(typed).map((spelling) =>
    hashing.runExclusive(() => verify(passwordHash, spelling)),
  );
  return (await Promise.all(checks)).includes(true);
}

/** The new `formerTemporaryHash`, for an update of `users` that replaces the password. */
export const LAST_TEMPORARY_HASH = sql<string | null>`
  case when password_is_temporary then password_hash else former_temporary_hash end`;
