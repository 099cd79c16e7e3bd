import {
  budgetsTogether,
  planApprovals,
  totalsPerCurrency,
  type ApprovalsResult,
  type WaitingApproval,
} from '@countersign/core';
import { msg } from '@countersign/messages';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { PermanenceNote } from '@/components/actions/PermanenceNote';
import { BudgetEffect } from '@/components/budget/BudgetEffect';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { Banner } from '@/components/ui/Banner';
import { Divided, Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Heading } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { showMessage } from '@/i18n';
import { dotted, showAmount, toTyped } from '@/i18n/format';
import { useApproveTogether } from '@/queries/approvals';
import { ApprovalResultSheet } from './ApprovalResultSheet';

interface ApproveTogetherSheetProps {
  /** Oldest first, which is the order in which they take from a budget. */
  approvals: WaitingApproval[];
  onAnswered: () => void;
  onOpen: (id: string) => void;
  onClose: () => void;
}

export function ApproveTogetherSheet({ approvals, onAnswered, onOpen, onClose }: ApproveTogetherSheetProps) {
  const toast = useToast();
  const approve = useApproveTogether();
  const [result, setResult] = useState<ApprovalsResult>();
  const [{ routine, leftOut }] = useState(() => planApprovals(approvals));
  const count = routine.length;

  const submission = useAttempt(async () => {
    const answer = await approve(routine);
    onAnswered();
    if (answer.refused.length > 0 || answer.approved.some(({ awaitsSecondSignature }) => awaitsSecondSignature))
      return setResult(answer);
    toast(t('approvals.approved', { count }));
    onClose();
  });
  if (result) return <ApprovalResultSheet approvals={routine} result={result} onOpen={onOpen} onClose={onClose} />;

  const totals = totalsPerCurrency(routine.map(({ total }) => total));
  const steps = [...new Set(routine.map(({ action }) => action))];
  return (
    <FormSheet
      title={t('approvals.question', { count })}
      text={t('approvals.effect')}
      titleIcon={{ icon: 'check-all', tone: 'green' }}
      submit={{ label: t('approvals.approve', { count }), submission }}
      onClose={onClose}
    >
      {leftOut.map(({ approval: { id, number, title }, refusal }) => (
        <Banner key={id} tone="amber" icon="wallet-outline" lead={t('approvals.leftOut', { number, title })}>
          {showMessage(refusal.message)}
        </Banner>
      ))}
      <Panel>
        <Row title={t('approvals.total')} value={totals.map((total) => showAmount(total)).join('\n')} />
      </Panel>
      {budgetsTogether(routine).map((budget) => (
        <BudgetEffect
          key={dotted(budget.name, budget.yearName)}
          request={{ budget, status: 'pending' }}
          shareLabel={t('budget.theseRequests')}
        />
      ))}
      {steps.map((step) => (
        <View key={step}>
          <Heading>{t(`approvals.step.${step}`)}</Heading>
          <Divided>
            {routine
              .filter(({ action }) => action === step)
              .map((approval) => (
                <Row
                  key={approval.id}
                  title={approval.title}
                  note={showTerms(approval)}
                  value={showAmount(approval.total)}
                />
              ))}
          </Divided>
        </View>
      ))}
      <PermanenceNote />
    </FormSheet>
  );
}

/** All that the sheet of a single decision would point out. */
function showTerms({ number, requester, offer, linkedTotal, firstOfTwo, onBehalfOf }: WaitingApproval): string {
  return dotted(
    number,
    requester.name,
    offer?.supplier.name,
    offer && Number(offer.advancePercent) > 0 && t('offer.advanceIs', { percent: toTyped(offer.advancePercent) }),
    linkedTotal && showMessage(msg('reminder.withLinked', { amount: linkedTotal })),
    firstOfTwo && t('approvals.firstOfTwo'),
    onBehalfOf && t('reminder.asDeputy', { name: onBehalfOf.name }),
  );
}
