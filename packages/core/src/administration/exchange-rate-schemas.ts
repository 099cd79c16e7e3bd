import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

/** `rate` is how many units of `currency` one unit of the company's buys. */
export const ExchangeRate = z.object({ currency: z.string(), rate: z.string(), updatedAt: z.string() });
export type ExchangeRate = z.infer<typeof ExchangeRate>;

export const RateQuery = PageQuery.extend({ q: searchParameter, ...sortedBy('currency', 'rate', 'updatedAt') });
export type RateQuery = z.infer<typeof RateQuery>;

export const CurrencyParameter = z.object({ currency: field.currency });

export const RATE_DECIMALS = 12;

export const RateInput = z.object({
  rate: field.fine(field.positive(fieldError('adminField.enterRate')), RATE_DECIMALS),
});
export type RateInput = z.infer<typeof RateInput>;

/** With `replaces`, the rate as last seen or null for none, an edit made on stale data is refused. */
export const RateChange = RateInput.extend({
  replaces: field.decimal(fieldError('adminField.sendLastRate')).nullish(),
});
export type RateChange = z.infer<typeof RateChange>;
