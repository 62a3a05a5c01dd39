/** Asks the system to run the queue now and then while the app is closed, or stops asking. */
export type SetBackgroundSending = (wanted: boolean) => Promise<void>;
