import { listInvites, revokeInvite, sendInvite } from './invites';
import { acceptInvite, foundOrganization } from './joining';
import { editProfile, loadMe } from './me';
import { editMember, listMembers } from './members';
import { route, type Route } from '@/backend/core/route';
import { idParams, pageOf, pageQuery } from '@/domain/fields';
import { inviteRecord, meRecord, organizationRecord, userRecord } from '@/domain/people';
import { acceptInput, inviteInput, memberEdit, memberRecord, organizationInput, profileEdit } from '@/domain/team';

export const routes: Route[] = [
  route({
    method: 'get',
    path: '/me',
    summary: 'Read the caller’s profile, with their organization or their open invites',
    access: 'signedIn',
    reply: meRecord,
    handle: ({ ctx, actor }) => loadMe(ctx.db, ctx, actor.id),
  }),
  route({
    method: 'patch',
    path: '/me',
    summary: 'Change the caller’s profile, theme or notification choices',
    access: 'signedIn',
    body: profileEdit,
    reply: meRecord,
    handle: ({ ctx, actor, body }) => ctx.write((tx) => editProfile(tx, actor, body)),
  }),
  route({
    method: 'post',
    path: '/organizations',
    summary: 'Found an organization, as its first dispatcher',
    access: 'signedIn',
    body: organizationInput,
    reply: organizationRecord,
    status: 201,
    handle: ({ ctx, actor, body }) => ctx.write((tx) => foundOrganization(tx, actor, body)),
  }),
  route({
    method: 'get',
    path: '/invites',
    summary: 'List the open invites that the caller manages',
    access: 'member',
    query: pageQuery,
    reply: pageOf(inviteRecord),
    handle: ({ ctx, actor, query }) => listInvites(ctx, actor, query),
  }),
  route({
    method: 'post',
    path: '/invites',
    summary: 'Invite someone by e-mail',
    access: 'member',
    body: inviteInput,
    reply: inviteRecord,
    status: 201,
    handle: ({ ctx, actor, body }) => sendInvite(ctx, actor, body),
  }),
  route({
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    access: 'member',
    params: idParams,
    handle: ({ ctx, actor, params }) => ctx.write((tx) => revokeInvite(tx, actor, params.id)),
  }),
  route({
    method: 'post',
    path: '/invites/:id/accept',
    summary: 'Accept an invite to the caller’s own address',
    access: 'signedIn',
    params: idParams,
    body: acceptInput,
    reply: meRecord,
    handle: ({ ctx, actor, params, body }) => ctx.write((tx) => acceptInvite(tx, actor, params.id, body.displayName)),
  }),
  route({
    method: 'get',
    path: '/users',
    summary: 'List the organization’s members, with their open jobs counted',
    access: 'member',
    query: pageQuery,
    reply: pageOf(memberRecord),
    handle: ({ ctx, actor, query }) => listMembers(ctx.db, actor, query),
  }),
  route({
    method: 'patch',
    path: '/users/:id',
    summary: 'Change a member’s role or server, or deactivate or reactivate them',
    access: 'member',
    params: idParams,
    body: memberEdit,
    reply: userRecord,
    handle: ({ ctx, actor, params, body }) => ctx.write((tx) => editMember(tx, actor, params.id, body)),
  }),
];
