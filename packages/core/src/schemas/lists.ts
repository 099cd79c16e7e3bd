import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, pageOf, parameter, type Page } from './common';

/** The parameters of a table. Counting reads the whole list, so `total` has to be asked for. */
export const sortedBy = <const Sort extends string>(...sorts: [Sort, ...Sort[]]) => ({
  sort: parameter(z.enum(sorts, fieldError('field.useOneOf', { values: sorts }))),
  order: parameter(z.enum(['asc', 'desc'], fieldError('field.sortOrder'))),
  total: flagParameter,
});

export interface CountedPage<Item> extends Page<Item> {
  total?: number;
}

export const countedPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ total: z.number().optional() });
