import { useState, type ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ERRORS } from '@/domain/errors';
import type { JobDetail, JobField, JobFormOutput } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { JOB_FIELD_LABELS } from '@/domain/timeline';
import { useDraft, type Draft } from '@/hooks/drafts';
import { useJobForm } from '@/hooks/jobForm';
import { failedWith } from '@/hooks/failure';
import { heldJob, useEditJob } from '@/hooks/jobs';
import { useGoBack } from '@/hooks/layout';
import { useMe } from '@/hooks/session';
import { useTimeZone } from '@/hooks/today';
import { changedFields, pickFields, valuesOf, type JobValues } from '@/utils/jobForm';
import { ChangeFailure } from './ChangeFailure';
import { JobForm } from './JobForm';
import { NotOffered } from './NotOffered';
import { WithJob } from './WithJob';

const TITLE = 'Edit job';

/** The job as the form opened with it. Nothing that arrives live changes this. */
interface Base {
  version: number;
  values: JobValues;
}

interface EditDraft {
  base: Base;
  values: JobValues;
}

export function EditJobScreen(): ReactElement {
  return <WithJob title={TITLE}>{(job) => <Admission job={job} />}</WithJob>;
}

function Admission({ job }: { job: JobDetail }): ReactElement | null {
  const draft = useDraft<EditDraft>(`job/${job.id}`);
  if (refusalOf(useMe(), job, 'edit')) {
    return (
      <NotOffered title={TITLE} job={job} message="A dispatcher can edit a job until it is completed or cancelled." />
    );
  }
  return draft.ready ? <EditJob job={job} draft={draft} /> : null;
}

function EditJob({ job, draft }: { job: JobDetail; draft: Draft<EditDraft> }): ReactElement {
  const zone = useTimeZone();
  const baseOf = (from: JobDetail): Base => ({ version: from.version, values: valuesOf(from, zone) });
  const [base, setBase] = useState(draft.value?.base ?? baseOf(job));
  const [clashes, setClashes] = useState<JobField[]>([]);
  const edit = useEditJob(job.id);
  const goBack = useGoBack(`/jobs/${job.id}`);

  function keep(from: Base, values: JobValues): void {
    if (edit.isSuccess || changedFields(from.values, values).length === 0) void draft.clear();
    else draft.save({ base: from, values });
  }
  const form = useJobForm(draft.value?.values ?? base.values, (values) => keep(base, values));

  /** Starts again from the job as it is now, with what was typed in `kept` laid over it. */
  function rebase(kept: JobField[]): void {
    const next = baseOf(heldJob(job.id) ?? job);
    const values = { ...next.values, ...pickFields(form.getValues(), kept) };
    setClashes(changedFields(base.values, next.values).filter((field) => values[field] !== next.values[field]));
    setBase(next);
    form.reset(values);
    keep(next, values);
  }

  function save(fields: JobFormOutput): void {
    const changed = changedFields(base.values, form.getValues());
    if (changed.length === 0) return goBack();
    const changes = pickFields({ ...fields, receivedAt: fields.receivedAt ?? job.createdAt }, changed);
    edit
      .mutateAsync({ ...changes, version: base.version }, { onSuccess: goBack })
      .then(draft.clear, (error: Error) => failedWith(error, 'staleVersion') && rebase(changed));
  }

  return (
    <JobForm
      header={<Header title={TITLE} subtitle={job.recipientName} back={`/jobs/${job.id}`} />}
      form={form}
      saving={edit.isPending}
      onSave={save}
      onDiscardDraft={base === draft.value?.base ? () => rebase([]) : undefined}
      addressHint={
        job.pinPrecision === 'manual' ? 'Changing the address replaces the pin that was placed exactly.' : undefined
      }
    >
      {failedWith(edit.error, 'staleVersion') ? (
        <Notice
          tone="danger"
          title={ERRORS.staleVersion.message}
          message="The form now has their changes, and still has yours. Check it and save again."
        >
          {clashes.map((field) => (
            <Text key={field} variant="meta" color="body" weight="medium" numberOfLines={2}>
              {JOB_FIELD_LABELS[field]}: yours would replace “{base.values[field]}”
            </Text>
          ))}
        </Notice>
      ) : (
        <ChangeFailure error={edit.error} />
      )}
    </JobForm>
  );
}
