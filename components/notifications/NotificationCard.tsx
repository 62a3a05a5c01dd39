import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { NOTIFICATION_LOOK } from '@/constants/notifications';
import { space } from '@/constants/theme';
import type { AppNotification } from '@/domain/notification';
import { markOpened } from '@/hooks/notifications';
import { useTimeZone } from '@/hooks/today';
import { pathOf, whenLabel } from '@/utils/chat';

export function NotificationCard({
  notification,
  today,
}: {
  notification: AppNotification;
  today: string;
}): ReactElement {
  const { id, type, title, detail, canOpen, createdAt, readAt } = notification;
  const when = whenLabel(createdAt, useTimeZone(), today);
  function open(): void {
    if (!readAt) markOpened(id);
    if (canOpen) router.navigate(pathOf(notification));
  }
  return (
    <Card
      testID="notification"
      tone={readAt ? undefined : 'accent'}
      onPress={canOpen || !readAt ? open : undefined}
      style={styles.line}
    >
      <IconTile {...NOTIFICATION_LOOK[type]} size={44} />
      <View style={styles.words}>
        <Text variant="label" weight={readAt ? 'regular' : 'semiBold'}>
          {title}
        </Text>
        <Text color={readAt ? 'muted' : 'body'} numberOfLines={3}>
          {detail}
        </Text>
        <View style={[styles.line, styles.foot]}>
          {!readAt && <Chip label="New" tone="accent" />}
          <Text variant="meta" style={styles.words}>
            {canOpen ? when : `${when} · No longer your job`}
          </Text>
        </View>
      </View>
      {canOpen && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  foot: { gap: space.sm, marginTop: space.xs },
});
