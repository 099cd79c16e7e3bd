import type { OfferView } from '@countersign/core';
import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Field';
import { OptionRow, PickerField } from '@/components/form/PickerField';
import { showSupplierNote } from './supplier-labels';
import { SupplierList } from './SupplierList';

interface SupplierFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'> {
  start?: OfferView['supplier'];
  /** Shown while the field is empty, for a supplier that is not listed yet. */
  proposedName?: string;
  /** Takes what was looked for in the list. */
  onPropose?: (searched: string) => void;
}

export function SupplierField<Values extends FieldValues>({
  start,
  proposedName = '',
  onPropose,
  ...props
}: SupplierFieldProps<Values>) {
  const { t } = useTranslation();
  // The value also changes when someone else corrects the offer.
  const [known, setKnown] = useState(start ? [start] : []);
  const find = (id: string) => known.find((supplier) => supplier.id === id);
  if (start && !find(start.id)) setKnown([...known, start]);
  const chosen = find(useWatch({ control: props.form.control, name: props.name }));
  return (
    <PickerField
      {...props}
      label={t('offer.supplier')}
      icon="magnify"
      hint={chosen && showSupplierNote(chosen)}
      nameOf={(id) => find(id)?.name ?? proposedName}
    >
      {({ value, onPick }) => (
        <SupplierList
          onPropose={
            onPropose &&
            ((searched) => {
              onPick(value);
              onPropose(searched);
            })
          }
        >
          {(supplier) => (
            <OptionRow
              option={{ id: supplier.id, title: supplier.name, note: showSupplierNote(supplier) }}
              value={value}
              onPick={() => {
                setKnown([...known, supplier]);
                onPick(supplier.id);
              }}
            />
          )}
        </SupplierList>
      )}
    </PickerField>
  );
}
