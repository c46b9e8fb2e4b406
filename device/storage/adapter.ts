import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from './types';

export function createStorage(): Storage {
  return {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (keys) => AsyncStorage.multiRemove(keys),
    async keysStartingWith(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
