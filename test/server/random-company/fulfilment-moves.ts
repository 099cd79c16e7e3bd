import { isGiven, randomComment } from './approval-moves';
import { delivered, goodsOf, here, isDeliveryOpen, missing, notVoided } from './goods';
import { endAcceptances, paid, valueReceived } from './money';

/** Nearly always today or earlier. */
export const dayPassed = ({ today }, dice) => today + (dice.chance(8) ? 1 : dice.pick([0, -1]));

/** An action that needs a reason. */
export const explained = (method, effect, fields) => (scene, dice) => {
  const comment = randomComment(dice);
  const call = scene.item ? [method, scene.item.id, { comment }] : [method, { ...fields, comment }];
  return { valid: isGiven(comment), call, apply: () => effect(scene) };
};

const ordering =
  (method) =>
  ({ company, request }, dice) => {
    // Long past, so that it is never the date that the order already has.
    const day = dice.chance(10) ? -30 : company.today + dice.below(5);
    return {
      valid: day >= company.today,
      call: [method, { deliverBy: company.date(day) }],
      apply() {
        request.unsent ||= request.ordered && day !== request.deliverBy;
        request.deliverBy = day;
        if (method === 'markOrdered') Object.assign(request, { ordered: true, unsent: false, confirmed: false });
      },
    };
  };

function confirmOrder({ company, request }, dice) {
  const day = company.today + dice.pick([-1, 0, 3, 9]);
  const call = ['confirmOrder', { deliveryOn: company.date(day) }];
  return { valid: day >= company.today, call, apply: () => (request.confirmed = true) };
}

/** What arrives replaces the oldest return first. */
function takeAsReplacements({ returns }, quantities) {
  const left = [...quantities];
  for (const entry of notVoided(returns))
    entry.awaited = entry.awaited.map((count, line) => {
      const taken = Math.min(count, left[line]);
      left[line] -= taken;
      return count - taken;
    });
}

function hasMoreThanWhenCompleted(request) {
  const { whenCompleted, ended } = request;
  return whenCompleted ? valueReceived(request) > goodsOf(request, here(request, whenCompleted)).value : ended;
}

function recordDelivery({ company, request }, dice) {
  const rests = missing(request);
  const some = rests.map((rest) => dice.pick([rest, dice.below(rest + 1), dice.below(rest + 1), 0, rest + 1]));
  // A supplier who has been paid often sends nothing, so that there are losses.
  const quantities = dice.pick([some, some, paid(request) > 0 ? rests.map(() => 0) : rests]);
  const [status, day] = [dice.pick(['partial', 'complete']), dayPassed(company, dice)];
  const comment = randomComment(dice);
  const surplus = quantities.some((quantity, index) => quantity > rests[index]);
  const leavesRest = quantities.some((quantity, index) => quantity < rests[index]);
  const short = status === 'complete' && leavesRest;
  const empty = status === 'partial' && quantities.every((quantity) => quantity === 0);
  const lines = request.lines.map(({ id }, index) => ({ lineId: id, receivedQty: quantities[index] }));
  return {
    valid: day <= company.today && !empty && (isGiven(comment) || !(surplus || short)),
    call: ['recordDelivery', { deliveredOn: company.date(day), noteNumber: 'DN-1', status, lines, comment }],
    apply({ deliveries }) {
      request.deliveries.push({ id: deliveries.at(-1).id, quantities, status });
      if (isDeliveryOpen(request) && hasMoreThanWhenCompleted(request)) request.noMoreInvoices = false;
      takeAsReplacements(request, status === 'complete' ? rests.map(() => Infinity) : quantities);
      if (status === 'complete') request.whenCompleted = delivered(request);
      if (status === 'complete' && request.stage === 'delivery') request.stage = 'finance';
      const isWholeAgain = !leavesRest && notVoided(request.deliveries).some((each) => each.status === 'complete');
      if (status === 'complete' || isWholeAgain) request.reopened = false;
      if (!short) return;
      request.signatures = {};
      endAcceptances(request, () => true);
    },
  };
}

const voidDelivery = explained('voidDelivery', ({ request, item }) => {
  item.voided = true;
  request.reopened = request.stage !== 'delivery';
});

function evaluate({ request }, dice) {
  const price = dice.below(6);
  return {
    malformed: price === 0,
    valid: true,
    call: ['evaluate', { quality: 5, timeliness: 4, price, communication: 1 }],
    apply: () => Object.assign(request, { stage: 'done', status: 'closed' }),
  };
}

export const FULFILMENT_MOVES = [
  { name: 'mark_ordered', weight: 4, attempt: ordering('markOrdered') },
  { name: 'update_order', weight: 2, attempt: ordering('updateOrder') },
  { name: 'confirm_order', weight: 2, attempt: confirmOrder },
  { name: 'record_delivery', weight: 25, attempt: recordDelivery },
  { name: 'void_delivery', weight: 4, on: 'deliveries', attempt: voidDelivery },
  { name: 'evaluate', weight: 15, attempt: evaluate },
];
