import { orderMailState, type OrderView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { Badge, Badges } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { showShortDay } from '@/i18n/format';

export interface OrderProps {
  request: RequestDetail;
  order: OrderView;
}

/** Whether the order has gone out, when it is due, and how late it is. `linked` leads to the Order screen. */
export function OrderStatus({ request, order, linked }: OrderProps & { linked?: boolean }) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const { notOrderedYet, placedOn, mailedTo, dueOn, daysLate } = order;
  const [firstMissed] = order.missedDates;
  // Once the goods are in, it no longer matters that a mail went astray.
  const mail = request.stage === 'delivery' ? orderMailState(mailedTo, request.timeline) : undefined;
  const notOrdered = mail === 'unconfirmed' ? t('timelineTitle.order_unconfirmed') : t('order.notOrdered');
  const unplaced = notOrderedYet ? notOrdered : t('order.title');
  const mailNote = mail && mail !== 'sent' ? t(`order.mail.${mail}`) : undefined;
  const open = () => navigation.navigate('Order', { id: request.id });
  return (
    <Card className="px-3.5 py-0.5" onPress={linked ? open : undefined}>
      <Row
        leading={
          !stacked && (
            <IconTile icon={notOrderedYet ? 'cart-outline' : 'cart-check'} tone={notOrderedYet ? 'amber' : 'teal'} />
          )
        }
        title={placedOn ? t('order.placedOn', { day: showShortDay(placedOn) }) : unplaced}
        note={mailedTo ? t('order.mailedTo', { email: mailedTo }) : mailNote}
        trailing={linked && <Chevron />}
      >
        <Badges className="items-center">
          <Note>
            {t(request.stage === 'delivery' ? 'order.dueOn' : 'order.wasDueOn', { day: showShortDay(dueOn) })}
          </Note>
          {daysLate > 0 && <Badge tone="red" icon="clock-alert-outline" label={t('order.late', { count: daysLate })} />}
        </Badges>
        {firstMissed && <Note>{t('order.firstDueOn', { day: showShortDay(firstMissed.dueOn) })}</Note>}
      </Row>
    </Card>
  );
}
