import type { Budget, Decimal } from '@countersign/core';
import { t } from 'i18next';
import { dotted, showAmount } from '@/i18n/format';

/** What is left of a budget or, below zero, by how much it is over. */
export function remainderOf(left: Decimal, currency: string) {
  const over = left.startsWith('-');
  return { over, shown: showAmount({ amount: over ? left.slice(1) : left, currency }) };
}

export function showWithoutRate({ unrated }: Budget): string | undefined {
  const amounts = unrated.flatMap(({ currency, ...uses }) =>
    (['spent', 'committed', 'pending'] as const)
      .filter((use) => Number(uses[use]) !== 0)
      .map((use) => t(`budget.withoutRateUse.${use}`, { amount: showAmount({ amount: uses[use], currency }) })),
  );
  return amounts.length > 0 ? t('budget.withoutRate', { amounts: dotted(...amounts) }) : undefined;
}

export function showWithdrawn({ withdrawn, currency }: Budget): string | undefined {
  return withdrawn ? t('budget.withdrawn', { amount: showAmount({ amount: withdrawn, currency }) }) : undefined;
}
