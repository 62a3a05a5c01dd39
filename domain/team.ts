/** Profiles, organizations, invites and who may change whom. */
import * as z from 'zod';
import { email, line, orNull, paragraph, requiredLine, timeZone, uuid } from './fields';
import { LIMITS } from './limits';
import { userRecord, type Person, type User } from './people';
import { NOTIFICATION_TYPES, ROLES, THEMES, type Role } from './vocabulary';

export const TEAM_LIMITS = { inviteDays: 7, invitesPerHour: 200, invitesPerAddressPerHour: 10 } as const;

const displayName = requiredLine('Your name');
const role = z.enum(ROLES, 'Role is dispatcher, server or subServer.');

export const nameForm = z.object({ displayName });

export const profileForm = nameForm.extend({
  legalName: orNull(line('Legal name')),
  address: orNull(paragraph('Address', LIMITS.addressChars)),
  licence: orNull(line('License')),
});

export const profileEdit = profileForm
  .extend({
    theme: z.enum(THEMES, 'Theme is system, light or dark.'),
    pushEnabled: z.boolean('Notifications are on (true) or off (false).'),
    mutedNotifications: z.array(z.enum(NOTIFICATION_TYPES)).max(NOTIFICATION_TYPES.length),
  })
  .partial();
export type ProfileEdit = z.output<typeof profileEdit>;

/** "america/new york" is America/New_York. An abbreviation is refused, since "EST" would ignore summer time. */
const placeZone = requiredLine('Time zone', 64)
  .overwrite((typed) => typed.replace(/ ?\/ ?/g, '/').replace(/ /g, '_'))
  .regex(/\/|^UTC$/i, 'Give the time zone as a region and city, such as America/Chicago.')
  .pipe(timeZone)
  .transform((typed) => {
    const known = new Intl.DateTimeFormat('en-US', { timeZone: typed }).resolvedOptions().timeZone;
    return known.toLowerCase() === typed.toLowerCase() ? known : typed;
  });

export const organizationForm = nameForm.extend({ name: requiredLine('Organization name'), timeZone: placeZone });

/** The app always asks for a name. A client that sends none leaves the user with the one they have. */
export const organizationInput = organizationForm.partial({ displayName: true });
export type OrganizationInput = z.output<typeof organizationInput>;

export const acceptInput = nameForm.partial();

/** A server's invite is for their own sub-server, so they may leave the parent out. */
export const inviteInput = z.object({ email, role, parentServerId: uuid.nullish() });
export type InviteInput = z.output<typeof inviteInput>;

export const memberEdit = z
  .object({ role, parentServerId: uuid.nullable(), active: z.boolean('Active is true or false.') })
  .partial();
export type MemberEdit = z.output<typeof memberEdit>;

/** `openJobs` counts the member's open jobs, among those that the reader can see. */
export const memberRecord = userRecord.extend({ openJobs: z.number() });
export type Member = z.infer<typeof memberRecord>;

export const CHOOSE_PARENT = 'Choose the server that this sub-server works for.';

export function invitableRoles(person: Person): readonly Role[] {
  if (person.role === 'dispatcher') return ROLES;
  return person.role === 'server' ? ['subServer'] : [];
}

/** A dispatcher manages everyone. A server manages their own sub-servers, but sets no roles. */
export function canManage(person: Person, member: Pick<User, 'parentServerId'>): boolean {
  return person.role === 'dispatcher' || (person.role === 'server' && member.parentServerId === person.id);
}

export function canBeParent(member: Pick<User, 'role' | 'active'>): boolean {
  return member.role === 'server' && member.active;
}
