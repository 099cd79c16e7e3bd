import { SupplierInput, type Supplier } from '@countersign/core';
import { mdiStoreOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { SuggestingField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';

export function SupplierDrawer({ opened, onClose }: { opened: Supplier | undefined; onClose: () => void }) {
  const categories = useSummary().data?.categories ?? [];
  const { stored: supplier, save, reload } = useRecordEditor(api.suppliers, opened);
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
      title={supplier?.name ?? t('suppliersPage.newTitle')}
      subtitle={supplier ? t('common.supplier') : t('suppliersPage.newSubtitle')}
      icon={mdiStoreOutline}
      form={form}
      submitLabel={supplier ? t('common.saveChanges') : t('suppliersPage.addSupplier')}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} first />
      <TextField control={control} name="taxNumber" label={t('suppliersPage.taxNumber')} />
      <SuggestingField control={control} name="category" label={t('suppliersPage.category')} suggestions={categories} />
      <TextField control={control} name="email" label={t('common.emailAddress')} type="email" />
      {supplier && (
        <>
          <ActiveField control={control} name="active" description={t('suppliersPage.activeHint')} />
          <HistoryLink subjectId={supplier.id} />
        </>
      )}
    </FormDrawer>
  );
}
