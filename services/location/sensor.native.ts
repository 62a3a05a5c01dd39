import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationSubscription,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Permission, Reading, Sensor } from './sensor.types';

const isAndroid = Platform.OS === 'android';

// Without a zero distance, someone standing still gets one reading and never a better one. Android's own dialog
// would take the app out of the foreground on every try.
const WATCH = { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false };

function permissionOf({ status, canAskAgain, ios, android }: LocationPermissionResponse): Permission {
  if (ios?.accuracy === 'reduced' && status === 'granted') return 'approximate';
  if (android?.accuracy === 'coarse') return 'approximate';
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function readingOf({ coords, timestamp, mocked = false }: LocationObject): Reading {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, at: timestamp, mocked };
}

export const sensor: Sensor = {
  permission: async () => permissionOf(await getForegroundPermissionsAsync()),
  request: async () => permissionOf(await requestForegroundPermissionsAsync()),
  servicesOn: () => hasServicesEnabledAsync(),

  // A watch, because a one-shot request cannot be called off and would go on reading after the capture.
  watch(onReading, onFailure) {
    const fail = (): void => onFailure('timedOut');
    const started: Promise<LocationSubscription | void> = watchPositionAsync(
      WATCH,
      (location) => onReading(readingOf(location)),
      fail,
    ).catch(fail);
    return () => void started.then((subscription) => subscription?.remove());
  },

  maxAgeMs: 15_000,
  hasOwnClock: isAndroid,
  openSettings: (which) =>
    void (isAndroid && which === 'services'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings()),
};
