import { totalsPerCurrency, type Day, type OpenInvoice, type PaymentRunResult } from '@countersign/core';
import { Stack } from '@mantine/core';
import { Banner } from '../../ui/Banner';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { firstFew, formatAmounts } from '../../ui/format-lists';

interface PaymentDetails {
  paidOn: Day;
  reference: string;
}

/** A payment run as it was entered, with the server's result. */
export interface PaymentRun extends PaymentRunResult, PaymentDetails {
  invoices: OpenInvoice[];
}

const numbersOf = (invoices: OpenInvoice[]) => firstFew(invoices.map(({ number }) => number));

const describeDetails = ({ paidOn, reference }: PaymentDetails) =>
  reference
    ? t('paymentRun.paidWithReference', { day: formatDay(paidOn), reference })
    : t('paymentRun.paidWithoutReference', { day: formatDay(paidOn) });

const MOST_PAYMENTS = 3;

const boldHeading = (text: string) => ({ heading: <b key="heading">{text}</b> });

export function PaymentRunOutcome({ invoices, recorded, refused, paidOn, reference }: PaymentRun) {
  const invoicesOf = ({ requestId }: { requestId: string }) =>
    invoices.filter(({ request }) => request.id === requestId);
  const isAsEntered = (stored: PaymentDetails) => stored.paidOn === paidOn && stored.reference === reference;

  const asEntered = recorded.filter(isAsEntered);
  const paidNow = asEntered.flatMap(invoicesOf);
  const amounts = formatAmounts(totalsPerCurrency(asEntered.map(({ amount }) => amount)));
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
          {t.parts(
            'paymentRun.recorded',
            boldHeading(t('paymentRun.recordedHeading', { amounts, count: paidNow.length })),
            { numbers: numbersOf(paidNow) },
          )}
        </Banner>
      )}
      {paidEarlier.length > 0 && (
        <Banner tone="amber">
          <b>{t('paymentRun.alreadyRecorded', { numbers: numbersOf(paidEarlier), count: paidEarlier.length })}</b>{' '}
          {[...new Set(earlier.map(describeDetails))].slice(0, MOST_PAYMENTS).join(' ')} {t('paymentRun.unchanged')}
        </Banner>
      )}
      {failures.length > 0 && (
        <Banner tone="red">
          <Stack
            gap={4}
            mah={160}
            role="group"
            aria-label={t('paymentRun.notRecorded')}
            tabIndex={0}
            style={{ overflowY: 'auto' }}
          >
            {failures.map(({ requestId, lastChange, detail, unpaid }) => (
              <div key={requestId}>
                {t.parts(
                  'paymentRun.refused',
                  boldHeading(
                    t('paymentRun.refusedHeading', {
                      numbers: numbersOf(unpaid),
                      count: unpaid.length,
                      request: unpaid[0]?.request.number ?? '',
                    }),
                  ),
                  { reason: detail },
                )}{' '}
                {lastChange &&
                  t('paymentRun.lastChange', {
                    change: t(`timelineTitle.${lastChange.kind}`),
                    name: lastChange.actor.name,
                  })}
              </div>
            ))}
          </Stack>
        </Banner>
      )}
    </>
  );
}
