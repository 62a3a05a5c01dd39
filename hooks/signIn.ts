import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AUTH, type Proof } from '@/domain/auth';
import { useTicking } from '@/hooks/ticking';
import { api } from '@/services/api';
import { device } from '@/services/auth/device';
import { askForPasskey } from '@/services/auth/passkeys';
import { awaitedCodeStore, requestCode, type AwaitedCode } from '@/services/auth/signIn';
import { haptics } from '@/services/haptics';
import { session } from '@/services/session';

export { connectTo } from '@/services/auth/signIn';

export const choosesServer = !device.usesCookie;
export const { isSecure } = device;

/** What a code or passkey is given for. */
export type Purpose = 'signIn' | 'freshProof';

const PRESENT: Record<Purpose, (proof: Proof) => Promise<void>> = {
  signIn: (proof) => session.signIn(proof),
  freshProof: (proof) => api.post('/auth/proof', proof),
};

/** Without a code it asks for a passkey. It gives false if the user backs out of that. */
export function useProof(purpose: Purpose, onProved?: () => void): UseMutationResult<boolean, Error, Proof> {
  return useMutation({
    async mutationFn(proof: Proof) {
      const passkey = proof.code ? undefined : await askForPasskey();
      if (passkey === null) return false;
      await PRESENT[purpose]({ ...proof, passkey });
      haptics.success();
      return true;
    },
    onSuccess: (proved) => proved && onProved?.(),
    onError: () => haptics.error(),
  });
}

export function useRequestCode(): UseMutationResult<AwaitedCode, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

/** Unset until the device's storage has been read. */
export function useAwaitedCode(): AwaitedCode | null | undefined {
  return useStore(awaitedCodeStore).awaited;
}

export function useIsStillGood(code?: AwaitedCode | null): boolean {
  return useTicking(1000, (now) => code != null && now < code.sentAt + AUTH.codeMs);
}

export function useSecondsToResend({ sentAt }: AwaitedCode): number {
  return useTicking(1000, (now) => {
    // A clock that was put back must not lengthen the wait.
    const waited = Math.abs(now - sentAt);
    return Math.max(0, Math.ceil((AUTH.resendAfterMs - waited) / 1000));
  });
}
