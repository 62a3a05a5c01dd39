import { get, update } from 'idb-keyval';
import { durableStore } from '../indexedDb.web';
import type { LoadKey } from './keys.types';
import { toHex } from '@/utils/hex';

// A database of its own, which signing out does not clear.
const store = durableStore('device-keys');

async function createPair(userId: string): Promise<CryptoKeyPair> {
  let pair = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, false, ['sign']);
  // Another tab may have stored one meanwhile.
  await update<CryptoKeyPair>(userId, (stored) => (pair = stored ?? pair), store);
  return pair;
}

export const loadKey: LoadKey = async (userId) => {
  const { publicKey, privateKey } = (await get<CryptoKeyPair>(userId, store)) ?? (await createPair(userId));
  return {
    publicKey: toHex(await crypto.subtle.exportKey('raw', publicKey)),
    sign: async (text) =>
      toHex(await crypto.subtle.sign({ name: 'ECDSA', hash: 'SHA-256' }, privateKey, new TextEncoder().encode(text))),
  };
};
