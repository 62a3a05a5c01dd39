import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, type GradientName } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { EVIDENCE_SOURCES, type EvidenceSource } from '@/domain/vocabulary';
import { makeStyles } from '@/hooks/theme';

const TILES: Record<EvidenceSource, { label: string; hint: string; icon: IconName; gradient: GradientName }> = {
  camera: { label: 'Camera', hint: 'Stamped with time and place', icon: 'camera', gradient: 'jobs' },
  library: { label: 'Library', hint: 'Photos you already have', icon: 'images', gradient: 'initials' },
  file: {
    label: 'File',
    hint: `A PDF of up to ${LIMITS.fileBytes / 2 ** 20} MB`,
    icon: 'document-text',
    gradient: 'messages',
  },
};

/** `compact` puts the three side by side, to leave room for what has been added. */
export function SourceTiles({
  compact,
  onChoose,
}: {
  compact: boolean;
  onChoose: (source: EvidenceSource) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tiles, compact && styles.row]}>
      {EVIDENCE_SOURCES.map((source) => {
        const { label, hint, icon, gradient } = TILES[source];
        return (
          <Touchable
            key={source}
            label={label}
            feel="medium"
            onPress={() => onChoose(source)}
            style={compact && styles.grow}
          >
            <Gradient name={gradient} style={[styles.tile, compact ? styles.small : styles.large]}>
              <View style={!compact && styles.disc}>
                <Icon name={icon} size={compact ? 24 : 28} color="onColor" />
              </View>
              <View style={!compact && styles.grow}>
                <Text
                  variant={compact ? 'label' : 'cardTitle'}
                  color="onColor"
                  maxFontSizeMultiplier={compact ? 1.4 : 2}
                >
                  {label}
                </Text>
                {!compact && (
                  <Text variant="meta" color="onColorMuted">
                    {hint}
                  </Text>
                )}
              </View>
              {!compact && <Icon name="chevron-forward" color="onColor" />}
            </Gradient>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  tiles: { gap: space.md },
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  tile: { alignItems: 'center', borderRadius: radius.card, boxShadow: t.shadows.card },
  large: { flexDirection: 'row', gap: space.lg, padding: space.gutter },
  small: { gap: space.xs, paddingVertical: space.md },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: t.colors.glassEdge,
    backgroundColor: t.colors.glass,
  },
}));
