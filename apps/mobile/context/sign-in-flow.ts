import { handOffCode, signInPageUrl } from '@countersign/client';
import type { SignedIn } from '@countersign/core';
import { t } from 'i18next';
import { deviceIdentity } from '@/device/identity';
import { randomId } from '@/device/random';
import { signInBrowser } from '@/device/sign-in-browser';
import { tokenVault } from '@/device/token-vault';
import type { SignInReturn } from '@/device/types';
import type { Services } from './services';

export async function visitSignInPage({ api, connection }: Services): Promise<SignInReturn | null> {
  const installation = await api.installation();
  const attempt = { state: randomId(), codeVerifier: randomId(32) };
  const redirectUri = signInBrowser.redirectUri(installation.url);
  return signInBrowser.open(signInPageUrl(connection.serverUrl(), redirectUri, attempt), redirectUri, attempt);
}

/** Trades the code that the page handed back for a session. */
export async function redeemSignIn({ api, connection }: Services, returned: SignInReturn): Promise<SignedIn> {
  const code = handOffCode(connection.serverUrl(), returned.url, returned);
  if (!code) throw new Error(t('signIn.mismatch'));
  const { codeVerifier } = returned;
  return api.sessions.open({ code, codeVerifier, cookie: tokenVault.usesCookie, ...deviceIdentity() });
}
