import { fieldError } from '@countersign/messages';
import Big from 'big.js';
import * as z from 'zod';
import { isTimeZone } from '../calendar';
import type { Decimal } from '../money/money';
import { flagParameter, Named, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';

const companyName = field.requiredLine(120, fieldError('adminField.enterCompanyName'));
const timeZone = field
  .line(60, fieldError('adminField.chooseTimeZone'))
  .refine(isTimeZone, fieldError('adminField.notATimeZone'));

export const SetupInput = z.object({
  company: companyName,
  currency: field.currency,
  timeZone,
  adminName: field.requiredLine(120, fieldError('field.enterName')),
  adminEmail: field.email,
});
export type SetupInput = z.infer<typeof SetupInput>;

export const Company = z.object({
  name: z.string(),
  address: z.string(),
  taxNumber: z.string(),
  /** Changes with the picture at `/company/logo`. Null while there is none. */
  logoId: z.string().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  invoiceTolerancePercent: z.string(),
  financialYearStartMonth: z.number(),
  /** Above it, final approval takes two signatures. Null is off. */
  secondApprovalAbove: z.string().nullable(),
  /** Up to it, a single offer or one person in two roles raises no warning. */
  warnAbove: z.string(),
  /** Who hears of decisions that have waited five working days. */
  escalateToId: z.string().nullable(),
  /** What purchase orders say unless the buyer changes it. */
  paymentTerms: z.string(),
  version: z.number(),
});
export type Company = z.infer<typeof Company>;

const MAX_LOGO_KB = 512;

const MONTHS = fieldError('adminField.notAMonth');

export const CompanyChange = z
  .strictObject(
    {
      name: companyName,
      address: field.paragraph(400),
      taxNumber: field.line(40),
      /** Null removes it. */
      logo: z
        .base64(fieldError('adminField.logoFormat'))
        .max(Math.ceil((MAX_LOGO_KB * 1024) / 3) * 4, fieldError('adminField.logoTooLarge', { kilobytes: MAX_LOGO_KB }))
        .nullable(),
      timeZone,
      invoiceTolerancePercent: field.percent,
      financialYearStartMonth: z.int(MONTHS).min(1, MONTHS).max(12, MONTHS),
      secondApprovalAbove: field.notNegative(fieldError('adminField.enterAmount')).nullable(),
      warnAbove: field.notNegative(fieldError('adminField.enterAmount')),
      escalateToId: field.id(fieldError('adminField.choosePerson')).nullable(),
      paymentTerms: field.line(200),
      version: field.version,
    },
    // Unknown fields are refused, or the caller would believe that a misspelt setting is in force.
    {
      error: (issue) =>
        issue.code === 'unrecognized_keys' ? fieldError('adminField.cannotBeSet', { fields: issue.keys }) : undefined,
    },
  )
  .partial();
export type CompanyChange = z.infer<typeof CompanyChange>;

export const CostCentre = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  department: z.string().nullable(),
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
  budget: field.notNegative(fieldError('adminField.enterBudget')).nullish(),
  active: field.flag.optional(),
});
export type CostCentreInput = z.infer<typeof CostCentreInput>;

export const CostCentreChange = CostCentreInput.extend({ version: field.version }).partial();
export type CostCentreChange = z.infer<typeof CostCentreChange>;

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

export const RATE_JUMP_PERCENT = 10;

/** A change this large is usually a typing mistake or an inverted rate. */
export function isRateJump(from: Decimal, to: Decimal): boolean {
  return new Big(to).minus(from).abs().times(100).gt(new Big(from).times(RATE_JUMP_PERCENT));
}

export const AUDIT_SUBJECTS = [
  'company',
  'user',
  'supplier',
  'cost_centre',
  'exchange_rate',
  'delegation',
  'api_key',
  'webhook',
] as const;

const LANGUAGE_TAG = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/;

export const AuditQuery = PageQuery.extend({
  /** Each of its words must be in the entry, either as stored or as the console shows it. */
  q: searchParameter,
  /** How amounts and days are written in `q`. */
  locale: parameter(z.string().regex(LANGUAGE_TAG, fieldError('adminField.notALanguageTag'))),
  subject: parameter(z.enum(AUDIT_SUBJECTS)),
  subjectId: parameter(field.line(60)),
});
export type AuditQuery = z.infer<typeof AuditQuery>;

const auditedValues = z.record(z.string(), z.json());

export const AuditEntry = z.object({
  at: z.string(),
  /** Null when it was done with the server's own command. */
  actor: Named.nullable(),
  subject: z.enum(AUDIT_SUBJECTS),
  subjectId: z.string(),
  subjectName: z.string(),
  /** Only the fields that changed. Null for a new record. */
  before: auditedValues.nullable(),
  after: auditedValues,
});
export type AuditEntry = z.infer<typeof AuditEntry>;
