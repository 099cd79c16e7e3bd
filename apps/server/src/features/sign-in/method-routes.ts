import { refuse, SignInMethods, SignInMethodsChange } from '@countersign/core';
import { administratorsOnly } from '../../company/administrators-only';
import type { Caller } from '../../company/caller';
import { loadPerson } from '../../company/people';
import { ById } from '../../platform/http/params';
import { enforce, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg, translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { administer, type Administration } from '../administration/administer';
import { codesAreOn, switchCodesOff, switchCodesOn } from './code-switch';
import { cancelCodes } from './codes';
import { healthOf } from './method-health';
import { contestedLinks, forgetLink, isLinked } from './provider-accounts';
import { CALLBACK_PATH } from './provider-proofs';
import { sendText } from './send-code';
import { endSessions } from './sessions';

async function methodsSeenBy(services: Services, caller: Caller): Promise<SignInMethods> {
  const t = translatorFor(caller);
  const { db, oidc, publicUrl } = services;
  return {
    codeSignIn: await codesAreOn(services),
    sms: await healthOf(t, services, 'sms'),
    provider: {
      ...(await healthOf(t, services, 'provider')),
      issuer: oidc?.issuer ?? null,
      redirectUri: publicUrl + CALLBACK_PATH,
      worksForMe: oidc ? await isLinked(db, oidc.issuer, caller.person.id) : false,
      contested: oidc ? await contestedLinks(db, oidc.issuer) : [],
    },
  };
}

/** The account that was linked may have been the wrong one, so its sessions and codes end with the link. */
async function unlink({ services: { db }, audit, accessChanges }: Administration, userId: string): Promise<void> {
  if (!(await forgetLink(db, userId))) throw new Refused(refuse('not_found'));
  const person = await loadPerson(db, userId);
  await endSessions(db, { userId });
  await cancelCodes(db, person);
  accessChanges.push({
    person,
    formerEmail: person.email,
    sentences: [msg('signIn.unlinked', { email: person.email })],
  });
  await audit({
    subject: 'user',
    subjectId: userId,
    subjectName: person.name,
    before: { companyAccount: 'Linked' },
    after: { companyAccount: null },
  });
}

/** What administrators see and choose of the ways to sign in. */
export function signInMethodRoutes(app: Http, services: Services): void {
  const response = { 200: SignInMethods };

  administratorsOnly(app);

  app.get('/sign-in-methods', { schema: { response } }, ({ caller }) => methodsSeenBy(services, caller));

  app.patch('/sign-in-methods', { schema: { body: SignInMethodsChange, response } }, async ({ caller, body }) => {
    if (body.codeSignIn) await administer(services, caller, switchCodesOn);
    else await administer(services, caller, (administration) => switchCodesOff(administration, services.oidc));
    return methodsSeenBy(services, caller);
  });

  app.post('/sign-in-methods/test-text', { schema: { response } }, async ({ caller }) => {
    const { phone } = caller.user;
    if (phone) await sendText(services, phone, translatorFor(caller.person, caller.company)('signIn.testSms'));
    else if (services.texter) enforce(refuse('invalid', { message: msg('signIn.addPhoneFirst') }));
    return methodsSeenBy(services, caller);
  });

  app.delete('/sign-in-methods/links/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await administer(services, caller, (administration) => unlink(administration, params.id));
    return reply.code(204).send();
  });
}
