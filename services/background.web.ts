import type { SetBackgroundSending } from './background.types';

/** A browser sends for as long as a tab of the app is open, and no longer. */
export const setBackgroundSending: SetBackgroundSending = async () => {};
