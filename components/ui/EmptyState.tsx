import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, type GradientName } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { Button } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a lower window the picture is smaller, so that the button beneath it stays in sight. */
const LARGE_FROM = 700;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: GradientName;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, title, message, tone = 'jobs', action }: Props): ReactElement {
  const styles = useStyles();
  const size = useWindowDimensions().height >= LARGE_FROM ? 140 : 72;
  return (
    <View style={styles.empty}>
      <Gradient name={tone} style={[styles.disc, { width: size, height: size, marginBottom: size / 9 }]}>
        <Icon name={icon} size={size * 0.43} color="onColor" />
      </Gradient>
      <Text role="heading" aria-level={2} variant="headerTitle" center>
        {title}
      </Text>
      <Text color="muted" center style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xs },
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: t.shadows.glow,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: space.lg },
}));
