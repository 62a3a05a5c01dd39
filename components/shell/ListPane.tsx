import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JobListScreen } from '@/components/jobs/JobListScreen';
import { ConversationListScreen } from '@/components/messages/ConversationListScreen';
import { TABS } from '@/constants/tabs';
import { layout } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';

/** In the office, the list that the page beside it was opened from. */
export function ListPane(): ReactElement | null {
  const styles = useStyles();
  const path = usePathname();
  const tab = TABS.find(({ pages }) => pages.test(path));
  if (tab?.href !== '/' && tab?.href !== '/messages') return null;
  return (
    <View role="complementary" aria-label={tab.label} style={styles.pane}>
      {tab.href === '/' ? <JobListScreen /> : <ConversationListScreen />}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  pane: { width: layout.listPane, borderRightWidth: 1, borderRightColor: t.colors.edge },
}));
