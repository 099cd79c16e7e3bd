import { SIGNINGS, type ExcessView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { actionLabel, isReview } from '@/components/actions/action-display';
import { actionEntry, ACTIONS, type ActionWith } from '@/components/actions/action-table';
import { showActor } from '@/components/people/person-labels';
import { STAGE_ICONS } from '@/components/ui/status-icons';
import { askedExcess } from '@/queries/request-selectors';

export type DecisionName = ActionWith<'decision'>;
type Signing = (typeof SIGNINGS)[keyof typeof SIGNINGS]['action'];

export const isSigning = (decision: DecisionName): decision is Signing =>
  Object.values(SIGNINGS).some(({ action }) => action === decision);

/** The overrun, early payment or loss that a decision is about, if it is about one. */
export function excessFor(decision: DecisionName, request: RequestDetail): ExcessView | undefined {
  if (decision === 'ask_approver' || decision === 'withdraw_ask' || decision === 'decline_ask')
    return askedExcess(request, decision);
  return request.finance?.excesses.find(({ kind }) => SIGNINGS[kind].action === decision);
}

/** The waiting change, if the decision is about it. */
export function changeFor(decision: DecisionName, { order }: RequestDetail) {
  const isAboutChange = decision === 'approve_change' || decision === 'reject_change' || decision === 'withdraw_change';
  return isAboutChange || isReview(decision) ? order?.change : undefined;
}

export function signaturesFor(decision: DecisionName, request: RequestDetail) {
  if (decision === 'final_approve' || (decision === 'approve_change' && request.order?.change))
    return request.signatures;
  return isSigning(decision) ? excessFor(decision, request)?.signatures : undefined;
}

/** The heading, comment hint and button label of a decision's sheet. */
export function decisionTexts(decision: DecisionName, request: RequestDetail) {
  const texts = actionEntry(decision).texts?.(request);
  const usual = {
    title: texts?.question ?? t(`action.${decision}.question`),
    text: texts?.effect ?? t(`action.${decision}.effect`),
    titleIcon: { tone: ACTIONS[decision].decision.tone, icon: ACTIONS[decision].icon },
    placeholder: texts?.commentHint,
    label: texts?.confirm ?? actionLabel(decision, request),
  };
  const signatures = signaturesFor(decision, request);
  if (!signatures || !isSigning(decision)) return usual;

  const [first] = signatures.signed;
  if (first) {
    const name = showActor(first.name, first.onBehalfOf);
    return { ...usual, text: t('signatures.secondEffect', { name, effect: usual.text }) };
  }
  // The first of two signatures approves nothing yet, and must not sound as if it did.
  return {
    title: t('signatures.firstQuestion'),
    text: t(`action.${decision}.effectOfFirstSignature`),
    titleIcon: STAGE_ICONS.final_approval,
    label: t('signatures.sign'),
  };
}
