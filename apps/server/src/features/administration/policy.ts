import {
  checkAmount,
  checkLoosening,
  Company,
  invalid,
  money,
  policyLoosenings,
  shortIban,
  toDecimal,
  type CompanyChange,
  type Decimal,
} from '@countersign/core';
import type { Audited } from '../../company/audit-log';
import { ownAccountColumns, ownAccountOf } from '../../company/bank-accounts';
import { replaceLogo, type Logo } from '../../company/logo';
import { findUser } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { bit, type Row } from '../../platform/database/tables';
import { enforce } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { renameBudgetYears } from '../budgets/financial-year';
import type { Administration } from './administer';
import { auditedPerson, checkVersion } from './list-records';

type AuditedPolicy = Omit<Company, 'escalateToId' | 'bankAccount' | 'remittanceAdvice'>;

export function auditedPolicy(before: AuditedPolicy | null, after: AuditedPolicy): Audited {
  return { subject: 'company', subjectId: 'company', subjectName: after.name, before, after };
}

async function withNames(db: Database, { escalateToId, bankAccount, ...policy }: Company) {
  const person = escalateToId ? await findUser(db, 'id', escalateToId) : undefined;
  return { ...policy, ...ownAccountColumns(bankAccount), escalateTo: person ? auditedPerson(person) : null };
}

export const settingsOf = (company: Row<'company'>): Company => ({
  ...company,
  bankAccount: ownAccountOf(company),
  remittanceAdvice: company.remittanceAdvice === 1,
});

function threshold(path: string, amount: Decimal, { currency }: Company): Decimal {
  enforce(checkAmount(path, amount, currency));
  return toDecimal(money(amount, currency));
}

export async function changePolicy(
  { services, actor, company, audit, loosenedControls }: Administration,
  { logo, bankAccount: account, ...change }: Omit<CompanyChange, 'logo'> & { logo?: Logo | null },
): Promise<Company> {
  enforce(checkVersion(company, change));
  const before = Company.parse(settingsOf(company));
  const bankAccount = account === undefined ? before.bankAccount : account && { ...account, bic: account.bic ?? null };
  const logoId = logo === undefined ? before.logoId : await replaceLogo(services.db, logo);
  const after = { ...before, ...change, logoId, bankAccount, version: before.version + 1 };
  after.warnAbove = threshold('warnAbove', after.warnAbove, after);
  after.secondApprovalAbove &&= threshold('secondApprovalAbove', after.secondApprovalAbove, after);
  if (
    after.escalateToId &&
    after.escalateToId !== before.escalateToId &&
    !(await findUser(services.db, 'id', after.escalateToId))?.active
  )
    enforce(invalid('escalateToId', msg('companyEdit.chooseActivePerson')));
  for (const loosening of policyLoosenings(before, after)) {
    enforce(checkLoosening(actor, loosening, company));
    loosenedControls.push(loosening.announcement);
  }
  if (before.bankAccount && before.bankAccount.iban !== bankAccount?.iban)
    loosenedControls.push(
      bankAccount
        ? msg('accountMail.ownChanged', { iban: shortIban(bankAccount.iban) })
        : msg('accountMail.ownRemoved'),
    );
  const { bankAccount: ownAccount, ...columns } = after;
  await services.db.query
    .updateTable('company')
    .set({ ...columns, ...ownAccountColumns(ownAccount), remittanceAdvice: bit(after.remittanceAdvice) })
    .execute();
  await renameBudgetYears(services.db, company, after.financialYearStartMonth);
  await audit(auditedPolicy(await withNames(services.db, before), await withNames(services.db, after)));
  return after;
}
