import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobListScreen } from '@/components/jobs/JobListScreen';
import { ConversationListScreen } from '@/components/messages/ConversationListScreen';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/layout';

/** A tab that is a list. In the office the list has a pane of its own, and this is the empty place beside it. */
function ListTab({ icon, hint, children }: { icon: IconName; hint: string; children: ReactElement }): ReactElement {
  if (!useIsWide()) return children;
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone="neutral" size={72} />
      <Text color="muted">{hint}</Text>
    </View>
  );
}

export function JobsTab(): ReactElement {
  return (
    <ListTab icon="briefcase-outline" hint="The job that you choose opens here.">
      <JobListScreen />
    </ListTab>
  );
}

export function MessagesTab(): ReactElement {
  return (
    <ListTab icon="chatbubbles-outline" hint="The conversation that you choose opens here.">
      <ConversationListScreen />
    </ListTab>
  );
}

const styles = StyleSheet.create({ empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg } });
