import { NO_ADDRESS, PostalAddressInput, SupplierInput, type Supplier } from '@countersign/core';
import { Grid } from '@mantine/core';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { LANGUAGE_OPTIONS } from '../../company/options';
import { useSummary } from '../../company/queries';
import { SelectField, NumberField, SuggestingField, TextField } from '../../forms/fields';
import { t } from '../../ui/messages';

/** Each part of the address is a field of its own, so that two people's edits to different parts are both kept. */
export const SupplierForm = SupplierInput.omit({ address: true })
  .extend(PostalAddressInput.shape)
  .transform(({ street, postcode, town, country, ...rest }) => ({
    ...rest,
    address: { street, postcode, town, country },
  }));

export const supplierValues = (supplier: Partial<Supplier> = {}) => ({
  name: supplier.name ?? '',
  taxNumber: supplier.taxNumber ?? '',
  category: supplier.category ?? '',
  email: supplier.email ?? '',
  ...(supplier.address ?? NO_ADDRESS),
  paymentDays: supplier.paymentDays?.toString() ?? null,
  language: supplier.language ?? null,
  active: supplier.active ?? true,
});

export function SupplierFields({
  control,
}: {
  control: Control<z.input<typeof SupplierForm>, unknown, z.output<typeof SupplierForm>>;
}) {
  const categories = useSummary().data?.categories ?? [];
  return (
    <>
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
      <SelectField
        control={control}
        name="language"
        label={t('common.language')}
        description={t('suppliersPage.languageHint')}
        options={[{ value: null, label: t('suppliersPage.companyLanguage') }, ...LANGUAGE_OPTIONS]}
      />
      <NumberField
        control={control}
        name="paymentDays"
        label={t('suppliersPage.paymentDays')}
        whenEmpty={null}
        description={t('suppliersPage.paymentDaysHint')}
      />
    </>
  );
}
