import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useLastSynced } from '@/hooks/lastSynced';

export function LastSynced(): ReactElement | null {
  const age = useLastSynced();
  if (!age) return null;
  return (
    <Text variant="meta" center>
      Last synced {age}
    </Text>
  );
}
