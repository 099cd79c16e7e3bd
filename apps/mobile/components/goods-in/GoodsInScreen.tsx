import { hasStatus } from '@countersign/client';
import type { ExpectedDelivery } from '@countersign/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/components/routes';
import { FormSkeleton, RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { LoadFailed } from '@/components/ui/EmptyState';
import { Header, RefreshButton } from '@/components/ui/Header';
import { Body, Screen } from '@/components/ui/Screen';
import { useLayout } from '@/context/layout';
import { ShownRequestContext } from '@/context/shown-request';
import { dotted } from '@/i18n/format';
import { useExpectedDelivery } from '@/queries/goods-in';

interface GoodsInScreenProps {
  orderId: string;
  /** A form's title. The order's own screen is named after its number. */
  title?: string;
  children: (order: ExpectedDelivery) => ReactNode;
}

/** Any screen about one order at goods-in: its header, and its loading, failed and offline states. */
export function GoodsInScreen({ orderId, title, children }: GoodsInScreenProps) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const query = useExpectedDelivery(orderId);
  const order = hasStatus(query.error, 403) || hasStatus(query.error, 404) ? undefined : query.data;
  const skeleton = title ? <FormSkeleton /> : <RowsSkeleton />;
  return (
    <Screen>
      <Header
        title={title ?? order?.number ?? t('goodsIn.order')}
        subtitle={title && order && dotted(order.number, !stacked && order.supplier.name)}
        control={!title && <RefreshButton />}
        // Also after a reload, when the screen before this one is not underneath.
        onBack={() => (title ? navigation.popTo('GoodsInOrder', { orderId }) : navigation.popTo('GoodsIn'))}
      />
      <LastUpdatedBanner query={query} />
      {order ? (
        <ShownRequestContext key={orderId} value={order}>
          {children(order)}
        </ShownRequestContext>
      ) : (
        <Body>{query.error ? <LoadFailed failure={query.error} /> : skeleton}</Body>
      )}
    </Screen>
  );
}
