import type { OfferView, Supplier } from '@countersign/core';
import { t } from 'i18next';
import { dotted, toTyped } from '@/i18n/format';

export function showSupplierScore({
  avgScore,
  evaluationCount,
}: Pick<Supplier, 'avgScore' | 'evaluationCount'>): string {
  if (avgScore === null) return t('offer.unrated');
  return t('offer.rated', { score: toTyped(avgScore), count: evaluationCount });
}

export function showSupplierNote(supplier: OfferView['supplier'] & { category?: string }): string {
  return dotted(showSupplierScore(supplier), supplier.category);
}

export const showPaymentDays = (count: number) =>
  count === 0 ? t('company.dueAtOnce') : t('company.paymentDays', { count });
