import { ROLE_NAMES, ROLES, type AuditEntry } from '@countersign/core';
import {
  mdiAccountOutline,
  mdiAccountSwitchOutline,
  mdiCogOutline,
  mdiKeyOutline,
  mdiStoreOutline,
  mdiSwapHorizontal,
  mdiWalletOutline,
  mdiWebhook,
} from '@mdi/js';
import { MONTH_OPTIONS } from '../company/options';
import { bothWays } from '../rates/wording';
import { formatCount, formatDay, formatDecimal, formatMoney } from '../ui/format';

export const SUBJECTS: Record<AuditEntry['subject'], { one: string; many: string; icon: string }> = {
  user: { one: 'User', many: 'Users', icon: mdiAccountOutline },
  supplier: { one: 'Supplier', many: 'Suppliers', icon: mdiStoreOutline },
  cost_centre: { one: 'Cost centre', many: 'Cost centres', icon: mdiWalletOutline },
  exchange_rate: { one: 'Exchange rate', many: 'Exchange rates', icon: mdiSwapHorizontal },
  delegation: { one: 'Deputy', many: 'Deputies', icon: mdiAccountSwitchOutline },
  api_key: { one: 'API key', many: 'API keys', icon: mdiKeyOutline },
  webhook: { one: 'Webhook', many: 'Webhooks', icon: mdiWebhook },
  company: { one: 'Company', many: 'Settings', icon: mdiCogOutline },
};

type Values = AuditEntry['after'];

/** Kept with a new record, but set by nobody. */
const UNSPOKEN = ['authSubject', 'avgScore', 'evaluationCount'];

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

/** Where no value means something other than none. */
const WHEN_NULL: Record<string, string> = {
  approvalLimit: 'Unlimited',
  secondApprovalAbove: 'Never',
  escalateTo: 'The administrators',
};

const labelOf = (field: string) =>
  LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

function plainly(value: Values[string]): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function inWords(field: string, values: Values, subjectId: string, ownCurrency: string): string | undefined {
  const value = values[field];
  if (value === null) return WHEN_NULL[field];
  if (value === undefined || value === '') return undefined;
  const text = plainly(value);

  switch (field) {
    case 'roles':
      return ROLES.filter((role) => Array.isArray(value) && value.includes(role))
        .map((role) => ROLE_NAMES[role])
        .join(', ');
    case 'active':
      return value ? 'Active' : 'Deactivated';
    case 'approvalLimit':
      return formatMoney({
        amount: text,
        currency: typeof values.currency === 'string' ? values.currency : ownCurrency,
      });
    case 'rate':
      return bothWays(ownCurrency, { currency: subjectId, rate: text }).forth;
    case 'startsOn':
    case 'endsOn':
      return formatDay(text);
    case 'budget':
    case 'secondApprovalAbove':
    case 'warnAbove':
      return formatMoney({ amount: text, currency: ownCurrency });
    case 'invoiceTolerancePercent':
      return `${formatDecimal(text)}%`;
    case 'financialYearStartMonth':
      return MONTH_OPTIONS.find((month) => month.value === value)?.label;
    case 'logoId':
      return `Picture ${text.slice(0, 6)}`;
    case 'sessions':
      return value ? formatCount(Number(value), 'session') : 'Signed out everywhere';
    default:
      return text.replaceAll('\n', ', ');
  }
}

export function whatHappened({ subject, before, after }: AuditEntry): string {
  if (!before) return 'added';
  if (subject === 'delegation') return 'ended';
  if (subject === 'webhook' && after.active === false) return 'removed';
  return subject === 'api_key' && after.active === false ? 'revoked' : 'changed';
}

export interface ChangeInWords {
  label: string;
  /** Left out for a new record. */
  was?: string;
  now: string;
}

export function changesOf({ subjectId, before, after }: AuditEntry, ownCurrency: string): ChangeInWords[] {
  return Object.keys(after).flatMap((field): ChangeInWords[] => {
    const [label, now] = [labelOf(field), inWords(field, after, subjectId, ownCurrency)];
    if (before?.[field] === after[field]) return [];
    if (before) return [{ label, was: inWords(field, before, subjectId, ownCurrency) ?? 'None', now: now ?? 'None' }];
    const goesWithoutSaying = UNSPOKEN.includes(field) || field === 'name' || now === 'Active';
    return now === undefined || goesWithoutSaying ? [] : [{ label, now }];
  });
}
