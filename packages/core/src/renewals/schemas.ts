import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { NumberedRequest } from '../model/timeline';
import { RENEWAL_ACTIONS } from '../model/vocabulary';
import { buttonsNamed } from '../schemas/buttons';
import { Acting, AmountSchema, flagParameter, Named, PageQuery, parameter } from '../schemas/common';

/** It is `due` from the first reminder until someone answers, and `ending` once someone chose not to renew it. */
export const RENEWAL_STATUSES = ['due', 'upcoming', 'renewed', 'ending'] as const;
export type RenewalStatus = (typeof RENEWAL_STATUSES)[number];

const Renewal = z.object({
  status: z.enum(RENEWAL_STATUSES),
  renewsOn: z.string(),
  noticeDueOn: z.string().describe('The last day on which notice can be given.'),
  people: z.array(Acting).describe('Who is reminded, as things are today.'),
});

export const RenewalLink = NumberedRequest.extend({ visible: z.boolean().describe('The caller may open it.') });
export type RenewalLink = z.infer<typeof RenewalLink>;

export const RenewalView = Renewal.extend({
  status: z.enum([...RENEWAL_STATUSES, 'awaiting_approval']),
  renewedAs: RenewalLink.nullable(),
  actions: buttonsNamed(RENEWAL_ACTIONS),
});
export type RenewalView = z.infer<typeof RenewalView>;

export const ListedRenewal = NumberedRequest.extend({
  ...Renewal.shape,
  title: z.string(),
  costCentre: z.string(),
  supplier: Named,
  total: AmountSchema,
  renewedAs: NumberedRequest.nullable(),
});
export type ListedRenewal = z.infer<typeof ListedRenewal>;

export const RenewalFilter = z.object({
  status: parameter(z.enum(RENEWAL_STATUSES, fieldError('field.useOneOf', { values: RENEWAL_STATUSES }))),
  past: flagParameter.describe('Also lists those that were answered and whose renewal day has passed.'),
});
export type RenewalFilter = z.infer<typeof RenewalFilter>;

export const RenewalQuery = PageQuery.extend(RenewalFilter.shape);
export type RenewalQuery = z.infer<typeof RenewalQuery>;
