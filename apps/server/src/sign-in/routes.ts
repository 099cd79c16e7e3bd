import { field, HOUR, refuse, SessionInput, SignedIn } from '@countersign/core';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { companyName, currentStanding } from '../company/standing';
import { toMe } from '../people/me';
import { findUser } from '../people/users';
import { found, Refused } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import type { Letter } from '../platform/mail/mailer';
import { sendPage } from '../platform/pages/page';
import type { Services } from '../services';
import { CODE_MINUTES, forgetOldAttempts, issueCode, redeemCode } from './codes';
import { sessionCookie } from './cookie';
import { exchangeHandOff } from './hand-off';
import { codePage, deadEndPage, emailPage, spentCodePage, type Destination } from './pages';
import { forgetOldSessions } from './sessions';

const BAD_LINK = 'This sign-in link is not valid. Go back to Countersign and start again.';

const DestinationFields = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
});

// Whatever a person sends from a page is answered with a page, so these take anything.
const typedText = z.string().max(1000).catch('');
const EmailForm = z.looseObject({ email: typedText });
const CodeForm = z.object({ attempt: typedText, code: typedText });

const LONGEST_ADDRESS = 47;

/** A proxy may forward any text. Some add the port, which would make each connection a new asker. */
const bareAddress = (ip: string) => ip.slice(0, LONGEST_ADDRESS).replace(/(\.\d+|]):\d*$/, '$1');

async function prepare({ db, mailer, signInRedirects }: Services, fields: unknown) {
  const { data } = DestinationFields.safeParse(fields);
  if (!data || !signInRedirects.includes(data.redirect_uri)) return { status: 400, obstacle: BAD_LINK };
  const company = await companyName(db);
  if (!mailer)
    return {
      status: 503,
      obstacle: 'Nobody can sign in until SMTP_URL and MAIL_FROM are set on the server, because codes go by mail.',
    };
  if (!company)
    return {
      status: 503,
      obstacle:
        'This installation has no company yet. Whoever runs the server creates it by opening the link that it prints when it starts.',
    };
  const destination: Destination = {
    redirectUri: data.redirect_uri,
    state: data.state,
    codeChallenge: data.code_challenge,
  };
  return { company, destination };
}

const codeLetter = ({ name, email }: Letter['to'], company: string, code: string): Letter => ({
  to: { name, email },
  subject: 'Your Countersign sign-in code',
  sender: company,
  heading: 'Your sign-in code',
  paragraphs: [`Type this code on the sign-in page. It works once, for ${CODE_MINUTES} minutes.`],
  code,
  footnote: 'Never pass it on. If you did not ask for it, you can ignore this mail.',
});

export function signInRoutes(app: Http, services: Services): void {
  const { db, mailer, publicUrl } = services;
  const cookie = sessionCookie(publicUrl);
  app.register(formBody);
  repeatWhileServing(app, HOUR, () => forgetOldAttempts(services));
  repeatWhileServing(app, HOUR, () => forgetOldSessions(services));

  app.get('/auth/sign-in', async ({ query }, reply) => {
    const start = await prepare(services, query);
    if (!start.destination) return sendPage(reply, start.status, deadEndPage(start.obstacle));
    return sendPage(reply, 200, emailPage(start.company, { destination: start.destination }));
  });

  app.post('/auth/sign-in', { schema: { body: EmailForm } }, async ({ body, ip, log }, reply) => {
    const start = await prepare(services, body);
    if (!start.destination) return sendPage(reply, start.status, deadEndPage(start.obstacle));
    const { company, destination } = start;
    const again = (status: number, problem: string) =>
      sendPage(reply, status, emailPage(company, { destination, email: body.email, problem }));

    const { data: email } = field.email.safeParse(body.email);
    if (!email) return again(422, 'This is not an e-mail address.');
    const issued = await issueCode(services, { ...destination, email, ip: bareAddress(ip) });
    if (!issued) {
      log.warn({ ip }, 'Too many sign-in codes were asked for');
      return again(429, 'Too many codes were asked for. Use one that you have, or try again in an hour.');
    }
    // Sent after the answer, so that its timing does not tell whether the address is known.
    const { recipient, code } = issued;
    if (recipient) setImmediate(() => mailer?.send(codeLetter(recipient, company, code)));
    return sendPage(reply, 200, codePage(issued.attempt, { destination, email }));
  });

  app.post('/auth/code', { schema: { body: CodeForm } }, async ({ body, ip, log }, reply) => {
    const result = await redeemCode(services, body.attempt, body.code);
    if (result.outcome === 'right') {
      const { redirectUri, state } = result.attempt;
      return reply.redirect(
        `${redirectUri}?${new URLSearchParams({ code: result.handOff, state, iss: publicUrl }).toString()}`,
        303,
      );
    }
    log.info({ ip, outcome: result.outcome }, 'A sign-in code was refused');
    if (result.outcome === 'unknown') return sendPage(reply, 400, deadEndPage(BAD_LINK));
    const step = { destination: result.attempt, email: result.attempt.email };
    if (result.outcome === 'spent') return sendPage(reply, 422, spentCodePage(step));
    return sendPage(
      reply,
      422,
      codePage(body.attempt, { ...step, problem: 'That is not the code. Check the mail and try again.' }, body.code),
    );
  });

  app.post(
    '/auth/session',
    { schema: { body: SessionInput, response: { 200: SignedIn } } },
    async ({ body, ip, log }, reply) => {
      const session = await exchangeHandOff(services, body);
      if (!session) throw new Refused(refuse('sign_in_failed'));
      log.info({ ip, userId: session.userId }, 'Signed in');

      const user = toMe(found(await findUser(db, 'id', session.userId)), await currentStanding(services));
      if (!body.cookie) return { token: session.token, user };
      void reply.setCookie(cookie.name, session.token, cookie.options);
      return { user };
    },
  );
}
