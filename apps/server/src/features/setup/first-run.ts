import { FirstRunInput, HOUR, Me, refuse } from '@countersign/core';
import { toMe } from '../../company/me';
import { findUser } from '../../company/people';
import { companyName, currentSnapshot } from '../../company/snapshot';
import { answerLanguage } from '../../platform/http/language';
import { found, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg, translatorFor, type Reader } from '../../platform/messages';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { markWelcomed } from '../people/welcome-mail';
import { sessionCookie } from '../sign-in/cookie';
import { openSession } from '../sign-in/sessions';
import { createCompany } from './create-company';

const EXPIRED_LINK = refuse('not_allowed', {
  message: msg('companySetup.linkExpired'),
});
const ALREADY_SET_UP = refuse('not_allowed', { message: msg('companySetup.alreadyDone') });

/** Returns undefined once there is a company. The secret comes after the `#`, so that no proxy logs it. */
export async function issueSetupLink({ db, now, publicUrl }: Services): Promise<string | undefined> {
  if (await companyName(db)) return undefined;
  const secret = newSecret();
  await db.write(() =>
    db.query
      .insertInto('setupLinks')
      .values({ digest: digest(secret), expiresAt: now() + HOUR })
      .execute(),
  );
  return `${publicUrl}/console/setup#${secret}`;
}

/** The link shows that its holder can read the server's terminal, so they are signed in without a mailed code. */
function setUp(services: Services, { secret, ...input }: FirstRunInput & Reader) {
  const { db, now } = services;
  return db.write(async () => {
    const link = await db.query
      .selectFrom('setupLinks')
      .select('expiresAt')
      .where('digest', '=', digest(secret))
      .executeTakeFirst();
    // The upper bound rejects a link that was made while the server's clock ran ahead.
    if (!link || link.expiresAt <= now() || link.expiresAt > now() + 2 * HOUR) throw new Refused(EXPIRED_LINK);
    const administrator = await createCompany(services, input);
    if (!administrator) throw new Refused(ALREADY_SET_UP);

    const userId = administrator.id;
    await db.query.deleteFrom('setupLinks').execute();
    await markWelcomed(services, [userId]);
    const { token } = await openSession(services, {
      userId,
      deviceName: translatorFor(input)('companySetup.deviceName'),
      platform: 'web',
      inBrowser: 1,
    });
    return { userId, token };
  });
}

export function firstRunRoute(app: Http, services: Services): void {
  const cookie = sessionCookie(services.publicUrl);

  app.post('/setup', { schema: { body: FirstRunInput, response: { 200: Me } } }, async (request, reply) => {
    const { body, ip, log } = request;
    if (await companyName(services.db)) throw new Refused(ALREADY_SET_UP);
    const { userId, token } = await setUp(services, { ...body, language: body.language ?? answerLanguage(request) });
    log.info({ ip, userId }, 'Set the company up, and signed in');
    void reply.setCookie(cookie.name, token, cookie.options);
    return toMe(found(await findUser(services.db, 'id', userId)), await currentSnapshot(services));
  });
}
