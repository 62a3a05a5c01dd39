import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView, type MapPin } from '@/components/map/MapView';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { captureFacts } from '@/domain/captureFacts';
import type { LocationRecord } from '@/domain/captureRecords';
import { formatAccuracy } from '@/domain/flags';
import { formatPoint, pointOf, type Point } from '@/domain/geo';
import { formatMoment } from '@/domain/time';
import { distanceFromAddress, isPoor } from '@/hooks/location';
import { CLOSE_UP_M, CloseUp } from './CloseUp';
import { FlagNotes } from './FlagNotes';
import { StatTiles, type Stat } from './StatTiles';

interface Shown {
  door: Point | null;
  capture: LocationRecord;
  zone: string;
}

function statsOf({ door, capture }: Shown): Stat[] {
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
    { icon: 'home', label: 'From the address', value: distanceFromAddress(door, capture) },
  ];
}

function Maps({ door, capture }: Shown): ReactElement | null {
  const { accuracyM, byName } = capture;
  const at = pointOf(capture);
  if (!at) return null;
  const pins: MapPin[] = [{ ...at, id: 'capture', label: byName, icon: 'person' }];
  if (door) pins.unshift({ ...door, id: 'door', label: 'The address', tone: 'success' });
  return (
    <View style={styles.maps}>
      <MapView still label={`Map of ${formatPoint(at)}`} pins={pins} circle={{ ...at, accuracyM }} style={styles.map} />
      {accuracyM !== null && accuracyM <= CLOSE_UP_M && <CloseUp at={at} accuracyM={accuracyM} door={door} />}
    </View>
  );
}

function WholeRecord(shown: Shown): ReactElement {
  const { capture, zone } = shown;
  return (
    <>
      <Maps {...shown} />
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

const styles = StyleSheet.create({ maps: { flexDirection: 'row', gap: space.sm }, map: { flex: 1 } });
