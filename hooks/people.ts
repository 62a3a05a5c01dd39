import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import type { Invite, Me } from '@/domain/people';
import type { InviteInput, Member, MemberEdit, OrganizationInput, ProfileEdit } from '@/domain/team';
import { api, type ApiFailure } from '@/services/api';
import { showBanner } from '@/services/banner';
import { callForMe, refreshMe } from '@/services/profile';
import { queryClient } from '@/services/queryCache';

export { chooseOwnTheme } from '@/services/profile';

const KEYS = { me: ['me'], members: ['members'], invites: ['members', 'invites'] };

type Change<Input> = UseMutationResult<unknown, ApiFailure, Input>;

/** Someone with no organization has no socket, and gives `everyMs` to hear of an invite. */
export function useOwnProfileSync(everyMs?: number): UseQueryResult<Me> {
  return useQuery({ queryKey: KEYS.me, queryFn: refreshMe, staleTime: 0, refetchInterval: everyMs });
}

export function useUpdateMe(): Change<ProfileEdit> {
  return useMutation({ mutationFn: (edit) => callForMe(() => api.patch('/me', edit)) });
}

export function useFoundOrganization(): Change<OrganizationInput> {
  return useMutation({
    mutationFn: (input) => callForMe(() => api.post('/organizations', input).then(() => api.get('/me'))),
  });
}

export function useAcceptInvite(): Change<{ id: string; displayName: string }> {
  return useMutation({ mutationFn: ({ id, ...name }) => callForMe(() => api.post(`/invites/${id}/accept`, name)) });
}

async function wholeList<Item>(path: string, sortedBy: (item: Item) => string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, { limit: LIMITS.maxPageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items.sort((a, b) => sortedBy(a).localeCompare(sortedBy(b)));
}

const membersQuery = {
  queryKey: KEYS.members,
  queryFn: (): Promise<Member[]> => wholeList<Member>('/users', ({ displayName }) => displayName),
  meta: { offline: true },
};

/** By name. It holds the user, and the deactivated members whom they manage. */
export function useMembers(): UseQueryResult<Member[]> {
  // The counts of open jobs change without a word about the team.
  return useQuery({ ...membersQuery, staleTime: 0 });
}

export function useHasSubServers({ id, role }: Me): boolean {
  const { data: members = [] } = useQuery({ ...membersQuery, enabled: role === 'server' });
  return members.some(({ parentServerId, active }) => active && parentServerId === id);
}

export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: KEYS.invites,
    queryFn: () => wholeList<Invite>('/invites', ({ email }) => email),
    meta: { offline: true },
  });
}

function useTeamChange<Input>(send: (input: Input) => Promise<unknown>): Change<Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: () =>
      Promise.all([KEYS.members, KEYS.me].map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}

export function useSendInvite(): Change<InviteInput> {
  return useTeamChange(async (input) => {
    await api.post('/invites', input);
    showBanner({ tone: 'success', title: 'Invite sent', detail: input.email });
  });
}

export function useRevokeInvite(): Change<string> {
  return useTeamChange((id) => api.delete(`/invites/${id}`));
}

export function useEditMember(id: string): Change<MemberEdit> {
  return useTeamChange((edit) => api.patch(`/users/${id}`, edit));
}
