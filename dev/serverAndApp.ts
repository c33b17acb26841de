import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { runUntilSignalled } from '@tikir/server/jobs/runUntilSignalled';
import { setClock } from './client/controls';
import { startFromEnvironment } from './startFromEnvironment';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
// The QR code then opens a page that offers Expo Go and the development build.
const OFFER_BOTH = ['--go', '--scheme', 'exp+tikir-dev'];

await runUntilSignalled(async () => {
  // Every interface, so that a phone on the same network can reach it.
  const server = await startFromEnvironment('0.0.0.0');
  // The last run may have left the database in the future.
  await setClock(server.url, new Date().toISOString());

  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', ...OFFER_BOTH, ...process.argv.slice(2)],
    {
      cwd: import.meta.dirname,
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_SERVER_PORT: new URL(server.url).port,
      },
    },
  );
  // Expo reads the keyboard, so it is the one that hears Ctrl+C.
  expo.once('exit', () => process.emit('SIGINT', 'SIGINT'));

  return async () => {
    expo.kill();
    await server.stop();
  };
});
