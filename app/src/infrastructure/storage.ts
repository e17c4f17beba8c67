import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './storageTypes';

export const storage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  write: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};
