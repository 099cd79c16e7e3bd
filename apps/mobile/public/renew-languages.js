// Part of the service worker. A new release brings new sentences, but only for the languages that this device has used.

async function renewLanguages() {
  const cache = await caches.open('languages');
  await cache.addAll(await cache.keys());
}

self.addEventListener('install', (event) => event.waitUntil(renewLanguages()));
