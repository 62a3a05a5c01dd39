import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { LoadKey } from './keys.types';

// Readable once the phone is back in a pocket, and never restored onto another one.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const SEED_BYTES = 48;

export const loadKey: LoadKey = async (userId) => {
  const name = `deviceKey.${userId}`;
  let stored = await getItemAsync(name, OPTIONS);
  if (!stored) {
    stored = bytesToHex(p256.utils.randomSecretKey(getRandomValues(new Uint8Array(SEED_BYTES))));
    await setItemAsync(name, stored, OPTIONS);
  }
  const secret = hexToBytes(stored);
  return {
    publicKey: bytesToHex(p256.getPublicKey(secret, false)),
    sign: async (text) => bytesToHex(p256.sign(utf8ToBytes(text), secret)),
  };
};
