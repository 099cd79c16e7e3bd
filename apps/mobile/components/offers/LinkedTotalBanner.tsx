import { isStopped, SIGNINGS, type Amount, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { Banner } from '@/components/ui/Banner';
import { showAmount } from '@/i18n/format';

const MOST_NUMBERS = 3;

function showNumbers(numbers: string[]): string {
  if (numbers.length > MOST_NUMBERS) return t('linked.several', { count: numbers.length });
  const [others, last = ''] = [numbers.slice(0, -1), numbers.at(-1)];
  return others.length > 0 ? t('quotes.and', { others, last }) : last;
}

/** Whether this person has a button to sign with, even one that their limit disables. */
export const isSigner = ({ actions }: RequestDetail) =>
  actions.some(({ name }) => Object.values(SIGNINGS).some(({ action }) => action === name));

interface LinkedTotalBannerProps {
  request: RequestDetail;
  total: Amount | null;
  forReview?: boolean;
}

/** Tells an approver or a reviewer that they decide on more than this request's own amount. */
export function LinkedTotalBanner({ request, total, forReview }: LinkedTotalBannerProps) {
  const counted = request.linked.filter((other) => !isStopped(other));
  if (!total || counted.length === 0) return null;
  return (
    <Banner tone="blue" icon="call-split">
      {t(forReview ? 'linked.reviewedTogether' : 'linked.together', {
        requests: showNumbers(counted.map(({ number }) => number)),
        total: showAmount(total),
      })}
    </Banner>
  );
}
