import {
  currencyDigits,
  isRoleHolder,
  type CountedPage,
  type Rates,
  type User,
  type UserQuery,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { userSeenBy } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { contains } from '../../platform/database/dialects/dialect';
import { byNumber, byText, sortedPage, type Ranking } from '../administration/sorted-page';

/**
 * Sorts limits by their value in the company's currency, with unlimited as the highest. Below all others come limits
 * without an exchange rate, and below those the people who are not final approvers.
 */
function byLimit(rates: Rates): Ranking {
  const divisors = Object.entries(rates).map(
    ([currency, rate]) =>
      sql`when ${currency} then cast(${Number(rate) * 10 ** currencyDigits(currency)} as double precision)`,
  );
  return byNumber(sql`case
    when not (${contains('roles', 'final_approver')}) then -2
    when "approvalLimit" is null then 1e100
    else "approvalLimit" / case currency ${sql.join(divisors, sql` `)} end
  end`);
}

export function listUsers(db: Database, { person, company }: Caller, query: UserQuery): Promise<CountedPage<User>> {
  let holders = db.query.selectFrom('users').selectAll();
  if (query.role) holders = holders.where(contains('roles', query.role));
  // Role holders are few, and have an index of their own.
  if (query.role && isRoleHolder({ active: query.active === true, roles: [query.role] }))
    holders = holders.where('officer', '=', 1);
  const rankings = { name: undefined, department: byText('departmentSortKey'), approvalLimit: byLimit(company.rates) };
  return sortedPage(holders, query, rankings[query.sort ?? 'name'], (row) => userSeenBy(person, row));
}
