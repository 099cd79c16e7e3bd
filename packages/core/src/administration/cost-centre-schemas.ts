import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, Named, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

export const CostCentre = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  department: z.string().nullable(),
  ownerId: z.string().nullable(),
  owner: Named.extend({ email: z.string() }).nullable(),
  /** This financial year's, in the company's currency. Null for people who are only requesters. */
  budget: z.string().nullable(),
  active: z.boolean(),
  version: z.number(),
});
export type CostCentre = z.infer<typeof CostCentre>;

export const CostCentreQuery = PageQuery.extend({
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
  budget: field.notNegative(fieldError('adminField.enterBudget')).nullish(),
  active: field.flag.optional(),
});
export type CostCentreInput = z.infer<typeof CostCentreInput>;

export const CostCentreChange = CostCentreInput.extend({ version: field.version }).partial();
export type CostCentreChange = z.infer<typeof CostCentreChange>;
