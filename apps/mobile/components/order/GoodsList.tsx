import type { LineView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { showGoods } from './order-labels';

export function GoodsList({ title, lines }: { title: string; lines: LineView[] }) {
  return (
    <View role="group" aria-label={title}>
      <Text strong variant="small">
        {title}
      </Text>
      <Text variant="small">{showGoods(lines) || t('orderEnd.nothing')}</Text>
    </View>
  );
}
