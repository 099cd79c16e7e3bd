import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { companyName } from '../../company/snapshot';
import { translatorForCall } from '../../platform/http/language';
import { sendPage } from '../../platform/pages/page';
import type { Services } from '../../purchases/services';
import { codesAreOn } from './code-switch';
import type { Destination } from './hand-off';
import { problemPage, type PageContext } from './pages';
import { SIGN_IN_PROBLEMS, type SignInProblem } from './problems';

const DestinationFields = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
});

/** Checks the fields of a sign-in link, and says which ways to sign in the page offers. */
export async function pageContextFor(
  services: Services,
  fields: unknown,
): Promise<PageContext | { problem: SignInProblem }> {
  const { db, mailer, texter, oidc, signInRedirects } = services;
  const { data } = DestinationFields.safeParse(fields);
  if (!data || !signInRedirects.includes(data.redirect_uri)) return { problem: 'bad_link' };
  if (!mailer && !texter && !oidc) return { problem: 'no_way_in' };
  const company = await companyName(db);
  if (!company) return { problem: 'no_company' };
  return {
    company,
    destination: { redirectUri: data.redirect_uri, state: data.state, codeChallenge: data.code_challenge },
    byCode: Boolean(mailer ?? texter) && (await codesAreOn(services)),
    byProvider: Boolean(oidc),
  };
}

/** With a destination, the page has a button back to the sign-in page. */
export function refuseSignIn(reply: FastifyReply, problem: SignInProblem, destination?: Destination): FastifyReply {
  const t = translatorForCall(reply.request);
  reply.log.info({ ip: reply.request.ip, outcome: problem }, 'A sign-in was refused');
  return sendPage(reply, SIGN_IN_PROBLEMS[problem].status, problemPage(t, problem, destination));
}

const LONGEST_ADDRESS = 47;

/** A proxy may forward any text. Some add the port, which would give each connection a limit of its own. */
export const ipWithoutPort = (ip: string) => ip.slice(0, LONGEST_ADDRESS).replace(/(\.\d+|]):\d*$/, '$1');
