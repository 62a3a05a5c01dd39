import {
  createPrivateKey,
  createSecretKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { json } from 'node:stream/consumers';
import { OperatorError } from './config';
import type { Context } from './context';
import { fingerprintOf, publicKeyHexOf, signText } from './crypto';
import { readFact, writeFact } from './migrate';
import type { Db } from './schema';
import { keepBytes } from './storage';

/** Kept with the files, which all instances share, and apart from the database, whose hashes it keys. */
export const SECRETS_KEY = 'secrets.json';

export interface Keys {
  /** An HMAC key of its own for each purpose, such as 'access-token'. */
  secret(purpose: string): KeyObject;
  /** The server's P-256 key, in the same forms as a device's. */
  publicKey: string;
  fingerprint: string;
  sign(text: string): string;
}

interface Secrets {
  master: string;
  signingKey: string;
}

function generateSecrets(): Secrets {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    master: randomBytes(32).toString('hex'),
    signingKey: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
  };
}

function keysFrom({ master, signingKey }: Secrets): Keys {
  const privateKey = createPrivateKey(signingKey);
  const publicKey = publicKeyHexOf(privateKey);
  const derived = new Map<string, KeyObject>();
  return {
    secret(purpose) {
      if (!derived.has(purpose))
        derived.set(purpose, createSecretKey(Buffer.from(hkdfSync('sha256', master, '', purpose, 32))));
      return derived.get(purpose)!;
    },
    publicKey,
    fingerprint: fingerprintOf(publicKey),
    sign: (text) => signText(privateKey, text),
  };
}

/** Call it inside an exclusive transaction. The database remembers the key, so it cannot be paired with the wrong files. */
export async function loadKeys(db: Db, files: Pick<Context, 'storage' | 'tempDir'>): Promise<Keys> {
  const expected = await readFact(db, 'keyFingerprint');
  const stored = await files.storage.open(SECRETS_KEY);
  const secrets = stored ? ((await json(stored)) as Secrets) : generateSecrets();
  const keys = keysFrom(secrets);
  if (expected && expected !== keys.fingerprint) {
    throw new OperatorError(
      'The files and keys in DATA_DIR or S3_URL do not belong to this database. Every instance must share the same ones.',
    );
  }
  if (!stored) await keepBytes(files, SECRETS_KEY, Buffer.from(JSON.stringify(secrets)));
  if (!expected) await writeFact(db, 'keyFingerprint', keys.fingerprint);
  return keys;
}
