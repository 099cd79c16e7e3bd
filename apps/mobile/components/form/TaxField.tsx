import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { OptionalField } from './OptionalField';

export function TaxField<Values extends FieldValues>({
  currency,
  ...props
}: Pick<FieldProps<Values>, 'form' | 'name'> & { currency: string }) {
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
