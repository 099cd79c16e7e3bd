import { SupplierInput, type Supplier } from '@countersign/core';
import { mdiStoreOutline } from '@mdi/js';
import { api } from '../api';
import { ActiveField, HistoryLink } from '../company/list-parts';
import { useSummary } from '../company/queries';
import { useRecord } from '../company/useRecord';
import { SuggestingField, TextField } from '../ui/fields';
import { FormDrawer } from '../ui/FormDrawer';
import { useSavingForm } from '../ui/useSavingForm';

export function SupplierDrawer({ opened, onClose }: { opened: Supplier | undefined; onClose: () => void }) {
  const categories = useSummary().data?.categories ?? [];
  const { stored: supplier, save, reload } = useRecord(api.suppliers, opened);
  const form = useSavingForm({
    schema: SupplierInput,
    values: {
      name: supplier?.name ?? '',
      taxNumber: supplier?.taxNumber ?? '',
      category: supplier?.category ?? '',
      email: supplier?.email ?? '',
      active: supplier?.active ?? true,
    },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={supplier?.name ?? 'New supplier'}
      subtitle={supplier ? 'Supplier' : 'Only the name is needed'}
      icon={mdiStoreOutline}
      form={form}
      submitLabel={supplier ? 'Save changes' : 'Add supplier'}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" first />
      <TextField control={control} name="taxNumber" label="Tax number" />
      <SuggestingField control={control} name="category" label="Category" suggestions={categories} />
      <TextField control={control} name="email" label="E-mail address" type="email" />
      {supplier && (
        <>
          <ActiveField
            control={control}
            name="active"
            description="Offers of a deactivated supplier cannot be entered, selected or approved. Approved purchases finish."
          />
          <HistoryLink subjectId={supplier.id} />
        </>
      )}
    </FormDrawer>
  );
}
