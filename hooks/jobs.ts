import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { JobDetail, JobEdit, JobInput } from '@/domain/job';
import { versionToSend } from '@/domain/jobRules';
import type { StatusAction } from '@/domain/vocabulary';
import { failedWith } from '@/hooks/failure';
import { useMe } from '@/hooks/session';
import { api, ApiFailure } from '@/services/api';
import { haptics } from '@/services/haptics';
import { detailQuery, reloadJob, settleJob, storeJob } from '@/services/jobs';

export { heldJob, jobKeys, settleJob } from '@/services/jobs';

export type JobChange<Input> = UseMutationResult<JobDetail, Error, Input>;

/** Why a change was not made, for a banner or a notice. */
export function describeFailure(error: Error): { title: string; detail?: string } {
  const title = error.message;
  if (failedWith(error, 'staleVersion')) return { title, detail: 'It has been reloaded. Check it and try again.' };
  const unreachable = error instanceof ApiFailure && error.kind === 'unreachable';
  return unreachable ? { title, detail: 'This needs a connection. Try again when you have one.' } : { title };
}

export function useRefreshJob(id: string): JobChange<void> {
  return useMutation({ mutationFn: () => settleJob(id) });
}

export function useJob(id: string): UseQueryResult<JobDetail> {
  return useQuery(detailQuery(id));
}

/** A call that answers with the job. One that meets a stale version reloads the job before it fails. */
export function useJobChange<Input>(id: string, send: (input: Input) => Promise<JobDetail>): JobChange<Input> {
  return useMutation({
    mutationFn: send,
    onSuccess(job) {
      haptics.success();
      storeJob(job);
    },
    async onError(error) {
      haptics.error();
      if (failedWith(error, 'staleVersion')) await reloadJob(id).catch(() => undefined);
    },
  });
}

export function useCreateJob(id: string): JobChange<Omit<JobInput, 'id'>> {
  return useJobChange(id, (fields) => api.post('/jobs', { ...fields, id }));
}

export function useEditJob(id: string): JobChange<JobEdit> {
  return useJobChange(id, (edit) => api.patch(`/jobs/${id}`, edit));
}

export function useAssignJob(id: string): JobChange<{ assigneeId: string; seen: JobDetail }> {
  return useSettledChange(id, 'assign');
}

export function useStatusAction(id: string): JobChange<{ action: StatusAction; reason?: string; seen: JobDetail }> {
  return useSettledChange(id, 'status');
}

/** `seen` is the job as it was shown when the user chose the action. */
function useSettledChange<Input extends { seen: JobDetail }>(id: string, call: 'assign' | 'status'): JobChange<Input> {
  const me = useMe();
  return useJobChange(id, async ({ seen, ...body }) => {
    const version = versionToSend(me, seen, await settleJob(id));
    return api.post(`/jobs/${id}/${call}`, { ...body, version });
  });
}

export function useVoidAttempt(id: string, attemptId: string): JobChange<string> {
  return useJobChange(id, async (reason) => {
    await settleJob(id);
    await api.post(`/jobs/${id}/attempts/${attemptId}/void`, { reason });
    return api.get(`/jobs/${id}`);
  });
}
