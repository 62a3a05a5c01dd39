import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from './keyValue.types';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const keyValue: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  async list(prefix) {
    const keys = await keysUnder(prefix);
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.filter((pair): pair is [string, string] => pair[1] != null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  async clear(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
