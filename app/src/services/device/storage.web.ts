import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './device';

// A browser gives a site about 5 MB, and the queue must always find room.
const LONGEST_VALUE = 1_500_000;

export const storage: Storage = {
  ...AsyncStorage,
  setItem: async (key, value) => {
    if (value.length > LONGEST_VALUE) throw new Error(`${key} is too large to store`);
    await AsyncStorage.setItem(key, value);
  },
};
