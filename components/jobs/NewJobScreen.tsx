import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import type { JobFormOutput } from '@/domain/job';
import { useDraft, type Draft } from '@/hooks/drafts';
import { useJobForm } from '@/hooks/jobForm';
import { failedWith, useCreateJob } from '@/hooks/jobs';
import { useMe } from '@/hooks/session';
import { BLANK_JOB, changedFields, type JobValues } from '@/utils/jobForm';
import { ChangeFailure } from './ChangeFailure';
import { JobForm } from './JobForm';
import { NotOffered } from './NotOffered';

/** The id is part of the draft, so that saving again after a lost reply makes one job. */
interface NewJobDraft {
  id: string;
  values: JobValues;
}

export function NewJobScreen(): ReactElement | null {
  const draft = useDraft<NewJobDraft>('job/new');
  if (useMe().role !== 'dispatcher') return <NotOffered title="New job" message="Only dispatchers create jobs." />;
  return draft.ready ? <NewJob draft={draft} /> : null;
}

function NewJob({ draft }: { draft: Draft<NewJobDraft> }): ReactElement {
  const [id, setId] = useState(() => draft.value?.id ?? randomUUID());
  const [createdId, setCreatedId] = useState<string>();
  const create = useCreateJob(id);
  const form = useJobForm(draft.value?.values ?? BLANK_JOB, (values) => {
    if (create.isSuccess || changedFields(BLANK_JOB, values).length === 0) void draft.clear();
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
    form.reset(BLANK_JOB);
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
