import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Evidence } from '@/domain/captureRecords';
import type { JobDetail } from '@/domain/job';
import type { EvidenceSource } from '@/domain/vocabulary';
import { jobKeys } from '@/hooks/jobs';
import { useOutbox } from '@/hooks/queue';
import { api } from '@/services/api';
import type { OutboxEntry } from '@/services/queue/entry';

export type QueuedEvidence = Extract<OutboxEntry, { kind: 'evidence' }>;

/** An item as screens show it, whether the server has it or it still waits on this device. */
export type EvidenceItem = {
  id: string;
  isPhoto: boolean;
  source: EvidenceSource;
  caption: string;
  fileName: string;
  at: string;
  attemptId: string | null;
} & ({ record: Evidence; entry: null } | { record: null; entry: QueuedEvidence });

function stored(record: Evidence): EvidenceItem {
  const { id, source, caption, fileName, at, attemptId } = record;
  return { id, source, caption, fileName, at, attemptId, isPhoto: record.kind === 'photo', record, entry: null };
}

function queued(entry: QueuedEvidence): EvidenceItem {
  const { source = 'file', caption, fileName, at, attemptId = null } = entry.input;
  const isPhoto = entry.file?.mimeType !== 'application/pdf';
  return { id: entry.id, source, caption: caption ?? '', fileName, at, attemptId, isPhoto, record: null, entry };
}

/** Newest first, with what is unsent at the top. */
export function useEvidenceItems(job: Pick<JobDetail, 'id' | 'evidence'>): EvidenceItem[] {
  const entries = useOutbox(job.id);
  return useMemo(() => {
    const arrived = new Set(job.evidence.map(({ id }) => id));
    const unsent = entries.flatMap((entry) =>
      entry.kind === 'evidence' && !arrived.has(entry.id) ? [queued(entry)] : [],
    );
    return [...job.evidence.map(stored), ...unsent].reverse();
  }, [entries, job.evidence]);
}

export function useAttemptPhotos(job: Pick<JobDetail, 'id' | 'evidence'>, attemptId: string): EvidenceItem[] {
  return useEvidenceItems(job).filter((item) => item.attemptId === attemptId && !item.record?.deletedAt);
}

export function useAttemptPhotoCount(job: Pick<JobDetail, 'id' | 'evidence'>, attemptId: string): number {
  return useAttemptPhotos(job, attemptId).length;
}

export function useDeleteEvidence({ id, jobId }: Evidence): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/evidence/${id}`),
    onSuccess: () => client.invalidateQueries({ queryKey: jobKeys.detail(jobId) }),
  });
}
