import { z } from 'zod';
import { BASE_PATH } from './shell';
import type { SignInBrowser } from './types';

const KEY = 'sign-in-attempt';
const RETURN_PATH = `${BASE_PATH}/signed-in`;

const Departure = z.object({ state: z.string(), codeVerifier: z.string(), from: z.string() });

/** The page leaves for the company's sign-in, and starts anew at the address that it left. */
export const signInBrowser: SignInBrowser = {
  redirectUri: (publicUrl) => publicUrl + RETURN_PATH,

  open(pageUrl, _redirectUri, attempt) {
    sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, from: location.pathname + location.search }));
    location.assign(pageUrl);
    // Back can bring this very page to life again.
    return new Promise((resolve) => addEventListener('pageshow', () => resolve(null), { once: true }));
  },

  takeReturn() {
    if (location.pathname !== RETURN_PATH) return null;
    const url = location.href;
    const departure = Departure.safeParse(JSON.parse(sessionStorage.getItem(KEY) ?? 'null')).data;
    sessionStorage.removeItem(KEY);
    history.replaceState(null, '', departure?.from ?? `${BASE_PATH}/`);
    return departure ? { ...departure, url } : null;
  },
};
