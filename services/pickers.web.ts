import { getDocumentAsync } from 'expo-document-picker';
import { FILE_TYPES } from '@/domain/limits';
import type { PickedFile, Pickers } from './pickers.types';

// expo-image-picker's web side refuses a whole selection when the browser cannot name one file's type, as with HEIC.
async function choose(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

export const pickPhotos: Pickers['pickPhotos'] = ({ multiple = true } = {}) => choose(['image/*'], multiple);

export const pickDocuments: Pickers['pickDocuments'] = () => choose([...FILE_TYPES], true);

export const recoverPhotos: Pickers['recoverPhotos'] = async () => null;
