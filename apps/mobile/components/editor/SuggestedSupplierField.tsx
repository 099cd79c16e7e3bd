import type { Named } from '@countersign/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { OptionRow, PickerField } from '@/components/form/PickerField';
import { showSupplierNote } from '@/components/suppliers/supplier-labels';
import { SupplierList } from '@/components/suppliers/SupplierList';
import { LinkButton } from '@/components/ui/Button';
import type { RequestFormState } from './draft-autosave';

export function nameSupplier({ setValue }: RequestFormState, { id, name }: Named): void {
  setValue('suggestedSupplierName', name);
  setValue('suggestedSupplierId', id);
}

export function SuggestedSupplierField({ form }: { form: RequestFormState }) {
  const { control } = form;
  const name = useWatch({ control, name: 'suggestedSupplierName' });
  return (
    <PickerField
      form={{ control }}
      name="suggestedSupplierId"
      prompt={t('editor.nameSupplier')}
      label={t('editor.supplier')}
      hint={t('editor.supplierHint')}
      icon="magnify"
      nameOf={() => name}
    >
      {({ value, onPick }) => {
        function pick(supplier: Named) {
          nameSupplier(form, supplier);
          onPick(supplier.id);
        }
        return (
          <>
            {value !== '' && (
              <View className="items-start px-5 pb-1">
                <LinkButton icon="close" label={t('editor.noSupplier')} onPress={() => pick({ id: '', name: '' })} />
              </View>
            )}
            <SupplierList>
              {(supplier) => (
                <OptionRow
                  option={{ id: supplier.id, title: supplier.name, note: showSupplierNote(supplier) }}
                  value={value}
                  onPick={() => pick(supplier)}
                />
              )}
            </SupplierList>
          </>
        );
      }}
    </PickerField>
  );
}
