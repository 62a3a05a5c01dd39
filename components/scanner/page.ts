/** The entry of the phones' hidden scanner page. scripts/webview-pages.js bundles it, with the wasm's bytes inside. */
import wasmBytes from 'zxing-wasm/reader/zxing_reader.wasm';
import { listenToApp, tellApp } from '@/utils/pageBridge';
import { decodePhoto } from './decodePhoto';
import type { DecodeReply, DecodeRequest } from './Decoder.types';

const wasm = { wasmBinary: (wasmBytes as unknown as Uint8Array<ArrayBuffer>).buffer };

listenToApp(({ id, photo }: DecodeRequest) =>
  decodePhoto(photo, wasm).then(
    (found) => tellApp({ id, found } satisfies DecodeReply),
    (error: unknown) => tellApp({ id, failure: String(error) } satisfies DecodeReply),
  ),
);
