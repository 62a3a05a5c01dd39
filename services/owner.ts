import type { SessionState } from './auth/machine.types';

/** Whose the queue, the drafts and the cache are: one user on one server. */
export interface Owner {
  userId: string;
  serverUrl: string;
}

/** Names an owner in storage keys and folder names, so it holds only letters, digits, `-` and `_`. */
export function ownerKey({ userId, serverUrl }: Owner): string {
  return `${userId}@${serverUrl}`.replace(/[^a-zA-Z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

export function signedInOwner({ user, serverUrl }: SessionState): Owner | null {
  return user && { userId: user.id, serverUrl };
}

/** Also while their session has lapsed, since their unsent work is still theirs. */
export function lastOwner(state: SessionState): Owner | null {
  return signedInOwner({ ...state, user: state.user ?? state.lapsed?.user ?? null });
}
