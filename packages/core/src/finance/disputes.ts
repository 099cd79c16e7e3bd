import { msg } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import type { Guard, RuleData } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import type { Dispute } from '../model/dispute';
import type { Invoice } from '../model/finance-records';
import { requireComment } from '../model/input-checks';
import { itemOf, replacing, selectedOffer, type Purchase } from '../model/purchase';
import { toAmount } from '../money/money';
import { checkHoldsAny, type PersonWithRoles } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { supplierOf } from '../sourcing/compare-offers';
import { withLapsedDecisions } from './acceptances';
import { isSameNumber } from './duplicate-invoices';
import { unpaidInvoices } from './open-invoices';

export const CHECK_HOLD_AFTER_DAYS = 7;

/** From this day on a hold waits for finance, who release it or keep it. */
export const holdCheckDay = ({ heldOn }: Dispute): Day => addDays(heldOn, CHECK_HOLD_AFTER_DAYS);

const BRIEF_REASON_LENGTH = 80;

/** The start of a dispute's reason, for a sentence that must stay short. */
export function briefReason({ reason }: Dispute): string {
  const letters = Array.from(reason.replace(/\s+/g, ' '));
  return letters.slice(0, BRIEF_REASON_LENGTH).join('') + (letters.length > BRIEF_REASON_LENGTH ? '…' : '');
}

export const supplierDispute = (purchase: Purchase, data: RuleData) =>
  supplierOf(selectedOffer(purchase), data).dispute;

/** Whether finance holds one of these invoices, or all payments to their supplier. */
export function isDisputed(purchase: Purchase, data: RuleData, invoiceIds: readonly string[]): boolean {
  if (supplierDispute(purchase, data)) return invoiceIds.length > 0;
  return purchase.invoices.some(({ id, dispute }) => dispute && invoiceIds.includes(id));
}

/** Voiding a held invoice and entering it again must not release it. */
export function inheritedDispute({ invoices }: Purchase, number: string): Dispute | null {
  const earlier = invoices.findLast((invoice) => invoice.amount.minor > 0 && isSameNumber(invoice.number, number));
  return earlier?.voidedAt ? earlier.dispute : null;
}

export function checkHoldReason({ comment }: CommentInput): CheckResult {
  return requireComment(comment, msg('paying.sayWhyHeld'));
}

/** What is on hold can be held anew only once its check is due. */
export function checkCanBeHeld(dispute: Dispute | null, today: Day): CheckResult {
  if (!dispute || holdCheckDay(dispute) <= today) return undefined;
  return refuse('already_held', { message: msg('paying.alreadyHeld', { reason: briefReason(dispute) }) });
}

export const checkMayHoldSupplier = (person: PersonWithRoles) => checkHoldsAny(person, ['finance']);

const knownUnpaid = new WeakMap<Purchase, Set<string>>();

/** Each invoice's buttons ask this, so it is worked out once for a purchase. */
const isUnpaid: Guard = ({ purchase, itemId }) => {
  const ids = knownUnpaid.get(purchase) ?? new Set(unpaidInvoices(purchase).map(({ invoice }) => invoice.id));
  knownUnpaid.set(purchase, ids);
  return itemId && ids.has(itemId) ? undefined : refuse('invoice_not_open');
};

export const canBeHeld: Guard = (context) =>
  isUnpaid(context) ?? checkCanBeHeld(itemOf(context.purchase.invoices, context.itemId).dispute, context.data.today);

export const canBeReleased: Guard = (context) =>
  itemOf(context.purchase.invoices, context.itemId).dispute ? isUnpaid(context) : refuse('not_held');

function disputeResult(purchase: Purchase, invoice: Invoice, { comment }: CommentInput) {
  const { id: itemId, number: subject, amount, dispute } = invoice;
  return actionResult(
    { kind: dispute ? 'invoice_held' : 'invoice_released', itemId, subject, amount: toAmount(amount), comment },
    withLapsedDecisions(purchase, { invoices: replacing(purchase.invoices, invoice) }),
  );
}

export const holdInvoice: Effect<CommentInput> = ({ purchase, data, itemId }, input) => {
  const dispute = { reason: input.comment ?? '', heldOn: data.today };
  return checkHoldReason(input) ?? disputeResult(purchase, { ...itemOf(purchase.invoices, itemId), dispute }, input);
};

export const releaseInvoice: Effect<CommentInput> = ({ purchase, itemId }, input) =>
  disputeResult(purchase, { ...itemOf(purchase.invoices, itemId), dispute: null }, input);
