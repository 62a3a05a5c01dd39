import type { CredentialInput } from '@/domain/auth';
import type { Me } from '@/domain/people';
import type { KeyValueStore } from '../secrets.types';
import type { Device } from './device.types';
import type { TokenRefusal } from './transport';

/** Keeps the keychain entry small. A session that falls off the list ends by disuse. */
const REMEMBERED_SIGN_OUTS = 4;

/** Who is signed in. Writing it completes a sign-in and removing it completes a sign-out; the keys follow it. */
export interface Profile {
  sessionId: string;
  serverUrl: string;
  user: Me;
  /** Set once the session is over without the user having signed out. */
  lapsed?: TokenRefusal;
}

export interface Credential {
  sessionId: string;
  serverUrl: string;
  /** Absent where a cookie holds it. */
  refreshToken?: string;
  /** Of a refresh whose reply has not been stored yet. */
  requestId?: string;
  rotation: number;
}

export function proofOf({ refreshToken, sessionId }: Credential): CredentialInput {
  return refreshToken ? { refreshToken } : { cookie: true, sessionId };
}

export interface Slot<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}

export interface Vault {
  profile: Slot<Profile>;
  serverUrl: Slot<string>;
  /** The profile's credential, and those of sessions that the server has yet to hear are over. */
  credentials: Slot<Credential[]>;
  keep(credential: Credential): Promise<void>;
  forget(sessionId: string): Promise<void>;
}

/** One JSON value under a key. What is garbled, or fails `isWhole`, reads as null. */
export function slot<Value>(store: KeyValueStore, key: string, isWhole: (value: Value) => boolean): Slot<Value> {
  return {
    async read() {
      const text = await store.get(key);
      try {
        const value = JSON.parse(text ?? 'null') as Value;
        return isWhole(value) ? value : null;
      } catch {
        return null;
      }
    },
    write: (value) => (value === null ? store.remove(key) : store.set(key, JSON.stringify(value))),
  };
}

export function openVault({ plain, secret }: Pick<Device, 'plain' | 'secret'>): Vault {
  const credentials = slot<Credential[]>(secret, 'session.credentials', (all) => all.every((one) => one.sessionId));
  const allBut = async (sessionId: string): Promise<Credential[]> =>
    ((await credentials.read()) ?? []).filter((one) => one.sessionId !== sessionId);
  return {
    profile: slot<Profile>(plain, 'session.profile', (profile) => Boolean(profile.sessionId && profile.user.id)),
    serverUrl: slot<string>(plain, 'session.server', (url) => typeof url === 'string'),
    credentials,
    async keep(credential) {
      await credentials.write([credential, ...(await allBut(credential.sessionId)).slice(0, REMEMBERED_SIGN_OUTS)]);
    },
    async forget(sessionId) {
      const rest = await allBut(sessionId);
      await credentials.write(rest.length > 0 ? rest : null);
    },
  };
}
