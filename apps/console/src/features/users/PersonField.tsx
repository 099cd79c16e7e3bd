import { fold, workingRoles, type User } from '@countersign/core';
import { Group, Select, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { chevron, useField, type FieldProps } from '../../forms/fields';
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

/** An active person's id. The server searches, since a company can have thousands. */
export function PersonField<Values extends FieldValues, Input>({
  optional = false,
  ...props
}: FieldProps<Values, Input> & { optional?: boolean }) {
  const field = useField(props, () => undefined);
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 150);
  const found = useQuery({
    queryKey: ['people', q],
    queryFn: () => api.users.list({ q, active: true, sort: 'name' }),
    placeholderData: keepPreviousData,
  });
  const chosen = useUser(field.value);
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
      value={field.value || null}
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
      clearable={optional}
      clearSectionMode="clear"
      clearButtonProps={{ 'aria-label': t('personField.chooseNobody'), 'aria-hidden': false, tabIndex: 0 }}
      nothingFoundMessage={
        found.error?.message ?? (found.isFetching ? t('personField.searching') : t('personField.nobodyMatches'))
      }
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
