/* global BUILD -- scripts/build-web.mts puts BUILD, a version and a list of files, on top. */

// Several copies of the app can share one host, each under its own path.
const PREFIX = `volleyreel ${self.registration.scope} `;
const CACHE = PREFIX + BUILD.version;

async function storeBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files.map((file) => new Request(file, { cache: 'no-cache' })));
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request) {
  const stored = await caches.match(request, {
    cacheName: CACHE,
    ignoreSearch: true,
    ignoreVary: true,
  });
  return stored ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => event.respondWith(answer(event.request)));
// A new build waits for the user's word, so that it never takes over in the middle of an export.
self.addEventListener('message', () => self.skipWaiting());
