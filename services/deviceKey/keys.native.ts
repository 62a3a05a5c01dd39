import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { secrets } from '@/services/secrets';
import type { LoadKey } from './keys.types';

const SEED_BYTES = 48;

export const loadKey: LoadKey = async (userId) => {
  const name = `deviceKey.${userId}`;
  let stored = await secrets.get(name);
  if (!stored) {
    stored = bytesToHex(p256.utils.randomSecretKey(getRandomValues(new Uint8Array(SEED_BYTES))));
    await secrets.set(name, stored);
  }
  const secret = hexToBytes(stored);
  return {
    publicKey: bytesToHex(p256.getPublicKey(secret, false)),
    sign: async (text) => bytesToHex(p256.sign(utf8ToBytes(text), secret)),
  };
};
