import { handOffCode, signInPageUrl } from '@countersign/client';
import { replace, type LoaderFunctionArgs } from 'react-router';
import { z } from 'zod';
import { api, queryClient, randomText, refreshAll } from '../api';
import { sessionQuery } from './me';

const KEY = 'console-sign-in';

const Departure = z.object({ state: z.string(), codeVerifier: z.string(), from: z.string() });

const DEVICE = { deviceName: 'Web console', platform: 'web' };

export const SIGNED_IN_AGAIN = '/signed-in-again';

const otherTabs = new BroadcastChannel(KEY);
otherTabs.addEventListener('message', () => void refreshAll());

function startAttempt(from: string): string {
  const attempt = { state: randomText(), codeVerifier: randomText() };
  sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, from }));
  return signInPageUrl(location.origin, `${location.origin}/console/signed-in`, attempt);
}

export function leaveForSignIn(publicUrl: string, from: string): void {
  // The attempt is kept by this origin, so it can only be finished here.
  location.assign(location.origin === publicUrl ? startAttempt(from) : publicUrl + location.pathname + location.search);
}

export function signInInNewTab(): void {
  // The new tab needs its copy of the attempt, which `noopener` would deny it.
  const tab = open(startAttempt(SIGNED_IN_AGAIN));
  if (tab) tab.opener = null;
  sessionStorage.removeItem(KEY);
}

/** Trades the sign-in page's code for the session cookie, and goes back to where the person was. */
export async function finishSignIn({ request }: LoaderFunctionArgs): Promise<Response> {
  const departure = Departure.parse(JSON.parse(sessionStorage.getItem(KEY) ?? 'null'));
  sessionStorage.removeItem(KEY);
  const code = handOffCode(location.origin, request.url, departure);
  if (!code) throw new Error('The sign-in page answered another attempt');
  const { user } = await api.sessions.open({ code, codeVerifier: departure.codeVerifier, cookie: true, ...DEVICE });
  queryClient.setQueryData(sessionQuery.queryKey, user);
  otherTabs.postMessage('signed in');
  return replace(departure.from);
}
