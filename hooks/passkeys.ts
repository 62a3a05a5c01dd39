import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Passkey } from '@/domain/auth';
import type { Page } from '@/domain/fields';
import { usePaged, type Paged } from '@/hooks/paged';
import { useMe, useSession } from '@/hooks/session';
import { useSignInOptions } from '@/hooks/signInOptions';
import { api } from '@/services/api';
import { authenticator } from '@/services/auth/authenticator';
import { device } from '@/services/auth/device';
import { addPasskey, passkeysWorkWith } from '@/services/auth/passkeys';
import { queryClient } from '@/services/queryCache';

const PATH = '/auth/passkeys';
const queryKey = ['security', 'passkeys'];
const offerKey = ['passkeyOffer'];
const onSettled = (): void => void queryClient.invalidateQueries({ queryKey: ['security'] });

export const { name: thisDeviceName } = device;

export function useCanUsePasskeys(): boolean {
  const { serverUrl } = useSession();
  const options = useSignInOptions();
  return options !== undefined && passkeysWorkWith(serverUrl, options.passkeyDomain);
}

export const usePasskeys = (): Paged<Passkey> => usePaged(queryKey, PATH);

/** Takes the name, and gives null if the user backs out. */
export function useAddPasskey(): UseMutationResult<Passkey | null, Error, string> {
  return useMutation({ mutationFn: addPasskey, onSettled });
}

export function useRenamePasskey(id: string): UseMutationResult<Passkey | null, Error, string> {
  return useMutation({ mutationFn: (name) => api.patch<Passkey | null>(`${PATH}/${id}`, { name }), onSettled });
}

export function useRemovePasskey(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.delete(`${PATH}/${id}`), onSettled });
}

/** Due once for each user of a device that can hold a passkey, unless they have one already. */
export function usePasskeyOffer(): { due: boolean; dismiss(): void } {
  const flag = `session.passkeyOffered.${useMe().id}`;
  const { data: due = false } = useQuery({
    queryKey: [...offerKey, flag],
    queryFn: async () =>
      !(await device.plain.get(flag)) &&
      (await authenticator.isBuiltIn()) &&
      (await api.get<Page<Passkey>>(PATH)).items.length === 0,
    enabled: useCanUsePasskeys(),
    staleTime: 'static',
  });
  return {
    due,
    dismiss() {
      queryClient.setQueryData([...offerKey, flag], false);
      // At worst it is offered again.
      device.plain.set(flag, 'yes').catch(() => undefined);
    },
  };
}
