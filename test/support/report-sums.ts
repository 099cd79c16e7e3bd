// What reports should say, worked out from requests' details in whole numbers, with none of the product's arithmetic.

export const minor = (decimal) => BigInt((decimal ?? '0').replace('.', ''));
export const total = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0n);
const dayOf = (timestamp) => new Date(timestamp).toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });

const DIGITS = { EUR: 2n, USD: 2n, JPY: 0n, KWD: 3n };

function divide(top, bottom) {
  return top < 0n ? -divide(-top, bottom) : (2n * top + bottom) / (2n * bottom);
}

/** Rates have at most four decimals. */
export function toCents(amount, currency, rate) {
  return rate ? divide(amount * 1_000_000n, BigInt(Math.round(rate * 10_000)) * 10n ** DIGITS[currency]) : null;
}

const notVoided = (entries) => entries.filter(({ voided }) => !voided);

/** The invoices that credit notes have not cancelled. One of the same amount goes first, and then those due first. */
function billed(invoices) {
  const bills = [];
  for (const { invoiceAmount, dueDate } of invoices) {
    let credit = -minor(invoiceAmount);
    if (credit < 0n) bills.push({ amount: -credit, left: -credit, dueDate });
    const exact = bills.filter(({ left }) => left === credit).slice(-1);
    for (const bill of credit > 0n ? [...exact, ...bills.toSorted((a, b) => a.dueDate.localeCompare(b.dueDate))] : []) {
      const part = credit < bill.left ? credit : bill.left;
      [bill.left, credit] = [bill.left - part, credit - part];
    }
  }
  return total(bills, ({ amount, left }) => (left > 0n ? amount : 0n));
}

const INVOICING = { invoice_recorded: 1n, credit_note_recorded: 1n, invoice_voided: -1n };
const PAYING = { payment_recorded: 1n, refund_recorded: 1n, payment_voided: -1n };

/** When finance said that no more invoices will come, unless all has since been credited or undone. */
function closingOf({ timeline }) {
  let [closing, invoiced, paid] = [undefined, 0n, 0n];
  for (const entry of timeline) {
    const { kind, amount } = entry;
    invoiced += (INVOICING[kind] ?? 0n) * minor(amount?.amount);
    paid += (PAYING[kind] ?? 0n) * minor(amount?.amount);
    const undoesAll = kind === 'credit_note_recorded' || (paid === 0n && (kind in INVOICING || kind in PAYING));
    if (kind === 'finance_closed') closing = entry;
    else if (invoiced === 0n && undoesAll) closing = undefined;
  }
  return closing;
}

/** `rates` are those of the approval, or else the first that were entered. */
export function sumsOf(request, rates) {
  const offer = request.offers.find(({ id }) => id === request.selectedOfferId);
  const { currency } = request.total;
  const net = minor(request.total.amount) - minor(offer?.recoverableTax);
  if (!request.finance) return { request, currency, pending: request.status === 'pending' ? net : 0n };

  const [invoices, payments] = [notVoided(request.finance.invoices), notVoided(request.finance.payments)];
  const issuedBy = (day) => invoices.filter(({ issuedOn }) => issuedOn <= day);
  const invoicedBy = (day) => total(issuedBy(day), (each) => minor(each.invoiceAmount));
  const paidBy = (day) =>
    total(
      payments.filter(({ paidOn }) => paidOn <= day),
      ({ amount }) => minor(amount),
    );
  const [invoiced, paid] = [invoicedBy('9'), paidBy('9')];
  const invoicedNet = invoiced - total(invoices, ({ recoverableTax }) => minor(recoverableTax));
  const settled = ['evaluation', 'done'].includes(request.stage);
  const settledOn = settled ? dayOf(request.timeline.findLast(({ stage }) => stage === 'finance').at) : '9';
  const ownSpent = invoiced > 0n ? divide(paid * invoicedNet, invoiced) : divide(paid * net, minor(offer.amount));
  const closing = closingOf(request);
  const closedOn = closing ? dayOf(closing.at) : '99';
  const expectsInvoiceOn = (day) =>
    day < closedOn && (day < settledOn || billed(issuedBy(day)) * 100n < receivedBy(day) * 95n);
  const expected = closedOn === '99' && !settled ? net : BigInt(expectsInvoiceOn('9')) * receivedBy('9', net);
  const ownCost = invoicedNet > expected ? invoicedNet : expected;
  const approval = request.timeline.find(({ kind }) => kind === 'approved');
  const convert = (amount) => toCents(amount, currency, rates[currency]);

  function receivedBy(day, whole = minor(offer.amount)) {
    const price = (lineId) => BigInt(Number(request.lines.find(({ id }) => id === lineId).estUnitPrice));
    const arrived = notVoided(request.deliveries).flatMap(({ deliveredOn, lines }) =>
      deliveredOn <= day ? lines : [],
    );
    const ordered = total(request.lines, ({ id, quantity }) => BigInt(quantity) * price(id));
    return divide(whole * total(arrived, ({ lineId, receivedQty }) => BigInt(receivedQty) * price(lineId)), ordered);
  }

  return {
    request,
    currency,
    convert,
    ownCost,
    ownSpent,
    pending: 0n,
    supplierId: offer.supplierId,
    approvedOn: dayOf(approval.at),
    tookToApprove: Date.parse(approval.at) - Date.parse(request.createdAt),
    dueOn: new Date(Date.parse(dayOf(approval.at)) + offer.leadTimeDays * 86_400_000).toISOString().slice(0, 10),
    deliveredOn: request.deliveries.find(({ status }) => status === 'complete')?.deliveredOn,
    spent: convert(ownSpent),
    cost: convert(ownCost),
    approved: convert(net),
    estimate: toCents(minor(request.estimatedTotal), request.currency, rates[request.currency]),
    unpaidOn: (day) => invoicedBy(day) - paidBy(day),
    uninvoicedOn(day) {
      const rest = receivedBy(day) - (invoicedBy(day) > 0n ? invoicedBy(day) : 0n);
      return expectsInvoiceOn(day) && rest > 0n ? rest : 0n;
    },
  };
}

/** Each time that a request left a stage, from its timeline. */
export function staysOf({ timeline, stage }) {
  const moves = timeline.filter((entry, index) => entry.stage !== (timeline[index + 1]?.stage ?? stage));
  return moves.slice(1).map((move, index) => ({
    stage: move.stage,
    on: dayOf(move.at),
    took: Date.parse(move.at) - Date.parse(moves[index].at),
  }));
}

export function medianOf(milliseconds) {
  const tenths = milliseconds.map((each) => Math.round(each / 8_640_000)).sort((a, b) => a - b);
  const count = tenths.length;
  return { count, days: count === 0 ? null : Math.round((tenths[(count - 1) >> 1] + tenths[count >> 1]) / 2) / 10 };
}
