import type { User } from '@countersign/core';
import { t } from 'i18next';
import { showAmount } from '@/i18n/format';

export function showLimit({ approvalLimit, currency }: User): string {
  return approvalLimit === null ? t('profile.unlimited') : showAmount({ amount: approvalLimit, currency });
}
