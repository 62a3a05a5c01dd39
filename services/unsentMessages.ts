/**
 * Messages that the server has not acknowledged. Each is stored before it leaves and keeps its id, so a retry cannot
 * double it. Unlike the queue's items, a failed one waits for its author: words sent hours late can mislead.
 */
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { ErrorBody } from '@/domain/errors';
import type { Message, MessageInput } from '@/domain/message';
import { files } from '@/services/files';
import { keyValue } from '@/services/keyValue';
import { ownerKey, signedInOwner, type Owner } from './owner';
import { postForm } from './postForm';
import { session, sessionStore } from './session';
import { connectNow, onFrame, socket } from './socket';

export interface UnsentMessage extends MessageInput {
  senderId: string;
  createdAt: string;
  /** Where `files` keeps its photo. */
  photoPath?: string;
  /** Why it failed. Null while it is being sent. */
  failure: string | null;
}

const NO_CONNECTION = 'No connection.';

/** Newest first. */
export const unsentStore = createStore<{ messages: UnsentMessage[] }>(() => ({ messages: [] }));

/** The ids that have left on the present link. */
const awaitingAnswer = new Set<string>();

const folderOf = (owner: Owner): string => `chat-${ownerKey(owner)}`;
const pathOf = ({ senderId: userId, id }: Pick<UnsentMessage, 'senderId' | 'id'>): string =>
  `${folderOf({ userId, serverUrl: sessionStore.getState().serverUrl })}/${id}`;

const find = (id: string): UnsentMessage | undefined => unsentStore.getState().messages.find((one) => one.id === id);

function change(id: string, changes: Partial<UnsentMessage>): void {
  unsentStore.setState(({ messages }) => ({
    messages: messages.map((one) => (one.id === id ? { ...one, ...changes } : one)),
  }));
}

/** A full disk does not stop the sending: the message is then kept for as long as the app runs. */
async function save(id: string): Promise<void> {
  const message = find(id);
  if (message) await keyValue.set(pathOf(message), JSON.stringify(message)).catch(() => {});
}

async function uploadPhoto({ id, conversationId, senderId }: UnsentMessage, path: string): Promise<void> {
  const size = await files.size(path);
  if (size === null) throw new Error('The photo is no longer on this device.');
  const file = { mimeType: 'image/jpeg', content: await files.read(path, 0, size) };
  const image = await postForm<{ id: string }>(`/conversations/${conversationId}/images`, { file }, senderId);
  change(id, { imageId: image.id });
  await save(id);
}

async function transmit(message: UnsentMessage): Promise<void> {
  const { id, conversationId, text, photoPath } = message;
  try {
    await save(id);
    if (photoPath && !message.imageId) await uploadPhoto(message, photoPath);
    if (!(await connectNow())) throw new Error(NO_CONNECTION);
    // It is gone if its author has signed out meanwhile, and the socket is then someone else's.
    const ready = find(id);
    if (!ready) return;
    socket.send({ type: 'message.send', data: { id, conversationId, text, imageId: ready.imageId } });
    awaitingAnswer.add(id);
    // Frames are answered in order, so a link that answers the ping has answered the message.
    socket.check();
  } catch (error) {
    change(id, { failure: (error as Error).message });
  }
}

/** Resolves once the message is shown as sending. Rejects only if its photo cannot be kept. */
export async function sendMessage(conversationId: string, text: string | null, photoUri?: string): Promise<void> {
  const message: UnsentMessage = {
    id: randomUUID(),
    conversationId,
    text,
    imageId: null,
    senderId: sessionStore.getState().user!.id,
    createdAt: new Date().toISOString(),
    failure: null,
  };
  if (photoUri) {
    message.photoPath = pathOf(message);
    await files.write(message.photoPath, await (await files.open({ uri: photoUri })).bytes(), 'image/jpeg');
    if (sessionStore.getState().user?.id !== message.senderId) return;
  }
  unsentStore.setState(({ messages }) => ({ messages: [message, ...messages] }));
  void transmit(message);
}

export function retryMessage(id: string): void {
  const message = find(id);
  if (!message?.failure) return;
  change(id, { failure: null });
  void transmit(message);
}

/** For a message that the server has, or that its author discards. */
export function forgetMessage(id: string): void {
  const message = find(id);
  if (!message) return;
  awaitingAnswer.delete(id);
  unsentStore.setState(({ messages }) => ({ messages: messages.filter((one) => one !== message) }));
  void Promise.allSettled([keyValue.remove(pathOf(message)), message.photoPath && files.remove(message.photoPath)]);
}

async function restore(owner: Owner): Promise<void> {
  const stored = await keyValue.list(`${folderOf(owner)}/`);
  if (sessionStore.getState().user?.id !== owner.userId) return;
  const earlier = stored
    .map(([, text]): UnsentMessage => ({ ...JSON.parse(text), failure: 'Not sent yet.' }))
    .filter(({ id }) => !find(id))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  unsentStore.setState(({ messages }) => ({ messages: [...messages, ...earlier] }));
}

/** Shows the signed-in user's unsent messages, and hears their answers, until the returned function is called. */
export function followUnsentMessages(): () => void {
  const owner = signedInOwner(sessionStore.getState());
  if (owner) void restore(owner);
  const stops = [
    onFrame<Message>('message.new', ({ id }) => forgetMessage(id)),
    onFrame<ErrorBody['error'] & { id: string }>('error', ({ id, code, message }) => {
      // The server drops an image that waits too long for its message, and the retry must upload it again.
      if (awaitingAnswer.delete(id)) change(id, { failure: message, ...(code === 'notFound' && { imageId: null }) });
    }),
    socket.listen({
      onState() {
        awaitingAnswer.forEach((id) => change(id, { failure: NO_CONNECTION }));
        awaitingAnswer.clear();
      },
    }),
    () => unsentStore.setState({ messages: [] }),
  ];
  return () => stops.forEach((stop) => stop());
}

session.onSignOut((userId) => {
  const folder = folderOf({ userId, serverUrl: sessionStore.getState().serverUrl });
  return Promise.all([keyValue.clear(`${folder}/`), files.removeFolder(folder)]);
});
