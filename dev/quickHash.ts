import { hash } from '@node-rs/argon2';

/** Argon2id at its lowest cost. A hash names its own cost, so it is as quick to check. */
export function quickHash(password: string): Promise<string> {
  return hash(password, { memoryCost: 8, timeCost: 1 });
}
