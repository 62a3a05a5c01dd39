import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import type { JobFormOutput } from '@/domain/job';
import { useDraft, type Draft } from '@/hooks/drafts';
import { useJobForm } from '@/hooks/jobForm';
import { failedWith } from '@/hooks/failure';
import { heldJob, useCreateJob } from '@/hooks/jobs';
import { useMe } from '@/hooks/session';
import { useTimeZone } from '@/hooks/today';
import { BLANK_JOB, changedFields, sameCaseAs, type JobValues } from '@/utils/jobForm';
import { ChangeFailure } from './ChangeFailure';
import { JobForm } from './JobForm';
import { NotOffered } from './NotOffered';

/** The id is part of the draft, so that saving again after a lost reply makes one job. */
interface NewJobDraft {
  id: string;
  values: JobValues;
}

export function NewJobScreen(): ReactElement | null {
  const { like } = useLocalSearchParams<{ like?: string }>();
  const zone = useTimeZone();
  const sibling = like && heldJob(like);
  const draft = useDraft<NewJobDraft>(like ? `job/new/${like}` : 'job/new');
  if (useMe().role !== 'dispatcher') return <NotOffered title="New job" message="Only dispatchers create jobs." />;
  return draft.ready ? <NewJob draft={draft} start={sibling ? sameCaseAs(sibling, zone) : BLANK_JOB} /> : null;
}

function NewJob({ draft, start }: { draft: Draft<NewJobDraft>; start: JobValues }): ReactElement {
  const [id, setId] = useState(() => draft.value?.id ?? randomUUID());
  const [createdId, setCreatedId] = useState<string>();
  const create = useCreateJob(id);
  const form = useJobForm(draft.value?.values ?? start, (values) => {
    if (create.isSuccess || changedFields(start, values).length === 0) void draft.clear();
    else draft.save({ id, values });
  });

  function save(fields: JobFormOutput): void {
    setCreatedId(undefined);
    create.mutateAsync(fields, { onSuccess: () => router.replace(`/jobs/${id}`) }).then(draft.clear, (error: Error) => {
      if (!failedWith(error, 'idReused')) return;
      setCreatedId(id);
      setId(randomUUID());
    });
  }
  function discard(): void {
    setId(randomUUID());
    form.reset(start);
  }

  return (
    <JobForm
      header={<Header title="New job" back />}
      form={form}
      saving={create.isPending}
      onSave={save}
      onDiscardDraft={id === draft.value?.id ? discard : undefined}
    >
      {createdId ? (
        <Notice
          tone="warning"
          title="An earlier save of this form arrived"
          message="That job lacks what you have changed since. Edit it, or save again to create a second job."
          action={{ label: 'Open that job', onPress: () => router.push(`/jobs/${createdId}`) }}
        />
      ) : (
        <ChangeFailure error={create.error} />
      )}
    </JobForm>
  );
}
