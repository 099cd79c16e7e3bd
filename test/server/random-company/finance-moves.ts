import { expect } from 'vitest';
import { toMinor, written } from './amounts';
import { dayPassed, explained } from './fulfilment-moves';
import { notVoided, selection } from './goods';
import {
  afterCredits,
  balance,
  endAcceptances,
  invoiced,
  isApproved,
  mostToInvoice,
  mostToPay,
  payable,
  shareToAccept,
  toAccept,
} from './money';
import { ACCEPTS, askable, sign, whyNotPayable } from './oracle';

const currencyOf = (request) => selection(request)?.currency ?? 'EUR';
const billsOf = (request) => notVoided(request.invoices).filter((each) => afterCredits(request, each) > 0);

export const invoicesShown = (finance) =>
  (finance?.invoices ?? []).map(({ id, outstanding }) => ({ id, outstanding: toMinor(outstanding) }));

function leaveFinanceIfSettled(request) {
  if (request.stage === 'finance' && balance(request) === 0 && invoiced(request) > 0 && !toAccept(request, 'loss'))
    request.stage = 'evaluation';
}

function awaitInvoiceIfAllIsUndone(request) {
  if (invoiced(request) === 0 && balance(request) === 0) request.noMoreInvoices = false;
}

function endAcceptancesOfCancelledInvoices(request) {
  endAcceptances(
    request,
    ({ covers }) => invoiced(request) === 0 || covers.some((each) => !billsOf(request).includes(each)),
  );
}

/** A payment or credit note that fits the invoice that it names leaves every other invoice as it was. */
function expectOnlyReduced({ shownInvoices }, finance, named, minor) {
  const due = shownInvoices.map(({ id, outstanding }) => ({
    id,
    outstanding: outstanding - (id === named.id ? minor : 0),
  }));
  if (due.every(({ outstanding }) => outstanding >= 0))
    expect(invoicesShown(finance).slice(0, due.length)).toEqual(due);
}

/** Invoices often reach a limit exactly, or miss it by one. */
function randomBill(request, dice) {
  if (!isApproved(request)) return { minor: 100 };
  const [toPay, toInvoice] = [mostToPay, mostToInvoice].map((most) => Math.max(0, most(request) - invoiced(request)));
  if (billsOf(request).length === 0 || dice.chance(65))
    return {
      minor: dice.pick([toPay || 30_000, toPay + 1, toInvoice, toInvoice + 1, toInvoice + 9000, 20_000, 40_000]),
    };

  if (dice.chance(10)) return { minor: -invoiced(request) - dice.below(2) };
  const credits = dice.pick(billsOf(request));
  const rest = afterCredits(request, credits);
  const excess = Math.min(rest, Math.max(1, invoiced(request) - mostToInvoice(request)));
  return { minor: -dice.pick([rest, rest, excess, excess, 5000, rest + 1]), credits };
}

function recordInvoice({ company, person, request }, dice) {
  const { minor, credits } = randomBill(request, dice);
  const [number, differentInvoice] = [1 + dice.below(40), dice.chance(30)];
  const isDuplicate = company.requests.some(
    (other) =>
      notVoided(other.invoices).some((invoice) => invoice.number === number) &&
      selection(other).supplier === selection(request)?.supplier,
  );
  const fits = invoiced(request) + minor >= 0 && (!credits || afterCredits(request, credits) + minor >= 0);
  const bill = {
    invoiceNumber: dice.pick(['RE ', 're', '#RE-0']) + number,
    invoiceAmount: written(minor, currencyOf(request)),
    dueDate: company.date(company.today + dice.below(30)),
  };
  return {
    malformed: minor === 0,
    valid: fits && (!isDuplicate || differentInvoice),
    refusal: fits ? 'duplicate_invoice' : undefined,
    call: ['recordInvoice', { ...bill, differentInvoice, creditsInvoiceId: credits?.id }],
    apply({ finance }) {
      if (credits) expectOnlyReduced(request, finance, credits, -minor);
      request.invoices.push({ id: finance.invoices.at(-1).id, minor, number, credits, by: person });
      if (invoiced(request) === 0) request.noMoreInvoices = false;
      endAcceptancesOfCancelledInvoices(request);
      leaveFinanceIfSettled(request);
    },
  };
}

function recordPayment({ company, request }, dice) {
  const due = balance(request);
  const open = request.shownInvoices.filter(({ outstanding }) => outstanding > 0);
  const named = open.length > 0 && dice.chance(50) ? dice.pick(open) : undefined;
  const most = Math.min((due > 0 && payable(request)) || due, named?.outstanding ?? Infinity);
  const minor = dice.pick([most, most, most, most, most, due, Math.trunc(most / 2), most + 1, most - 1, -due]);
  const day = dayPassed(company, dice);
  const lastInvoice = minor > 0 && dice.chance(25);
  const plausible = day <= company.today && minor * due > 0;
  const objections = [
    minor > (named?.outstanding ?? due) && 'overpayment',
    minor > payable(request) && minor <= due && whyNotPayable(request),
  ];
  const payment = { paidOn: company.date(day), amount: written(minor, currencyOf(request)), reference: 'Transfer' };
  return {
    malformed: minor === 0,
    valid: plausible && Math.abs(minor) <= Math.abs(most),
    refusal: plausible && minor > 0 ? objections.filter(Boolean).join('|') : undefined,
    call: ['recordPayment', { ...payment, lastInvoice, invoiceIds: named && [named.id] }],
    apply({ finance }) {
      if (named) expectOnlyReduced(request, finance, named, minor);
      request.payments.push({
        id: finance.payments.at(-1).id,
        minor,
        saidLast: lastInvoice && !request.noMoreInvoices,
      });
      if (lastInvoice) request.noMoreInvoices = true;
      else awaitInvoiceIfAllIsUndone(request);
      leaveFinanceIfSettled(request);
    },
  };
}

const voidInvoice = explained('voidInvoice', ({ request, item }) => {
  item.voided = true;
  endAcceptancesOfCancelledInvoices(request);
  awaitInvoiceIfAllIsUndone(request);
});

const voidPayment = explained('voidPayment', ({ request, item }) => {
  item.voided = true;
  if (item.saidLast) request.noMoreInvoices = false;
  awaitInvoiceIfAllIsUndone(request);
});

const accepting = (kind) =>
  explained(
    'acceptOverrun',
    (scene) => {
      const { request } = scene;
      const minor = toAccept(request, kind);
      const isWhole = sign(scene, { kind, minor });
      // A first signature calls for the second, as if finance had asked.
      if (!isWhole && kind !== 'overrun') request.asked = kind;
      if (!isWhole) return;
      request.acceptances.push({
        kind,
        minor,
        covers: billsOf(request),
        share: shareToAccept(request, kind),
      });
      leaveFinanceIfSettled(request);
    },
    { kind },
  );

const ask = explained('askApprover', ({ request }) => (request.asked = askable(request)));

function dropAsk({ request }) {
  request.signatures[request.asked] = undefined;
  request.asked = undefined;
}

const withdrawAsk = (scene) => ({ valid: true, call: ['withdrawAsk', {}], apply: () => dropAsk(scene) });

const closeFinance = explained('closeFinance', ({ request }) => {
  request.noMoreInvoices = true;
  if (request.stage === 'finance') request.stage = 'evaluation';
});

export const FINANCE_MOVES = [
  { name: 'record_invoice', weight: 25, attempt: recordInvoice },
  { name: 'void_invoice', weight: 4, on: 'invoices', attempt: voidInvoice },
  ...Object.entries(ACCEPTS).map(([name, kind]) => ({ name, weight: 30, attempt: accepting(kind) })),
  { name: 'ask_approver', weight: 20, attempt: ask },
  { name: 'withdraw_ask', weight: 8, attempt: withdrawAsk },
  { name: 'decline_ask', weight: 8, attempt: explained('declineAsk', dropAsk) },
  { name: 'record_payment', weight: 50, attempt: recordPayment },
  { name: 'void_payment', weight: 4, on: 'payments', attempt: voidPayment },
  { name: 'close_finance', weight: 5, attempt: closeFinance },
];
