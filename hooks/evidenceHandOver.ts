import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/hooks/session';
import { handOver, recoverPicker } from '@/services/evidence/handOver';
import type { PickedFile } from '@/services/pickers.types';

/** Opens Add evidence with these files already in it. */
export function addFilesToJob(jobId: string, files: PickedFile[]): void {
  handOver({ jobId, screen: 'evidence' }, { files, source: 'file' });
  router.push(`/jobs/${jobId}/evidence`);
}

/** For the root layout. Android may end the app while a picker is in front; this brings the job and its form back. */
export function usePickerRecovery(): void {
  const userId = useSession().user?.id;
  useEffect(() => {
    if (!userId) return;
    recoverPicker().then(
      (place) => {
        if (!place) return;
        router.push(`/jobs/${place.jobId}`);
        router.push(`/jobs/${place.jobId}/${place.screen}`);
      },
      // The app then starts as usual, and the photos are still in the library.
      () => undefined,
    );
  }, [userId]);
}
