import { reasonOf } from '../failure-reason';
import { MailError, mailMsg } from './failures';
import type { OAuthSettings } from './mail-types';

const TIMEOUT_SECONDS = 8;
/** For a token that does not say how long it lasts. */
const USUAL_LIFE_SECONDS = 600;

const tokenError = (reason: string, permanent: boolean) =>
  new MailError(mailMsg('mailFailure.noToken', { reason }), permanent);

async function requestToken({ tokenUrl, clientId, clientSecret, scope }: OAuthSettings) {
  const client = await import('openid-client');
  const config = new client.Configuration({ issuer: tokenUrl, token_endpoint: tokenUrl }, clientId, clientSecret);
  config.timeout = TIMEOUT_SECONDS;
  // oxlint-disable-next-line typescript/no-deprecated -- Marked so only to stand out. The settings allow http:// only on this machine.
  if (new URL(tokenUrl).protocol === 'http:') client.allowInsecureRequests(config);
  try {
    return await client.clientCredentialsGrant(config, { scope });
  } catch (failure) {
    if (failure instanceof client.ResponseBodyError) {
      const [description] = failure.error_description?.split(/[\r\n]| Trace ID/) ?? [];
      throw tokenError([failure.error, description].filter(Boolean).join(': '), failure.status !== 429);
    }
    if (failure instanceof client.WWWAuthenticateChallengeError) throw tokenError('invalid_client', true);
    const cause = failure instanceof Error && failure.cause instanceof Error ? failure.cause : failure;
    throw tokenError(reasonOf(cause), false);
  }
}

export type AccessTokens = ReturnType<typeof accessTokens>;

/** A token is used for half its life, so that it outlasts every connection that is opened with it. */
export function accessTokens(settings: OAuthSettings) {
  let token: Promise<string> | undefined;
  let renewAt = Infinity;
  const forget = () => (token = undefined);

  async function renew(): Promise<string> {
    renewAt = Infinity;
    const issued = await requestToken(settings);
    renewAt = performance.now() + ((issued.expires_in ?? USUAL_LIFE_SECONDS) * 1000) / 2;
    return issued.access_token;
  }

  function current(): Promise<string> {
    if (!token || performance.now() >= renewAt) {
      token = renew();
      token.catch(forget);
    }
    return token;
  }
  return { current, forget };
}
