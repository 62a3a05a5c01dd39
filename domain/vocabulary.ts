/** The product's closed sets and their words. Free of schemas, so any screen can load it cheaply. */
export const ROLES = ['dispatcher', 'server', 'subServer'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_LABELS: Record<Role, string> = {
  dispatcher: 'Dispatcher',
  server: 'Server',
  subServer: 'Sub-server',
};

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const FORMER_USER = 'Former user';

/** A deleted account has neither a name nor an address. */
export function nameOf({ displayName, email }: { displayName: string | null; email: string | null }): string {
  return displayName || email || FORMER_USER;
}

export const STATUSES = [
  'Unassigned',
  'Assigned',
  'Accepted',
  'InProgress',
  'Served',
  'NonServed',
  'Completed',
  'Cancelled',
] as const;
export type Status = (typeof STATUSES)[number];
export const STATUS_LABELS: Record<Status, string> = {
  Unassigned: 'Unassigned',
  Assigned: 'Assigned',
  Accepted: 'Accepted',
  InProgress: 'In progress',
  Served: 'Served',
  NonServed: 'Non-served',
  Completed: 'Completed',
  Cancelled: 'Cancelled',
};

export const STATUS_ACTIONS = [
  'accept',
  'decline',
  'start',
  'markNonServed',
  'cancel',
  'reopen',
  'returnForService',
] as const;
export type StatusAction = (typeof STATUS_ACTIONS)[number];

export const PRIORITIES = ['normal', 'rush'] as const;
export const PIN_PRECISIONS = ['manual', 'zip', 'city'] as const;
export type PinPrecision = (typeof PIN_PRECISIONS)[number];

export const OUTCOMES = [
  'servedPersonally',
  'substituteServed',
  'posted',
  'nobodyHome',
  'refused',
  'badAddress',
  'other',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const SERVED_OUTCOMES: readonly Outcome[] = ['servedPersonally', 'substituteServed', 'posted'];
export const OUTCOME_LABELS: Record<Outcome, string> = {
  servedPersonally: 'Served personally',
  substituteServed: 'Substitute served',
  posted: 'Posted',
  nobodyHome: 'Nobody home',
  refused: 'Refused',
  badAddress: 'Bad address',
  other: 'Other',
};

export const CAPTURE_KINDS = ['attempt', 'scan', 'evidence'] as const;
export type CaptureKind = (typeof CAPTURE_KINDS)[number];

export const EVIDENCE_SOURCES = ['camera', 'library', 'file'] as const;
export type EvidenceSource = (typeof EVIDENCE_SOURCES)[number];

/** `skipped`: the user chose not to wait. `interrupted`: the app was closed or hidden before a fix came. */
export const NO_LOCATION_CAUSES = ['denied', 'servicesOff', 'timedOut', 'skipped', 'interrupted'] as const;
export type NoLocationCause = (typeof NO_LOCATION_CAUSES)[number];

export const FLAGS = [
  'noLocation',
  'lowAccuracy',
  'approximate',
  'mocked',
  'clockSkew',
  'implausibleTravel',
  'jobChanged',
  'unsigned',
  'unverified',
] as const;
export type Flag = (typeof FLAGS)[number];

export const NOTIFICATION_TYPES = [
  'assigned',
  'reassigned',
  'message',
  'dueSoon',
  'completed',
  'declined',
  'cancelled',
  'lateArrival',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
