import type { LineView, OfferView } from '@countersign/core';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { fillPrices, typedPrices, type OfferFormState } from './offer-values';
import { PastePricesSheet, readPriceColumn } from './PastePricesSheet';
import { PriceFields } from './PriceFields';
import { PriceSummary } from './PriceSummary';

interface LinePricesProps {
  form: OfferFormState;
  lines: LineView[];
  /** The offer that is being corrected. */
  offer?: OfferView;
  /** The amount that a new offer started with, which the prices replace. */
  estimate?: string;
}

/** Whether a column of fields is on show. It is once it was asked for, or any of them holds something. */
function useUnfolded({ control }: OfferFormState, column: 'unitPrice' | 'quantity') {
  const filled = useWatch({
    control,
    name: 'prices',
    compute: (prices) => Object.values(prices).some((typed) => Boolean(typed[column])),
  });
  const [unfolded, setUnfolded] = useState(filled);
  if (filled && !unfolded) setUnfolded(true);
  return [unfolded, setUnfolded] as const;
}

/** The offer editor's optional prices by line. */
export function LinePrices({ form, lines, offer, estimate }: LinePricesProps) {
  const { control, changes, setValue, setError, clearErrors, setFocus } = form;
  const [open, setOpen] = useUnfolded(form, 'unitPrice');
  const [withPacks, setWithPacks] = useUnfolded(form, 'quantity');
  const [pasting, setPasting] = useState(false);

  const pasteFrom = useCallback(
    (line: LineView, column: string) => {
      const below = lines.slice(lines.indexOf(line));
      const { prices, problem } = readPriceColumn(column, below.length);
      if (problem) setError(`prices.${line.id}.unitPrice`, { message: problem });
      else fillPrices({ setValue, clearErrors }, below, prices);
    },
    [lines, setValue, setError, clearErrors],
  );

  const focusAfter = useCallback(
    (line: LineView) => {
      const next = lines[lines.indexOf(line) + 1];
      if (next) setFocus(`prices.${next.id}.unitPrice`);
    },
    [lines, setFocus],
  );

  function removeAll() {
    setValue('prices', typedPrices(lines), { shouldDirty: true });
    clearErrors('prices');
    setOpen(false);
    setWithPacks(false);
  }

  if (!open) {
    return (
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="plus-circle-outline" label={t('prices.add')} onPress={() => setOpen(true)} />
      </View>
    );
  }
  return (
    <Section
      title={t('prices.title')}
      aside={
        lines.length > 1 && (
          <LinkButton icon="table-column" label={t('prices.paste')} onPress={() => setPasting(true)} />
        )
      }
    >
      <Note className="-mt-1.5 px-1">{t('prices.hint')}</Note>
      {withPacks ? (
        <Note className="px-1">{t('prices.packsHint')}</Note>
      ) : (
        <View className="-my-2.5 items-start px-1">
          <LinkButton icon="plus-circle-outline" label={t('prices.addPacks')} onPress={() => setWithPacks(true)} />
        </View>
      )}
      <RowsCard>
        {lines.map((line) => (
          <PriceFields
            key={line.id}
            control={control}
            changes={changes}
            line={line}
            withQuantity={withPacks}
            onPaste={pasteFrom}
            onNext={focusAfter}
          />
        ))}
      </RowsCard>
      <PriceSummary form={form} lines={lines} offer={offer} estimate={estimate} />
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="trash-can-outline" colour="red" label={t('prices.remove')} onPress={removeAll} />
      </View>
      {pasting && (
        <PastePricesSheet
          lines={lines}
          onFill={(prices) => fillPrices(form, lines, prices)}
          onClose={() => setPasting(false)}
        />
      )}
    </Section>
  );
}
