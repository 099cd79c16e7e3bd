import * as z from 'zod';
import { CostCentreInput } from '../administration/cost-centre-schemas';
import type { Decimal } from '../money/money';
import { BUDGET, SHEET_LAYOUTS, type AnyField, type ImportKind } from './kinds';

// In a sheet of cost centres, `budget` is one year's column. Each further year has a field such as `budget2028`.

export const furtherBudgetName = (year: number) => `budget${year}` as const;

export type FurtherBudgets = Partial<Record<ReturnType<typeof furtherBudgetName>, Decimal | null>>;

/** The fields of further years among these names. */
export function furtherBudgetFields(kind: ImportKind, names: Iterable<string>) {
  if (kind !== 'cost-centres') return [];
  const years = [...names]
    .flatMap((name) => /^budget(20\d\d)$/.exec(name)?.[1] ?? [])
    .sort()
    .map(Number);
  return years.map((year) => ({ ...BUDGET, name: furtherBudgetName(year), year }));
}

/** A kind's layout, with the further years among these names. */
export function layoutWith(
  kind: ImportKind,
  names: Iterable<string>,
): { fields: AnyField[]; schema: z.ZodType<object> } {
  const { fields, schema } = SHEET_LAYOUTS[kind];
  const further = furtherBudgetFields(kind, names);
  if (further.length === 0) return { fields, schema };
  const budgets = z.object(Object.fromEntries(further.map(({ name }) => [name, CostCentreInput.shape.budget])));
  return { fields: [...fields, ...further], schema: schema.and(budgets) };
}
