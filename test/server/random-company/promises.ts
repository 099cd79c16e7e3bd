// What must hold after any move, said as simply as possible. A mistake that the oracle shares with the product shows here.
import { expect } from 'vitest';
import { converted, toMinor } from './amounts';
import { awaitsGoods, here, selection, signedOrder, total, valueUnder } from './goods';
import { atBank, isApproved, isDisputed } from './money';
import { holds } from './oracle';
import { catches } from './reviews';

/** The goods at the prices that were signed, with the tolerance and the advance, and a cent for rounding. */
function mostWithoutAcceptance(request) {
  const signed = signedOrder(request);
  const { value } = valueUnder(signed, request, here(request));
  const advance = request.ended ? 0 : selection(request).advance;
  return value + (value * request.tolerance + (signed.minor - value) * advance) / 100 + 1;
}

function checkPaid({ company, request }, { finance, timeline, waitingFor }) {
  const most = (acceptances) => Math.max(mostWithoutAcceptance(request), ...acceptances.map(({ minor }) => minor));
  const paid = toMinor(finance.paid);
  const { kind, invoiceIds } = timeline.at(-1);
  if (kind === 'payment_recorded' && !request.payments.at(-1).hadLeft) {
    const untouchable = request.invoices.filter(
      (invoice) => invoice.debit || invoice.sent || isDisputed(request, invoice),
    );
    expect(
      untouchable.filter(({ id }) => invoiceIds.includes(id)),
      'what a transfer must not pay',
    ).toEqual([]);
  }
  if (kind === 'sent_to_bank' || (kind === 'payment_recorded' && !request.payments.at(-1).hadLeft)) {
    const inForce = request.acceptances.filter((each) => each.kind !== 'loss' && each.paidByEnd === undefined);
    expect(paid + atBank(request), 'what is paid or sent').toBeLessThanOrEqual(most(inForce));
  }
  if (atBank(request) > 0)
    expect(atBank(request), 'what is at the bank').toBeLessThanOrEqual(toMinor(finance.outstanding));
  if (paid <= most(request.acceptances)) return;
  const wholeOrder = signedOrder(request).minor * (1 + request.tolerance / 100);
  if (request.payments.some(({ hadLeft }) => hadLeft) && awaitsGoods(request) && paid <= wholeOrder) return;
  const chasers = company.people.filter((person) => holds(person, 'finance')).map(({ id }) => id);
  expect(
    waitingFor.people.map(({ id }) => id),
    'who chases an excess',
  ).toEqual(expect.arrayContaining(chasers));
  if (chasers.length === 0) expect(waitingFor.stuck).toBeTruthy();
}

/** The last signer could have approved, as one request, all the parts that are approved by now. */
function checkAuthority({ company: { rates, secondAbove } }, detail) {
  const { authority, itemId } = detail.timeline.at(-1);
  const inMinor = ({ amount, currency }) => ({ minor: toMinor(amount), currency });
  const { currency } = detail.total;
  const parts = [detail, ...detail.linked]
    .filter(isApproved)
    .map((part) => converted(inMinor(part.total), currency, rates));
  const wholeIn = (other) => converted({ minor: total(parts), currency }, other, rates);

  if (authority.limit)
    expect(wholeIn(authority.limit.currency), 'all the parts').toBeLessThanOrEqual(toMinor(authority.limit.amount));
  if (secondAbove === null || wholeIn('EUR') <= secondAbove) return;
  const signers = detail.timeline.filter((entry) => entry.authority && entry.itemId === itemId).slice(-2);
  expect(new Set(signers.map(({ actor }) => actor.id)).size, 'how many signed').toBe(2);
}

/** Each rule that catches what was signed has had, since the last return, the word of someone whom it named, for nearly as much. */
function checkReviewed({ company: { rules, rates }, request }, { reviews, timeline }) {
  const { amount, currency } = timeline.at(-1).amount;
  const signed = { minor: toMinor(amount), currency };
  const asking = rules.filter(({ reviewers }) => reviewers.some((person) => person !== request.owner));
  for (const { everNamed } of asking.filter((rule) => catches(rule, request, signed, rates))) {
    const approved = request.approvals
      .filter(({ people }) => !people.includes(request.owner) && people.some((person) => everNamed.includes(person)))
      .map((approval) => converted(approval, currency, rates) ?? 0);
    expect(11 * Math.max(0, ...approved), 'the most that was reviewed').toBeGreaterThanOrEqual(10 * signed.minor);
  }
  expect(
    reviews.filter(({ status }) => status === 'open'),
    'the reviews that a signature passed',
  ).toEqual([]);
}

const SIGNATURES = ['first_signed', 'approved', 'change_first_signed', 'change_approved'];

export function checkPromises(scene, detail) {
  if (SIGNATURES.includes(detail.timeline.at(-1).kind)) checkReviewed(scene, detail);
  if (!isApproved(detail)) return;
  checkPaid(scene, detail);
  // A reorder takes the place of goods that were approved, so it does not add to the whole.
  const isSplitOnly = scene.request.group.every(({ reordered }) => !reordered);
  if (isSplitOnly && ['approved', 'change_approved'].includes(detail.timeline.at(-1).kind))
    checkAuthority(scene, detail);
}
