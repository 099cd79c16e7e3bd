import { isOldRate, OLD_RATE_DAYS, RateQuery, type ExchangeRate } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import { ListActions, NothingMatches } from '../../company/list-parts';
import { currencyName } from '../../company/options';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { Badge } from '../../ui/badges';
import { FilterBar, SearchBox } from '../../ui/filters';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';
import { useEditLabel } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { RateDrawer } from './RateDrawer';
import { formatRate } from './format-rate';

export function RatesPage() {
  const { currency: companyCurrency, timeZone } = useMe().company;
  const list = usePagedList({
    name: 'exchange-rates',
    schema: RateQuery,
    defaults: { sort: 'currency', total: 'true' },
    fetch: api.exchangeRates.list,
  });
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ rate?: ExchangeRate }>();

  const columns: Column<ExchangeRate>[] = [
    {
      header: t('common.currency'),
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
    {
      header: t('ratesPage.rate'),
      sort: 'rate',
      nowrap: true,
      cell: (rate) => <b>{formatRate(companyCurrency, rate).direct}</b>,
    },
    { header: t('ratesPage.inverse'), nowrap: true, cell: (rate) => formatRate(companyCurrency, rate).inverse },
    {
      header: t('ratesPage.updated'),
      sort: 'updatedAt',
      cell: ({ updatedAt }) => (
        <Group gap={8}>
          {formatDateTime(updatedAt, timeZone)}
          {isOldRate(Date.parse(updatedAt), list.query.dataUpdatedAt) && (
            <Badge tone="amber" icon={mdiAlertOutline} label={t('ratesPage.old', { days: OLD_RATE_DAYS })} />
          )}
        </Group>
      ),
    },
  ];
  const noRates = (
    <EmptyState icon={mdiSwapHorizontal} title={t('ratesPage.emptyTitle')}>
      {t('ratesPage.emptyHint', { currency: companyCurrency })}
    </EmptyState>
  );

  return (
    <>
      <PageHeader title={t('ratesPage.title')} subtitle={t('ratesPage.subtitle', { currency: companyCurrency })}>
        <ListActions
          kind="exchange-rates"
          filters={list.params}
          addLabel={t('ratesPage.addRate')}
          onAdd={() => setEditing({})}
        />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder={t('ratesPage.searchHint')} value={list.params.q} onChange={(q) => list.set({ q })} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('ratesPage.title')}
          list={list}
          columns={columns}
          rowKey={({ currency }) => currency}
          open={{
            label: ({ currency }) => editLabel({ name: currency }),
            run: (rate) => setEditing({ rate }),
          }}
          isSelected={({ currency }) => currency === editing?.rate?.currency}
          empty={list.params.q ? <NothingMatches /> : noRates}
        />
      </Card>
      {editing && <RateDrawer opened={editing.rate} onClose={() => setEditing(undefined)} />}
    </>
  );
}
