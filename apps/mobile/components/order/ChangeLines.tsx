import type { LineView } from '@countersign/core';
import { t } from 'i18next';
import { memo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { ConcurrentChanges } from '@/components/form/concurrent-changes';
import { LinesError } from '@/components/form/LinesError';
import { TextField } from '@/components/form/TextField';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Section, SideBySide } from '@/components/ui/Section';
import { Note, Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n';
import { dotted, labelled, showNumber } from '@/i18n/format';
import type { ChangeValues } from './change-values';
import { showOrderLine } from './order-labels';
import { OrderedLineRow } from './OrderedLines';

/** In a longer order, a line gets its fields when it is pressed. Few lines change, and fields are slow to draw. */
const MOST_LINES_OPEN = 5;

interface ChangeLinesProps extends Pick<UseFormReturn<ChangeValues>, 'control' | 'getValues'> {
  changes: ConcurrentChanges;
  lines: LineView[];
  /** What the fields hold while nothing is changed. */
  unchanged: ChangeValues['lines'];
  currency: string;
}

export const ChangeLines = memo(function ChangeLines({ lines, unchanged, getValues, ...shared }: ChangeLinesProps) {
  useLanguage();
  const [pricesWanted, setPricesWanted] = useState(false);
  const typed = getValues('lines');
  const withPrices = pricesWanted || [...unchanged, ...typed].some(({ unitPrice }) => unitPrice !== '');
  const isShort = lines.length <= MOST_LINES_OPEN;
  return (
    <Section
      title={t('detail.lines')}
      aside={
        !withPrices && (
          <LinkButton
            icon="plus-circle-outline"
            label={t('orderChange.addPrices')}
            onPress={() => setPricesWanted(true)}
          />
        )
      }
    >
      <Note className="-mt-2">{isShort ? t('orderChange.linesHint') : t('orderChange.manyLinesHint')}</Note>
      <RowsCard>
        {lines.map((line, index) => (
          <ChangeLine
            key={line.id}
            {...shared}
            line={line}
            index={index}
            withPrice={withPrices}
            openAtFirst={isShort || JSON.stringify(typed[index]) !== JSON.stringify(unchanged[index])}
          />
        ))}
      </RowsCard>
      <LinesError form={shared} />
    </Section>
  );
});

interface ChangeLineProps extends Pick<ChangeLinesProps, 'control' | 'changes' | 'currency'> {
  line: LineView;
  index: number;
  withPrice: boolean;
  openAtFirst: boolean;
}

function ChangeLine({ line, index, currency, withPrice, openAtFirst, ...form }: ChangeLineProps) {
  const [opened, setOpened] = useState<'at first' | 'by press' | undefined>(openAtFirst ? 'at first' : undefined);
  if (!opened) return <OrderedLineRow line={line} currency={currency} onEdit={() => setOpened('by press')} />;

  const { description, orderedQty, unitPrice, unit, receivedQty } = line;
  const field = (name: 'quantity' | 'unitPrice') => (
    <TextField
      form={form}
      name={`lines.${index}.${name}`}
      label={t(`orderChange.${name}`)}
      spokenLabel={labelled(t(`orderChange.${name}`), description)}
      unit={name === 'unitPrice' ? currency : undefined}
      inputMode="decimal"
      autoFocus={opened === 'by press' && name === 'quantity'}
    />
  );
  return (
    <View className="gap-2 py-3">
      <View>
        <Text strong>{description}</Text>
        <Note>
          {dotted(
            labelled(t('orderChange.now'), showOrderLine({ quantity: orderedQty, unitPrice }, unit, currency)),
            receivedQty !== '0' && t('orderChange.arrived', { quantity: showNumber(receivedQty) }),
          )}
        </Note>
      </View>
      {withPrice ? (
        <SideBySide shares={[4, 5]}>
          {field('quantity')}
          {field('unitPrice')}
        </SideBySide>
      ) : (
        field('quantity')
      )}
    </View>
  );
}
