import { isDecision, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { listedActions } from '@/components/actions/action-display';
import { ACTIONS, type Decision } from '@/components/actions/action-table';
import { ConfirmWithCommentSheet } from '@/components/actions/ConfirmWithCommentSheet';
import { AdvanceBanner } from '@/components/offers/AdvanceBanner';
import { LinkedTotalBanner } from '@/components/offers/LinkedTotalBanner';
import { showConvertedTotal } from '@/components/order/order-labels';
import { Proposal } from '@/components/order/WaitingChange';
import { showActor } from '@/components/people/person-labels';
import { OwnReviews } from '@/components/reviews/Reviews';
import { Banner } from '@/components/ui/Banner';
import { EXCESS_ICONS } from '@/components/ui/status-icons';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { WarningList } from '@/components/warnings/Warnings';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, showAmount } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';
import { changeFor, decisionTexts, excessFor, isSigning, signaturesFor, type DecisionName } from './decision-texts';

/** The timeline entries that hold finance's reason for asking. */
const ASK_ENTRIES = { early: 'release_asked', loss: 'loss_asked', overrun: undefined } as const;

interface DecisionSheetProps {
  request: RequestDetail;
  decision: DecisionName;
  onClose: () => void;
}

export function DecisionSheet({ request, decision, onClose }: DecisionSheetProps) {
  const toast = useToast();
  const { requests } = useApi();
  const { name, company } = useUser();
  const { label, ...texts } = decisionTexts(decision, request);
  const availability = availabilityOf({ actions: listedActions(request) }, decision);
  const { tone, call, check }: Decision = ACTIONS[decision].decision;
  const change = changeFor(decision, request);
  const total = change ?? request.total;
  const offer = selectedOfferOf(request);
  const excess = excessFor(decision, request);
  const ask = request.timeline.findLast(({ kind }) => excess?.waitsForApprover && kind === ASK_ENTRIES[excess.kind]);
  return (
    <ConfirmWithCommentSheet
      {...texts}
      request={request}
      write={call(requests)}
      check={(input) => check?.(input, request)}
      summary={{
        title: request.title,
        note: dotted(
          request.number,
          offer?.supplier.name,
          !excess && showConvertedTotal(request, total, company.currency),
        ),
        value: showAmount({ ...total, amount: excess?.total ?? total.amount }),
      }}

      submit={{ label, look: tone === 'red' ? 'destructive' : 'primary', availability }}
      onSaved={(saved) => {
        if (signaturesFor(decision, saved)?.signed.length) toast(t('signatures.firstGiven'));
      }}
      onClose={onClose}
    >
      {availability.onBehalfOf && (
        <Banner tone="blue" icon="account-switch-outline">
          {t('away.deciding', { name: showActor(name, availability.onBehalfOf) })}
        </Banner>
      )}
      {isSigning(decision) && <LinkedTotalBanner request={request} total={(excess ?? request).linkedTotal} />}
      {decision === 'approve_review' && <LinkedTotalBanner forReview request={request} total={request.linkedTotal} />}
      {decision === 'approve_review' && <OwnReviews request={request} />}
      {change && request.order && <Proposal request={request} order={request.order} />}
      {decision === 'approve_change' && offer && <AdvanceBanner offer={{ ...offer, amount: total.amount }} />}
      {decision === 'final_approve' && offer && <AdvanceBanner offer={offer} />}
      {excess && (
        <Banner tone="amber" icon={EXCESS_ICONS[excess.kind]}>
          {excess.reason}
        </Banner>
      )}
      {ask?.comment && (
        <Note className="px-1">
          {t('notification.body.quotedWithAuthor', { name: ask.actor.name, comment: ask.comment })}
        </Note>
      )}
      {isDecision(decision) && <WarningList request={request} />}
    </ConfirmWithCommentSheet>
  );
}
