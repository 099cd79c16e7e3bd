import {
  checkAmount,
  checkCategory,
  checkLoosening,
  fold,
  invalid,
  itemOf,
  MAX_REVIEW_RULES,
  money,
  refuse,
  ruleLoosening,
  type ReviewRule,
  type ReviewRuleChange,
  type ReviewRuleInput,
  type ReviewRuleView,
} from '@countersign/core';
import { lookUpCostCentre } from '../../company/cost-centres';
import { findUser } from '../../company/people';
import { readReviewPolicy } from '../../company/review-policy';
import type { Database } from '../../platform/database/database';
import { enforce, found, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { overwriting } from '../administration/list-editor';
import { auditedPerson, checkVersion } from '../administration/list-records';
import { findRule } from './list-rules';

const auditedRule = ({ name, reviewers, category, costCentre, above }: ReviewRuleView) => ({
  name,
  reviewers: reviewers.map(auditedPerson).join(', '),
  category: category?.name ?? null,
  costCentre,
  above,
  active: true,
});

const about = ({ id, name }: ReviewRuleView) => ({ subject: 'review_rule', subjectId: id, subjectName: name }) as const;

async function checkNewReviewers(db: Database, ids: readonly string[]): Promise<void> {
  for (const id of ids)
    if (!(await findUser(db, 'id', id))?.active) enforce(invalid('reviewerIds', msg('companyEdit.chooseActivePerson')));
}

/** A rule for a mistyped code would catch nothing, without a word. */
async function listedCode(db: Database, code: string): Promise<string> {
  const { listed, activeCode } = await lookUpCostCentre(db, code);
  if (listed && !activeCode) throw new Refused(refuse('unknown_cost_centre', { path: 'costCentre' }));
  return activeCode ?? code;
}

function loosen({ actor, company, loosenedControls }: Administration, id: string, after: ReviewRule | null): void {
  const loosening = ruleLoosening(itemOf(company.reviewRules, id), after);
  enforce(checkLoosening(actor, loosening, company));
  if (loosening) loosenedControls.push(loosening.announcement);
}

/** Only what changes is checked, so a rule can be edited after one of its reviewers has left. */
async function saveRule(
  administration: Administration,
  before: ReviewRuleView | null,
  { name, reviewerIds, categoryId = null, costCentre = null, above = null }: ReviewRuleInput,
): Promise<ReviewRuleView> {
  const { services, company, audit } = administration;
  const { db } = services;
  if (categoryId !== before?.categoryId) enforce(checkCategory(categoryId, company));
  enforce(checkAmount('above', above ?? '0', company.currency));
  await checkNewReviewers(
    db,
    reviewerIds.filter((id) => !before?.reviewerIds.includes(id)),
  );

  const id = before?.id ?? newId();
  const row = {
    id,
    name,
    sortKey: fold(name),
    search: fold(name),
    version: (before?.version ?? 0) + 1,
    categoryId,
    costCentre: costCentre && costCentre !== before?.costCentre ? await listedCode(db, costCentre) : costCentre,
    above: above === null ? null : money(above, company.currency).minor,
  };
  await db.query
    .insertInto('reviewRules')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting([row])))
    .execute();
  await db.query.deleteFrom('ruleReviewers').where('ruleId', '=', id).execute();
  const reviewers = [...new Set(reviewerIds)].map((userId, position) => ({ ruleId: id, userId, position }));
  await db.query.insertInto('ruleReviewers').values(reviewers).execute();

  const changed = { ...company, ...(await readReviewPolicy(db, company.currency)) };
  if (before) loosen(administration, id, itemOf(changed.reviewRules, id));
  const after = found(await findRule(db, changed, id));
  await audit({ ...about(after), before: before && auditedRule(before), after: auditedRule(after) });
  return after;
}

export function createRule(administration: Administration, input: ReviewRuleInput): Promise<ReviewRuleView> {
  if (administration.company.reviewRules.length >= MAX_REVIEW_RULES)
    enforce(refuse('too_many_entries', { message: msg('companyEdit.tooManyRules', { max: MAX_REVIEW_RULES }) }));
  return saveRule(administration, null, input);
}

const loadRule = async ({ services, company }: Administration, id: string) =>
  found(await findRule(services.db, company, id));

export async function changeRule(
  administration: Administration,
  id: string,
  change: ReviewRuleChange,
): Promise<ReviewRuleView> {
  const before = await loadRule(administration, id);
  enforce(checkVersion(before, change));
  return saveRule(administration, before, { ...before, ...change });
}

/** Its open reviews end with it. Those that were given stay on their requests. */
export async function removeRule(administration: Administration, id: string): Promise<void> {
  const { query } = administration.services.db;
  const rule = await loadRule(administration, id);
  loosen(administration, id, null);
  await query.deleteFrom('ruleReviewers').where('ruleId', '=', id).execute();
  await query.deleteFrom('reviewRules').where('id', '=', id).execute();
  const before = auditedRule(rule);
  await administration.audit({ ...about(rule), before, after: { ...before, active: false } });
}
