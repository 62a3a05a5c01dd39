import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountRows } from '@/components/auth/AccountRows';
import { SecurityRows } from '@/components/auth/SecurityRows';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Choice, type Option } from '@/components/ui/Choice';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { countOf } from '@/domain/text';
import { ROLE_LABELS, type ThemeChoice } from '@/domain/vocabulary';
import { chooseOwnTheme } from '@/hooks/people';
import { useUnsentCount } from '@/hooks/queue';
import { useMe } from '@/hooks/session';
import { useThemeChoice } from '@/hooks/theme';

const THEME_OPTIONS: Option<ThemeChoice>[] = [
  { value: 'system', label: 'System', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const TEAM_ROWS = {
  dispatcher: { label: 'Team and roles', hint: 'Invite people, set roles, deactivate' },
  server: { label: 'Sub-servers', hint: 'Invite or remove your own' },
  subServer: null,
};

export function SettingsScreen(): ReactElement {
  const { displayName, email, role, pushEnabled } = useMe();
  const theme = useThemeChoice();
  const unsent = useUnsentCount();
  const team = role && TEAM_ROWS[role];
  return (
    <Screen header={<Header title="Settings" tone="settings" />}>
      <Card padded={false}>
        <View style={styles.person}>
          <Avatar name={displayName} size={72} />
          <View style={styles.words}>
            <Text variant="dialogTitle">{displayName}</Text>
            <Text variant="meta">{email}</Text>
            {role && <Chip label={ROLE_LABELS[role]} tone="accent" />}
          </View>
        </View>
        <Row
          label="Profile"
          hint="Legal name, address and license"
          icon="person-outline"
          onPress={() => router.push('/settings/profile')}
        />
        {team && <Row {...team} icon="people-outline" tone="teal" onPress={() => router.push('/settings/team')} />}
      </Card>
      <Section title="Theme">
        <Choice label="Theme" hideLabel options={THEME_OPTIONS} value={theme} onChange={chooseOwnTheme} />
      </Section>
      <Section title="Work">
        <Card padded={false}>
          <Row
            label="Notifications"
            hint={pushEnabled ? 'Choose what alerts you' : 'Off'}
            icon="notifications-outline"
            tone="messaging"
            onPress={() => router.push('/settings/notifications')}
          />
          <Row
            label="Outbox"
            hint={unsent > 0 ? countOf(unsent, 'unsent item') : 'Everything has been sent'}
            icon="cloud-upload-outline"
            tone={unsent > 0 ? 'warning' : 'success'}
            onPress={() => router.push('/outbox')}
          />
          <Row
            label="My location records"
            hint="Every position kept under your name"
            icon="location-outline"
            onPress={() => router.push('/settings/locations')}
          />
        </Card>
      </Section>
      <Section title="Security">
        <Card padded={false}>
          <SecurityRows />
        </Card>
      </Section>
      <Section title="Account">
        <Card padded={false}>
          <AccountRows />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});
