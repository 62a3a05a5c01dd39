import { createStore } from 'zustand/vanilla';
import { AUTH, signInOptionsRecord } from '@/domain/auth';
import { api } from '@/services/api';
import { device } from '@/services/auth/device';
import { session, sessionStore } from '@/services/session';
import { transport, unreachable } from './transport';
import { slot } from './vault';

export interface AwaitedCode {
  email: string;
  sentAt: number;
}

/** Stored, because a phone may close the app or reload the page while its user is reading the mail. */
const stored = slot<AwaitedCode>(
  device.plain,
  'session.awaitedCode',
  ({ sentAt }) => Date.now() < sentAt + AUTH.codeMs,
);

export const awaitedCodeStore = createStore<{ awaited?: AwaitedCode | null }>(() => ({}));

async function setAwaited(awaited: AwaitedCode | null): Promise<void> {
  awaitedCodeStore.setState({ awaited });
  // At worst the user asks for another code.
  await stored.write(awaited).catch(() => undefined);
}

void stored
  .read()
  .catch(() => null)
  .then((read) => awaitedCodeStore.setState(({ awaited = read }) => ({ awaited })));

sessionStore.subscribe(({ user }) => {
  if (user && awaitedCodeStore.getState().awaited) void setAwaited(null);
});

export async function requestCode(email: string): Promise<AwaitedCode> {
  await api.anonymous('POST', '/auth/start', { email });
  const awaited = { email, sentAt: Date.now() };
  if (!sessionStore.getState().user) await setAwaited(awaited);
  return awaited;
}

/** Keeps the address only once one of our servers has answered there. */
export async function connectTo(serverUrl: string): Promise<void> {
  const answer = await transport({ method: 'GET', url: `${serverUrl}/auth/options` }).catch(() => null);
  if (!signInOptionsRecord.safeParse(answer).success) {
    throw unreachable("Can't connect to a Process Server Job server there. Check the address and your signal.");
  }
  await session.setServerUrl(serverUrl);
  setAwaited(null);
}
