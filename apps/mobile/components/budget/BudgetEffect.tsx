import type { Decimal, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import { showAmount } from '@/i18n/format';
import type { Colour } from '@/theme/theme';
import { remainderOf, showWithdrawn, showWithoutRate } from './budget-labels';

interface Part {
  label: string;
  shown: string;
  size: number;
  paint: Colour | 'hatched';
}

/** The legend stays on one line if the window is this wide for each character in it. */
const WIDTH_PER_CHARACTER = 9.7;

interface BudgetEffectProps {
  request: Pick<RequestDetail, 'budget' | 'status'> & Partial<Pick<RequestDetail, 'order'>>;
  /** Names the hatched part, where that is not one request's. */
  shareLabel?: string;
}

/** Where the cost centre's budget stands, and what an undecided request or change would do to it. */
export function BudgetEffect({ request: { budget, status, order }, shareLabel }: BudgetEffectProps) {
  if (!budget) return null;

  const { currency, thisRequest, leftAfter, pending } = budget;
  const show = (amount: Decimal) => showAmount({ amount, currency });
  const sized = (amount: Decimal) => ({ shown: show(amount), size: Math.max(0, Number(amount)) });
  const left = leftAfter ?? budget.left;
  const { over, shown } = remainderOf(left, currency);
  const ownLabel = shareLabel ?? (order?.change ? t('budget.thisChange') : t('budget.thisRequest'));
  const own: Part[] = thisRequest ? [{ label: ownLabel, paint: 'hatched', ...sized(thisRequest) }] : [];
  const parts: Part[] = [
    { label: t('budget.spent'), paint: 'start', ...sized(budget.spent) },
    { label: t('budget.committed'), paint: 'soft', ...sized(budget.committed) },
    ...own,
    over
      ? { label: t('budget.over'), paint: 'red', shown, size: 0 }
      : { label: leftAfter ? t('budget.leftAfter') : t('budget.left'), paint: 'line', ...sized(left) },
  ];
  const title = t('budget.title', { name: budget.name });
  const unrated = showWithoutRate(budget);
  const withdrawn = showWithdrawn(budget);

  return (
    <Card className="px-3.5 py-3">
      <View role="group" aria-label={title} className="gap-2">
        <SpaceBetween>
          <Text strong>{title}</Text>
          <Note>{t('budget.inYear', { amount: showAmount(budget), year: budget.yearName })}</Note>
        </SpaceBetween>
        <Bar parts={parts} limit={over ? Number(budget.amount) : undefined} />
        <Legend parts={parts} />
        {budget.missingRate && (
          <Note strong variant="caption" colour="amber">
            {t('budget.noRate', { currency: budget.missingRate })}
          </Note>
        )}
        {status === 'pending' && Number(pending) > Number(thisRequest) && (
          <Note variant="caption">{t('budget.pending', { amount: show(pending) })}</Note>
        )}
        {withdrawn && <Note variant="caption">{withdrawn}</Note>}
        {unrated && <Note variant="caption">{unrated}</Note>}
      </View>
    </Card>
  );
}

/** When over budget, `limit` draws a line at the budget's amount. Screen readers get the legend instead. */
function Bar({ parts, limit }: { parts: Part[]; limit?: number }) {
  const { colour } = useTheme();
  const drawn = parts.filter(({ size }) => size > 0);
  const whole = drawn.reduce((sum, { size }) => sum + size, 0);
  return (
    <View aria-hidden className="justify-center">
      <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {drawn.map(({ label, size, paint }) => (
          <View key={label} className="min-w-1" style={{ flex: (100 * size) / whole }}>
            <Paint paint={paint} />
          </View>
        ))}
      </View>
      {limit !== undefined && (
        <View
          className="absolute -ml-px h-5 w-[3px] rounded-full"
          style={{ left: `${(100 * limit) / whole}%`, backgroundColor: colour('red') }}
        />
      )}
    </View>
  );
}

function Legend({ parts }: { parts: Part[] }) {
  const { stacked } = useLayout();
  const { width } = useWindowDimensions();
  const characters = parts.reduce((sum, { label, shown }) => sum + Math.max(label.length, shown.length), 0);
  const inRow = !stacked && characters * WIDTH_PER_CHARACTER < width;
  return (
    <View className="flex-row flex-wrap justify-between gap-1.5">
      {parts.map(({ label, shown, paint }) => (
        <View accessible key={label} className={inRow ? '' : 'min-w-[48%]'}>
          <View className="flex-row items-center gap-1">
            <View aria-hidden className="h-2.5 w-2.5 overflow-hidden rounded-[3px]">
              <Paint paint={paint} />
            </View>
            <Note variant="caption" colour={paint === 'red' ? 'red' : 'muted'}>
              {label}
            </Note>
          </View>
          <Text strong variant="small" colour={paint === 'red' ? 'red' : 'text'}>
            {shown}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Paint({ paint }: Pick<Part, 'paint'>) {
  const { colour, fill } = useTheme();
  const id = useId();
  if (paint !== 'hatched') return <View className="absolute inset-0" style={{ backgroundColor: colour(paint) }} />;
  return (
    <View className="absolute inset-0" style={{ backgroundColor: fill('amber') }}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colour('amber')} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
