import { fold, workingRoles, type User } from '@countersign/core';
import { Group, Select, Text, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { chevron } from '../../forms/fields';
import { api, queryClient } from '../../services/api';
import { Avatar } from '../../ui/Person';
import { t } from '../../ui/messages';
import { useUser } from './queries';

function Candidate({ user }: { user: User }) {
  return (
    <Group gap={10} wrap="nowrap">
      <Avatar name={user.name} />
      <div>
        <b>{user.name}</b>
        <Text size="xs">
          {t('common.dottedList', {
            items: [user.department || user.email, ...workingRoles(user).map((role) => t(`role.${role}`))],
          })}
        </Text>
      </div>
    </Group>
  );
}

interface Props extends Omit<SelectProps, 'value' | 'onChange'> {
  /** Without it, the field is empty again after each choice. */
  value?: string;
  onChange: (id: string | null) => void;
}

/** Picks an active person. The server searches, since a company can have thousands. */
export function PersonSelect({ value, onChange, ...field }: Props) {
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 150);
  const found = useQuery({
    queryKey: ['people', q],
    queryFn: () => api.users.list({ q, active: true, sort: 'name' }),
    placeholderData: keepPreviousData,
  });
  const chosen = useUser(value);
  const listed = found.data?.items ?? [];
  const byName = listed.filter(({ name }) => fold(name).includes(fold(typed.trim())));
  // Until the server answers, show only matching names, so that a quick Enter cannot pick from the last search.
  const answered = q === typed.trim() && !found.isPlaceholderData;
  const matches = answered ? [...new Set([...byName, ...listed])] : byName;
  const people = new Map([...matches, ...(chosen ? [chosen] : [])].map((user) => [user.id, user]));
  const toOption = ({ id, name }: User) => ({ value: id, label: name });

  return (
    <Select
      {...field}
      {...chevron}
      value={value || null}
      searchValue={value === undefined ? typed : undefined}
      data={[...people.values()].map(toOption)}
      filter={() => matches.map(toOption)}
      renderOption={({ option }) => {
        const user = people.get(option.value);
        return user && <Candidate user={user} />;
      }}
      searchable
      maxLength={100}
      selectFirstOptionOnChange={typed !== '' && answered}
      openOnFocus={false}
      allowDeselect={false}
      clearSectionMode={field.clearable && value ? 'clear' : 'rightSection'}
      clearButtonProps={{ 'aria-label': t('personField.chooseNobody'), 'aria-hidden': false, tabIndex: 0 }}
      nothingFoundMessage={
        found.error?.message ?? (found.isFetching ? t('personField.searching') : t('personField.nobodyMatches'))
      }
      onFocus={({ target }) => target.select()}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      onChange={(id) => {
        if (id) queryClient.setQueryData(['user', id], people.get(id));
        onChange(id);
      }}
    />
  );
}
