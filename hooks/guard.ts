import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from '@/hooks/session';

/** Every page belongs to one area, and the session admits the user to exactly one. */
export type Area = 'signIn' | 'onboarding' | 'work';

const ENTRANCES: Record<Area, string> = { signIn: '/auth', onboarding: '/onboarding', work: '/' };

export function areaOf(path: string): Area {
  const first = path.split('/').find(Boolean);
  if (first === 'auth') return 'signIn';
  return first === 'onboarding' ? 'onboarding' : 'work';
}

/** Null until the stored session has been read. */
export function useAdmittedArea(): Area | null {
  const { status, user } = useSession();
  if (status === 'loading') return null;
  if (!user) return 'signIn';
  return user.orgId ? 'work' : 'onboarding';
}

/** Keeps the user in their area. Signing in leads on to the link that they opened, or to where their session lapsed. */
export function useGuard(): void {
  const admitted = useAdmittedArea();
  const { user, lapsed } = useSession();
  const [userId, lapsedId] = [user?.id, lapsed?.user.id];
  const path = usePathname();
  const hasWorked = useRef(false);
  const wanted = useRef<{ path: string; byUserId?: string } | null>(null);

  useEffect(() => {
    if (admitted === 'work') hasWorked.current = true;
    if (!admitted || areaOf(path) === admitted) return;
    if (areaOf(path) === 'work') wanted.current = hasWorked.current && !lapsedId ? null : { path, byUserId: lapsedId };
    const isTheirs = admitted === 'work' && (wanted.current?.byUserId ?? userId) === userId;
    if (router.canDismiss()) router.dismissAll();
    router.replace((isTheirs && wanted.current?.path) || ENTRANCES[admitted]);
  }, [admitted, path, userId, lapsedId]);
}
