import { createApi, hasStatus } from '@countersign/client';
import { store } from '@/device/store';
import { tokenVault } from '@/device/token-vault';

const KEY = 'unfinished-sign-out';
const RETRY_EVERY_MS = 5000;

/** While this is true, the token or cookie that the device still has is used only to end its session. */
export const isSignOutPending = async () => (await store.getItem(KEY)) !== null;

export const markSignOutPending = () => store.setItem(KEY, 'true');

/** Keeps asking the server to end a session until it confirms. `onUnconfirmed` is told whether the last try failed. */
export function createPendingSignOut(onUnconfirmed: (unconfirmed: boolean) => void) {
  let sending = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function pause() {
    sending.abort();
    clearTimeout(timer);
  }

  async function clear() {
    pause();
    onUnconfirmed(false);
    await tokenVault.save(null);
    await store.removeItem(KEY);
  }

  function send(serverUrl: string, token: string | null) {
    pause();
    sending = new AbortController();
    const { signal } = sending;
    // A client of its own, so that no other call carries the token.
    const { sessions } = createApi({ serverUrl: () => serverUrl, token: () => token });

    async function attempt() {
      const ended = await sessions.signOut().then(
        () => true,
        (failure: unknown) => hasStatus(failure, 401),
      );
      if (signal.aborted) return;
      if (ended) return clear();
      onUnconfirmed(true);
      timer = setTimeout(() => void retry(), RETRY_EVERY_MS);
    }

    // Someone may have signed in on another tab meanwhile, and the cookie is then theirs.
    async function retry() {
      if (await isSignOutPending()) await attempt();
      else onUnconfirmed(false);
    }

    void attempt();
  }

  return { send, pause, clear };
}
