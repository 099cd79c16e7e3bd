import {
  caseless,
  categoryOf,
  checkAmount,
  checkCategory,
  checkLoosening,
  conditionsOf,
  fold,
  invalid,
  MAX_REVIEW_RULES,
  money,
  refuse,
  ruleLoosening,
  toDecimal,
  type CheckResult,
  type RequestContent,
  type ReviewRuleChange,
  type ReviewRuleInput,
  type ReviewRuleView,
} from '@countersign/core';
import { lookUpCostCentre } from '../../company/cost-centres';
import { loadPeople } from '../../company/people';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import type { Administration, EditContext } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { auditedPerson, checkNewReviewer, checkVersion } from '../administration/list-records';
import { everyRule, findRule } from './list-rules';

const audited = ({ reviewers, category, ...rule }: ReviewRuleView) => ({
  ...rule,
  reviewers: reviewers.map(auditedPerson).join(', '),
  category: category?.name ?? null,
  active: true,
});

const about = ({ id, name }: ReviewRuleView) => ({ subject: 'review_rule', subjectId: id, subjectName: name }) as const;

function looseningOf({ actor, company }: EditContext, before: ReviewRuleView | null, after: ReviewRuleView | null) {
  const toRule = (view: ReviewRuleView) => ({ ...view, ...conditionsOf(view, company.currency) });
  return before ? ruleLoosening(toRule(before), after && toRule(after), actor) : undefined;
}

async function save(administration: Administration, edits: readonly Edit<ReviewRuleView>[]): Promise<void> {
  const { services, company, audit, loosenedControls } = administration;
  const { query } = services.db;
  for (const { before, after } of edits) {
    const { id, name, version, costCentre, reviewerIds } = after;
    const { categoryId, above } = conditionsOf(after, company.currency);
    const listed = { id, name, version, sortKey: fold(name), search: fold(name) };
    const row = { ...listed, categoryId, costCentre, above: above?.minor ?? null };
    await query
      .insertInto('reviewRules')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting([row])))
      .execute();
    await query.deleteFrom('ruleReviewers').where('ruleId', '=', id).execute();
    const reviewers = reviewerIds.map((userId, position) => ({ ruleId: id, userId, position }));
    await query.insertInto('ruleReviewers').values(reviewers).execute();

    const loosening = looseningOf(administration, before, after);
    if (loosening) loosenedControls.push(loosening.announcement);
    await audit({ ...about(after), before: before && audited(before), after: audited(after) });
  }
}

/** Several rules often name the same reviewers, so a row means the rule with its name, category and cost centre. */
function rulesMeantBy(input: ReviewRuleInput, rules: Iterable<ReviewRuleView>): ReviewRuleView[] {
  const matching = [...rules].filter((rule) =>
    (['categoryId', 'costCentre', 'name'] as const).every(
      (field) => input[field] === undefined || caseless(input[field] ?? '') === caseless(rule[field] ?? ''),
    ),
  );
  const withAmount = matching.filter(({ above }) => Number(above ?? -1) === Number(input.above ?? -1));
  return input.above !== undefined && withAmount.length > 0 ? withAmount : matching;
}

export const ruleEditor: OpenListEditor<ReviewRuleView, ReviewRuleInput> = (context) => {
  const { services, actor, company } = context;
  const { db } = services;
  const rules = new Map<string, ReviewRuleView>();
  const people = new Map(company.reviewers);
  const costCentres = new Map<string | null, RequestContent['costCentres']>();

  /** A rule for a mistyped code would catch nothing, without a word. */
  function checkCostCentre(code: string | null): CheckResult {
    const { listed, activeCode } = costCentres.get(code) ?? {};
    return listed && !activeCode ? refuse('unknown_cost_centre', { path: 'costCentre' }) : undefined;
  }

  /** Only what changes is checked, so a rule can be edited after one of its reviewers has left. */
  function checkChange(before: ReviewRuleView | null, input: ReviewRuleInput): CheckResult {
    const { reviewerIds, categoryId = null, costCentre = null, above } = input;
    if (!before && rules.size >= MAX_REVIEW_RULES)
      return refuse('too_many_entries', { message: msg('companyEdit.tooManyRules', { max: MAX_REVIEW_RULES }) });
    const newcomers = reviewerIds.filter((id) => !before?.reviewerIds.includes(id));
    return (
      (categoryId === before?.categoryId ? undefined : checkCategory(categoryId, company)) ??
      (costCentre === before?.costCentre ? undefined : checkCostCentre(costCentre)) ??
      checkAmount('above', above ?? '0', company.currency) ??
      newcomers.map((id) => checkNewReviewer('reviewerIds', people.get(id))).find(Boolean)
    );
  }

  return {
    save,
    async load(inputs) {
      if (rules.size === 0) for (const rule of await everyRule(db, company)) rules.set(rule.id, rule);
      const named = inputs.flatMap(({ reviewerIds }) => reviewerIds);
      for (const person of await loadPeople(db, named)) people.set(person.id, person);
      for (const { costCentre: code } of inputs)
        if (code && !costCentres.has(code)) costCentres.set(code, await lookUpCostCentre(db, code));
    },
    find: (input) => rulesMeantBy(input, rules.values())[0] ?? null,
    checkUnambiguous: (input) =>
      rulesMeantBy(input, rules.values()).length > 1 ? invalid('name', msg('importRow.severalRules')) : undefined,
    propose(before, input) {
      const refusal = checkChange(before, input);
      if (refusal) return refusal;

      const { name, categoryId = null, costCentre = null, above } = input;
      const reviewerIds = [...new Set(input.reviewerIds)];
      const after: ReviewRuleView = {
        id: before?.id ?? newId(),
        name,
        reviewerIds,
        reviewers: reviewerIds.flatMap((id) => people.get(id) ?? []),
        categoryId,
        category: categoryOf(categoryId, company),
        costCentre: costCentres.get(costCentre)?.activeCode ?? costCentre,
        above: above ? toDecimal(money(above, company.currency)) : null,
        version: (before?.version ?? 0) + 1,
      };
      const objection = checkLoosening(actor, looseningOf(context, before, after), company);
      if (objection) return objection;
      rules.set(after.id, after);
      return { ok: true, before, after };
    },
  };
};

export function createRule(administration: Administration, input: ReviewRuleInput): Promise<ReviewRuleView> {
  return saveOne(administration, ruleEditor, null, input);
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
  return saveOne(administration, ruleEditor, before, { ...before, ...change });
}

/** Its open reviews end with it. Those that were given stay on their requests. */
export async function removeRule(administration: Administration, id: string): Promise<void> {
  const { services, actor, company, audit, loosenedControls } = administration;
  const { query } = services.db;
  const rule = await loadRule(administration, id);
  const loosening = looseningOf(administration, rule, null);
  enforce(checkLoosening(actor, loosening, company));
  if (loosening) loosenedControls.push(loosening.announcement);
  await query.deleteFrom('ruleReviewers').where('ruleId', '=', id).execute();
  await query.deleteFrom('reviewRules').where('id', '=', id).execute();
  await audit({ ...about(rule), before: audited(rule), after: { ...audited(rule), active: false } });
}
