import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './device';

export const secrets: KeyValueStore = AsyncStorage;
