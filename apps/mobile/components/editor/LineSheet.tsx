import { estimateFits, invalid, LineInput, lineTotal, type PricedLine } from '@countersign/core';
import { msg } from '@countersign/messages';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { LinkButton } from '@/components/ui/Button';
import { LabelledValue } from '@/components/ui/Row';
import { SideBySide } from '@/components/ui/Section';
import { fromTyped, showMoney, toTyped } from '@/i18n/format';

interface LineSheetProps {
  /** Undefined for a new one. */
  line?: LineInput;
  /** What was typed in it before the app was closed. */
  entered?: LineInput;
  currency: string;
  onType: (typed: LineInput) => void;
  onSave: (line: LineInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

const Priced = LineInput.pick({ quantity: true, estUnitPrice: true });

const readNumbers = ({ quantity, estUnitPrice }: PricedLine) => ({
  quantity: fromTyped(quantity),
  estUnitPrice: fromTyped(estUnitPrice),
});

export function LineSheet({ line, entered, currency, onType, onSave, onRemove, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const form = useValidatedForm<LineInput, LineInput>({
    start: line
      ? { ...line, quantity: toTyped(line.quantity), estUnitPrice: toTyped(line.estUnitPrice) }
      : { description: '', quantity: '1', unit: t('line.usualUnit'), estUnitPrice: '' },
    entered,
    focus: line ? undefined : 'description',
    read: (values) => ({ ...values, ...readNumbers(values) }),
    schema: LineInput,
    check: (input) =>
      estimateFits([input], currency) ? undefined : invalid('estUnitPrice', msg('request.totalTooLarge')),
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && onType({ ...values }),
      }),
    [subscribe, onType],
  );
  const submission = useSubmission(form, onSave);
  const [quantity, estUnitPrice] = useWatch({ control: form.control, name: ['quantity', 'estUnitPrice'] });
  const priced = Priced.safeParse(readNumbers({ quantity, estUnitPrice })).data;

  return (
    <FormSheet
      title={line ? t('line.edit') : t('line.add')}
      edited={form.formState.isDirty}
      onDiscard={onClose}
      onClose={onClose}
      submit={{ label: t('line.save'), icon: 'check', local: true, submission }}
    >
      <TextField form={form} name="description" label={t('line.description')} />
      <SideBySide>
        <TextField form={form} name="quantity" label={t('line.quantity')} inputMode="decimal" />
        <TextField form={form} name="unit" label={t('line.unit')} autoCapitalize="none" />
      </SideBySide>
      <TextField
        form={form}
        name="estUnitPrice"
        label={t('line.price')}
        inputMode="decimal"
        unit={currency}
        onSubmitEditing={submission.run}
      />
      <View className="px-1">
        <LabelledValue
          label={t('line.total')}
          value={priced && estimateFits([priced], currency) ? showMoney(lineTotal(priced, currency)) : '–'}
        />
      </View>
      {line && <LinkButton icon="trash-can-outline" colour="red" label={t('line.remove')} onPress={onRemove} />}
    </FormSheet>
  );
}
