import type { Day } from '../../calendar';
import { amountProblem, type Decimal } from '../../money/money';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { SupplierFacts } from '../situation';

export function requireComment(comment: string | null | undefined, message: string): Verdict {
  return comment ? undefined : refuse('comment_required', { path: 'comment', message });
}

export function checkNotPast(path: string, day: Day, today: Day): Verdict {
  return day < today ? invalid(path, 'Choose today or a later date') : undefined;
}

export function checkNotFuture(path: string, day: Day, today: Day): Verdict {
  return day > today ? invalid(path, 'The date cannot be in the future') : undefined;
}

export function checkAmount(path: string, amount: Decimal, currency: string): Verdict {
  const problem = amountProblem(amount, currency);
  return problem ? invalid(path, problem) : undefined;
}

/** The tax is a part of the amount, so on a credit note it is negative too. */
export function checkRecoverableTax(tax: Decimal | null | undefined, amount: Decimal, currency: string): Verdict {
  if (!tax) return undefined;
  const share = Number(tax) / Number(amount);
  if (share < 0 || share > 1) return invalid('recoverableTax', 'The tax must be between 0 and the amount');
  return checkAmount('recoverableTax', tax, currency);
}

export function checkHasEmail({ name, email }: SupplierFacts, path?: string): Verdict {
  if (email) return undefined;
  return refuse('no_supplier_email', { path, message: `${name} has no e-mail address. An administrator can add one` });
}
