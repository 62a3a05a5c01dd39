/**
 * A phone for jest-expo. Each test starts on a new one, with the app just installed and launched.
 * A launch loads the app's modules afresh, so a test takes those that hold state from `phone.load`, not from an import.
 */
import { setTimeout as pause } from 'node:timers/promises';
import { act, cleanup, render } from '@testing-library/react-native';
import { disk } from './disk';
import { network } from './network';
import { currentRun, startRun } from './run';
import { keychain, storage } from './stores';
import { backgroundTasks, gps, resetSystem, setAppState, shared } from './system';

/** Resolves with the first result of `check` that is neither a throw nor false. It outlasts a kill, as `waitFor` does not. */
export async function until(check, timeoutMs = 30_000) {
  for (const deadline = Date.now() + timeoutMs; ; await pause(5)) {
    try {
      const result = await check();
      if (result === false) throw new Error(`This never came true: ${check}`);
      return result;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

const keptSessions = new Map();
let resumedAs;

function keepSession() {
  const { user, lapsed } = JSON.parse(storage.get('session.profile') ?? '{}');
  const session = [...storage].filter(([key]) => key.startsWith('session.'));
  keptSessions.set(
    resumedAs,
    user?.email === resumedAs && !lapsed && { storage: session, keychain: [...keychain.items] },
  );
  resumedAs = undefined;
}

export const phone = {
  /** AsyncStorage, as a Map. */
  storage,
  keychain,
  disk,
  network,
  gps,
  shared,
  backgroundTasks,

  /** A module of the running app, such as '@/services/queue'. */
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  load: (name) => require(name),

  /** Signs `person` (anything with an `email`) in to a server from `spawnServer`, without the screens. */
  async signIn(server, { email }) {
    const { session } = phone.load('@/services/session');
    const { api } = phone.load('@/services/api');
    await session.start();
    await session.setServerUrl(server.url);
    const code = await server.codeFor(email, () => api.anonymous('POST', '/auth/start', { email }));
    await session.signIn({ email, code });
  },

  /** As `signIn`, but the session is carried from test to test, because an address gets only a few codes an hour. */
  async resume(server, person) {
    const kept = keptSessions.get(person.email);
    resumedAs = person.email;
    if (!kept) return phone.signIn(server, person);
    for (const [key, value] of kept.storage) storage.set(key, value);
    for (const [key, value] of kept.keychain) keychain.items.set(key, value);
    await phone.load('@/services/session').session.start();
  },

  /** Draws one screen or component inside the app's providers. `route` is like 'jobs/[id]/scan', and `url` fills it in. */
  render(element, { route = 'index', url = '/' } = {}) {
    const { CacheProvider } = phone.load('@/components/outbox/CacheProvider');
    const { useOutboxRuntime } = phone.load('@/hooks/queue');
    const { Slot } = phone.load('expo-router');
    function Layout() {
      useOutboxRuntime();
      return (
        <CacheProvider>
          <Slot />
        </CacheProvider>
      );
    }
    return renderRoutes({ _layout: Layout, [route]: () => element, '+not-found': () => null }, url);
  },

  /** Draws the whole app, from its root layout. */
  renderApp: (url = '/') => renderRoutes('./app', url),

  goOffline: () => act(() => network.setConnected(false)),
  goOnline: () => act(() => network.setConnected(true)),
  toBackground: () => act(() => setAppState('background')),
  toForeground: () => act(() => setAppState('active')),

  /** At once, with no chance to save anything. */
  kill: () => currentRun().end(),

  /** Kills the app at the first call to the system that `isDue` accepts, and resolves with that step's name. */
  killAt(isDue) {
    return new Promise((resolve) => {
      currentRun().onStep = (step) => {
        if (!isDue(step)) return;
        phone.kill();
        resolve(step);
      };
    });
  },

  /** Kills the app if it is running, starts it again on the same storage, and waits until it has read its session. */
  async relaunch() {
    await launch();
    await phone.load('@/services/session').session.start();
  },

  /** Only the keychain survives, as on iOS. */
  async reinstall() {
    phone.kill();
    storage.clear();
    disk.erase();
    backgroundTasks.registered.clear();
    await launch();
  },

  /** The system starts the closed app with no screen, and runs the tasks that it had registered. */
  async runBackgroundTasks() {
    await launch();
    setAppState('background');
    phone.load('@/services/background');
    return Promise.all([...backgroundTasks.registered].map((name) => backgroundTasks.defined.get(name)({})));
  },

  async reset() {
    phone.kill();
    if (resumedAs) keepSession();
    await phone.reinstall();
    keychain.items.clear();
    keychain.locked = false;
    network.reset();
    resetSystem();
  },
};

async function launch() {
  phone.kill();
  cleanup();
  // What the dead run had already set going comes to rest before there is a new run for it to disturb.
  await pause(0);
  startRun();
  jest.resetModules();
}

/** As expo-router's `renderRouter`, which would switch to fake timers. `pathname()` says where the app is. */
function renderRoutes(routes, url) {
  const { ExpoRoot } = phone.load('expo-router');
  const { getMockContext } = phone.load('expo-router/build/testing-library/mock-config');
  const { store } = phone.load('expo-router/build/global-state/router-store');
  const drawn = render(<ExpoRoot context={getMockContext(routes)} location={url} />);
  return Object.assign(drawn, { pathname: () => store.getRouteInfo().pathname });
}
