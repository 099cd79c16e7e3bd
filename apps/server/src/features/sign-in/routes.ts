import { field, refuse, SessionInput, SignedIn } from '@countersign/core';
import formBody from '@fastify/formbody';
import * as z from 'zod';
import { toMe } from '../../company/me';
import { findUser } from '../../company/people';
import { currentSnapshot } from '../../company/snapshot';
import { acceptedLanguage, translatorForCall } from '../../platform/http/language';
import { found, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { sendPage } from '../../platform/pages/page';
import type { Services } from '../../purchases/services';
import { issueCode, openAttempts, redeemCode, type CodeChannel } from './codes';
import { attemptsCookie, sessionCookie } from './cookie';
import { exchangeHandOff } from './hand-off';
import { ipWithoutPort, pageContextFor, refuseSignIn } from './page-context';
import { codePage, noMoreCodesPage, signInPage, spentCodePage } from './pages';
import { providerRoutes } from './provider-routes';
import { codeSender } from './send-code';

// Never fails, so that bad input gets the sign-in page back, and not a JSON error.
const typedText = z.string().max(1000).catch('');
const EmailForm = z.looseObject({ email: typedText, by: typedText });
const CodeForm = z.object({ attempt: typedText, code: typedText });

function channelFor({ mailer, texter }: Services, preferred: string): CodeChannel {
  if (!mailer) return 'text';
  return texter && preferred !== 'mail' ? 'text_or_mail' : 'mail';
}

export function signInRoutes(app: Http, services: Services): void {
  const { db, publicUrl } = services;
  const cookie = sessionCookie(publicUrl);
  const attempts = attemptsCookie(publicUrl);
  const sendCode = codeSender(app, services);
  app.register(formBody);
  providerRoutes(app, services);

  app.get('/auth/sign-in', async ({ query }, reply) => {
    const t = translatorForCall(reply.request);
    const pageContext = await pageContextFor(services, query);
    if ('problem' in pageContext) return refuseSignIn(reply, pageContext.problem);
    return sendPage(reply, 200, signInPage(t, pageContext));
  });

  app.post('/auth/sign-in', { schema: { body: EmailForm } }, async (request, reply) => {
    const t = translatorForCall(reply.request);
    const { body, ip, log } = request;
    const pageContext = await pageContextFor(services, body);
    if ('problem' in pageContext) return refuseSignIn(reply, pageContext.problem);
    const { destination, byCode } = pageContext;
    if (!byCode) return refuseSignIn(reply, 'codes_off', destination);
    const askAgain = (status: number, problem: string) =>
      sendPage(reply, status, signInPage(t, pageContext, { typed: body.email, problem }));

    const { data: email } = field.email.safeParse(body.email);
    if (!email) return askAgain(422, t('signInPage.notAnEmail'));
    const delivery = channelFor(services, body.by);
    const prompt = { destination, email, delivery, linking: false };
    const signIn = { ...destination, email, issuer: null, subject: null };
    const [earlier] = await openAttempts(services, signIn, attempts.read(request));
    const issued = await issueCode(services, { ...destination, email, delivery, ip: ipWithoutPort(ip) });
    if (!issued) {
      log.warn({ ip }, 'Too many sign-in codes were asked for');
      if (earlier) return sendPage(reply, 429, noMoreCodesPage(t, earlier.secret, prompt));
      return askAgain(429, t('signInPage.tooManyCodes'));
    }
    const { attempt, recipient, code } = issued;
    const company = await currentSnapshot(services);
    if (recipient) sendCode(delivery, { recipient, code, company, asked: acceptedLanguage(request) });
    attempts.add(reply, attempt);
    return sendPage(reply, 200, codePage(t, attempt, { ...prompt, repeated: earlier !== undefined }));
  });

  app.post('/auth/code', { schema: { body: CodeForm } }, async (request, reply) => {
    const t = translatorForCall(reply.request);
    const { body, ip, log } = request;
    const result = await redeemCode(services, body.attempt, attempts.read(request), body.code);
    if (result.outcome === 'right') {
      attempts.clear(reply);
      return reply.redirect(result.handOff, 303);
    }
    if (result.outcome === 'unknown') return refuseSignIn(reply, 'bad_link');
    const { outcome, attempt } = result;
    if (outcome === 'codes_off' || outcome === 'other_account') return refuseSignIn(reply, outcome, attempt);

    log.info({ ip, outcome }, 'A sign-in code was refused');
    const { email, delivery, subject } = attempt;
    const prompt = { destination: attempt, email, delivery, linking: subject !== null };
    const mistake = { typed: body.code, problem: t('signInPage.wrongCode') };
    return sendPage(
      reply,
      422,
      outcome === 'spent' ? spentCodePage(t, prompt) : codePage(t, body.attempt, prompt, mistake),
    );
  });

  app.post(
    '/auth/session',
    { schema: { body: SessionInput, response: { 200: SignedIn } } },
    async ({ body, ip, log }, reply) => {
      const session = await exchangeHandOff(services, body);
      if (!session) throw new Refused(refuse('sign_in_failed'));
      log.info({ ip, userId: session.userId }, 'Signed in');

      const user = toMe(found(await findUser(db, 'id', session.userId)), await currentSnapshot(services));
      if (!body.cookie) return { token: session.token, user };
      void reply.setCookie(cookie.name, session.token, cookie.options);
      return { user };
    },
  );
}
