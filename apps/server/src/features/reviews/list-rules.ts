import { categoryOf, toDecimal, type CountedPage, type ReviewRuleQuery, type ReviewRuleView } from '@countersign/core';
import { sql } from 'kysely';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { byNumber, sortedPage } from '../administration/sorted-page';

function toRuleView(row: Row<'reviewRules'>, company: CompanySnapshot): ReviewRuleView {
  const { id, name, categoryId, costCentre, above, version } = row;
  const reviewerIds = company.reviewRules.find((rule) => rule.id === id)?.reviewerIds ?? [];
  return {
    id,
    name,
    reviewerIds: [...reviewerIds],
    reviewers: reviewerIds.flatMap((reviewerId) => company.reviewers.get(reviewerId) ?? []),
    categoryId,
    category: categoryOf(categoryId, company),
    costCentre,
    above: above === null ? null : toDecimal({ minor: above, currency: company.currency }),
    version,
  };
}

const allRules = (db: Database) => db.query.selectFrom('reviewRules').selectAll();

export function listRules(
  db: Database,
  company: CompanySnapshot,
  query: ReviewRuleQuery,
): Promise<CountedPage<ReviewRuleView>> {
  const ranking = query.sort === 'above' ? byNumber(sql`above`) : undefined;
  return sortedPage(allRules(db), query, ranking, (row) => toRuleView(row, company));
}

export async function everyRule(db: Database, company: CompanySnapshot): Promise<ReviewRuleView[]> {
  return (await allRules(db).execute()).map((row) => toRuleView(row, company));
}

export async function findRule(
  db: Database,
  company: CompanySnapshot,
  id: string,
): Promise<ReviewRuleView | undefined> {
  const row = await allRules(db).where('id', '=', id).executeTakeFirst();
  return row && toRuleView(row, company);
}
