import { timingSafeEqual } from 'node:crypto';
import {
  cautionsAbout,
  groupBy,
  invalid,
  marksOf,
  toAmount,
  totalMinor,
  type BankSuggestion,
  type Booking,
  type BookingMarks,
  type DebitOnRequest,
  type Match,
} from '@countersign/core';
import { Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { sign } from '../../platform/secrets';

/**
 * A suggestion may quote an unrelated entry, such as a salary, so it is not stored. It travels in its token, which the
 * server signs.
 */
export interface Suggested extends Pick<Booking, 'collected' | 'reversal'> {
  marks: BookingMarks;
  /** How many of the statement's bookings have these very marks. */
  alike: number;
  transferIds: string[];
  debits: (DebitOnRequest & { requestId: string })[];
  /** The payments whose money came back. */
  payments: { requestId: string; id: string }[];
}

const signatureOf = (secretKey: string, content: string) => sign(secretKey, 'bank suggestion', content);

function tokenOf(secretKey: string, suggested: Suggested): string {
  const content = Buffer.from(JSON.stringify(suggested)).toString('base64url');
  return `${content}.${signatureOf(secretKey, content)}`;
}

export function openToken(secretKey: string, token: string): Suggested {
  const [content = '', signature = ''] = token.split('.');
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureOf(secretKey, content))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw new Refused(invalid('tokens', msg('statement.unknownSuggestion')));
  return JSON.parse(Buffer.from(content, 'base64url').toString()) as Suggested;
}

function targetsOf(parts: Match['parts']): Pick<Suggested, 'transferIds' | 'debits' | 'payments'> {
  const records = parts.map(({ candidate }) => candidate.record);
  const invoices = parts.flatMap(({ candidate: { record }, amount }) =>
    'invoice' in record ? { ...record.invoice, amount } : [],
  );
  return {
    transferIds: records.flatMap((record) => ('transfer' in record ? record.transfer.endToEndId : [])),
    payments: records.flatMap((record) =>
      'payment' in record ? { requestId: record.payment.requestId, id: record.payment.id } : [],
    ),
    debits: [...groupBy(invoices, ({ request }) => request.id)].map(([requestId, own]) => ({
      requestId,
      invoiceIds: own.map(({ id }) => id),
      amount: { ...own[0].amount, minor: totalMinor(own) },
    })),
  };
}

/** `bookings` are all that the matches were found among. */
export function toSuggestions(
  secretKey: string,
  matches: readonly Match[],
  bookings: readonly Booking[],
): BankSuggestion[] {
  const amounts = new Set(matches.map(({ booking }) => booking.amount.minor));
  const keyOf = (booking: Booking) => JSON.stringify(marksOf(booking));
  const alike = groupBy(
    bookings.filter(({ amount }) => amounts.has(amount.minor)),
    keyOf,
  );
  return matches.map(({ booking, parts, reasons }) => {
    const { direction, bookedOn, name, text, collected, reversal } = booking;
    const candidates = parts.map(({ candidate }) => candidate);
    return {
      token: tokenOf(secretKey, {
        marks: marksOf(booking),
        alike: alike.get(keyOf(booking))?.length ?? 1,
        collected,
        reversal,
        ...targetsOf(parts),
      }),
      ...toAmount(booking.amount),
      direction,
      bookedOn,
      name,
      text,
      suppliers: [...new Map(candidates.map(({ supplier }) => [supplier.id, supplier])).values()],
      invoices: candidates.flatMap(({ invoices }) => invoices),
      reasons,
      cautions: cautionsAbout(booking, candidates),
    };
  });
}
