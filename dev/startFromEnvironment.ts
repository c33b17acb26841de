import { migrate } from '@tikir/server/db/migrate';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { seedDemoCafe } from './demo/seedDemoCafe';
import { startDevServer, type DevServer } from './startDevServer';

/** Makes the database if it is missing, migrates it, starts the server and seeds the demo café. */
export async function startFromEnvironment(defaultHost: string): Promise<DevServer> {
  const { HOST, PORT, SEED, PUSH, JOBS, CONNECTIONS, LOG_LEVEL, WEB_APP_FOLDER } = process.env;
  await createDatabaseIfMissing(DATABASE_URL);
  await migrate(DATABASE_URL);

  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    connections: CONNECTIONS ? Number(CONNECTIONS) : undefined,
    host: HOST || defaultHost,
    port: Number(PORT || 3000),
    logLevel: LOG_LEVEL || 'warn',
    withPush: PUSH !== 'false',
    withJobs: JOBS !== 'false',
    webAppFolder: WEB_APP_FOLDER,
  });
  const someone = await server.services.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (SEED !== 'false' && !someone) {
    console.log('Making the demo café…');
    await seedDemoCafe(server.url, new Date().toISOString());
    server.clock.set(new Date().toISOString());
  }

  console.log(
    `Tıkır's dev server is at ${server.url} (test logins and controls: ${server.url}/dev)`,
  );
  return server;
}
