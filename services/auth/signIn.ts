import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { signInOptionsRecord } from '@/domain/auth';
import { api } from '@/services/api';
import { device } from '@/services/auth/device';
import { session, sessionStore } from '@/services/session';
import { transport, unreachable } from './transport';

export interface AwaitedCode {
  email: string;
  sentAt: number;
}

const { get: getItem, set: setItem, remove: removeItem } = device.plain;

/** Stored, because a phone may close the app or reload the page while its user is reading the mail. */
export const awaitedCodeStore = createStore<{ awaited: AwaitedCode | null }>()(
  persist((): { awaited: AwaitedCode | null } => ({ awaited: null }), {
    name: 'session.awaitedCode',
    storage: createJSONStorage(() => ({ getItem, setItem, removeItem })),
  }),
);

sessionStore.subscribe(({ user }) => {
  if (user && awaitedCodeStore.getState().awaited) awaitedCodeStore.setState({ awaited: null });
});

export async function requestCode(email: string): Promise<AwaitedCode> {
  await api.anonymous('POST', '/auth/start', { email });
  const awaited = { email, sentAt: Date.now() };
  if (!sessionStore.getState().user) awaitedCodeStore.setState({ awaited });
  return awaited;
}

/** Keeps the address only once one of our servers has answered there. */
export async function connectTo(serverUrl: string): Promise<void> {
  const answer = await transport({ method: 'GET', url: `${serverUrl}/auth/options` }).catch(() => null);
  if (!signInOptionsRecord.safeParse(answer).success) {
    throw unreachable("Can't connect to a Process Server Job server there. Check the address and your signal.");
  }
  await session.setServerUrl(serverUrl);
  awaitedCodeStore.setState({ awaited: null });
}
