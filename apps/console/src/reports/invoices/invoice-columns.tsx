import { daysBetween, type Day, type OpenInvoice } from '@countersign/core';
import { Checkbox, Text } from '@mantine/core';
import { mdiPauseCircleOutline } from '@mdi/js';
import { Badge } from '../../ui/badges';
import { formatCount, formatDay, formatMoney } from '../../ui/format';
import type { Column } from '../../ui/Table';
import { RequestLink, TwoLines } from '../request-columns';
import classes from './OpenInvoices.module.css';
import type { Ticks } from './useTicks';

function dueIn(days: number) {
  if (days >= 0) return days === 0 ? 'Today' : `In ${formatCount(days, 'day')}`;
  return (
    <Text span inherit fw={600} c="var(--cs-red-text)">
      {formatCount(-days, 'day')} overdue
    </Text>
  );
}

/** Why an invoice cannot be ticked. */
function blockerOf(invoice: OpenInvoice, ticks: Ticks): string | undefined {
  const { payable } = invoice.request;
  if (ticks.has(invoice) || ticks.canAdd(invoice)) return undefined;
  if (invoice.heldBy === 'overrun') return 'Until the overrun is accepted';
  if (Number(payable.amount) === 0) return 'Until the goods arrive';
  return `Only ${formatMoney(payable)} may be paid on this request until more goods arrive`;
}

function InvoiceName({ invoice, ticks }: { invoice: OpenInvoice; ticks: Ticks }) {
  const name = (
    <>
      {invoice.number} {invoice.held && <Badge tone="amber" icon={mdiPauseCircleOutline} label="Held" />}
    </>
  );
  const skipped = ticks.has(invoice) && invoice.follows && !ticks.has(invoice.follows) ? invoice.follows : undefined;
  return (
    <TwoLines
      main={name}
      below={blockerOf(invoice, ticks) ?? (skipped && `${skipped.number} is due first, and stays open`)}
    />
  );
}

export const invoiceColumns = (today: Day, ticks: Ticks): Column<OpenInvoice>[] => [
  { header: 'Supplier', sort: 'supplier', cell: ({ supplier }) => <b>{supplier.name}</b> },
  {
    header: 'Invoice',
    sort: 'number',
    width: '26%',
    cell: (invoice) => <InvoiceName invoice={invoice} ticks={ticks} />,
  },
  {
    header: 'Request',
    cell: ({ request }) => <TwoLines main={<RequestLink request={request} />} below={request.title} />,
  },
  { header: 'Invoice date', minor: true, nowrap: true, cell: ({ issuedOn }) => formatDay(issuedOn) },
  {
    header: 'Due',
    sort: 'dueDate',
    nowrap: true,
    cell: ({ dueDate }) => <TwoLines main={formatDay(dueDate)} below={dueIn(daysBetween(today, dueDate))} />,
  },
  {
    header: 'Outstanding',
    align: 'right',
    cell: ({ amount, outstanding }) => (
      <TwoLines
        main={<b>{formatMoney(outstanding)}</b>}
        below={amount.amount !== outstanding.amount && `of ${formatMoney(amount)}`}
      />
    ),
  },
];

export function tickColumn(ticks: Ticks, onPage: OpenInvoice[]): Column<OpenInvoice> {
  const [some, more] = [onPage.some(ticks.has), onPage.some(ticks.canAdd)];
  return {
    header: 'Paid',
    width: 1,
    heading: (
      <Checkbox
        className={classes.tick}
        aria-label="Tick all on this page"
        checked={some && !more}
        indeterminate={some && more}
        disabled={!some && !more}
        onChange={() => ticks.set(onPage, more)}
      />
    ),
    cell: (invoice) => (
      <Checkbox
        className={classes.tick}
        aria-label={`Paid: ${invoice.number} from ${invoice.supplier.name}`}
        checked={ticks.has(invoice)}
        disabled={!ticks.has(invoice) && !ticks.canAdd(invoice)}
        onChange={({ target }) => ticks.set([invoice], target.checked)}
      />
    ),
  };
}
