import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { attemptContent } from '@/domain/capture';
import type { JobDetail } from '@/domain/job';
import { SERVED_OUTCOMES } from '@/domain/vocabulary';
import { useQueuedAttempts } from '@/hooks/attempts';
import { newCaptureId, type Capture } from '@/hooks/capture';
import type { Draft } from '@/hooks/drafts';
import { useAttemptPhotoCount } from '@/hooks/evidence';
import { haptics } from '@/services/haptics';
import { isSameVisit, shownValues, type AttemptDraft, type AttemptValues } from '@/utils/attemptDraft';

export interface AttemptForm {
  id: string;
  form: UseFormReturn<AttemptValues>;
  /** The address that the form opened with, which is the one that the user went to. */
  address: string;
  hasPhoto: boolean;
  /** When the draft that filled the form was left, if one did. */
  resumedFrom: number | null;
  /** A stored attempt is safe on the device, and is sealed once it has its position. */
  stage: 'editing' | 'saving' | 'stored' | 'sealed';
  failure: string | null;
  submit(): void;
  startOver(): void;
}

/** `draft` must have been read. With `served`, the form opens on a served outcome. */
export function useAttemptForm(
  job: JobDetail,
  capture: Capture,
  draft: Draft<AttemptDraft>,
  served: boolean,
): AttemptForm {
  const queued = useQueuedAttempts(job);
  const isSaved = (id?: string): boolean => [...job.attempts, ...queued].some((attempt) => attempt.id === id);
  const [visit, setVisit] = useState(() => {
    // The app may have been killed between storing an attempt and clearing its draft.
    const left = isSaved(draft.value?.id) ? null : draft.value;
    return { left, id: left && isSameVisit(left, Date.now()) ? left.id : newCaptureId() };
  });
  const { id, left } = visit;
  const [address] = useState(job.address);
  const [stage, setStage] = useState<AttemptForm['stage']>('editing');
  const [failure, setFailure] = useState<string | null>(null);
  const hasPhoto = useAttemptPhotoCount(job, id) > 0;
  const taken = useRef(false);

  const outcome = left?.values.outcome;
  const form = useForm<AttemptValues>({
    resolver: standardSchemaResolver(attemptContent) as Resolver<AttemptValues>,
    defaultValues: {
      ...left?.values,
      outcome: served && !SERVED_OUTCOMES.includes(outcome!) ? 'servedPersonally' : outcome,
    },
  });

  useEffect(() => {
    const keep = (): void =>
      void (taken.current || draft.save({ id, values: form.getValues(), touchedAt: Date.now() }));
    // Written before anything is typed, so that a photo still belongs to this attempt after a restart.
    draft.save({ id, values: left?.values ?? {}, touchedAt: Date.now() });
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [draft, form, id, left]);

  async function save(values: AttemptValues): Promise<void> {
    if (taken.current) return;
    // Two browser tabs can open one draft.
    if (isSaved(id)) {
      setVisit({ id: newCaptureId(), left: null });
      return setFailure('This form has been saved once already. Save it again only if this is another attempt.');
    }
    taken.current = true;
    setStage('saving');
    setFailure(null);
    try {
      const { sealed } = await capture.save({
        kind: 'attempt',
        id,
        content: { ...shownValues(values, hasPhoto), address },
      });
      haptics.success();
      await draft.clear();
      setStage('stored');
      await sealed;
      setStage('sealed');
    } catch (error) {
      taken.current = false;
      haptics.error();
      setStage('editing');
      setFailure((error as Error).message);
    }
  }

  return {
    id,
    form,
    address,
    hasPhoto,
    stage,
    failure,
    resumedFrom: left && Object.values(left.values).some(Boolean) ? left.touchedAt : null,
    submit: () => void form.handleSubmit(save, haptics.error)(),
    startOver() {
      form.reset({ notes: '' });
      setVisit({ id: newCaptureId(), left: null });
    },
  };
}
