import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOnline } from '@/hooks/network';
import { useUnsentCount } from '@/hooks/queue';
import { IconButton } from './IconButton';

/** Shows the connection and the unsent count, and leads to the Outbox. */
export function ConnectionButton(): ReactElement {
  const online = useOnline();
  const unsent = useUnsentCount();
  return (
    <IconButton
      icon={online ? (unsent > 0 ? 'cloud-upload' : 'cloud-done') : 'cloud-offline'}
      label={`Outbox: ${online ? 'online' : 'offline'}, ${unsent} unsent`}
      variant="glass"
      tone="warning"
      badge={unsent}
      onPress={() => router.navigate('/outbox')}
    />
  );
}
