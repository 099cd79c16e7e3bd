import { randomId } from './random';
import { store } from './store';

const KEY = 'install-token';

/** Random, and the same for as long as the app stays installed. */
export async function installToken(): Promise<string> {
  const kept = await store.getItem(KEY);
  if (kept) return kept;
  const token = randomId(32);
  await store.setItem(KEY, token);
  return token;
}
