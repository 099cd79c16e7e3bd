import { handOffCode, signInPageUrl } from '@countersign/client';
import { replace, type LoaderFunctionArgs } from 'react-router';
import { z } from 'zod';
import { api, randomText, refreshAll } from '../../services/api';
import { languages } from '../../services/language';
import { setSession } from '../../services/session';
import { t } from '../../ui/messages';

const KEY = 'console-sign-in';

const SignInAttempt = z.object({ state: z.string(), codeVerifier: z.string(), from: z.string() });

export const SIGNED_IN_AGAIN = '/signed-in-again';

const otherTabs = new BroadcastChannel(KEY);
otherTabs.addEventListener('message', () => void refreshAll());

function startAttempt(from: string): string {
  const attempt = { state: randomText(), codeVerifier: randomText() };
  sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, from }));
  return signInPageUrl(location.origin, `${location.origin}/console/signed-in`, attempt);
}

export function redirectToSignIn(publicUrl: string, from: string): void {
  // The attempt is kept in this origin's storage, so sign-in must start at the address to which it returns.
  location.assign(location.origin === publicUrl ? startAttempt(from) : publicUrl + location.pathname + location.search);
}

export function signInInNewTab(): void {
  // The new tab needs a copy of this tab's session storage, which it would not get with `noopener`.
  const tab = open(startAttempt(SIGNED_IN_AGAIN));
  if (tab) tab.opener = null;
  sessionStorage.removeItem(KEY);
}

/** Trades the sign-in page's code for the session cookie, and goes back to where the person was. */
export async function finishSignIn({ request }: LoaderFunctionArgs): Promise<Response> {
  await languages.follow(null);
  const attempt = SignInAttempt.parse(JSON.parse(sessionStorage.getItem(KEY) ?? 'null'));
  sessionStorage.removeItem(KEY);
  const code = handOffCode(location.origin, request.url, attempt);
  if (!code) throw new Error('The returned code belongs to another sign-in attempt');
  const { user } = await api.sessions.open({
    code,
    codeVerifier: attempt.codeVerifier,
    cookie: true,
    deviceName: t('signInPage.deviceName'),
    platform: 'web',
  });
  await setSession(user);
  otherTabs.postMessage('signed in');
  return replace(attempt.from);
}
