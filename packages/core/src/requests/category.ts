import { fieldError, msg } from '@countersign/messages';
import * as z from 'zod';
import type { CompanyData, Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { Named } from '../schemas/common';
import * as field from '../schemas/fields';

export const CategoryCorrection = z.object({ categoryId: field.id(fieldError('request.chooseCategory')) });
export type CategoryCorrection = z.infer<typeof CategoryCorrection>;

export function categoryOf(categoryId: string | null, { categories }: CompanyData): Named | null {
  const category = categoryId && categories.get(categoryId);
  return category ? { id: category.id, name: category.name } : null;
}

/** For a timeline entry. */
export function aboutCategory(categoryId: string | null, data: CompanyData): { category?: Named } {
  const category = categoryOf(categoryId, data);
  return category ? { category } : {};
}

export function checkCategory(categoryId: string | null | undefined, { categories }: CompanyData): CheckResult {
  if (!categoryId || categories.get(categoryId)?.active) return undefined;
  return invalid('categoryId', msg('request.chooseActiveCategory'));
}

export const companyHasCategories: Guard = ({ data }) => {
  for (const { active } of data.categories.values()) if (active) return undefined;
  return refuse('wrong_stage', { message: msg('request.noCategories') });
};

export const correctCategory: Effect<CategoryCorrection> = ({ purchase, data }, { categoryId }) => {
  if (categoryId === purchase.categoryId) return invalid('categoryId', msg('request.sameCategory'));
  const about = aboutCategory(categoryId, data);
  return (
    checkCategory(categoryId, data) ??
    actionResult({ kind: 'category_corrected', subject: about.category?.name, ...about }, { categoryId })
  );
};
