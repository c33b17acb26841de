import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { AppleGateway } from '../gateways/apple';
import type { IdentityGateway } from '../gateways/identity';
import type { PushGateway } from '../gateways/push';
import type { TelegramGateway } from '../gateways/telegram';
import type { Clock } from './clock';

/** Everything outside the process, or slow by design. An entry point builds these and hands them in. */
export interface Services<Db extends Database = Database> {
  db: Db;
  clock: Clock;
  log: Logger;
  identity: IdentityGateway;
  hashPassword(password: string): Promise<string>;
  apple?: AppleGateway;
  push?: PushGateway;
  telegram?: TelegramGateway;
}
