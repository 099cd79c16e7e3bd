import { caseless, invalid, type CheckResult } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { msg } from '../../platform/messages';

/** Requests and review rules name a cost centre by its code, so under a new one they would lose it. */
export async function checkCodeChange(db: Database, id: string, code: string): Promise<CheckResult> {
  const stored = await db.query
    .selectFrom('costCentres')
    .select(['code', 'codeKey'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!stored || stored.codeKey === caseless(code)) return undefined;
  const rules = await db.query.selectFrom('reviewRules').select(['name', 'costCentre']).execute();
  const rule = rules.find(({ costCentre }) => caseless(costCentre ?? '') === stored.codeKey);
  if (rule) return invalid('code', msg('companyEdit.codeInRule', { name: rule.name, code: stored.code }));
  const inUse = await db.query.selectFrom('requests').select('costCentre').distinct().execute();
  if (inUse.every(({ costCentre }) => caseless(costCentre) !== stored.codeKey)) return undefined;
  return invalid('code', msg('companyEdit.codeInUse', { code: stored.code }));
}
