import type { ReactElement } from 'react';
import { SendNowButton } from '@/components/outbox/OutboxSummary';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/domain/text';
import { useOnline } from '@/hooks/network';
import { useOutboxView } from '@/hooks/queue';

/** The way to rescue unsent items before a step that would delete them. */
export function SendFirst(): ReactElement | null {
  const view = useOutboxView();
  const online = useOnline();
  const failed = view.unsent.filter((entry) => entry.failure).length;
  if (view.unsent.length === 0) return null;
  return (
    <>
      <SendNowButton view={view} />
      {(!online || failed > 0) && (
        <Text variant="meta" center>
          {online
            ? `${countOf(failed, 'item')} failed. The Outbox says why, and can save a copy.`
            : 'There is no connection now. Stay signed in, and they go as soon as there is.'}
        </Text>
      )}
    </>
  );
}
