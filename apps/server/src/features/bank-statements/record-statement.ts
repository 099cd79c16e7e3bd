import {
  countsOn,
  isClosed,
  isMoneyPaid,
  statementWarnings,
  sumBy,
  toAmount,
  totalsPerCurrency,
  type BankStatementResult,
  type Booking,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { alertText } from './alerts';
import { findMatches } from './find-matches';
import { withInvoices } from './look-up';
import type { ReadStatements } from './read-statements';
import { recordTransfers } from './record-transfers';
import { returnReason } from './returned-money';
import { toSuggestions } from './suggestions';

async function warningsAbout(db: Database, caller: Caller, { statements, leftOut }: ReadStatements) {
  const t = translatorFor(caller);
  const paidFrom = await db.query.selectFrom('bankFiles').select('iban').distinct().execute();
  const ownIbans = [caller.company, ...paidFrom].flatMap(({ iban }) => iban ?? []);
  return [
    ...statementWarnings(statements, ownIbans).map(({ code, message }) => ({ code, message: t(message) })),
    ...leftOut.map(({ name, problem }) => ({
      code: 'unreadable_file',
      message: t('statementFile.leftOut', { name, problem: t(problem) }),
    })),
  ];
}

function closedMonthWarning(caller: Caller, bookings: readonly Booking[]) {
  const { closedThrough } = caller.company;
  const late = bookings.find((booking) => isMoneyPaid(booking) && isClosed(booking.bookedOn, closedThrough));
  if (!late) return [];
  const firstOpen = countsOn(late.bookedOn, closedThrough);
  return [{ code: 'closed_month', message: translatorFor(caller)('statement.closedMonth', { firstOpen }) }];
}

/** Records all that a statement proves, and then suggests matches for its other bookings. */
export async function recordStatement(
  services: Services,
  caller: Caller,
  read: ReadStatements,
  dryRun = false,
): Promise<BankStatementResult> {
  const { db, workers, secretKey } = services;
  const { bookings } = read;
  const t = translatorFor(caller);
  const changes = await recordTransfers(services, caller, bookings, dryRun);
  const paid = await withInvoices(
    db,
    changes.paid.map(({ transfer }) => transfer),
  );

  const others = bookings.filter(
    (booking) => booking.booked && !changes.matched.has(booking) && !changes.doubted.has(booking),
  );
  const found =
    others.length > 0
      ? await workers.run(findMatches, { bookings: others, debitedIds: changes.debitedIds })
      : { recorded: [], suggested: [] };
  const recorded = new Set(found.recorded.map((index) => others[index]));
  const matches = found.suggested.flatMap(({ index, ...match }) =>
    others[index] ? { ...match, booking: others[index] } : [],
  );
  const newPayments = [...changes.paid, ...matches].map(({ booking }) => booking);
  return {
    debits: bookings
      .filter(({ booked, direction }) => booked && direction === 'out')
      .map((booking) => ({
        ...toAmount(booking.amount),
        bookedOn: booking.bookedOn,
        endToEndId: booking.endToEndId,
        matched: changes.matched.has(booking) || recorded.has(booking),
      })),
    paid: {
      invoices: sumBy(paid, ({ invoices }) => invoices.length),
      totals: totalsPerCurrency(paid.map(({ amount }) => amount)),
    },
    returned: changes.returned.map((each) => ({ ...each, reason: returnReason(t, each) })),
    doubts: changes.doubts.map((doubt) => ({ ...doubt, message: t(doubt.message) })),
    alerts: changes.alerts.map((alert) => ({ code: alert.kind, message: alertText(t, alert) })),
    suggestions: toSuggestions(secretKey, matches, others),
    warnings: [...(await warningsAbout(db, caller, read)), ...closedMonthWarning(caller, newPayments)],
  };
}
