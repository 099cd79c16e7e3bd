import Big from 'big.js';
import type { Day } from '../calendar';
import { notVoided } from '../model/entry';
import type { Purchase } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import { toAmount } from '../money/money';
import { daysLate, deliveredOn, deliveryDueOn } from '../orders/late-delivery';
import { lineProgress } from '../orders/line-progress';
import { DELIVERY_PROBLEMS, type WaitingEvaluation } from './schemas';

export function waitingEvaluation(purchase: Purchase, today: Day): WaitingEvaluation {
  const { id, number, title, version, missedDates, returns } = purchase;
  const found = {
    late: daysLate({ dueOn: deliveryDueOn(purchase), deliveredOn: deliveredOn(purchase), missedDates }, today) > 0,
    short: lineProgress(purchase).some((line) => new Big(line.receivedQty).plus(line.returnedQty).lt(line.orderedQty)),
    returned: notVoided(returns).length > 0,
  };
  const problems = DELIVERY_PROBLEMS.filter((problem) => found[problem]);
  return { id, number, title, version, total: toAmount(totalOf(purchase)), problems };
}

/** Those of a supplier's other purchases that one's scores probably suit. A purchase with a problem needs its own. */
export function ratedAlike(requestId: string, waiting: readonly WaitingEvaluation[]): WaitingEvaluation[] {
  const uneventful = waiting.filter(({ problems }) => problems.length === 0);
  return uneventful.some(({ id }) => id === requestId) ? uneventful.filter(({ id }) => id !== requestId) : [];
}
