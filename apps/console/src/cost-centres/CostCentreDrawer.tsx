import { CostCentreInput, type CostCentre } from '@countersign/core';
import { mdiWalletOutline } from '@mdi/js';
import { api } from '../api';
import { ActiveField, HistoryLink } from '../company/list-parts';
import { useSummary } from '../company/queries';
import { useRecord } from '../company/useRecord';
import { useMe } from '../session/me';
import { NumberField, SuggestingField, TextField } from '../ui/fields';
import { FormDrawer } from '../ui/FormDrawer';
import { useSavingForm } from '../ui/useSavingForm';

export function CostCentreDrawer({ opened, onClose }: { opened: CostCentre | undefined; onClose: () => void }) {
  const { currency } = useMe().company;
  const departments = useSummary().data?.departments ?? [];
  const { stored: centre, save, reload } = useRecord(api.costCentres, opened);
  const form = useSavingForm({
    schema: CostCentreInput,
    values: {
      code: centre?.code ?? '',
      name: centre?.name ?? '',
      department: centre?.department ?? '',
      budget: centre?.budget ?? null,
      active: centre?.active ?? true,
    },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={centre?.name ?? 'New cost centre'}
      subtitle={centre?.code ?? 'Each request is booked to one'}
      icon={mdiWalletOutline}
      form={form}
      submitLabel={centre ? 'Save changes' : 'Add cost centre'}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label="Code"
        description="It cannot change once a request uses it."
        first
      />
      <TextField control={control} name="name" label="Name" />
      <SuggestingField control={control} name="department" label="Department" suggestions={departments} />
      <NumberField
        control={control}
        name="budget"
        label="Budget for this financial year"
        unit={currency}
        whenEmpty={null}
        description="Leave it empty for none. A budget never blocks a purchase."
      />
      {centre && (
        <>
          <ActiveField
            control={control}
            name="active"
            description="New requests cannot use a deactivated cost centre."
          />
          <HistoryLink subjectId={centre.id} />
        </>
      )}
    </FormDrawer>
  );
}
