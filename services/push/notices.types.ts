/** What a tap on a notice opens. */
export interface Target {
  path: string;
  notificationId?: string;
}

/** It replaces an earlier notice for the same page. */
export interface SystemNotice {
  title: string;
  detail: string;
  target: Target;
}

export type NoticePermission = 'granted' | 'unasked' | 'denied' | 'unavailable';

/** The system's own notices, shown while the app is not in front. */
export interface Notices {
  isInFront(): boolean;
  /** Does what can be done without a tap. A phone asks for permission here. */
  prepare(): Promise<void>;
  permission(): Promise<NoticePermission>;
  /** Call it from a tap. */
  ask(): Promise<void>;
  show(notice: SystemNotice): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also hears of the tap that started the app. Returns the way to stop. */
  onOpen(listener: (target: Target) => void): () => void;
}
