import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { signInPageUrl } from '@countersign/client';
import { Provider } from 'oidc-provider';
import { freePort } from '../../dev/free-port';
import { clientFor, postForm } from './signing-in';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const LOGIN_PAGE = '<!doctype html><form><label>Account <input name="login"></label><button>Log in</button></form>';

function reissue(idToken, { keepSignature, ...claims }) {
  const [header, payload, signature] = idToken.split('.');
  const changed = JSON.stringify({ ...JSON.parse(Buffer.from(payload, 'base64url')), ...claims });
  const signed = `${header}.${Buffer.from(changed).toString('base64url')}`;
  return `${signed}.${keepSignature ? signature : sign('sha256', signed, privateKey).toString('base64url')}`;
}

/**
 * A real OpenID provider. It goes by `localhost`, so that browsers take it for another site than the server.
 * `accounts` holds each subject's claims, `forge` alters the next ID tokens, and `instead` answers in its place.
 */
export async function openProvider({ clientSecret = 'a secret & more', ...configuration } = {}) {
  let provider;
  const server = createServer((request, response) => (fake.instead ?? answer)(request, response)).listen(
    await freePort(),
    '127.0.0.1',
  );
  await once(server, 'listening');
  const issuer = `http://localhost:${server.address().port}`;

  async function answer(request, response) {
    const { pathname, searchParams } = new URL(request.url, issuer);
    if (!pathname.startsWith('/interaction/')) return provider.callback()(request, response);
    const accountId = searchParams.get('login');
    if (!accountId) return response.writeHead(200, { 'content-type': 'text/html' }).end(LOGIN_PAGE);
    if (!fake.accounts[accountId]) return provider.interactionFinished(request, response, { error: 'access_denied' });
    const grant = new provider.Grant({ accountId, clientId: 'countersign' });
    grant.addOIDCScope('openid email');
    return provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  function register({ url }) {
    const authentication = clientSecret ? { client_secret: clientSecret } : { token_endpoint_auth_method: 'none' };
    provider = new Provider(issuer, {
      clients: [{ client_id: 'countersign', redirect_uris: [`${url}/auth/company/callback`], ...authentication }],
      jwks: { keys: [privateKey.export({ format: 'jwk' })] },
      claims: { email: ['email', 'email_verified'] },
      pkce: { required: () => true },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...fake.accounts[sub] }) }),
      ...configuration,
    });
    provider.use(async (context, next) => {
      await next();
      const { id_token, access_token } = context.body ?? {};
      if (!id_token) return;
      fake.secrets.push(id_token, access_token, context.oidc.params.code, context.oidc.params.code_verifier);
      if (fake.forge) context.body.id_token = reissue(id_token, fake.forge);
    });
  }

  const fake = {
    oidc: { issuer, clientId: 'countersign', clientSecret },
    accounts: {},
    secrets: [],
    register,
    answer,
    close: () => new Promise((closed) => server.close(closed).closeAllConnections()),
  };
  return fake;
}

export const verified = (email) => ({ email, email_verified: true });

/** Presses the sign-in page's button as the app's browser would. `logIn` gives the address that it is sent back to. */
export async function leaveForProvider({ url }, headers) {
  const attempt = { state: 'state', codeVerifier: randomBytes(32).toString('base64url') };
  const fields = new URL(signInPageUrl(url, 'app.countersign.mobile:/signed-in', attempt)).searchParams;
  const pressed = await postForm(`${url}/auth/company`, fields, headers);
  const [cookie] = (pressed.headers.get('set-cookie') ?? '').split(';');

  async function logIn(subject) {
    const jar = new Map();
    let address = new URL(pressed.headers.get('location'));
    while (address.origin !== url) {
      if (address.pathname.startsWith('/interaction/')) address.searchParams.set('login', subject);
      const reply = await fetch(address, { redirect: 'manual', headers: { cookie: [...jar.values()].join('; ') } });
      for (const line of reply.headers.getSetCookie()) jar.set(line.split('=')[0], line.split(';')[0]);
      if (!reply.headers.has('location')) throw new Error(await reply.text());
      address = new URL(reply.headers.get('location'), address);
    }
    return address.href;
  }

  /** Someone signed in if the reply hands off to the app, and otherwise the page. */
  async function outcomeOf(reply) {
    const { status } = reply;
    if (status !== 303) {
      const page = await reply.text();
      const form = { attempt: /name="attempt" value="([^"]+)"/.exec(page)?.[1] };
      const enter = (code) => postForm(`${url}/auth/code`, { ...form, code }).then(outcomeOf);
      return {
        ...form,
        status,
        page,
        title: /<h1>(.+?)</.exec(page)[1],
        wayBack: page.includes('Back to sign-in'),
        enter,
      };
    }
    const code = new URL(reply.headers.get('location')).searchParams.get('code');
    const { token, user } = await clientFor(url).sessions.open({
      code,
      codeVerifier: attempt.codeVerifier,
      deviceName: 'Phone',
      platform: 'ios',
    });
    return { ...clientFor(url, token), status, id: user.id };
  }

  const comeBack = (address, sent = cookie) =>
    fetch(address, { redirect: 'manual', headers: { cookie: sent } }).then(outcomeOf);
  return { pressed, cookie, logIn, comeBack, outcomeOf };
}

export async function signInAtProvider(installation, subject) {
  const { pressed, logIn, comeBack, outcomeOf } = await leaveForProvider(installation);
  return pressed.status === 303 ? comeBack(await logIn(subject)) : outcomeOf(pressed);
}
