import {
  checkCodingRows,
  CodingCorrection,
  isNegative,
  leftToCode,
  leftToCodeMessage,
  MAX_CODING_ROWS,
  rowsToEdit,
  turnedIf,
  type InvoiceView,
} from '@countersign/core';
import { useEffect, useEffectEvent } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { FieldError } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { LinkButton } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useApi } from '@/context/services';
import { showMessage } from '@/i18n';
import { dotted, fromTyped, showAmount, toTyped } from '@/i18n/format';
import { useCodingChoices } from '@/queries/coding';
import { useRequestWrite } from '@/queries/requests';
import { CodedPicker } from './CodedPicker';
import type { FinanceProps } from './InvoicesAndPayments';

interface CodingValues {
  coding: Record<'ledgerAccountId' | 'taxCodeId' | 'amount', string>[];
}

interface Props extends FinanceProps {
  invoice: InvoiceView;
  onClose: () => void;
}

export function CodingSheet({ request, finance: { currency }, invoice, onClose }: Props) {
  const { t } = useTranslation();
  const { requests } = useApi();
  const choices = useCodingChoices();
  const { invoiceNumber, invoiceAmount, recoverableTax, coding: stored = [] } = invoice;
  const credit = isNegative(invoiceAmount);
  const whole = turnedIf(credit, invoiceAmount);
  const send = useRequestWrite<CodingCorrection>(request, (target, input) =>
    requests.correctCoding(target, invoice.id, input),
  );

  const form = useValidatedForm<CodingValues, CodingCorrection>({
    start: {
      coding: rowsToEdit(stored, credit).map(({ ledgerAccountId, taxCodeId, amount }) => ({
        ledgerAccountId: ledgerAccountId ?? '',
        taxCodeId: taxCodeId ?? '',
        amount: toTyped(amount),
      })),
    },
    read: ({ coding }) => ({
      coding: coding.map(({ ledgerAccountId, taxCodeId, amount }) => ({
        ledgerAccountId: ledgerAccountId || null,
        taxCodeId: taxCodeId || null,
        amount: coding.length === 1 ? invoiceAmount : turnedIf(credit, fromTyped(amount)),
      })),
    }),
    schema: CodingCorrection,
    check: ({ coding }) => choices.data && checkCodingRows(coding, invoice, currency, choices.data),
  });
  const submission = useSubmission(form, (input) => send(input).then(onClose));
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'coding' });
  const rows = useWatch({ control: form.control, name: 'coding' });
  const { coding: errors } = useFormState({ control: form.control, name: 'coding' }).errors;
  const error = errors?.root?.message ?? errors?.message;
  const isSplit = fields.length > 1;
  const left = leftToCode(whole, isSplit ? rows.map(({ amount }) => fromTyped(amount)) : [whole]);
  const hint = leftToCodeMessage(left, currency);

  // The form checks a changed field again, but not the error about all rows together.
  const checkAgain = useEffectEvent(() => error && void form.trigger('coding'));
  const typed = JSON.stringify(rows);
  useEffect(() => void checkAgain(), [typed]);

  function addRow() {
    if (!isSplit) form.setValue('coding.0.amount', toTyped(whole));
    const { ledgerAccountId = '', taxCodeId = '' } = rows.at(-1) ?? {};
    append({ ledgerAccountId, taxCodeId, amount: Number(left) > 0 ? toTyped(left) : '' }, { shouldFocus: false });
  }

  return (
    <FormSheet
      title={t('invoice.coding.title')}
      text={dotted(
        invoiceNumber,
        showAmount({ amount: invoiceAmount, currency }),
        recoverableTax && t('invoice.coding.tax', { amount: showAmount({ amount: recoverableTax, currency }) }),
      )}
      titleIcon={{ icon: 'label-outline', tone: 'blue' }}
      edited={form.formState.isDirty}
      onClose={onClose}
      submit={{ label: t('invoice.coding.save'), availability: availabilityOf(invoice, 'correct_coding'), submission }}
    >
      <Loaded query={choices} skeleton={<RowsSkeleton />}>
        {({ ledgerAccounts, taxCodes }) =>
          fields.map(({ id }, at) => (
            <View key={id} role="group" aria-label={t('coding.row', { number: at + 1 })} className="gap-3">
              {isSplit && (
                <SpaceBetween className="-mb-3 pl-1">
                  <Text strong>{t('coding.row', { number: at + 1 })}</Text>
                  <IconButton
                    icon="close"
                    label={t('coding.removeRow', { number: at + 1 })}
                    onPress={() => remove(at)}
                  />
                </SpaceBetween>
              )}
              <CodedPicker
                form={form}
                name={`coding.${at}.ledgerAccountId`}
                label={t('coding.account')}
                list={ledgerAccounts}
                none={t('coding.defaultAccount')}
              />
              {taxCodes.length > 0 && (
                <CodedPicker
                  form={form}
                  name={`coding.${at}.taxCodeId`}
                  label={t('coding.taxCode')}
                  list={taxCodes}
                  none={t('coding.noTaxCode')}
                />
              )}
              {isSplit && (
                <TextField
                  form={form}
                  name={`coding.${at}.amount`}
                  label={t('coding.amount')}
                  unit={currency}
                  inputMode="decimal"
                />
              )}
            </View>
          ))
        }
      </Loaded>
      {hint && !error && <Note>{showMessage(hint)}</Note>}
      <FieldError message={error} />
      {fields.length < MAX_CODING_ROWS && (
        <View className="-my-1.5 items-start px-1">
          <LinkButton icon="plus-circle-outline" label={t('coding.split')} onPress={addRow} />
        </View>
      )}
    </FormSheet>
  );
}
