import * as z from 'zod';
import { orNull, pageQuery, paragraph, uuid } from './fields';
import { MESSAGE_CHARS } from './messageRules';
import { STATUSES } from './vocabulary';

/** The `message.send` frame. The same `id` and content sent again gives the same message. */
export const messageInput = z
  .object({
    id: uuid,
    conversationId: uuid,
    text: orNull(paragraph('Message', MESSAGE_CHARS)),
    /** From `POST /conversations/:id/images`. */
    imageId: uuid.nullish().transform((id) => id ?? null),
  })
  .refine(({ text, imageId }) => text || imageId, { path: ['text'], message: 'Write a message or add an image.' });
export type MessageInput = z.output<typeof messageInput>;

/** The `conversation.read` frame. With `seq`, messages after that one stay unread. */
export const readInput = z.object({ conversationId: uuid, seq: z.int32().min(0).optional() });
export type ReadInput = z.output<typeof readInput>;

export const directInput = z.object({ userId: uuid });

export const messageQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'That is not a cursor.')
    .optional(),
});

/** The size is that of its thumbnail, which is upright. */
export const imageRecord = z.object({ id: z.string(), width: z.number(), height: z.number() });
export type ChatImage = z.infer<typeof imageRecord>;

export const messageRecord = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Its place in the conversation, from 1 and without gaps. */
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string().nullable(),
  imageId: z.string().nullable(),
  image: imageRecord.nullable(),
  createdAt: z.string(),
});
export type Message = z.infer<typeof messageRecord>;

export const conversationRecord = z.object({
  id: z.string(),
  jobId: z.string().nullable(),
  chatChannelId: z.string(),
  memberIds: z.array(z.string()),
  /** The job's recipient, or the other person. */
  title: z.string(),
  caseNumber: z.string().nullable(),
  jobStatus: z.enum(STATUSES).nullable(),
  unreadCount: z.number(),
  lastMessage: messageRecord.nullable(),
});
export type Conversation = z.infer<typeof conversationRecord>;

export const unreadRecord = z.object({ count: z.number() });
export type Unread = z.infer<typeof unreadRecord>;
