import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';

export function SecurityRows(): ReactElement {
  return (
    <>
      <Row
        icon="phone-portrait-outline"
        label="Devices"
        hint="Where you are signed in"
        onPress={() => router.push('/settings/devices')}
      />
      <Row
        icon="finger-print-outline"
        tone="success"
        label="Passkeys"
        hint="Your face, fingerprint or PIN in place of a code"
        onPress={() => router.push('/settings/passkeys')}
      />
      <Row
        icon="shield-checkmark-outline"
        tone="messaging"
        label="Security log"
        hint="Sign-ins, failures and changes"
        onPress={() => router.push('/settings/security-log')}
      />
    </>
  );
}
