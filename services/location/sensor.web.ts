import type { Permission, Sensor } from './sensor.types';

const PERMISSIONS: Record<PermissionState, Permission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};
const PERMISSION_DENIED = 1;

// Safari and Firefox go on answering "prompt" after a grant that lasts only for the visit.
let grantedThisVisit = false;

/** expo-location's web build drops a watch's errors and confuses its ids, so this talks to the browser itself. */
export const sensor: Sensor = {
  async permission() {
    const permission = PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
    return permission === 'undetermined' && grantedThisVisit ? 'granted' : permission;
  },

  // A browser has no call for the prompt alone: the watch that follows shows it, and reports a refusal.
  request: async () => 'granted',
  servicesOn: async () => true,

  watch(onReading, onFailure) {
    const id = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) => {
        grantedThisVisit = true;
        onReading({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          at: timestamp,
          mocked: false,
        });
      },
      // A watch recovers from the other errors by itself, so those are left to the deadline.
      ({ code }) => {
        if (code !== PERMISSION_DENIED) return;
        grantedThisVisit = false;
        onFailure('denied');
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  // A browser that was asked for nothing cached may still date its answer from its last Wi-Fi scan.
  maxAgeMs: 2 * 60_000,
  hasOwnClock: false,
  openSettings: null,
};
