import { PagedOpenInvoices } from '@countersign/core';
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
  const ticks = useTicks();
  const [recording, setRecording] = useState(false);
  const [lastRun, setLastRun] = useState<Run>();

  const { ticked } = ticks;
  const report = list.query.data;
  const pays = roles.includes('finance');
  const columns = [...(pays ? [tickColumn(ticks, report?.items ?? [])] : []), ...invoiceColumns(company.today)];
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
          empty={(list.params.q ?? list.params.dueBy) ? noMatch : allPaid}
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
            onClick={() => setRecording(true)}
          >
            Record payments
          </Button>
        </ActionBar>
      )}
      {recording && (
        <PaymentRunDrawer
          invoices={ticked}
          onClose={() => setRecording(false)}
          onRecorded={(result) => {
            setLastRun({ ...result, invoices: ticked });
            setRecording(false);
            ticks.clear();
            scrollTo({ top: 0 });
          }}
        />
      )}
    </>
  );
}
