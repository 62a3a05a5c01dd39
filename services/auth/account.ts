import { api } from '@/services/api';
import { session } from '@/services/session';
import { requireNoContent, transport } from './transport';

export async function deleteAccount(): Promise<void> {
  let deleted = false;
  try {
    await api.authorized(async (accessToken) => {
      await transport({ method: 'DELETE', url: api.url('/me'), accessToken }).then(requireNoContent);
      deleted = true;
    });
  } catch (error) {
    // The socket can report the end of the session before this reply arrives, which `authorized` takes for a failure.
    if (!deleted) throw error;
  }
  await session.signOut();
}
