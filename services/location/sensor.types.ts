import type { NoLocationCause } from '@/domain/vocabulary';

/** `denied` can be asked again; `blocked` can only be changed in settings. */
export type Permission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Reading {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the system says it was measured, in milliseconds. */
  at: number;
  mocked: boolean;
}

/** The device's positioning. Any of its promises may reject, or never settle. */
export interface Sensor {
  permission(): Promise<Permission>;
  /** Shows the system's prompt. */
  request(): Promise<Permission>;
  servicesOn(): Promise<boolean>;
  /** Reports readings until the returned function is called. */
  watch(onReading: (reading: Reading) => void, onFailure: (cause: NoLocationCause) => void): () => void;
  /** The oldest that a reading may be and still count as current. */
  maxAgeMs: number;
  /** True where a reading's time may come from the satellites and not from the device's clock. */
  hasOwnClock: boolean;
  /** Null in a browser, where a page cannot open them. */
  openSettings: ((which: 'app' | 'services') => void) | null;
}
