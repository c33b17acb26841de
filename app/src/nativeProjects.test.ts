import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const SOURCES = {
  app: ['package.json', 'app.json', 'app.config.ts', 'assets', 'locales'],
  dev: ['package.json', 'app.config.ts'],
};

// A copy, so that a developer's own native folders stay. It lies where it finds `node_modules`.
await mkdir('.cache', { recursive: true });
const copy = await mkdtemp(resolve('.cache/prebuild-'));
afterAll(() => rm(copy, { recursive: true }));

beforeAll(async () => {
  for (const [project, names] of Object.entries(SOURCES)) {
    for (const name of names)
      await cp(join(project, name), join(copy, project, name), { recursive: true });
  }
  await Promise.all(Object.keys(SOURCES).map(prebuild));
}, 180_000);

function prebuild(project) {
  return promisify(execFile)(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: join(copy, project),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
    },
  });
}

/** The generated file whose path ends so, with no spaces between its tags. */
async function generated(folder, ending) {
  const paths = await readdir(join(copy, folder), { recursive: true });
  const text = await readFile(
    join(
      copy,
      folder,
      paths.find((path) => path.endsWith(ending)),
    ),
    'utf8',
  );
  return text.replace(/>\s+</g, '><');
}

describe.each([
  ['app', 'app.tikir'],
  ['dev', 'app.tikir.dev'],
])('the native projects of %s', (project, id) => {
  const manifest = () => generated(`${project}/android/app/src/main`, 'AndroidManifest.xml');
  const ios = (ending) => generated(`${project}/ios`, ending);

  test(`Android installs it as ${id}`, async () => {
    expect(await generated(`${project}/android/app`, 'build.gradle')).toContain(
      `applicationId '${id}'`,
    );
  });

  test('the manifest asks for just the permissions that are used', async () => {
    const asked = (await manifest()).match(/(?<=android\.permission\.)\w+(?="\/>)/g);

    expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test.each([
    ['opens tikir:// links', 'android:scheme="tikir"'],
    ['keeps the stored lists out of backups', 'android:allowBackup="false"'],
    ['rings pushes on the reminders’ channel', 'channel_id" android:value="taskReminders"'],
  ])('the manifest %s', async (_case, entry) => {
    expect(await manifest()).toContain(entry);
  });

  test.each([
    [
      'has the scene that iOS 27 needs',
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate<',
    ],
    ['allows the background task', '<string>com.expo.modules.backgroundtask.processing</string>'],
    ['says why the camera is used', '<key>NSCameraUsageDescription</key><string>Tıkır uses'],
    ['keeps HTTPS required', '<key>NSAllowsArbitraryLoads</key><false/>'],
  ])('Info.plist %s', async (_case, entry) => {
    expect(await ios('Info.plist')).toContain(entry);
  });

  test('Info.plist asks for no microphone or Face ID', async () => {
    expect(await ios('Info.plist')).not.toMatch(/NSMicrophone|NSFaceID/);
  });

  test.each([
    [
      'time-sensitive alerts',
      '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
    ],
    ['Sign in with Apple', '<key>com.apple.developer.applesignin</key>'],
  ])('it is entitled to %s', async (_case, entry) => {
    expect(await ios('.entitlements')).toContain(entry);
  });
});

test('Google can return to the app on iOS', async () => {
  expect(await generated('app/ios', 'Info.plist')).toContain('com.googleusercontent.apps.123');
});
