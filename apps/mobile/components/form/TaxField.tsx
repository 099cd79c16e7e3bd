import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** Most amounts need no tax stated, so the field waits behind a link. */
export function TaxField<Values extends FieldValues>({
  currency,
  ...props
}: Pick<FieldProps<Values>, 'form' | 'name'> & { currency: string }) {
  const { t } = useTranslation();
  const value: string = useWatch({ control: props.form.control, name: props.name });
  const [shown, setShown] = useState(value !== '');
  if (!shown) {
    return (
      <View className="items-start px-1">
        <LinkButton icon="plus-circle-outline" label={t('common.addTax')} onPress={() => setShown(true)} />
      </View>
    );
  }
  return (
    <TextField {...props} label={t('common.tax')} hint={t('common.taxHint')} unit={currency} inputMode="decimal" />
  );
}
