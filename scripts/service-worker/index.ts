/** Keeps a copy of the web app's own files, so that it starts offline. It never touches the API. */
declare const self: ServiceWorkerGlobalScope;
/** Filled in by build-web.ts. */
declare const BUILD: { id: string; files: string[] };

const { scope } = self.registration;

async function removeOldCopies(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name !== BUILD.id);
  // A tab that was opened before an upgrade still loads its screens from the copy before this one.
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

async function answer(request: Request): Promise<Response> {
  const copy =
    request.mode === 'navigate'
      ? caches.match('index.html', { cacheName: BUILD.id, ignoreVary: true })
      : caches.match(request, { ignoreVary: true, ignoreSearch: true });
  return (await copy) ?? fetch(request);
}

self.addEventListener('install', (event) => {
  void self.skipWaiting();
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files)));
});
self.addEventListener('activate', (event) => event.waitUntil(removeOldCopies().then(() => self.clients.claim())));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(scope)) event.respondWith(answer(event.request));
});

export {};
