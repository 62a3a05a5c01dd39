/** A device on which the real queue and its real transport run, over storage and a network that misbehave to order. */
import { createModelServer, refusal, reply, sha256 } from './modelServer';
import { createChance, createTime } from './time';
import { createApi } from '@/services/auth/client';
import { refused } from '@/services/auth/transport';
import { Queue } from '@/services/queue/machine';
import { singleTab } from '@/services/queue/singleTab';
import { sendingOver } from '@/services/queue/transport';

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const USERS = [uuid(1), uuid(2)];
export const WIRE_FAULTS = ['lostReply', 'cut', 'stall', 'loginPage', 'serverError', 'rateLimit', 'uploadsExpire'];
const SMALL_UPLOADS = { resumableAboveBytes: 200, pieceBytes: 100 };

export function createWorld(seed, { inBrowser = false, sizes = SMALL_UPLOADS, tamper = (_parts) => {} } = {}) {
  const chance = createChance(seed);
  const time = createTime();
  const locks = new Map<string, any[]>();
  let ids = 100;

  const world = {
    chance,
    time,
    server: createModelServer(),
    keys: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    tabs: new Set<any>(),
    userId: USERS[0],
    online: true,
    diskFull: false,
    clockSkewMs: 0,
    bytesPerMs: 1,
    /** Gives one of WIRE_FAULTS for a request, or nothing. */
    wireFault: (_request): any => null,
    /** Gives 'error', 'killBefore' or 'killAfter' for a call to storage, or nothing. */
    storageFault: (_call): any => null,
    requests: [],
    onKill: (_tab) => {},
    newId: () => uuid(ids++),
    open,
  };

  /** Web Locks: a closed tab lets go of all that it held. */
  function browserTabs(tab) {
    const waiting = (name) => locks.get(name) ?? locks.set(name, []).get(name);
    const claim = (name) =>
      new Promise<() => void>((resolve) => {
        const line = waiting(name);
        const grant = () => tab.after(0, () => resolve(release));
        const release = () => {
          const place = line.indexOf(grant);
          if (place >= 0) line.splice(place, 1);
          if (place === 0) line[0]?.();
          tab.endings.delete(release);
        };
        tab.endings.add(release);
        if (line.push(grant) === 1) resolve(release);
      });
    return {
      changeCount: () => null,
      claim,
      exclusively: (name, task) => claim(name).then((release) => task().finally(release)),
      isClaimed: async (name) => waiting(name).length > 0,
      announce: () =>
        world.tabs.forEach((other) => other !== tab && other.after(chance.below(50), () => other.hear?.())),
      onAnnounce: (listener) => ((tab.hear = listener), () => (tab.hear = null)),
    };
  }

  function storageOf(tab) {
    const call = (name, work, { needsRoom = false, torn = () => {} } = {}) =>
      new Promise<any>((resolve, reject) =>
        tab.after(chance.below(20), () => {
          const fault = needsRoom && world.diskFull ? 'error' : world.storageFault(name);
          if (fault === 'error' || fault === 'killBefore') torn();
          if (fault === 'error') return reject(new Error('Storage failed.'));
          const result = fault === 'killBefore' ? null : work();
          return fault ? tab.kill() : resolve(result);
        }),
      );
    const under = (store, prefix) => [...store].filter(([key]) => key.startsWith(prefix));
    const clear = (store, prefix) => call('clear', () => under(store, prefix).forEach(([key]) => store.delete(key)));
    const { keys, files } = world;
    return {
      keyValue: {
        list: (prefix) => call('list', () => under(keys, prefix)),
        set: (key, text) => call('set', () => keys.set(key, text), { needsRoom: true }),
        remove: (key) => call('remove', () => keys.delete(key)),
        clear: (prefix) => clear(keys, prefix),
      },
      files: {
        open: async ({ bytes }) => ({ sizeBytes: bytes.length, bytes: async () => bytes }),
        sha256: async (bytes) => sha256(bytes),
        write: (path, bytes) =>
          call('write', () => files.set(path, bytes), {
            needsRoom: true,
            torn: () => void files.set(path, bytes.subarray(0, bytes.length >> 1)),
          }),
        size: (path) => call('size', () => files.get(path)?.length ?? null),
        read: (path, start, length) => call('read', () => files.get(path)?.subarray(start, start + length)),
        remove: (path) => call('remove', () => files.delete(path)),
        removeFolder: (folder) => clear(files, `${folder}/`),
      },
    };
  }

  const uploadOf = (tab) => (request) =>
    new Promise((resolve, reject) => {
      const fault = world.online ? world.wireFault(request) : 'cut';
      const sent = { ...request, tab, at: time.now, others: world.requests.filter((other) => other.isOpen()) };
      let open = true;
      world.requests.push(Object.assign(sent, { isOpen: () => open && tab.alive && !request.signal.aborted }));
      const end = (answer?) =>
        tab.after(chance.below(200), () => {
          open = false;
          return answer && world.online ? resolve(answer) : reject(new Error('No reply'));
        });

      const sendingMs = (request.body?.length ?? 0) / world.bytesPerMs;
      for (let ms = 1000; ms < sendingMs && !fault; ms += 1000)
        tab.after(ms, () => request.onProgress(ms * world.bytesPerMs));
      // A request can reach the server long after its sender gave up, or was killed.
      if (fault === 'stall') return void (chance.odds(0.5) && time.after(90_000, () => world.server.answer(request)));
      time.after(sendingMs + chance.below(200), () => {
        if (fault === 'cut') return end();
        if (fault === 'loginPage') return end(reply(200, chance.pick(['<html>Welcome, guest</html>', { ok: true }])));
        if (fault === 'serverError') return end(refusal(chance.pick(['internal', 'diskFull'])));
        if (fault === 'rateLimit') return end(refusal('rateLimited', { 'retry-after': '45' }));
        if (fault === 'uploadsExpire') world.server.uploads.clear();
        const answer = world.server.answer(request);
        end(fault === 'lostReply' ? null : answer);
      });
    });

  function apiOf() {
    let epoch = world.server.tokenEpoch;
    const session = {
      store: { getState: () => ({ status: 'signedIn', user: { id: world.userId } }) },
      async accessToken(request) {
        if (request.userId !== world.userId) throw refused('unauthenticated');
        if (request.refused) epoch = world.server.tokenEpoch;
        return `${world.userId} ${epoch}`;
      },
    };
    return createApi(session as any, null);
  }

  /** Launches the app, or opens a tab, for whoever is signed in. */
  function open() {
    const tab: any = {
      alive: true,
      endings: new Set(),
      after: (ms, call) => time.after(ms, () => tab.alive && call()),
      kill() {
        tab.alive = false;
        world.tabs.delete(tab);
        tab.endings.forEach((ending) => ending());
        world.onKill(tab);
      },
      followUser() {
        if (tab.queue?.owner.userId === world.userId) return;
        tab.queue?.close();
        tab.queue = new Queue({ ...parts, owner: { userId: world.userId, serverUrl: wire.serverUrl } });
        void tab.queue.start();
      },
    };
    const storage = storageOf(tab);
    const clock = { now: () => time.now + world.clockSkewMs, after: tab.after, random: chance.next };
    const wire: any = {
      ...sizes,
      ...storage,
      clock,
      api: apiOf(),
      upload: uploadOf(tab),
      serverUrl: 'http://firm.test',
    };
    const parts: any = {
      ...storage,
      clock,
      wire,
      tabs: inBrowser ? browserTabs(tab) : singleTab(),
      transport: { send: sendingOver(wire), seemsOnline: () => world.online, isReachable: async () => world.online },
      newId: world.newId,
      sign: async (_kind, signerId) => ({ signerId, signature: 'signed' }),
      makeRoom: async () => {},
      onDelivered: async () => {},
      onFailed: () => {},
    };
    tamper(parts);
    world.tabs.add(tab);
    tab.followUser();
    return tab;
  }

  return world;
}

/** A new item whose text is `label`. `bytes` is the size of its file. */
export function itemOf(kind, label, { jobId = 'job-1', bytes = 150, sealed = true, ...more }: any = {}) {
  const content = {
    attempt: { outcome: 'nobodyHome', notes: label },
    scan: { code: label, format: 'code128' },
    evidence: { source: 'file', fileName: label },
  }[kind];
  const file = kind === 'evidence' ? { bytes: Buffer.alloc(bytes, `%PDF-1.4\r\n${label}\r\n--`) } : undefined;
  return { kind, jobId, sealed, file, input: { ...content, at: '2027-01-01T00:00:00.000Z', ...more } };
}

export const labelOf = ({ notes, code, fileName }) => notes ?? code ?? fileName;
