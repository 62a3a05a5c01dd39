import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { setBackgroundSending } from '@/services/background';
import { showBanner } from '@/services/banner';
import { files } from '@/services/files';
import { networkStore, watchConnection } from '@/services/network';
import { saveCacheNow } from '@/services/queryCache';
import { outbox, outboxStore, type OutboxNews } from '@/services/queue';
import type { OutboxEntry } from '@/services/queue/entry';
import type { QueueView } from '@/services/queue/machine';
import { sessionStore } from '@/services/session';

export { outbox };

/** Unsent items in sending order: all of them, or one job's. */
export function useOutbox(jobId?: string): OutboxEntry[] {
  return useStore(
    outboxStore,
    useShallow(({ unsent }) => (jobId ? unsent.filter((entry) => entry.jobId === jobId) : unsent)),
  );
}

export function useOutboxView(): QueueView {
  return useStore(outboxStore);
}

export function useUnsentCount(): number {
  return useStore(outboxStore, ({ unsent, unreadable }) => unsent.length + unreadable);
}

/** Null once the file has been sent. */
export function useQueuedFileUri(entry: OutboxEntry | null | undefined): string | null {
  return useKeptFileUri(entry?.receipt ? undefined : entry?.file?.path);
}

/** Where an image component can show a file in lasting storage. Null until it is found. */
export function useKeptFileUri(path: string | undefined): string | null {
  const [found, setFound] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const preview = files.preview(path).catch(() => null);
    void preview.then((shown) => wanted && shown && setFound({ path, uri: shown.uri }));
    return () => {
      wanted = false;
      void preview.then((shown) => shown?.release());
    };
  }, [path]);
  return found && found.path === path ? found.uri : null;
}

const NEWS = {
  failed: { tone: 'danger', title: 'An item was not sent', detail: 'It is kept in the Outbox.' },
  late: { tone: 'warning', title: 'Stored as a late arrival', detail: 'The office has been told.' },
} as const;

/** Names the job and not the item, so that a job's twenty photos make one banner. */
function showNews({ type, entry }: OutboxNews): void {
  const detail = `${NEWS[type].detail}\n${entry.jobLabel}`.trim();
  showBanner({ ...NEWS[type], detail, onPress: () => router.navigate('/outbox') });
}

/** For the root layout: sends on reconnecting, on coming to the front and, where the system allows, in the background. */
export function useOutboxRuntime(): void {
  const serverUrl = useStore(sessionStore, (state) => state.serverUrl);
  const status = useStore(sessionStore, (state) => state.status);

  useEffect(() => {
    if (!serverUrl) return;
    return watchConnection({
      onNewNetwork: () => void outbox.redial(),
      onChance: () => void outbox.drain(),
      onVisibility(inFront) {
        focusManager.setFocused(inFront);
        if (!inFront) void saveCacheNow();
      },
    });
  }, [serverUrl]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => networkStore.subscribe(({ online }) => setOnline(online)));
    return outbox.onNews(showNews);
  }, []);

  useEffect(() => {
    // Where the system grants no background task, the queue goes when the app is next opened.
    if (status !== 'loading') setBackgroundSending(status === 'signedIn').catch(() => {});
  }, [status]);
}
