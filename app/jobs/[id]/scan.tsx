import type { ReactElement } from 'react';
import { WithJob } from '@/components/jobs/WithJob';
import { ScanScreen } from '@/components/scanner/ScanScreen';

export default function Scan(): ReactElement {
  return (
    <WithJob title="Scan document" stay>
      {(job, gone) => <ScanScreen job={job} gone={gone} />}
    </WithJob>
  );
}
