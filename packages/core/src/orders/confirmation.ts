import { fieldError, msg } from '@countersign/messages';
import * as z from 'zod';
import type { Day } from '../calendar';
import type { ActionContext, Guard } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change, type Effect } from '../model/action-result';
import { checkNotPast } from '../model/input-checks';
import type { Order } from '../model/order';
import { selectedOffer, type Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { refuse, type Refusal } from '../refusal';
import * as field from '../schemas/fields';
import { supplierOf } from '../sourcing/compare-offers';
import { typedText } from '../sourcing/quote-schemas';
import { isOrderAnswer } from './order-mail-outcome';
import { orderOf } from './order-state';
import { ConfirmationInput, type OrderAnswer } from './schemas';

export const awaitsConfirmation: Guard = ({ purchase: { order } }) => {
  if (!order?.placedOn) return refuse('wrong_stage', { message: msg('ordering.notPlaced') });
  return order.confirmedDeliveryOn ? refuse('wrong_stage', { message: msg('ordering.alreadyConfirmed') }) : undefined;
};

function recordAnswer(order: Order, answer: OrderAnswer, today: Day): ActionResult | Refusal {
  const about = order.sentRevision > 1 && { revision: order.sentRevision };
  if ('problem' in answer)
    return actionResult(
      { kind: 'supplier_objected', ...about, comment: answer.problem },
      { order: { ...order, confirmedDeliveryOn: null, supplierProblem: answer.problem } },
    );
  const { deliveryOn, comment } = answer;
  return (
    checkNotPast('deliveryOn', deliveryOn, today) ??
    actionResult(
      { kind: 'supplier_confirmed', ...about, dueOn: deliveryOn, comment },
      { order: { ...order, confirmedDeliveryOn: deliveryOn, supplierProblem: null } },
    )
  );
}

/** A buyer records a confirmation that came by phone or by mail. */
export const confirmOrder: Effect<ConfirmationInput> = ({ purchase, data }, input) =>
  recordAnswer(orderOf(purchase, data), input, data.today);

/** A supplier can answer a revision while the request is in Delivery and no later revision has been sent. */
export function canAnswerOrder({ stage, order }: Purchase, revision: number): boolean {
  return stage === 'delivery' && order !== null && revision >= order.sentRevision;
}

/**
 * Records the answer from the supplier's page. It changes neither the request's version nor the order's delivery date,
 * so a supplier cannot move its own deadline. The revision now counts as sent, since the answer proves that its mail
 * arrived.
 */
export function answerOrder(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  revision: number,
  answer: OrderAnswer,
): Change | Refusal {
  if (!canAnswerOrder(purchase, revision)) return refuse('not_found');
  const order = orderOf(purchase, data);
  const done = recordAnswer(
    { ...order, sentRevision: revision, placedOn: order.placedOn ?? data.today },
    answer,
    data.today,
  );
  return done.ok ? applyResult({ purchase, data, actor: supplierOf(selectedOffer(purchase), data) }, done) : done;
}

/** The fields of the supplier's page, as they were typed. The last two are those of its form for reporting a problem. */
export const TypedOrderAnswer = z.object({
  deliveryOn: typedText,
  comment: typedText,
  report: typedText,
  problem: typedText,
});
export type TypedOrderAnswer = z.infer<typeof TypedOrderAnswer>;

const ProblemReport = z.object({ problem: field.paragraph().min(1, fieldError('orderRevision.describeProblem')) });

export function readOrderAnswer(typed: TypedOrderAnswer): OrderAnswer {
  return typed.report || typed.problem ? ProblemReport.parse(typed) : ConfirmationInput.parse(typed);
}

/** The latest answer to a revision, if the supplier gave it. An answer that a buyer recorded is internal. */
export function ownOrderAnswer(purchase: Purchase, revision: number, timeline: readonly TimelineEntry[]) {
  const last = timeline.findLast((entry) => isOrderAnswer(entry) && (entry.revision ?? 1) === revision);
  return last?.actor.id === selectedOffer(purchase).supplierId ? last : undefined;
}

/** Detects a form that was sent twice, which a page without script cannot prevent. A repeat must notify nobody. */
export function isRepeatedOrderAnswer(last: TimelineEntry | undefined, answer: OrderAnswer): boolean {
  if ('problem' in answer) return last?.kind === 'supplier_objected' && last.comment === answer.problem;
  return last?.dueOn === answer.deliveryOn && (last.comment ?? '') === (answer.comment ?? '');
}
