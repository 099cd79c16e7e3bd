import { written } from './amounts';
import { isGiven, randomComment } from './approval-moves';
import { balance, byShareReceived, invoiced, received, selection, sign, signedFor, standing } from './oracle';

/** Nearly always today or earlier. */
const dayPassed = ({ today }, dice) => today + (dice.chance(8) ? 1 : dice.pick([0, -1]));

/** An action whose only input is its reason. */
const explained = (method, effect) => (scene, dice) => {
  const comment = randomComment(dice);
  const call = scene.item ? [method, scene.item.id, { comment }] : [method, { comment }];
  return { valid: isGiven(comment), call, apply: () => effect(scene) };
};
const voiding = (method) => explained(method, ({ item }) => (item.voided = true));

const ordering =
  (method) =>
  ({ company, request }, dice) => {
    // Long past, so that it is never the date that the order already has.
    const day = dice.chance(10) ? -30 : company.today + dice.below(5);
    return {
      valid: day >= company.today,
      call: [method, { deliverBy: company.date(day) }],
      apply: () => (request.ordered ||= method === 'markOrdered'),
    };
  };

function recordDelivery({ company, request }, dice) {
  const missing = request.lines.map(({ quantity }, index) => Math.max(0, quantity - received(request, index)));
  const quantities = missing.map((rest) => dice.pick([rest, rest, dice.below(rest + 1), 0, rest + 1]));
  const [status, day] = [dice.pick(['partial', 'complete']), dayPassed(company, dice)];
  const comment = randomComment(dice);
  const surplus = quantities.some((quantity, index) => quantity > missing[index]);
  const short = status === 'complete' && quantities.some((quantity, index) => quantity < missing[index]);
  const empty = status === 'partial' && quantities.every((quantity) => quantity === 0);
  const lines = request.lines.map(({ id }, index) => ({ lineId: id, receivedQty: quantities[index] }));
  return {
    valid: day <= company.today && !empty && (isGiven(comment) || !(surplus || short)),
    call: ['recordDelivery', { deliveredOn: company.date(day), noteNumber: 'DN-1', status, lines, comment }],
    apply({ deliveries }) {
      request.deliveries.push({ id: deliveries.at(-1).id, quantities, voided: false });
      if (status === 'partial') return;
      // A line that was estimated at 0 weighs nothing in the share received.
      if (request.lines.some(({ price }, index) => price > 0 && quantities[index] < missing[index]))
        request.signature = undefined;
      Object.assign(request, { stage: 'finance', acceptedTotal: byShareReceived(request, request.acceptedTotal) });
    },
  };
}

function book(request, list, entry) {
  request[list].push({ ...entry, voided: false });
  if (request.stage === 'finance' && balance(request) === 0) request.stage = 'evaluation';
}

function recordInvoice({ company, request }, dice) {
  const { supplier, currency = 'EUR' } = selection(request) ?? {};
  const room = supplier ? signedFor(company, request) - invoiced(request) : 100;
  const minor = dice.pick([room, room, room + 1, room + 90_000, 20_000, 20_000, -5000, -5000, -invoiced(request) - 1]);
  const [number, sharedInvoice] = [dice.below(25), dice.chance(30)];
  const alreadyOn = company.requests.filter(
    (other) =>
      standing(other.invoices).some((invoice) => invoice.number === number) && selection(other).supplier === supplier,
  );
  const isNew = alreadyOn.length === 0 || (sharedInvoice && !alreadyOn.includes(request));
  const bill = { invoiceNumber: dice.pick(['RE ', 're']) + number, invoiceAmount: written(minor, currency) };
  return {
    malformed: minor === 0,
    valid: invoiced(request) + minor >= 0 && isNew,
    call: ['recordInvoice', { ...bill, dueDate: company.date(dice.below(30)), sharedInvoice }],
    apply: ({ finance }) => book(request, 'invoices', { id: finance.invoices.at(-1).id, minor, number }),
  };
}

function recordPayment({ company, request }, dice) {
  const due = balance(request);
  const minor = dice.pick([due, due, due, due, Math.trunc(due / 2), due + 1, due - 1, -due]);
  const day = dayPassed(company, dice);
  const amount = written(minor, selection(request)?.currency ?? 'EUR');
  return {
    malformed: minor === 0,
    valid: day <= company.today && minor * due > 0 && Math.abs(minor) <= Math.abs(due),
    call: ['recordPayment', { paidOn: company.date(day), amount, reference: 'Transfer' }],
    apply: ({ finance }) => book(request, 'payments', { id: finance.payments.at(-1).id, minor }),
  };
}

function evaluate({ request }, dice) {
  const price = dice.below(6);
  return {
    malformed: price === 0,
    valid: true,
    call: ['evaluate', { quality: 5, timeliness: 4, price, communication: 1 }],
    apply: () => Object.assign(request, { stage: 'done', status: 'closed' }),
  };
}

const acceptOverrun = explained('acceptOverrun', (scene) => {
  if (sign(scene, invoiced(scene.request))) scene.request.acceptedTotal = invoiced(scene.request);
});
const closeFinance = explained('closeFinance', ({ request }) => (request.stage = 'evaluation'));

export const FULFILMENT_MOVES = [
  { name: 'mark_ordered', weight: 5, attempt: ordering('markOrdered') },
  { name: 'update_order', weight: 3, attempt: ordering('updateOrder') },
  { name: 'record_delivery', weight: 25, attempt: recordDelivery },
  { name: 'void_delivery', weight: 20, on: 'deliveries', attempt: voiding('voidDelivery') },
  { name: 'record_invoice', weight: 14, attempt: recordInvoice },
  { name: 'void_invoice', weight: 4, on: 'invoices', attempt: voiding('voidInvoice') },
  { name: 'accept_overrun', weight: 25, attempt: acceptOverrun },
  { name: 'record_payment', weight: 35, attempt: recordPayment },
  { name: 'void_payment', weight: 6, on: 'payments', attempt: voiding('voidPayment') },
  { name: 'close_finance', weight: 7, attempt: closeFinance },
  { name: 'evaluate', weight: 15, attempt: evaluate },
];
