import { briefReason, daysBetween, discountOn, type Day, type OpenInvoice } from '@countersign/core';
import { Anchor, Checkbox, Text } from '@mantine/core';
import { mdiBankOutline, mdiPauseCircleOutline } from '@mdi/js';
import { Link } from 'react-router';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { bankFilePath } from '../bank-files/queries';
import { BankBadge } from '../bank-files/transfer-parts';
import { RequestLink } from '../requests/request-columns';
import classes from './invoice-columns.module.css';
import type { Ticks } from './useTicks';

function dueIn(days: number) {
  if (days >= 0) return days === 0 ? t('common.today') : t('invoicesPage.dueIn', { count: days });
  return (
    <Text span inherit fw={600} c="var(--cs-red-text)">
      {t('invoicesPage.overdue', { count: -days })}
    </Text>
  );
}

/** Why an invoice cannot be ticked. */
function blockerOf(invoice: OpenInvoice, ticks: Ticks): string | undefined {
  const { payable } = invoice.request;
  if (ticks.has(invoice) || ticks.canAdd(invoice)) return undefined;
  if (invoice.dispute) return t('invoicesPage.heldFor', { reason: briefReason(invoice.dispute) });
  if (invoice.supplierDispute) return t('invoicesPage.heldWithSupplier');
  if (invoice.directDebit) return t('invoicesPage.collected');
  if (invoice.heldBy === 'overrun') return t('invoicesPage.heldForOverrun');
  if (Number(payable.amount) === 0) return t('invoicesPage.heldForGoods');
  return t('invoicesPage.partlyPayable', { payable });
}

function InvoiceName({ invoice, ticks, seesFiles }: { invoice: OpenInvoice; ticks: Ticks; seesFiles: boolean }) {
  const { bankFileId } = invoice;
  const name = (
    <>
      {invoice.number}{' '}
      {invoice.held && <Badge tone="amber" icon={mdiPauseCircleOutline} label={t('invoicesPage.held')} />}
      {invoice.held && (invoice.directDebit || bankFileId) && ' '}
      {bankFileId && <BankBadge status="sent" />}
      {invoice.directDebit && <Badge tone="blue" icon={mdiBankOutline} label={t('invoicesPage.directDebit')} />}
    </>
  );
  if (bankFileId) {
    const link = (
      <Anchor component={Link} to={bankFilePath({ id: bankFileId })} inherit>
        {t('invoicesPage.openBankFile')}
      </Anchor>
    );
    return <TwoLines main={name} below={seesFiles && link} />;
  }
  const skipped = ticks.has(invoice) && invoice.follows && !ticks.has(invoice.follows) ? invoice.follows : undefined;
  return (
    <TwoLines
      main={name}
      below={blockerOf(invoice, ticks) ?? (skipped && t('invoicesPage.earlierStaysOpen', { number: skipped.number }))}
    />
  );
}

function Outstanding({ invoice, today }: { invoice: OpenInvoice; today: Day }) {
  const { amount, outstanding, discount } = invoice;
  const saving = invoice.heldBy !== 'dispute' && discountOn(invoice, today);
  return (
    <>
      <TwoLines
        main={<b>{formatMoney(outstanding)}</b>}
        below={amount.amount !== outstanding.amount && t('invoicesPage.ofAmount', { amount })}
      />
      {saving && discount && (
        <Text size="xs" fw={600} c="var(--cs-green-text)" style={{ whiteSpace: 'normal' }}>
          {t('invoicesPage.saving', { saving, until: formatDay(discount.until) })}
        </Text>
      )}
    </>
  );
}

export const invoiceColumns = (today: Day, ticks: Ticks, seesFiles: boolean): Column<OpenInvoice>[] => [
  { header: t('common.supplier'), sort: 'supplier', cell: ({ supplier }) => <b>{supplier.name}</b> },
  {
    header: t('invoicesPage.invoice'),
    sort: 'number',
    width: '26%',
    cell: (invoice) => <InvoiceName invoice={invoice} ticks={ticks} seesFiles={seesFiles} />,
  },
  {
    header: t('invoicesPage.request'),
    cell: ({ request }) => <TwoLines main={<RequestLink request={request} />} below={request.title} />,
  },
  { header: t('invoicesPage.invoiceDate'), minor: true, nowrap: true, cell: ({ issuedOn }) => formatDay(issuedOn) },
  {
    header: t('invoicesPage.due'),
    sort: 'dueDate',
    nowrap: true,
    cell({ dueDate, heldBy, directDebit, bankFileId }) {
      const isToTransfer = heldBy !== 'dispute' && !directDebit && !bankFileId;
      return <TwoLines main={formatDay(dueDate)} below={isToTransfer && dueIn(daysBetween(today, dueDate))} />;
    },
  },
  {
    header: t('invoicesPage.outstanding'),
    align: 'right',
    cell: (invoice) => <Outstanding invoice={invoice} today={today} />,
  },
];

export function tickColumn(ticks: Ticks, onPage: OpenInvoice[], hasBank: boolean): Column<OpenInvoice> {
  const [some, more] = [onPage.some(ticks.has), onPage.some(ticks.canAdd)];
  return {
    header: t(hasBank ? 'invoicesPage.pay' : 'invoicesPage.paid'),
    width: 1,
    heading: (
      <Checkbox
        className={classes.tick}
        aria-label={t('invoicesPage.tickAll')}
        checked={some && !more}
        indeterminate={some && more}
        disabled={!some && !more}
        onChange={() => ticks.set(onPage, more)}
      />
    ),
    cell: (invoice) => (
      <Checkbox
        className={classes.tick}
        aria-label={t(hasBank ? 'invoicesPage.tickToPay' : 'invoicesPage.tick', {
          number: invoice.number,
          supplier: invoice.supplier.name,
        })}
        checked={ticks.has(invoice)}
        disabled={!ticks.has(invoice) && !ticks.canAdd(invoice)}
        onChange={({ target }) => ticks.set([invoice], target.checked)}
      />
    ),
  };
}
