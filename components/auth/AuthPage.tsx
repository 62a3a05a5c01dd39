import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, space, type Tone } from '@/constants/theme';
import { useIsWide } from '@/hooks/layout';
import { makeStyles } from '@/hooks/theme';

const STEPS: { icon: IconName; tone: Tone; title: string; text: string }[] = [
  { icon: 'paper-plane', tone: 'accent', title: 'Dispatch', text: 'Assign a job and follow it live.' },
  { icon: 'location', tone: 'warning', title: 'Serve', text: 'Time, place and photos, even with no signal.' },
  { icon: 'ribbon', tone: 'teal', title: 'Sign', text: 'The affidavit fills itself from the record.' },
];

interface Props {
  title: string;
  subtitle: ReactNode;
  /** Shown above the card, and below it. */
  notices?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every page before sign-in. */
export function AuthPage({ title, subtitle, notices, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top + space.section, paddingBottom: bottom + space.section };
  return (
    <Gradient name="signIn" style={styles.page}>
      <View style={[styles.ring, styles.upperRing]} />
      <View style={[styles.ring, styles.lowerRing]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, wide && styles.wide, insets]}
      >
        <View style={[styles.column, wide ? styles.pitch : styles.centred]}>
          <Image aria-hidden source={require('@/assets/splash.png')} style={styles.mark} />
          <Text variant="pageTitle">Process Server Job</Text>
          {wide &&
            STEPS.map((step) => (
              <View key={step.title} style={styles.step}>
                <IconTile icon={step.icon} tone={step.tone} size={44} />
                <View>
                  <Text variant="label" weight="semiBold">
                    {step.title}
                  </Text>
                  <Text>{step.text}</Text>
                </View>
              </View>
            ))}
        </View>
        <View style={styles.column}>
          {notices}
          <Card style={styles.card}>
            <View style={styles.heading}>
              <Text role="heading" aria-level={1} variant="dialogTitle">
                {title}
              </Text>
              <Text color="muted">{subtitle}</Text>
            </View>
            {children}
          </Card>
          {footer}
        </View>
      </ScrollView>
    </Gradient>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderRadius: radius.round,
    borderWidth: 56,
    borderColor: t.colors.focus,
    opacity: 0.06,
  },
  upperRing: { width: 420, height: 420, top: -170, right: -170 },
  lowerRing: { width: 320, height: 320, bottom: -150, left: -140 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.section,
    paddingHorizontal: space.gutter,
  },
  wide: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: 416, gap: space.md },
  centred: { alignItems: 'center' },
  pitch: { gap: space.gutter },
  mark: { width: 76, height: 76, borderRadius: radius.card },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  card: { padding: space.gutter, gap: space.lg, borderRadius: radius.sheet, boxShadow: t.shadows.float },
  heading: { gap: space.xs },
}));
