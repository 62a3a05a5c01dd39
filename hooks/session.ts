import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Me } from '@/domain/people';
import type { SessionState } from '@/services/auth/machine.types';
import { session, sessionStore } from '@/services/session';

/** The first use reads the stored session. */
export function useSession(): SessionState {
  useEffect(() => void session.start(), []);
  return useStore(sessionStore);
}

/** For screens behind the guard. One that is still mounted while sign-out takes it away keeps its last user. */
export function useMe(): Me {
  const user = useStore(sessionStore, (state) => state.user);
  const [last, setLast] = useState(user);
  if (user && user !== last) setLast(user);
  const me = user ?? last;
  if (!me) throw new Error('useMe needs a signed-in user.');
  return me;
}
