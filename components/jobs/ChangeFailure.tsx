import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { describeFailure } from '@/hooks/jobs';

export function ChangeFailure({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  const { title, detail } = describeFailure(error);
  return <Notice tone="danger" title={title} message={detail} />;
}
