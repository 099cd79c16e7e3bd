import {
  BANK_ACCOUNT_ROLES,
  checkMayConfirmBankAccounts,
  confirmersOf,
  mayConfirmAccount,
  mayRead,
  sumBy,
  type BankAccountSummary,
  type EnteredBy,
} from '@countersign/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { toEnteredBy } from '../../company/bank-accounts';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { bit } from '../../platform/database/tables';

// Who may confirm an account depends only on who entered it. So core's rule is asked once for each such group.

export type WaitingGroup = EnteredBy & { count: number };

const countWaitingAccounts = prepared((query) =>
  query
    .selectFrom('supplierAccounts')
    .select(['enteredByIds', 'enteredByAdministrator', sql<number>`count(*)`.as('count')])
    .where('status', '=', sql.lit('waiting'))
    .groupBy(['enteredByIds', 'enteredByAdministrator']),
);

export const waitingAccountGroups = async (db: Database): Promise<WaitingGroup[]> =>
  (await countWaitingAccounts(db)).map((row) => ({ ...toEnteredBy(row), count: row.count }));

export const countOf = (groups: readonly WaitingGroup[]) => sumBy(groups, ({ count }) => count);

export function waitsInOneOf(groups: readonly EnteredBy[]): Expression<SqlBool> {
  const terms = groups.map(
    ({ enteredByIds, enteredByAdministrator }) =>
      sql`("enteredByIds" = ${enteredByIds.join(' ')} and "enteredByAdministrator" = ${bit(enteredByAdministrator)})`,
  );
  return sql`status = 'waiting' and (${sql.join([sql`1 = 0`, ...terms], sql` or `)})`;
}

export async function groupsToConfirm(db: Database, { person }: Caller): Promise<WaitingGroup[]> {
  if (checkMayConfirmBankAccounts(person)) return [];
  return (await waitingAccountGroups(db)).filter((group) => mayConfirmAccount(person, group));
}

export async function accountSummary(db: Database, { person, company }: Caller): Promise<BankAccountSummary> {
  const groups = await waitingAccountGroups(db);
  const mine = groups.filter((group) => mayConfirmAccount(person, group));
  const seen = mayRead(person, BANK_ACCOUNT_ROLES) ? groups : mine;
  const any = await db.query.selectFrom('supplierAccounts').select('id').limit(1).executeTakeFirst();
  return {
    inUse: company.iban !== null || any !== undefined,
    waiting: countOf(seen),
    mine: countOf(mine),
    stuck: countOf(seen.filter((group) => confirmersOf(group, company.roleHolders).length === 0)),
  };
}
