import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { followServer } from '@/services/liveData';
import { alertUser, markPageSeen, push } from '@/services/push';
import { sessionStore } from '@/services/session';
import { stayConnected } from '@/services/socket';
import { followUnsentMessages } from '@/services/unsentMessages';

/** For the shell: while a member is signed in, keeps data live and alerts them. */
export function useRealtime(): void {
  const sessionId = useStore(sessionStore, (state) => state.user?.orgId && state.sessionId);
  const wantsAlerts = useStore(sessionStore, (state) => state.user?.pushEnabled);
  const pathname = usePathname();
  const current = useEffectEvent(() => pathname);

  useEffect(() => {
    if (!sessionId) return;
    const pages = { current: () => current(), open: (path: string) => router.navigate(path) };
    const stops = [followServer(), followUnsentMessages(), alertUser(pages), stayConnected()];
    return () => stops.forEach((stop) => stop());
  }, [sessionId]);

  useEffect(() => {
    if (sessionId && wantsAlerts) void push.register();
  }, [sessionId, wantsAlerts]);

  useEffect(() => markPageSeen(pathname), [pathname]);
}
