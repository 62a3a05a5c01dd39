import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AffidavitDetails, AffidavitDraft, SignedAffidavit } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import type { JobDetail } from '@/domain/job';
import { failedWith } from '@/hooks/failure';
import { jobKeys } from '@/hooks/jobs';
import { useMe } from '@/hooks/session';
import { signDraft } from '@/services/affidavits';
import { api, type ApiFailure } from '@/services/api';
import { haptics } from '@/services/haptics';
import { printAffidavit } from '@/services/printer';
import { queryClient } from '@/services/queryCache';

export const printsOnDevice = printAffidavit !== null;

const KEYS = {
  draft: (jobId: string) => ['affidavits', 'draft', jobId],
  signed: (id: string) => ['affidavits', 'signed', id],
};

/** Follows the job's history and the signer's profile, which the facts come from. */
export function useAffidavitDraft(job: JobDetail): UseQueryResult<AffidavitDraft> {
  const { displayName, legalName, address, licence } = useMe();
  return useQuery({
    queryKey: [...KEYS.draft(job.id), job.history.length, displayName, legalName, address, licence],
    queryFn: () => api.post<AffidavitDraft>(`/jobs/${job.id}/affidavits`, {}),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useSaveDetails(
  jobId: string,
): UseMutationResult<AffidavitDraft, ApiFailure, Partial<AffidavitDetails>> {
  return useMutation({
    mutationFn: (details) => api.post<AffidavitDraft>(`/jobs/${jobId}/affidavits`, details),
    async onSuccess(draft) {
      await queryClient.cancelQueries({ queryKey: KEYS.draft(jobId) });
      queryClient.setQueriesData({ queryKey: KEYS.draft(jobId) }, draft);
    },
  });
}

export function useSignAffidavit(draft: AffidavitDraft): UseMutationResult<SignedAffidavit, Error, Strokes> {
  return useMutation({
    mutationFn: (strokes) => signDraft(draft, strokes),
    onSuccess(signed) {
      haptics.success();
      queryClient.setQueryData(KEYS.signed(signed.id), signed);
    },
    async onError(error) {
      haptics.error();
      if (failedWith(error, 'staleFacts')) await queryClient.invalidateQueries({ queryKey: KEYS.draft(draft.jobId) });
    },
    // Also after a failure: the server may have signed, and only its reply been lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: jobKeys.all }),
  });
}

/** What was frozen on signing never changes. Whether it has been superseded does, and is read from the job. */
export function useSignedAffidavit(id: string): UseQueryResult<SignedAffidavit> {
  return useQuery({
    queryKey: KEYS.signed(id),
    queryFn: () => api.get<SignedAffidavit>(`/affidavits/${id}`),
    staleTime: Infinity,
  });
}
