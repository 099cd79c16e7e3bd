import { t } from 'i18next';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/Field';
import { OptionList, PickerField } from '@/components/form/PickerField';
import { useCategories } from '@/queries/company';

export function CategoryField<Values extends FieldValues>(props: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const { data: categories = [] } = useCategories();
  return (
    <PickerField
      {...props}
      label={t('reviews.category')}
      nameOf={(categoryId) => categories.find(({ id }) => id === categoryId)?.name ?? ''}
    >
      {(picking) => (
        <OptionList
          {...picking}
          options={categories.map(({ id, name }) => ({ id, title: name, note: '' }))}
          searchHint={t('company.search')}
        />
      )}
    </PickerField>
  );
}
