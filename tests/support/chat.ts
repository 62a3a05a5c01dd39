import { randomUUID } from 'node:crypto';
import { openSocket } from './socket';

export const AWKWARD_TEXT = `<img src=x onerror="alert('1')"> & "quotes" 🏠👩🏽‍⚖️ Привет 你好 مرحبا`;

/** Sends one frame on a socket of its own, and gives the frames that came back. */
export async function exchangeFrame(server, person, type, data) {
  const line = await openSocket(server, person);
  line.send(type, data);
  await line.settle();
  line.socket.close();
  return line.frames;
}

/** Sends a message, and gives the stored message or the refusal. `content` is text, or fields of the frame. */
export async function say(server, person, conversation, content) {
  const fields = typeof content === 'string' ? { text: content } : content;
  const message = { id: randomUUID(), conversationId: conversation.id, ...fields };
  const frames = await exchangeFrame(server, person, 'message.send', message);
  return frames.find(({ data }) => data?.id === message.id).data;
}

/** Sends "Note 1." and so on, up to `count`. */
export async function fillChat(server, person, { id: conversationId }, count) {
  const line = await openSocket(server, person);
  for (let number = 1; number <= count; number++) {
    line.send('message.send', { id: randomUUID(), conversationId, text: `Note ${number}.` });
  }
  await line.settle();
  line.socket.close();
}
