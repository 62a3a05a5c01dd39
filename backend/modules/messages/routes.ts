import * as z from 'zod';
import { receiveForm, requireFile } from '../evidence/receive';
import { asDownload, sendStored } from '../evidence/send';
import { describeConversations, listConversations } from './conversations';
import { storeImage, thumbnailOf, visibleImage } from './images';
import { countUnread, updateInbox } from './inboxes';
import { openDirect, requireMember } from './membership';
import { listMessages } from './queries';
import { route, type Route } from '@/backend/core/route';
import { idParams, pageOf, pageQuery, uuid } from '@/domain/fields';
import {
  conversationRecord,
  directInput,
  imageRecord,
  messageQuery,
  messageRecord,
  unreadRecord,
} from '@/domain/message';
import { MOST_UNREAD } from '@/domain/messageRules';

const oneConversation = { access: 'member', params: idParams } as const;
const oneImage = { method: 'get', access: 'member', params: idParams.extend({ imageId: uuid }) } as const;

export const routes: Route[] = [
  route({
    method: 'get',
    path: '/conversations',
    summary: 'List the caller’s conversations: the latest first, then those of jobs with nothing said yet',
    access: 'member',
    query: pageQuery,
    reply: pageOf(conversationRecord),
    handle: ({ ctx, actor, query }) => listConversations(ctx.db, actor, query),
  }),
  route({
    method: 'post',
    path: '/conversations',
    summary: 'Open the direct conversation with someone on the team',
    access: 'member',
    body: directInput,
    reply: conversationRecord,
    handle: ({ ctx, actor, body }) =>
      ctx.write(async (tx) => {
        const conversation = await openDirect(tx, actor, body.userId);
        // The other person sees it from its first message.
        await updateInbox(tx, conversation, actor.id);
        return (await describeConversations(tx.db, actor, [conversation.id]))[0]!;
      }),
  }),
  route({
    method: 'get',
    path: '/conversations/unread',
    summary: `Count the caller’s unread messages, up to ${MOST_UNREAD}`,
    access: 'member',
    reply: unreadRecord,
    handle: async ({ ctx, actor }) => ({ count: await countUnread(ctx.db, actor) }),
  }),
  route({
    ...oneConversation,
    method: 'get',
    path: '/conversations/:id',
    summary: 'Read a conversation. A job’s has the job’s id',
    reply: conversationRecord,
    async handle({ ctx, actor, params }) {
      await requireMember(ctx.db, actor, params.id);
      return (await describeConversations(ctx.db, actor, [params.id]))[0]!;
    },
  }),
  route({
    ...oneConversation,
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List a conversation’s messages, newest first',
    query: messageQuery,
    reply: pageOf(messageRecord),
    async handle({ ctx, actor, params, query }) {
      await requireMember(ctx.db, actor, params.id);
      return listMessages(ctx.db, params.id, query);
    },
  }),
  route({
    ...oneConversation,
    method: 'post',
    path: '/conversations/:id/images',
    summary: 'Upload a JPEG or PNG, to send within a day as a message’s imageId',
    form: z.object({}),
    reply: imageRecord,
    status: 201,
    async handle(call) {
      const { ctx, actor, params } = call;
      await requireMember(ctx.db, actor, params.id);
      return receiveForm(call, (form) => storeImage(ctx, actor, params.id, requireFile(form)));
    },
  }),
  route({
    ...oneImage,
    path: '/conversations/:id/images/:imageId',
    summary: 'Download a message’s image as it was uploaded',
    produces: 'image/*',
    handle: async ({ ctx, actor, params, res }) =>
      sendStored(ctx, res, { ...(await visibleImage(ctx.db, actor, params)), name: 'Photo' }),
  }),
  route({
    ...oneImage,
    path: '/conversations/:id/images/:imageId/thumbnail',
    summary: 'Download a small upright copy of a message’s image',
    produces: 'image/jpeg',
    async handle({ ctx, actor, params, res }) {
      const jpeg = await thumbnailOf(ctx, await visibleImage(ctx.db, actor, params));
      asDownload(res, { name: 'Photo', mimeType: 'image/jpeg', sizeBytes: jpeg.length }).end(jpeg);
    },
  }),
];
