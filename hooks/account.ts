import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { DeviceSession, SecurityEvent } from '@/domain/auth';
import type { Page } from '@/domain/fields';
import type { Job } from '@/domain/job';
import { LIMITS } from '@/domain/limits';
import { usePaged, type Paged } from '@/hooks/paged';
import { useMe } from '@/hooks/session';
import { api } from '@/services/api';
import { deleteAccount } from '@/services/auth/account';
import { showBanner } from '@/services/banner';
import { queryClient } from '@/services/queryCache';
import { session } from '@/services/session';

type Action = UseMutationResult<void, Error, void>;

const LOGS = { mine: '/me/security-log', firm: '/security-log' };
export type LogScope = keyof typeof LOGS;

export const useSecurityLog = (scope: LogScope): Paged<SecurityEvent> =>
  usePaged(['security', 'log', scope], LOGS[scope]);

export const useDevices = (): Paged<DeviceSession> => usePaged(['security', 'devices'], '/auth/sessions');

function useRevocation(path: string): Action {
  return useMutation({
    mutationFn: () => api.delete(path),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['security'] }),
  });
}

/** With no id, all but this one. */
export const useSignOutDevice = (id?: string): Action => useRevocation(id ? `/auth/sessions/${id}` : '/auth/sessions');

export const useEndSessions = (userId: string): Action => useRevocation(`/users/${userId}/sessions`);

export const useSignOut = (): Action => useMutation({ mutationFn: () => session.signOut() });

export function useDeleteAccount(): Action {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showBanner({ tone: 'success', title: 'Your account is deleted' }),
  });
}

/** The jobs that wait for this user's signature. Never from the cache: an account is deleted on the strength of it. */
export function useUnsignedServes(): UseQueryResult<Job[]> {
  const { id: assigneeId } = useMe();
  const withStatus = async (status: Job['status']): Promise<Job[]> =>
    (await api.get<Page<Job>>('/jobs', { status, assigneeId, limit: LIMITS.maxPageSize })).items;
  return useQuery({
    queryKey: ['jobs', 'unsigned'],
    queryFn: async () => (await Promise.all([withStatus('Served'), withStatus('NonServed')])).flat(),
    gcTime: 0,
  });
}
