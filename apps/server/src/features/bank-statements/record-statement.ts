import {
  daysToSearch,
  isReturn,
  ownIdFinder,
  paymentDay,
  provePayments,
  statementWarnings,
  toAmount,
  totalsPerCurrency,
  type BankStatementResult,
  type Booking,
  type Proof,
  type TransferOutcome,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { sumBy } from '../../platform/collections';
import type { Database } from '../../platform/database/database';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { ownIdPrefix } from '../bank-files/own-ids';
import { settleTransfers } from '../bank-files/settle-transfers';
import { writeWithBank } from '../bank-files/transactions';
import { paymentsOfTransfers, sendRemittanceAdvice } from '../remittance/remittance-advice';
import { alertText, raiseAlerts, withoutKnownAlerts } from './alerts';
import { findMatches } from './find-matches';
import { knownTransfers, withInvoices } from './look-up';
import type { ReadStatements } from './read-statements';
import { returnReason, tellOfReturns, type ReturnedTransfer } from './returned-money';
import { toSuggestions } from './suggestions';

const TRANSFERS_PER_TURN = 10;

/** What the bookings would change now. */
async function newsIn(db: Database, bookings: readonly Booking[]) {
  const prefix = await ownIdPrefix(db);
  const idsOf = ownIdFinder(prefix);
  const ours = bookings.filter((booking) => isReturn(booking) || idsOf(booking).messageIds.length > 0);
  const messageIds = ours.flatMap((booking) => idsOf(booking).messageIds);
  const proof = provePayments(ours, await knownTransfers(db, messageIds, daysToSearch(ours.filter(isReturn))), prefix);

  const changed = await withInvoices(db, [...proof.paid, ...proof.returned].map(({ transfer }) => transfer));
  const invoices = new Map(changed.map((transfer) => [transfer.endToEndId, transfer.invoices]));
  const invoicesOf = ({ transfer }: Proof['paid'][number]) => invoices.get(transfer.endToEndId) ?? [];
  return {
    ...proof,
    alerts: await withoutKnownAlerts(db, proof.alerts),
    paidInvoices: sumBy(proof.paid, (each) => invoicesOf(each).length),
    returned: proof.returned.map((each): ReturnedTransfer => {
      const { endToEndId, fileId, supplier, amount } = each.transfer;
      const { bookedOn, reversal } = each.booking;
      return { endToEndId, fileId, supplier, ...toAmount(amount), invoices: invoicesOf(each), bookedOn, reversal };
    }),
  };
}

async function recordNews(services: Services, caller: Caller, bookings: readonly Booking[]) {
  const { db } = services;
  const { company } = caller;
  const news = await newsIn(db, bookings);
  // Returns come first, so that the payments are not judged as if that money were still gone.
  const outcomes = [
    ...news.returned.map((each): TransferOutcome => ({
      endToEndId: each.endToEndId,
      status: 'returned',
      comment: returnReason(translatorFor(company), each),
    })),
    ...news.paid.map(({ transfer, booking }): TransferOutcome => ({
      endToEndId: transfer.endToEndId,
      status: 'paid',
      paidOn: paymentDay(booking.bookedOn, company.today),
    })),
  ];
  const changed = [];
  for await (const batch of inTurns(batchesOf(outcomes, TRANSFERS_PER_TURN))) changed.push(...(await settleTransfers(services, caller, batch)));

  await raiseAlerts(services, caller, news.alerts);
  tellOfReturns(services, caller, news.returned);
  await sendRemittanceAdvice(services, caller, await paymentsOfTransfers(db, changed));
  return news;
}

async function warningsAbout(db: Database, caller: Caller, { statements, leftOut }: ReadStatements) {
  const t = translatorFor(caller);
  const paidFrom = await db.query.selectFrom('bankFiles').select('iban').distinct().execute();
  const ownIbans = [caller.company, ...paidFrom].flatMap(({ iban }) => iban ?? []);
  return [
    ...statementWarnings(statements, ownIbans).map(({ code, message }) => ({ code, message: t(message) })),
    ...leftOut.map(({ name, problem }) => ({ code: 'unreadable_file', message: t('statementFile.leftOut', { name, problem: t(problem) }) })),
  ];
}

/** Records all that a statement proves in one transaction, and then looks for what its other bookings may be. */
export async function recordStatement(services: Services, caller: Caller, read: ReadStatements, dryRun = false): Promise<BankStatementResult> {
  const { db, workers, secretKey } = services;
  const { bookings } = read;
  const t = translatorFor(caller);
  const news = dryRun ? await newsIn(db, bookings) : await writeWithBank(services, caller, (current) => recordNews(services, current, bookings));

  const others = bookings.filter((booking) => booking.booked && !news.matched.has(booking) && !news.doubted.has(booking));
  const found = others.length > 0 ? await workers.run(findMatches, { bookings: others, debitedIds: news.debitedIds }) : { recorded: [], suggested: [] };
  const recorded = new Set(found.recorded.map((index) => others[index]));
  const matches = found.suggested.flatMap(({ index, ...match }) => (others[index] ? { ...match, booking: others[index] } : []));
  return {
    debits: bookings
      .filter(({ booked, direction }) => booked && direction === 'out')
      .map((booking) => ({
        ...toAmount(booking.amount),
        bookedOn: booking.bookedOn,
        endToEndId: booking.endToEndIds.length === 1 ? (booking.endToEndIds[0] ?? null) : null,
        matched: news.matched.has(booking) || recorded.has(booking),
      })),
    paid: { invoices: news.paidInvoices, totals: totalsPerCurrency(news.paid.map(({ transfer }) => transfer.amount)) },
    returned: news.returned.map((each) => ({ ...each, reason: returnReason(t, each) })),
    doubts: news.doubts.map((doubt) => ({ ...doubt, message: t(doubt.message) })),
    alerts: news.alerts.map((alert) => ({ code: alert.kind, message: alertText(t, alert) })),
    suggestions: toSuggestions(secretKey, matches, others),
    warnings: await warningsAbout(db, caller, read),
  };
}
