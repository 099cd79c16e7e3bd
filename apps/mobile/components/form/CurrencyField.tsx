import { currenciesIn } from '@countersign/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/context/account';
import { currentLocale } from '@/i18n';
import { useRates } from '@/queries/company';
import type { FieldProps } from './Field';
import { OptionList, PickerField } from './PickerField';

/** The company's own currency comes first, then those that it has a rate for. */
export function CurrencyField<Values extends FieldValues>(props: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const { t } = useTranslation();
  const { company } = useUser();
  const { rates } = useRates();
  const rank = (code: string) => Number(code === company.currency) + Number(code in rates);
  return (
    <PickerField {...props} label={t('common.currency')} nameOf={(code) => code}>
      {(picking) => (
        <OptionList
          {...picking}
          searchHint={t('common.codeOrName')}
          options={currenciesIn(currentLocale())
            .map(({ code, name }) => ({ id: code, title: code, note: name }))
            .sort((a, b) => rank(b.id) - rank(a.id) || a.id.localeCompare(b.id))}
        />
      )}
    </PickerField>
  );
}
