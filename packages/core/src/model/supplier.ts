import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';
import { CRITERIA } from './vocabulary';

export const Supplier = z.object({
  id: z.string(),
  name: z.string(),
  taxNumber: z.string(),
  category: z.string(),
  email: z.string().nullable(),
  active: z.boolean(),
  avgScore: z.string().nullable(),
  evaluationCount: z.number(),
  version: z.number(),
});
export type Supplier = z.infer<typeof Supplier>;

/** The mean of each criterion over all of a supplier's evaluations. Null until there is one. */
export const SupplierScores = z.record(z.enum(CRITERIA), z.string().nullable());
export type SupplierScores = z.infer<typeof SupplierScores>;

export const SupplierQuery = PageQuery.extend({
  q: searchParameter,
  active: flagParameter,
  ...sortedBy('name', 'category', 'avgScore'),
});
export type SupplierQuery = z.infer<typeof SupplierQuery>;

export const SupplierInput = z.object({
  name: field.requiredLine(200, fieldError('field.enterName')),
  taxNumber: field.line(40).optional(),
  category: field.line(80).optional(),
  email: field.clearable(field.line(254)).pipe(field.email.nullish()),
  active: field.flag.optional(),
});
export type SupplierInput = z.infer<typeof SupplierInput>;

export const SupplierChange = SupplierInput.extend({ version: field.version }).partial();
export type SupplierChange = z.infer<typeof SupplierChange>;
