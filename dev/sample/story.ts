import type { Api } from '@countersign/client';
import { addDays, convert, itemOf, money, toDecimal, type Day, type RequestDetail } from '@countersign/core';
import type { Chance } from './chance';
import { COMPANY, RATES } from './company';
import { sampleDocument } from './document';
import type { Need } from './needs';

/** Where a story stops. The last three are endings; the others leave the request waiting. */
export type Ending =
  | 'submitted'
  | 'returned'
  | 'pre-approved'
  | 'offered'
  | 'selected'
  | 'approved'
  | 'part delivered'
  | 'delivered'
  | 'overrun'
  | 'part paid'
  | 'paid'
  | 'rejected'
  | 'cancelled'
  | 'closed';

export interface World {
  chance: Chance;
  today: () => Day;
  as: (personId: string) => Promise<Api>;
  buyerIds: string[];
  financeIds: string[];
  /** Who may give final approval, lowest limit first. */
  approverIds: string[];
  suppliers: { id: string; name: string; category: string; currency: string }[];
}

interface Plot {
  need: Need;
  requesterId: string;
  ending: Ending;
}

/** A part of a story. It yields the days that pass before its next step. */
type Chapter<Result = RequestDetail> = AsyncGenerator<number, Result>;

const PRAISE = ['Well packed and on time.', 'Good quality, though slow to answer.', 'Exactly as quoted.', null, null];

/** The one with the lowest limit of those for whom the request waits. */
function approverOf({ approverIds, as }: World, { waitingFor }: RequestDetail): Promise<Api> {
  return as(
    itemOf(
      waitingFor.people,
      approverIds.find((id) => waitingFor.people.some((person) => person.id === id)),
    ).id,
  );
}

async function* collectOffers(world: World, start: RequestDetail, { category }: Need): Chapter {
  const { chance, today } = world;
  const buyerId = chance.pick(world.buyerIds);
  const candidates = world.suppliers.filter((supplier) => supplier.category === category);
  const absent =
    candidates.length > 2 && (candidates.length > 3 || chance.oneIn(2)) ? chance.pick(candidates) : undefined;
  let request = start;
  for (const { id, name, currency } of candidates.filter((supplier) => supplier !== absent)) {
    yield chance.between(0.2, 0.8);
    const euros = money(String(Number(request.estimatedTotal) * chance.between(0.88, 1.09)), COMPANY.currency);
    const amount = Math.round(Number(toDecimal(convert(euros, currency, { ...RATES, EUR: '1' }) ?? euros)) / 2) * 2;
    const buyer = await world.as(buyerId);
    const quotation = await buyer.files.upload(
      sampleDocument(`${name} quotation`, [request.title, `Total: ${amount} ${currency}`]),
    );
    request = await buyer.requests.addOffer(request, {
      supplierId: id,
      amount,
      currency,
      leadTimeDays: chance.pick([5, 7, 10, 14, 21]),
      validUntil: addDays(today(), chance.pick([30, 45, 60])),
      fileIds: [quotation.id],
    });
  }
  return request;
}

async function* deliver(world: World, start: RequestDetail, { ending, requesterId }: Plot): Chapter {
  const { chance, today } = world;
  const record = async (request: RequestDetail, status: 'partial' | 'complete') =>
    (await world.as(chance.pick([requesterId, ...world.buyerIds]))).requests.recordDelivery(request, {
      deliveredOn: today(),
      noteNumber: `DN-${Math.floor(chance.between(10_000, 99_999))}`,
      status,
      lines: request.lines
        .slice(0, status === 'partial' ? 1 : undefined)
        .map((line) => ({ lineId: line.id, receivedQty: line.outstandingQty })),
    });

  let request = start;
  yield chance.between(4, 8);
  if (request.lines.length > 1 && (ending === 'part delivered' || chance.oneIn(4))) {
    request = await record(request, 'partial');
    yield chance.between(1, 2);
  }
  return ending === 'part delivered' ? request : await record(request, 'complete');
}

async function* settle(world: World, start: RequestDetail, ending: Ending): Chapter {
  const { chance, today } = world;
  const financeId = chance.pick(world.financeIds);
  const pay = async (request: RequestDetail, amount: number) =>
    (await world.as(financeId)).requests.recordPayment(request, {
      paidOn: today(),
      amount,
      reference: `TRF-${Math.floor(chance.between(10_000, 99_999))}`,
    });

  yield chance.between(1, 2);
  const overrun = ending === 'overrun' || chance.oneIn(15);
  const invoiceAmount = Math.round(Number(start.total.amount) * (overrun ? 1.12 : 1));
  const invoiceNumber = `INV-${start.number.replace(/\D/g, '').slice(2)}`;
  let request = await (
    await world.as(financeId)
  ).requests.recordInvoice(start, { invoiceNumber, invoiceAmount, dueDate: addDays(today(), 30) });
  if (ending === 'overrun') return request;
  if (overrun) {
    yield 1;
    request = await (
      await approverOf(world, request)
    ).requests.acceptOverrun(request, { comment: 'Express freight was agreed by phone.' });
  }

  yield chance.between(2, 4);
  return await pay(request, ending === 'part paid' ? Math.round(invoiceAmount * 0.6) : invoiceAmount);
}

export async function* story(world: World, plot: Plot): Chapter<unknown> {
  const { chance, today, as } = world;
  const { need, requesterId, ending } = plot;
  let request = await (
    await as(requesterId)
  ).requests.submit({ ...need, currency: COMPANY.currency, neededBy: addDays(today(), chance.pick([30, 45, 60])) });
  if (ending === 'submitted') return;

  yield chance.between(0.2, 1.5);
  if (ending === 'cancelled')
    return (await as(requesterId)).requests.cancel(request, { comment: 'We found some in the store room.' });
  const head = (await as(chance.pick(request.waitingFor.people).id)).requests;
  if (ending === 'rejected')
    return head.decide(request, {
      outcome: 'rejected',
      comment: 'Not this quarter. Please raise it again in the next.',
    });
  if (ending === 'returned')
    return head.decide(request, { outcome: 'returned', comment: 'Would half as many do for now?' });
  request = await head.decide(request, {
    outcome: 'approved',
    comment: chance.oneIn(3) ? 'Agreed in the plan for the quarter.' : null,
  });
  if (ending === 'pre-approved') return;

  request = yield* collectOffers(world, request, need);
  if (ending === 'offered') return;

  yield chance.between(0.3, 1.2);
  const offer = chance.pick(chance.oneIn(4) ? request.offers : request.offers.filter(({ cheapest }) => cheapest));
  const reason = offer.cheapest ? null : 'They have never let us down on a date.';
  request = await (await approverOf(world, request)).requests.selectOffer(request, { offerId: offer.id, reason });
  if (ending === 'selected') return;

  yield chance.between(0.1, 1.2);
  request = await (await approverOf(world, request)).requests.decide(request, { outcome: 'approved' });
  if (ending === 'approved') return;

  request = yield* deliver(world, request, plot);
  if (ending === 'part delivered' || ending === 'delivered') return;
  request = yield* settle(world, request, ending);
  if (ending !== 'closed') return;

  yield chance.between(0.5, 2);
  const score = () => chance.pick([3, 4, 4, 5, 5]);
  const scores = { quality: score(), timeliness: score(), price: score(), communication: score() };
  return (await as(chance.pick(world.buyerIds))).requests.evaluate(request, {
    ...scores,
    comment: chance.pick(PRAISE),
  });
}
