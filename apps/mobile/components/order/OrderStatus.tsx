import { hasUnsentRevision, missingLines, orderMailState, type Day } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS, type UiAction } from '@/components/actions/action-table';
import { useAppNavigation } from '@/components/routes';
import { Badge, Badges } from '@/components/ui/Badge';
import { Button, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { showShortDay } from '@/i18n/format';
import { Confirmation } from './Confirmation';
import { GoodsList } from './GoodsList';
import type { OrderProps } from './order-labels';

interface OrderStatusProps extends OrderProps {
  /** Given on the request's screen, where the card has buttons and leads to the Order screen. */
  onStart?: (name: UiAction) => void;
}

/** Whether the order has gone out, what the supplier answered and when it is due, or else that it has ended. */
export function OrderStatus(props: OrderStatusProps) {
  const navigation = useAppNavigation();
  const { endedOn } = props.order;
  const status = { ...props, onOpen: props.onStart && (() => navigation.navigate('Order', { id: props.request.id })) };
  return (
    <Card className="px-3.5 py-0.5">
      {endedOn ? <EndedOrder {...status} endedOn={endedOn} /> : <RunningOrder {...status} />}
    </Card>
  );
}

interface StatusProps extends OrderStatusProps {
  onOpen?: () => void;
}

function RunningOrder({ request, order, onStart, onOpen }: StatusProps) {
  const { stacked } = useLayout();
  const { notOrderedYet, placedOn, mailedTo, dueOn, daysLate, revision } = order;
  const [firstMissed] = order.missedDates;
  const awaitingGoods = request.stage === 'delivery';
  const unsent = hasUnsentRevision(order);
  // Once the goods are in, it no longer matters that a mail went astray.
  const mail = awaitingGoods ? orderMailState(mailedTo, request.timeline) : undefined;
  const notOrdered = mail === 'unconfirmed' ? t('timelineTitle.order_unconfirmed') : t('order.notOrdered');
  const unplaced = notOrderedYet ? notOrdered : t('order.title');
  const mailNote = mail && mail !== 'sent' ? t(`order.mail.${mail}`) : undefined;
  const mailed = (email: string) =>
    unsent ? t('order.revisionMailedTo', { revision: order.sentRevision, email }) : t('order.mailedTo', { email });
  const toSend = notOrderedYet || unsent;
  return (
    <>
      <Row
        leading={
          !stacked && <IconTile icon={toSend ? 'cart-outline' : 'cart-check'} tone={toSend ? 'amber' : 'teal'} />
        }
        title={placedOn ? t('order.placedOn', { day: showShortDay(placedOn) }) : unplaced}
        note={mailedTo ? mailed(mailedTo) : mailNote}
        trailing={onOpen && <Chevron />}
        onPress={onOpen}
      >
        <Badges className="items-center">
          <Note>{t(awaitingGoods ? 'order.dueOn' : 'order.wasDueOn', { day: showShortDay(dueOn) })}</Note>
          {daysLate > 0 && <Badge tone="red" icon="clock-alert-outline" label={t('order.late', { count: daysLate })} />}
        </Badges>
        {firstMissed && <Note>{t('order.firstDueOn', { day: showShortDay(firstMissed.dueOn) })}</Note>}
        {revision > 1 && (
          <Badges className="pt-1.5">
            <Badge tone="grey" icon="file-document-outline" label={t('order.revision', { revision })} />
            {unsent && <Badge tone="amber" icon="send-outline" label={t('order.notSent')} />}
          </Badges>
        )}
      </Row>
      {awaitingGoods && <Confirmation order={order} onNote={onStart && (() => onStart('confirm_order'))} />}
    </>
  );
}

function EndedOrder({ request, order, endedOn, onStart, onOpen }: StatusProps & { endedOn: Day }) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { stacked } = useLayout();
  const ending = request.timeline.findLast(({ kind }) => kind === 'order_ended');
  const reorder = request.linked.find(({ id }) => id === order.reorderId);
  const missing = missingLines(request.lines);
  return (
    <>
      <Row
        leading={!stacked && <IconTile icon="cancel" tone="grey" />}
        title={t('orderEnd.endedOn', { day: showShortDay(endedOn) })}
        note={
          ending?.comment &&
          t('notification.body.quotedWithAuthor', { name: ending.actor.name, comment: ending.comment })
        }
        trailing={onOpen && <Chevron />}
        onPress={onOpen}
      />
      {missing.length > 0 && (
        <View className="gap-2 border-t border-line py-2.5">
          <GoodsList title={t('orderEnd.willNotCome')} lines={missing} />
          {onStart && availabilityOf(order, 'reorder').enabled && (
            <Button
              look="tint"
              icon={ACTIONS.reorder.icon}
              label={t('action.reorder.label')}
              disabled={!online}
              onPress={() => onStart('reorder')}
            />
          )}
          {reorder && (
            <View className="-my-2 items-start">
              <LinkButton
                icon="arrow-right"
                label={t('orderEnd.requestedAgain', { number: reorder.number })}
                onPress={() => navigation.push('RequestDetail', { id: reorder.id })}
              />
            </View>
          )}
        </View>
      )}
    </>
  );
}
