import type { FilterChoices } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { rowCount, seenFigures } from './report-query';
import { GROUPINGS } from './spend';

/** Free text can hold any number of spellings, so a menu gets the most used. */
const MOST_CHOICES = 300;

export async function filterChoices(db: Database, caller: Caller): Promise<FilterChoices> {
  async function choices({ key, name }: typeof GROUPINGS.department) {
    const used = await seenFigures(db, caller)
      .select([key.as('key'), name.as('name')])
      .where(key, '<>', '')
      .groupBy(key)
      .orderBy(rowCount, 'desc')
      .limit(MOST_CHOICES)
      .execute();
    return used.sort((a, b) => a.name.localeCompare(b.name));
  }
  return {
    costCentres: await choices(GROUPINGS.costCentre),
    departments: await choices(GROUPINGS.department),
    categories: caller.company.categories.size > 0 ? await choices(GROUPINGS.category) : [],
  };
}
