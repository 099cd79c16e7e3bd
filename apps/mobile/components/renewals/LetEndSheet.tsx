import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmWithCommentSheet } from '@/components/actions/ConfirmWithCommentSheet';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, showAmount, showDay } from '@/i18n/format';
import type { RenewalProps } from './start-renewal';

export function GiveNoticeBanner({ request, renewal: { noticeDueOn } }: RenewalProps) {
  const about = { supplier: request.supplier?.name ?? '', day: showDay(noticeDueOn) };
  const late = noticeDueOn < useToday();
  return (
    <Banner tone="amber" icon="alert-outline" lead={t('renewals.giveNotice.lead')}>
      {t(late ? 'renewals.giveNotice.late' : 'renewals.giveNotice.inTime', about)}
    </Banner>
  );
}

export function LetEndSheet({ request, renewal, onClose }: RenewalProps & { onClose: () => void }) {
  return (
    <ConfirmWithCommentSheet
      request={request}
      title={t('renewals.letEndTitle')}
      text={t('renewals.letEndText')}
      titleIcon={{ icon: 'timer-sand-complete', tone: 'amber' }}
      summary={{
        title: request.title,
        note: dotted(request.number, request.supplier?.name),
        value: showAmount(request.total),
      }}
      write={useApi().requests.letEnd}
      submit={{ label: t('renewals.letEnd'), availability: availabilityOf(renewal, 'let_end') }}
      onClose={onClose}
    >
      <GiveNoticeBanner request={request} renewal={renewal} />
    </ConfirmWithCommentSheet>
  );
}
