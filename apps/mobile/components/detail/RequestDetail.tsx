import { isStopped, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { BudgetEffect } from '@/components/budget/BudgetEffect';
import { OpenBalance } from '@/components/finance/OpenBalance';
import { showConverted } from '@/components/offers/offer-words';
import { OrderStatus } from '@/components/order/OrderStatus';
import { chosenOffer, estimateOf } from '@/components/requests/facts';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { RequestDetailSkeleton } from '@/components/Skeleton/Skeletons';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { Gradually } from '@/components/ui/Gradually';
import { Body } from '@/components/ui/Screen';
import { Heading, MainAmount, Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dotted, showAmount, showDay } from '@/i18n/format';
import { Holder } from './Holder';
import { LastWord } from './LastWord';
import { OffersCard } from './OffersCard';
import { Records } from './Records';
import { RequestActions } from './RequestActions';
import { RequestLines } from './RequestLines';
import { RequestMenu } from './RequestMenu';
import { Signatures } from './Signatures';
import { useSteps } from './steps';
import { Timeline } from './Timeline';
import { WarningChips } from './Warnings';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { id } = route.params;
  const { start, decisionSheet } = useSteps(id);

  return (
    <RequestScreen
      id={id}
      skeleton={<RequestDetailSkeleton />}
      control={(request) => <RequestMenu request={request} onStart={start} />}
    >
      {(request) => (
        <>
          <Contents request={request} />
          <RequestActions request={request} onStart={start} />
          {decisionSheet(request)}
        </>
      )}
    </RequestScreen>
  );
}

/** The order and the budget stand above the timeline only while the next step depends on them. */
const Contents = memo(function Contents({ request }: { request: RequestDetail }) {
  const { stage, status, order, finance } = request;
  const awaitingGoods = stage === 'delivery';
  const awaitingDecision = status === 'pending' || finance?.excesses.some(({ waitsForApprover }) => waitsForApprover);
  const orderCard = order && <OrderStatus linked request={request} order={order} />;
  const budgetCard = request.budget && <BudgetEffect request={request} />;
  return (
    <Body>
      <Overview request={request} />
      <LastWord request={request} />
      <Holder request={request} />
      <WarningChips request={request} />
      <Signatures request={request} />
      {awaitingGoods && orderCard}
      {finance && <OpenBalance request={request} finance={finance} />}
      <OffersCard request={request} />
      <RequestLines request={request} />
      {awaitingDecision && budgetCard}
      <Timeline request={request} stopsInSight={awaitingDecision && budgetCard ? 3 : 6} />
      <Gradually>
        <Records request={request} />
        {!awaitingGoods && orderCard}
        {!awaitingDecision && budgetCard}
      </Gradually>
    </Body>
  );
});

function Overview({ request }: { request: RequestDetail }) {
  const { title, stage, status, requester, neededBy, costCentre, department, total, justification } = request;
  const { currency } = useUser().company;
  const offer = chosenOffer(request);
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
        <Note>{dotted(department, t('detail.costCentre', { code: costCentre }))}</Note>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <MainAmount>{showAmount(total)}</MainAmount>
        <Note>
          {offer
            ? dotted(
                showConverted(offer, currency),
                t('detail.estimateWas', { amount: showAmount(estimateOf(request)) }),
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
