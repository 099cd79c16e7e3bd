import { STAGES } from '@countersign/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { useLayout } from '@/context/layout';
import type { ListFilter } from '@/queries/requests';

export interface FilterProps {
  filter: ListFilter;
  onFilter: (filter: ListFilter) => void;
}

const LISTED_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;

/** One status, one stage and the two personal filters can be on together. */
export function FilterChips({ filter, onFilter }: FilterProps) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const { wide } = useLayout();

  function chip<Key extends keyof ListFilter>(label: string, key: Key, value: ListFilter[Key]) {
    const on = filter[key] === value;
    return { label, on, onPress: () => onFilter({ ...filter, [key]: on ? undefined : value }) };
  }
  const chips = [
    ...LISTED_STATUSES.map((status) => chip(t(`status.${status}`), 'status', status)),
    chip(t('home.waiting'), 'waiting', true),
    chip(t('list.mine'), 'mine', true),
    ...STAGES.map((stage) => chip(t(`stage.${stage}`), 'stage', stage)),
  ];
  const active = chips.filter(({ on }) => on);

  // Those that are on come first, so that a filter set from Home is never out of sight.
  useEffect(() => {
    scroller.current?.scrollTo({ x: 0 });
  }, [filter.status, filter.stage, filter.waiting, filter.mine]);

  return (
    <View role="group" aria-label={t('list.filters')} className="pb-1">
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={wide} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">
          <Chip label={t('list.all')} on={active.length === 0} onPress={() => onFilter({ q: filter.q })} />
          {[...active, ...chips.filter(({ on }) => !on)].map((props) => (
            <Chip key={props.label} {...props} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
