import { toTimestamp } from '@countersign/core';
import type { NotNull } from 'kysely';
import { findUser } from '../../company/people';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Services } from '../../purchases/services';
import { issueHandOff, type Destination } from './hand-off';

const MOST_CONTESTED = 20;

/** An account at the provider. Only these two identify it: its e-mail address can change, or pass to someone else. */
export interface Account {
  issuer: string;
  subject: string;
}

export interface ProviderIdentity {
  account: Account;
  email: string | undefined;
  emailVerified: boolean;
}

function findLink(db: Database, match: Account | { issuer: string; userId: string }) {
  return db.query
    .selectFrom('providerLinks')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();
}

export async function isLinked(db: Database, issuer: string, userId: string): Promise<boolean> {
  return (await findLink(db, { issuer, userId })) !== undefined;
}

/** Unlinks a person from their account at the provider. Returns whether they were linked. */
export async function forgetLink(db: Database, userId: string): Promise<boolean> {
  const removed = await db.query.deleteFrom('providerLinks').where('userId', '=', userId).returning('userId').execute();
  return removed.length > 0;
}

async function markContested(db: Database, userId: string, contestedAt: number | null): Promise<void> {
  await db.query.updateTable('providerLinks').set({ contestedAt }).where('userId', '=', userId).execute();
}

/**
 * Links a provider account to a person. Call it only once the account has proved that it owns their e-mail address.
 * Returns false if the account or the person already has a different link at this provider.
 */
export async function link({ db, now, log }: Services, account: Account, userId: string): Promise<boolean> {
  await db.lock('provider links');
  const existing = await findLink(db, account);
  if (existing) return existing.userId === userId;
  if (await isLinked(db, account.issuer, userId)) {
    await markContested(db, userId, now());
    return false;
  }
  // The person may still have a link to a former provider.
  await forgetLink(db, userId);
  await db.query
    .insertInto('providerLinks')
    .values({ ...account, userId })
    .execute();
  log.info({ userId }, 'A company account was linked');
  return true;
}

export type Admission =
  | { outcome: 'admitted'; handOff: string }
  | { outcome: 'unproven'; email: string }
  | { outcome: 'no_email' | 'stranger' | 'leaver' | 'other_account' };

/** An address that the provider does not vouch for is not even looked up, since anyone may have claimed it. */
export function admit(services: Services, identity: ProviderIdentity, destination: Destination): Promise<Admission> {
  const { db } = services;
  const { account, email, emailVerified } = identity;

  async function admitAs(by: 'id' | 'email', value: string): Promise<Admission> {
    const user = await findUser(db, by, value);
    if (!user) return { outcome: 'stranger' };
    if (!user.active) return { outcome: 'leaver' };
    if (!(await link(services, account, user.id))) return { outcome: 'other_account' };
    await markContested(db, user.id, null);
    return { outcome: 'admitted', handOff: await issueHandOff(services, user.id, destination) };
  }

  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    const known = await findLink(db, account);
    if (known) return admitAs('id', known.userId);
    if (!email) return { outcome: 'no_email' };
    return emailVerified ? admitAs('email', email) : { outcome: 'unproven', email };
  });
}

export async function contestedLinks(db: Database, issuer: string) {
  const rows = await db.query
    .selectFrom('providerLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'contestedAt'])
    .where('issuer', '=', issuer)
    .where('active', '=', 1)
    .where('contestedAt', 'is not', null)
    .$narrowType<{ contestedAt: NotNull }>()
    .orderBy('contestedAt', 'desc')
    .limit(MOST_CONTESTED)
    .execute();
  return rows.map(({ contestedAt, ...person }) => ({ ...person, at: toTimestamp(contestedAt) }));
}
