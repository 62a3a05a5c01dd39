import { useQuery } from '@tanstack/react-query';
import type { SignInOptions } from '@/domain/auth';
import { useSession } from '@/hooks/session';
import { api } from '@/services/api';

/** How the server signs people in. Unset until it has answered. */
export function useSignInOptions(): SignInOptions | undefined {
  const { serverUrl } = useSession();
  return useQuery({
    queryKey: ['signInOptions', serverUrl],
    queryFn: () => api.anonymous<SignInOptions>('GET', '/auth/options'),
    enabled: serverUrl !== '',
    staleTime: Infinity,
    meta: { offline: true },
  }).data;
}
