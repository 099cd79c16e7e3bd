import type { LineView, PastedPrices } from '@countersign/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRecoverableForm } from '@/components/form/crash-recovery';
import { FieldError } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Divided } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/Row';
import { fromPastedColumn, toTyped } from '@/i18n/format';
import { showMessage } from '@/i18n';

/** Reads a pasted column, which must fit the lines that there are to fill. */
export function readPriceColumn(column: string, lineCount: number) {
  const { prices, problem } = fromPastedColumn(column);
  if (problem) return { prices, problem: showMessage(problem) };
  const rows = prices.findLastIndex((price) => price !== null) + 1;
  return { prices, problem: rows > lineCount ? t('prices.tooManyRows', { rows, count: lineCount }) : undefined };
}

interface PastePricesSheetProps {
  lines: LineView[];
  onFill: (prices: PastedPrices['prices']) => void;
  onClose: () => void;
}

export function PastePricesSheet({ lines, onFill, onClose }: PastePricesSheetProps) {
  const form = useRecoverableForm({ column: '' });
  const column = useWatch({ control: form.control, name: 'column' });
  const { prices, problem } = readPriceColumn(column, lines.length);
  const ready = !problem && prices.some((price) => price !== null);

  function fill() {
    onFill(prices);
    onClose();
  }

  return (
    <FormSheet
      title={t('prices.pasteTitle')}
      text={t('prices.pasteText')}
      edited={column.trim() !== ''}
      onClose={onClose}
      submit={{
        label: t('prices.fillIn'),
        icon: 'check',
        local: true,
        availability: {
          enabled: ready,
          reason:
            ready && prices.length < lines.length
              ? t('prices.fewerRows', { count: lines.length - prices.length })
              : undefined,
        },
        submission: { run: fill, busy: false, failure: null },
      }}
    >
      <TextField form={form} name="column" multiline autoFocus autoCorrect={false} label={t('prices.column')} />
      <FieldError message={problem} />
      {ready && (
        <View className="px-1">
          <Divided>
            {lines.slice(0, prices.length).map(({ id, description }, index) => (
              <LabelledValue
                key={id}
                label={description}
                value={toTyped(prices[index] ?? '') || t('comparison.noPrice')}
              />
            ))}
          </Divided>
        </View>
      )}
    </FormSheet>
  );
}
