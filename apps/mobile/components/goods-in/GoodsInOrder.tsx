import { mayRead, type ExpectedDelivery } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { ACTIONS } from '@/components/actions/action-table';
import { Deliveries } from '@/components/delivery/Deliveries';
import { LineReceipts } from '@/components/delivery/LineReceipts';
import { expectsGoods } from '@/components/delivery/ordered-lines';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { Badges, StatusBadge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { ActionBar, Body } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Heading, Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { showQuantity } from '@/i18n/format';
import { showTiming } from './goods-in-labels';
import { GoodsInScreen } from './GoodsInScreen';

const FORMS = { record_delivery: 'GoodsInDelivery', return_goods: 'GoodsInReturn' } as const;

interface OrderProps {
  order: ExpectedDelivery;
}

export function GoodsInOrderScreen({ route }: ScreenProps<'GoodsInOrder'>) {
  return (
    <GoodsInScreen orderId={route.params.orderId}>
      {(order) => (
        <>
          <Body>
            <Overview order={order} />
            <Destination order={order} />
            <Lines order={order} />
            {order.deliveries.length > 0 && (
              <Section title={t(order.returns.length > 0 ? 'goodsIn.deliveriesAndReturns' : 'goodsIn.deliveries')}>
                <RowsCard>
                  <Deliveries request={order} />
                </RowsCard>
              </Section>
            )}
          </Body>
          <Actions order={order} />
        </>
      )}
    </GoodsInScreen>
  );
}

function Overview({ order }: OrderProps) {
  const { orderState, supplier } = order;
  return (
    <View className="gap-1">
      <Badges className="items-center pb-1">
        <StatusBadge status={orderState ?? 'arrived'} />
        <Note>{showTiming(order)}</Note>
      </Badges>
      <Heading variant="title" colour="text">
        {supplier.name}
      </Heading>
      {(orderState === 'not_ordered' || orderState === 'ended') && <Note>{t(`goodsIn.states.${orderState}`)}</Note>}
    </View>
  );
}

function Destination({ order: { id, requester, deliverTo } }: OrderProps) {
  const navigation = useAppNavigation();
  const user = useUser();
  const seesRequest = user.id === requester.id || mayRead(user, ['buyer']);
  return (
    <RowsCard>
      <Row leading={<Icon name="account-outline" />} title={t('goodsIn.forPerson', { name: requester.name })} />
      {deliverTo !== '' && (
        <Row leading={<Icon name="domain" />} title={t('goodsIn.deliverTo')}>
          <Text selectable variant="small">
            {deliverTo}
          </Text>
        </Row>
      )}
      {seesRequest && (
        <Row
          leading={<Icon name="clipboard-text-outline" />}
          title={t('goodsIn.openRequest')}
          trailing={<Chevron />}
          onPress={() => navigation.navigate('RequestDetail', { id })}
        />
      )}
    </RowsCard>
  );
}

function Lines({ order }: OrderProps) {
  const { lines, deliveries, orderState } = order;
  const hasProgress = deliveries.length > 0 || orderState === 'ended';
  return (
    <Section title={t('goodsIn.ordered')}>
      <RowsCard>
        {lines.map((line) => (
          <Row key={line.id} title={line.description} value={showQuantity(line.quantity, line.unit)}>
            {hasProgress && <LineReceipts line={line} moreMayCome={expectsGoods(order)} />}
          </Row>
        ))}
      </RowsCard>
    </Section>
  );
}

/** The first action is the main one, and stands on the right. */
function Actions({ order: { id, actions } }: OrderProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const [main, ...others] = actions;
  if (!main) return null;

  const reason = online ? actions.find((action) => action.reason)?.reason : t('goodsIn.reconnect');
  const button = ({ name, enabled }: typeof main) => ({
    label: t(`action.${name}.label`),
    disabled: !enabled || !online,
    onPress: () => navigation.navigate(FORMS[name], { orderId: id }),
  });
  return (
    <ActionBar>
      {reason && <Note className="text-center">{reason}</Note>}
      <ButtonRow>
        {others.map((action) => (
          <Button key={action.name} {...button(action)} look="outline" />
        ))}
        <Button {...button(main)} icon={ACTIONS[main.name].icon} />
      </ButtonRow>
    </ActionBar>
  );
}
