import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { line } from './fields';

export const AmountSchema = z.object({ amount: z.string(), currency: z.string() });

export const Named = z.object({ id: z.string(), name: z.string() });
export type Named = z.infer<typeof Named>;

export const Acting = Named.extend({ onBehalfOf: Named.optional() });
export type Acting = z.infer<typeof Acting>;

/** RFC 9457 problem details. `detail` is fit to show. */
export const Problem = z.object({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof Problem>;

/** In a query string, `?stage=` means the same as no `stage` at all. */
export const parameter = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();

export const flagParameter = parameter(z.stringbool(fieldError('field.notAFlag')));
export const searchParameter = parameter(line(200));

const PAGE_SIZES = fieldError('field.pageSize');

export const PageQuery = z.object({
  limit: parameter(z.coerce.number(PAGE_SIZES).int(PAGE_SIZES).min(1, PAGE_SIZES).max(100, PAGE_SIZES)).transform(
    (limit) => limit ?? 25,
  ),
  cursor: parameter(z.string().max(4000)),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
