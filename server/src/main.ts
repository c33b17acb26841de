import { fileURLToPath } from 'node:url';
import { systemClock } from './context/clock';
import type { Services } from './context/services';
import { createServer } from './createServer';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { hashPassword } from './features/accounts/passwords';
import { createAppleGateway, type AppleGateway } from './gateways/apple';
import { createIdentityGateway } from './gateways/identity';
import { createTelegramGateway, type TelegramGateway } from './gateways/telegram';
import { runUntilSignalled, type Stop } from './jobs/runUntilSignalled';
import { startJobs } from './jobs/startJobs';
import { createLog } from './log';
import { readSettings, type Settings } from './settings';

const WEB_APP_FOLDER = fileURLToPath(new URL('../../app/dist', import.meta.url));

function telegramFrom(settings: Settings): TelegramGateway | undefined {
  const {
    TELEGRAM_BOT_TOKEN: token,
    TELEGRAM_BOT_USERNAME: botUsername,
    TELEGRAM_WEBHOOK_SECRET: webhookSecret,
    PUBLIC_URL: publicUrl,
  } = settings;
  if (!token || !botUsername || !webhookSecret || !publicUrl) return undefined;
  return createTelegramGateway({ token, botUsername, webhookSecret, publicUrl });
}

function appleFrom(settings: Settings): AppleGateway | undefined {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (!teamId || !keyId || !privateKey) return undefined;
  return createAppleGateway({ teamId, keyId, privateKey });
}

async function start(): Promise<Stop> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);

  const log = createLog(settings.LOG_LEVEL);
  const services: Services = {
    db: openDatabase(settings.DATABASE_URL, log),
    clock: systemClock,
    log,
    identity: createIdentityGateway({
      google: settings.GOOGLE_CLIENT_IDS,
      apple: settings.APPLE_CLIENT_IDS,
    }),
    hashPassword,
    apple: appleFrom(settings),
    telegram: telegramFrom(settings),
  };
  if (settings.APPLE_CLIENT_IDS.length > 0 && !services.apple) {
    log.warn('APPLE_PRIVATE_KEY is not set, so deleting an account cannot revoke its Apple token');
  }
  const server = await createServer(services, {
    webAppFolder: WEB_APP_FOLDER,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const stopJobs = startJobs(services, settings.DATABASE_URL);

  return async () => {
    await Promise.all([server.close(), stopJobs()]);
    await services.db.destroy();
  };
}

await runUntilSignalled(start);
