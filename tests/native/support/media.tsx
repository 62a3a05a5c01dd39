/** The phone's camera, pickers and image codecs. Importing this file puts them under the app. sharp does the decoding. */
import { randomUUID } from 'node:crypto';
import { useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk';
import { currentRun } from './run';

const fresh = () => ({
  /** The picture that the lens sees. */
  scene: null,
  cameraAllowed: true,
  /** What the user chooses in the next picker: `{ bytes, name }`. Null leaves the picker open. */
  choice: [],
  /** What Android holds for an app that it ended behind its photo picker. */
  pendingChoice: null,
  /** What a HEIC file decodes to, since sharp has no such codec. */
  heicPixels: null,
  /** Native bitmaps that have not been released. */
  bitmaps: 0,
});

export const media = fresh();
afterEach(() => void Object.assign(media, fresh()));

function bitmap(pixels, size = {}) {
  media.bitmaps++;
  return {
    ...size,
    pixels,
    release: () => void media.bitmaps--,
    saveAsync: ({ format }) =>
      currentRun().async('saving a picture', async () => {
        const uri = disk.put('', `${randomUUID()}.${format}`);
        // As on Android, a JPEG is flattened onto black.
        const picture = format === 'jpeg' ? pixels().flatten() : pixels();
        disk.write(uri, await picture.toFormat(format).toBuffer());
        return { uri };
      }),
  };
}

async function decode(source) {
  const bytes = source.pixels ?? disk.read(source);
  if (bytes.includes('ftypheic')) return media.heicPixels;
  if (Platform.OS === 'ios' && (await sharp(bytes).metadata()).space === 'cmyk')
    throw Object.assign(new Error('Image context has been lost'), { code: 'ERR_IMAGE_CONTEXT_LOST' });
  return bytes;
}

function manipulate(source) {
  let wanted;
  const context = {
    release() {},
    resize(size) {
      wanted = size;
      return context;
    },
    renderAsync: () =>
      currentRun().async('decoding a picture', async () => {
        const bytes = await decode(source);
        const size = wanted ?? (await sharp(bytes).metadata()).autoOrient;
        return bitmap(() => sharp(bytes).autoOrient().resize(size.width, size.height, { fit: 'fill' }), size);
      }),
  };
  return context;
}

const cameraPermission = () => ({
  granted: media.cameraAllowed,
  status: media.cameraAllowed ? 'granted' : 'denied',
  canAskAgain: false,
});

function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const check = useCallback(async () => setPermission(await cameraPermission()), []);
  useEffect(() => void check(), [check]);
  return [permission, check, check];
}

function CameraView({ ref, onCameraReady, enableTorch }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => bitmap(media.scene) }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return <View testID={enableTorch ? 'lit viewfinder' : 'viewfinder'} />;
}

function pickerResult(choice) {
  const assets = choice.map(({ bytes, name }) => ({ uri: disk.put(bytes), name, fileName: name }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

const pick = () =>
  currentRun().async('picking', () => (media.choice ? pickerResult(media.choice) : new Promise(() => {})));

async function getPendingResultAsync() {
  const choice = media.pendingChoice;
  media.pendingChoice = null;
  return choice && pickerResult(choice);
}

jest.doMock('expo-camera', () => ({ CameraView, useCameraPermissions }));
jest.doMock('expo-document-picker', () => ({ getDocumentAsync: pick }));
jest.doMock('expo-image-picker', () => ({ launchImageLibraryAsync: pick, getPendingResultAsync }));
jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
