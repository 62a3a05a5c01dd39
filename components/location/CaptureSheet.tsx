import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Sheet } from '@/components/ui/Sheet';
import { captureFacts } from '@/domain/captureFacts';
import type { LocationRecord } from '@/domain/captureRecords';
import { formatAccuracy } from '@/domain/flags';
import { formatMoment } from '@/domain/time';
import { distanceFromAddress, isPoor, type Pinned } from '@/hooks/location';
import { FlagNotes } from './FlagNotes';
import { StatTiles, type Stat } from './StatTiles';

interface Shown {
  job?: Pinned;
  capture: LocationRecord;
  zone: string;
}

function statsOf({ job, capture }: Shown): Stat[] {
  const { accuracyM, deviceId, flags } = capture;
  return [
    {
      icon: 'locate',
      label: 'Accuracy',
      value: accuracyM === null ? null : formatAccuracy(accuracyM),
      tone: isPoor(capture) ? 'warning' : 'accent',
    },
    {
      icon: deviceId ? 'shield-checkmark' : 'shield-outline',
      label: 'Signature',
      value: deviceId ? 'Valid' : flags.includes('unsigned') ? 'None' : 'Not valid',
      tone: deviceId ? 'success' : 'warning',
    },
    { icon: 'home', label: 'From the address', value: job && distanceFromAddress(job, capture) },
  ];
}

function WholeRecord(shown: Shown): ReactElement {
  const { capture, zone } = shown;
  return (
    <>
      <StatTiles stats={statsOf(shown)} />
      <FlagNotes capture={capture} />
      <Card>
        {captureFacts(capture, zone).map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </Card>
    </>
  );
}

export function CaptureSheet({
  visible,
  onClose,
  ...shown
}: Shown & { visible: boolean; onClose: () => void }): ReactElement {
  const subtitle = formatMoment(shown.capture.at, shown.zone);
  return (
    <Sheet visible={visible} onClose={onClose} tone="map" title="Location record" subtitle={subtitle}>
      <WholeRecord {...shown} />
    </Sheet>
  );
}
