import * as z from 'zod';
import { NOTIFICATION_TYPES, ROLES, THEMES, type Role } from './vocabulary';

export const organizationRecord = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  createdAt: z.string(),
});
export type Organization = z.infer<typeof organizationRecord>;

export const userRecord = z.object({
  id: z.string(),
  orgId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES).nullable(),
  parentServerId: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userRecord>;

export const inviteRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  parentServerId: z.string().nullable(),
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof inviteRecord>;

export const meRecord = userRecord.extend({
  authSubject: z.string(),
  legalName: z.string().nullable(),
  address: z.string().nullable(),
  licence: z.string().nullable(),
  theme: z.enum(THEMES),
  pushEnabled: z.boolean(),
  mutedNotifications: z.array(z.enum(NOTIFICATION_TYPES)),
  organization: organizationRecord.nullable(),
  invites: z.array(inviteRecord),
  canFound: z.boolean(),
});
export type Me = z.infer<typeof meRecord>;

/** As much of a user as the rules need. */
export interface Person {
  id: string;
  role: Role | null;
}
