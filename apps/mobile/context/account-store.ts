import { Installation, Me } from '@countersign/core';
import { t } from 'i18next';
import { wipeCaches } from '@/device/cache-storage';
import { documents } from '@/device/documents';
import { resetAddress } from '@/device/shell';
import { signInBrowser } from '@/device/sign-in-browser';
import { store } from '@/device/store';
import { tokenVault } from '@/device/token-vault';
import { transfers } from '@/device/transfers';
import type { SignInReturn } from '@/device/types';
import { loadServerAddress, readServerAddress, saveServerAddress } from '@/environment/server-address';
import { languages } from '@/i18n';
import { setCompanyTimeZone } from '@/i18n/format';
import { createPendingSignOut, isSignOutPending, markSignOutPending } from './pending-sign-out';
import type { Services } from './services';
import { redeemSignIn, visitSignInPage } from './sign-in-flow';
import { clearAlerts } from './update-alerts';

const USER_KEY = 'user';

export interface AccountState {
  /** True until the stored session has been read. */
  starting: boolean;
  serverUrl: string | null;
  user: Me | null;
  signingIn: boolean;
  /** Why the last sign-in failed. */
  failure: unknown;
  /** The server ended the session, as opposed to the person. */
  expired: boolean;
  /** The person has signed out, and the server has yet to confirm that their session is over. */
  signOutUnconfirmed: boolean;
}

async function wipe() {
  await Promise.all([wipeCaches(), clearAlerts()]);
  transfers.wipeDownloads();
  documents.forget();
}

export async function loadLastUser(): Promise<Me | null> {
  return Me.safeParse(JSON.parse((await store.getItem(USER_KEY)) ?? 'null')).data ?? null;
}

const forgetUser = () => Promise.all([store.removeItem(USER_KEY), wipe()]);

export const forgetOnDevice = () => Promise.all([tokenVault.save(null), forgetUser()]);

export type AccountStore = ReturnType<typeof createAccountStore>;

/** Who is signed in, and to which server. The device remembers both, so the app opens without waiting for a call. */
export function createAccountStore(services: Services) {
  const { api, connection } = services;
  const listeners = new Set<() => void>();
  let state: AccountState = {
    starting: true,
    serverUrl: null,
    user: null,
    signingIn: false,
    failure: null,
    expired: false,
    signOutUnconfirmed: false,
  };
  const pendingSignOut = createPendingSignOut((signOutUnconfirmed) => update({ signOutUnconfirmed }));

  function update(change: Partial<AccountState>) {
    state = { ...state, ...change };
    setCompanyTimeZone(state.user?.company.timeZone);
    if (!state.starting) void languages.follow(state.user);
    listeners.forEach((listener) => listener());
  }

  /** A browser's tabs share one cookie, so the server may name someone other than who was here. */
  async function setUser(user: Me) {
    if (user.id !== state.user?.id) await Promise.all([wipe(), languages.follow(user)]);
    update({ user });
    await store.setItem(USER_KEY, JSON.stringify(user));
  }

  async function expire() {
    connection.setToken(null);
    update({ user: null, expired: true });
    await forgetOnDevice();
  }

  async function signInWith(visit: Promise<SignInReturn | null> | SignInReturn) {
    update({ signingIn: true, failure: null, expired: false });
    try {
      const returned = await visit;
      if (!returned) return;
      const { token = null, user } = await redeemSignIn(services, returned);
      await pendingSignOut.clear();
      await tokenVault.save(token);
      connection.setToken(token);
      await setUser(user);
    } catch (failure) {
      update({ failure });
    } finally {
      update({ signingIn: false });
    }
  }

  async function resume(user: Me | null, token: string | null) {
    if (user && (token !== null || tokenVault.usesCookie)) {
      connection.setToken(token);
      update({ user });
    } else if (tokenVault.usesCookie) {
      // The console shares the cookie, and opens requests here.
      await api.me().then(setUser, () => undefined);
    }
  }

  async function restore() {
    const [address, token, lastUser] = await Promise.all([loadServerAddress(), tokenVault.load(), loadLastUser()]);
    if (!address) return;
    connection.setServerUrl(address);
    update({ serverUrl: address });

    const returned = await signInBrowser.takeReturn();
    if (returned) await languages.follow(lastUser).then(() => signInWith(returned));

    if (await isSignOutPending()) {
      await forgetUser();
      pendingSignOut.send(address, token);
    } else if (!returned) await resume(lastUser, token);
  }

  return {
    state: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Returns the function that stops it. */
    start: () => {
      void restore()
        .catch((failure: unknown) => update({ failure }))
        .then(() => languages.follow(state.user))
        .finally(() => update({ starting: false }));
      const stopLinks = signInBrowser.onLateReturn?.(signInWith);
      const stopCalls = connection.subscribe((error) => {
        if (error?.status === 401 && state.user) void expire();
        // A catalogue that could not be loaded offline gets another try.
        if (!error && !state.starting && !state.signingIn) void languages.follow(state.user);
      });
      return () => {
        stopLinks?.();
        stopCalls();
        pendingSignOut.pause();
      };
    },

    /** Keeps the address by which the server knows itself, since its sign-in page answers under that name. */
    chooseServer: async (typed: string) => {
      try {
        connection.setServerUrl(readServerAddress(typed));
        const installation = Installation.safeParse(await api.installation().catch(() => null)).data;
        if (!installation) throw new Error(t('server.notFound'));
        const serverUrl = readServerAddress(installation.url);
        // One server's token must never be sent to another.
        if (serverUrl !== state.serverUrl) await pendingSignOut.clear();
        await saveServerAddress(serverUrl);
        update({ serverUrl, failure: null });
      } finally {
        connection.setServerUrl(state.serverUrl ?? '');
      }
    },

    signIn: () => void signInWith(visitSignInPage(services)),
    refreshUser: (user: Me) => {
      if (state.user && JSON.stringify(user) !== JSON.stringify(state.user)) void setUser(user);
    },

    /** Does not wait for the server, so it also works offline. */
    signOut: async () => {
      const token = connection.token();
      // A full disk must not keep anyone signed in.
      await markSignOutPending().catch(console.warn);
      connection.setToken(null);
      update({ user: null, expired: false });
      resetAddress();
      pendingSignOut.send(connection.serverUrl(), token);
      await forgetUser();
    },
  };
}
