import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';
import { CRITERIA } from './vocabulary';

/** A part that is not known is empty. */
export const PostalAddress = z.object({
  street: z.string(),
  postcode: z.string(),
  town: z.string(),
  country: z.string(),
});
export type PostalAddress = z.infer<typeof PostalAddress>;

export const NO_ADDRESS: PostalAddress = { street: '', postcode: '', town: '', country: '' };

export const Supplier = z.object({
  id: z.string(),
  name: z.string(),
  taxNumber: z.string(),
  category: z.string(),
  email: z.string().nullable(),
  address: PostalAddress,
  paymentDays: z.number().nullable().describe('How many days after its date an invoice of theirs is usually due.'),
  creditorNumber: z.string().describe('Its account in the company’s ledger. Empty if it has none.'),
  language: field.language.nullable().describe('Of its mails, pages and orders. Null is the company’s.'),
  active: z.boolean(),
  avgScore: z.string().nullable(),
  evaluationCount: z.number(),
  version: z.number(),
});
export type Supplier = z.infer<typeof Supplier>;

/** The audit log and spreadsheets have a field for each part of the address. */
export const flatSupplier = ({ address, ...supplier }: Supplier) => ({ ...supplier, ...address });

/** The mean of each criterion over all of a supplier's evaluations. Null until there is one. */
export const SupplierScores = z.record(z.enum(CRITERIA), z.string().nullable());
export type SupplierScores = z.infer<typeof SupplierScores>;

export const SupplierQuery = PageQuery.extend({
  q: searchParameter,
  active: flagParameter,
  ...sortedBy('name', 'category', 'avgScore'),
});
export type SupplierQuery = z.infer<typeof SupplierQuery>;

const PAYMENT_DAYS = fieldError('adminField.paymentDays');

/** Unknown parts are refused, or a caller who sent `city` would believe that it was saved. */
export const PostalAddressInput = z
  .strictObject(
    { street: field.line(200), postcode: field.line(20), town: field.line(120), country: field.line(80) },
    fieldError('adminField.addressParts'),
  )
  .partial();

export const creditorNumber = field.line(40).describe('Empty text clears it.');

export const SupplierInput = z.object({
  name: field.requiredLine(200, fieldError('field.enterName')),
  taxNumber: field.line(40).optional(),
  category: field.line(80).optional(),
  email: field.clearable(field.line(254)).pipe(field.email.nullish()),
  address: PostalAddressInput.optional().describe('A part that is left out stays as it is. Empty text clears it.'),
  paymentDays: field
    .decimal(PAYMENT_DAYS)
    .transform(Number)
    .pipe(z.int(PAYMENT_DAYS).min(0, PAYMENT_DAYS).max(365, PAYMENT_DAYS))
    .nullish()
    .describe('From 0 to 365. Null clears it.'),
  language: field.language.nullish().describe('Null is the company’s.'),
  creditorNumber: creditorNumber.optional(),
  active: field.flag.optional(),
});
export type SupplierInput = z.infer<typeof SupplierInput>;

export const SupplierChange = SupplierInput.extend({ version: field.version }).partial();
export type SupplierChange = z.infer<typeof SupplierChange>;
