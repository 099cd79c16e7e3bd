import { randomInt } from 'node:crypto';
import { HOUR, MINUTE, type Person } from '@countersign/core';
import { findUser } from '../../company/people';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { digest, newSecret, sign } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { codesAreOn } from './code-switch';
import { cancelHandOffs, issueHandOff, type Destination } from './hand-off';
import { link, type Account } from './provider-accounts';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
const MOST_TRIES = 5;

/** Limits per hour on codes that nobody used. One machine alone cannot use up the limit of an e-mail address. */
export const MOST_UNUSED = { byEmailAndIp: 5, byEmail: 20, byIp: 500 };

type Attempt = Row<'signInAttempts'>;
type EmailAndIp = Pick<Attempt, 'email' | 'ip'>;
export type CodeChannel = Attempt['delivery'];
type CodeRequest = EmailAndIp & Destination & Partial<Account> & { delivery: CodeChannel };

async function isRateLimited({ db, now }: Services, { email, ip }: EmailAndIp): Promise<boolean> {
  const unused = await db.query
    .selectFrom('signInAttempts')
    .select(['email', 'ip'])
    .where((eb) => eb.or({ email, ip }))
    .where('createdAt', '>', now() - HOUR)
    .where('redeemedAt', 'is', null)
    .execute();
  const byEmail = unused.filter((attempt) => attempt.email === email);
  const fromHere = (attempts: EmailAndIp[]) => attempts.filter((attempt) => attempt.ip === ip).length;
  return (
    fromHere(byEmail) >= MOST_UNUSED.byEmailAndIp ||
    byEmail.length >= MOST_UNUSED.byEmail ||
    fromHere(unused) >= MOST_UNUSED.byIp
  );
}

const sealCode = (key: string, attempt: string, code: string) => sign(key, 'sign-in code', attempt, code);

/**
 * An unknown address gets an attempt too, with no recipient, so that nobody can tell it from a known one.
 * Gives undefined when too many codes were asked for.
 */
export function issueCode(services: Services, codeRequest: CodeRequest) {
  const { db, now, secretKey } = services;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    await db.lock(`sign-in as ${codeRequest.email}`);
    await db.lock(`sign-in from ${codeRequest.ip}`);
    if (await isRateLimited(services, codeRequest)) return undefined;

    const user = await findUser(db, 'email', codeRequest.email);
    const recipient = user?.active ? user : undefined;
    const attempt = newSecret();
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    await db.query
      .insertInto('signInAttempts')
      .values({
        ...codeRequest,
        digest: digest(attempt),
        userId: recipient?.id,
        codeSeal: sealCode(secretKey, attempt, code),
        tries: 0,
        createdAt: now(),
      })
      .execute();
    return { attempt, code, recipient };
  });
}

/** Codes belong to one sign-in if they agree in all of these. */
const SIGN_IN_FIELDS = ['email', 'redirectUri', 'state', 'codeChallenge', 'issuer', 'subject'] as const;
type SignIn = Pick<Attempt, (typeof SIGN_IN_FIELDS)[number]>;

/** Of the attempts whose secrets a browser holds, those that belong to this sign-in and whose code still works. */
export async function openAttempts({ db, now }: Services, signIn: SignIn, secrets: string[]) {
  if (secrets.length === 0) return [];
  const open = await db.query
    .selectFrom('signInAttempts')
    .selectAll()
    .where('digest', 'in', secrets.map(digest))
    .where('createdAt', '>', now() - CODE_MINUTES * MINUTE)
    .where('redeemedAt', 'is', null)
    .where('tries', '<', MOST_TRIES)
    .execute();
  return secrets.flatMap((secret) => {
    const attempt = open.find((each) => each.digest === digest(secret));
    return attempt && SIGN_IN_FIELDS.every((name) => attempt[name] === signIn[name]) ? { ...attempt, secret } : [];
  });
}

export type CodeResult =
  | { outcome: 'unknown' }
  | { outcome: 'wrong' | 'spent' | 'codes_off' | 'other_account'; attempt: Attempt }
  | { outcome: 'right'; attempt: Attempt; handOff: string };

/** Accepts any open code of this sign-in. A wrong try counts against all of them, so none gets extra guesses. */
export function redeemCode(
  services: Services,
  pageSecret: string,
  browserSecrets: string[],
  typed: string,
): Promise<CodeResult> {
  const { db, now, secretKey, oidc } = services;
  const secrets = [...new Set([pageSecret, ...browserSecrets])];
  const code = typed.replace(/\s/g, '');
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    const attempt = await db.query
      .selectFrom('signInAttempts')
      .selectAll()
      .where('digest', '=', digest(pageSecret))
      .executeTakeFirst();
    if (!attempt) return { outcome: 'unknown' };
    const { email, issuer, subject } = attempt;
    const toLink = issuer && subject ? { issuer, subject } : undefined;
    if (toLink && issuer !== oidc?.issuer) return { outcome: 'unknown' };
    if (!toLink && !(await codesAreOn(services))) return { outcome: 'codes_off', attempt };

    await db.lock(`sign-in as ${email}`);
    const open = await openAttempts(services, attempt, secrets);
    if (open.length === 0) return { outcome: 'spent', attempt };
    const keys = open.map((each) => each.digest);
    const update = db.query.updateTable('signInAttempts').where('digest', 'in', keys);
    const match = open.find(({ secret, codeSeal }) => codeSeal === sealCode(secretKey, secret, code));
    if (!match?.userId) {
      await update.set((eb) => ({ tries: eb('tries', '+', 1) })).execute();
      return { outcome: open.some(({ tries }) => tries + 1 < MOST_TRIES) ? 'wrong' : 'spent', attempt };
    }

    // The sign-in is over, so its other codes have no tries left.
    await update.set({ tries: MOST_TRIES }).execute();
    await update.set({ redeemedAt: now() }).where('digest', '=', match.digest).execute();
    if (toLink && !(await link(services, toLink, match.userId))) return { outcome: 'other_account', attempt };
    return { outcome: 'right', attempt, handOff: await issueHandOff(services, match.userId, attempt) };
  });
}

/** Also cancels codes that were typed in and have not yet been exchanged for a session. */
export async function cancelCodes(db: Database, { id, email }: Pick<Person, 'id' | 'email'>): Promise<void> {
  await db.query.updateTable('signInAttempts').set({ userId: null }).where('email', '=', email).execute();
  await cancelHandOffs(db, { userId: id });
}
