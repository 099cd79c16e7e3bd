import { fold } from '@countersign/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { NoMatches } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icon-set';
import { Row } from '@/components/ui/Row';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { labelled } from '@/i18n/format';
import { showChange } from './concurrent-changes';
import { Field, PickedValue, type FieldProps } from './Field';

export interface PickerListProps {
  value: string;
  onPick: (value: string) => void;
}

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  icon?: IconName;
  /** For a field that most people leave empty: a link with these words stands in for it while it is. */
  prompt?: string;
  nameOf: (value: string) => string;
  /** The list, which opens in a sheet. */
  children: (picking: PickerListProps) => ReactNode;
}

export function PickerField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  icon = 'chevron-down',
  prompt,
  nameOf,
  children,
}: PickerFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const shown = nameOf(value);

  function onPick(picked: string) {
    onChange(picked);
    setOpen(false);
  }

  const sheet = open && (
    <Sheet tall title={label} onClose={() => setOpen(false)}>
      {children({ value, onPick })}
    </Sheet>
  );
  if (prompt && value === '') {
    return (
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="plus-circle-outline" label={prompt} onPress={() => setOpen(true)} />
        {sheet}
      </View>
    );
  }
  return (
    <Field label={label} hint={hint} error={error?.message} change={showChange(form.changes?.fields[name], nameOf)}>
      <Touchable
        aria-label={shown ? labelled(label, shown) : label}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        className="flex-1 rounded-sheet"
      >
        <PickedValue value={shown} placeholder={t('common.choose')} icon={icon} />
      </Touchable>
      {sheet}
    </Field>
  );
}

export interface PickOption {
  id: string;
  title: string;
  note: string;
}

export function OptionRow({ option: { id, title, note }, value, onPick }: PickerListProps & { option: PickOption }) {
  return (
    <View className="border-b border-line px-1">
      <Row
        title={title}
        note={note}
        colour={id === value ? 'ink' : 'text'}
        trailing={id === value && <Icon name="check" />}
        onPress={() => onPick(id)}
      />
    </View>
  );
}

/** A list that is all on the device, and is searched there. */
export function OptionList({
  options,
  searchHint,
  ...picking
}: PickerListProps & { options: PickOption[]; searchHint: string }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <Column className="pb-2">
        <SearchPill hint={searchHint} value={search} onSearch={setSearch} />
      </Column>
      <FlatList
        data={options.filter(({ title, note }) => fold(`${title} ${note}`).includes(fold(search)))}
        renderItem={({ item }) => (
          <Column>
            <OptionRow option={item} {...picking} />
          </Column>
        )}
        ListEmptyComponent={<NoMatches />}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
