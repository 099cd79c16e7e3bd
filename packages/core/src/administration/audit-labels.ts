import { LANGUAGE_NAMES, msg, type Message, type Translate } from '@countersign/messages';
import { localeForDates } from '../calendar';
import { ACCOUNT_STATUSES } from '../model/bank-account';
import { isCurrency } from '../money/currency';
import { formatAmount, formatNumber } from '../money/format';
import { ROLES } from '../people/person';
import { AUDIT_SUBJECTS, type AuditEntry } from './audit-schemas';

// The console shows the audit log in these words, and the server searches the same words.

type Values = Record<string, unknown>;

export interface AuditReader {
  t: Translate;
  locale: string;
  /** The company's. */
  currency: string;
}

/** The server sets these on a new record, so they are not shown. */
const AUTOMATIC_FIELDS = ['authSubject', 'avgScore', 'evaluationCount'];

/** These are logged for `verify`, each beside a field that says the same in words. */
const ID_FIELDS = [
  'closedDigest',
  'categoryId',
  'ledgerAccountId',
  'ownerId',
  'reviewerIds',
  'supplierId',
  'enteredByIds',
  'enteredByAdministrator',
  'confirmedById',
];

const LABELLED_FIELDS = [
  'above',
  'accountHolder',
  'accountStatus',
  'active',
  'address',
  'approvalLimit',
  'bankCheckedAfterRestore',
  'bankInLedger',
  'bic',
  'budget',
  'cardInLedger',
  'category',
  'checkedAfterRestore',
  'closedThrough',
  'code',
  'codeSignIn',
  'companyAccount',
  'costCentre',
  'country',
  'creditorNumber',
  'currency',
  'department',
  'deputy',
  'discountsInLedger',
  'email',
  'endsOn',
  'escalateTo',
  'expensesInLedger',
  'financialYearStartMonth',
  'iban',
  'inputTaxInLedger',
  'invoiceTolerancePercent',
  'language',
  'ledgerAccount',
  'ledgerCheckedAfterRestore',
  'lendsAuthority',
  'logoId',
  'name',
  'onlyAddsInvoices',
  'owner',
  'paused',
  'payablesInLedger',
  'paymentDays',
  'paymentHold',
  'paymentTerms',
  'phone',
  'postcode',
  'rate',
  'remittanceAdvice',
  'reason',
  'receiver',
  'releaseComment',
  'restoredBackup',
  'reverseCharge',
  'reverseChargeInLedger',
  'reviewers',
  'roles',
  'seals',
  'secondApprovalAbove',
  'sessions',
  'skippedNumbers',
  'startsOn',
  'street',
  'taxAccount',
  'taxNumber',
  'timeZone',
  'town',
  'warnAbove',
] as const;

/** The fields in which null has a meaning of its own, such as an unlimited approval limit. */
const NULLABLE_FIELDS = ['approvalLimit', 'secondApprovalAbove', 'escalateTo'] as const;

const REMOVABLE_SUBJECTS = ['review_rule', 'exchange_rate', 'api_key', 'webhook'] as const;

/** Search finds only the words that `auditVocabulary` knows, so list every new one here. */
const WORDS = {
  server: msg('auditEntry.server'),
  yes: msg('auditEntry.value.yes'),
  no: msg('auditEntry.value.no'),
  none: msg('auditEntry.value.none'),
  active: msg('auditEntry.value.active'),
  deactivated: msg('auditEntry.value.deactivated'),
  linked: msg('auditEntry.value.linked'),
  signedOut: msg('auditEntry.value.signedOut'),
};
const picture = (id: string) => msg('auditEntry.value.picture', { id });
const sessions = (count: number) => msg('auditEntry.value.sessions', { count });

const formats = new Map<string, { day: Intl.DateTimeFormat; month: Intl.DateTimeFormat; rate: Intl.NumberFormat }>();

function formatsFor(locale: string) {
  const known = formats.get(locale) ?? {
    day: new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
    month: new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' }),
    rate: new Intl.NumberFormat(locale, { maximumFractionDigits: 12 }),
  };
  formats.set(locale, known);
  return known;
}

const monthName = (month: number, t: Translate) =>
  formatsFor(t(msg('general.language'))).month.format(Date.UTC(2000, month - 1));

/** A field that has no label is shown by its stored name. */
function labelOf(field: string, t: Translate): string {
  const known = LABELLED_FIELDS.find((each) => each === field);
  return known ? t(msg(`auditEntry.field.${known}`)) : field;
}

export function auditNullMeaning(field: string, t: Translate): string | undefined {
  const known = NULLABLE_FIELDS.find((each) => each === field);
  return known && t(msg(`auditEntry.whenNull.${known}`));
}

function asText(value: unknown, t: Translate): string {
  if (typeof value === 'boolean') return t(value ? WORDS.yes : WORDS.no);
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function inWords(field: string, values: Values, subjectId: string, { t, locale, currency }: AuditReader) {
  const value = values[field];
  if (value === null) return auditNullMeaning(field, t);
  if (value === undefined || value === '') return undefined;
  const text = asText(value, t);

  switch (field) {
    case 'roles':
      return ROLES.filter((role) => Array.isArray(value) && value.includes(role))
        .map((role) => t(msg(`role.${role}`)))
        .join(', ');
    case 'active':
      return t(value === true ? WORDS.active : WORDS.deactivated);
    case 'accountStatus': {
      const status = ACCOUNT_STATUSES.find((each) => each === value);
      return status && t(msg(`bankAccount.status.${status}`));
    }
    case 'approvalLimit':
      return formatAmount(
        { amount: text, currency: typeof values.currency === 'string' ? values.currency : currency },
        locale,
      );
    case 'rate':
      // A tax code has a rate too.
      if (!isCurrency(subjectId)) return t(msg('auditEntry.value.percent', { percent: formatNumber(text, locale) }));
      return `1 ${currency} = ${formatsFor(locale).rate.format(Number(text))} ${subjectId}`;
    case 'closedThrough':
    case 'startsOn':
    case 'endsOn':
      return formatsFor(localeForDates(t(msg('general.language')), locale)).day.format(Date.parse(text));
    case 'above':
    case 'budget':
    case 'secondApprovalAbove':
    case 'warnAbove':
      return formatAmount({ amount: text, currency }, locale);
    case 'invoiceTolerancePercent':
      return t(msg('auditEntry.value.percent', { percent: formatNumber(text, locale) }));
    case 'financialYearStartMonth':
      return monthName(Number(value), t);
    case 'language':
      return Object.entries(LANGUAGE_NAMES).find(([code]) => code === value)?.[1] ?? text;
    case 'companyAccount':
      return t(WORDS.linked);
    case 'logoId':
      return t(picture(text.slice(0, 6)));
    case 'sessions':
      return t(value === 0 ? WORDS.signedOut : sessions(Number(value)));
    default:
      return text.replaceAll('\n', ', ');
  }
}

export const auditActorName = ({ actor }: Pick<AuditEntry, 'actor'>, t: Translate) => actor?.name ?? t(WORDS.server);

/** Such as "Supplier added". */
export function auditEventName({ subject, before, after }: AuditEntry): Message {
  if (!before) return msg(`auditEntry.added.${subject}`);
  const removable = REMOVABLE_SUBJECTS.find((each) => each === subject);
  if (removable && (after.active === false || after.rate === null)) return msg(`auditEntry.removed.${removable}`);
  return msg(`auditEntry.changed.${subject}`);
}

export interface ChangeInWords {
  field: string;
  label: string;
  /** Left out for a new record. */
  was?: string;
  now: string;
}

export function changesInWords(
  { subjectId, before, after }: { subjectId: string; before: Values | null; after: Values },
  reader: AuditReader,
): ChangeInWords[] {
  const none = reader.t(WORDS.none);
  return Object.keys(after).flatMap((field): ChangeInWords[] => {
    if (before?.[field] === after[field] || ID_FIELDS.includes(field)) return [];
    const [label, now] = [labelOf(field, reader.t), inWords(field, after, subjectId, reader)];
    if (before) return [{ field, label, was: inWords(field, before, subjectId, reader) ?? none, now: now ?? none }];
    const isObvious =
      AUTOMATIC_FIELDS.includes(field) || field === 'name' || (field === 'active' && after.active === true);
    return now === undefined || isObvious ? [] : [{ field, label, now }];
  });
}

const COUNT_OF_EACH_PLURAL_FORM = [1, 2, 3, 5, 11, 100];

/** Every word that can be shown for an entry without being in its stored text. */
export function auditVocabulary({ t, locale, currency }: AuditReader): string[] {
  const messages = [
    ...Object.values(WORDS),
    picture(''),
    ...COUNT_OF_EACH_PLURAL_FORM.map(sessions),
    ...NULLABLE_FIELDS.map((field) => msg(`auditEntry.whenNull.${field}`)),
    ...ACCOUNT_STATUSES.map((status) => msg(`bankAccount.status.${status}`)),
    ...ROLES.map((role) => msg(`role.${role}`)),
    ...AUDIT_SUBJECTS.flatMap((subject) => [msg(`auditEntry.added.${subject}`), msg(`auditEntry.changed.${subject}`)]),
    ...REMOVABLE_SUBJECTS.map((subject) => msg(`auditEntry.removed.${subject}`)),
  ];
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  // "Tax number" is left out, because the stored text has it as `taxNumber`.
  const isStored = (field: string) => labelOf(field, t).replaceAll(' ', '').toLowerCase() === field.toLowerCase();
  return [
    ...messages.map((message) => t(message)),
    ...LABELLED_FIELDS.filter((field) => !isStored(field)).map((field) => labelOf(field, t)),
    ...months.flatMap((month) => [
      monthName(month, t),
      formatsFor(localeForDates(t(msg('general.language')), locale)).day.format(Date.UTC(2000, month - 1)),
    ]),
    ...Object.values(LANGUAGE_NAMES),
    `1 ${currency}`,
    formatAmount({ amount: '1', currency }, locale),
  ];
}
