import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useBottomClearance, useColumnStyle } from '@/hooks/layout';
import { makeStyles, useTheme } from '@/hooks/theme';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** False for a body that scrolls itself or fills the screen. */
  scroll?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  refreshing = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const column = useColumnStyle();
  const clearance = useBottomClearance();
  return (
    <View style={styles.page}>
      {header}
      {scroll ? (
        <ScrollView
          // Lets a keyboard scroll a page that has no control on it.
          tabIndex={0}
          style={styles.scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.stack, Boolean(footer) && styles.aboveFooter]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.muted} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.bar, { paddingBottom: clearance + space.md }]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, backgroundColor: t.colors.page },
  body: { flex: 1 },
  scroller: { outlineOffset: -2 },
  stack: { gap: space.lg },
  aboveFooter: { paddingBottom: space.gutter },
  bar: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: t.colors.edge, backgroundColor: t.colors.page },
  footer: {
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    gap: space.sm,
  },
}));
