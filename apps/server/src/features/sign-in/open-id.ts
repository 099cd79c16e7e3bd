import { field } from '@countersign/core';
import type { Message } from '@countersign/messages';
import * as client from 'openid-client';
import * as z from 'zod';
import type { OidcSettings } from '../../platform/installation/platform';
import { msg } from '../../platform/messages';
import { isSafeAddress } from '../../platform/safe-address';
import { failureWording, WordedError } from '../../platform/stored-messages';
import type { ProviderIdentity } from './provider-accounts';
import type { Proofs } from './provider-proofs';

const TIME_LIMIT_SECONDS = 10;

/** Checked before it is lower-cased, which would turn a look-alike such as the Kelvin sign into a plain k. */
const ClaimedAddress = z.string().regex(z.regexes.html5Email).pipe(field.email);

function authentication(secret: string | undefined): client.ClientAuth {
  if (!secret) return client.None();
  return (provider, ...call) => {
    const inBody = provider.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (inBody ? client.ClientSecretPost : client.ClientSecretBasic)(secret)(provider, ...call);
  };
}

/** Not cached: sign-ins are rare, and this way nobody is redirected to a provider that is down. */
export async function discover({ issuer, clientId, clientSecret }: OidcSettings): Promise<client.Configuration> {
  const address = new URL(issuer);
  const execute = [client.enableNonRepudiationChecks];
  // oxlint-disable-next-line typescript/no-deprecated -- The library marks it so only to make it stand out.
  if (address.protocol === 'http:' && isSafeAddress(issuer)) execute.push(client.allowInsecureRequests);
  const configuration = await client.discovery(address, clientId, undefined, authentication(clientSecret), {
    execute,
    timeout: TIME_LIMIT_SECONDS,
  });

  const found = configuration.serverMetadata();
  // The library lets some shared hosts name any tenant as the issuer.
  if (new URL(found.issuer).href !== address.href)
    throw new WordedError(msg('signIn.provider.otherIssuer', { issuer: found.issuer }));
  const endpoints = [
    found.authorization_endpoint,
    found.token_endpoint,
    found.jwks_uri,
    found.userinfo_endpoint ?? issuer,
  ];
  if (!endpoints.every((endpoint) => isSafeAddress(endpoint)))
    throw new WordedError(msg('signIn.provider.badEndpoint'));
  return configuration;
}

export async function authorizationUrl(
  oidc: OidcSettings,
  { callback, logInAnew, ...proofs }: Proofs & { callback: string; logInAnew: boolean },
): Promise<string> {
  return client.buildAuthorizationUrl(await discover(oidc), {
    redirect_uri: callback,
    scope: 'openid email',
    state: proofs.state,
    nonce: proofs.nonce,
    code_challenge: await client.calculatePKCECodeChallenge(proofs.codeVerifier),
    code_challenge_method: 'S256',
    ...(logInAnew && { prompt: 'login' }),
  }).href;
}

type Claims = client.IDToken | client.UserInfoResponse;

/** Entra ID has no `email_verified`. Its `xms_edov` says that the owner of the address's domain vouches for it. */
const verificationIn = (claims: Claims) => claims.email_verified ?? claims.xms_edov;
/** Entra ID sends it as text in some tokens. */
const VERIFIED: unknown[] = [true, 'true', '1'];

/** An address and its verification are read from the same answer, so that one address never vouches for another. */
async function claimsWithAddress(
  configuration: client.Configuration,
  idToken: client.IDToken,
  accessToken: string,
): Promise<Claims> {
  const isComplete = idToken.email !== undefined && verificationIn(idToken) !== undefined;
  if (isComplete || !configuration.serverMetadata().userinfo_endpoint) return idToken;

  const asking = client.fetchUserInfo(configuration, accessToken, idToken.sub);
  if (idToken.email === undefined) return asking;
  // Okta's ID token has the address alone. If userinfo fails, a mailed code can still confirm it.
  const userInfo = await asking.catch(() => idToken);
  return userInfo.email === idToken.email ? userInfo : idToken;
}

export async function identify(oidc: OidcSettings, cameBackTo: URL, proofs: Proofs): Promise<ProviderIdentity> {
  const configuration = await discover(oidc);
  const tokens = await client.authorizationCodeGrant(configuration, cameBackTo, {
    expectedState: proofs.state,
    expectedNonce: proofs.nonce,
    pkceCodeVerifier: proofs.codeVerifier,
  });
  const claims = tokens.claims();
  if (!claims || !/^\P{C}{1,255}$/u.test(claims.sub)) throw new WordedError(msg('signIn.provider.noSubject'));

  const details = await claimsWithAddress(configuration, claims, tokens.access_token);
  return {
    account: { issuer: oidc.issuer, subject: claims.sub },
    email: ClaimedAddress.safeParse(details.email).data,
    emailVerified: VERIFIED.includes(verificationIn(details)),
  };
}

/** Stops above a SyntaxError, whose message quotes what was parsed and so may hold a token. */
function rootOf(failure: unknown): unknown {
  const cause = failure instanceof Error && failure.cause;
  return cause instanceof Error && !(cause instanceof SyntaxError) ? rootOf(cause) : failure;
}

/** One sentence for administrators and the log. */
export function explain(failure: unknown): Message {
  const named = failure instanceof client.ResponseBodyError || failure instanceof client.AuthorizationResponseError;
  if (failure instanceof client.WWWAuthenticateChallengeError || (named && failure.error === 'invalid_client'))
    return msg('signIn.provider.clientRefused');
  // Anyone can write an error into the address that they come back to, so no free text is passed on.
  if (named)
    return /^[a-z_]{1,40}$/.test(failure.error)
      ? msg('signIn.provider.refused', { reason: failure.error })
      : msg('signIn.provider.refusedWithoutReason');
  const root = rootOf(failure);
  if (root instanceof Error && root.name === 'TimeoutError')
    return msg('signIn.provider.timedOut', { seconds: TIME_LIMIT_SECONDS });
  const unreached = failure instanceof TypeError && root !== failure;
  return msg(unreached ? 'signIn.provider.unreachable' : 'signIn.provider.badAnswer', { reason: failureWording(root) });
}
