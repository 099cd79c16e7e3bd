import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';
import { Reviewer } from './review-rule-schemas';

export const CostCentre = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  department: z.string().nullable(),
  ownerId: z.string().nullable(),
  owner: Reviewer.nullable(),
  /** The financial year that `budget` is for. */
  year: z.number(),
  /** In the company's currency. Null for people who are only requesters. */
  budget: z.string().nullable(),
  active: z.boolean(),
  version: z.number(),
});
export type CostCentre = z.infer<typeof CostCentre>;

export const ListedCostCentre = CostCentre.extend({
  /** The later financial years in which it has a budget. A purchase that is needed in one counts against it. */
  laterBudgets: z.array(z.object({ yearName: z.string(), from: z.string(), to: z.string() })),
});
export type ListedCostCentre = z.infer<typeof ListedCostCentre>;

export const CostCentreQuery = PageQuery.extend({
  year: parameter(field.yearInQuery),
  q: searchParameter,
  active: flagParameter,
  ...sortedBy('code', 'name', 'department', 'budget'),
});
export type CostCentreQuery = z.infer<typeof CostCentreQuery>;

export const CostCentreInput = z.object({
  code: field.requiredLine(60, fieldError('adminField.enterCode')),
  name: field.requiredLine(120, fieldError('field.enterName')),
  department: field.clearable(field.line(80)),
  ownerId: field.id().nullish().describe('The person who reviews every purchase that is charged to it.'),
  year: field.year.optional().describe('The financial year that `budget` is for. The current one if it is left out.'),
  budget: field.notNegative(fieldError('adminField.enterBudget')).nullish(),
  active: field.flag.optional(),
});
export type CostCentreInput = z.infer<typeof CostCentreInput>;

export const CostCentreChange = CostCentreInput.extend({ version: field.version }).partial();
export type CostCentreChange = z.infer<typeof CostCentreChange>;

export const BudgetCopyInput = z
  .object({ fromYear: field.year, toYear: field.year })
  .refine(({ fromYear, toYear }) => fromYear !== toYear, {
    path: ['toYear'],
    error: fieldError('adminField.chooseAnotherYear'),
  });
export type BudgetCopyInput = z.infer<typeof BudgetCopyInput>;

export const BudgetsCopied = z.object({ copied: z.number() });
export type BudgetsCopied = z.infer<typeof BudgetsCopied>;
