import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { NOTIFICATION_LOOK } from '@/constants/notifications';
import { ROLES, type NotificationType, type Role } from '@/domain/vocabulary';
import { showBanner } from '@/hooks/banner';
import { useNoticePermission } from '@/hooks/notifications';
import { useUpdateMe } from '@/hooks/people';
import { useMe } from '@/hooks/session';

const IN_FIELD: Role[] = ['server', 'subServer'];

const KINDS: { type: NotificationType; label: string; hint: string; roles: readonly Role[] }[] = [
  { type: 'assigned', label: 'Assigned', hint: 'A job is given to you', roles: IN_FIELD },
  { type: 'reassigned', label: 'Reassigned', hint: 'Your job goes to someone else', roles: IN_FIELD },
  { type: 'cancelled', label: 'Cancelled', hint: 'Your job is called off', roles: IN_FIELD },
  { type: 'message', label: 'Messages', hint: 'About a job, or direct', roles: ROLES },
  { type: 'dueSoon', label: 'Due soon', hint: 'At 9:00 AM the day before', roles: ROLES },
  { type: 'declined', label: 'Declined', hint: 'A job is turned down', roles: ['dispatcher', 'server'] },
  { type: 'completed', label: 'Completed', hint: 'An affidavit is signed', roles: ['dispatcher', 'server'] },
  { type: 'lateArrival', label: 'Late arrivals', hint: 'Work comes in after its job moved on', roles: ['dispatcher'] },
];

function SystemPermission(): ReactElement | null {
  const [permission, ask] = useNoticePermission();
  switch (permission) {
    case 'unasked':
      return (
        <Notice
          message="Let this device alert you while you are in another app."
          action={{ label: 'Allow notifications', onPress: ask }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          message="Notifications are blocked in this device’s or browser’s settings, so alerts show only inside the app."
        />
      );
    case 'unavailable':
      return <Notice message="On this device, alerts show only inside the app." />;
    default:
      return null;
  }
}

export function NotificationSettingsScreen(): ReactElement {
  const me = useMe();
  const update = useUpdateMe();
  // A switch moves at once, and moves back if the change is not saved.
  const { pushEnabled = me.pushEnabled, mutedNotifications: muted = me.mutedNotifications } = update.isPending
    ? update.variables
    : {};
  const save: typeof update.mutate = (edit) =>
    update.mutate(edit, {
      onError: ({ message }) => showBanner({ tone: 'danger', title: 'The change was not saved', detail: message }),
    });

  return (
    <Screen header={<Header tone="settings" title="Notifications" back="/settings" />}>
      <Card padded={false}>
        <Row
          icon="notifications"
          label="Alert me"
          hint="On all of your devices"
          toggle={{ value: pushEnabled, onChange: (value) => save({ pushEnabled: value }) }}
        />
      </Card>
      {pushEnabled && <SystemPermission />}
      <Section title="Alert me about">
        <Card padded={false}>
          {KINDS.filter(({ roles }) => me.role && roles.includes(me.role)).map(({ type, label, hint }) => (
            <Row
              key={type}
              {...NOTIFICATION_LOOK[type]}
              label={label}
              hint={hint}
              disabled={!pushEnabled}
              toggle={{
                value: !muted.includes(type),
                onChange: (on) =>
                  save({ mutedNotifications: on ? muted.filter((one) => one !== type) : [...muted, type] }),
              }}
            />
          ))}
        </Card>
      </Section>
      <Text variant="meta">
        Alerts arrive only while the app is running. Any that you miss are shown when you come back, and all are listed
        under the bell on Jobs.
      </Text>
    </Screen>
  );
}
