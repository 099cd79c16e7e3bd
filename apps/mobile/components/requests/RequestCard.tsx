import { isApproved, isStopped, type ListedRequest, type Warning } from '@countersign/core';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Choices';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WarningBadges } from '@/components/warnings/Warnings';
import { useUser } from '@/context/account';
import { useLanguage } from '@/i18n';
import { dotted, showAge, showAmount } from '@/i18n/format';

interface RequestCardProps {
  request: ListedRequest;
  /** Leaves out the requester, where all rows are one person's. */
  anonymous?: boolean;
  chosen?: boolean;
  /** Gives it a check box, for approving it together with others. */
  tick?: { on: boolean; onPress: () => void };
  warnings?: Warning[];
  onOpen?: (id: string) => void;
}

export function RequestCard({ request, anonymous, chosen, tick, warnings = [], onOpen }: RequestCardProps) {
  return (
    <View>
      <Card
        chosen={chosen}
        onPress={onOpen && (() => onOpen(request.id))}
        className={`gap-0.5 py-3 pr-4 ${tick ? 'pl-12' : 'pl-4'}`}
      >
        <Contents request={request} anonymous={anonymous} />
        {warnings.length > 0 && <WarningBadges request={{ warnings }} className="pt-1" />}
      </Card>
      {/* It lies over the card, because one control cannot be inside another. */}
      {tick && (
        <View className="absolute inset-y-0 left-0 w-12">
          <Touchable
            role="checkbox"
            aria-checked={tick.on}
            aria-label={t('approvals.tick', { number: request.number })}
            onPress={tick.onPress}
            className="grow items-center justify-center rounded-l-card"
          >
            <CheckMark on={tick.on} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const Contents = memo(function Contents({ request, anonymous }: Pick<RequestCardProps, 'request' | 'anonymous'>) {
  useLanguage();
  const { number, title, requester, stage, status, total, createdAt } = request;
  const user = useUser();
  const who = requester.id === user.id ? t('common.you') : requester.name;
  const followsOrder = user.roles.includes('buyer') && isApproved(request);
  const supplier = followsOrder ? request.supplier : null;
  const orderState = followsOrder || request.orderState === 'ended' ? request.orderState : null;
  const stopped = isStopped(request);
  return (
    <>
      <SpaceBetween>
        <Note>{number}</Note>
        <Badges>
          <StageBadge stage={stage} stopped={stopped} />
          {stopped && <StatusBadge status={status} />}
        </Badges>
      </SpaceBetween>
      <Text strong>{title}</Text>
      {(supplier ?? orderState) && (
        <Badges className="items-center py-0.5">
          {orderState && <StatusBadge status={orderState} />}
          {supplier && <Note className="shrink">{supplier.name}</Note>}
        </Badges>
      )}
      <SpaceBetween>
        <Note className="shrink grow basis-32">{dotted(!anonymous && who, showAge(createdAt))}</Note>
        <Text strong className="ml-auto self-end">
          {showAmount(total)}
        </Text>
      </SpaceBetween>
    </>
  );
});
