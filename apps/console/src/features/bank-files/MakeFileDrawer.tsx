import {
  BankFileInput,
  checkExecutionDay,
  runPayments,
  type BankFile,
  type OpenInvoice,
  type ProposedTransfer,
} from '@countersign/core';
import { Box, Divider, Group, Stack, Text } from '@mantine/core';
import { mdiBankTransferOut } from '@mdi/js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api, randomText } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { TwoLines } from '../../ui/TwoLines';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { Loaded, RowsSkeleton } from '../../ui/states';
import { toastFailure } from '../../ui/toast';
import { downloadFile } from './download-file';
import {
  discountNote,
  formatTotals,
  invoiceNumbers,
  LeftOutBanner,
  PayeeAccount,
  TransferNotes,
} from './transfer-parts';

const Execution = BankFileInput.pick({ executeOn: true });

const needForAttention = ({ refundsDue, newAccount, byHand }: ProposedTransfer) =>
  Number(refundsDue.length > 0) * 4 + Number(newAccount) * 2 + Number(byHand !== null);

function Transfers({ transfers }: { transfers: ProposedTransfer[] }) {
  const byHand = transfers.filter((transfer) => transfer.byHand).length;
  return (
    <Stack gap={12}>
      {byHand > 0 && <Banner>{t('bankPage.make.byHand', { count: byHand })}</Banner>}
      {transfers
        .toSorted((one, other) => needForAttention(other) - needForAttention(one))
        .map((transfer) => (
          <Stack key={transfer.invoices[0]?.id} gap={12}>
            <Divider color="var(--cs-line)" />
            <Group wrap="nowrap" align="flex-start" fz="sm">
              <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
                <TwoLines main={<b>{transfer.supplier.name}</b>} below={invoiceNumbers(transfer)} />
                <PayeeAccount transfer={transfer} />
                <TransferNotes transfer={transfer} />
              </Box>
              <Box ta="right" maw={130}>
                <Text fw={600}>{formatMoney(transfer)}</Text>
                <Text size="xs" c="var(--cs-green-text)">
                  {discountNote(transfer)}
                </Text>
              </Box>
            </Group>
          </Stack>
        ))}
    </Stack>
  );
}

interface Props {
  invoices: OpenInvoice[];
  onMade: (file: BankFile) => void;
  onClose: () => void;
}

export function MakeFileDrawer({ invoices, onMade, onClose }: Props) {
  const { today } = useMe().company;
  const [key] = useState(randomText);
  const payments = runPayments(invoices).map(({ requestId, version, invoiceIds }) => ({
    requestId,
    version,
    invoiceIds,
  }));
  const form = useSavingForm({
    schema: Execution,
    values: { executeOn: today },
    async save({ executeOn }) {
      const file = await api.bankFiles.make({ executeOn, payments }, key);
      if (file.executeOn !== executeOn) toastFailure({ message: t('bankPage.make.madeEarlier', file) });
      // The file's page offers the download again if this fails.
      else if (file.sepaCount > 0) await downloadFile(file).catch(toastFailure);
      onMade(file);
    },
  });
  const typed = useWatch({ control: form.control, name: 'executeOn' });
  const executeOn =
    Execution.safeParse({ executeOn: typed }).success && !checkExecutionDay(typed, today) ? typed : today;
  // A save changes the invoices, so asking again after one would find them all at the bank.
  const preview = useQuery({
    queryKey: ['bank file preview', key, executeOn],
    queryFn: () => api.bankFiles.preview({ executeOn, payments }),
    enabled: !form.busy && !form.maybeSaved,
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  const transfers = preview.data?.transfers ?? [];
  const isAllByHand = transfers.length > 0 && transfers.every(({ byHand }) => byHand);
  const summary = t('bankPage.make.summary', {
    invoices: t('invoicesPage.count', { count: transfers.flatMap((transfer) => transfer.invoices).length }),
    transfers: t('bankPage.transferCount', { count: transfers.length }),
    amounts: formatTotals(transfers),
  });

  return (
    <FormDrawer
      title={t('bankPage.make.title')}
      subtitle={transfers.length > 0 && summary}
      icon={mdiBankTransferOut}
      form={form}
      submitLabel={t(isAllByHand ? 'bankPage.make.submitList' : 'bankPage.make.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="executeOn"
        label={t('bankFile.column.executeOn')}
        description={t('bankPage.make.dayHint')}
        type="date"
      />
      <Loaded query={preview} skeleton={<RowsSkeleton rows={3} />}>
        {({ refused }) => (
          <Stack gap={12}>
            <LeftOutBanner refused={refused} />
            <Transfers transfers={transfers} />
          </Stack>
        )}
      </Loaded>
    </FormDrawer>
  );
}
