import { isDecision, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { EXCESS_ICONS } from '@/components/finance/finance-words';
import { AdvanceNotice } from '@/components/offers/AdvanceNotice';
import { showConverted } from '@/components/offers/offer-words';
import { showActing } from '@/components/profile/person-words';
import { chosenOffer } from '@/components/requests/facts';
import { permitFor } from '@/components/requests/permits';
import { Banner } from '@/components/ui/Banner';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, firstName, showAmount } from '@/i18n/format';
import { CommentSheet } from './CommentSheet';
import { DECISIONS, excessAtStake, headingOf, signaturesFor, type DecisionName } from './decisions';
import { WarningList } from './Warnings';

/** The entries in which finance says why it asks. */
const ASKS = { early: 'release_asked', loss: 'loss_asked', overrun: undefined } as const;

interface DecisionSheetProps {
  request: RequestDetail;
  decision: DecisionName;
  onClose: () => void;
}

export function DecisionSheet({ request, decision, onClose }: DecisionSheetProps) {
  const toast = useToast();
  const { requests } = useApi();
  const { name, company } = useUser();
  const { label, ...heading } = headingOf(decision, request);
  const permit = permitFor(request, decision);
  const { tone, call, check } = DECISIONS[decision];
  const { total, requester } = request;
  const offer = chosenOffer(request);
  const excess = excessAtStake(decision, request);
  const ask = request.timeline.findLast(({ kind }) => excess?.waitsForApprover && kind === ASKS[excess.kind]);
  return (
    <CommentSheet
      {...heading}
      request={request}
      write={call(requests)}
      check={check}
      summary={{
        title: request.title,
        note: dotted(request.number, offer?.supplier.name, offer && !excess && showConverted(offer, company.currency)),
        value: showAmount({ ...total, amount: excess?.total ?? total.amount }),
      }}
      placeholder={
        decision === 'reject' || decision === 'return'
          ? t('decision.sayWhy', { name: firstName(requester.name) })
          : undefined
      }
      submit={{ label, look: tone === 'red' ? 'destructive' : 'primary', permit }}
      onSaved={(saved) => {
        if (signaturesFor(decision, saved)?.signed.length) toast(t('signatures.firstGiven'));
      }}
      onClose={onClose}
    >
      {permit.onBehalfOf && (
        <Banner tone="blue" icon="account-switch-outline">
          {t('away.deciding', { name: showActing(name, permit.onBehalfOf) })}
        </Banner>
      )}
      {decision === 'final_approve' && offer && <AdvanceNotice offer={offer} />}
      {excess && (
        <Banner tone="amber" icon={EXCESS_ICONS[excess.kind]}>
          {excess.reason}
        </Banner>
      )}
      {ask?.comment && (
        <Note className="px-1">{t('timeline.said', { name: ask.actor.name, comment: ask.comment })}</Note>
      )}
      {isDecision(decision) && <WarningList request={request} />}
    </CommentSheet>
  );
}
