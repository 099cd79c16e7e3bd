import { toAmount } from '../../money/money';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { OrderInput } from '../../schemas/orders';
import { supplierOf } from '../comparison';
import { missedDatesAfterMoving, orderOf } from '../order';
import { selectedOffer, type Order } from '../purchase';
import { step, type Effect, type Guard, type Situation } from '../situation';
import type { TimelineKind } from '../vocabulary';
import { checkHasEmail, checkNotPast } from './checks';

const orderedFrom = ({ purchase, facts }: Situation) => supplierOf(selectedOffer(purchase), facts);

export const supplierHasEmail: Guard = (situation) => checkHasEmail(orderedFrom(situation));

export const notPlacedYet: Guard = ({ purchase }) => (purchase.order?.placedOn ? refuse('already_ordered') : undefined);

const checkAddress = ({ deliverTo }: Order): Verdict =>
  deliverTo ? undefined : invalid('deliverTo', 'Enter the address that the supplier should deliver to');

function confirmOrder(situation: Situation, input: OrderInput, kind: TimelineKind, placing: Partial<Order> = {}) {
  const { purchase, facts } = situation;
  const former = orderOf(purchase, facts);
  const {
    deliverTo = former.deliverTo,
    deliverBy = former.deliverBy,
    paymentTerms = former.paymentTerms,
    quoteReference = former.quoteReference,
  } = input;
  const order = { ...former, deliverTo, deliverBy, paymentTerms, quoteReference, ...placing };
  // No supplier is sent a new order for a day that has passed.
  const isNewDate = deliverBy !== former.deliverBy || (kind === 'order_sent' && !former.placedOn);
  const missedDates = missedDatesAfterMoving(purchase, deliverBy, facts.today);
  const amount = toAmount(selectedOffer(purchase).amount);
  return (
    (kind === 'order_sent' ? checkAddress(order) : undefined) ??
    (isNewDate ? checkNotPast('deliverBy', deliverBy, facts.today) : undefined) ??
    step({ kind, subject: orderedFrom(situation).name, amount, dueOn: deliverBy }, { order, missedDates })
  );
}

const placed = ({ purchase, facts }: Situation) => ({ placedOn: purchase.order?.placedOn ?? facts.today });

export const updateOrder: Effect<OrderInput> = (situation, input) => confirmOrder(situation, input, 'order_updated');

export const markOrdered: Effect<OrderInput> = (situation, input) =>
  confirmOrder(situation, input, 'order_placed', placed(situation));

/** It counts as mailed only once the mail server has taken it. */
export const sendOrder: Effect<OrderInput> = (situation, input) =>
  confirmOrder(situation, input, 'order_sent', { ...placed(situation), mailedTo: null });
