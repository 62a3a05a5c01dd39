import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space, type GradientName } from '@/constants/theme';
import { useIsCramped } from '@/hooks/cramped';
import { makeStyles } from '@/hooks/theme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PullDown } from './PullDown';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  tone?: GradientName;
  onClose: () => void;
  onClosed?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone; on a tablet and in the office it stands in the middle. */
export function Sheet({ title, subtitle, tone = 'jobs', footer, children, ...overlay }: Props): ReactElement {
  const styles = useStyles();
  const wide = useWindowDimensions().width >= layout.column;
  const { bottom } = useSafeAreaInsets();
  const cramped = useIsCramped();
  const band = (
    <Gradient name={tone} style={[styles.band, cramped && styles.tight]}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="dialogTitle" color="onColor" numberOfLines={cramped ? 1 : 2}>
          {title}
        </Text>
        {Boolean(subtitle) && !cramped && (
          <Text variant="meta" color="onColorMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="close" label="Close" variant="glass" round onPress={overlay.onClose} />
    </Gradient>
  );
  return (
    <Overlay {...overlay} label={title} placement={wide ? 'center' : 'bottom'}>
      <PullDown
        handle={band}
        onPulled={overlay.onClose}
        style={[styles.sheet, wide ? styles.floating : { paddingBottom: bottom }]}
      >
        <ScrollView
          tabIndex={0}
          style={styles.scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, cramped && styles.tight]}>{footer}</View>}
      </PullDown>
    </Overlay>
  );
}

const useStyles = makeStyles((t) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: t.colors.page,
  },
  floating: {
    borderWidth: t.scheme === 'dark' ? 1 : 0,
    borderColor: t.colors.edge,
    borderRadius: radius.sheet,
    boxShadow: t.shadows.float,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  tight: { paddingVertical: space.sm },
  words: { flex: 1 },
  scroller: { outlineOffset: -2 },
  content: { padding: space.gutter, gap: space.lg },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: t.colors.edge,
  },
}));
