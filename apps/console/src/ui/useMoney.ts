import type { Decimal } from '@countersign/core';
import { useMe } from '../services/session';
import { EMPTY_CELL, formatMoney } from './format';

/** Amounts in the company's currency: exact in tables, whole in headlines, and short above a chart's columns. */
export function useMoney() {
  const { currency } = useMe().company;
  const rounded = (options: Intl.NumberFormatOptions) => (amount: Decimal | number) =>
    Number(amount).toLocaleString(undefined, { style: 'currency', currency, minimumFractionDigits: 0, ...options });
  return {
    exact: (amount: Decimal | null) => (amount === null ? EMPTY_CELL : formatMoney({ amount, currency })),
    whole: rounded({ maximumFractionDigits: 0 }),
    short: rounded({ notation: 'compact', maximumSignificantDigits: 3 }),
  };
}
