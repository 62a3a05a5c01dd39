import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';
import { FILE_TYPES } from '@/domain/limits';
import type { PickedFile, Pickers } from './pickers.types';

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'Photo' }));
}

export const pickPhotos: Pickers['pickPhotos'] = async ({ multiple = true } = {}) =>
  filesOf(await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: multiple }));

export const pickDocuments: Pickers['pickDocuments'] = async () => {
  const { assets } = await getDocumentAsync({ type: [...FILE_TYPES], multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
};

export const recoverPhotos: Pickers['recoverPhotos'] = async () => {
  if (Platform.OS !== 'android') return null;
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesOf(result) : [];
};
