import type { Page } from './fields';
import type { Message } from './message';

export const MESSAGE_CHARS = 4000;

/** Unread totals stop counting here, which is as far as a badge shows. */
export const MOST_UNREAD = 100;

/**
 * The newest page of a conversation with `message` in it. Null if messages are missing between the two, so that the
 * page has to be fetched again.
 */
export function withMessage(newest: Page<Message>, message: Message): Page<Message> | null {
  const last = newest.items[0]?.seq ?? 0;
  if (message.seq <= last) return newest;
  return message.seq === last + 1 ? { ...newest, items: [message, ...newest.items] } : null;
}

const PREVIEW_CHARS = 140;

/** A message in one short line. */
export function previewOf({ text }: Pick<Message, 'text'>): string {
  const letters = [...(text ?? 'Photo').replace(/\s+/g, ' ')];
  return letters.slice(0, PREVIEW_CHARS).join('') + (letters.length > PREVIEW_CHARS ? '…' : '');
}
