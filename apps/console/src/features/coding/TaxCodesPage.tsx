import { TaxCodeInput, type TaxCode } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiPercentOutline } from '@mdi/js';
import { ActiveField, HistoryLink } from '../../company/list-parts';
import { useRecordEditor } from '../../company/useRecordEditor';
import { FormDrawer } from '../../forms/FormDrawer';
import { CheckField, NumberField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import type { Column } from '../../ui/Table';
import { Badge } from '../../ui/badges';
import { EMPTY_CELL, formatDecimal } from '../../ui/format';
import { t } from '../../ui/messages';
import { CodingListPage, type DrawerProps } from './CodingListPage';

function TaxCodeDrawer({ opened, onClose }: DrawerProps<TaxCode>) {
  const { stored: taxCode, save, reload } = useRecordEditor(api.taxCodes, opened);
  const { code = '', name = '', rate = '', reverseCharge = false, taxAccount = '', active = true } = taxCode ?? {};
  const form = useSavingForm({
    schema: TaxCodeInput,
    values: { code, name, rate, reverseCharge, taxAccount, active },
    save: (input) => save(input).then(onClose),
    reload,
  });
  const { control } = form;

  return (
    <FormDrawer
      title={taxCode?.name ?? t('codingPage.taxCodes.newTitle')}
      subtitle={t('codingPage.asInLedger')}
      icon={mdiPercentOutline}
      form={form}
      submitLabel={taxCode ? t('common.saveChanges') : t('codingPage.taxCodes.add')}
      onClose={onClose}
    >
      <TextField control={control} name="code" label={t('sheetColumn.code')} first />
      <TextField control={control} name="name" label={t('common.name')} />
      <NumberField control={control} name="rate" label={t('codingPage.taxCodes.rate')} unit="%" />
      <TextField
        control={control}
        name="taxAccount"
        label={t('sheetColumn.taxAccount')}
        description={t('codingPage.taxCodes.accountHint')}
      />
      <CheckField control={control} name="reverseCharge" label={t('codingPage.taxCodes.reverseCharge')} />
      {taxCode && (
        <>
          <ActiveField control={control} name="active" description={t('codingPage.activeHint')} />
          <HistoryLink subjectId={taxCode.id} />
        </>
      )}
    </FormDrawer>
  );
}

const taxColumns = (): Column<TaxCode>[] => [
  {
    header: t('codingPage.taxCodes.rate'),
    cell: ({ rate, reverseCharge }) => (
      <Group gap={8}>
        {t('codingPage.taxCodes.percent', { rate: formatDecimal(rate) })}
        {reverseCharge && <Badge tone="blue" label={t('sheetColumn.reverseCharge')} />}
      </Group>
    ),
  },
  { header: t('sheetColumn.taxAccount'), cell: ({ taxAccount }) => taxAccount || EMPTY_CELL },
];

export function TaxCodesPage() {
  return (
    <CodingListPage
      name="taxCodes"
      icon={mdiPercentOutline}
      fetch={api.taxCodes.list}
      columns={taxColumns()}
      Drawer={TaxCodeDrawer}
    />
  );
}
