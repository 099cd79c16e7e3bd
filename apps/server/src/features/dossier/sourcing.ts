import { advanceLabel, formatAmount, formatDay, type OfferView, type RequestDetail } from '@countersign/core';
import { t } from '../../platform/messages';
import { facts, heading, quiet, strong, table, type Block } from '../documents/typesetting/content';
import { phrase } from '../documents/typesetting/direction';
import { exchanged, inDays, shortDay, statusName, type Clock } from './labels';

const UNANSWERED = { sending: 'No answer', sent: 'No answer', failed: 'Not sent', unconfirmed: 'Mail not confirmed' };

export function invitations({ quotes }: RequestDetail, clock: Clock): Block[] {
  if (quotes.invitations.length === 0) return [];
  return [
    heading('Invitations to quote'),
    table(quotes.invitations, [
      { title: 'Supplier', width: 46, cell: ({ supplier }) => supplier.name },
      { title: 'Invited', width: 25, cell: ({ invitedAt }) => clock(invitedAt) },
      { title: 'Reply by', width: 15, cell: ({ replyBy }) => shortDay(replyBy) },
      {
        title: 'Outcome',
        width: 14,
        cell: ({ status, mail }) => (status === 'invited' ? UNANSWERED[mail] : statusName(status)),
      },
    ]),
  ];
}

const offerer = ({ supplier, reference, notes }: OfferView) => [
  supplier.name,
  quiet(reference && phrase`Quotation ${reference}`),
  quiet(notes),
];

function price(offer: OfferView, companyCurrency: string) {
  const { amount, currency, recoverableTax, converted, rate } = offer;
  const advanceTerms = advanceLabel(offer);
  const advance = advanceTerms && t(advanceTerms);
  const exchange =
    converted && rate
      ? exchanged({ amount: converted, currency: companyCurrency }, rate, currency)
      : 'No exchange rate';
  return [
    formatAmount({ amount, currency }),
    quiet(currency !== companyCurrency && exchange),
    quiet(recoverableTax && `${formatAmount({ amount: recoverableTax, currency })} recoverable tax`),
    quiet(advance && `Advance ${advance}`),
  ];
}

const standing = ({ status, cheapest, expired, withdrawn }: OfferView) => [
  status === 'selected' ? strong(statusName(status)) : statusName(status),
  quiet(cheapest && 'Cheapest'),
  quiet(expired && 'Expired'),
  quiet(withdrawn && 'Withdrawn'),
];

export function offers(request: RequestDetail, companyCurrency: string): Block[] {
  if (request.offers.length === 0) return [];
  return [
    heading('Offers'),
    table(request.offers, [
      { title: 'Supplier', width: 35, cell: offerer },
      { title: 'Total payable', width: 24, align: 'right', cell: (offer) => price(offer, companyCurrency) },
      { title: 'Lead time', width: 12, cell: ({ leadTimeDays }) => inDays(leadTimeDays) },
      { title: 'Valid until', width: 15, cell: ({ validUntil }) => shortDay(validUntil) },
      { title: 'Status', width: 14, cell: standing },
    ]),
  ];
}

export function order({ order: terms }: RequestDetail): Block[] {
  if (!terms) return [];
  const unplaced = terms.notOrderedYet ? 'Not ordered yet' : 'Not recorded';
  return [
    heading('Order'),
    facts(
      {
        Ordered: terms.placedOn ? formatDay(terms.placedOn) : unplaced,
        'Mailed to': terms.mailedTo,
        'Delivery due': formatDay(terms.dueOn),
        Late: terms.daysLate > 0 && [
          strong(inDays(terms.daysLate)),
          terms.missedDates.map(({ dueOn, movedOn }) => quiet(`Due ${shortDay(dueOn)}, moved ${shortDay(movedOn)}`)),
        ],
        // Until the order is placed, these two are only the company's defaults of today.
        'Deliver to': terms.placedOn && terms.deliverTo,
        'Payment terms': terms.placedOn && terms.paymentTerms,
        Quotation: terms.quoteReference,
      },
      { across: 3 },
    ),
  ];
}
