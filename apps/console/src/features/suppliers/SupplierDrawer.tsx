import { NO_ADDRESS, PostalAddressInput, SupplierInput, type Supplier } from '@countersign/core';
import { Grid } from '@mantine/core';
import { mdiStoreOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { NumberField, SuggestingField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { t } from '../../ui/messages';

/** Each part of the address is a field of its own, so that two people's edits to different parts are both kept. */
const SupplierForm = SupplierInput.omit({ address: true })
  .extend(PostalAddressInput.shape)
  .transform(({ street, postcode, town, country, ...rest }) => ({
    ...rest,
    address: { street, postcode, town, country },
  }));

export function SupplierDrawer({ opened, onClose }: { opened: Supplier | undefined; onClose: () => void }) {
  const categories = useSummary().data?.categories ?? [];
  const { stored: supplier, save, reload } = useRecordEditor(api.suppliers, opened);
  const form = useSavingForm({
    schema: SupplierForm,
    values: {
      name: supplier?.name ?? '',
      taxNumber: supplier?.taxNumber ?? '',
      category: supplier?.category ?? '',
      email: supplier?.email ?? '',
      ...(supplier?.address ?? NO_ADDRESS),
      paymentDays: supplier?.paymentDays?.toString() ?? null,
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
      <TextField control={control} name="street" label={t('suppliersPage.street')} />
      <Grid gap={8}>
        <Grid.Col span={4}>
          <TextField control={control} name="postcode" label={t('suppliersPage.postcode')} />
        </Grid.Col>
        <Grid.Col span={8}>
          <TextField control={control} name="town" label={t('suppliersPage.town')} />
        </Grid.Col>
      </Grid>
      <TextField control={control} name="country" label={t('suppliersPage.country')} />
      <NumberField
        control={control}
        name="paymentDays"
        label={t('suppliersPage.paymentDays')}
        whenEmpty={null}
        description={t('suppliersPage.paymentDaysHint')}
      />
      {supplier && (
        <>
          <ActiveField control={control} name="active" description={t('suppliersPage.activeHint')} />
          <HistoryLink subjectId={supplier.id} />
        </>
      )}
    </FormDrawer>
  );
}
