import {
  amountPaid,
  discountOn,
  isBackdated,
  PaymentRunInput,
  runPayments,
  totalsPerCurrency,
  type Day,
  type OpenInvoice,
  type PaidInvoice,
} from '@countersign/core';
import { Box, Checkbox, Divider, Group, Radio, Stack, Text } from '@mantine/core';
import { mdiCashMultiple } from '@mdi/js';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { LateEntryHint } from '../../company/LateEntryHint';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api, randomText } from '../../services/api';
import { useMe } from '../../services/session';
import { TwoLines } from '../../ui/TwoLines';
import { confirm } from '../../ui/confirm';
import { formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import type { PaymentRun } from './PaymentRunOutcome';
import { firstFew, formatAmounts } from '../../ui/format-lists';

const RunDetails = PaymentRunInput.pick({ paidOn: true, reference: true }).extend({
  /** The requests for which no more invoices will come. */
  fullyInvoicedIds: z.array(z.string()),
  /** The invoices that were paid in full although they offered a discount. */
  undiscountedIds: z.array(z.string()),
});

type PaidRequest = OpenInvoice['request'];

export const totalPaid = (invoices: PaidInvoice[]) => formatAmounts(totalsPerCurrency(invoices.map(amountPaid)));

export const withDiscounts = (invoices: OpenInvoice[], paidOn: Day, undiscountedIds: string[] = []): PaidInvoice[] =>
  invoices.map((invoice) =>
    undiscountedIds.includes(invoice.id) ? invoice : { ...invoice, discountTaken: discountOn(invoice, paidOn) },
  );

const confirmEarlyDate = (paidOn: Day, later: PaidRequest[]) =>
  confirm({
    title: t('paymentRun.earlyDateTitle', { paidOn: formatDay(paidOn) }),
    body: t('paymentRun.earlyDateBody', { count: later.length, numbers: firstFew(later.map(({ number }) => number)) }),
    confirmLabel: t('paymentRun.earlyDateConfirm'),
    cancelLabel: t('paymentRun.earlyDateCancel'),
  });

interface QuestionProps {
  control: Control<z.input<typeof RunDetails>, unknown, z.output<typeof RunDetails>>;
  request: PaidRequest;
  disabled: boolean;
}

function MoreInvoicesQuestion({ control, request: { id, number, title, uninvoiced }, disabled }: QuestionProps) {
  const { value: ids, onChange } = useController({ control, name: 'fullyInvoicedIds' }).field;
  return (
    <Radio.Group
      label={t('paymentRun.moreInvoices', { number })}
      description={t('paymentRun.moreInvoicesHint', { title, uninvoiced })}
      inputWrapperOrder={['label', 'description', 'input']}
      value={ids.includes(id) ? 'no' : 'yes'}
      onChange={(answer) => onChange(answer === 'no' ? [...ids, id] : ids.filter((other) => other !== id))}
    >
      <Stack gap={8} mt={8} px={4}>
        <Radio value="yes" label={t('paymentRun.moreInvoicesYes')} disabled={disabled} />
        <Radio value="no" label={t('paymentRun.moreInvoicesNo')} disabled={disabled} />
      </Stack>
    </Radio.Group>
  );
}

interface Props {
  invoices: OpenInvoice[];
  onRecorded: (run: PaymentRun) => void;
  onClose: () => void;
}

export function PaymentRunDrawer({ invoices, onRecorded, onClose }: Props) {
  const { today } = useMe().company;
  const [key] = useState(randomText);
  const requests = [...new Map(invoices.map(({ request }) => [request.id, request])).values()];
  const form = useSavingForm({
    schema: RunDetails,
    values: { paidOn: today, reference: '', fullyInvoicedIds: [], undiscountedIds: [] },
    async save({ paidOn, reference, fullyInvoicedIds, undiscountedIds }) {
      // Asks before sending, because the server would accept a wrong date for the older requests in the run.
      const later = requests.filter(({ submittedOn }) => isBackdated(paidOn, { submittedOn, today }));
      const backdated = later.length > 0;
      if (backdated && !(await confirmEarlyDate(paidOn, later))) return;

      const payments = runPayments(withDiscounts(invoices, paidOn, undiscountedIds)).map((payment) => ({
        ...payment,
        lastInvoice: fullyInvoicedIds.includes(payment.requestId),
      }));
      const result = await api.reports.recordPaymentRun({ paidOn, reference, backdated, payments }, key);
      onRecorded({ ...result, paidOn, reference, invoices });
    },
  });
  const day = useWatch({ control: form.control, name: 'paidOn' });
  const { value: undiscounted, onChange } = useController({ control: form.control, name: 'undiscountedIds' }).field;
  const paid = withDiscounts(invoices, day, undiscounted);
  return (
    <FormDrawer
      title={t('paymentRun.title')}
      subtitle={t('paymentRun.subtitle', { count: invoices.length, amounts: totalPaid(paid) })}
      icon={mdiCashMultiple}
      form={form}
      submitLabel={t('paymentRun.submit')}
      onClose={onClose}
    >
      <TextField control={form.control} name="paidOn" label={t('paymentRun.paidOn')} type="date" />
      <LateEntryHint day={day} />
      <TextField
        control={form.control}
        name="reference"
        label={t('paymentRun.reference')}
        description={t('paymentRun.referenceHint')}
        first
      />
      {requests
        .filter(({ uninvoiced }) => Number(uninvoiced.amount) > 0)
        .map((request) => (
          <MoreInvoicesQuestion key={request.id} control={form.control} request={request} disabled={form.maybeSaved} />
        ))}
      <Divider color="var(--cs-line)" />
      {paid.map((invoice) => {
        const { id, number, supplier, request } = invoice;
        const discount = discountOn(invoice, day);
        return (
          <Stack key={id} gap={6}>
            <Group wrap="nowrap" fz="sm">
              <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
                <TwoLines main={supplier.name} below={`${number} · ${request.number}`} />
              </Box>
              <Text fw={600}>{formatMoney(amountPaid(invoice))}</Text>
            </Group>
            {discount && (
              <Checkbox
                label={t('paymentRun.discountTaken', { discount, number })}
                checked={!undiscounted.includes(id)}
                disabled={form.maybeSaved}
                onChange={({ target }) =>
                  onChange(target.checked ? undiscounted.filter((other) => other !== id) : [...undiscounted, id])
                }
              />
            )}
          </Stack>
        );
      })}
    </FormDrawer>
  );
}
