import { hasUnsentRevision, isStopped, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { RequestDetailSkeleton } from '@/components/Skeleton/Skeletons';
import type { UiAction } from '@/components/actions/action-table';
import { BudgetEffect } from '@/components/budget/BudgetEffect';
import { LaterBudgetNote } from '@/components/budget/LaterBudgetNote';
import { Signatures } from '@/components/decisions/Signatures';
import { useStartAction } from '@/components/decisions/start-action';
import { FinanceSummary } from '@/components/finance/FinanceSummary';
import { LinkedRequests } from '@/components/offers/LinkedRequests';
import { isSigner, LinkedTotalBanner } from '@/components/offers/LinkedTotalBanner';
import { OrderStatus } from '@/components/order/OrderStatus';
import { WaitingChange } from '@/components/order/WaitingChange';
import { showConvertedTotal, showEnding } from '@/components/order/order-labels';
import { OtherTerm, RenewalCard } from '@/components/renewals/RenewalCard';
import { OutcomeBanner } from '@/components/requests/OutcomeBanner';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { Reviews } from '@/components/reviews/Reviews';
import type { ScreenProps } from '@/components/routes';
import { ProposalCard } from '@/components/suppliers/ProposalCard';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { RenderGradually } from '@/components/ui/RenderGradually';
import { Body } from '@/components/ui/Screen';
import { Heading, MainAmount, Note, Text } from '@/components/ui/Text';
import { WarningChips } from '@/components/warnings/Warnings';
import { useUser } from '@/context/account';
import { useLanguage } from '@/i18n';
import { dotted, showAmount, showDay } from '@/i18n/format';
import { estimateOf, selectedOfferOf } from '@/queries/request-selectors';
import { DetailActionBar } from './DetailActionBar';
import { OffersCard } from './OffersCard';
import { RequestLines } from './RequestLines';
import { RequestMenu } from './RequestMenu';
import { RequestSections } from './RequestSections';
import { Timeline } from './Timeline';
import { WaitingFor } from './WaitingFor';

export function RequestDetailScreen({ route, navigation }: ScreenProps<'RequestDetail'>) {
  const { id } = route.params;
  const { start, actionSheet } = useStartAction(id);
  const [passedIds, setPassedIds] = useState<string[]>([]);

  /** It takes this request's place, so that Back still leads to where the person came from. */
  function openNext(nextId: string) {
    setPassedIds([...passedIds, id]);
    navigation.setParams({ id: nextId });
  }

  return (
    <RequestScreen
      key={id}
      id={id}
      skeleton={<RequestDetailSkeleton />}
      control={(request) => <RequestMenu request={request} onStart={start} />}
    >
      {(request) => (
        <>
          <Contents request={request} onStart={start} />
          <DetailActionBar request={request} passedIds={passedIds} onStart={start} onNext={openNext} />
          {actionSheet(request)}
        </>
      )}
    </RequestScreen>
  );
}

interface ContentsProps {
  request: RequestDetail;
  onStart: (name: UiAction) => void;
}

/** The order, the reviews and the budget are above the timeline only while the next action depends on them. */
const Contents = memo(function Contents({ request, onStart }: ContentsProps) {
  useLanguage();
  const { stage, status, order, finance, renewal } = request;
  const orderMatters = stage === 'delivery' || (order !== null && (order.endedOn !== null || hasUnsentRevision(order)));
  const awaitingDecision =
    status === 'pending' ||
    Boolean(order?.change) ||
    finance?.excesses.some(({ waitsForApprover }) => waitsForApprover);
  const orderCard = order && <OrderStatus request={request} order={order} onStart={onStart} />;
  const reviewsCard = request.reviews.length > 0 && <Reviews request={request} />;
  const renewalCard = renewal && <RenewalCard request={request} renewal={renewal} />;
  const renewalIsFarOff =
    renewal?.status === 'awaiting_approval' || (renewal?.status === 'upcoming' && stage !== 'done');
  const budgetCard = request.budget && <BudgetEffect request={request} />;
  return (
    <Body>
      <Overview request={request} />
      <OutcomeBanner request={request} />
      <WaitingFor request={request} />
      {!renewalIsFarOff && renewalCard}
      {request.supplierProposals.map((proposal) => (
        <ProposalCard key={proposal.id} request={request} proposal={proposal} />
      ))}
      {isSigner(request) && <LinkedTotalBanner request={request} total={request.linkedTotal} />}
      <WarningChips request={request} />
      {order && <WaitingChange request={request} order={order} onStart={onStart} />}
      {awaitingDecision && reviewsCard}
      <Signatures request={request} />
      {orderMatters && orderCard}
      {finance && <FinanceSummary request={request} finance={finance} />}
      <OffersCard request={request} />
      <RequestLines request={request} />
      {renewalIsFarOff && renewalCard}
      <LinkedRequests request={request} />
      {awaitingDecision && budgetCard}
      <Timeline request={request} visibleRows={awaitingDecision && budgetCard ? 3 : 6} />
      <RenderGradually>
        <RequestSections request={request} />
        {!orderMatters && orderCard}
        {!awaitingDecision && reviewsCard}
        {!awaitingDecision && budgetCard}
      </RenderGradually>
    </Body>
  );
});

function Overview({ request }: { request: RequestDetail }) {
  const { title, stage, status, requester, neededBy, costCentre, department, total, justification } = request;
  const { currency } = useUser().company;
  const offer = selectedOfferOf(request);
  return (
    <View className="gap-1">
      <Badges className="pb-1">
        <StageBadge stage={stage} stopped={isStopped(request)} />
        <StatusBadge status={status} />
      </Badges>
      <Heading variant="title" colour="text">
        {title}
      </Heading>
      <View>
        <Note>{dotted(requester.name, t('detail.neededBy', { day: showDay(neededBy) }))}</Note>
        <Note>{dotted(department, t('detail.costCentre', { code: costCentre }), request.category?.name)}</Note>
        {request.suggestedSupplier && !request.order && (
          <Note>{t('detail.suggestedSupplier', { name: request.suggestedSupplier.name })}</Note>
        )}
        {request.laterBudgetYear && <LaterBudgetNote yearName={request.laterBudgetYear} />}
        {request.renewalOf && (
          <OtherTerm label={t('renewals.renewalOf', { number: request.renewalOf.number })} to={request.renewalOf} />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <MainAmount>{showAmount(total)}</MainAmount>
        <Note>
          {offer
            ? dotted(
                showConvertedTotal(request, total, currency),
                t('detail.estimateWas', { amount: showAmount(estimateOf(request)) }),
                showEnding(request),
              )
            : t('detail.estimated')}
        </Note>
      </View>
      {justification !== '' && (
        <Text selectable variant="small">
          {justification}
        </Text>
      )}
    </View>
  );
}
