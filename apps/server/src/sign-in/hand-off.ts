import { APP_SCHEME, MINUTE, type SessionInput } from '@countersign/core';
import { bit } from '../platform/database/tables';
import { digest } from '../platform/secrets';
import type { Services } from '../services';
import { endSessions, openSession } from './sessions';

export function allowedRedirects(publicUrl: string): string[] {
  return [
    `${APP_SCHEME}:/signed-in`,
    `${APP_SCHEME}://signed-in`,
    `${publicUrl}/app/signed-in`,
    `${publicUrl}/console/signed-in`,
  ];
}

/**
 * Trades the redirect's code for a session: once, within a minute, and only for the device that began the sign-in
 * (PKCE, RFC 7636). A second use means that the code leaked, so the session that it opened ends.
 */
export function exchangeHandOff(
  services: Services,
  { code, codeVerifier, deviceName, platform, cookie = false }: SessionInput,
) {
  const { db, now } = services;
  const key = digest(code);
  return db.write(async () => {
    await db.lock(`hand-off ${key}`);
    const attempt = await db.query
      .selectFrom('signInAttempts')
      .selectAll()
      .where('handOffDigest', '=', key)
      .executeTakeFirst();
    if (!attempt?.userId || attempt.redeemedAt === null) return undefined;
    const { userId, sessionId } = attempt;
    if (sessionId) await endSessions(db, { userId, only: sessionId });
    if (attempt.handedOffAt !== null) return undefined;

    const valid = now() < attempt.redeemedAt + MINUTE && digest(codeVerifier) === attempt.codeChallenge;
    const session = valid
      ? await openSession(services, { userId, deviceName, platform, inBrowser: bit(cookie) })
      : undefined;
    await db.query
      .updateTable('signInAttempts')
      .set({ handedOffAt: now(), sessionId: session?.id })
      .where('handOffDigest', '=', key)
      .execute();
    return session && { userId, token: session.token };
  });
}
