import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import type { Proof } from '@/domain/auth';
import type { Me } from '@/domain/people';
import type { Device } from './device.types';
import type { TokenRefusal, Transport } from './transport';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  user: Me | null;
  sessionId: string | null;
  serverUrl: string;
  /** Whose session ended without their signing out. Their drafts and queue are still on the device. */
  lapsed: { user: Me; reason: TokenRefusal } | null;
}

export interface SessionDependencies {
  clock: Clock;
  device: Device;
  transport: Transport;
}

export interface TokenRequest {
  /** A token that the server has just refused. */
  refused?: string;
  /** Fail rather than give a token of anyone else. Defaults to whoever is signed in at the call. */
  userId?: string;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads what the device holds. Needs no network, and may be called any number of times. */
  start(): Promise<void>;
  signIn(proof: Proof): Promise<void>;
  /** Works offline: the server is told when it can next be reached. */
  signOut(): Promise<void>;
  /** A usable access token, refreshed if need be. Rejects with an ApiFailure. */
  accessToken(request?: TokenRequest): Promise<string>;
  setUser(user: Me): void;
  setServerUrl(url: string): Promise<void>;
  /** Runs when the user signs out or deletes the account, never when a session lapses. Returns the way to unregister. */
  onSignOut(cleanup: (userId: string) => unknown): () => void;
}
