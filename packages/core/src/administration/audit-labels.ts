import { role as ROLE_NAMES } from '@countersign/messages/en/shared';
import { formatAmount, formatNumber } from '../money/format';
import { ROLES } from '../people/person';
import type { AuditEntry } from './company-schemas';

// The console shows the audit log in these words, and the server searches the same words.

export const AUDIT_SUBJECT_NAMES: Record<AuditEntry['subject'], { one: string; many: string }> = {
  user: { one: 'User', many: 'Users' },
  supplier: { one: 'Supplier', many: 'Suppliers' },
  cost_centre: { one: 'Cost centre', many: 'Cost centres' },
  exchange_rate: { one: 'Exchange rate', many: 'Exchange rates' },
  delegation: { one: 'Deputy', many: 'Deputies' },
  api_key: { one: 'API key', many: 'API keys' },
  webhook: { one: 'Webhook', many: 'Webhooks' },
  company: { one: 'Company', many: 'Settings' },
};

type Values = Record<string, unknown>;

export interface AuditReader {
  locale: string;
  /** The company's. */
  currency: string;
}

/** Kept with a new record, but set by nobody. */
const AUTOMATIC_FIELDS = ['authSubject', 'avgScore', 'evaluationCount'];

/** Any other field is called what it is named: `taxNumber` is "Tax number". */
const LABELS: Record<string, string> = {
  email: 'E-mail address',
  active: 'Status',
  logoId: 'Logo',
  invoiceTolerancePercent: 'Invoice tolerance',
  financialYearStartMonth: 'Financial year starts in',
  secondApprovalAbove: 'Second signature above',
  warnAbove: 'Routine purchases up to',
  escalateTo: 'Stalled decisions go to',
  codeSignIn: 'Sign-in by code',
  startsOn: 'First day',
  endsOn: 'Last day',
};

/** The fields in which no value means something other than none. */
export const AUDIT_NULL_MEANINGS: Record<string, string> = {
  approvalLimit: 'Unlimited',
  secondApprovalAbove: 'Never',
  escalateTo: 'The administrators',
};

/** A word that is written anywhere else in this file cannot be searched for. */
const WORDS = {
  server: 'The server',
  yes: 'Yes',
  no: 'No',
  none: 'None',
  active: 'Active',
  deactivated: 'Deactivated',
  picture: 'Picture',
  session: 'session',
  sessions: 'sessions',
  signedOut: 'Signed out everywhere',
  added: 'added',
  changed: 'changed',
  ended: 'ended',
  removed: 'removed',
  revoked: 'revoked',
};

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const formats = new Map<string, { day: Intl.DateTimeFormat; rate: Intl.NumberFormat }>();

function formatsFor(locale: string) {
  const known = formats.get(locale) ?? {
    day: new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
    rate: new Intl.NumberFormat(locale, { maximumFractionDigits: 12 }),
  };
  formats.set(locale, known);
  return known;
}

const labelOf = (field: string) =>
  LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

function asText(value: unknown): string {
  if (typeof value === 'boolean') return value ? WORDS.yes : WORDS.no;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function inWords(field: string, values: Values, subjectId: string, { locale, currency }: AuditReader) {
  const value = values[field];
  if (value === null) return AUDIT_NULL_MEANINGS[field];
  if (value === undefined || value === '') return undefined;
  const text = asText(value);

  switch (field) {
    case 'roles':
      return ROLES.filter((role) => Array.isArray(value) && value.includes(role))
        .map((role) => ROLE_NAMES[role])
        .join(', ');
    case 'active':
      return value === true ? WORDS.active : WORDS.deactivated;
    case 'approvalLimit':
      return formatAmount(
        { amount: text, currency: typeof values.currency === 'string' ? values.currency : currency },
        locale,
      );
    case 'rate':
      return `1 ${currency} = ${formatsFor(locale).rate.format(Number(text))} ${subjectId}`;
    case 'startsOn':
    case 'endsOn':
      return formatsFor(locale).day.format(Date.parse(text));
    case 'budget':
    case 'secondApprovalAbove':
    case 'warnAbove':
      return formatAmount({ amount: text, currency }, locale);
    case 'invoiceTolerancePercent':
      return `${formatNumber(text, locale)}%`;
    case 'financialYearStartMonth':
      return MONTHS[Number(value) - 1];
    case 'logoId':
      return `${WORDS.picture} ${text.slice(0, 6)}`;
    case 'sessions':
      return value !== 0 ? `${text} ${value === 1 ? WORDS.session : WORDS.sessions}` : WORDS.signedOut;
    default:
      return text.replaceAll('\n', ', ');
  }
}

export const auditActorName = ({ actor }: Pick<AuditEntry, 'actor'>) => actor?.name ?? WORDS.server;

function whatHappened({ subject, before, after }: AuditEntry): string {
  if (!before) return WORDS.added;
  if (subject === 'delegation') return WORDS.ended;
  if ((subject === 'webhook' && after.active === false) || after.rate === null) return WORDS.removed;
  return subject === 'api_key' && after.active === false ? WORDS.revoked : WORDS.changed;
}

/** "Supplier added". */
export const auditEventName = (entry: AuditEntry) => `${AUDIT_SUBJECT_NAMES[entry.subject].one} ${whatHappened(entry)}`;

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
  return Object.keys(after).flatMap((field): ChangeInWords[] => {
    if (before?.[field] === after[field]) return [];
    const [label, now] = [labelOf(field), inWords(field, after, subjectId, reader)];
    if (before)
      return [{ field, label, was: inWords(field, before, subjectId, reader) ?? WORDS.none, now: now ?? WORDS.none }];
    const goesWithoutSaying = AUTOMATIC_FIELDS.includes(field) || field === 'name' || now === WORDS.active;
    return now === undefined || goesWithoutSaying ? [] : [{ field, label, now }];
  });
}

/** All the text that the wording can add to what an entry itself holds. */
export function auditVocabulary({ locale, currency }: AuditReader): string[] {
  return [
    ...[WORDS, LABELS, AUDIT_NULL_MEANINGS, ROLE_NAMES].flatMap((words) => Object.values(words)),
    ...Object.values(AUDIT_SUBJECT_NAMES).map(({ one }) => one),
    ...MONTHS.flatMap((name, month) => [name, formatsFor(locale).day.format(Date.UTC(2000, month))]),
    `1 ${currency}`,
    formatAmount({ amount: '1', currency }, locale),
  ];
}
