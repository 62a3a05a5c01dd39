import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { nameOf } from '@/domain/vocabulary';
import { useIsCramped } from '@/hooks/cramped';
import { useGoBack, useIsWide } from '@/hooks/layout';
import { useSession } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { Avatar } from './Avatar';
import { ConnectionButton } from './ConnectionButton';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** On a narrower phone the title is smaller, and has the avatar's room. */
const ROOMY_FROM = 375;
/** On a phone, a longer title is set smaller before it takes a second line. */
const LARGE_TITLE_CHARS = 16;

interface Props {
  title: string;
  subtitle?: string;
  /** By default, the organization. */
  eyebrow?: string;
  tone?: 'jobs' | 'map' | 'messages' | 'settings';
  /** Shows a back button, which leads here if the page was opened from a link. */
  back?: Href | true;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  eyebrow,
  tone = 'jobs',
  back,
  onBack,
  actions,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(back === true || !back ? '/' : back);
  const { user } = useSession();
  const roomy = useWindowDimensions().width >= ROOMY_FROM;
  const cramped = useIsCramped();
  const wide = useIsWide();
  const large = !cramped && (wide || (roomy && title.length <= LARGE_TITLE_CHARS));
  const above = eyebrow ?? user?.organization?.name;
  return (
    <View style={styles.glow}>
      <Gradient
        name={tone}
        style={[styles.header, cramped && styles.slim, { paddingTop: cramped ? top : top + space.lg }]}
      >
        <View style={[styles.disc, styles.upperDisc]} />
        <View style={[styles.disc, styles.lowerDisc]} />
        <View style={styles.line}>
          {back || onBack ? (
            <IconButton icon="arrow-back" label="Back" variant="glass" round onPress={onBack ?? goBack} />
          ) : (
            user &&
            roomy && (
              <View style={styles.ring}>
                <Avatar name={nameOf(user)} round />
              </View>
            )
          )}
          <View style={styles.words}>
            {Boolean(above) && !cramped && (
              <Text variant="eyebrow" color="onColorMuted" numberOfLines={1}>
                {above}
              </Text>
            )}
            <Text
              role="heading"
              aria-level={1}
              variant={large ? 'headerTitle' : 'dialogTitle'}
              color="onColor"
              numberOfLines={cramped || wide ? 1 : 2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="meta" weight="medium" color="onColorMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.actions}>
            {actions}
            {user?.organization && <ConnectionButton />}
          </View>
        </View>
        {children}
      </Gradient>
    </View>
  );
}

const corners = { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header };

const useStyles = makeStyles((t) => ({
  glow: { ...corners, zIndex: 1, boxShadow: t.shadows.glow },
  header: {
    ...corners,
    overflow: 'hidden',
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    gap: space.md,
  },
  slim: { paddingBottom: 0 },
  disc: { position: 'absolute', borderRadius: radius.round, backgroundColor: t.colors.disc },
  upperDisc: { width: 150, height: 150, top: -60, right: -40 },
  lowerDisc: { width: 100, height: 100, bottom: -45, left: -35 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 68 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.round, borderColor: t.colors.glassEdge },
  words: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
}));
