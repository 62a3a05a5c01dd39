import type { Passkey, PasskeyAssertion, PasskeyCreation, PasskeyRequest } from '@/domain/auth';
import { api } from '@/services/api';
import { authenticator } from '@/services/auth/authenticator';

/** A phone signs for its built-in domain whoever asks, so another server must never get to ask. */
export function passkeysWorkWith(serverUrl: string, domain: string): boolean {
  return new URL(serverUrl).hostname === domain && authenticator.serves(domain);
}

/** Null if the user backed out. Browsers tell failures apart by name, iOS by code and Android by message. */
function explain(cause: Error & { code?: unknown }): null {
  const signs = `${cause.name} ${cause.code} ${cause.message}`;
  if (/InvalidState/.test(signs)) throw new Error('This device already has a passkey for your account.');
  if (/NoCredentials/.test(signs)) throw new Error('This device has no passkey for this server. Use a code instead.');
  if (/cancel|NotAllowed/i.test(signs)) return null;
  throw new Error('This device could not use a passkey. Check that it has a screen lock.', { cause });
}

export async function askForPasskey(): Promise<PasskeyAssertion | null> {
  const request = await api.anonymous<PasskeyRequest>('POST', '/auth/challenge');
  return authenticator.library().get(request).catch(explain);
}

export async function addPasskey(name: string): Promise<Passkey | null> {
  const options = await api.post<PasskeyCreation>('/auth/passkeys/options');
  const passkey = await authenticator.library().create(options).catch(explain);
  return passkey && api.post<Passkey>('/auth/passkeys', { name, passkey });
}
