/** The app's one way to a position: a capture, or a tap on "Locate me". */
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createLocator, type Locator, type LocatorHost, type LocatorState } from '@/services/location/locator';
import type { Fix } from '@/services/location/search';
import { sensor } from '@/services/location/sensor';
import type { Permission } from '@/services/location/sensor.types';
import { session } from '@/services/session';

export interface OwnPosition {
  /** The newest fix of any capture or "Locate me". Kept in memory only. */
  fix: Fix | null;
  permission: Permission | 'unknown';
  locating: boolean;
}

export const ownPositionStore = createStore<OwnPosition>(() => ({ fix: null, permission: 'unknown', locating: false }));

session.onSignOut(() => ownPositionStore.setState({ fix: null }));

const host: LocatorHost = {
  sensor,
  onFix: (fix) => ownPositionStore.setState({ fix }),
  onPermission: (permission) => ownPositionStore.setState({ permission }),
  // iOS is "inactive" under its own prompts and Control Centre, with the app still on screen.
  isInForeground: () => AppState.currentState !== 'background',
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};

export const openLocationSettings = sensor.openSettings;

export function newLocator(): Locator {
  return createLocator(host);
}

/** Looks at the permission now and on each return to the app. It reads no position. */
export function watchPermission(): () => void {
  const look = (): void => void sensor.permission().then(host.onPermission, () => undefined);
  look();
  return host.watchForeground((inForeground) => inForeground && look());
}

/** Reads one fix, which stays on the device. The state is `idle` if the app was left before it came. */
export function locateMe(): Promise<{ state: LocatorState; permission: OwnPosition['permission'] }> {
  ownPositionStore.setState({ locating: true });
  const locator = newLocator();
  const close = locator.open(true);
  return new Promise((resolve) => {
    const unsubscribe = locator.store.subscribe((state) => {
      if (state.phase === 'locating') return;
      unsubscribe();
      close();
      ownPositionStore.setState({ locating: false });
      resolve({ state, permission: ownPositionStore.getState().permission });
    });
  });
}
