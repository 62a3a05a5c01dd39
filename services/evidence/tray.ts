/**
 * The items added on one screen. Each is in the outbox from the moment it is taken, with that moment's time and
 * position, but is held unsealed so that it can still be captioned or retaken.
 */
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EvidenceSource } from '@/domain/vocabulary';
import { newCaptureId, type NewCapture } from '@/services/capture';
import { imaging } from '@/services/imaging';
import type { Moment } from '@/services/location/locator';
import { prepareFile, type ReadyFile } from '@/services/photos';
import { outbox } from '@/services/queue';
import { pickFrom, type Batch, type ImportSource, type Place } from './handOver';

/** A phone may be pocketed with the screen still open. Its photos do not wait for ever for a caption. */
export const HELD_IDLE_MS = 10 * 60_000;

export interface TrayState {
  /** The caption of each held item, by id, oldest first. */
  held: Record<string, string>;
  /** The ids of items on their way in, which the outbox may already show. */
  storing: string[];
  /** How many chosen files are still being prepared. */
  preparing: number;
  problems: { name: string; message: string }[];
}

export interface Capturer {
  mark(): Moment;
  save(capture: NewCapture): Promise<unknown>;
  release(id: string): Promise<void>;
}

export interface Tray {
  store: StoreApi<TrayState>;
  /** Holds items until the function that it returns is called, which sends them. */
  open(): () => void;
  /** Seals what is held, with its captions, so that the queue sends it. */
  send(): Promise<void>;
  /** Resolves once the photo is stored. */
  addShot(photo: ReadyFile, moment?: Moment): Promise<void>;
  /** A file that is refused becomes a problem, and the others carry on. */
  addBatch(batch: Batch): Promise<void>;
  pick(source: ImportSource): Promise<void>;
  setCaption(id: string, caption: string): void;
  remove(id: string): Promise<void>;
}

/** When each tray that holds something is due to send it. */
const dueAt = new Map<Tray['send'], number>();

/** For the background task: a phone's timers stand still in a pocket. */
export async function sendIdleTrays(): Promise<void> {
  for (const [send, time] of dueAt) if (time <= Date.now()) await send();
}

export function createTray(capture: Capturer, place: Place, attemptId?: string): Tray {
  const store = createStore<TrayState>(() => ({ held: {}, storing: [], preparing: 0, problems: [] }));
  let isOpen = false;
  let idle: ReturnType<typeof setTimeout> | undefined;
  let captionsWritten: Promise<unknown> = Promise.resolve();

  function report(name: string, { message }: Error): void {
    store.setState(({ problems }) => ({
      problems: [...problems.filter((other) => other.name !== name || other.message !== message), { name, message }],
    }));
  }

  async function send(): Promise<void> {
    clearTimeout(idle);
    dueAt.delete(send);
    const ids = Object.keys(store.getState().held);
    store.setState({ held: {} });
    await captionsWritten;
    await Promise.allSettled(ids.map(capture.release));
  }

  function hold(id: string, caption: string): void {
    store.setState(({ held }) => ({ held: { ...held, [id]: caption } }));
    clearTimeout(idle);
    idle = setTimeout(send, HELD_IDLE_MS);
    dueAt.set(send, Date.now() + HELD_IDLE_MS);
  }

  async function add({ uri, name, exif }: ReadyFile, source: EvidenceSource, moment?: Moment): Promise<void> {
    const content = { ...exif, source, caption: null, fileName: name, attemptId };
    const id = newCaptureId();
    store.setState(({ storing }) => ({ storing: [...storing, id] }));
    try {
      await capture.save({ kind: 'evidence', id, content, file: { uri }, moment, hold: true });
      hold(id, '');
      if (!isOpen) void send();
    } finally {
      store.setState(({ storing }) => ({ storing: storing.filter((other) => other !== id) }));
      imaging.dispose(uri);
    }
  }

  async function addBatch({ files, source }: Batch): Promise<void> {
    if (files.length === 0) return;
    const moment = capture.mark();
    store.setState(({ preparing }) => ({ preparing: preparing + files.length, problems: [] }));
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const picked of files) {
      try {
        await add(await prepareFile(picked), source, moment);
      } catch (error) {
        report(picked.name, error as Error);
      }
      imaging.dispose(picked.uri);
      store.setState(({ preparing }) => ({ preparing: preparing - 1 }));
    }
  }

  return {
    store,
    send,
    addBatch,
    addShot: (photo, moment) => add(photo, 'camera', moment),
    pick: (source) => pickFrom(source, place).then(addBatch, (error: Error) => report('Your selection', error)),
    open() {
      isOpen = true;
      return () => {
        isOpen = false;
        void send();
      };
    },
    setCaption(id, caption) {
      if (!(id in store.getState().held)) return;
      hold(id, caption);
      captionsWritten = captionsWritten
        // Of the keystrokes that pile up behind a write, only the last needs one.
        .then(async () => {
          if ((store.getState().held[id] ?? caption) === caption) await outbox.amend(id, { caption });
        })
        .catch((error: Error) => report('The caption', error));
    },
    async remove(id) {
      await captionsWritten;
      if (!(id in store.getState().held)) return;
      await outbox.discard(id).then(
        () => store.setState(({ held: { [id]: removed, ...held } }) => ({ held })),
        (error: Error) => report('The removal', error),
      );
    },
  };
}
