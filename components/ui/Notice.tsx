import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export const TONE_ICON: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  messaging: 'chatbubble',
  teal: 'ribbon',
  neutral: 'information-circle',
};

export function Notice({ tone = 'accent', title, message, icon, action, children }: Props): ReactElement {
  const styles = useStyles();
  const { fill, edge } = useTheme().tint(tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={icon ?? TONE_ICON[tone]} color={tone} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text weight="semiBold" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {typeof children === 'string' ? <Text>{children}</Text> : children}
        {action && <Button {...action} variant="outline" compact style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderWidth: 1, borderRadius: radius.button },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm, backgroundColor: t.colors.card },
}));
