import { fold, readTypedNumber } from '@countersign/core';
import { Autocomplete, Checkbox, Select, Textarea, TextInput, type ComboboxItem } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { get, useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Icon } from '../ui/Icon';
import { DECIMAL_SEPARATOR, formatForTyping } from '../ui/format';
import { t } from '../ui/messages';
import { useReadOnly } from '../ui/read-only';

export interface FieldProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  name: Path<Values>;
  label: string;
  description?: ReactNode;
  placeholder?: string;
  disabled?: boolean;
  /** Takes the focus when its drawer opens. */
  first?: boolean;
}

export const chevron = {
  rightSection: <Icon path={mdiChevronDown} size={20} colour="var(--cs-ink)" />,
  rightSectionPointerEvents: 'none',
} as const;

const asText = (value: unknown) => (typeof value === 'string' || typeof value === 'number' ? String(value) : '');

/** `formatStored` writes a stored value as the field would show it, or gives undefined if it cannot. */
export function useField<Values extends FieldValues, Input>(
  { control, name, description, first, ...shown }: FieldProps<Values, Input>,
  formatStored: (stored: string) => string | undefined = (stored) => stored,
) {
  const { field, fieldState, formState } = useController({ control, name });
  const readOnly = useReadOnly();
  const stored = asText(get(formState.defaultValues, name));
  const [initiallyStored] = useState(stored);
  const value = asText(field.value);
  const changedByOther = stored !== initiallyStored && stored !== value;
  const theirs = formatStored(stored);
  const warning = theirs ? t('form.changedByOtherTo', { theirs }) : t('form.changedByOther');
  return {
    ...field,
    ...shown,
    value,
    readOnly,
    'data-read-only': readOnly || undefined,
    error: fieldState.error?.message,
    description: changedByOther ? warning : description,
    'data-autofocus': (first === true && !readOnly) || undefined,
    autoComplete: 'off',
  };
}

export function TextField<Values extends FieldValues, Input>({
  type,
  ...props
}: FieldProps<Values, Input> & { type?: 'email' | 'tel' | 'date' }) {
  return <TextInput {...useField(props)} type={type} />;
}

export function ParagraphField<Values extends FieldValues, Input>(props: FieldProps<Values, Input>) {
  return <Textarea {...useField(props)} rows={4} />;
}

export function CheckField<Values extends FieldValues, Input>({ control, name, label }: FieldProps<Values, Input>) {
  const {
    field: { value, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Checkbox
      {...field}
      checked={Boolean(value)}
      label={label}
      error={fieldState.error?.message}
      disabled={useReadOnly()}
    />
  );
}

/** Free text with suggestions. */
export function SuggestingField<Values extends FieldValues, Input>({
  suggestions,
  ...props
}: FieldProps<Values, Input> & { suggestions: string[] }) {
  return <Autocomplete {...useField(props)} {...(suggestions.length > 0 && chevron)} data={suggestions} limit={50} />;
}

/** Accepts the number format of the person's locale. The form gets a plain decimal, or the text if it is no number. */
export function NumberField<Values extends FieldValues, Input>({
  unit,
  whenEmpty = '',
  ...props
}: FieldProps<Values, Input> & { unit?: string; whenEmpty?: '' | null }) {
  const field = useField(props, formatForTyping);
  const [typed, setTyped] = useState('');
  const read = (text: string) => readTypedNumber(text, DECIMAL_SEPARATOR) ?? text.trim();
  return (
    <TextInput
      {...field}
      inputMode="decimal"
      rightSection={unit}
      rightSectionWidth={unit && 56}
      rightSectionPointerEvents="none"
      value={read(typed) === field.value ? typed : formatForTyping(field.value)}
      onChange={({ target }) => {
        setTyped(target.value);
        field.onChange(read(target.value) || whenEmpty);
      }}
    />
  );
}

/** So that "eur" offers the euro ahead of the WIR Euro. */
function bestFirst(options: ComboboxItem[], search: string): ComboboxItem[] {
  const placeIn = ({ label }: ComboboxItem) => fold(label).indexOf(fold(search.trim()));
  return options.filter((option) => placeIn(option) >= 0).sort((one, other) => placeIn(one) - placeIn(other));
}

interface Choices {
  options: readonly { value: string | number | null; label: string }[];
  searchable?: boolean;
}

export function SelectField<Values extends FieldValues, Input>({
  options,
  searchable,
  ...props
}: FieldProps<Values, Input> & Choices) {
  const data = options.map(({ value, label }) => ({ value: asText(value), label }));
  const field = useField(props, (stored) => data.find(({ value }) => value === stored)?.label);
  // Leaving the field selects the best match only if something was typed.
  const [typing, setTyping] = useState(false);
  return (
    <Select
      {...field}
      {...chevron}
      error={field.error && (field.value ? field.error : t('form.choose'))}
      data={data}
      searchable={searchable}
      filter={({ search }) => bestFirst(data, search)}
      openOnFocus={false}
      selectFirstOptionOnChange={typing}
      autoSelectOnBlur={typing}
      onInput={() => setTyping(true)}
      onDropdownClose={() => setTyping(false)}
      allowDeselect={false}
      nothingFoundMessage={t('common.nothingMatches')}
      onFocus={({ target }) => searchable && target.select()}
      onChange={(chosen) => field.onChange(options.find(({ value }) => asText(value) === chosen)?.value)}
    />
  );
}
