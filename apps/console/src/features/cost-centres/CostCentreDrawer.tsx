import { CostCentreInput, financialYear, financialYearName, type CostCentre } from '@countersign/core';
import { mdiWalletOutline } from '@mdi/js';
import { useCalendar } from '../../company/financial-years';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { NumberField, SuggestingField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { t } from '../../ui/messages';
import { PersonField } from '../users/PersonField';

interface Props {
  opened: CostCentre | undefined;
  /** The financial year whose budget is edited. The current one if it is left out. */
  year: number | undefined;
  onClose: () => void;
}

export function CostCentreDrawer({ opened, year, onClose }: Props) {
  const period = financialYear(useCalendar(), year);
  const { currency } = useMe().company;
  const departments = useSummary().data?.departments ?? [];
  const calls = { ...api.costCentres, get: (id: string) => api.costCentres.get(id, { year }) };
  const { stored: centre, save, reload } = useRecordEditor(calls, opened);
  const form = useSavingForm({
    schema: CostCentreInput,
    values: {
      code: centre?.code ?? '',
      name: centre?.name ?? '',
      department: centre?.department ?? '',
      budget: centre?.budget ?? null,
      ownerId: centre?.ownerId ?? null,
      active: centre?.active ?? true,
    },
    save: (input) => save({ ...input, year }).then(onClose),
    reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={centre?.name ?? t('costCentresPage.newTitle')}
      subtitle={centre?.code ?? t('costCentresPage.newSubtitle')}
      icon={mdiWalletOutline}
      form={form}
      submitLabel={centre ? t('common.saveChanges') : t('costCentresPage.addCostCentre')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label={t('costCentresPage.code')}
        description={t('costCentresPage.codeHint')}
        first
      />
      <TextField control={control} name="name" label={t('common.name')} />
      <SuggestingField control={control} name="department" label={t('common.department')} suggestions={departments} />
      <NumberField
        control={control}
        name="budget"
        label={
          period.current
            ? t('costCentresPage.budget')
            : t('costCentresPage.budgetFor', { year: financialYearName(period) })
        }
        unit={currency}
        whenEmpty={null}
        description={t('costCentresPage.budgetHint')}
      />
      <PersonField
        control={control}
        name="ownerId"
        label={t('costCentresPage.owner')}
        placeholder={t('costCentresPage.noOwner')}
        description={t('costCentresPage.ownerHint')}
        optional
      />
      {centre && (
        <>
          <ActiveField control={control} name="active" description={t('costCentresPage.activeHint')} />
          <HistoryLink subjectId={centre.id} />
        </>
      )}
    </FormDrawer>
  );
}
