import { toTimestamp } from '../../calendar';
import { actingName } from '../../people/deputies';
import type { OrderView } from '../../schemas/orders';
import type { Signatures } from '../../schemas/request-views';
import { assign } from '../assignment';
import { supplierOf } from '../comparison';
import { daysLate, deliveredOn, deliveryDueOn, isNotOrderedYet, orderOf } from '../order';
import { buttons } from '../permission';
import { selectedOffer } from '../purchase';
import { amountToSign, awaitingSecond, needsTwoSignatures } from '../signatures';
import type { Situation } from '../situation';
import { asRecorded } from '../standing-in';
import { openTasks } from '../tasks';
import { ORDER_ACTIONS } from '../vocabulary';

export function signaturesView({ purchase, facts }: Situation): Signatures | null {
  const amount = amountToSign(purchase, facts);
  if (!amount || !needsTwoSignatures(amount, facts)) return null;
  const first = awaitingSecond(purchase, amount, facts);
  const signing = openTasks(purchase, facts).filter((task) => task.amount);
  return {
    signed: first ? [{ ...first.by, at: toTimestamp(first.at) }] : [],
    canSign: assign(signing, facts).flatMap((assignment) => asRecorded(assignment, facts).map(actingName)),
  };
}

export function orderView(situation: Situation): OrderView | null {
  const { purchase, facts } = situation;
  const dueOn = deliveryDueOn(purchase);
  if (dueOn === null) return null;
  const missedDates = [...purchase.missedDates];
  return {
    ...orderOf(purchase, facts),
    supplierEmail: supplierOf(selectedOffer(purchase), facts).email,
    notOrderedYet: isNotOrderedYet(purchase),
    dueOn,
    daysLate: daysLate({ dueOn, deliveredOn: deliveredOn(purchase), missedDates }, facts.today),
    missedDates,
    actions: buttons(ORDER_ACTIONS, situation),
  };
}
