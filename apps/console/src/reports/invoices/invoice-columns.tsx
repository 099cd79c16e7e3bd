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

function InvoiceName({ number, held, heldBy }: OpenInvoice) {
  if (!held) return <TwoLines main={number} />;
  const badge = <Badge tone="amber" icon={mdiPauseCircleOutline} label="Held" />;
  return (
    <TwoLines
      main={
        <>
          {number} {badge}
        </>
      }
      below={heldBy === 'overrun' ? 'Until the overrun is accepted' : 'Until the goods arrive'}
    />
  );
}

export const invoiceColumns = (today: Day): Column<OpenInvoice>[] => [
  { header: 'Supplier', sort: 'supplier', cell: ({ supplier }) => <b>{supplier.name}</b> },
  { header: 'Invoice', sort: 'number', cell: (invoice) => <InvoiceName {...invoice} /> },
  {
    header: 'Request',
    cell: ({ request }) => <TwoLines main={<RequestLink request={request} />} below={request.title} />,
  },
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
  const [some, more] = [onPage.some(ticks.has), ticks.canAddFrom(onPage)];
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
        disabled={!ticks.has(invoice) && !ticks.canAddFrom([invoice])}
        onChange={({ target }) => ticks.set([invoice], target.checked)}
      />
    ),
  };
}
