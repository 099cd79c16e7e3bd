import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { currentSnapshot } from '../../company/snapshot';
import { t as english } from '../../platform/english';
import { acceptedLanguage, translatorForCall } from '../../platform/http/language';
import type { Http } from '../../platform/http/server';
import { sendPage } from '../../platform/pages/page';
import { newSecret } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { issueCode } from './codes';
import { browserCookie } from './cookie';
import type { Destination } from './hand-off';
import { noteHealth } from './method-health';
import type * as OpenId from './open-id';
import { ipWithoutPort, pageContextFor, refuseSignIn } from './page-context';
import { codePage } from './pages';
import { admit, type Account } from './provider-accounts';
import { beginAttempt, markIdentified, proofsOf, resumeAttempt } from './provider-attempts';
import { CALLBACK_PATH } from './provider-proofs';
import { linkingMail } from './send-code';

const WithAnotherAccount = z.object({ account: z.literal('another') });

/** Undefined if the provider failed, which administrators then see. The library is loaded only here, on first use. */
async function askProvider<Answer>(services: Services, ask: (openId: typeof OpenId) => Promise<Answer>) {
  const openId = await import('./open-id');
  try {
    return await ask(openId);
  } catch (failure) {
    const reason = openId.explain(failure);
    services.log.warn({ reason: english(reason) }, 'Company sign-in failed');
    await noteHealth(services, 'provider', reason);
    return undefined;
  }
}

/** Browsers check every redirect after a form against `form-action`, and a provider may redirect to any host. */
function letFormsReach(app: Http, issuer: string): void {
  const schemes = [...new Set(['https:', new URL(issuer).protocol])].join(' ');
  app.addHook('preHandler', (_, reply, done) => {
    const policy = String(reply.getHeader('content-security-policy'));
    void reply.header('content-security-policy', policy.replace('form-action', `form-action ${schemes}`));
    done();
  });
}

export function providerRoutes(app: Http, services: Services): void {
  const { oidc, mailer, publicUrl } = services;
  const cookie = browserCookie(publicUrl);
  const callback = publicUrl + CALLBACK_PATH;
  if (oidc) letFormsReach(app, oidc.issuer);

  async function confirmByMail(reply: FastifyReply, destination: Destination, account: Account, email: string) {
    const t = translatorForCall(reply.request);
    if (!mailer) return refuseSignIn(reply, 'cannot_confirm', destination);
    const company = await currentSnapshot(services);
    const asked = acceptedLanguage(reply.request);
    const ip = ipWithoutPort(reply.request.ip);
    const issued = await issueCode(services, { ...destination, ...account, email, ip, delivery: 'mail' });
    if (!issued) return refuseSignIn(reply, 'flooded', destination);
    const { attempt, recipient, code } = issued;
    if (recipient) setImmediate(() => mailer.send(linkingMail({ recipient, code, company, asked })));
    return sendPage(reply, 200, codePage(t, attempt, { destination, email, delivery: 'mail', linking: true }));
  }

  app.post('/auth/company', async ({ body, headers, cookies, ip }, reply) => {
    const pageContext = await pageContextFor(services, body);
    if ('problem' in pageContext) return refuseSignIn(reply, pageContext.problem);
    // The provider may sign the person in without a prompt, so another site must not be able to start this.
    if (!oidc || (headers.origin ?? publicUrl) !== publicUrl) return refuseSignIn(reply, 'bad_link');

    const { destination } = pageContext;
    // Kept if there is one, so that a second tab does not undo the first.
    const browser = /^[\w-]{43}$/.exec(cookies[cookie.name] ?? '')?.[0] ?? newSecret();
    const ticket = await beginAttempt(services, { ...destination, ip: ipWithoutPort(ip), browser });
    if (!ticket) return refuseSignIn(reply, 'flooded', destination);
    const parameters = {
      ...proofsOf(services, ticket),
      callback,
      logInAnew: WithAnotherAccount.safeParse(body).success,
    };
    const address = await askProvider(services, (openId) => openId.authorizationUrl(oidc, parameters));
    if (!address) return refuseSignIn(reply, 'provider_failed', destination);
    return reply.setCookie(cookie.name, browser, cookie.options).redirect(address, 303);
  });

  app.get(CALLBACK_PATH, async ({ url, cookies }, reply) => {
    const { search, searchParams } = new URL(url, publicUrl);
    const ticket = { state: searchParams.get('state') ?? '', browser: cookies[cookie.name] ?? '' };
    const attempt = oidc && (await resumeAttempt(services, ticket));
    if (!attempt) return refuseSignIn(reply, 'other_browser');
    const { destination, open } = attempt;
    if (!open) return refuseSignIn(reply, 'expired', destination);
    if (searchParams.get('error') === 'access_denied') return refuseSignIn(reply, 'cancelled', destination);

    const proofs = proofsOf(services, ticket);
    const identity = await askProvider(services, (openId) => openId.identify(oidc, new URL(callback + search), proofs));
    if (!identity) return refuseSignIn(reply, 'provider_failed', destination);
    await markIdentified(services, ticket);
    await noteHealth(services, 'provider', null);

    const admission = await admit(services, identity, destination);
    if (admission.outcome === 'admitted') return reply.redirect(admission.handOff, 303);
    if (admission.outcome === 'unproven') return confirmByMail(reply, destination, identity.account, admission.email);
    return refuseSignIn(reply, admission.outcome, destination);
  });
}
