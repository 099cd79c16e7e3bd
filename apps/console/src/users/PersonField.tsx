import { ROLE_NAMES, workingRoles, type User } from '@countersign/core';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { api, queryClient } from '../api';
import { chevron, useField, type FieldProps } from '../ui/fields';
import { Person } from '../ui/Person';
import { useUser } from './queries';

const describe = (user: User) =>
  [user.department || user.email, ...workingRoles(user).map((role) => ROLE_NAMES[role])].join(' · ');

/** An active person's id. The server searches, since a company can have thousands. */
export function PersonField<Values extends FieldValues, Input>({
  optional = false,
  ...props
}: FieldProps<Values, Input> & { optional?: boolean }) {
  const field = useField(props);
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 150);
  const found = useQuery({
    queryKey: ['people', q],
    queryFn: () => api.users.list({ q, active: true, sort: 'name' }),
    placeholderData: keepPreviousData,
  });
  const chosen = useUser(field.value);
  const matches = found.data?.items ?? [];
  const people = new Map([...matches, ...(chosen ? [chosen] : [])].map((user) => [user.id, user]));
  const toOption = ({ id, name }: User) => ({ value: id, label: name });

  return (
    <Select
      {...field}
      {...(!(optional && field.value) && chevron)}
      description={props.description}
      value={field.value || null}
      data={[...people.values()].map(toOption)}
      filter={() => matches.map(toOption)}
      renderOption={({ option }) => {
        const user = people.get(option.value);
        return user && <Person name={user.name} detail={describe(user)} />;
      }}
      searchable
      maxLength={100}
      selectFirstOptionOnChange={typed !== ''}
      openOnFocus={false}
      allowDeselect={false}
      clearable={optional}
      clearButtonProps={{ 'aria-label': 'Choose nobody', 'aria-hidden': false, tabIndex: 0 }}
      nothingFoundMessage={found.error?.message ?? (found.isFetching ? 'Searching…' : 'Nobody matches')}
      onFocus={({ target }) => target.select()}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      onChange={(id) => {
        if (id) queryClient.setQueryData(['user', id], people.get(id));
        field.onChange(id);
      }}
    />
  );
}
