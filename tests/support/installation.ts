/** A phone or a browser profile for the real session machine: its storage, cookie, lock and a network that can be spoiled. */
import { randomUUID } from 'node:crypto';
import { createClient } from './client';
import { createApi } from '@/services/auth/client';
import { createSession } from '@/services/auth/machine';
import { createTransport } from '@/services/auth/transport';

const never = () => new Promise<never>(() => {});
const refusal = (status, code) => async () => Response.json({ error: { code, message: code } }, { status });

/** Each takes the place of `send`, which passes the request on to the server. */
export const FAULTS = {
  'no network': () => Promise.reject(new TypeError('Network request failed')),
  'a lost reply': (send) => send().then(FAULTS['no network']),
  429: refusal(429, 'rateLimited'),
  503: refusal(503, 'databaseUnavailable'),
  'a login page': async () => new Response('<html>Hotel Wi-Fi</html>'),
  'a proxy’s 401': async () => Response.json({ error: 'Unauthorized' }, { status: 401 }),
  'someone else’s JSON': async () => Response.json({ ok: true }),
};

export function createInstallation(server, usesCookie) {
  const tabs = new Set<(news) => void>();
  let lock: Promise<unknown> = Promise.resolve();

  const installation = {
    plain: new Map(),
    secret: new Map(),
    cookie: '',
    clockOffsetMs: 0,
    /** How many more times the keychain throws. */
    keychainFaults: 0,
    /** `(path, send) => Response` */
    intercept: null,
    paths: [],
    inFlight: new Set(),
    count: (wanted) => installation.paths.filter((path) => path === wanted).length,

    /** Starts the app, or opens a tab. */
    open() {
      const listeners = { news: (_news) => {}, wake: () => {} };
      const hear = (news) => listeners.news(news);
      let alive = true;
      let die;
      const died = new Promise((resolve) => (die = resolve));

      /** A killed app hears nothing more, so none of its code resumes. */
      async function step(work) {
        const survives = () => (alive && --app.stepsToLive < 0 && app.kill(), alive);
        if (!survives()) return never();
        const outcome = (async () => work())();
        await outcome.catch(() => {});
        return survives() ? outcome : never();
      }
      const storeOver = (map, check = () => {}) => ({
        get: (key) => step(() => (check(), map.get(key) ?? null)),
        set: (key, value) => step(() => void (check(), map.set(key, value))),
        remove: (key) => step(() => void (check(), map.delete(key))),
      });

      async function exchange(url, init) {
        const path = new URL(url).pathname;
        installation.paths.push(path);
        // Like a real one, a request that has left is not called back by giving up on it.
        function send() {
          const reply = fetch(url, {
            ...init,
            signal: null,
            headers: { ...init.headers, cookie: installation.cookie },
          });
          installation.inFlight.add(reply);
          return reply.finally(() => installation.inFlight.delete(reply));
        }
        const aborted = new Promise<never>((_, reject) => init.signal.addEventListener('abort', reject));
        const reply = await Promise.race([aborted, installation.intercept?.(path, send) ?? send()]);
        installation.cookie = reply.headers.get('set-cookie')?.split(';')[0] ?? installation.cookie;
        return reply;
      }

      const transport = createTransport((url, init) => step(() => exchange(url, init)));
      const session = createSession({
        transport,
        clock: {
          now: () => server.ctx.now().getTime() + installation.clockOffsetMs,
          after(ms, task) {
            const timer = setTimeout(task, ms).unref();
            return () => clearTimeout(timer);
          },
        },
        device: {
          name: () => 'Test device',
          defaultServerUrl: () => server.url,
          usesCookie,
          isSecure: () => true,
          plain: storeOver(installation.plain),
          secret: storeOver(installation.secret, () => {
            if (installation.keychainFaults > 0 && installation.keychainFaults--)
              throw new Error('The phone is locked.');
          }),
          randomId: randomUUID,
          exclusive(task) {
            const result = lock.then(task);
            lock = lock.then(() => Promise.race([result, died])).catch(() => {});
            return result;
          },
          tellTabs: (news) => tabs.forEach((tab) => tab !== hear && setImmediate(tab, news)),
          onTabNews: (listener) => (listeners.news = listener),
          onWake: (listener) => (listeners.wake = listener),
        },
      });

      const app = {
        session,
        api: createApi(session, transport),
        state: session.store.getState,
        /** It is killed just before or just after a call to storage or the network, once this runs out. */
        stepsToLive: Infinity,
        died,
        wake: () => listeners.wake(),
        kill() {
          alive = false;
          tabs.delete(hear);
          die();
        },
        async signIn({ email }) {
          const code = await server.codeFor(email, () => createClient(server).post('/auth/start', { email }));
          await session.signIn({ email, code });
        },
      };
      tabs.add(hear);
      return app;
    },
  };
  return installation;
}

export async function isLive(server, sessionId) {
  const row = await server.ctx.db
    .selectFrom('sessions')
    .select('endedAt')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row.endedAt === null;
}
