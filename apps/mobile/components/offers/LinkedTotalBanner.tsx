import { isStopped, SIGNINGS, type Amount, type RequestDetail } from '@countersign/core';
import { msg } from '@countersign/messages';
import { t } from 'i18next';
import { Banner } from '@/components/ui/Banner';
import { showMessage } from '@/i18n';
import { showAmount } from '@/i18n/format';

const MOST_NUMBERS = 3;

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
  const sentence = forReview ? 'reviewedTogether' : 'together';
  const names = counted.map(({ number }) => number);
  return (
    <Banner tone="blue" icon="call-split">
      {names.length > MOST_NUMBERS
        ? t(`linked.${sentence}Many`, { count: names.length, total: showAmount(total) })
        : t(`linked.${sentence}`, { requests: showMessage(msg('general.allOf', { names })), total: showAmount(total) })}
    </Banner>
  );
}
