import { APP_SCHEME } from '@countersign/core';
import { addEventListener, createURL, getInitialURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { z } from 'zod';
import { store } from './store';
import type { SignInBrowser } from './types';

const KEY = 'sign-in-attempt';

const Attempt = z.object({ state: z.string(), codeVerifier: z.string() });

const redirectUri = () => createURL('signed-in', { scheme: APP_SCHEME });

let browsing = false;

async function claim(url: string | null) {
  if (!url?.startsWith(redirectUri())) return null;
  const attempt = Attempt.safeParse(JSON.parse((await store.getItem(KEY)) ?? 'null')).data;
  await store.removeItem(KEY);
  return attempt ? { ...attempt, url } : null;
}

/**
 * People leave the page to read their code. Android may end the app meanwhile, and takes any look at the app for the
 * page being closed. The answer then comes as an ordinary link, so the attempt is kept until it does.
 */
export const signInBrowser: SignInBrowser = {
  redirectUri,

  async open(pageUrl, returnTo, attempt) {
    await store.setItem(KEY, JSON.stringify(attempt));
    browsing = true;
    const result = await openAuthSessionAsync(pageUrl, returnTo, { preferEphemeralSession: true }).finally(() => {
      browsing = false;
    });
    return result.type === 'success' ? claim(result.url) : null;
  },

  takeReturn: async () => claim(await getInitialURL()),

  onLateReturn(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      if (!browsing) void claim(url).then((returned) => returned && listener(returned));
    });
    return () => subscription.remove();
  },
};
