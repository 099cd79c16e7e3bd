import { invalid } from '@countersign/core';
import { Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import type { Administration } from '../administration/administer';
import { cancelHandOffs } from './hand-off';
import { isLinked } from './provider-accounts';

export async function codesAreOn({ db, oidc }: Pick<Services, 'db' | 'oidc'>): Promise<boolean> {
  if (!oidc) return true;
  return !(await db.query.selectFrom('codesOff').selectAll().where('issuer', '=', oidc.issuer).executeTakeFirst());
}

function auditSwitch({ audit, company }: Administration, codeSignIn: boolean): Promise<void> {
  return audit({
    subject: 'company',
    subjectId: 'company',
    subjectName: company.name,
    before: { codeSignIn: !codeSignIn },
    after: { codeSignIn },
  });
}

/** Says whether they were off. */
export async function switchCodesOn(administration: Administration): Promise<boolean> {
  const removed = await administration.services.db.query.deleteFrom('codesOff').returning('issuer').execute();
  if (removed.length > 0) await auditSwitch(administration, true);
  return removed.length > 0;
}

export async function switchCodesOff(administration: Administration, oidc: Services['oidc']): Promise<void> {
  const { actor } = administration;
  const { db } = administration.services;
  if (!(await codesAreOn({ db, oidc }))) return;
  if (!oidc || !actor || !(await isLinked(db, oidc.issuer, actor.id)))
    throw new Refused(invalid('codeSignIn', msg('signIn.useProviderFirst')));
  await db.query.insertInto('codesOff').values({ issuer: oidc.issuer }).execute();
  await cancelHandOffs(db);
  await auditSwitch(administration, false);
}
