import { Autocomplete, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { chevron, useField, type FieldProps } from '../../forms/fields';
import { api } from '../../services/api';

/** A cost centre's code, found by its code or name. It takes free text too, for a company that lists none. */
export function CostCentreField<Values extends FieldValues, Input>(props: FieldProps<Values, Input>) {
  const field = useField(props);
  const [q] = useDebouncedValue(field.value.trim(), 150);
  const { data } = useQuery({
    queryKey: ['cost-centre-choices', q],
    queryFn: () => api.costCentres.list({ q, active: true }),
    placeholderData: keepPreviousData,
  });
  const names = new Map(data?.items.map(({ code, name }) => [code, name]));
  return (
    <Autocomplete
      {...field}
      {...(names.size > 0 && chevron)}
      data={[...names.keys()]}
      filter={({ options }) => options}
      openOnFocus={false}
      renderOption={({ option: { value } }) => (
        <Text span>
          <b>{value}</b> {names.get(value)}
        </Text>
      )}
    />
  );
}
