import { APP_SCHEME } from '@countersign/core';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from './types';

export const signInBrowser: SignInBrowser = {
  redirectUri: () => createURL('signed-in', { scheme: APP_SCHEME }),

  async open(pageUrl, redirectUri, attempt) {
    const result = await openAuthSessionAsync(pageUrl, redirectUri, { preferEphemeralSession: true });
    return result.type === 'success' ? { ...attempt, url: result.url } : null;
  },

  takeReturn: () => null,
};
