import { useTranslation } from 'react-i18next';
import { OptionList, PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { useCostCentres } from '@/queries/company';
import type { RequestFormState } from './draft-autosave';

/** Free text while the company lists no cost centres. */
export function CostCentreField({ form }: { form: RequestFormState }) {
  const { t } = useTranslation();
  const { data: centres, isPending } = useCostCentres();
  const label = t('editor.costCentre');
  if (!isPending && !centres?.length) return <TextField form={form} name="costCentre" label={label} />;

  const options = (centres ?? [])
    .filter(({ active }) => active)
    .map(({ code, name, department }) => ({
      id: code,
      title: `${code} ${name}`,
      note: department === name ? '' : (department ?? ''),
    }));
  return (
    <PickerField
      form={form}
      name="costCentre"
      label={label}
      nameOf={(code) => options.find(({ id }) => id === code)?.title ?? code}
    >
      {(picking) => <OptionList {...picking} options={options} searchHint={t('common.codeOrName')} />}
    </PickerField>
  );
}
