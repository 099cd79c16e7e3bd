import { daysBetween, type Day } from '../calendar';
import { amountProblem, type Decimal } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { SupplierData } from './action-context';

export function requireComment(comment: string | null | undefined, message: string): CheckResult {
  return comment ? undefined : refuse('comment_required', { path: 'comment', message });
}

export function checkNotPast(path: string, day: Day, today: Day): CheckResult {
  return day < today ? invalid(path, 'Choose today or a later date') : undefined;
}

export function checkNotFuture(path: string, day: Day, today: Day): CheckResult {
  return day > today ? invalid(path, 'The date cannot be in the future') : undefined;
}

const BACKDATED_AFTER_DAYS = 60;

/** The days by which the date of a delivery, an invoice or a payment is judged. */
export interface EntryDays {
  submittedOn: Day;
  today: Day;
}

/** Such a date is nearly always a slip, such as last year's January, and would change a period that is closed. */
export function isBackdated(day: Day, { submittedOn }: EntryDays): boolean {
  return daysBetween(day, submittedOn) > BACKDATED_AFTER_DAYS;
}

export function checkEntryDate(path: string, day: Day, days: EntryDays, confirmed = false): CheckResult {
  if (confirmed || !isBackdated(day, days)) return checkNotFuture(path, day, days.today);
  const message = `This date is ${daysBetween(day, days.submittedOn)} days before the request. Correct it, or confirm that it is right`;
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
  if (share < 0 || share > 1) return invalid('recoverableTax', 'The tax must be between 0 and the amount');
  return checkAmount('recoverableTax', tax, currency);
}

export function checkHasEmail({ name, email }: SupplierData, path?: string): CheckResult {
  if (email) return undefined;
  return refuse('no_supplier_email', { path, message: `${name} has no e-mail address. An administrator can add one` });
}
