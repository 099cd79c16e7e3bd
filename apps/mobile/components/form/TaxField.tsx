import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionalField } from './OptionalField';
import type { TextFieldProps } from './TextField';

export function TaxField<Values extends FieldValues>({
  currency,
  ...props
}: Pick<TextFieldProps<Values>, 'form' | 'name' | 'onTyped'> & { currency: string }) {
  const { t } = useTranslation();
  return (
    <OptionalField
      {...props}
      prompt={t('common.addTax')}
      label={t('common.tax')}
      hint={t('common.taxHint')}
      unit={currency}
      inputMode="decimal"
    />
  );
}
