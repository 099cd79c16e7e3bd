import type { CategoryQuery } from '@countersign/core';
import { toCategory } from '../../company/review-policy';
import type { Database } from '../../platform/database/database';
import { sortedPage } from '../administration/sorted-page';

export const listCategories = (db: Database, query: CategoryQuery) =>
  sortedPage(db.query.selectFrom('categories').selectAll(), query, undefined, toCategory);
