import { t } from 'i18next';
import { DeliveryForm } from '@/components/delivery/DeliveryEditor';
import { ReturnForm } from '@/components/delivery/ReturnEditor';
import type { ScreenProps } from '@/components/routes';
import { GoodsInScreen } from './GoodsInScreen';

export function GoodsInDeliveryScreen({ route }: ScreenProps<'GoodsInDelivery'>) {
  return (
    <GoodsInScreen orderId={route.params.orderId} title={t('action.record_delivery.label')}>
      {(order) => <DeliveryForm request={order} />}
    </GoodsInScreen>
  );
}

export function GoodsInReturnScreen({ route }: ScreenProps<'GoodsInReturn'>) {
  return (
    <GoodsInScreen orderId={route.params.orderId} title={t('action.return_goods.label')}>
      {(order) => <ReturnForm request={order} />}
    </GoodsInScreen>
  );
}
