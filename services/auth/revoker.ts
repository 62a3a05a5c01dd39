import type { SessionDependencies } from './machine.types';
import { requireNoContent } from './transport';
import { proofOf, type Credential, type Vault } from './vault';

const RETRY_MS = 15_000;

/**
 * Gives the function that ends every session with a credential but no profile: an offline sign-out, or tokens that
 * outlived a reinstall. It goes on trying until the server has heard.
 */
export function createRevoker({ clock, device, transport }: SessionDependencies, vault: Vault): () => void {
  let cancelRetry: (() => void) | undefined;

  async function findLeftovers(): Promise<Credential[]> {
    const profile = await vault.profile.read();
    const all = (await vault.credentials.read()) ?? [];
    return all.filter((one) => one.sessionId !== profile?.sessionId || profile.lapsed);
  }

  async function revoke(leftover: Credential): Promise<void> {
    const tell = (): Promise<void> =>
      transport({ method: 'POST', url: `${leftover.serverUrl}/auth/signout`, body: proofOf(leftover) }).then(
        requireNoContent,
      );
    // The reply clears the cookie, so it must not cross a sign-in that sets a new one.
    await (device.usesCookie ? device.exclusive(tell) : tell());
    await device.exclusive(() => vault.forget(leftover.sessionId));
  }

  return function revokeLeftovers() {
    device
      .exclusive(findLeftovers)
      .then((leftovers) => Promise.all(leftovers.map(revoke)))
      .catch(() => {
        cancelRetry?.();
        cancelRetry = clock.after(RETRY_MS, revokeLeftovers);
      });
  };
}
