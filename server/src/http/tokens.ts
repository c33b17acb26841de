import { hash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only a token's hash is stored, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
