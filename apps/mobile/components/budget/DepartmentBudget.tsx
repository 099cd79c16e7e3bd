import type { NamedBudget } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/Progress';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { showAmount, showPercent } from '@/i18n/format';
import { remainderOf, showWithdrawn, showWithoutRate } from './budget-labels';

export function DepartmentBudget({ budget }: { budget: NamedBudget }) {
  const { over, shown } = remainderOf(budget.left, budget.currency);
  const whole = Number(budget.amount);
  const share = whole > 0 ? Math.max(0, 1 - Number(budget.left) / whole) : Number(over);
  const title = t('budget.titleWithYear', { name: budget.name, year: budget.yearName });
  const unrated = showWithoutRate(budget);
  const withdrawn = showWithdrawn(budget);
  return (
    <Panel>
      <View className="gap-1.5 py-3">
        <SpaceBetween>
          <Text strong variant="small" colour="ink">
            {title}
          </Text>
          {whole > 0 && (
            <Text strong variant="small" colour={over ? 'red' : 'ink'}>
              {t('budget.used', { share: showPercent(share) })}
            </Text>
          )}
        </SpaceBetween>
        <ProgressBar look={over ? 'exceeded' : 'onTint'} label={title} share={Math.min(share, 1)} />
        <Note strong={over} variant="caption" colour={over ? 'red' : 'muted'}>
          {t(over ? 'budget.overOf' : 'budget.leftOf', { amount: shown, budget: showAmount(budget) })}
        </Note>
        {withdrawn && <Note variant="caption">{withdrawn}</Note>}
        {unrated && <Note variant="caption">{unrated}</Note>}
      </View>
    </Panel>
  );
}
