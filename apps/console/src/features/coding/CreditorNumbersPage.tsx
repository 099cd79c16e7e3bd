import { CreditorNumberInput, SupplierQuery, type Supplier } from '@countersign/core';
import { mdiStoreOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { ActiveChips, ListActions, NothingMatches } from '../../company/list-parts';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { FilterBar, SearchBox } from '../../ui/filters';
import { EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';
import { useEditLabel } from '../../ui/read-only';
import { toast } from '../../ui/toast';
import { usePagedList } from '../../ui/usePagedList';
import { LedgerHeader } from '../ledger/LedgerHeader';

function CreditorNumberDrawer({ opened, onClose }: { opened: Supplier; onClose: () => void }) {
  const [{ id, name, creditorNumber, version }, setStored] = useState(opened);
  const sent = useRef<string[]>([]);
  const form = useSavingForm({
    schema: CreditorNumberInput,
    values: { creditorNumber },
    async save(input) {
      sent.current.push(input.creditorNumber);
      await api.suppliers.setCreditorNumber(id, { ...input, version });
      toast(t('companyList.saved', { name }));
      onClose();
    },
    // Finance may not read a supplier's audit log, so this cannot say who changed it.
    async reload() {
      const current = await api.suppliers.get(id);
      flushSync(() => setStored(current));
      const [was, now] = [creditorNumber, current.creditorNumber];
      if (now === was || sent.current.includes(now)) return [];
      const change = { field: 'creditorNumber', was: was || EMPTY_CELL, now: now || EMPTY_CELL, own: false };
      return [{ ...change, label: t('sheetColumn.creditorNumber'), author: t('codingPage.creditors.someoneElse') }];
    },
  });
  return (
    <FormDrawer
      title={name}
      subtitle={t('common.supplier')}
      icon={mdiStoreOutline}
      form={form}
      submitLabel={t('common.saveChanges')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="creditorNumber"
        label={t('sheetColumn.creditorNumber')}
        description={t('codingPage.creditors.hint')}
        first
      />
    </FormDrawer>
  );
}

const creditorColumns = (): Column<Supplier>[] => [
  { header: t('common.supplier'), sort: 'name', width: '45%', cell: ({ name }) => <b>{name}</b> },
  { header: t('suppliersPage.taxNumber'), cell: ({ taxNumber }) => taxNumber || EMPTY_CELL },
  { header: t('sheetColumn.creditorNumber'), cell: ({ creditorNumber }) => creditorNumber || EMPTY_CELL },
];

export function CreditorNumbersPage() {
  const list = usePagedList({
    name: 'suppliers',
    schema: SupplierQuery,
    defaults: { active: 'true', sort: 'name', total: 'true' },
    fetch: api.suppliers.list,
  });
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<Supplier>();

  return (
    <>
      <LedgerHeader subtitle={t('codingPage.creditors.subtitle')}>
        <ListActions kind="creditor-numbers" filters={list.params} />
      </LedgerHeader>
      <FilterBar>
        <SearchBox
          placeholder={t('suppliersPage.searchHint')}
          value={list.params.q}
          onChange={(q) => list.set({ q })}
        />
        <ActiveChips {...list} />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('importPage.kind.creditor-numbers.name')}
          list={list}
          columns={creditorColumns()}
          rowKey={({ id }) => id}
          open={{ label: editLabel, run: setEditing }}
          isSelected={({ id }) => id === editing?.id}
          empty={<NothingMatches />}
        />
      </Card>
      {editing && <CreditorNumberDrawer opened={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
