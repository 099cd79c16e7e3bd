import { expect } from 'vitest';
import { toMinor, written } from './amounts';
import { dayPassed, explained } from './fulfilment-moves';
import { notVoided, selection, total } from './goods';
import {
  afterCredits,
  balance,
  charged,
  covered,
  endAcceptances,
  invoiced,
  isApproved,
  isDisputed,
  isPaidInFull,
  isSetAside,
  mostToInvoice,
  mostToPay,
  openInvoices,
  openOn,
  payable,
  shareToAccept,
  toAccept,
  totalOpen,
} from './money';
import { ACCEPTS, askable, canFallBy, sign, whyNotPayable } from './oracle';

const currencyOf = (request) => selection(request)?.currency ?? 'EUR';
const billsOf = (request) => notVoided(request.invoices).filter((each) => afterCredits(request, each) > 0);

const idsOf = ({ id, invoiceIds }) => ({ id, invoiceIds });

// The test's record cannot say which invoice an unnamed credit note lowers, so no request gets one and a discount too.
const hasUnnamedCredit = ({ invoices }) => invoices.some(({ minor, credits }) => minor < 0 && !credits);
const offersDiscount = ({ until }) => until !== undefined;

export const invoicesShown = (finance) =>
  (finance?.invoices ?? []).map(({ id, outstanding }) => ({ id, outstanding: toMinor(outstanding) }));

export function leaveFinanceIfSettled(request) {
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
function randomBill({ reached }, request, dice) {
  if (!isApproved(request)) return { minor: 100 };
  const [toPay, toInvoice] = [mostToPay, mostToInvoice].map((most) => Math.max(0, most(request) - charged(request)));
  if (billsOf(request).length === 0 || dice.chance(reached.has('a credit note names its invoice') ? 65 : 30))
    return {
      minor: dice.pick([toPay || 30_000, toPay + 1, toInvoice, toInvoice + 1, toInvoice + 9000, 20_000, 40_000]),
    };

  if (!request.invoices.some(offersDiscount) && dice.chance(15)) return { minor: -invoiced(request) - dice.below(2) };
  const credits = dice.pick(billsOf(request));
  const rest = afterCredits(request, credits);
  const excess = Math.min(rest, Math.max(1, charged(request) - mostToInvoice(request)));
  return { minor: -dice.pick([rest, rest, excess, excess, 5000, rest + 1]), credits };
}

function randomTerms({ today }, request, dice) {
  const way = dice.pick(['card', 'debit', ...Array(5).fill('transfer')]);
  return {
    card: way === 'card',
    debit: way === 'debit',
    until: !hasUnnamedCredit(request) && dice.chance(40) ? today : undefined,
  };
}

/** A card payment takes over what was paid on voided invoices, since it is the same money. */
function payByCard(request, minor, { payments }) {
  const sumOf = (entries) => total(entries.map((entry) => entry.minor));
  const standing = notVoided(request.payments);
  const paidOn = (some) => sumOf(standing.filter(({ invoiceIds }) => some.some(({ id }) => invoiceIds.includes(id))));
  const voided = request.invoices.filter((invoice) => invoice.voided && invoice.minor > 0);
  const billsSince = ({ voidedAfter }) =>
    notVoided(request.invoices.slice(voidedAfter)).filter((each) => each.minor > 0);
  const replaced = voided.filter(
    (old) => billsSince(old).length === 1 && (old.minor === minor || old.number === request.invoices.at(-1).number),
  );
  const passedOn = Math.min(paidOn(replaced), sumOf(replaced)) + sumOf(standing.filter((each) => each.minor < 0));
  const rest = minor - Math.max(0, Math.min(paidOn(voided), minor - balance(request)), passedOn);
  if (rest > 0)
    request.payments.push({ ...idsOf(payments.at(-1)), minor: rest, hadLeft: true, beyond: rest > covered(request) });
}

function recordInvoice({ company, person, request }, dice) {
  const { minor, credits } = randomBill(company, request, dice);
  const [number, differentInvoice] = [
    1 + dice.below(company.reached.has('duplicate_invoice') ? 40 : 2),
    dice.chance(30),
  ];
  const isDuplicate = company.requests.some(
    (other) =>
      notVoided(other.invoices).some((invoice) => invoice.number === number) &&
      selection(other).supplier === selection(request)?.supplier,
  );
  const fits = invoiced(request) + minor >= 0 && (!credits || afterCredits(request, credits) + minor >= 0);
  const { card, debit, until } = minor > 0 ? randomTerms(company, request, dice) : {};
  const due = company.today + (debit ? dice.below(3) - 1 : dice.below(30));
  const bill = {
    invoiceNumber: dice.pick(['RE ', 're', '#RE-0']) + number,
    invoiceAmount: written(minor, currencyOf(request)),
    dueDate: company.date(due),
    alreadyPaid: card,
    directDebit: debit,
    ...(offersDiscount({ until }) && { discountPercent: '2', discountUntil: company.date(until) }),
  };
  return {
    malformed: minor === 0,
    valid: fits && (!isDuplicate || differentInvoice) && canFallBy(request, -minor),
    refusal: fits ? (isDuplicate && !differentInvoice ? 'duplicate_invoice' : 'sent_to_bank') : undefined,
    call: ['recordInvoice', { ...bill, differentInvoice, creditsInvoiceId: credits?.id }],
    apply({ finance }) {
      if (credits && !credits.sent) expectOnlyReduced(request, finance, credits, -minor);
      if (minor < 0) for (const each of request.invoices) each.credited = true;
      const earlier = request.invoices.findLast((other) => other.number === number && other.minor > 0);
      const heldOn = minor > 0 && earlier?.voided ? earlier.heldOn : undefined;
      request.invoices.push({
        id: finance.invoices.at(-1).id,
        minor,
        number,
        credits,
        by: person,
        debit,
        due,
        until,
        heldOn,
      });
      if (invoiced(request) === 0) request.noMoreInvoices = false;
      endAcceptancesOfCancelledInvoices(request);
      if (card) payByCard(request, minor, finance);
      leaveFinanceIfSettled(request);
    },
  };
}

/** The most that one payment can settle, and whether it is one that the supplier collected. */
function limitOf(request, named) {
  if (balance(request) <= 0) return { most: balance(request) };
  if (named?.sent) return { most: 0 };
  if (named?.debit) return { most: openOn(request, named), hadLeft: true };
  if (named) return { most: isDisputed(request, named) ? 0 : Math.min(payable(request), openOn(request, named)) };
  const isUndisputed = (invoice) => !isDisputed(request, invoice) && !invoice.sent;
  const hadLeft = openInvoices(request)
    .filter(isUndisputed)
    .every(({ debit }) => debit);
  return { most: hadLeft ? totalOpen(request, isUndisputed) : payable(request), hadLeft };
}

export function discountOf(request, invoice) {
  const isTaken = notVoided(request.invoices).some(({ takenBy, credits }) => takenBy && credits === invoice);
  const minor =
    offersDiscount(invoice) && !isTaken && !invoice.sent ? Math.round(afterCredits(request, invoice) / 50) : 0;
  return minor < openOn(request, invoice) ? minor : 0;
}

function recordPayment({ company, request }, dice) {
  const due = balance(request);
  const open = openInvoices(request);
  const named = open.length > 0 && dice.chance(60) ? dice.pick(open) : undefined;
  const { most, hadLeft } = limitOf(request, named);
  const offered = named && dice.chance(85) ? discountOf(request, named) : 0;
  const discount = offered && offered + dice.pick([0, 0, 0, -1, 1]);
  const usual = most || due;
  const settles = offered
    ? openOn(request, named)
    : dice.pick([usual, usual, usual, usual, usual, due, Math.trunc(usual / 2), usual + 1, usual - 1, -due]);
  const minor = settles - discount;
  const day = dayPassed(company, dice);
  const lastInvoice = minor > 0 && dice.chance(25);
  const plausible = day <= company.today && minor * due > 0;
  const isEarned = discount === 0 || (discount <= offered && day <= named.until);
  const touched = settles <= most ? [] : open.filter((invoice) => invoice === (named ?? invoice));
  const objections = [
    settles > (named ? openOn(request, named) : due) && 'overpayment',
    settles > payable(request) && settles <= due && whyNotPayable(request),
    !isEarned && 'no_discount',
    touched.some((invoice) => isDisputed(request, invoice)) && 'payment_held',
    touched.some(({ debit }) => debit) && 'direct_debit',
    touched.some(({ sent }) => sent) && 'sent_to_bank',
  ];
  const [amount, taken] = [minor, discount].map((each) => written(each, currencyOf(request)));
  const payment = { paidOn: company.date(day), amount, discount: taken, reference: 'Transfer' };
  return {
    malformed: minor === 0,
    valid: plausible && isEarned && Math.abs(settles) <= Math.abs(most),
    refusal: plausible && minor > 0 ? objections.filter(Boolean).join('|') : undefined,
    call: ['recordPayment', { ...payment, lastInvoice, invoiceIds: named && [named.id] }],
    apply({ finance }) {
      if (named) expectOnlyReduced(request, finance, named, settles);
      const saidLast = lastInvoice && !request.noMoreInvoices;
      const takenBy = {
        ...idsOf(finance.payments.at(-1)),
        minor,
        saidLast,
        hadLeft,
        beyond: settles > covered(request),
      };
      request.payments.push(takenBy);
      if (discount > 0) {
        const leftThen = afterCredits(request, named) - discount;
        request.invoices.push({ id: finance.invoices.at(-1).id, minor: -discount, credits: named, takenBy, leftThen });
      }
      if (lastInvoice) request.noMoreInvoices = true;
      else awaitInvoiceIfAllIsUndone(request);
      leaveFinanceIfSettled(request);
    },
  };
}

const voidInvoice = explained('voidInvoice', ({ request, item }) => {
  item.voided = true;
  item.voidedAfter = request.invoices.length;
  endAcceptancesOfCancelledInvoices(request);
  awaitInvoiceIfAllIsUndone(request);
});

export function undoPayment({ request, item }) {
  item.paymentsWhenVoided = request.payments.length;
  item.voided = true;
  for (const credit of request.invoices.filter(({ takenBy }) => takenBy === item)) credit.voided = true;
  if (item.saidLast) request.noMoreInvoices = false;
  awaitInvoiceIfAllIsUndone(request);
}

const voidPayment = explained('voidPayment', undoPayment);

const holdInvoice = explained('holdInvoice', ({ company, item }) => (item.heldOn = company.today));

const releaseInvoice = ({ item }) => ({
  valid: true,
  call: ['releaseInvoice', item.id, {}],
  apply: () => (item.heldOn = undefined),
});

/** Each correction splits the invoice in a way that it has not been split before. */
function correctCoding({ company, request, item }) {
  const moved = Math.sign(item.minor) * (company.codings = (company.codings ?? 0) + 1);
  const coding = [item.minor + moved, -moved].map((minor) => ({ amount: written(minor, currencyOf(request)) }));
  return { valid: true, call: ['correctCoding', item.id, { coding }], apply: () => undefined };
}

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
        covers: billsOf(request).filter((invoice) => kind === 'loss' || !isSetAside(request, invoice)),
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

const closeWithReason = explained('closeFinance', ({ request }) => {
  request.noMoreInvoices = true;
  if (request.stage === 'finance') request.stage = 'evaluation';
});

function closeFinance(scene, dice) {
  const attempt = closeWithReason(scene, dice);
  return { ...attempt, valid: attempt.valid || isPaidInFull(scene.request) };
}

export const FINANCE_MOVES = [
  { name: 'record_invoice', weight: 25, attempt: recordInvoice },
  { name: 'void_invoice', weight: 4, on: 'invoices', attempt: voidInvoice },
  { name: 'hold_invoice', weight: 8, on: 'invoices', attempt: holdInvoice },
  { name: 'release_invoice', weight: 15, on: 'invoices', attempt: releaseInvoice },
  { name: 'correct_coding', weight: 2, on: 'invoices', attempt: correctCoding },
  ...Object.entries(ACCEPTS).map(([name, kind]) => ({ name, weight: 30, attempt: accepting(kind) })),
  { name: 'ask_approver', weight: 20, attempt: ask },
  { name: 'withdraw_ask', weight: 8, attempt: withdrawAsk },
  { name: 'decline_ask', weight: 8, attempt: explained('declineAsk', dropAsk) },
  { name: 'record_payment', weight: 50, attempt: recordPayment },
  { name: 'void_payment', weight: 4, on: 'payments', attempt: voidPayment },
  { name: 'close_finance', weight: 5, attempt: closeFinance },
];
