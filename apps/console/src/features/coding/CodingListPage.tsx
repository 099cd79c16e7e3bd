import { CodingListQuery, type CountedPage, type LedgerAccount } from '@countersign/core';
import { useState, type ComponentType } from 'react';
import { useCodingChoices } from '../../company/coding-choices';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { StatusBadge } from '../../ui/badges';
import { FilterBar, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { useEditLabel } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { LedgerHeader } from '../ledger/LedgerHeader';

export interface DrawerProps<Item> {
  opened: Item | undefined;
  onClose: () => void;
}

interface Props<Item> {
  name: 'ledgerAccounts' | 'taxCodes';
  icon: string;
  fetch: (query: CodingListQuery) => Promise<CountedPage<Item>>;
  /** Those between the name and the status. */
  columns?: Column<Item>[];
  Drawer: ComponentType<DrawerProps<Item>>;
}

const KINDS = { ledgerAccounts: 'ledger-accounts', taxCodes: 'tax-codes' } as const;

export function CodingListPage<Item extends LedgerAccount>({ name, icon, fetch, columns = [], Drawer }: Props<Item>) {
  const kind = KINDS[name];
  const defaults = { active: 'true', sort: 'code', total: 'true' };
  const list = usePagedList({ name: kind, schema: CodingListQuery, defaults, fetch });
  const hasNone = useCodingChoices()?.[name].length === 0;
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ item?: Item }>();
  const none = (
    <EmptyState icon={icon} title={t(`codingPage.${name}.emptyTitle`)}>
      {t(`codingPage.${name}.emptyHint`)}
    </EmptyState>
  );

  return (
    <>
      <LedgerHeader subtitle={t(`codingPage.${name}.subtitle`)}>
        <ListActions
          kind={kind}
          filters={list.params}
          addLabel={t(`codingPage.${name}.add`)}
          onAdd={() => setEditing({})}
        />
      </LedgerHeader>
      {!hasNone && (
        <FilterBar>
          <SearchBox placeholder={t('codingPage.searchHint')} value={list.params.q} onChange={(q) => list.set({ q })} />
          <ActiveChips {...list} />
        </FilterBar>
      )}
      <Card flush>
        <PagedTable
          label={t(`importPage.kind.${kind}.name`)}
          list={list}
          columns={[
            { header: t('sheetColumn.code'), sort: 'code', width: 160, cell: ({ code }) => <b>{code}</b> },
            { header: t('common.name'), cell: (item) => item.name },
            ...columns,
            {
              header: t('common.status'),
              width: 160,
              cell: ({ active }) => <StatusBadge status={active ? 'active' : 'deactivated'} />,
            },
          ]}
          rowKey={({ id }) => id}
          open={{ label: editLabel, run: (item) => setEditing({ item }) }}
          isSelected={({ id }) => id === editing?.item?.id}
          empty={hasNone ? none : <NothingMatches />}
        />
      </Card>
      {editing && <Drawer opened={editing.item} onClose={() => setEditing(undefined)} />}
    </>
  );
}
