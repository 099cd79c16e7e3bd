import { isCurrency, type IncomingInvoice, type IncomingStatus } from '@countersign/core';
import { Anchor, Text } from '@mantine/core';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { EMPTY_CELL, formatDateTime, formatDay, formatDecimal, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { requestUrl } from '../requests/links';
import { FindingBadges } from './findings';
import { nameOf, sellerOf } from './labels';

function totalOf({ read: { total, currency }, entries: [entry] }: IncomingInvoice): string {
  if (total === null) return entry ? formatMoney(entry.amount) : EMPTY_CELL;
  return currency && isCurrency(currency) ? formatMoney({ amount: total, currency }) : formatDecimal(total);
}

function Orders({ invoice: { order, entries } }: { invoice: IncomingInvoice }) {
  const numbers = new Map(entries.map(({ requestId, requestNumber }) => [requestId, requestNumber]));
  if (order) numbers.set(order.id, order.number);
  if (numbers.size === 0) return EMPTY_CELL;
  return Array.from(numbers, ([id, number]) => (
    <Anchor key={id} href={requestUrl({ id })} display="block" w="fit-content">
      {number}
    </Anchor>
  ));
}

const closedColumn = (status: IncomingStatus, timeZone: string): Column<IncomingInvoice> => ({
  header: t(`incomingPage.closedColumn.${status === 'recorded' ? status : 'dismissed'}`),
  cell: ({ closed }) => {
    if (!closed) return null;
    const when = formatDateTime(closed.at, timeZone);
    if (!closed.comment) return <TwoLines main={closed.by} below={when} />;
    return (
      <TwoLines
        main={<Text lineClamp={2}>{closed.comment}</Text>}
        below={t('incomingPage.closedBy', { name: closed.by, when })}
      />
    );
  },
});

export const incomingColumns = (status: IncomingStatus, timeZone: string): Column<IncomingInvoice>[] => [
  {
    header: t('common.supplier'),
    width: '22%',
    cell: (invoice) => (
      <div style={{ overflowWrap: 'anywhere', minWidth: 120 }}>
        <TwoLines main={<b>{sellerOf(invoice) ?? t('incomingPage.unknownSupplier')}</b>} below={invoice.file.name} />
      </div>
    ),
  },
  {
    header: t('incomingPage.column.invoice'),
    nowrap: true,
    cell: (invoice) => {
      const { read, entries } = invoice;
      const number = entries[0]?.number ?? (read.invoiceNumber ? nameOf(invoice) : EMPTY_CELL);
      return (
        <TwoLines
          main={
            <Text truncate maw={200}>
              {number}
            </Text>
          }
          below={read.issuedOn && formatDay(read.issuedOn)}
        />
      );
    },
  },
  {
    header: t('incomingPage.column.order'),
    nowrap: true,
    minor: true,
    cell: (invoice) => <Orders invoice={invoice} />,
  },
  {
    header: t('incomingPage.column.total'),
    align: 'right',
    nowrap: true,
    cell: (invoice) => <b>{totalOf(invoice)}</b>,
  },
  status === 'open'
    ? {
        header: t('incomingPage.column.findings'),
        width: '36%',
        cell: (invoice) => <FindingBadges invoice={invoice} />,
      }
    : closedColumn(status, timeZone),
];
