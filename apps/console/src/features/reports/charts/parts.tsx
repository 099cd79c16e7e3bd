import { Group, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { t } from '../../../ui/messages';
import classes from './charts.module.css';

type Shade = 'strong' | 'soft' | 'rest' | 'negative';

/** One bar or column. It is a link to the requests behind it, and prints its value. */
export interface ChartItem {
  key: string;
  label: string;
  value: ReactNode;
  parts: { shade: Shade; size: number }[];
  to: string;
}

export const drawnParts = ({ parts }: ChartItem) => parts.filter(({ size }) => size > 0);

export const sizeOf = (item: ChartItem) => drawnParts(item).reduce((total, { size }) => total + size, 0);

/** A refund that is due makes the committed amount negative, which shortens the bar. */
export function spendParts({ spent, committed }: { spent: string; committed: string }): ChartItem['parts'] {
  return [
    { shade: 'strong', size: Number(spent) + Math.min(0, Number(committed)) },
    { shade: 'soft', size: Number(committed) },
  ];
}

export function Legend(shades: Partial<Record<Shade, string>>) {
  return (
    <Group gap={12}>
      {Object.entries(shades).map(([shade, label]) => (
        <Group key={shade} gap={4} fz="xs" c="dimmed">
          <span className={[classes.swatch, classes[shade]].join(' ')} />
          {label}
        </Group>
      ))}
    </Group>
  );
}

export const Note = ({ children }: { children: ReactNode }) => (
  <Text size="xs" c="dimmed">
    {children}
  </Text>
);

export function ChartSkeleton() {
  return <Skeleton role="status" aria-label={t('common.loading')} height={264} radius="lg" />;
}
