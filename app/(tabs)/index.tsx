import type { ReactElement } from 'react';
import { JobListScreen } from '@/components/jobs/JobListScreen';
import { ListTab } from '@/components/shell/ListTab';

export default function Jobs(): ReactElement {
  return (
    <ListTab icon="briefcase-outline" hint="The job that you choose opens here.">
      <JobListScreen />
    </ListTab>
  );
}
