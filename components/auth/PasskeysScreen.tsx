import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Passkey } from '@/domain/auth';
import { dayIn, formatDay } from '@/domain/time';
import { showBanner } from '@/hooks/banner';
import {
  thisDeviceName,
  useAddPasskey,
  useCanUsePasskeys,
  usePasskeys,
  useRemovePasskey,
  useRenamePasskey,
} from '@/hooks/passkeys';
import { useTimeZone } from '@/hooks/today';
import { ActionDialog } from './ActionDialog';
import { PasskeyNameDialog } from './PasskeyNameDialog';
import { SecurityPage } from './SecurityPage';

function PasskeyCard({ passkey: { id, name, synced, createdAt, lastUsedAt } }: { passkey: Passkey }): ReactElement {
  const zone = useTimeZone();
  const renaming = useRenamePasskey(id);
  const removal = useRemovePasskey(id);
  const [asking, setAsking] = useState<'rename' | 'remove' | null>(null);
  const close = (): void => setAsking(null);
  const day = (moment: string): string => formatDay(dayIn(zone, moment));
  function removed(): void {
    close();
    showBanner({
      tone: 'success',
      title: 'Passkey removed',
      detail: 'If someone else had it, sign their device out too.',
      onPress: () => router.push('/settings/devices'),
    });
  }
  return (
    <Card padded={false}>
      <Row
        icon="finger-print-outline"
        tone="success"
        label={name}
        hint={`Added ${day(createdAt)} · ${lastUsedAt ? `Last used ${day(lastUsedAt)}` : 'Not used yet'}`}
      />
      <View style={styles.controls}>
        <View style={styles.kind}>
          <Chip label={synced ? 'Synced' : 'On one device'} icon={synced ? 'cloud-done' : 'hardware-chip'} />
        </View>
        <IconButton icon="create-outline" label={`Rename ${name}`} onPress={() => setAsking('rename')} />
        <IconButton icon="trash-outline" tone="danger" label={`Remove ${name}`} onPress={() => setAsking('remove')} />
      </View>
      <PasskeyNameDialog
        visible={asking === 'rename'}
        title="Rename passkey"
        confirmLabel="Save"
        name={name}
        action={renaming}
        onClose={close}
      />
      <ActionDialog
        visible={asking === 'remove'}
        action={removal}
        icon="trash"
        tone="danger"
        title={`Remove ${name}?`}
        message="It will no longer sign you in. Devices that are signed in stay so."
        confirmLabel="Remove"
        onConfirm={() => removal.mutate(undefined, { onSuccess: removed })}
        onCancel={close}
      />
    </Card>
  );
}

export function PasskeysScreen(): ReactElement {
  const canAdd = useCanUsePasskeys();
  const adding = useAddPasskey();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <SecurityPage
        title="Passkeys"
        list={usePasskeys()}
        lead={!canAdd && <Notice message="Passkeys cannot be added from here. Use your firm’s web address." />}
        footer={canAdd && <Button label="Add a passkey" icon="add" onPress={() => setNaming(true)} />}
      >
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="finger-print"
              title="No passkeys yet"
              message="A passkey signs you in with your face, fingerprint or PIN, and cannot be phished."
            />
          ) : (
            <>
              {passkeys.map((passkey) => (
                <PasskeyCard key={passkey.id} passkey={passkey} />
              ))}
              <Text variant="meta">If you lose them all, a code by e-mail still signs you in.</Text>
            </>
          )
        }
      </SecurityPage>
      <PasskeyNameDialog
        visible={naming}
        title="Add a passkey"
        confirmLabel="Continue"
        name={thisDeviceName()}
        action={adding}
        onClose={() => setNaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg, paddingTop: 0 },
  kind: { flex: 1 },
});
