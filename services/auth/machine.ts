import { createStore } from 'zustand/vanilla';
import type { Grant } from '@/domain/auth';
import type { Access } from './device.types';
import type { Session, SessionDependencies, SessionState, TokenRequest } from './machine.types';
import { createRevoker } from './revoker';
import { ApiFailure, isTokenRefusal, refused, unreachable, type TokenRefusal } from './transport';
import { openVault, proofOf, type Credential, type Profile } from './vault';

const EXPIRY_MARGIN_MS = 30_000;
const OTHER_TAB_MS = 1000;
const KEYCHAIN_TRIES = 3;

/** Callers must not take a failed refresh for a refusal of their own request. */
function asTemporary(error: unknown): never {
  if (!(error instanceof ApiFailure)) throw unreachable('This device’s storage is not available.');
  throw isTokenRefusal(error) || error.status >= 429 ? error : unreachable(error.message);
}

/** Storage is the truth and the store mirrors it. Every change to storage is made inside `device.exclusive`. */
export function createSession(dependencies: SessionDependencies): Session {
  const { clock, device, transport } = dependencies;
  const vault = openVault(device);
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
    sessionId: null,
    serverUrl: '',
    lapsed: null,
  }));
  const revokeLeftovers = createRevoker(dependencies, vault);
  const cleanups = new Set<(userId: string) => unknown>();
  let access: Access | null = null;
  let started: Promise<void> | undefined;
  let refreshing: { sessionId: string; token: Promise<string> } | undefined;
  let underWay: AbortController | undefined;
  let heardFromTab: (() => void) | undefined;
  let keychainFailures = 0;
  let changes = 0;

  function show(profile: Profile | null): void {
    changes += 1;
    const live = profile && !profile.lapsed ? profile : null;
    if (!live) access = null;
    store.setState(({ serverUrl, user }) => ({
      status: live ? 'signedIn' : 'signedOut',
      user: JSON.stringify(user) === JSON.stringify(live?.user) ? user : (live?.user ?? null),
      sessionId: live?.sessionId ?? null,
      serverUrl: live?.serverUrl ?? serverUrl,
      lapsed: profile?.lapsed ? { user: profile.user, reason: profile.lapsed } : null,
    }));
  }

  async function publish(profile: Profile | null): Promise<void> {
    await vault.profile.write(profile);
    show(profile);
    device.tellTabs({ access });
  }

  async function mirrorStorage(): Promise<void> {
    const before = changes;
    const profile = await vault.profile.read();
    if (changes === before) show(profile);
  }

  /** A call made while holding the lock, which a sign-out may cut short. */
  function post<Reply>(url: string, body: unknown): Promise<Reply> {
    underWay = new AbortController();
    return transport<Reply>({ method: 'POST', url, body, signal: underWay.signal });
  }

  async function requestGrant(url: string, body: unknown): Promise<Grant> {
    const grant = await post<Partial<Grant> | undefined>(url, body);
    if (!grant?.accessToken || !grant.user?.id || !(device.usesCookie || grant.refreshToken)) throw unreachable();
    return grant as Grant;
  }

  async function adopt(grant: Grant, serverUrl: string, rotation: number): Promise<string> {
    const { sessionId, refreshToken, accessToken: token, expiresIn } = grant;
    await vault.keep({ sessionId, serverUrl, refreshToken, rotation });
    access = { sessionId, token, rotation, usableUntil: clock.now() + expiresIn * 1000 - EXPIRY_MARGIN_MS };
    return token;
  }

  function usable(sessionId: string, request: TokenRequest): string | null {
    const fits = access?.sessionId === sessionId && access.token !== request.refused;
    return access && fits && clock.now() < access.usableUntil ? access.token : null;
  }

  async function lapse(profile: Profile, reason: TokenRefusal): Promise<never> {
    await publish({ ...profile, lapsed: reason });
    await vault.forget(profile.sessionId);
    throw refused(reason);
  }

  async function readCredential(profile: Profile): Promise<Credential | undefined> {
    try {
      const all = await vault.credentials.read();
      keychainFailures = 0;
      return all?.find((one) => one.sessionId === profile.sessionId);
    } catch {
      // Nothing is deleted. If it stays shut the user is offered Sign-in, and the next wake tries it again.
      keychainFailures += 1;
      if (keychainFailures >= KEYCHAIN_TRIES) show({ ...profile, lapsed: 'unauthenticated' });
      throw unreachable('Unlock this device to continue.');
    }
  }

  async function refresh(sessionId: string, request: TokenRequest): Promise<string> {
    const profile = await vault.profile.read();
    if (profile?.sessionId !== sessionId || profile.lapsed) {
      show(profile);
      throw refused('sessionEnded');
    }
    const credential = await readCredential(profile);
    if (!credential) return lapse(profile, 'unauthenticated');

    if (access?.sessionId === sessionId && credential.rotation > access.rotation) {
      // Another tab has just refreshed, and its token is on the way here.
      await new Promise<void>((resolve) => {
        heardFromTab = resolve;
        clock.after(OTHER_TAB_MS, resolve);
      });
    }
    const shared = usable(sessionId, request);
    if (shared) return shared;

    // Stored first: if the reply is lost, only the same id can have the same answer again.
    const requestId = credential.requestId ?? device.randomId();
    await vault.keep({ ...credential, requestId });
    const userBefore = store.getState().user;
    let grant: Grant;
    try {
      grant = await requestGrant(`${profile.serverUrl}/auth/refresh`, { ...proofOf(credential), requestId });
    } catch (error) {
      if (isTokenRefusal(error)) return lapse(profile, error.code);
      throw error;
    }
    const token = await adopt(grant, profile.serverUrl, credential.rotation + 1);
    const { user } = store.getState();
    await publish({ ...profile, user: user?.id === grant.user.id && user !== userBefore ? user : grant.user });
    return token;
  }

  async function accessToken(request: TokenRequest = {}): Promise<string> {
    if (store.getState().status === 'loading') await start();
    const { sessionId, user } = store.getState();
    if (!sessionId || (request.userId ?? user?.id) !== user?.id) throw refused('unauthenticated');
    const ready = usable(sessionId, request);
    if (ready) return ready;

    if (refreshing?.sessionId !== sessionId) {
      const token = device
        .exclusive(() => refresh(sessionId, request))
        .catch(asTemporary)
        .finally(() => {
          if (refreshing?.token === token) refreshing = undefined;
        });
      refreshing = { sessionId, token };
    }
    return refreshing.token;
  }

  async function resume(): Promise<void> {
    try {
      await mirrorStorage();
    } catch {
      if (store.getState().status === 'loading') show(null);
    }
    revokeLeftovers();
  }

  function start(): Promise<void> {
    return (started ??= (async () => {
      device.onWake(resume);
      device.onTabNews((news) => {
        if (news.access && (news.access.sessionId !== access?.sessionId || news.access.rotation > access.rotation)) {
          access = news.access;
          heardFromTab?.();
        }
        mirrorStorage().catch(() => undefined);
      });
      store.setState({ serverUrl: (await vault.serverUrl.read().catch(() => null)) ?? device.defaultServerUrl() });
      await resume();
    })());
  }

  return {
    store,
    start,
    accessToken,

    async signIn(proof) {
      await start();
      await device.exclusive(async () => {
        const { serverUrl } = store.getState();
        const body = { ...proof, deviceName: device.name(), cookie: device.usesCookie };
        const grant = await requestGrant(`${serverUrl}/auth/verify`, body).catch(async (error: unknown) => {
          // Someone whose session had already lapsed learns only now that they may not come back.
          const waiting =
            error instanceof ApiFailure && error.code === 'deactivated' ? await vault.profile.read() : null;
          if (waiting?.serverUrl === serverUrl && waiting.user.email === proof.email)
            await publish({ ...waiting, lapsed: 'deactivated' });
          throw error;
        });
        // An entry that can no longer be read would block every later write.
        await vault.credentials.read().catch(() => vault.credentials.write(null));
        await adopt(grant, serverUrl, 0);
        await publish({ sessionId: grant.sessionId, serverUrl, user: grant.user });
      });
      revokeLeftovers();
    },

    async signOut() {
      const user = store.getState().user ?? store.getState().lapsed?.user;
      if (!user) return;
      underWay?.abort();
      await device.exclusive(async () => {
        const profile = await vault.profile.read();
        if (profile && profile.user.id !== user.id) show(profile);
        else await publish(null);
        await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup(user.id)));
      });
      revokeLeftovers();
    },

    setUser(user) {
      if (store.getState().user?.id !== user.id) return;
      changes += 1;
      store.setState({ user });
      const save = async (): Promise<void> => {
        const profile = await vault.profile.read();
        const latest = store.getState().user;
        if (!latest || profile?.user.id !== latest.id) return;
        await vault.profile.write({ ...profile, user: latest });
        device.tellTabs({ access });
      };
      // The next refresh stores it if this fails.
      device.exclusive(save).catch(() => undefined);
    },

    async setServerUrl(serverUrl) {
      if (store.getState().status === 'signedIn') return;
      await vault.serverUrl.write(serverUrl);
      store.setState({ serverUrl });
    },

    onSignOut(cleanup) {
      cleanups.add(cleanup);
      return () => cleanups.delete(cleanup);
    },
  };
}
