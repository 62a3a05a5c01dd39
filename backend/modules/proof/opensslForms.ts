/** The server's key and its signature over a packet, in the forms that `openssl dgst -verify` reads. */
import { p256 } from '@noble/curves/nist.js';
import { createPublicKey } from 'node:crypto';

const POINT_BYTES = 65;

export function keyToPem(publicKeyHex: string): string {
  const point = Buffer.from(publicKeyHex, 'hex');
  const key = { kty: 'EC', crv: 'P-256', x: point.toString('base64url', 1, 33), y: point.toString('base64url', 33) };
  return createPublicKey({ key, format: 'jwk' }).export({ format: 'pem', type: 'spki' }).toString();
}

export function keyFromPem(pem: Buffer): string {
  const spki = createPublicKey(pem).export({ format: 'der', type: 'spki' });
  return spki.subarray(-POINT_BYTES).toString('hex');
}

export const signatureToDer = (hex: string): Uint8Array => p256.Signature.fromHex(hex, 'compact').toBytes('der');

export const signatureFromDer = (der: Uint8Array): string => p256.Signature.fromBytes(der, 'der').toHex('compact');
