import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { jobForm, type JobFormOutput } from '@/domain/job';
import type { JobValues } from '@/utils/jobForm';

export type JobFormState = UseFormReturn<JobValues, unknown, JobFormOutput>;

/** `onChange` hears every keystroke, to keep a draft. */
export function useJobForm(defaultValues: JobValues, onChange: (values: JobValues) => void): JobFormState {
  const resolver = standardSchemaResolver(jobForm) as Resolver<JobValues, unknown, JobFormOutput>;
  const form = useForm({ resolver, defaultValues });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [form, onChange],
  );
  return form;
}
