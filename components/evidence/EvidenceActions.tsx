import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { Evidence } from '@/domain/captureRecords';
import { copyName, deletionRefusal, hasStamp } from '@/domain/evidence';
import { nameForType } from '@/domain/fileType';
import type { JobDetail } from '@/domain/job';
import { useDeleteEvidence } from '@/hooks/evidence';
import { useDownload } from '@/hooks/files';
import { useMe } from '@/hooks/session';

export function EvidenceActions({ job, item }: { job: JobDetail; item: Evidence }): ReactElement | null {
  const refusal = deletionRefusal(useMe(), job, item);
  const saving = useDownload('save');
  const deletion = useDeleteEvidence(item);
  const [asking, setAsking] = useState(false);
  if (item.deletedAt) return null;

  return (
    <Card padded={false}>
      <Row
        icon="download-outline"
        label="Save original"
        hint="Exactly as it was uploaded"
        disabled={saving.busy}
        onPress={() => saving.start(`/evidence/${item.id}/file`, nameForType(item.fileName, item.mimeType))}
      />
      {hasStamp(item) && (
        <Row
          icon="ribbon-outline"
          label="Save stamped copy"
          hint="With its time, position and code"
          disabled={saving.busy}
          onPress={() => saving.start(`/evidence/${item.id}/stamped`, copyName(item, 'stamped'))}
        />
      )}
      {(!refusal || refusal.code === 'ruleViolated') && (
        <Row
          icon="trash-outline"
          label="Delete file"
          hint={refusal?.message}
          danger
          disabled={Boolean(refusal)}
          onPress={() => setAsking(true)}
        />
      )}
      <Dialog
        visible={asking}
        icon="trash-outline"
        tone="danger"
        title="Delete this file?"
        message="It cannot be brought back. The job’s record keeps that you added and deleted it, when, and its hash."
        confirmLabel="Delete"
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => {
          setAsking(false);
          deletion.reset();
        }}
      >
        {deletion.error && <Notice tone="danger" message={deletion.error.message} />}
      </Dialog>
    </Card>
  );
}
