import type { Amount } from '@countersign/core';
import { formatMoney } from './format';
import { t } from './messages';

const MOST_NAMED = 5;

/** Shortens a long list, so that it reads "A, B, C, D, E and 495 more". */
export function firstFew(items: string[]): string[] {
  const count = items.length - MOST_NAMED;
  return count > 1 ? [...items.slice(0, MOST_NAMED), t('common.more', { count })] : items;
}

export const formatAmounts = (amounts: Amount[]) => t('common.andList', { items: amounts.map(formatMoney) });
