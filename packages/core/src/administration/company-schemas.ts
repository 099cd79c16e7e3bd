import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { BankAccountInput } from '../bank-accounts/schemas';
import { isTimeZone } from '../calendar';
import { BankAccount } from '../model/bank-account';
import * as field from '../schemas/fields';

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
  language: field.language.optional().describe('The company’s. If left out, that of `Accept-Language`.'),
});
export type SetupInput = z.infer<typeof SetupInput>;

export const Company = z.object({
  name: z.string(),
  address: z.string(),
  taxNumber: z.string(),
  bankAccount: BankAccount.nullable().describe(
    'The one that the company pays from. Only administrators, finance and auditors get it.',
  ),
  /** Changes with the picture at `/company/logo`. Null while there is none. */
  logoId: z.string().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  language: field.language.describe('For the people and suppliers who have none of their own.'),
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
  remittanceAdvice: z.boolean().describe('Suppliers are mailed which of their invoices were paid.'),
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
      bankAccount: BankAccountInput.nullable(),
      /** Null removes it. */
      logo: z
        .base64(fieldError('adminField.logoFormat'))
        .max(Math.ceil((MAX_LOGO_KB * 1024) / 3) * 4, fieldError('adminField.logoTooLarge', { kilobytes: MAX_LOGO_KB }))
        .nullable(),
      timeZone,
      language: field.language,
      invoiceTolerancePercent: field.percent,
      financialYearStartMonth: z.int(MONTHS).min(1, MONTHS).max(12, MONTHS),
      secondApprovalAbove: field.notNegative(fieldError('adminField.enterAmount')).nullable(),
      warnAbove: field.notNegative(fieldError('adminField.enterAmount')),
      escalateToId: field.id(fieldError('adminField.choosePerson')).nullable(),
      paymentTerms: field.line(200),
      remittanceAdvice: field.flag,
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
