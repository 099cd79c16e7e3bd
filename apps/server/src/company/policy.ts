import { checkAmount, Company, invalid, money, toDecimal, type CompanyChange, type Decimal } from '@countersign/core';
import type { Audited } from '../audit/log';
import { renameBudgetYears } from '../budgets/financial-year';
import { findUser } from '../people/users';
import { enforce } from '../platform/http/refused';
import type { Administration } from './administration';
import { replaceLogo, type Logo } from './logo';
import { checkVersion } from './records';

export function auditedPolicy(before: Company | null, after: Company): Audited {
  return { subject: 'company', subjectId: 'company', subjectName: after.name, before, after };
}

function threshold(path: string, amount: Decimal, { currency }: Company): Decimal {
  enforce(checkAmount(path, amount, currency));
  return toDecimal(money(amount, currency));
}

export async function changePolicy(
  { services, company, audit }: Administration,
  { logo, ...change }: Omit<CompanyChange, 'logo'> & { logo?: Logo | null },
): Promise<Company> {
  enforce(checkVersion(company, change));
  const before = Company.parse(company);
  const logoId = logo === undefined ? before.logoId : await replaceLogo(services.db, logo);
  const after = { ...before, ...change, logoId, version: before.version + 1 };
  after.warnAbove = threshold('warnAbove', after.warnAbove, after);
  after.secondApprovalAbove &&= threshold('secondApprovalAbove', after.secondApprovalAbove, after);
  if (
    after.escalateToId &&
    after.escalateToId !== before.escalateToId &&
    !(await findUser(services.db, 'id', after.escalateToId))?.active
  )
    enforce(invalid('escalateToId', 'Choose an active person'));
  await services.db.query.updateTable('company').set(after).execute();
  await renameBudgetYears(services.db, company, after.financialYearStartMonth);
  await audit(auditedPolicy(before, after));
  return after;
}
