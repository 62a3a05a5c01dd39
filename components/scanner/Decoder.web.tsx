import { Asset } from 'expo-asset';
import { useImperativeHandle } from 'react';
import wasmFile from 'zxing-wasm/reader/zxing_reader.wasm';
import { decodePhoto } from './decodePhoto';
import type { DecoderProps } from './Decoder.types';

const wasm = { locateFile: () => Asset.fromModule(wasmFile).uri };

export function Decoder({ ref }: DecoderProps): null {
  useImperativeHandle(ref, () => ({ read: (uri) => decodePhoto(uri, wasm) }), []);
  return null;
}
