import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH } from '@/constants/theme';
import { formatPosition } from '@/domain/captureFacts';
import type { LocationRecord } from '@/domain/captureRecords';
import { doorOf } from '@/domain/door';
import { pointOf } from '@/domain/geo';
import type { JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { distanceFromAddress } from '@/hooks/location';
import { makeStyles } from '@/hooks/theme';
import { useTimeZone } from '@/hooks/today';
import { CaptureSheet } from './CaptureSheet';
import { FlagNotes } from './FlagNotes';
import { MapThumbnail } from './MapThumbnail';

interface Props {
  /** Without it, no distance from the address is shown. */
  job?: JobDetail;
  capture: LocationRecord;
}

/** Who stood where and when, on which device, with any flags. A tap opens the map and the whole record. */
export function CaptureDetails({ job, capture }: Props): ReactElement {
  const styles = useStyles();
  const zone = useTimeZone();
  const [open, setOpen] = useState(false);
  const point = pointOf(capture);
  const position = formatPosition(capture);
  const door = job ? doorOf(job, capture) : null;
  const distance = distanceFromAddress(door, capture);
  return (
    <View style={styles.details}>
      <Touchable onPress={() => setOpen(true)} accessibilityHint="Opens the location record" style={styles.summary}>
        {point ? (
          <MapThumbnail at={point} accuracyM={capture.accuracyM ?? 0} />
        ) : (
          <IconTile icon="time-outline" tone="neutral" size={TOUCH} />
        )}
        <View style={styles.words}>
          <Text variant="meta" weight="medium" color="title">
            {[capture.byName, capture.deviceName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="meta">{formatMoment(capture.at, zone)}</Text>
          {position && <Text variant="meta">{position}</Text>}
          {distance && <Text variant="meta">{distance} from the address</Text>}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      <FlagNotes capture={capture} />
      <CaptureSheet door={door} capture={capture} zone={zone} visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  details: { gap: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.input },
  words: { flex: 1 },
}));
