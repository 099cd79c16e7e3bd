// Bank files. They stay open for some turns, so that every other move also meets invoices that are at the bank.
import { expect } from 'vitest';
import { banking, ibanOf, OWN_ACCOUNT, textsOf } from '../../support/bank-files';
import { BECAUSE, outcome } from '../../support/stories';
import { RATES, written } from './amounts';
import { checkOpening } from './checks';
import { discountOf, invoicesShown, leaveFinanceIfSettled, undoPayment } from './finance-moves';
import { notVoided, selection, total } from './goods';
import { afterCredits, covered, isDisputed, openInvoices, openOn, payable } from './money';
import { dropWhatIsSettled, holds } from './oracle';
import { checkPromises } from './promises';

export const BANK_CASES = [
  ...['sent', 'paid', 'cancelled', 'failed', 'returned'].map((status) => `a transfer is ${status}`),
  ...['no_confirmed_account', 'sent_to_bank', 'paid_by_bank'].map((code) => `${code} in a file`),
  'a transfer is to be entered by hand',
];

const ROLES = ['requester', 'pre_approver', 'buyer', 'final_approver', 'finance'];

const PLANS = [
  ['record_delivery', 'record_invoice', 'record_invoice', 'hold_invoice'],
  ['record_delivery', 'record_invoice', 'return_goods', 'record_invoice'],
  ['record_invoice', 'release_early', 'change_order', 'record_delivery'],
];

/** Opens the accounts, and clears the way to invoices, which most companies reach too seldom. */
export async function startBanking(company) {
  const { admin, installation, suppliers, people, rates } = company;
  await admin.company.update({ bankAccount: OWN_ACCOUNT, secondApprovalAbove: null });
  Object.assign(company, { files: [], accounts: suppliers.length, secondAbove: null, plans: PLANS });
  for (const person of people) {
    await admin.users.update(person.id, { roles: ROLES, approvalLimit: null });
    Object.assign(person, { roles: ROLES, limit: null });
  }
  for (const [currency, [rate]] of Object.entries(RATES)) {
    await admin.exchangeRates.set(currency, { rate: rate / 10_000 });
    rates[currency] = rate;
  }
  for (const [index, supplier] of suppliers.entries()) {
    supplier.account = { iban: ibanOf(index + 1), confirmed: true };
    await banking(installation).giveAccount(supplier, { iban: supplier.account.iban });
  }
}

async function changeAccount(company, person, supplier) {
  const { enterAccount, confirmAccount } = banking({ ...company.installation, finance: person.api });
  const waits = !supplier.account.confirmed;
  const iban = waits ? supplier.account.iban : ibanOf(++company.accounts);
  await (waits ? confirmAccount : enterAccount)(supplier, { iban });
  supplier.account = { iban, confirmed: waits };
  company.history.push(`${supplier.name}’s account ${iban} ${waits ? 'is confirmed' : 'waits'}`);
  return [];
}

async function checkRequest(company, person, request) {
  const detail = await person.api.requests.get(request.id);
  request.shownInvoices = invoicesShown(detail.finance);
  dropWhatIsSettled(request);
  checkPromises({ company, person, request }, await checkOpening({ company, person, request }));
}

/** The invoices of this supplier that the bank has paid and that were voided since, each with its request. */
const paidAndVoided = ({ requests }, supplier) =>
  requests
    .filter((request) => selection(request)?.supplier === supplier)
    .flatMap((request) => request.invoices.flatMap((old) => (old.voided && old.paidByBank ? { request, old } : [])));

/** What the bank has paid on a request, and whose payment was voided. */
const paidButVoided = ({ files }, request) =>
  files
    .flatMap(({ transfers }) => transfers.flatMap(({ status, parts }) => (status === 'paid' ? parts : [])))
    .flatMap((part) => (part.request === request && part.payment.voided ? part.payment : []));

function notRecorded(company, request) {
  const voided = paidButVoided(company, request);
  const first = Math.min(...voided.map(({ paymentsWhenVoided }) => paymentsWhenVoided));
  const again = notVoided(request.payments.slice(first)).filter(({ minor, byBank }) => minor > 0 && !byBank);
  return Math.max(0, total(voided.map(({ minor }) => minor)) - total(again.map(({ minor }) => minor)));
}

function mayBeSent(company, request, invoices) {
  const { supplier } = selection(request);
  const wasRefunded = ({ payments }) => notVoided(payments).some(({ minor }) => minor < 0);
  const gone = paidAndVoided(company, supplier).filter((each) => !wasRefunded(each.request));
  const wasPaid = (invoice) => invoice.paidByBank || gone.some(({ old }) => old.number === invoice.number);
  return (
    supplier.account.confirmed &&
    invoices.every((each) => !each.sent && !each.debit && !isDisputed(request, each) && !wasPaid(each)) &&
    total(invoices.map((each) => openOn(request, each))) <= payable(request) - notRecorded(company, request)
  );
}

async function makeFile(company, person, dice) {
  const ticked = company.requests
    .map((request) => ({ request, invoices: openInvoices(request).filter(() => dice.chance(75)) }))
    .filter(({ invoices }) => invoices.length > 0);
  if (ticked.length === 0) return [];
  const input = {
    executeOn: company.date(company.today),
    payments: ticked.map(({ request: { id, version }, invoices }) => ({
      requestId: id,
      version,
      invoiceIds: invoices.map((each) => each.id),
    })),
  };
  const { refused } = await person.api.bankFiles.preview(input);
  const sent = ticked.filter(({ request }) => !refused.some(({ requestId }) => requestId === request.id));
  for (const { request, invoices } of ticked) {
    const code = refused.find(({ requestId }) => requestId === request.id)?.code;
    // Next to a voided invoice, the product may also see a corrected number.
    const isDoubted = code === 'paid_by_bank' && paidAndVoided(company, selection(request).supplier).length > 0;
    if (!isDoubted)
      expect(!code, `${request.number} enters a file (${code})`).toBe(mayBeSent(company, request, invoices));
  }
  const reached = refused.map(({ code }) => `${code} in a file`);
  const making = person.api.bankFiles.make(input);
  expect(await outcome(making)).toBe(sent.length > 0 ? 'ok' : '422 nothing_to_send');
  if (sent.length === 0) return reached;

  const file = await making;
  company.history.push(`${person.name} sends ${sent.map(({ request }) => request.number).join(', ')} to the bank`);
  const transfers = file.transfers.map(({ endToEndId, supplier, iban, amount, currency, byHand }) => {
    const parts = sent
      .filter(
        ({ request }) => selection(request).supplier.id === supplier.id && selection(request).currency === currency,
      )
      .map(({ request, invoices }) => ({ request, items: invoices.map((each) => itemFor(company, request, each)) }));
    const minor = total(parts.flatMap(({ items }) => items.map((item) => item.minor)));
    expect({ amount, byHand }).toEqual({
      amount: written(minor, currency),
      byHand: currency === 'EUR' ? null : 'currency',
    });
    expect(selection(parts[0].request).supplier.account, 'the account paid').toEqual({ iban, confirmed: true });
    return { endToEndId, iban, byHand, parts, status: 'sent' };
  });
  expect(transfers.flatMap(({ parts }) => parts)).toHaveLength(sent.length);
  const inXml = transfers.filter(({ byHand }) => !byHand).map(({ iban }) => iban);
  if (inXml.length > 0)
    expect(textsOf(await banking({ finance: person.api }).xmlOf(file), 'IBAN')).toEqual([OWN_ACCOUNT.iban, ...inXml]);

  company.files.push({ id: file.id, transfers });
  for (const { request, items } of transfers.flatMap(({ parts }) => parts)) {
    for (const item of items) item.invoice.sent = item;
    request.version++;
  }
  for (const { request } of sent) await checkRequest(company, person, request);
  return [...reached, 'a transfer is sent', inXml.length < transfers.length && 'a transfer is to be entered by hand'];
}

function itemFor({ today }, request, invoice) {
  const discount = today <= invoice.until ? discountOf(request, invoice) : 0;
  return { invoice, minor: openOn(request, invoice) - discount, discount };
}

/** An invoice that is paid counts against the order, even if it is on hold. */
function isBeyondApproval(request, items) {
  const paid = items.map(({ invoice }) => invoice);
  const heldOn = paid.map((invoice) => invoice.heldOn);
  for (const invoice of paid) invoice.heldOn = undefined;
  const beyond = total(items.map(({ minor, discount }) => minor + discount)) > covered(request);
  for (const [index, invoice] of paid.entries()) invoice.heldOn = heldOn[index];
  return beyond;
}

function recordPaid(part, { finance }) {
  const { request, items } = part;
  const { id, invoiceIds } = finance.payments.at(-1);
  const minor = total(items.map((item) => item.minor));
  part.payment = { id, invoiceIds, minor, hadLeft: true, byBank: true, beyond: isBeyondApproval(request, items) };
  request.payments.push(part.payment);
  for (const { invoice, discount } of items) {
    invoice.paidByBank = true;
    // An invoice that was credited meanwhile may be too small for its discount.
    const credit = finance.invoices.find((each) => each.paymentId === id && each.creditsInvoiceId === invoice.id);
    if (discount > 0 && !invoice.credited) expect(credit, 'the discount').toBeDefined();
    if (!credit) continue;
    const leftThen = afterCredits(request, invoice) - discount;
    request.invoices.push({ id: credit.id, minor: -discount, credits: invoice, takenBy: part.payment, leftThen });
  }
  leaveFinanceIfSettled(request);
}

async function closeFile(company, person, file, dice) {
  const cancels = dice.chance(30);
  for (const transfer of file.transfers) transfer.status = cancels ? 'cancelled' : dice.chance(35) ? 'failed' : 'paid';
  const failed = file.transfers.filter(({ status }) => status === 'failed').map(({ endToEndId }) => endToEndId);
  const { bankFiles, requests } = person.api;
  await (cancels
    ? bankFiles.cancel(file.id, BECAUSE)
    : bankFiles.confirm(file.id, { paidOn: company.date(company.today), failed }));

  const parts = file.transfers.flatMap((transfer) => transfer.parts.map((part) => [part, transfer.status]));
  for (const [part, status] of parts) {
    company.history.push(`The transfer for ${part.request.number} is ${status}`);
    for (const { invoice } of part.items) invoice.sent = undefined;
    if (status === 'paid') recordPaid(part, await requests.get(part.request.id));
    if (status === 'paid' && dice.chance(60)) part.request.plan.unshift('void_payment');
    part.request.version++;
  }
  for (const [{ request }] of parts) await checkRequest(company, person, request);
  return file.transfers.map(({ status }) => `a transfer is ${status}`);
}

async function returnMoney(company, person, file, transfer) {
  await person.api.bankFiles.markReturned(file.id, transfer.endToEndId, BECAUSE);
  transfer.status = 'returned';
  for (const { request, items, payment } of transfer.parts) {
    company.history.push(`The money for ${request.number} comes back`);
    for (const { invoice } of items) invoice.paidByBank = false;
    request.version += payment.voided ? 1 : 2;
    if (!payment.voided) undoPayment({ request, item: payment });
  }
  for (const { request } of transfer.parts) await checkRequest(company, person, request);
  return ['a transfer is returned'];
}

/** What finance may do at the bank between two turns. */
export function visitBank(company, dice) {
  const person = company.people.find((each) => holds(each, 'finance'));
  if (!person) return [];
  const withStatus = (wanted) =>
    company.files.flatMap((file) => file.transfers.flatMap((each) => (each.status === wanted ? [[file, each]] : [])));
  const [open, paid] = [withStatus('sent'), withStatus('paid')];
  const waiting = company.suppliers.find(({ account }) => !account.confirmed);

  if (open.length > 0 && dice.chance(20)) return closeFile(company, person, dice.pick(open)[0], dice);
  if (paid.length > 0 && dice.chance(2)) return returnMoney(company, person, ...dice.pick(paid));
  if (dice.chance(waiting ? 10 : 5)) return changeAccount(company, person, waiting ?? dice.pick(company.suppliers));
  return dice.chance(50) ? makeFile(company, person, dice) : [];
}
