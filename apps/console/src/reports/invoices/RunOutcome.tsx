import { totalsPerCurrency, type Day, type OpenInvoice, type PaymentRunResult } from '@countersign/core';
import { Stack } from '@mantine/core';
import { Banner } from '../../ui/Banner';
import { formatCount, formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { formatAmounts, formatFirstFew } from '../wording';

interface PaymentDetails {
  paidOn: Day;
  reference: string;
}

/** What was sent, and the answer. */
export interface Run extends PaymentRunResult, PaymentDetails {
  invoices: OpenInvoice[];
}

const numbersOf = (invoices: OpenInvoice[]) => formatFirstFew(invoices.map(({ number }) => number));

const describeDetails = ({ paidOn, reference }: PaymentDetails) =>
  `on ${formatDay(paidOn)} with ${reference ? `the reference “${reference}”` : 'no reference'}`;

export function RunOutcome({ invoices, recorded, refused, paidOn, reference }: Run) {
  const invoicesOf = ({ requestId }: { requestId: string }) =>
    invoices.filter(({ request }) => request.id === requestId);
  const isAsEntered = (stored: PaymentDetails) => stored.paidOn === paidOn && stored.reference === reference;

  const asEntered = recorded.filter(isAsEntered);
  const paidNow = asEntered.flatMap(invoicesOf);
  const earlier = [
    ...recorded
      .filter((payment) => !isAsEntered(payment))
      .flatMap((payment) => invoicesOf(payment).map(({ id }) => ({ ...payment, invoiceId: id }))),
    ...refused.flatMap(({ alreadyPaid }) => alreadyPaid),
  ];
  const paidEarlier = invoices.filter(({ id }) => earlier.some(({ invoiceId }) => invoiceId === id));
  const failures = refused
    .map((refusal) => ({ ...refusal, unpaid: invoicesOf(refusal).filter((each) => !paidEarlier.includes(each)) }))
    .filter(({ unpaid }) => unpaid.length > 0);

  return (
    <>
      {paidNow.length > 0 && (
        <Banner tone="green">
          <b>
            Recorded {formatAmounts(totalsPerCurrency(asEntered.map(({ amount }) => amount)))} for{' '}
            {formatCount(paidNow.length, 'invoice')}:
          </b>{' '}
          {numbersOf(paidNow)}.
        </Banner>
      )}
      {paidEarlier.length > 0 && (
        <Banner tone="amber">
          <b>Already recorded: {numbersOf(paidEarlier)},</b> as paid{' '}
          {formatFirstFew([...new Set(earlier.map(describeDetails))])}. What you entered now did not change that. To
          correct a payment, void it in the app and record it again.
        </Banner>
      )}
      {failures.length > 0 && (
        <Banner tone="red">
          <Stack gap={4} mah={160} role="group" aria-label="Not recorded" tabIndex={0} style={{ overflowY: 'auto' }}>
            {failures.map(({ requestId, lastChange, detail, unpaid }) => (
              <div key={requestId}>
                <b>
                  Not recorded: {numbersOf(unpaid)} on {unpaid[0]?.request.number}.
                </b>{' '}
                {detail}.
                {lastChange &&
                  ` Last change: ${t(`timelineTitle.${lastChange.kind}`)}, by ${lastChange.actor.name}. Check what is outstanding now, and tick it again if it is still to be recorded.`}
              </div>
            ))}
          </Stack>
        </Banner>
      )}
    </>
  );
}
