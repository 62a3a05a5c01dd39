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
