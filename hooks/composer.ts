import { useState } from 'react';
import { MESSAGE_CHARS } from '@/domain/messageRules';
import { cleanText, countOf } from '@/domain/text';
import { imaging } from '@/services/imaging';
import { preparePhoto } from '@/services/photos';
import { pickPhotos } from '@/services/pickers';
import { sendMessage } from '@/services/unsentMessages';
import { useDraft } from './drafts';

export interface Composition {
  text: string;
  photoUri: string | undefined;
  problem: string | undefined;
  canSend: boolean;
  type(text: string): void;
  pickPhoto(): void;
  removePhoto(): void;
  send(): void;
}

/** The message being written. Its text is a draft, and outlives the screen. */
export function useComposer(conversationId: string): Composition {
  const draft = useDraft<string>(`chat/${conversationId}`);
  const [typed, setTyped] = useState<string>();
  const [photoUri, setPhotoUri] = useState<string>();
  const [photoProblem, setPhotoProblem] = useState<string>();
  const [keeping, setKeeping] = useState(false);
  const text = typed ?? draft.value ?? '';
  const words = cleanText(text);
  const excess = words.length - MESSAGE_CHARS;
  const canSend = Boolean(words || photoUri) && excess <= 0 && !keeping;

  function type(next: string): void {
    setTyped(next);
    setPhotoProblem(undefined);
    if (next) draft.save(next);
    else void draft.clear();
  }
  function replacePhoto(uri?: string): void {
    if (photoUri) imaging.dispose(photoUri);
    setPhotoUri(uri);
    setPhotoProblem(undefined);
  }
  async function pickPhoto(): Promise<void> {
    const [picked] = await pickPhotos({ multiple: false });
    if (picked) replacePhoto((await preparePhoto(picked)).uri);
  }
  async function send(): Promise<void> {
    setKeeping(true);
    try {
      await sendMessage(conversationId, words || null, photoUri);
      type('');
      replacePhoto();
    } catch {
      setPhotoProblem('This device could not keep the photo. Check that it has free space.');
    }
    setKeeping(false);
  }

  return {
    text,
    photoUri,
    problem: excess > 0 ? `This is ${countOf(excess, 'character')} too long for one message.` : photoProblem,
    canSend,
    type,
    pickPhoto: () => void pickPhoto().catch((error: Error) => setPhotoProblem(error.message)),
    removePhoto: () => replacePhoto(),
    send: () => void (canSend && send()),
  };
}
