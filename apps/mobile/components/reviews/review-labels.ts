import type { ReviewView } from '@countersign/core';
import { t } from 'i18next';

export const showReviewName = ({ ruleId, name }: Pick<ReviewView, 'ruleId' | 'name'>): string =>
  ruleId ? name : t('reviews.ofOwner', { name });
