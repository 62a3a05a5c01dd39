/** Whose the queue, the drafts and the cache are: one user on one server. */
export interface Owner {
  userId: string;
  serverUrl: string;
}

/** Names an owner in storage keys and folder names, so it holds only letters, digits, `-` and `_`. */
export function ownerKey({ userId, serverUrl }: Owner): string {
  return `${userId}@${serverUrl}`.replace(/[^a-zA-Z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}
