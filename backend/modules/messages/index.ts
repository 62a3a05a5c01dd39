import { removeUnsentImages } from './images';
import { readConversation } from './inboxes';
import { routes } from './routes';
import { sendMessage } from './sending';
import { socketEvent, type Module } from '@/backend/core/route';
import { messageInput, readInput } from '@/domain/message';

export const messages: Module = {
  name: 'Messages',
  routes,
  socketEvents: [
    socketEvent({
      type: 'message.send',
      access: 'member',
      data: messageInput,
      async handle({ ctx, actor, data, reply }) {
        const { repeated } = await ctx.write((tx) => sendMessage(tx, actor, data));
        if (repeated) reply('message.new', repeated);
      },
    }),
    socketEvent({
      type: 'conversation.read',
      access: 'member',
      data: readInput,
      handle: ({ ctx, actor, data }) => ctx.write((tx) => readConversation(tx, actor, data)),
    }),
  ],
  tasks: [{ name: 'Remove chat images that were never sent', everyMs: 3_600_000, run: removeUnsentImages }],
};
