import {
  PaymentRunInput,
  runPayments,
  totalsPerCurrency,
  type OpenInvoice,
  type PaymentRunResult,
} from '@countersign/core';
import { Box, Divider, Group, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { mdiCashMultiple } from '@mdi/js';
import { useState } from 'react';
import { api } from '../../api';
import { useMe } from '../../session/me';
import { TextField } from '../../ui/fields';
import { formatCount, formatMoney } from '../../ui/format';
import { FormDrawer } from '../../ui/FormDrawer';
import { useSavingForm } from '../../ui/useSavingForm';
import { TwoLines } from '../request-columns';
import { formatAmounts } from '../wording';

const RunDetails = PaymentRunInput.omit({ payments: true });

export const outstandingOn = (invoices: OpenInvoice[]) =>
  formatAmounts(totalsPerCurrency(invoices.map(({ outstanding }) => outstanding)));

interface Props {
  invoices: OpenInvoice[];
  onRecorded: (result: PaymentRunResult) => void;
  onClose: () => void;
}

export function PaymentRunDrawer({ invoices, onRecorded, onClose }: Props) {
  const { today } = useMe().company;
  const [key] = useState(() => randomId(`run-${Date.now()}-`));
  const form = useSavingForm({
    schema: RunDetails,
    values: { paidOn: today, reference: '' },
    save: async (details) =>
      onRecorded(await api.reports.recordPaymentRun({ ...details, payments: runPayments(invoices) }, key)),
  });
  return (
    <FormDrawer
      title="Record a payment run"
      subtitle={`${formatCount(invoices.length, 'invoice')} · ${outstandingOn(invoices)}`}
      icon={mdiCashMultiple}
      form={form}
      submitLabel="Record as paid"
      onClose={onClose}
    >
      <TextField control={form.control} name="paidOn" label="Paid on" type="date" />
      <TextField
        control={form.control}
        name="reference"
        label="Reference"
        description="Optional, such as the bank’s number for the run."
        first
      />
      <Divider color="var(--cs-line)" />
      {invoices.map(({ id, number, supplier, request, outstanding }) => (
        <Group key={id} wrap="nowrap" fz="sm">
          <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
            <TwoLines main={supplier.name} below={`${number} · ${request.number}`} />
          </Box>
          <Text fw={600}>{formatMoney(outstanding)}</Text>
        </Group>
      ))}
    </FormDrawer>
  );
}
