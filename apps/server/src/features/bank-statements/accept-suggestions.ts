import {
  notVoided,
  paymentDay,
  perform,
  recordDebit,
  refuse,
  shortened,
  type AcceptedSuggestions,
  type Change,
  type Refusal,
  type TransferOutcome,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { msg, translatorFor } from '../../platform/messages';
import { digest } from '../../platform/secrets';
import { commitChange } from '../../purchases/actions/transactions';
import type { RequestWithActor, Services } from '../../purchases/services';
import { settleTransfers } from '../bank-files/settle-transfers';
import { loadApproved, writeWithBank } from '../bank-files/transactions';
import { paymentsOfTransfers, sendRemittanceAdvice, type PaymentKey } from '../remittance/remittance-advice';
import { returnReason } from './returned-money';
import { openToken, type Suggested } from './suggestions';

const changedSince = () => refuse('stale_version', { message: msg('statement.changedSince') });

async function anyCalledOff(db: Database, transferIds: readonly string[]): Promise<boolean> {
  for (const ids of batchesOf(transferIds)) {
    const calledOff = db.query
      .selectFrom('bankTransfers')
      .select('endToEndId')
      .where('endToEndId', 'in', ids)
      .where('status', 'in', ['cancelled', 'failed']);
    if (await calledOff.executeTakeFirst()) return true;
  }
  return false;
}

/** The step that a suggestion takes on one of its requests. A payment that is already voided needs none. */
function stepOn(
  request: RequestWithActor,
  { marks, debits, payments }: Suggested,
  comment: string,
): Change | Refusal | undefined {
  const { purchase, data } = request;
  const debit = debits.find(({ requestId }) => requestId === purchase.id);
  const reference = shortened(marks.endToEndId ?? marks.bankReference ?? '', 140).replace(/\s+/g, ' ');
  if (debit) return recordDebit(request, debit, { paidOn: paymentDay(marks.bookedOn, data.today), reference });
  const payment = notVoided(purchase.payments).find(({ id }) => payments.some((each) => each.id === id));
  return (
    payment &&
    perform(request, { name: 'void_payment', itemId: payment.id, input: { comment }, version: purchase.version })
  );
}

/** Gives the payments to tell suppliers of. It refuses before it has changed anything. */
async function accept(services: Services, caller: Caller, suggested: Suggested): Promise<PaymentKey[] | Refusal> {
  const { db } = services;
  const { company } = caller;
  const { marks, alike, transferIds, debits, payments, collected, reversal } = suggested;
  const [id, marksKey] = [
    digest(JSON.stringify([marks, transferIds, debits, payments])),
    digest(JSON.stringify(marks)),
  ];
  const earlier = await db.query
    .selectFrom('acceptedBookings')
    .select('id')
    .where('bookedOn', '=', marks.bookedOn)
    .where('marksKey', '=', marksKey)
    .execute();
  if (earlier.some((row) => row.id === id)) return [];
  if (earlier.length >= alike) return refuse('stale_version', { message: msg('statement.alreadyAccepted') });
  if (await anyCalledOff(db, transferIds)) return changedSince();

  const comment = returnReason(translatorFor(company), { ...marks, reversal });
  const requestIds = [...debits, ...payments].map(({ requestId }) => requestId);
  const requests = await loadApproved(db, caller, 'id', requestIds);
  if (requests.length < requestIds.length) return changedSince();
  const steps: [RequestWithActor, Change][] = [];
  for (const request of requests) {
    const step = stepOn(request, suggested, comment);
    if (step && !step.ok) return step;
    if (step) steps.push([request, step]);
  }

  const made: PaymentKey[] = [];
  for (const [request, step] of steps) {
    await commitChange(services, request, step);
    if (marks.direction === 'out' && step.event.itemId)
      made.push({ requestSeq: request.seq, paymentId: step.event.itemId });
  }
  const paidOn = paymentDay(marks.bookedOn, company.today);
  const outcomes = transferIds.map((endToEndId): TransferOutcome =>
    marks.direction === 'out' ? { endToEndId, status: 'paid', paidOn } : { endToEndId, status: 'returned', comment },
  );
  const changed = await settleTransfers(services, caller, outcomes);
  const paymentIds = made.map(({ paymentId }) => paymentId).join(' ');
  await db.query
    .insertInto('acceptedBookings')
    .values({ ...marks, id, marksKey, paymentIds })
    .execute();
  return collected ? [] : [...made, ...(await paymentsOfTransfers(db, changed))];
}

/** One that is refused holds up none of the others. Accepting one again changes nothing. */
export function acceptSuggestions(
  services: Services,
  signedIn: Caller,
  tokens: readonly string[],
): Promise<AcceptedSuggestions> {
  const t = translatorFor(signedIn);
  const suggestions = tokens.map((token) => openToken(services.secretKey, token));
  return writeWithBank(services, signedIn, async (caller) => {
    const refused: AcceptedSuggestions['refused'] = [];
    const made: PaymentKey[] = [];
    for await (const [index, suggested] of inTurns(suggestions.entries())) {
      const outcome = await accept(services, caller, suggested);
      if ('code' in outcome) refused.push({ index, code: outcome.code, detail: t(outcome.message) });
      else made.push(...outcome);
    }
    await sendRemittanceAdvice(services, caller, made);
    return { refused };
  });
}
