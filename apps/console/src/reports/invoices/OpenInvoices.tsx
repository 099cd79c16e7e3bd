import { PagedOpenInvoices, type OpenInvoice } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { mdiCashMultiple, mdiCheckAll, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { api } from '../../api';
import { useMe } from '../../session/me';
import { ExportButton } from '../../spreadsheets/ExportButton';
import { ActionBar } from '../../ui/ActionBar';
import { Card } from '../../ui/Card';
import { FilterBar, SearchBox } from '../../ui/filters';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { PagedTable } from '../../ui/PagedTable';
import { PageHeader } from '../../ui/PageHeader';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { DayFilter } from '../DayFilter';
import { formatAmounts } from '../wording';
import { invoiceColumns, tickColumn } from './invoice-columns';
import { outstandingOn, PaymentRunDrawer } from './PaymentRunDrawer';
import { RunOutcome, type Run } from './RunOutcome';
import { useTicks } from './useTicks';

const noMatch = (
  <EmptyState icon={mdiMagnify} title="No open invoice matches">
    Try other words, or a later due date.
  </EmptyState>
);

const allPaid = (
  <EmptyState icon={mdiCheckAll} title="No open invoices">
    An invoice is listed here from when it is recorded in the app until it is paid.
  </EmptyState>
);

export function OpenInvoices() {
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
  // The run keeps its invoices as they were, so that a retry sends the same payments.
  const [recording, setRecording] = useState<OpenInvoice[]>();
  const [lastRun, setLastRun] = useState<Run>();

  const { ticked } = ticks;
  const pays = roles.includes('finance');
  const columns = [...(pays ? [tickColumn(ticks, onPage)] : []), ...invoiceColumns(company.today, ticks)];
  const owed = report?.total ? ` · ${formatAmounts(report.outstanding)} outstanding` : '';
  const tickedSum = (
    <Text span fw={600} c="var(--cs-text)">
      {formatCount(ticked.length, 'invoice')} ticked · {outstandingOn(ticked)}
    </Text>
  );

  return (
    <>
      <PageHeader title="Open invoices" subtitle={report && formatCount(report.total, 'invoice') + owed}>
        <ExportButton name="open-invoices" filters={list.params} variant={pays ? 'outline' : 'filled'} />
      </PageHeader>
      {lastRun && <RunOutcome {...lastRun} />}
      <FilterBar>
        <SearchBox
          placeholder="Supplier, invoice number or request"
          value={list.params.q}
          onChange={(q) => list.set({ q })}
        />
        <DayFilter label="Due by" value={list.params.dueBy} onChange={(dueBy) => list.set({ dueBy })} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Open invoices"
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          isSelected={ticks.has}
          empty={filtered ? noMatch : allPaid}
        />
      </Card>
      {pays && (ticked.length > 0 || Boolean(report?.total)) && (
        <ActionBar status={ticked.length > 0 ? tickedSum : 'Tick the invoices that a payment run paid.'}>
          {ticked.length > 0 && (
            <Button variant="default" onClick={ticks.clear}>
              Clear
            </Button>
          )}
          <Button
            disabled={ticked.length === 0}
            leftSection={<Icon path={mdiCashMultiple} />}
            onClick={() => setRecording(ticked)}
          >
            Record payments
          </Button>
        </ActionBar>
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
