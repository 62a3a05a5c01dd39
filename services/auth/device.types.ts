import type { KeyValueStore } from '../secrets.types';

export interface Access {
  sessionId: string;
  token: string;
  /** By this device's own clock, so a wrong clock does no harm. */
  usableUntil: number;
  /** How many refreshes the session has had. */
  rotation: number;
}

/** What one tab tells the others after changing the stored session. */
export interface TabNews {
  access: Access | null;
}

/** All that the session needs from the platform. */
export interface Device {
  name(): string;
  /** The server to use until the user names another. */
  defaultServerUrl(): string;
  /** True in a browser: the refresh token lives in an HttpOnly cookie, and the server is the page's own. */
  usesCookie: boolean;
  /** False for a page on plain HTTP away from localhost, which browsers deny locks, keys, camera and location. */
  isSecure(): boolean;
  /** Goes with the app when it is uninstalled. */
  plain: KeyValueStore;
  /** May outlive the app, and may be locked. */
  secret: KeyValueStore;
  randomId(): string;
  /** Runs one task at a time, across tabs too. */
  exclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  tellTabs(news: TabNews): void;
  onTabNews(listener: (news: TabNews) => void): void;
  /** The app came to the front, or the network came back. */
  onWake(listener: () => void): void;
}
