import { FIXED_ACCOUNTS, FixedAccounts, type FixedAccountsChange } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { enforce } from '../../platform/http/refused';
import type { Administration } from '../administration/administer';
import { checkVersion } from '../administration/list-records';

const NONE_ENTERED = {
  payables: '',
  bank: '',
  card: '',
  inputTax: '',
  reverseCharge: '',
  discounts: '',
  expenses: '',
  version: 1,
};

export async function readFixedAccounts(db: Database): Promise<FixedAccounts> {
  const columns = FixedAccounts.keyof().options;
  return (await db.query.selectFrom('fixedAccounts').select(columns).executeTakeFirst()) ?? NONE_ENTERED;
}

export const auditedFixedAccounts = (accounts: FixedAccounts = NONE_ENTERED) =>
  Object.fromEntries(FIXED_ACCOUNTS.map((name) => [`${name}InLedger`, accounts[name]]));

export async function changeFixedAccounts(
  { services: { db }, company, audit }: Administration,
  change: FixedAccountsChange,
): Promise<FixedAccounts> {
  const before = await readFixedAccounts(db);
  const after = { ...before, ...change, version: before.version + 1 };
  if (FIXED_ACCOUNTS.every((name) => before[name] === after[name])) return before;
  enforce(checkVersion(before, change));
  await db.query
    .insertInto('fixedAccounts')
    .values({ id: 1, ...after })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(after))
    .execute();
  const subject = { subject: 'company', subjectId: 'company', subjectName: company.name } as const;
  await audit({ ...subject, before: auditedFixedAccounts(before), after: auditedFixedAccounts(after) });
  return after;
}
