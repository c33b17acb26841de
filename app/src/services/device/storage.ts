import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Storage } from './device';

// On Android, AsyncStorage holds 6 MB in all and can't read back an entry of over 2 MB. So a long
// value goes into a file, as AsyncStorage does by itself on iOS, and its entry says so.
const LONGEST_ENTRY = 100_000;
const IN_FILE = '(in a file)';

const fileOf = (key: string): File => new File(Paths.document, key.replace(/[^\w.]/g, '-'));

async function writeFile(key: string, value: string): Promise<void> {
  // Written aside, so that a full disk or a crash leaves the last value whole.
  const draft = fileOf(`${key}.draft`);
  draft.write(value);
  await draft.move(fileOf(key), { overwrite: true });
}

function deleteFile(key: string): void {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

const androidStorage: Storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: async (key) => {
    const entry = await AsyncStorage.getItem(key);
    return entry === IN_FILE ? fileOf(key).text() : entry;
  },
  setItem: async (key, value) => {
    if (value.length > LONGEST_ENTRY) {
      await writeFile(key, value);
      await AsyncStorage.setItem(key, IN_FILE);
    } else {
      await AsyncStorage.setItem(key, value);
      deleteFile(key);
    }
  },
  removeItem: async (key) => {
    await AsyncStorage.removeItem(key);
    deleteFile(key);
  },
};

export const storage: Storage = Platform.OS === 'android' ? androidStorage : AsyncStorage;
