import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/domain/text';
import { useOnline } from '@/hooks/network';
import { outbox } from '@/hooks/queue';
import type { QueueView } from '@/services/queue/machine';

/** Says in a sentence why anything is waiting. */
export function OutboxSummary({ view: { unsent, unreadable } }: { view: QueueView }): ReactElement {
  const online = useOnline();
  return (
    <>
      {unreadable > 0 && (
        <Notice
          tone="danger"
          title={`${countOf(unreadable, 'item')} cannot be read`}
          message="A newer version of the app may have saved them. They are kept: update the app before signing out."
        />
      )}
      {unsent.length > 0 && !online && (
        <Notice
          tone="warning"
          icon="shield-checkmark"
          title="Safe on this device"
          message="What is waiting goes to your firm, in order, as soon as there is a connection."
        />
      )}
      {unsent.length === 0 && unreadable === 0 && (
        <Notice tone="success" title="Everything is sent" message="Your firm has confirmed each item below." />
      )}
    </>
  );
}

export function SendNowButton({ view: { unsent } }: { view: QueueView }): ReactElement {
  const [pressed, setPressed] = useState(false);
  const failed = unsent.filter((entry) => entry.failure).map((entry) => entry.id);
  const isSending = unsent.some((entry) => entry.state === 'uploading');

  function send(): void {
    setPressed(true);
    void outbox.retry(...failed).finally(() => setPressed(false));
  }

  return (
    <Button
      label={isSending ? 'Sending…' : 'Send now'}
      icon="cloud-upload-outline"
      loading={pressed && !isSending}
      disabled={isSending}
      onPress={send}
    />
  );
}
