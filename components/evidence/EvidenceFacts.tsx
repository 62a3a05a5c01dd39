import type { ReactElement } from 'react';
import { CaptureDetails } from '@/components/location/CaptureDetails';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Fact } from '@/components/ui/Fact';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Evidence } from '@/domain/captureRecords';
import { evidenceCode, formatBytes, SOURCE_LABELS, verbFor } from '@/domain/evidence';
import { formatExifTime } from '@/domain/exif';
import { formatPoint, pointOf } from '@/domain/geo';
import type { JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { OUTCOME_LABELS } from '@/domain/vocabulary';
import { useTimeZone } from '@/hooks/today';

function OwnClaims({ item: { exifAt, exifLat, exifLng } }: { item: Evidence }): ReactElement | null {
  const place = pointOf({ lat: exifLat, lng: exifLng });
  if (!exifAt && !place) return null;
  return (
    <Section
      title="What the photo says of itself"
      action={<Chip label="Unverified" tone="warning" icon="help-circle-outline" />}
    >
      <Card>
        <Fact icon="calendar-outline" label="Its own time" value={exifAt && formatExifTime(exifAt)} />
        <Fact icon="locate-outline" label="Its own position" value={place && formatPoint(place)} />
        <Text variant="meta">Read from the file’s EXIF data, which can be edited. The app did not observe it.</Text>
      </Card>
    </Section>
  );
}

export function EvidenceFacts({ job, item }: { job: JobDetail; item: Evidence }): ReactElement {
  const zone = useTimeZone();
  const attempt = job.attempts.find(({ id }) => id === item.attemptId);
  const deleted = item.deletedAt && `${formatMoment(item.deletedAt, zone)}, by ${item.byName}`;
  const during =
    attempt &&
    `${OUTCOME_LABELS[attempt.outcome]}, ${formatMoment(attempt.at, zone)}${attempt.voidedAt ? ' (voided)' : ''}`;
  return (
    <>
      <Section title={`${verbFor(item.source)} by`}>
        <Card>
          <CaptureDetails job={job} capture={item} />
        </Card>
      </Section>
      <OwnClaims item={item} />
      <Section title="Record">
        <Card>
          <Fact icon="trash-outline" label="Deleted" value={deleted} />
          <Fact icon="aperture-outline" label="Source" value={SOURCE_LABELS[item.source]} />
          <Fact icon="walk-outline" label="Attempt" value={during} />
          <Fact icon="cloud-done-outline" label="Received by the server" value={formatMoment(item.receivedAt, zone)} />
          <Fact icon="document-outline" label={`File, ${formatBytes(item.sizeBytes)}`} value={item.fileName} />
          <Fact icon="pricetag-outline" label="Evidence code" value={evidenceCode(item.sha256)} />
          <Fact icon="finger-print-outline" label="SHA-256" value={item.sha256} />
        </Card>
      </Section>
    </>
  );
}
