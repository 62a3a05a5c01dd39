import { useState, type ReactElement } from 'react';
import { DropTarget } from '@/components/evidence/DropTarget';
import { WithJob } from '@/components/jobs/WithJob';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { JobDetail } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import { countOf } from '@/domain/text';
import { useCapture } from '@/hooks/capture';
import { useEvidenceItems } from '@/hooks/evidence';
import { outsideTray, useEvidenceTray } from '@/hooks/evidenceTray';
import { useGoBack } from '@/hooks/layout';
import { EvidenceCamera } from './EvidenceCamera';
import { EvidenceCard } from './EvidenceSection';
import { SourceTiles } from './SourceTiles';
import { TrayItems } from './TrayItems';

const TITLE = 'Add evidence';

interface Props {
  job: JobDetail;
  gone: boolean;
}

const headerFor = (job: JobDetail): ReactElement => (
  <Header title={TITLE} subtitle={job.recipientName} back={`/jobs/${job.id}`} />
);

function AddEvidence({ job, gone }: Props): ReactElement {
  const capture = useCapture(job);
  const tray = useEvidenceTray(job.id, capture);
  const items = useEvidenceItems(job);
  const goBack = useGoBack(`/jobs/${job.id}`);
  const [shooting, setShooting] = useState(false);
  const heldCount = Object.keys(tray.held).length;
  const others = outsideTray(tray, items);
  const movedOn = gone || !isOpen(job.status);

  const footer =
    heldCount > 0 ? (
      <Button
        label={`Send ${countOf(heldCount, 'item')}`}
        icon="cloud-upload-outline"
        loading={tray.preparing > 0}
        onPress={tray.send}
      />
    ) : (
      others.length > 0 && <Button label="Back to job" variant="outline" onPress={goBack} />
    );

  return (
    <DropTarget onFiles={movedOn ? null : (files) => void tray.addBatch({ files, source: 'file' })}>
      <Screen header={headerFor(job)} footer={footer}>
        {movedOn ? (
          <Notice
            tone="warning"
            title={gone ? 'This job is no longer yours' : 'This job has just been closed'}
            message="What you have added still reaches the office, as a late arrival."
          />
        ) : (
          <SourceTiles
            compact={items.length > 0}
            onChoose={(source) => (source === 'camera' ? setShooting(true) : void tray.pick(source))}
          />
        )}
        <LocationStatus capture={capture} />
        <TrayItems tray={tray} items={items} onSubmit={heldCount === 1 ? tray.send : undefined} />
        {others.length > 0 && <EvidenceCard jobId={job.id} items={others} />}
        {shooting && <EvidenceCamera tray={tray} capture={capture} items={items} onClose={() => setShooting(false)} />}
      </Screen>
    </DropTarget>
  );
}

/** A job that closes while the screen is open keeps it, so that a capture under way can be finished. */
function IfOpen({ job, gone }: Props): ReactElement {
  const open = isOpen(job.status) && !gone;
  const [wasOpen] = useState(open);
  if (wasOpen || open) return <AddEvidence job={job} gone={gone} />;
  return (
    <Screen header={headerFor(job)}>
      <EmptyState
        icon="lock-closed"
        title={gone ? 'This job is no longer yours' : 'This job is closed'}
        message="No more evidence can be added to it."
      />
    </Screen>
  );
}

export function AddEvidenceScreen(): ReactElement {
  return (
    <WithJob title={TITLE} stay>
      {(job, gone) => <IfOpen job={job} gone={gone} />}
    </WithJob>
  );
}
