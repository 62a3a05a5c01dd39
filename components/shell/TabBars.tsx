/** The four tabs: a floating dock in the field, a side rail in the office. */
import { BlurView } from 'expo-blur';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountPill } from '@/components/ui/CountPill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TABS, type Tab } from '@/constants/tabs';
import { layout, radius, space } from '@/constants/theme';
import { useDockOffset } from '@/hooks/layout';
import { useUnreadCount } from '@/hooks/messages';
import { makeStyles, useTheme } from '@/hooks/theme';

function open({ href }: Tab): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

function TabButtons({ style }: { style: StyleProp<ViewStyle> }): ReactElement[] {
  const styles = useStyles();
  const path = usePathname();
  const unread = useUnreadCount();
  return TABS.map((tab) => {
    const active = tab.pages.test(path);
    const count = tab.href === '/messages' ? unread : 0;
    return (
      <Touchable
        key={tab.href}
        role="tab"
        aria-selected={active}
        label={count > 0 ? `${tab.label}, ${count} unread` : tab.label}
        onPress={() => open(tab)}
        style={[styles.tab, style]}
      >
        <View style={[styles.tile, active && styles.activeTile]}>
          <Icon name={tab.icon} size={21} color={active ? 'page' : 'muted'} />
          <CountPill count={count} tone="messaging" style={styles.count} />
        </View>
        <Text variant="chip" color={active ? 'title' : 'muted'} maxFontSizeMultiplier={1.15}>
          {tab.label}
        </Text>
      </Touchable>
    );
  });
}

export function Dock(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View role="navigation" style={[styles.dock, { bottom: useDockOffset() }]}>
      <BlurView tint={scheme} intensity={30} style={[StyleSheet.absoluteFill, styles.glass]} />
      <View role="tablist" style={[styles.glass, styles.dockTabs]}>
        <TabButtons style={styles.dockTab} />
      </View>
    </View>
  );
}

export function Rail(): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: useSafeAreaInsets().top + space.lg }]}>
      <View role="tablist">
        <TabButtons style={styles.railTab} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  dock: {
    position: 'absolute',
    left: layout.dockMargin,
    right: layout.dockMargin,
    height: layout.dockHeight,
    borderRadius: radius.sheet,
    boxShadow: t.shadows.float,
  },
  glass: { borderRadius: radius.sheet, overflow: 'hidden' },
  dockTabs: {
    flex: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.dock,
  },
  dockTab: { flex: 1 },
  rail: { width: layout.rail, borderRightWidth: 1, borderRightColor: t.colors.edge, backgroundColor: t.colors.dock },
  railTab: { paddingVertical: space.md },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -4 },
  tile: { width: 48, height: 32, borderRadius: radius.input, alignItems: 'center', justifyContent: 'center' },
  activeTile: { backgroundColor: t.colors.accent, boxShadow: t.shadows.glow },
  count: { position: 'absolute', top: -4, right: -4 },
}));
