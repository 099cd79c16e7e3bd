import type { OfferView } from '@countersign/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Field';
import { OptionRow, PickerField } from '@/components/form/PickerField';
import { showSupplierNote } from './offer-words';
import { SupplierList } from './SupplierList';

export function SupplierField<Values extends FieldValues>({
  start,
  ...props
}: Pick<FieldProps<Values>, 'form' | 'name'> & { start?: OfferView['supplier'] }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(start);
  return (
    <PickerField
      {...props}
      label={t('offer.supplier')}
      icon="magnify"
      hint={chosen && showSupplierNote(chosen)}
      nameOf={() => chosen?.name ?? ''}
    >
      {({ value, onPick }) => (
        <SupplierList>
          {(supplier) => (
            <OptionRow
              option={{ id: supplier.id, title: supplier.name, note: showSupplierNote(supplier) }}
              value={value}
              onPick={() => {
                setChosen(supplier);
                onPick(supplier.id);
              }}
            />
          )}
        </SupplierList>
      )}
    </PickerField>
  );
}
