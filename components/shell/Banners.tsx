import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from '@/components/ui/Appear';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { TONE_ICON } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { dismissBanner, useBanners } from '@/hooks/banner';
import { makeStyles, useTheme } from '@/hooks/theme';
import type { Banner } from '@/services/banner';

function BannerCard({ banner: { id, title, detail, tone, icon, onPress } }: { banner: Banner }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const open = (): void => {
    dismissBanner(id);
    onPress?.();
  };
  return (
    <Appear fromAbove style={styles.slot}>
      <View role="alert" style={[styles.banner, { borderColor: colors[tone] }]}>
        <Touchable onPress={open} style={styles.content}>
          <IconTile icon={icon ?? TONE_ICON[tone]} tone={tone} />
          <View style={styles.words}>
            <Text weight="semiBold" color="title" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(detail) && (
              <Text variant="meta" numberOfLines={3}>
                {detail}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton icon="close" label="Dismiss" variant="plain" onPress={() => dismissBanner(id)} />
      </View>
    </Appear>
  );
}

export function Banners(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.stack, { top: top + space.sm }]}>
      {useBanners().map((banner) => (
        <BannerCard key={banner.id} banner={banner} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  slot: { width: '100%', maxWidth: 440 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.button,
    backgroundColor: t.colors.card,
    boxShadow: t.shadows.float,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
}));
