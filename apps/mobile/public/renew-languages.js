// Part of the service worker. A new release brings new sentences, but only for the languages that this device has used.

/** The app cannot start without a catalogue, and the network may be gone before this release has been opened. */
async function addFirstLanguage(cache) {
  for (const language of [...navigator.languages.map((tag) => tag.split('-')[0]), 'en']) {
    const url = `languages/${language}.json`;
    const reply = await fetch(url);
    if (reply.ok) return cache.put(url, reply);
  }
  throw new Error('No catalogue could be loaded');
}

async function renewLanguages() {
  const cache = await caches.open('languages');
  const used = await cache.keys();
  await (used.length > 0 ? cache.addAll(used) : addFirstLanguage(cache));
}

self.addEventListener('install', (event) => event.waitUntil(renewLanguages()));
