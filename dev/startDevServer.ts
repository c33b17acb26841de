import type { AddressInfo } from 'node:net';
import type { Services } from '@tikir/server/context/services';
import { createServer } from '@tikir/server/createServer';
import { openDatabase, type DatabaseOptions } from '@tikir/server/db/database';
import { createTelegramGateway } from '@tikir/server/gateways/telegram';
import type { Api } from '@tikir/server/http/api';
import type { Stop } from '@tikir/server/jobs/runUntilSignalled';
import { startJobs } from '@tikir/server/jobs/startJobs';
import { createLog } from '@tikir/server/log';
import { addControls, type StandIns } from './controls/routes';
import { createFakeClock } from './fakeClock';
import { fakeIdentity } from './fakeIdentity';
import { createFakePush } from './fakePush';
import { startFakeTelegram } from './fakeTelegram';
import { quickHash } from './quickHash';

export interface DevServerOptions
  extends DatabaseOptions, Partial<Pick<StandIns, 'clock' | 'push'>> {
  /** A database that has been migrated. */
  databaseUrl: string;
  host?: string;
  port?: number;
  logLevel?: string;
  /** A release has no push gateway. */
  withPush?: boolean;
  /** Without the background jobs, due work runs only when the clock is set. */
  withJobs?: boolean;
  webAppFolder?: string;
  /** A stand-in Bot API in another process, to be called instead of this server's own. */
  telegramApiRoot?: string;
  telegramTimeoutSeconds?: number;
}

export interface DevServer extends StandIns {
  url: string;
  api: Api;
  services: Services;
  stop: Stop;
}

/** The real server, with stand-ins handed in for everything outside it but the database. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    host = '127.0.0.1',
    port = 0,
    logLevel = 'error',
    withPush = false,
    withJobs = true,
  } = options;
  const standIns = {
    clock: options.clock ?? createFakeClock(),
    push: options.push ?? createFakePush(),
    telegram: await startFakeTelegram(),
  };
  const log = createLog(logLevel);
  const services: Services = {
    db: openDatabase(databaseUrl, log, options),
    log,
    clock: standIns.clock,
    identity: fakeIdentity,
    hashPassword: quickHash,
    push: withPush ? standIns.push : undefined,
    telegram: createTelegramGateway({
      token: '1:dev-bot-token',
      botUsername: 'tikir_dev_bot',
      webhookSecret: 'dev-webhook-secret',
      publicUrl: `http://localhost:${port}`,
      apiRoot: options.telegramApiRoot ?? standIns.telegram.apiRoot,
      timeoutSeconds: options.telegramTimeoutSeconds,
    }),
  };

  const api = await createServer(services, { webAppFolder: options.webAppFolder });
  addControls(api, services, standIns);
  // Only callers close idle connections: a busy test can miss the server's closing, and reuse one.
  api.server.keepAliveTimeout = 0;
  await api.listen({ host, port });
  const stopJobs = withJobs ? startJobs(services, databaseUrl, options.timeouts) : undefined;

  const stop = async (): Promise<void> => {
    await Promise.all([api.close(), stopJobs?.(), standIns.telegram.close()]);
    await services.db.destroy();
  };
  const url = `http://${host === '0.0.0.0' ? 'localhost' : host}:${(api.server.address() as AddressInfo).port}`;
  return { ...standIns, url, api, services, stop };
}
