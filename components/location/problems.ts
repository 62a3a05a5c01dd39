import type { NoLocationCause } from '@/domain/vocabulary';
import { openLocationSettings } from '@/hooks/location';
import type { OwnPosition } from '@/services/location';

export const WHY_LOCATION =
  'Your position is recorded with each attempt, scan and piece of evidence, as proof that you were there. ' +
  'It is read only at those moments, or when you tap “Locate me”. You are never tracked.';

export interface Problem {
  title: string;
  message: string;
  /** Where the cause can be put right, on a device that lets us open it. */
  settings?: { label: string; onPress: () => void };
}

function settingsAction(which: 'app' | 'services'): Problem['settings'] {
  const open = openLocationSettings;
  return open ? { label: 'Open Settings', onPress: () => open(which) } : undefined;
}

export function approximateProblem(): Problem {
  return {
    title: 'Approximate location only',
    message: 'This device shares only your general area. Turn on precise location for this app in Settings.',
    settings: settingsAction('app'),
  };
}

export function problemOf(cause: NoLocationCause, permission: OwnPosition['permission']): Problem {
  if (cause === 'servicesOff') {
    const message = 'Turn on location for this device in Settings.';
    return { title: 'Location services are off', message, settings: settingsAction('services') };
  }
  if (cause !== 'denied') {
    return { title: 'No position found', message: 'Step outside or near a window, then try again.' };
  }
  if (permission !== 'blocked') {
    const message = 'You did not allow location. Try again to be asked once more.';
    return { title: 'Location not allowed', message, settings: settingsAction('app') };
  }
  return {
    title: 'Location is blocked',
    message: openLocationSettings
      ? 'This app may no longer ask. Allow location while using the app, in Settings.'
      : 'Allow location for this site in your browser’s site settings, beside the address bar.',
    settings: settingsAction('app'),
  };
}
