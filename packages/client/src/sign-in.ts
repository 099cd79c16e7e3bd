import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/** Two random texts that the device keeps while the person is on the sign-in page. */
export interface SignInAttempt {
  state: string;
  codeVerifier: string;
}

/** PKCE's S256. Browsers offer their own digest only over HTTPS. */
function challengeFor(verifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(verifier))));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function signInPageUrl(serverUrl: string, redirectUri: string, { state, codeVerifier }: SignInAttempt): string {
  const query = new URLSearchParams({ redirect_uri: redirectUri, state, code_challenge: challengeFor(codeVerifier) });
  return `${serverUrl}/auth/sign-in?${query.toString()}`;
}

/** The code that the page handed back, if it answers this attempt and comes from this server. */
export function handOffCode(serverUrl: string, redirectedTo: string, { state }: SignInAttempt): string | null {
  const answer = new URL(redirectedTo).searchParams;
  return answer.get('state') === state && answer.get('iss') === serverUrl ? answer.get('code') : null;
}
