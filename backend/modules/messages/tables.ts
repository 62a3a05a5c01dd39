import type { Generated, Selectable } from 'kysely';
import type { FileType } from '@/domain/limits';
import type { ChatImage, Message } from '@/domain/message';

/** A job's conversation has the job's id, and no row here until its first message. */
interface ConversationsTable {
  id: string;
  /** The two people of a direct conversation, in the order of their ids. */
  firstUserId: string | null;
  secondUserId: string | null;
  lastSeq: Generated<number>;
  lastMessageId: string | null;
  /** The time of the last message, then the id. */
  activityKey: string;
}

/** A conversation's place in one person's list. The row outlives their sight of a job, and grants none. */
export interface InboxRow {
  userId: string;
  conversationId: string;
  activityKey: string;
  /** `unread` counts other people's messages after `readSeq`, up to `countedSeq`. */
  readSeq: number;
  countedSeq: number;
  unread: number;
}

interface ChatImageRow extends ChatImage {
  conversationId: string;
  byUserId: string;
  key: string;
  mimeType: FileType;
  /** Null once a message holds it. */
  unsentSince: string | null;
}

export type ConversationRow = Selectable<ConversationsTable>;

declare module '@/backend/core/schema' {
  interface Database {
    conversations: ConversationsTable;
    inboxes: InboxRow;
    chatImages: ChatImageRow;
    messages: Omit<Message, 'senderName' | 'image'>;
  }
}
