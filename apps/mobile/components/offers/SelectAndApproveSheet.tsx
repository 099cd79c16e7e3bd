import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmWithCommentSheet } from '@/components/actions/ConfirmWithCommentSheet';
import { showActor } from '@/components/people/person-labels';
import { Banner } from '@/components/ui/Banner';
import { STAGE_ICONS } from '@/components/ui/status-icons';
import { useToast } from '@/components/ui/Toast';
import { WarningList } from '@/components/warnings/Warnings';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, showAmount } from '@/i18n/format';
import { AdvanceBanner } from './AdvanceBanner';
import { LinkedTotalBanner } from './LinkedTotalBanner';
import { showConverted } from './offer-labels';
import { selectionQuestion } from './selection-question';

interface SelectAndApproveSheetProps {
  request: RequestDetail;
  /** Left out for the sole offer. */
  offerId?: string;
  reason?: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** The first of two signatures approves nothing yet, and must not sound as if it did. */
const textsFor = (firstOfTwo: boolean) =>
  firstOfTwo
    ? {
        title: t('signatures.firstQuestion'),
        text: t('action.final_approve.effectOfFirstSignature'),
        titleIcon: STAGE_ICONS.final_approval,
        label: t('action.select_and_approve.confirmFirstSignature'),
      }
    : {
        title: t('action.select_and_approve.question'),
        text: t('action.final_approve.effect'),
        titleIcon: { icon: 'check', tone: 'green' } as const,
        label: t('action.select_and_approve.label'),
      };

export function SelectAndApproveSheet({ request, offerId, reason, onSaved, onClose }: SelectAndApproveSheetProps) {
  const toast = useToast();
  const { requests } = useApi();
  const { name, company } = useUser();
  // The sheet stays with its offer, even if another arrives.
  const [chosenId] = useState(offerId ?? request.offers.find(({ sole }) => sole)?.id);
  const offer = request.offers.find(({ id }) => id === chosenId);
  if (!offer) return null;

  const approval = offer.approvalIfSelected;
  const { warnings } = offer.ifSelected ?? request;
  const { label, ...texts } = textsFor(approval?.firstOfTwo ?? false);
  const sideEffect = approval && selectionQuestion(request);
  const availability =
    approval && !offer.cheapest && !reason
      ? { enabled: false, reason: t('comparison.noLongerCheapest') }
      : (approval ?? availabilityOf(offer, 'select_offer'));
  const selection = { offerId: offer.id, reason, approve: true, seenOfferWarnings: warnings.map(({ code }) => code) };
  return (
    <ConfirmWithCommentSheet
      {...texts}
      request={request}
      write={(target, input) => requests.selectOffer(target, { ...input, ...selection })}
      summary={{
        title: request.title,
        note: dotted(
          offer.supplier.name,
          t('offer.days', { count: offer.leadTimeDays }),
          showConverted(offer, company.currency),
        ),
        value: showAmount(offer),
      }}
      submit={{ label, availability }}
      onSaved={({ signatures }) => {
        if (signatures?.signed.length) toast(t('signatures.firstGiven'));
        onSaved?.();
      }}
      onClose={onClose}
    >
      {approval?.onBehalfOf && (
        <Banner tone="blue" icon="account-switch-outline">
          {t('away.deciding', { name: showActor(name, approval.onBehalfOf) })}
        </Banner>
      )}
      {sideEffect && (
        <Banner tone="amber" icon={sideEffect.icon}>
          {sideEffect.text}
        </Banner>
      )}
      <LinkedTotalBanner request={request} total={offer.linkedTotal} />
      <AdvanceBanner offer={offer} />
      {/* A link would open its request underneath the sheet. */}
      <WarningList request={{ warnings: warnings.map((warning) => ({ ...warning, request: undefined })) }} />
    </ConfirmWithCommentSheet>
  );
}
