import type { Api } from '@countersign/client';
import {
  checkClosingReason,
  checkDecisionComment,
  checkOverrunReason,
  type CommentInput,
  type Outcome,
  type RequestDetail,
  type Verdict,
} from '@countersign/core';
import type { Tone } from '@countersign/design';
import { t } from 'i18next';
import { showConverted } from '@/components/offers/offer-words';
import { showActing } from '@/components/profile/person-words';
import { chosenOffer } from '@/components/requests/facts';
import { permitFor } from '@/components/requests/permits';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/Toast';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, firstName, showAmount } from '@/i18n/format';
import type { RequestWrite } from '@/queries/requests';
import { STAGE_MARKS } from '@/theme/marks';
import { ACTION_ICONS } from './action-looks';
import { CommentSheet } from './CommentSheet';
import { WarningList } from './Warnings';

interface Decision {
  tone: Tone;
  call: (requests: Api['requests']) => RequestWrite<CommentInput>;
  check?: (input: CommentInput) => Verdict;
}

export type DecisionName =
  'pre_approve' | 'final_approve' | 'reject' | 'return' | 'cancel' | 'accept_overrun' | 'close_finance';

const deciding = (outcome: Outcome, tone: Tone): Decision => ({
  tone,
  call:
    ({ decide }) =>
    (target, input) =>
      decide(target, { ...input, outcome }),
  check: (input) => checkDecisionComment({ ...input, outcome }),
});

const DECISIONS: Record<DecisionName, Decision> = {
  pre_approve: deciding('approved', 'green'),
  final_approve: deciding('approved', 'green'),
  reject: deciding('rejected', 'red'),
  return: deciding('returned', 'amber'),
  cancel: { tone: 'red', call: ({ cancel }) => cancel },
  accept_overrun: { tone: 'amber', call: ({ acceptOverrun }) => acceptOverrun, check: checkOverrunReason },
  close_finance: { tone: 'pink', call: ({ closeFinance }) => closeFinance, check: checkClosingReason },
};

/** The first of two signatures approves nothing yet, and must not sound as if it did. */
function lookOf(decision: DecisionName, { requester, total, signatures }: RequestDetail) {
  const approved = showAmount(total);
  const effect = t(`decision.effect.${decision}`, { name: requester.name, approved });
  const usual = {
    title: t(`decision.question.${decision}`),
    text: effect,
    mark: { tone: DECISIONS[decision].tone, icon: ACTION_ICONS[decision] },
    label: t(`action.${decision}`),
  };
  if (!signatures || (decision !== 'final_approve' && decision !== 'accept_overrun')) return usual;

  const [first] = signatures.signed;
  if (first)
    return { ...usual, text: t('signatures.secondEffect', { name: showActing(first.name, first.onBehalfOf), effect }) };
  return {
    title: t('signatures.firstQuestion'),
    text: t(`signatures.firstEffect.${decision}`, { approved }),
    mark: STAGE_MARKS.final_approval,
    label: t('signatures.sign'),
  };
}

interface DecisionSheetProps {
  request: RequestDetail;
  decision: DecisionName;
  onClose: () => void;
}

export function DecisionSheet({ request, decision, onClose }: DecisionSheetProps) {
  const toast = useToast();
  const { requests } = useApi();
  const { name, company } = useUser();
  const { label, ...heading } = lookOf(decision, request);
  const permit = permitFor(request, decision);
  const { tone, call, check } = DECISIONS[decision];
  const { finance, requester } = request;
  const offer = chosenOffer(request);
  const overrun = decision === 'accept_overrun' &&
    finance && { amount: finance.invoiceAmount, currency: finance.currency };
  return (
    <CommentSheet
      {...heading}
      request={request}
      write={call(requests)}
      check={check}
      summary={{
        title: request.title,
        note: dotted(request.number, offer?.supplier.name, offer && !overrun && showConverted(offer, company.currency)),
        value: showAmount(overrun ? overrun : request.total),
      }}
      placeholder={
        decision === 'reject' || decision === 'return'
          ? t('decision.sayWhy', { name: firstName(requester.name) })
          : undefined
      }
      submit={{ label, look: tone === 'red' ? 'destructive' : 'primary', permit }}
      onSaved={({ signatures }) => {
        if (signatures?.signed.length) toast(t('signatures.firstGiven'));
      }}
      onClose={onClose}
    >
      {permit.onBehalfOf && (
        <Banner tone="blue" icon="account-switch-outline">
          {t('away.deciding', { name: showActing(name, permit.onBehalfOf) })}
        </Banner>
      )}
      {decision !== 'cancel' && <WarningList request={request} />}
    </CommentSheet>
  );
}
