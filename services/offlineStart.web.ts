/** Installs the service worker that lets the web app start with no connection. See scripts/service-worker. */
if (!__DEV__)
  addEventListener('load', () => void navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {}));

export {};
