import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { AppState } from 'react-native';
import { secrets } from '@/services/secrets';
import type { Device } from './device.types';

let lastTask: Promise<unknown> = Promise.resolve();

export const device: Device = {
  // The model, not the name that its owner gave it: this goes into records that others read.
  name: () => modelName ?? osName ?? 'Phone',
  defaultServerUrl: () => process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  usesCookie: false,
  isSecure: () => true,
  plain: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  secret: secrets,
  randomId: () => randomUUID(),
  exclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  },
  tellTabs: () => undefined,
  onTabNews: () => undefined,
  onWake(listener) {
    AppState.addEventListener('change', (state) => state === 'active' && listener());
  },
};
