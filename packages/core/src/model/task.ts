import type { Day, Instant } from '../calendar';
import type { Money } from '../money/money';
import type { Role } from '../people/person';
import type { WorkingStage } from './stages-and-statuses';
import type { ActionName } from './vocabulary';

/**
 * The actions that a task can ask for. `ask_approver` means resolving a loss, which a credit note can do as well.
 * `release_invoice` means checking a dispute, after which the invoice or its supplier may also be kept on hold.
 */
export type TaskAction = Extract<
  ActionName,
  | 'edit'
  | 'pre_approve'
  | 'approve_review'
  | 'add_offer'
  | 'select_offer'
  | 'final_approve'
  | 'approve_change'
  | 'record_delivery'
  | 'record_invoice'
  | 'accept_overrun'
  | 'release_early'
  | 'accept_loss'
  | 'ask_approver'
  | 'record_payment'
  | 'release_invoice'
  | 'close_finance'
  | 'evaluate'
>;

/**
 * An action that a purchase waits for, and who may take it. It holds no approval limits, exchange rates or lists of
 * role holders, so a stored task stays correct when those change.
 */
export interface Task {
  action: TaskAction;
  stage: WorkingStage;
  role: Role | null;
  personId: string | null;
  /** A review has a task for each of its reviewers. This says which belong together, and is null for the owner's. */
  ruleId: string | null;
  department: string | null;
  excludedId: string | null;
  /** While it needs a second signature: who gave the first, and whom they stood in for. */
  signedBy: string[];
  /** Those who may not decide, because they recorded an invoice, proposed the change or entered the request. */
  recordedBy: string[];
  /** What the person's limit must cover. */
  amount: Money | null;
  opensOn: Day | null;
  closesAfter: Day | null;
  /** When the wait started. It is in the future for a task that opens later. */
  since: Instant;
}

/** A placeholder for a total that cannot be calculated, because this currency has no rate. It is above every limit. */
export const unknownAmount = (currency: string): Money => ({ minor: Number.MAX_SAFE_INTEGER, currency });

/** The task's amount, if it can be shown. */
export const knownAmount = ({ amount }: Task) => (amount?.minor === Number.MAX_SAFE_INTEGER ? null : amount);

export function isDue({ opensOn, closesAfter }: Task, today: Day): boolean {
  return (opensOn ?? today) <= today && today <= (closesAfter ?? today);
}

/** A second signature is new work, and so is a signature for another amount. */
export function isSameWork(one: Task, other: Task): boolean {
  return (
    one.action === other.action &&
    one.ruleId === other.ruleId &&
    one.signedBy.length === other.signedBy.length &&
    one.amount?.minor === other.amount?.minor
  );
}
