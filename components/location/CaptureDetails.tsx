import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { formatPosition } from '@/domain/captureFacts';
import type { LocationRecord } from '@/domain/captureRecords';
import { formatMoment } from '@/domain/time';
import { distanceFromAddress, type Pinned } from '@/hooks/location';
import { useMe } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { CaptureSheet } from './CaptureSheet';
import { FlagNotes } from './FlagNotes';

interface Props {
  /** Left out where the viewer may no longer see the job. */
  job?: Pinned;
  capture: LocationRecord;
}

/** Who stood where and when, on which device, with any flags. A tap opens the map and the whole record. */
export function CaptureDetails({ job, capture }: Props): ReactElement {
  const styles = useStyles();
  const zone = useMe().organization?.timeZone ?? 'UTC';
  const [open, setOpen] = useState(false);
  const position = formatPosition(capture);
  const distance = job && distanceFromAddress(job, capture);
  return (
    <View style={styles.details}>
      <Touchable onPress={() => setOpen(true)} accessibilityHint="Opens the location record" style={styles.summary}>
        <IconTile icon={position ? 'location' : 'help'} tone={position ? 'accent' : 'neutral'} size={48} />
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
      <CaptureSheet job={job} capture={capture} zone={zone} visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  details: { gap: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.input },
  words: { flex: 1 },
}));
