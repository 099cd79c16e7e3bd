import type { Day, Instant } from '../calendar';
import type { Money } from '../money/money';
import type { Role } from '../people/person';
import type { RequestAction, WorkingStage } from './vocabulary';

/** `ask_approver` stands for chasing a loss, which a credit note ends too. */
export type TaskAction = Extract<
  RequestAction,
  | 'edit'
  | 'pre_approve'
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
  | 'evaluate'
>;

/**
 * A way to move a purchase on, and who may take it. It names no limit, rate or role holder,
 * so it can be stored and still follow changes to those at once.
 */
export interface Task {
  action: TaskAction;
  stage: WorkingStage;
  role: Role | null;
  personId: string | null;
  department: string | null;
  excludedId: string | null;
  /** Those whose signature it has, while it needs a second. */
  signedBy: string[];
  /** Those who may not sign, because they recorded an invoice or proposed the change. */
  recordedBy: string[];
  /** What the person's limit must cover. */
  amount: Money | null;
  opensOn: Day | null;
  closesAfter: Day | null;
  /** When it came up, or will. */
  since: Instant;
}

/** Stands for a total of linked requests while this currency has no rate. No limit covers it. */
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
    one.signedBy.length === other.signedBy.length &&
    one.amount?.minor === other.amount?.minor
  );
}
