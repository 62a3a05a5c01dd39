/** Hermes has no WebAssembly, and expo-camera reads only QR codes from a photo on iOS, so a hidden page decodes. */
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import scannerPage from '@/assets/generated/scannerPage.html';
import { BundledPage, type PageHandle } from '@/components/map/BundledPage';
import type { DecodeReply, DecodeRequest, DecoderProps } from './Decoder.types';

const DEADLINE_MS = 20_000;

export function Decoder({ ref }: DecoderProps): ReactElement {
  const page = useRef<PageHandle<DecodeRequest>>(null);
  const asked = useRef<{ request: DecodeRequest; settle(reply: DecodeReply): void }>(null);
  const count = useRef(0);

  useImperativeHandle(
    ref,
    () => ({
      async read(uri) {
        const request = { id: ++count.current, photo: `data:image/jpeg;base64,${await new File(uri).base64()}` };
        return new Promise((resolve, reject) => {
          const deadline = setTimeout(() => settle({ id: request.id, failure: 'It did not answer.' }), DEADLINE_MS);
          function settle(reply: DecodeReply): void {
            clearTimeout(deadline);
            asked.current = null;
            if ('found' in reply) resolve(reply.found);
            else reject(new Error(reply.failure));
          }
          asked.current = { request, settle };
          page.current?.send(request);
        });
      },
    }),
    [],
  );

  return (
    <View aria-hidden style={styles.hidden}>
      <BundledPage<DecodeRequest, DecodeReply>
        asset={scannerPage}
        onConnect={(connected) => {
          page.current = connected;
          if (asked.current) connected?.send(asked.current.request);
        }}
        onMessage={(reply) => reply.id === asked.current?.request.id && asked.current.settle(reply)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
