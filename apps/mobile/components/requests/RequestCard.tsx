import { isApproved, isStopped, type ListedRequest } from '@countersign/core';
import { t } from 'i18next';
import { memo } from 'react';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dotted, showAge, showAmount } from '@/i18n/format';

interface RequestCardProps {
  request: ListedRequest;
  /** Leaves out the requester, where all rows are one person's. */
  anonymous?: boolean;
  chosen?: boolean;
  onOpen?: (id: string) => void;
}

export function RequestCard({ request, anonymous, chosen, onOpen }: RequestCardProps) {
  return (
    <Card chosen={chosen} onPress={onOpen && (() => onOpen(request.id))} className="gap-0.5 px-4 py-3">
      <Contents request={request} anonymous={anonymous} />
    </Card>
  );
}

const Contents = memo(function Contents({ request, anonymous }: Pick<RequestCardProps, 'request' | 'anonymous'>) {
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
