import { createPublicKey, hash, sign, verify, type KeyObject, type VerifyKeyObjectInput } from 'node:crypto';
import { promisify } from 'node:util';

export const sha256 = (data: string | Uint8Array): string => hash('sha256', data);

/** Of a device's key or the server's: the SHA-256 of the uncompressed P-256 point. */
export const fingerprintOf = (publicKeyHex: string): string => sha256(Buffer.from(publicKeyHex, 'hex'));

/** What precedes the point in the SPKI form of any P-256 key. */
const SPKI_PREFIX = '3059301306072a8648ce3d020106082a8648ce3d030107034200';
const dsaEncoding = 'ieee-p1363';

export function publicKeyHexOf(privateKey: KeyObject): string {
  return createPublicKey(privateKey).export({ format: 'der', type: 'spki' }).toString('hex').slice(SPKI_PREFIX.length);
}

export function signText(key: KeyObject, text: string): string {
  return sign('sha256', Buffer.from(text), { key, dsaEncoding }).toString('hex');
}

const KEPT_KEYS = 2000;
const publicKeys = new Map<string, KeyObject>();

/** Reading a key costs more than checking a signature with it. */
function publicKeyFrom(hex: string): KeyObject {
  if (!publicKeys.has(hex)) {
    if (publicKeys.size >= KEPT_KEYS) publicKeys.clear();
    publicKeys.set(hex, createPublicKey({ key: Buffer.from(SPKI_PREFIX + hex, 'hex'), format: 'der', type: 'spki' }));
  }
  return publicKeys.get(hex)!;
}

type Check = [algorithm: string, data: Buffer, key: VerifyKeyObjectInput, signature: Buffer];

/** Null for a signature of the wrong form, or a key that is not a point on the curve. */
function checkOf(publicKeyHex: string, text: string, signatureHex: string): Check | null {
  if (!/^[0-9a-f]{128}$/.test(signatureHex)) return null;
  try {
    return [
      'sha256',
      Buffer.from(text),
      { key: publicKeyFrom(publicKeyHex), dsaEncoding },
      Buffer.from(signatureHex, 'hex'),
    ];
  } catch {
    return null;
  }
}

export function verifyText(...signed: Parameters<typeof checkOf>): boolean {
  const check = checkOf(...signed);
  return check !== null && verify(...check);
}

export async function verifyTextOffThread(...signed: Parameters<typeof checkOf>): Promise<boolean> {
  const check = checkOf(...signed);
  return check !== null && promisify(verify)(...check);
}
