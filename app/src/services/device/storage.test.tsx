import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@tikir/core/limits';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { storage } from './storage';

const KEY = 'tikir.copy.agendas';
const LONG_LIST = 'ş'.repeat(LIMITS.tasks * LIMITS.noteLength);

// The library's own mock, with the limit that Android puts on one entry.
const readEntry = AsyncStorage.getItem.getMockImplementation();
AsyncStorage.getItem.mockImplementation(async (key) => {
  const entry = await readEntry(key);
  if (Platform.OS === 'android' && Buffer.byteLength(entry ?? '') > 2 * 1024 * 1024)
    throw new Error('Row too big to fit into CursorWindow');
  return entry;
});

test('a list of 4 MB is read back whole', async () => {
  await storage.setItem(KEY, LONG_LIST);

  expect((await storage.getItem(KEY)).length).toBe(LONG_LIST.length);
});

test('a long list that is emptied leaves no file', async () => {
  await storage.setItem(KEY, LONG_LIST);

  await storage.setItem(KEY, '{}');

  expect(new File(Paths.document, KEY).exists).toBe(false);
});
