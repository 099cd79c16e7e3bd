import { dayIn, money, toDecimal, type SetupInput, type User } from '@countersign/core';
import { COMPANY_LOCK, companyName } from '../../company/snapshot';
import { newId } from '../../platform/ids';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { auditedPolicy } from '../administration/policy';
import { createUser } from '../people/save';

/** Creates the company and gives its first administrator, or nothing if there already is a company. */
export function createCompany(services: Services, input: SetupInput): Promise<User | undefined> {
  const { db, now } = services;
  const { company: name, currency, timeZone, language = 'en' } = input;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK);
    if (await companyName(db)) return undefined;

    const policy = {
      name,
      address: '',
      taxNumber: '',
      logoId: null,
      currency,
      timeZone,
      language,
      invoiceTolerancePercent: '5',
      financialYearStartMonth: 1,
      secondApprovalAbove: null,
      warnAbove: toDecimal(money('1000', currency)),
      escalateToId: null,
      paymentTerms: '',
      version: 1,
    };
    await db.query
      .insertInto('company')
      .values({ ...policy, id: 1, remittanceAdvice: 0, revision: newId() })
      .execute();
    await db.query
      .insertInto('routedDay')
      .values({ day: dayIn(timeZone, now()) })
      .execute();
    return administer(services, null, async (administration) => {
      await administration.audit(auditedPolicy(null, policy));
      return createUser(administration, {
        name: input.adminName,
        email: input.adminEmail,
        roles: ['requester', 'admin'],
      });
    });
  });
}
