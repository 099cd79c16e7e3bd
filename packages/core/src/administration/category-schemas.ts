import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { ledgerAccountId } from '../coding/schemas';
import { flagParameter, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

export const MAX_CATEGORIES = 2000;

export const Category = z.object({
  id: z.string(),
  name: z.string(),
  ledgerAccountId: z.string().nullable().describe('The account that its invoices are booked to.'),
  active: z.boolean(),
  version: z.number(),
});
export type Category = z.infer<typeof Category>;

export const CategoryQuery = PageQuery.extend({ q: searchParameter, active: flagParameter, ...sortedBy('name') });
export type CategoryQuery = z.infer<typeof CategoryQuery>;

export const CategoryInput = z.object({
  name: field.requiredLine(80, fieldError('field.enterName')),
  ledgerAccountId,
  active: field.flag.optional(),
});
export type CategoryInput = z.infer<typeof CategoryInput>;

export const CategoryChange = CategoryInput.extend({ version: field.version }).partial();
export type CategoryChange = z.infer<typeof CategoryChange>;
