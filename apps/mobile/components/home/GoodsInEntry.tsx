import { t } from 'i18next';
import { View } from 'react-native';
import { GoodsInCard } from '@/components/goods-in/GoodsInCard';
import { useAppNavigation } from '@/components/routes';
import { RequestListSkeleton } from '@/components/Skeleton/Skeletons';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Chevron, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useExpectedDeliveries } from '@/queries/goods-in';

const NEWEST_SHOWN = 5;

function useOpenGoodsIn() {
  const navigation = useAppNavigation();
  return () => navigation.navigate('GoodsIn');
}

/** A receiver's way in. */
export function GoodsInEntry() {
  const { stacked } = useLayout();
  return (
    <Card onPress={useOpenGoodsIn()} className="px-3.5 py-1.5">
      <Row
        leading={!stacked && <IconTile size={48} tone="ink" icon="truck-outline" />}
        colour="ink"
        title={t('goodsIn.title')}
        note={t('goodsIn.purpose')}
        trailing={<Chevron />}
      />
    </Card>
  );
}

/** A buyer's way in. */
export function GoodsInLink() {
  return (
    <View className="-my-1.5 items-start">
      <LinkButton icon="truck-outline" label={t('goodsIn.title')} onPress={useOpenGoodsIn()} />
    </View>
  );
}

/** Takes the place of the recent requests, for someone who is only a receiver. */
export function NewestOrders() {
  const openAll = useOpenGoodsIn();
  const { orders } = useExpectedDeliveries();
  return (
    <Section
      title={t('goodsIn.newest')}
      aside={Boolean(orders.data?.length) && <LinkButton label={t('home.seeAll')} onPress={openAll} />}
    >
      <Loaded query={orders} skeleton={<RequestListSkeleton />}>
        {(all) => all.slice(0, NEWEST_SHOWN).map((order) => <GoodsInCard key={order.id} order={order} />)}
      </Loaded>
      {orders.data?.length === 0 && (
        <Card flat>
          <Note className="text-center">{t('goodsIn.lists.expected.emptyText')}</Note>
        </Card>
      )}
    </Section>
  );
}
