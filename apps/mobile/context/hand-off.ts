import type { SignedIn } from '@countersign/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { t } from 'i18next';
import { deviceIdentity } from '@/device/identity';
import { randomId } from '@/device/random';
import { signInBrowser } from '@/device/sign-in-browser';
import { tokenVault } from '@/device/token-vault';
import type { SignInReturn } from '@/device/types';
import type { Services } from './services';

/** PKCE's S256. Browsers offer their own digest only over HTTPS. */
function challengeFor(verifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(verifier))));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function visitSignInPage({ api, connection }: Services): Promise<SignInReturn | null> {
  const installation = await api.installation();
  const attempt = { state: randomId(), codeVerifier: randomId(32) };
  const redirectUri = signInBrowser.redirectUri(installation.url);
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state: attempt.state,
    code_challenge: challengeFor(attempt.codeVerifier),
  });
  return signInBrowser.open(`${connection.serverUrl()}/auth/sign-in?${query.toString()}`, redirectUri, attempt);
}

/** Trades the page's code for a session, if it answers this attempt and comes from this server. */
export async function redeemSignIn(
  { api, connection }: Services,
  { url, state, codeVerifier }: SignInReturn,
): Promise<SignedIn> {
  const answer = new URL(url).searchParams;
  const code = answer.get('code');
  if (!code || answer.get('state') !== state || answer.get('iss') !== connection.serverUrl()) {
    throw new Error(t('signIn.mismatch'));
  }
  return api.sessions.open({ code, codeVerifier, cookie: tokenVault.usesCookie, ...deviceIdentity() });
}
