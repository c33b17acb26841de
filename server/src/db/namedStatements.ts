import { hash } from 'node:crypto';
import pg from 'pg';

/** Names a statement, so that PostgreSQL plans it once for each connection and not at each call. */
export function named(text: string): string {
  return `/* name ${hash('sha1', text)} */ ${text}`;
}

/** Hands a statement's name to pg. Kysely passes on only the text, so the name travels in it. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It passes every overload on.
  override query(text: any, ...rest: any[]): any {
    const name = /^\/\* name (\w+)/.exec(text)?.[1];
    return super.query(name ? { name, text } : text, ...rest);
  }
}
