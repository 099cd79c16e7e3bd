import { PagedOpenInvoices, type BankFile, type OpenInvoice } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { mdiBankTransferOut, mdiCashMultiple, mdiCheckAll, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { Navigate } from 'react-router';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { ActionBar } from '../../ui/ActionBar';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { DayFilter } from '../../ui/DayFilter';
import { ExportButton } from '../../ui/ExportButton';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { FilterBar, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { MakeFileDrawer } from '../bank-files/MakeFileDrawer';
import { RestoreCheckBanner } from '../bank-files/RestoreCheckBanner';
import { bankFilePath, useBankStatus } from '../bank-files/queries';
import { PaymentRunDrawer, totalPaid, withDiscounts } from './PaymentRunDrawer';
import { PaymentRunOutcome, type PaymentRun } from './PaymentRunOutcome';
import { formatAmounts } from '../../ui/format-lists';
import { TickAllButton } from './TickAllButton';
import { HeldSuppliers, holdColumn, HoldDrawer } from './holds';
import { invoiceColumns, tickColumn } from './invoice-columns';
import { useTicks } from './useTicks';

function NoMatch() {
  return (
    <EmptyState icon={mdiMagnify} title={t('invoicesPage.noMatchTitle')}>
      {t('invoicesPage.noMatchHint')}
    </EmptyState>
  );
}

function NoOpenInvoices() {
  return (
    <EmptyState icon={mdiCheckAll} title={t('invoicesPage.emptyTitle')}>
      {t('invoicesPage.emptyHint')}
    </EmptyState>
  );
}

export function OpenInvoicesPage() {
  const { roles, company } = useMe();
  const list = usePagedList({
    name: 'open invoices',
    schema: PagedOpenInvoices,
    defaults: { sort: 'dueDate' },
    fetch: api.reports.openInvoices,
  });
  const report = list.query.data;
  const filtered = Boolean(list.params.q ?? list.params.dueBy);
  const onPage = report?.items ?? [];
  const complete = !filtered && !list.query.isPlaceholderData && onPage.length === report?.total;
  const ticks = useTicks({ invoices: onPage, complete });
  // A copy of the ticked invoices, so that a retry sends the same payments even if the list has changed.
  const [recording, setRecording] = useState<OpenInvoice[]>();
  const [sending, setSending] = useState<OpenInvoice[]>();
  const [made, setMade] = useState<BankFile>();
  const [lastRun, setLastRun] = useState<PaymentRun>();
  const [holding, setHolding] = useState<OpenInvoice>();
  const bank = useBankStatus();
  if (made) return <Navigate to={bankFilePath(made)} />;

  const hasBank = bank?.hasAccount ?? false;
  const { ticked } = ticks;
  const mayPay = roles.includes('finance');
  const described = invoiceColumns(company.today, ticks, bank !== undefined);
  const columns = mayPay ? [tickColumn(ticks, onPage, hasBank), ...described, holdColumn(setHolding)] : described;
  const subtitle =
    report &&
    (report.total > 0
      ? t('invoicesPage.countAndOutstanding', { count: report.total, amounts: formatAmounts(report.outstanding) })
      : t('invoicesPage.count', { count: report.total }));
  const paidToday = withDiscounts(ticked, company.today);
  const tickedSum = (
    <Text span fw={600} c="var(--cs-text)">
      {t(
        paidToday.some(({ discountTaken }) => discountTaken)
          ? 'invoicesPage.tickedAfterDiscounts'
          : 'invoicesPage.ticked',
        { count: ticked.length, amounts: totalPaid(paidToday) },
      )}
    </Text>
  );

  return (
    <>
      <PageHeader title={t('invoicesPage.title')} subtitle={subtitle}>
        <ExportButton name="open-invoices" filters={list.params} variant={mayPay ? 'outline' : 'filled'} />
      </PageHeader>
      <RestoreCheckBanner />
      {lastRun && <PaymentRunOutcome {...lastRun} />}
      {report && <HeldSuppliers suppliers={report.heldSuppliers} />}
      {report && report.discounts.length > 0 && (
        <Banner>{t('invoicesPage.canSave', { amounts: formatAmounts(report.discounts) })}</Banner>
      )}
      <FilterBar>
        <SearchBox placeholder={t('invoicesPage.searchHint')} value={list.params.q} onChange={(q) => list.set({ q })} />
        <DayFilter
          label={t('invoicesPage.dueBy')}
          value={list.params.dueBy}
          onChange={(dueBy) => list.set({ dueBy })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('invoicesPage.title')}
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          isSelected={ticks.has}
          empty={filtered ? <NoMatch /> : <NoOpenInvoices />}
        />
      </Card>
      {mayPay && (ticked.length > 0 || Boolean(report?.total)) && (
        <ActionBar
          status={ticked.length > 0 ? tickedSum : t(hasBank ? 'invoicesPage.tickToPayHint' : 'invoicesPage.tickHint')}
        >
          {ticked.length > 0 && (
            <Button variant="default" onClick={ticks.clear}>
              {t('invoicesPage.clear')}
            </Button>
          )}
          {hasBank && report && report.total > onPage.length && (
            <TickAllButton filter={list.params} total={report.total} ticks={ticks} />
          )}
          <Button
            variant={hasBank ? 'outline' : 'filled'}
            disabled={ticked.length === 0}
            leftSection={<Icon path={mdiCashMultiple} />}
            onClick={() => setRecording(ticked)}
          >
            {t('invoicesPage.recordPayments')}
          </Button>
          {hasBank && (
            <Button
              disabled={ticked.length === 0 || Boolean(bank?.uncheckedSince)}
              leftSection={<Icon path={mdiBankTransferOut} />}
              onClick={() => setSending(ticked)}
            >
              {t('bankPage.make.title')}
            </Button>
          )}
        </ActionBar>
      )}
      {holding && <HoldDrawer supplier={holding.supplier} invoice={holding} onClose={() => setHolding(undefined)} />}
      {sending && (
        <MakeFileDrawer
          invoices={sending}
          onClose={() => setSending(undefined)}
          onMade={(file) => {
            ticks.clear();
            setMade(file);
          }}
        />
      )}
      {recording && (
        <PaymentRunDrawer
          invoices={recording}
          onClose={() => setRecording(undefined)}
          onRecorded={(run) => {
            setLastRun(run);
            setRecording(undefined);
            ticks.clear();
            scrollTo({ top: 0 });
          }}
        />
      )}
    </>
  );
}
