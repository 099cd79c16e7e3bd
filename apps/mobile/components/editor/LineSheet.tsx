import {
  estimateFits,
  invalid,
  LineInput,
  lineTotal,
  unitPriceIn,
  type LineSuggestion,
  type PricedLine,
} from '@countersign/core';
import { msg } from '@countersign/messages';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/FormSheet';
import { OptionalField } from '@/components/form/OptionalField';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { LinkButton } from '@/components/ui/Button';
import { LabelledValue } from '@/components/ui/Row';
import { SideBySide } from '@/components/ui/Section';
import { fromTyped, showAmount, showMoney, toTyped, toTypedPrice } from '@/i18n/format';
import { useRates } from '@/queries/company';
import { LineSuggestions } from './LineSuggestions';

interface LineSheetProps {
  /** Undefined for a new one. */
  line?: LineInput;
  /** What was typed in it before the app was closed. */
  entered?: LineInput;
  currency: string;
  onType: (typed: LineInput) => void;
  onSave: (line: LineInput, filledFrom?: LineSuggestion) => void;
  onRemove: () => void;
  onClose: () => void;
}

const Priced = LineInput.pick({ quantity: true, estUnitPrice: true });

const readNumbers = ({ quantity, estUnitPrice }: PricedLine) => ({
  quantity: fromTyped(quantity),
  estUnitPrice: fromTyped(estUnitPrice),
});

const withLinkText = (line: LineInput) => ({ ...line, link: line.link ?? '' });

export function LineSheet({ line, entered, currency, onType, onSave, onRemove, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { rates } = useRates();
  const [describing, setDescribing] = useState(false);
  const [picked, setPicked] = useState<LineSuggestion>();
  const form = useValidatedForm<ReturnType<typeof withLinkText>, LineInput>({
    start: line
      ? { ...withLinkText(line), quantity: toTyped(line.quantity), estUnitPrice: toTyped(line.estUnitPrice) }
      : { description: '', quantity: '1', unit: t('line.usualUnit'), estUnitPrice: '', link: '' },
    entered: entered && withLinkText(entered),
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
  const [description, quantity, estUnitPrice] = useWatch({
    control: form.control,
    name: ['description', 'quantity', 'estUnitPrice'],
  });
  const filledFrom = picked && description.includes(picked.description) ? picked : undefined;
  const submission = useSubmission(form, (input) => onSave(input, filledFrom));
  const priced = Priced.safeParse(readNumbers({ quantity, estUnitPrice })).data;

  const priceOf = ({ unitPrice }: LineSuggestion) =>
    toTypedPrice(unitPriceIn(currency, unitPrice, rates) ?? '', currency);

  function fillFrom(suggestion: LineSuggestion) {
    const ownLink = picked ? '' : form.getValues('link');
    const values = { ...suggestion, estUnitPrice: priceOf(suggestion), link: suggestion.link ?? ownLink };
    for (const name of ['description', 'unit', 'estUnitPrice', 'link'] as const)
      form.setValue(name, values[name], { shouldDirty: true });
    form.clearErrors();
    onType(form.getValues());
    setPicked(suggestion);
    setDescribing(false);
  }

  function priceHint() {
    if (!filledFrom || filledFrom.unitPrice.currency === currency || estUnitPrice !== priceOf(filledFrom))
      return undefined;
    return t(estUnitPrice ? 'line.converted' : 'line.notConverted', { price: showAmount(filledFrom.unitPrice) });
  }

  return (
    <FormSheet
      title={line ? t('line.edit') : t('line.add')}
      edited={form.formState.isDirty}
      onDiscard={onClose}
      onClose={onClose}
      submit={{ label: t('line.save'), icon: 'check', local: true, submission }}
    >
      <TextField form={form} name="description" label={t('line.description')} onTyped={() => setDescribing(true)} />
      {describing && <LineSuggestions typed={description} onPick={fillFrom} />}
      <SideBySide>
        <TextField form={form} name="quantity" label={t('line.quantity')} inputMode="decimal" />
        <TextField form={form} name="unit" label={t('line.unit')} autoCapitalize="none" />
      </SideBySide>
      <TextField
        form={form}
        name="estUnitPrice"
        label={t('line.price')}
        hint={priceHint()}
        inputMode="decimal"
        unit={currency}
        onSubmitEditing={submission.run}
      />
      <OptionalField
        form={form}
        name="link"
        prompt={t('line.addLink')}
        label={t('line.link')}
        hint={t('line.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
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
