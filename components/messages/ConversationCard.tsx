import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CountPill } from '@/components/ui/CountPill';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Conversation } from '@/domain/message';
import { previewOf } from '@/domain/messageRules';
import { useMe } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { useTimeZone } from '@/hooks/today';
import { subjectOf, whenLabel } from '@/utils/chat';

const DISC = 56;

function lastWords({ lastMessage, jobId }: Conversation, myId: string): string {
  if (!lastMessage) return 'No messages yet';
  const sender = lastMessage.senderId === myId ? 'You' : jobId && lastMessage.senderName;
  return sender ? `${sender}: ${previewOf(lastMessage)}` : previewOf(lastMessage);
}

interface Props {
  conversation: Conversation;
  today: string;
  selected: boolean;
}

export const ConversationCard = memo(function ConversationCard({ conversation, today, selected }: Props): ReactElement {
  const styles = useStyles();
  const me = useMe();
  const zone = useTimeZone();
  const { id, jobId, title, lastMessage, unreadCount } = conversation;
  const subject = subjectOf(conversation);
  const words = lastWords(conversation, me.id);
  const when = lastMessage && whenLabel(lastMessage.createdAt, zone, today);
  return (
    <Card
      tone="messaging"
      label={[title, subject, unreadCount && `${unreadCount} unread`, words, when].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/chat/${id}`)}
      style={[styles.card, selected && styles.selected]}
    >
      {jobId ? (
        <Gradient name="bubble" style={styles.disc}>
          <Icon name="briefcase" size={24} color="onColor" />
        </Gradient>
      ) : (
        <Avatar name={title} size={DISC} round />
      )}
      <View style={styles.grow}>
        <View style={styles.line}>
          <Text variant="cardTitle" numberOfLines={1} style={styles.grow}>
            {title}
          </Text>
          {when && (
            <Text
              variant="chip"
              weight="medium"
              color={unreadCount ? 'messaging' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {when}
            </Text>
          )}
        </View>
        <Text variant="meta" numberOfLines={1}>
          {subject}
        </Text>
        <View style={styles.line}>
          <Text
            color={unreadCount ? 'title' : 'muted'}
            weight={unreadCount ? 'medium' : 'regular'}
            numberOfLines={1}
            style={styles.grow}
          >
            {words}
          </Text>
          <CountPill count={unreadCount} tone="messaging" />
        </View>
      </View>
    </Card>
  );
});

const useStyles = makeStyles((t) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: t.colors.messaging, backgroundColor: t.tint('messaging').fill },
  disc: { width: DISC, height: DISC, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
}));
