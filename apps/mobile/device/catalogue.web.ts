import { fetchCatalogue } from '@countersign/client';
import type { Language } from '@countersign/messages';
import { BASE_PATH } from './shell';

/** The service worker answers from this cache, and renews it with each release. */
const CACHE = 'languages';

/** The page does this itself, because on a first visit it has its language before there is a service worker. */
async function keepForOffline(url: string) {
  if (!('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.ready;
  const cache = await caches.open(CACHE);
  if (!(await cache.match(url, { ignoreVary: true }))) await cache.add(url);
}

export async function loadCatalogue(language: Language): Promise<object> {
  const url = `${BASE_PATH}/languages/${language}.json`;
  const catalogue = await fetchCatalogue(url);
  keepForOffline(url).catch(console.warn);
  return catalogue;
}
