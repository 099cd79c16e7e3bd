import type { Supplier } from '@countersign/core';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { chevron, useField, type FieldProps } from '../../forms/fields';
import { api } from '../../services/api';
import { t } from '../../ui/messages';

const toOption = ({ id, name, taxNumber }: Supplier) => ({
  value: id,
  label: t('common.dottedList', { items: [name, taxNumber].filter(Boolean) }),
});

/** An active supplier's id. The server searches, since a company can have thousands. */
export function SupplierField<Values extends FieldValues, Input>(props: FieldProps<Values, Input>) {
  const field = useField(props, () => undefined);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Supplier[]>([]);
  const [q] = useDebouncedValue(typed.trim(), 150);
  const found = useQuery({ queryKey: ['active suppliers', q], queryFn: () => api.suppliers.list({ q, active: true }) });
  const listed = found.data?.items ?? [];
  const known = [...listed, ...chosen.filter(({ id }) => !listed.some((supplier) => supplier.id === id))];

  return (
    <Select
      {...field}
      {...chevron}
      value={field.value || null}
      data={known.map(toOption)}
      filter={() => listed.map(toOption)}
      searchable
      maxLength={100}
      openOnFocus={false}
      allowDeselect={false}
      nothingFoundMessage={found.error?.message ?? t(found.isPending ? 'common.loading' : 'common.nothingMatches')}
      onFocus={({ target }) => target.select()}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      onChange={(id) => {
        setChosen(known.filter((supplier) => supplier.id === id));
        field.onChange(id);
      }}
    />
  );
}
