import { ConfirmBankFileInput, type BankFile } from '@countersign/core';
import { Checkbox, Group, Stack, Text } from '@mantine/core';
import { mdiBankCheck } from '@mdi/js';
import { useController, useWatch } from 'react-hook-form';
import { LateEntryHint } from '../../company/LateEntryHint';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { formatTotals, invoiceNumbers } from './transfer-parts';
import { useRecordOnce } from './useRecordOnce';

export function ConfirmFileDrawer({ file, onClose }: { file: BankFile; onClose: () => void }) {
  const { today } = useMe().company;
  const record = useRecordOnce(t('bankPage.confirm.done'), onClose);
  const form = useSavingForm({
    schema: ConfirmBankFileInput,
    values: { paidOn: file.executeOn < today ? file.executeOn : today, failed: [] },
    save: (input) => record(input, (once) => api.bankFiles.confirm(file.id, input, once)),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'failed' });
  const paidOn = useWatch({ control: form.control, name: 'paidOn' });
  const failed = field.value ?? [];
  const open = file.transfers.filter(({ status }) => status === 'sent');
  const paid = open.filter(({ endToEndId }) => !failed.includes(endToEndId));

  return (
    <FormDrawer
      title={t('bankPage.confirm.title')}
      subtitle={paid.length > 0 && t('bankPage.confirm.subtitle', { count: paid.length, amounts: formatTotals(paid) })}
      icon={mdiBankCheck}
      form={form}
      submitLabel={t('bankPage.confirm.submit')}
      onClose={onClose}
    >
      <TextField control={form.control} name="paidOn" label={t('paymentRun.paidOn')} type="date" />
      <LateEntryHint day={paidOn} />
      <Checkbox.Group
        label={t('bankPage.confirm.paidTransfers')}
        description={t('bankPage.confirm.hint')}
        inputWrapperOrder={['label', 'description', 'error', 'input']}
        error={fieldState.error?.message}
        value={paid.map(({ endToEndId }) => endToEndId)}
        onChange={(ids) => field.onChange(open.map(({ endToEndId }) => endToEndId).filter((id) => !ids.includes(id)))}
      >
        <Stack gap={12} mt={12} px={4}>
          {open.map((transfer) => (
            <Group key={transfer.endToEndId} wrap="nowrap" align="flex-start">
              <Checkbox
                flex={1}
                style={{ overflowWrap: 'anywhere' }}
                value={transfer.endToEndId}
                label={transfer.supplier.name}
                description={invoiceNumbers(transfer)}
              />
              <Text fw={600}>{formatMoney(transfer)}</Text>
            </Group>
          ))}
        </Stack>
      </Checkbox.Group>
    </FormDrawer>
  );
}
