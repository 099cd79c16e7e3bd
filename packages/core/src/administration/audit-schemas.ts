import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Named, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';

export const AUDIT_SUBJECTS = [
  'company',
  'user',
  'supplier',
  'bank_account',
  'cost_centre',
  'category',
  'review_rule',
  'ledger_account',
  'tax_code',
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
