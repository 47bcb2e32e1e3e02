/* eslint-env serviceworker */
/* global BUILD_ID, PRECACHE_URLS -- precachePlugin.js prepends both. */

const CACHE_PREFIX = 'card-check-';
const CACHE_NAME = CACHE_PREFIX + BUILD_ID;

async function cachePage() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(
    PRECACHE_URLS.map(url => new Request(url, { cache: 'no-cache' })),
  );
  await self.skipWaiting();
}

async function deleteOldCaches() {
  const names = await caches.keys();
  const oldNames = names.filter(
    name => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(oldNames.map(name => caches.delete(name)));
}

// The cache comes first, because a weak network stalls instead of failing.
async function readCacheFirst(request) {
  const cachedResponse = await caches.match(request, {
    cacheName: CACHE_NAME,
    ignoreSearch: true,
    ignoreVary: true,
  });
  return cachedResponse ?? fetch(request);
}

self.addEventListener('install', event => event.waitUntil(cachePage()));
self.addEventListener('activate', event => event.waitUntil(deleteOldCaches()));
self.addEventListener('fetch', event => {
  if (PRECACHE_URLS.includes(new URL(event.request.url).pathname)) {
    event.respondWith(readCacheFirst(event.request));
  }
});
