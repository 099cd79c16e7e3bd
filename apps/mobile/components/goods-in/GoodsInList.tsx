import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { RequestListSkeleton } from '@/components/Skeleton/Skeletons';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Segmented } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { BandHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/Loaded';
import { Column, Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Note } from '@/components/ui/Text';
import { useExpectedDeliveries } from '@/queries/goods-in';
import { GoodsInCard } from './GoodsInCard';

const LISTS = ['expected', 'arrived'] as const;

export function GoodsInListScreen() {
  const [list, setList] = useState<(typeof LISTS)[number]>('expected');
  const [q, setQ] = useState('');
  const arrived = list === 'arrived';
  const other = arrived ? 'expected' : 'arrived';
  const { orders, partial } = useExpectedDeliveries({ q, arrived });
  const hint = arrived && Boolean(orders.data?.length) && t('goodsIn.arrivedHint');
  const note = partial ? t('list.partial') : hint;

  return (
    <Screen onAccent>
      <BandHeader
        withBack
        title={t('goodsIn.title')}
        search={<SearchPill hint={t('goodsIn.search')} value={q} onSearch={setQ} />}
      />
      <Column className="pb-2 pt-1">
        <Segmented
          label={t('goodsIn.show')}
          options={LISTS}
          nameOf={(name) => t(`goodsIn.lists.${name}.name`)}
          value={list}
          onChange={setList}
        />
      </Column>
      <LastUpdatedBanner query={orders} />
      <PagedList
        key={list}
        query={orders}
        skeleton={<RequestListSkeleton />}
        header={note && <Note className="px-1 pb-3">{note}</Note>}
        empty={
          <EmptyState
            icon={q ? 'magnify' : 'truck-outline'}
            title={q ? t('common.noMatches') : t(`goodsIn.lists.${list}.empty`)}
            text={q ? t('common.noMatchesText') : t(`goodsIn.lists.${list}.emptyText`)}
            action={{ label: t(`goodsIn.lists.${other}.open`), look: 'outline', onPress: () => setList(other) }}
          />
        }
      >
        {(order) => (
          <View className="pb-3">
            <GoodsInCard order={order} search={q} />
          </View>
        )}
      </PagedList>
    </Screen>
  );
}
