import { written } from './amounts';
import { isGiven, randomComment } from './approval-moves';
import { explained } from './fulfilment-moves';
import {
  awaitsGoods,
  here,
  isAny,
  stillNeeded,
  order,
  ordered,
  selection,
  shareOf,
  signedOrder,
  total,
  valueUnder,
} from './goods';
import { endAcceptances, invoiced, paid } from './money';
import { isBelowReceived, sign } from './oracle';
import { isOpen, newRequest } from './requests';

/** Records the next of the requests that the server says it has started. */
async function startLinked({ company, request }, { id }, lines, offers) {
  const detail = await company.admin.requests.get(id);
  const withIds = (items, shown) => items.map((item, index) => ({ ...item, id: shown[index].id }));
  const { owner, department, currency, urgent, group, category, preApproval, approvals } = request;
  return newRequest(company, {
    id,
    owner,
    department,
    currency,
    urgent,
    group,
    category,
    preApproval,
    approvals,
    reviews: new Map(request.reviews),
    stage: 'offer',
    status: 'pending',
    reachedOffer: true,
    routedTo: new Set(request.routedTo),
    askedToReview: new Set(request.askedToReview),
    lines: withIds(lines, detail.lines),
    offers: withIds(offers, detail.offers),
  });
}

/** The offer for each group of lines. Their totals add up to its own. */
function divide(offer, groups) {
  const priced = groups.map((group) => offer.lines?.filter(({ id }) => group.some((line) => line.id === id)) ?? []);
  const cost = (some) => total(some.flat().map(({ quantity, price }) => quantity * price));
  const upTo = (count) => shareOf(offer.minor, cost(priced.slice(0, count)) / cost(priced));
  return priced.map((lines, index) => ({ ...offer, lines, minor: upTo(index + 1) - upTo(index) }));
}

function split(scene, dice) {
  const { request } = scene;
  const places = request.lines.map((_, line) => (line === 0 ? Number(dice.chance(8)) : 1 + dice.below(2)));
  if (dice.chance(50)) places.reverse();
  const [staying, ...others] = [0, 1, 2].map((place) => request.lines.filter((_, line) => places[line] === place));
  const parts = others.filter((lines) => lines.length > 0);
  return {
    malformed: parts.length === 0,
    valid: staying.length > 0,
    call: ['split', { parts: parts.map((lines) => ({ lineIds: lines.map(({ id }) => id) })) }],
    async apply({ timeline }) {
      const divided = request.offers.map((offer) => divide(offer, [staying, ...parts]));
      for (const [index, lines] of parts.entries()) {
        const offers = divided.map((shares) => shares[index + 1]).filter((offer) => offer.minor > 0 && isOpen(offer));
        await startLinked(scene, timeline.at(-1).requests[index], lines, offers);
      }
      request.lines = staying;
      request.offers = request.offers.map((offer, index) =>
        divided[index][0].minor > 0 ? divided[index][0] : { ...offer, status: 'declined', lines: offer.lines && [] },
      );
      for (const invitation of request.invitations) invitation.ended = true;
    },
  };
}

function applyChange(request, change) {
  const ordersMore = change.lines.some(
    ({ quantity }, line) => quantity > Math.max(ordered(request)[line], here(request)[line]),
  );
  if (ordersMore) Object.assign(request, { reopened: request.stage !== 'delivery', noMoreInvoices: false });
  endAcceptances(request, () => true);
  for (const acceptance of request.acceptances) acceptance.share *= order(request).minor / change.minor;
  request.changes.push(change);
  Object.assign(request, { change: undefined, signatures: {}, unsent: request.ordered });
}

function randomLine({ quantity, price }, kept, dice) {
  if (dice.chance(50)) return { quantity, price };
  if (dice.chance(15))
    return dice.pick([
      { quantity: quantity + 1, price },
      { quantity, price: (price ?? 30) + 1 },
    ]);
  if (price && dice.chance(50)) return { quantity, price: dice.pick([0, dice.below(price)]) };
  return { quantity: dice.pick([kept, dice.below(quantity + 1)]), price };
}

function changeOrder({ company, person, request }, dice) {
  const before = order(request);
  const lines = before.lines.map((line, index) => randomLine(line, here(request)[index], dice));
  const quantities = lines.map(({ quantity }) => quantity);
  const costUnder = (terms) => valueUnder(terms, request, quantities).value;
  const cost = costUnder(before) || 50_000;
  const wantsRise = ['a change is reviewed', 'change_first_signed'].some((name) => !company.reached.has(name));
  const minor =
    wantsRise && before.minor && dice.chance(60)
      ? 2 * before.minor
      : dice.pick([cost, cost, cost + 1, Math.ceil(cost / 2), before.minor ?? cost, cost + 30_000]);
  const comment = randomComment(dice);

  const rises = (old, now) =>
    now.some(({ quantity, price }, line) => quantity > old[line].quantity || price > (old[line].price ?? -1));
  const differs = minor !== before.minor || rises(before.lines, lines) || rises(lines, before.lines);
  const signed = [before, signedOrder(request)].some((old) => rises(old.lines, lines) || minor > costUnder(old));
  const body = {
    amount: written(minor, selection(request)?.currency ?? 'EUR'),
    lines: lines.map(({ quantity, price }, line) => ({ lineId: request.lines[line].id, quantity, unitPrice: price })),
    comment,
  };
  return {
    valid: isGiven(comment) && differs && isAny(quantities) && !isBelowReceived(request, lines),
    call: ['changeOrder', body],
    apply() {
      request.change = { minor, lines, signed, by: person };
      if (!signed) applyChange(request, request.change);
    },
  };
}

const approveChange = (scene) => ({
  valid: true,
  call: ['decideChange', { outcome: 'approved' }],
  apply() {
    const { change } = scene.request;
    if (sign(scene, { kind: 'change', minor: change.minor })) applyChange(scene.request, change);
  },
});

export function dropChange({ request }) {
  request.change = undefined;
  request.signatures.change = undefined;
}

const withdrawChange = (scene) => ({ valid: true, call: ['withdrawChange', {}], apply: () => dropChange(scene) });

const endOrder = explained('endOrder', ({ request }) => {
  endAcceptances(request, () => true);
  for (const entry of request.returns) entry.awaited.fill(0);
  Object.assign(request, { ended: true, reopened: false, change: undefined, signatures: {} });
  if (request.stage === 'delivery') request.stage = 'finance';
  if (isAny(here(request)) || invoiced(request) > 0 || paid(request) > 0) return;
  request.noMoreInvoices = true;
  if (request.stage === 'finance') request.stage = 'evaluation';
});

const reorder = (scene) => ({
  valid: true,
  call: ['reorder', {}],
  apply({ order: { reorderId } }) {
    const { request } = scene;
    const lines = stillNeeded(request).flatMap((quantity, line) =>
      quantity > 0 ? { ...request.lines[line], quantity } : [],
    );
    request.reordered = true;
    return startLinked(scene, { id: reorderId }, lines, []);
  },
});

function returnGoods({ company, request }, dice) {
  const kept = here(request);
  const quantities = kept.map((count) => (dice.chance(5) ? count + 1 : dice.pick([count, dice.below(count + 1)])));
  const [day, replacement, comment] = [
    company.today + Number(dice.chance(5)),
    dice.chance(request.stage === 'delivery' ? 50 : 70),
    randomComment(dice),
  ];
  const lines = request.lines.map(({ id }, line) => ({ lineId: id, quantity: quantities[line] }));
  return {
    valid:
      day <= company.today &&
      isGiven(comment) &&
      isAny(quantities) &&
      quantities.every((count, line) => count <= kept[line]),
    call: ['returnGoods', { returnedOn: company.date(day), lines, replacement, comment }],
    apply({ returns }) {
      request.reopened &&= awaitsGoods(request);
      const awaited = quantities.map((count) => (replacement ? count : 0));
      request.returns.push({ id: returns.at(-1).id, day, quantities, replacement, awaited });
      endAcceptances(request, ({ kind }) => kind === 'early');
      request.signatures = { change: request.signatures.change };
    },
  };
}

const voidReturn = explained('voidReturn', ({ request, item }) => {
  item.voided = true;
  if (item.day <= request.noMoreInvoicesSince) request.noMoreInvoices = false;
});

export const ORDER_MOVES = [
  { name: 'split', weight: 10, attempt: split },
  { name: 'change_order', weight: 14, attempt: changeOrder },
  { name: 'approve_change', weight: 40, attempt: approveChange },
  { name: 'reject_change', weight: 4, attempt: explained('decideChange', dropChange, { outcome: 'rejected' }) },
  { name: 'withdraw_change', weight: 4, attempt: withdrawChange },
  { name: 'end_order', weight: 4, attempt: endOrder },
  { name: 'reorder', weight: 10, attempt: reorder },
  { name: 'return_goods', weight: 14, attempt: returnGoods },
  { name: 'void_return', weight: 3, on: 'returns', attempt: voidReturn },
];
