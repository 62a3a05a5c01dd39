import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { DeviceSession } from '@/domain/auth';
import { formatAge, formatMoment } from '@/domain/time';
import { useDevices, useSignOutDevice } from '@/hooks/account';
import { useTimeZone } from '@/hooks/today';
import { ActionDialog } from './ActionDialog';
import { SecurityPage } from './SecurityPage';

const COMPUTER = / on (Windows|Mac|Chromebook|Linux|a computer)$/;

function DeviceRow({ device, now, right }: { device: DeviceSession; now: number; right?: ReactNode }): ReactElement {
  const signedIn = `Signed in with a ${device.method}\n${formatMoment(device.createdAt, useTimeZone())}`;
  return (
    <Row
      icon={COMPUTER.test(device.deviceName) ? 'laptop-outline' : 'phone-portrait-outline'}
      tone={device.current ? 'success' : 'accent'}
      label={device.deviceName}
      hint={device.current ? signedIn : `Active ${formatAge(now - Date.parse(device.lastUsedAt))}\n${signedIn}`}
      right={right}
    />
  );
}

export function DevicesScreen(): ReactElement {
  const devices = useDevices();
  // With no device, all the others. It outlasts the dialog, whose words must not change as it fades.
  const [{ asking, device: chosen }, setChoice] = useState<{ asking: boolean; device?: DeviceSession }>({
    asking: false,
  });
  const signOut = useSignOutDevice(chosen?.id);
  const close = (): void => setChoice({ asking: false, device: chosen });
  const others = devices.data?.filter(({ current }) => !current) ?? [];
  const now = devices.dataUpdatedAt;
  return (
    <SecurityPage
      title="Devices"
      list={devices}
      footer={
        others.length > 0 && (
          <Button label="Sign out all other devices" variant="danger" onPress={() => setChoice({ asking: true })} />
        )
      }
    >
      {([own]) => (
        <>
          <Section title="This device">
            <Card padded={false}>{own && <DeviceRow device={own} now={now} />}</Card>
          </Section>
          <Section title="Other devices">
            <Card padded={false}>
              {others.length === 0 && (
                <Row icon="checkmark-outline" tone="neutral" label="You are signed in nowhere else" />
              )}
              {others.map((device) => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  now={now}
                  right={
                    <IconButton
                      icon="log-out-outline"
                      tone="danger"
                      label={`Sign out ${device.deviceName}`}
                      onPress={() => setChoice({ asking: true, device })}
                    />
                  }
                />
              ))}
            </Card>
            <Text variant="meta">A device unused for 30 days is signed out.</Text>
          </Section>
          <ActionDialog
            visible={asking}
            action={signOut}
            icon="log-out"
            tone="danger"
            title={`Sign out ${chosen?.deviceName ?? 'all other devices'}?`}
            message="It takes effect at once. Unsent items stay there, and are sent if you sign in there again."
            confirmLabel="Sign out"
            onConfirm={() => signOut.mutate(undefined, { onSuccess: close })}
            onCancel={close}
          />
        </>
      )}
    </SecurityPage>
  );
}
