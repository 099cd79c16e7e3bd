import { createHash, randomBytes } from 'node:crypto';
import { createApi } from '@countersign/client';
import { openSession } from '../../apps/server/src/features/sign-in/sessions';

export function postForm(url, fields, headers = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), headers, redirect: 'manual' });
}

/** Fills in the sign-in page's first form. `enter` fills in the second, and `browser` holds the cookie that was set. */
export async function askForCode(
  { url },
  email,
  { headers, verifier = randomBytes(32).toString('base64url'), ...fields } = {},
) {
  const reply = await postForm(
    `${url}/auth/sign-in`,
    {
      redirect_uri: 'app.countersign.mobile:/signed-in',
      state: 'state',
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      email,
      ...fields,
    },
    headers,
  );
  const page = await reply.text();
  const attempt = /name="attempt" value="([^"]+)"/.exec(page)?.[1];
  return {
    status: reply.status,
    page,
    attempt,
    verifier,
    browser: { cookie: reply.headers.get('set-cookie')?.split(';')[0] ?? headers?.cookie ?? '' },
    enter: (code, browser = {}) => postForm(`${url}/auth/code`, { attempt, code }, browser),
  };
}

/** As `askForCode`, and waits for the code to arrive. */
export async function receiveCode(installation, email, options) {
  const earlier = installation.mail.to(email);
  const asked = await askForCode(installation, email, options);
  const { code } = await installation.mail.waitFor(email, (mail) => mail.code && !earlier.includes(mail));
  return { ...asked, code };
}

/** Goes as far as the redirect, and gives the body for `POST /auth/session`. */
export async function receiveHandOff(installation, email, options) {
  const { enter, code, verifier } = await receiveCode(installation, email, options);
  const redirect = new URL((await enter(code)).headers.get('location'));
  return { code: redirect.searchParams.get('code'), codeVerifier: verifier, deviceName: 'Test phone', platform: 'ios' };
}

/** The product's own client, plus `fetch` for what that client would never send. */
export function clientFor(url, token = null) {
  const send = (method, path, body, headers = {}) => {
    const json = body !== undefined && !(body instanceof FormData) && typeof body !== 'string';
    return fetch(url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  };
  return { ...createApi({ serverUrl: () => url, token: () => token }), fetch: send, token };
}

/** Signs in as a phone does: through the page and the mailed code. */
export async function signIn(installation, email, device = {}) {
  const handOff = await receiveHandOff(installation, email);
  const { token, user } = await clientFor(installation.url).sessions.open({ ...handOff, ...device });
  return { ...clientFor(installation.url, token), id: user.id, name: user.name, email };
}

/** Skips the page and the mail, for people whose sign-in is no part of the story. */
export async function withSession({ services, url }, { id, name, email }) {
  const device = { userId: id, deviceName: 'Test phone', platform: 'ios', inBrowser: 0 };
  const { token } = await services.db.write(() => openSession(services, device));
  return { ...clientFor(url, token), id, name, email };
}
