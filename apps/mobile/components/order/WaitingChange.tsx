import { t } from 'i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS, type UiAction } from '@/components/actions/action-table';
import { showActor } from '@/components/people/person-labels';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { STAGE_ICONS } from '@/components/ui/status-icons';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { ChangeComparison } from './ChangeComparison';
import type { OrderProps } from './order-labels';

/** A change that waits for approval, as everyone sees it. Approvers decide on it in the action bar. */
export function WaitingChange({ request, order, onStart }: OrderProps & { onStart?: (name: UiAction) => void }) {
  const online = useOnline();
  const { stacked } = useLayout();
  if (!order.change) return null;
  return (
    <Card className="px-3.5 pb-3 pt-0.5">
      <View role="group" aria-label={t('orderChange.waits')}>
        <Row
          leading={!stacked && <IconTile {...STAGE_ICONS.final_approval} />}
          title={t('orderChange.waits')}
          note={t('orderChange.oldHolds')}
        />
        <Proposal request={request} order={order} />
      </View>
      {onStart && availabilityOf(order, 'withdraw_change').enabled && (
        <View className="-mb-2.5 items-start">
          <LinkButton
            icon={ACTIONS.withdraw_change.icon}
            label={t('action.withdraw_change.label')}
            disabled={!online}
            onPress={() => onStart('withdraw_change')}
          />
        </View>
      )}
    </Card>
  );
}

/** Who proposed the waiting change, why, and what it changes. */
export function Proposal({ request, order }: OrderProps) {
  const { change } = order;
  if (!change) return null;
  const { id, comment } = change;
  const entry = request.timeline.find(({ itemId }) => itemId === id);
  const name = entry && showActor(entry.actor.name, entry.onBehalfOf);
  return (
    <View className="gap-3">
      <View className="rounded-banner bg-field px-3 py-2">
        <Text selectable variant="small">
          {name ? t('notification.body.quotedWithAuthor', { name, comment }) : comment}
        </Text>
      </View>
      <ChangeComparison request={request} order={order} change={change} />
    </View>
  );
}
