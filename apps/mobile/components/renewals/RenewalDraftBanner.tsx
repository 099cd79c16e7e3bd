import type { NumberedRequest } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { asSentence } from '@/i18n/format';
import { useRequest } from '@/queries/requests';

interface RenewalDraftBannerProps {
  renewalOf: NumberedRequest;
  /** The draft has been sent, so the renewal may be its own. */
  sent: boolean;
}

/** Says in the editor what the draft renews, and whether someone else has answered first. */
export function RenewalDraftBanner({ renewalOf: { id, number }, sent }: RenewalDraftBannerProps) {
  const navigation = useAppNavigation();
  const { data: renewed } = useRequest(id);
  const renewal = sent ? undefined : renewed?.renewal;
  const answered = renewal?.renewedAs
    ? t('renewals.draft.renewed', { number: renewal.renewedAs.number })
    : renewal?.status === 'ending' && t('renewals.draft.ending');
  return (
    <Banner
      tone={answered ? 'amber' : 'ink'}
      icon="repeat"
      lead={asSentence(t('renewals.renewalOf', { number }))}
      action={{ label: t('renewals.draft.view'), onPress: () => navigation.popTo('RequestDetail', { id }) }}
    >
      {answered || t('renewals.draft.open')}
    </Banner>
  );
}
