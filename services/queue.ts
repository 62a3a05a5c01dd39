/** The queue of whoever is signed in, wired to this device. */
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { clock } from './clock';
import type { CaptureKind } from '@/domain/vocabulary';
import { files } from '@/services/files';
import { keyValue } from '@/services/keyValue';
import { tabs } from '@/services/queue/tabs';
import { upload } from '@/services/upload';
import { api } from './api';
import { signCapture } from './deviceKey';
import { checkConnection, networkStore } from './network';
import { lastOwner, ownerKey, type Owner } from './owner';
import { changeSavedCache, evictSavedCache, queryClient } from './queryCache';
import { showInJob } from './queue/delivered';
import { OutboxError, type Amendment, type NewItem, type OutboxEntry, type StoredEntry } from './queue/entry';
import { EMPTY_VIEW, Queue, type QueueView } from './queue/machine';
import { saveDetailsOut, saveFileOut } from './queue/saveOut';
import { sendingOver, UPLOAD_SIZES } from './queue/transport';
import { session, sessionStore } from './session';

export const outboxStore = createStore<QueueView>(() => EMPTY_VIEW);

/** What the user should hear of wherever they are in the app. */
export interface OutboxNews {
  type: 'failed' | 'late';
  entry: StoredEntry;
}

const listeners = new Set<(news: OutboxNews) => void>();
const announce = (news: OutboxNews): void => listeners.forEach((listener) => listener(news));

let queue: Queue | null = null;
let sending = false;
let started: Promise<void> = Promise.resolve();

function createQueue(owner: Owner): Queue {
  const made = new Queue({
    owner,
    clock,
    keyValue,
    files,
    tabs,
    newId: () => randomUUID(),
    sign: signCapture,
    makeRoom: evictSavedCache,
    transport: {
      send: sendingOver({ api, upload, files, clock, serverUrl: owner.serverUrl, ...UPLOAD_SIZES }),
      seemsOnline: () => networkStore.getState().online,
      isReachable: checkConnection,
    },
    async onDelivered(entry, record) {
      // A job read offline without the attempt that was just sent would invite a second one.
      await changeSavedCache(() => showInJob(queryClient, entry, record));
      if (record.late) announce({ type: 'late', entry });
    },
    onFailed: (entry) => announce({ type: 'failed', entry }),
  });
  made.view.subscribe((view) => made === queue && outboxStore.setState(view));
  return made;
}

/** The queue of a user who has just signed out, until the cleanup wipes it. */
let leaving: Queue | null = null;

function followSession(): void {
  const state = sessionStore.getState();
  const owner = lastOwner(state);
  if ((owner && ownerKey(owner)) !== (queue && ownerKey(queue.owner))) {
    queue?.close();
    leaving = queue;
    outboxStore.setState(EMPTY_VIEW);
    queue = owner && createQueue(owner);
    sending = false;
    void queue?.refresh();
  }
  if (!queue || sending === (state.status === 'signedIn')) return;
  sending = !sending;
  if (sending) started = queue.start();
  else queue.pause();
}

function mine(): Queue {
  if (!queue) throw new OutboxError('Sign in to save this.');
  return queue;
}

export const outbox = {
  add: async <Kind extends CaptureKind>(item: NewItem<Kind>): Promise<OutboxEntry> => mine().add(item as NewItem),
  amend: async (id: string, amendment: Amendment): Promise<void> => mine().amend(id, amendment),
  seal: async (id: string, amendment?: Amendment): Promise<void> => queue?.seal(id, amendment),
  discard: async (id: string): Promise<void> => mine().discard(id),
  retry: async (...ids: string[]): Promise<void> => queue?.retry(...ids),
  drain: async (): Promise<void> => void (await Promise.all([queue?.drain(), started])),
  redial: async (): Promise<void> => queue?.redial(),
  flushJob: async (jobId: string): Promise<number> => queue?.flushJob(jobId) ?? 0,
  unsent: (): OutboxEntry[] => outboxStore.getState().unsent,
  saveFile: (entry: StoredEntry): Promise<void> => saveFileOut(files, entry),
  saveDetails: (entry: StoredEntry): Promise<void> => saveDetailsOut(files, entry),
  onNews(listener: (news: OutboxNews) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

sessionStore.subscribe(followSession);
session.onSignOut((userId) => (leaving?.owner.userId === userId ? leaving.wipe() : undefined));
followSession();
