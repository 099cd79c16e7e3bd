import type { Supplier } from '@countersign/core';
import { mdiStoreOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';
import { SupplierFields, SupplierForm, supplierValues } from './SupplierFields';

export function SupplierDrawer({ opened, onClose }: { opened: Supplier | undefined; onClose: () => void }) {
  const { stored: supplier, save, reload } = useRecordEditor(api.suppliers, opened);
  const form = useSavingForm({
    schema: SupplierForm,
    values: supplierValues(supplier),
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
      <SupplierFields control={control} />
      {supplier && (
        <>
          <ActiveField control={control} name="active" description={t('suppliersPage.activeHint')} />
          <HistoryLink subjectId={supplier.id} />
        </>
      )}
    </FormDrawer>
  );
}
