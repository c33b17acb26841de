import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync('.env.example', 'utf8'));

test('the example settings are accepted, with both providers switched off', () => {
  expect(readSettings(EXAMPLE)).toMatchObject({ GOOGLE_CLIENT_IDS: [], APPLE_CLIENT_IDS: [] });
});

test('client ids may have spaces and a stray comma between them', () => {
  const settings = readSettings({ ...EXAMPLE, APPLE_CLIENT_IDS: ' app.tikir , app.tikir.web, ' });

  expect(settings.APPLE_CLIENT_IDS).toEqual(['app.tikir', 'app.tikir.web']);
});

test('a missing database address is named', () => {
  expect(() => readSettings({})).toThrow('DATABASE_URL: Set it to the address');
});

test('a Telegram token names the settings that it needs beside it', () => {
  expect(() => readSettings({ ...EXAMPLE, TELEGRAM_BOT_TOKEN: '1:abc' })).toThrow(
    /TELEGRAM_BOT_USERNAME.*TELEGRAM_WEBHOOK_SECRET.*PUBLIC_URL/s,
  );
});

const APPLE_IDS = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const KEY_FILE = privateKey.export({ type: 'pkcs8', format: 'pem' });

test.each([
  ['on several lines', KEY_FILE],
  ['on one line', KEY_FILE.replaceAll('\n', '\\n')],
])('Apple’s key may be written %s', (_way, text) => {
  const settings = readSettings({ ...EXAMPLE, ...APPLE_IDS, APPLE_PRIVATE_KEY: text });

  expect(settings.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

test.each([
  ['missing', '', "APPLE_PRIVATE_KEY: Apple's key needs it."],
  ['a file’s name', 'AuthKey.p8', 'APPLE_PRIVATE_KEY: Give the whole text'],
])('an Apple key that is %s is named', (_case, text, message) => {
  expect(() => readSettings({ ...EXAMPLE, ...APPLE_IDS, APPLE_PRIVATE_KEY: text })).toThrow(
    message,
  );
});
