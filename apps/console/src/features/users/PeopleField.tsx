import { ActionIcon, Group, Input, Skeleton, Stack } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../forms/fields';
import { Icon } from '../../ui/Icon';
import { Person } from '../../ui/Person';
import { StatusBadge } from '../../ui/badges';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { PersonSelect } from './PersonSelect';
import { useUser } from './queries';

function ChosenPerson({ id, onRemove }: { id: string; onRemove: () => void }) {
  const user = useUser(id);
  if (!user) return <Skeleton height={36} />;
  return (
    <Group gap={8} wrap="nowrap">
      <Person name={user.name} detail={user.department || user.email} />
      {!user.active && <StatusBadge status="deactivated" />}
      <UnlessReadOnly>
        <ActionIcon ml="auto" aria-label={t('personField.remove', { name: user.name })} onClick={onRemove}>
          <Icon path={mdiClose} size={16} />
        </ActionIcon>
      </UnlessReadOnly>
    </Group>
  );
}

/** A list of people's ids. */
export function PeopleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const field = useField(props);
  const ids = useWatch({ control: props.control, name: props.name }) as string[];
  return (
    <Stack gap={8}>
      {field.readOnly ? (
        <Input.Wrapper label={props.label} labelElement="div" />
      ) : (
        <PersonSelect
          {...field}
          value={undefined}
          onChange={(id) => id && field.onChange([...new Set([...ids, id])])}
        />
      )}
      {ids.map((id) => (
        <ChosenPerson key={id} id={id} onRemove={() => field.onChange(ids.filter((other) => other !== id))} />
      ))}
    </Stack>
  );
}
