import { totalsPerCurrency, type OpenInvoice, type PaymentRunResult } from '@countersign/core';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/format';
import { formatAmounts, formatList } from '../wording';

export interface Run extends PaymentRunResult {
  invoices: OpenInvoice[];
}

export function RunOutcome({ invoices, recorded, refused }: Run) {
  const invoicesOf = ({ requestId }: { requestId: string }) =>
    invoices.filter(({ request }) => request.id === requestId);
  const numbers = (some: OpenInvoice[]) => formatList(some.map(({ number }) => number));
  const paid = recorded.flatMap(invoicesOf);
  return (
    <>
      {paid.length > 0 && (
        <Banner tone="green">
          <b>
            Recorded {formatAmounts(totalsPerCurrency(recorded.map(({ amount }) => amount)))} for{' '}
            {formatCount(paid.length, 'invoice')}:
          </b>{' '}
          {numbers(paid)}.
        </Banner>
      )}
      {refused.map((refusal) => {
        const unpaid = invoicesOf(refusal);
        return (
          <Banner key={refusal.requestId} tone="red">
            <b>
              Not recorded: {numbers(unpaid)} on {unpaid[0]?.request.number}.
            </b>{' '}
            {refusal.detail}.
            {refusal.code === 'stale_version' &&
              ' Check what is outstanding now, and tick it again if it is still to be recorded.'}
          </Banner>
        );
      })}
    </>
  );
}
