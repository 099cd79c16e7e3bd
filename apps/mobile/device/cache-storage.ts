import { store } from './store';

const PREFIX = 'cache/';

let wipeCount = 0;

/** Where the query cache is stored. After a wipe it ignores writes, so that a late one cannot bring the cache back. */
export function openCacheStorage() {
  const openedAfter = wipeCount;
  return {
    getItem: (key: string) => store.getItem(PREFIX + key),
    setItem: (key: string, value: string) =>
      wipeCount === openedAfter ? store.setItem(PREFIX + key, value) : undefined,
    removeItem: (key: string) => store.removeItem(PREFIX + key),
  };
}

export async function wipeCaches(): Promise<void> {
  wipeCount += 1;
  const keys = await store.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(PREFIX)).map((key) => store.removeItem(key)));
}
