import {
  freightOf,
  sum as add,
  toAmount,
  toDecimal,
  type LineView,
  type Money,
  type OfferView,
} from '@countersign/core';
import { t } from 'i18next';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/Row';
import { useLanguage } from '@/i18n';
import { showMoney, toTyped } from '@/i18n/format';
import { showFreight } from './offer-labels';
import { createPriceReader, typedMoney, type OfferFormState, type PricesSoFar } from './offer-values';

const PAUSE_MS = 300;

interface PriceSummaryProps {
  form: OfferFormState;
  lines: LineView[];
  offer?: OfferView;
  estimate?: string;
}

/** Keeps `suggestion` in the Amount field, until the buyer types another amount there. */
function useSuggestedAmount(form: OfferFormState, suggestion: string, estimate: string, offer?: OfferView) {
  // A saved amount that is just the sum of its lines goes on following them.
  const last = useRef(offer?.freight && Number(offer.freight) === 0 ? toTyped(offer.amount) : estimate);
  const suggest = useEffectEvent(() => {
    const amount = form.getValues('amount');
    const colleaguePriced = Object.keys(form.changes.fields).some((name) => name.startsWith('prices.'));
    if (colleaguePriced || (amount !== '' && amount !== last.current)) return;
    last.current = suggestion;
    if (amount === suggestion) return;
    form.setValue('amount', suggestion, { shouldDirty: true, shouldValidate: form.getFieldState('amount').invalid });
  });
  useEffect(() => suggest(), [suggestion]);
}

/** How the prices add up to the offer's amount, and whether any line is left out. */
export function PriceSummary({ form, lines, offer, estimate = '' }: PriceSummaryProps) {
  const { control } = form;
  const prices = useWatch({ control, name: 'prices' });
  const [typedAmount, typedTax, currency] = useWatch({ control, name: ['amount', 'recoverableTax', 'currency'] });
  const readPrices = useMemo(() => createPriceReader(lines, currency), [lines, currency]);
  const { priced, sum } = useMemo(() => readPrices(prices), [readPrices, prices]);
  const figures = useMemo(
    () => ({ priced, sum, amount: typedMoney(typedAmount, currency), recoverableTax: typedMoney(typedTax, currency) }),
    [priced, sum, typedAmount, typedTax, currency],
  );
  const { recoverableTax } = figures;
  const withTax = sum && recoverableTax ? add([sum, recoverableTax], currency) : sum;
  useSuggestedAmount(form, withTax ? toTyped(toDecimal(withTax)) : estimate, estimate, offer);

  // New text makes a browser lay out every line again, so it waits for a pause in the typing.
  const [shown, setShown] = useState(figures);
  useEffect(() => {
    const timer = setTimeout(() => setShown(figures), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [figures]);
  return <Figures {...shown} lineCount={lines.length} />;
}

interface FiguresProps extends PricesSoFar {
  amount: Money | null;
  recoverableTax: Money | null;
  lineCount: number;
}

const Figures = memo(function Figures({ priced, sum, amount, recoverableTax, lineCount }: FiguresProps) {
  useLanguage();
  if (!sum) return null;
  const leftOut = lineCount - priced.length;
  return (
    <>
      <Panel>
        <View role="group" aria-label={t('prices.summary')} className="py-2">
          <LabelledValue label={t('prices.sum', { count: priced.length })} value={showMoney(sum)} />
          {recoverableTax && <LabelledValue label={t('common.tax')} value={showMoney(recoverableTax)} />}
          {amount && (
            <>
              <LabelledValue {...showFreight(toAmount(freightOf({ amount, recoverableTax }, priced)))} />
              <LabelledValue label={t('common.amount')} value={showMoney(amount)} />
            </>
          )}
        </View>
      </Panel>
      {leftOut > 0 && (
        <Banner tone="amber" icon="alert-outline" lead={t('prices.leftOut', { count: leftOut })}>
          {t('prices.leftOutEffect')}
        </Banner>
      )}
    </>
  );
});
