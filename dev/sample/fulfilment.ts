import { addDays, type RequestDetail } from '@countersign/core';
import { COMPANY } from './company';
import { approverOf, type Chapter, type Ending, type Plot, type World } from './plot';

export async function* deliver(world: World, start: RequestDetail, { ending, requesterId }: Plot): Chapter {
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

const invoiceNumberFor = ({ number }: RequestDetail) => `INV-${number.replace(/\D/g, '').slice(2)}`;

/** Invoices in euros have 19% of tax in them, by which they get their tax code. */
const amountsOf = ({ total }: RequestDetail, invoiceAmount: string | number = total.amount) => ({
  invoiceAmount,
  recoverableTax: total.currency === COMPANY.currency ? ((Number(invoiceAmount) * 19) / 119).toFixed(2) : null,
});

export async function* askForRelease(world: World, request: RequestDetail): Chapter {
  yield 1;
  const { requests } = await world.as(world.chance.pick(world.financeIds));
  const invoice = {
    invoiceNumber: invoiceNumberFor(request),
    ...amountsOf(request),
    dueDate: addDays(world.today(), 14),
  };
  return await requests.askApprover(await requests.recordInvoice(request, invoice), {
    comment: 'They ship only after payment.',
  });
}

const WITH_TERMS: Ending[] = ['on hold', 'direct debit', 'discount offered', 'discount taken', 'paid by card'];

async function* invoiceWithTerms(
  { as, chance, financeIds, today }: World,
  start: RequestDetail,
  ending: Ending,
): Chapter {
  yield 1;
  const { requests } = await as(chance.pick(financeIds));
  const request = await requests.recordInvoice(start, {
    invoiceNumber: invoiceNumberFor(start),
    ...amountsOf(start),
    alreadyPaid: ending === 'paid by card',
    directDebit: ending === 'direct debit',
    ...(ending.startsWith('discount') && { discountPercent: 2, discountUntil: addDays(today(), 14) }),
  });
  const [invoice] = request.finance?.invoices ?? [];
  if (invoice && ending === 'on hold')
    return await requests.holdInvoice(request, invoice.id, {
      comment: 'They billed list prices. A credit note is promised.',
    });
  if (!invoice || ending !== 'discount taken') return request;
  const amount = (Number(invoice.outstanding) - Number(invoice.discount)).toFixed(2);
  return await requests.recordPayment(request, { paidOn: today(), amount, discount: invoice.discount });
}

export async function* settle(world: World, start: RequestDetail, ending: Ending): Chapter {
  if (WITH_TERMS.includes(ending)) return yield* invoiceWithTerms(world, start, ending);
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
  const invoiceNumber = invoiceNumberFor(start);
  let request = await (
    await world.as(financeId)
  ).requests.recordInvoice(start, { invoiceNumber, ...amountsOf(start, invoiceAmount), dueDate: addDays(today(), 30) });
  if (ending === 'overrun') return request;
  while (request.finance?.held) {
    yield 1;
    request = await (
      await approverOf(world, request)
    ).requests.acceptOverrun(request, { comment: 'Express freight was agreed by phone.' });
  }

  yield chance.between(2, 4);
  return await pay(request, ending === 'part paid' ? Math.round(invoiceAmount * 0.6) : invoiceAmount);
}
