import {
  codeAndName,
  invoiceFormValues,
  leftToCode,
  leftToCodeMessage,
  MAX_CODING_ROWS,
  rowsToEdit,
  type CodingRowView,
  type IncomingInvoice,
  type InvoiceFormValues,
  type InvoiceInput,
} from '@countersign/core';
import { Box, Divider, Group, Stack, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { Fragment } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { SmallButton } from '../../ui/SmallButton';
import { TwoLines } from '../../ui/TwoLines';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { CodingRowFields } from './CodingRowFields';
import classes from './Review.module.css';

interface Props {
  invoice: IncomingInvoice;
  /** The rows that recording gives if nobody changes them. */
  proposed: CodingRowView[];
  currency: string;
  control: Control<InvoiceFormValues, unknown, InvoiceInput>;
}

/** The fields from which the rows are worked out. */
const SOURCES = ['invoiceAmount', 'recoverableTax', 'credit', 'creditsInvoiceId'] as const;

function ProposedRows({ proposed, currency, current }: Pick<Props, 'proposed' | 'currency'> & { current: boolean }) {
  return proposed.map(({ ledgerAccount, taxCode, amount }, at) => (
    <Group key={at} wrap="nowrap">
      <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
        <TwoLines
          main={ledgerAccount ? codeAndName(ledgerAccount) : t('coding.defaultAccount')}
          below={current && (taxCode ? codeAndName(taxCode) : t('coding.noTaxCode'))}
        />
      </Box>
      {current && <Text fw={600}>{formatMoney({ amount, currency })}</Text>}
    </Group>
  ));
}

export function CodingFields({ invoice, proposed, currency, control }: Props) {
  const { value: rows, onChange } = useController({ control, name: 'coding' }).field;
  const typed = useWatch({ control });
  const { coding: errors } = useFormState({ control }).errors;
  const rowError = rows?.map((_, at) => errors?.[at]?.amount).find(Boolean);
  const error = (rowError ?? errors)?.message;
  const whole = typed.invoiceAmount ?? '';
  const read = invoiceFormValues(invoice);
  const current = whole !== '' && SOURCES.every((name) => typed[name] === read[name]);
  const amounts = rows && rows.length > 1 ? rows.map(({ amount }) => amount) : [whole];
  const left = leftToCode(whole, amounts);
  const hint = leftToCodeMessage(left, currency);

  function addRow() {
    const kept = (rows ?? []).map((row, at) => ({ ...row, amount: amounts[at] ?? '' }));
    onChange([...kept, { ...kept.at(-1), amount: Number(left) > 0 ? left : '' }]);
  }

  return (
    <Stack gap={10} className={classes.order} role="group" aria-label={t('coding.title')}>
      <Group justify="space-between">
        <Text fw={600}>{t('coding.title')}</Text>
        <UnlessReadOnly>
          <SmallButton onClick={() => onChange(rows ? null : rowsToEdit(proposed, read.credit))}>
            {t(rows ? 'invoiceReview.coding.reset' : 'invoiceReview.coding.change')}
          </SmallButton>
        </UnlessReadOnly>
      </Group>
      {!rows && <ProposedRows proposed={proposed} currency={currency} current={current} />}
      {!rows && !current && (
        <Text fz={13} c="dimmed">
          {t('invoiceReview.coding.follows')}
        </Text>
      )}
      {rows?.map((row, at) => (
        <Fragment key={at}>
          {at > 0 && <Divider />}
          <CodingRowFields
            row={row}
            number={at + 1}
            currency={currency}
            onChange={(changed) => onChange(rows.with(at, changed))}
            onRemove={rows.length > 1 ? () => onChange(rows.toSpliced(at, 1)) : undefined}
          />
        </Fragment>
      ))}
      {rows && (
        <Group justify="space-between">
          <SmallButton variant="subtle" icon={mdiPlus} disabled={rows.length >= MAX_CODING_ROWS} onClick={addRow}>
            {t('coding.split')}
          </SmallButton>
          <Text fz={13} c="dimmed" role="status">
            {hint && t(hint)}
          </Text>
        </Group>
      )}
      {error && (
        <Text fz={13} c="var(--cs-red-text)" role="alert" ref={scrollIntoView}>
          {error}
        </Text>
      )}
    </Stack>
  );
}

function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}
