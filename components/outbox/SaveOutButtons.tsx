import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { showBanner } from '@/hooks/banner';
import { outbox } from '@/hooks/queue';
import type { OutboxEntry } from '@/services/queue/entry';

function report(error: Error): void {
  showBanner({ tone: 'danger', title: 'No copy was saved', detail: error.message });
}

export function SaveOutButtons({ entry }: { entry: OutboxEntry }): ReactElement {
  return (
    <>
      {entry.file && (
        <Button
          label="Save file"
          icon="download-outline"
          variant="text"
          compact
          onPress={() => void outbox.saveFile(entry).catch(report)}
        />
      )}
      <Button
        label="Save details"
        icon="document-outline"
        variant="text"
        compact
        onPress={() => void outbox.saveDetails(entry).catch(report)}
      />
    </>
  );
}
