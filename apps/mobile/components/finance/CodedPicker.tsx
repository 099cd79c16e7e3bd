import { codeAndName, type LedgerAccount } from '@countersign/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Field';
import { OptionList, PickerField } from '@/components/form/PickerField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  list: readonly LedgerAccount[];
  /** Names the choice of none. */
  none: string;
  prompt?: string;
}

/** Chooses a ledger account or a tax code. */
export function CodedPicker<Values extends FieldValues>({ list, none, ...field }: Props<Values>) {
  const { t } = useTranslation();
  function nameOf(chosenId: string) {
    const chosen = list.find(({ id }) => id === chosenId);
    return chosen ? codeAndName(chosen) : none;
  }
  return (
    <PickerField {...field} nameOf={nameOf}>
      {(picking) => (
        <OptionList
          {...picking}
          options={[
            { id: '', title: none, note: '' },
            ...list.filter(({ active }) => active).map(({ id, code, name }) => ({ id, title: name, note: code })),
          ]}
          searchHint={t('invoice.coding.searchHint')}
        />
      )}
    </PickerField>
  );
}
