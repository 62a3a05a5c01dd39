import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';

interface Props {
  own: boolean;
  sender?: string;
  photo?: ReactNode;
  text: string | null;
  /** Its time, or how its sending stands. */
  note: string;
  icon?: IconName;
}

export function Bubble({ own, sender, photo, text, note, icon }: Props): ReactElement {
  const styles = useStyles();
  const quiet = own ? 'onColorMuted' : 'muted';
  const content = (
    <>
      {sender && (
        <Text variant="meta" weight="semiBold" color="messaging" numberOfLines={1}>
          {sender}
        </Text>
      )}
      {photo}
      {text && (
        <Text variant="label" weight="regular" color={own ? 'onColor' : 'body'} selectable>
          {text}
        </Text>
      )}
      <View style={styles.note}>
        <Text variant="chip" weight="regular" color={quiet}>
          {note}
        </Text>
        {icon && <Icon name={icon} size={14} color={quiet} />}
      </View>
    </>
  );
  return own ? (
    <Gradient testID="message" name="bubble" style={[styles.bubble, styles.own]}>
      {content}
    </Gradient>
  ) : (
    <View testID="message" style={[styles.bubble, styles.other]}>
      {content}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  bubble: { maxWidth: '75%', marginTop: 6, gap: 2, paddingHorizontal: 14, paddingVertical: space.sm, borderRadius: 18 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  note: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
}));
