import { isOldRate, OLD_RATE_DAYS, RateQuery, type ExchangeRate } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import { api } from '../api';
import { ListActions, NothingMatches } from '../company/list-parts';
import { useMe } from '../session/me';
import { Badge } from '../ui/badges';
import { Card } from '../ui/Card';
import { FilterBar, SearchBox } from '../ui/filters';
import { formatMoment } from '../ui/format';
import { PagedTable } from '../ui/PagedTable';
import { PageHeader } from '../ui/PageHeader';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/Table';
import { usePagedList } from '../ui/usePagedList';
import { RateDrawer } from './RateDrawer';
import { bothWays, currencyName } from './wording';

export function RatesPage() {
  const { currency: own, timeZone } = useMe().company;
  const list = usePagedList({
    name: 'exchange-rates',
    schema: RateQuery,
    defaults: { sort: 'currency', total: 'true' },
    fetch: api.exchangeRates.list,
  });
  const [editing, setEditing] = useState<{ rate?: ExchangeRate }>();

  const columns: Column<ExchangeRate>[] = [
    {
      header: 'Currency',
      sort: 'currency',
      cell: ({ currency }) => (
        <>
          <b>{currency}</b>
          <Text size="xs" c="dimmed">
            {currencyName(currency)}
          </Text>
        </>
      ),
    },
    { header: 'Rate', sort: 'rate', nowrap: true, cell: (rate) => <b>{bothWays(own, rate).forth}</b> },
    { header: 'The other way round', nowrap: true, cell: (rate) => bothWays(own, rate).back },
    {
      header: 'Updated',
      sort: 'updatedAt',
      cell: ({ updatedAt }) => (
        <Group gap={8}>
          {formatMoment(updatedAt, timeZone)}
          {isOldRate(Date.parse(updatedAt), list.query.dataUpdatedAt) && (
            <Badge tone="amber" icon={mdiAlertOutline} label={`Over ${OLD_RATE_DAYS} days old`} />
          )}
        </Group>
      ),
    },
  ];
  const noRates = (
    <EmptyState icon={mdiSwapHorizontal} title="No exchange rates yet">
      An offer that is not in {own} needs a rate before it can be held against an approval limit.
    </EmptyState>
  );

  return (
    <>
      <PageHeader title="Exchange rates" subtitle={`Against ${own}, for limits and budgets`}>
        <ListActions kind="exchange-rates" filters={list.params} addLabel="Add rate" onAdd={() => setEditing({})} />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder="Currency code or name" value={list.params.q} onChange={(q) => list.set({ q })} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Exchange rates"
          list={list}
          columns={columns}
          rowKey={({ currency }) => currency}
          open={{ label: ({ currency }) => `Edit ${currency}`, run: (rate) => setEditing({ rate }) }}
          isSelected={({ currency }) => currency === editing?.rate?.currency}
          empty={list.params.q ? <NothingMatches /> : noRates}
        />
      </Card>
      {editing && <RateDrawer opened={editing.rate} onClose={() => setEditing(undefined)} />}
    </>
  );
}
