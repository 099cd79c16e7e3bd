import { caseless, groupBy, type Category, type CompanyData } from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import { toPerson } from './people';

export interface ReviewPolicy extends Pick<CompanyData, 'reviewRules' | 'ownerIds' | 'reviewers'> {
  categories: ReadonlyMap<string, Category>;
}

export const toCategory = ({ id, name, ledgerAccountId, active, version }: Row<'categories'>): Category => ({
  id,
  name,
  ledgerAccountId,
  active: active === 1,
  version,
});

export async function readReviewPolicy({ query }: Database, currency: string): Promise<ReviewPolicy> {
  const categories = await query.selectFrom('categories').selectAll().execute();
  const rules = await query.selectFrom('reviewRules').selectAll().orderBy('id').execute();
  const named = groupBy(
    await query.selectFrom('ruleReviewers').selectAll().orderBy('position').execute(),
    ({ ruleId }) => ruleId,
  );
  const owned = query.selectFrom('costCentres').where('ownerId', 'is not', null);
  const owners = await owned.select(['codeKey', 'ownerId']).$narrowType<{ ownerId: string }>().execute();
  const reviewerIds = owned.select('ownerId as userId').union(query.selectFrom('ruleReviewers').select('userId'));
  const reviewers = await query.selectFrom('users').selectAll().where('id', 'in', reviewerIds).execute();
  return {
    categories: new Map(categories.map((row) => [row.id, toCategory(row)])),
    reviewRules: rules.map(({ id, name, categoryId, costCentre, above }) => ({
      id,
      name,
      reviewerIds: named.get(id)?.map(({ userId }) => userId) ?? [],
      categoryId,
      costCentreKey: costCentre && caseless(costCentre),
      above: above === null ? null : { minor: above, currency },
    })),
    ownerIds: new Map(owners.map(({ codeKey, ownerId }) => [codeKey, ownerId])),
    reviewers: new Map(reviewers.map((row) => [row.id, toPerson(row)])),
  };
}
