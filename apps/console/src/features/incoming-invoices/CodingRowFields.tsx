import { readTypedNumber, type InvoiceFormValues, type LedgerAccount } from '@countersign/core';
import { ActionIcon, Group, Select, Stack, TextInput } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { useState } from 'react';
import { codedOptions, useCodingChoices } from '../../company/coding-choices';
import { chevron } from '../../forms/fields';
import { Icon } from '../../ui/Icon';
import { DECIMAL_SEPARATOR, formatForTyping } from '../../ui/format';
import { t } from '../../ui/messages';

type TypedRow = NonNullable<InvoiceFormValues['coding']>[number];

interface ChoiceProps {
  label: string;
  /** Names the choice of none. */
  none: string;
  list: LedgerAccount[] | undefined;
  value: string | null;
  onChange: (id: string | null) => void;
}

function Choice({ label, none, list, value, onChange }: ChoiceProps) {
  return (
    <Select
      {...chevron}
      flex={1}
      label={label}
      data={[{ value: '', label: none }, ...codedOptions(list, value)]}
      value={value ?? ''}
      searchable
      limit={100}
      selectFirstOptionOnChange
      allowDeselect={false}
      nothingFoundMessage={t('common.nothingMatches')}
      onFocus={({ target }) => target.select()}
      onChange={(id) => onChange(id === '' ? null : id)}
    />
  );
}

interface Props {
  row: TypedRow;
  number: number;
  currency: string;
  onChange: (row: TypedRow) => void;
  /** Left out for the only row, which is for the whole amount. */
  onRemove?: () => void;
}

const read = (text: string) => readTypedNumber(text, DECIMAL_SEPARATOR) ?? text.trim();

export function CodingRowFields({ row, number, currency, onChange, onRemove }: Props) {
  const choices = useCodingChoices();
  const [typed, setTyped] = useState('');
  return (
    <Stack gap={8} role="group" aria-label={t('coding.row', { number })}>
      <Group gap={8} align="end" wrap="nowrap">
        <Choice
          label={t('coding.account')}
          none={t('coding.defaultAccount')}
          list={choices?.ledgerAccounts}
          value={row.ledgerAccountId}
          onChange={(ledgerAccountId) => onChange({ ...row, ledgerAccountId })}
        />
        {onRemove && (
          <ActionIcon size={40} aria-label={t('coding.removeRow', { number })} onClick={onRemove}>
            <Icon path={mdiClose} size={20} />
          </ActionIcon>
        )}
      </Group>
      <Group gap={8} align="end" wrap="nowrap">
        {Boolean(choices?.taxCodes.length) && (
          <Choice
            label={t('coding.taxCode')}
            none={t('coding.noTaxCode')}
            list={choices?.taxCodes}
            value={row.taxCodeId}
            onChange={(taxCodeId) => onChange({ ...row, taxCodeId })}
          />
        )}
        {onRemove && (
          <TextInput
            flex={1}
            label={t('coding.amount')}
            inputMode="decimal"
            autoComplete="off"
            rightSection={currency}
            rightSectionWidth={56}
            rightSectionPointerEvents="none"
            value={read(typed) === row.amount ? typed : formatForTyping(row.amount)}
            onChange={({ target }) => {
              setTyped(target.value);
              onChange({ ...row, amount: read(target.value) });
            }}
          />
        )}
      </Group>
    </Stack>
  );
}
