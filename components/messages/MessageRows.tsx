import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Message } from '@/domain/message';
import { dayIn, formatTime } from '@/domain/time';
import { forgetMessage, retryMessage, type UnsentMessage } from '@/hooks/chat';
import { useMe } from '@/hooks/session';
import { useTimeZone } from '@/hooks/today';
import { dayLabel } from '@/utils/chat';
import { Bubble } from './Bubble';
import { ChatPhoto, UnsentPhoto } from './ChatPhoto';

interface Props {
  message: Message;
  before: Pick<Message, 'senderId' | 'createdAt'> | undefined;
  today: string;
}

export const StoredRow = memo(function StoredRow({ message, before, today }: Props): ReactElement {
  const zone = useTimeZone();
  const { senderId, senderName, text, image, createdAt } = message;
  const own = senderId === useMe().id;
  const day = dayIn(zone, createdAt);
  const opensDay = !before || dayIn(zone, before.createdAt) !== day;
  return (
    <View>
      {opensDay && (
        <Text variant="eyebrow" center style={styles.day}>
          {dayLabel(day, today)}
        </Text>
      )}
      <Bubble
        own={own}
        sender={!own && (opensDay || before.senderId !== senderId) ? senderName : undefined}
        photo={image && <ChatPhoto message={message} image={image} />}
        text={text}
        note={formatTime(createdAt, zone)}
        icon={own ? 'checkmark' : undefined}
      />
    </View>
  );
});

export function UnsentRow({ message: { id, text, photoPath, failure } }: { message: UnsentMessage }): ReactElement {
  return (
    <View>
      <Bubble
        own
        photo={photoPath && <UnsentPhoto path={photoPath} />}
        text={text}
        note={failure ? 'failed' : 'sending…'}
        icon={failure ? 'alert-circle' : 'time-outline'}
      />
      {failure && (
        <View style={styles.failure}>
          <Text role="alert" variant="meta" color="danger" style={styles.reason}>
            {failure}
          </Text>
          <Button label="Discard" variant="text" compact onPress={() => forgetMessage(id)} />
          <Button label="Retry" icon="refresh" variant="outline" compact onPress={() => retryMessage(id)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: space.lg, marginBottom: space.sm },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: space.sm,
  },
  reason: { flexShrink: 1 },
});
