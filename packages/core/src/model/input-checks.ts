import { msg, type Message } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import { amountProblem, type Decimal } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { SupplierData } from './action-context';

export function requireComment(comment: string | null | undefined, message: Message): CheckResult {
  return comment ? undefined : refuse('comment_required', { path: 'comment', message });
}

export function checkNotPast(path: string, day: Day, today: Day): CheckResult {
  return day < today ? invalid(path, msg('field.datePassed')) : undefined;
}

export function checkNotFuture(path: string, day: Day, today: Day): CheckResult {
  return day > today ? invalid(path, msg('field.futureDate')) : undefined;
}

const BACKDATED_AFTER_DAYS = 60;

/** The days by which the date of a delivery, an invoice or a payment is judged. */
export interface EntryDays {
  submittedOn: Day;
  today: Day;
}

/** A date long before the request is nearly always a typing mistake, and would change a closed period's figures. */
export function isBackdated(day: Day, { submittedOn }: EntryDays): boolean {
  return daysBetween(day, submittedOn) > BACKDATED_AFTER_DAYS;
}

export function checkEntryDate(path: string, day: Day, days: EntryDays, confirmed = false): CheckResult {
  if (confirmed || !isBackdated(day, days)) return checkNotFuture(path, day, days.today);
  const message = msg('field.backdated', { days: daysBetween(day, days.submittedOn) });
  return refuse('date_too_early', { path, message });
}

export function checkAmount(path: string, amount: Decimal, currency: string): CheckResult {
  const problem = amountProblem(amount, currency);
  return problem ? invalid(path, problem) : undefined;
}

/** The tax is a part of the amount, so on a credit note it is negative too. */
export function checkRecoverableTax(tax: Decimal | null | undefined, amount: Decimal, currency: string): CheckResult {
  if (!tax) return undefined;
  const share = Number(tax) / Number(amount);
  if (share < 0 || share > 1) return invalid('recoverableTax', msg('field.taxOutOfRange'));
  return checkAmount('recoverableTax', tax, currency);
}

export function checkHasEmail({ name, email }: SupplierData, path?: string): CheckResult {
  if (email) return undefined;
  return refuse('no_supplier_email', { path, message: msg('sourcing.supplierHasNoEmail', { name }) });
}

export function checkLineIds(own: readonly { id: string }[], named: readonly { lineId: string }[]): CheckResult {
  const unused = new Set(own.map(({ id }) => id));
  const stray = named.findIndex(({ lineId }) => !unused.delete(lineId));
  return stray < 0 ? undefined : invalid(`lines.${stray}.lineId`, msg('receiving.unknownLine'));
}
