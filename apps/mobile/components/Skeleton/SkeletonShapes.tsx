import type { PropsWithChildren } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/theme';
import { Pulsing } from '@/device/motion';

/** Left, top, width and height. */
export type SkeletonShape = [number | `${number}%`, number, number | `${number}%`, number];

export function SkeletonShapes({ shapes }: { shapes: SkeletonShape[] }) {
  const { colours } = useTheme();

  const height = Math.max(...shapes.map(([, top, , tall]) => top + tall));
  return (
    <ContentLoader
      width="100%"
      height={height}
      animate={false}
      backgroundColor={colours.line}
      foregroundColor={colours.field}
    >
      {shapes.map(([x, y, width, tall]) => (
        // oxlint-disable-next-line typescript/no-deprecated -- on a rectangle these are its own place, not the old transform
        <Rect key={`${x} ${y}`} x={x} y={y} width={width} height={tall} rx={Math.min(tall / 2, 20)} />
      ))}
    </ContentLoader>
  );
}

// In a browser the loader's own shimmer runs in script, and lists draw no further rows while it does.
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Pulsing>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Pulsing>
  );
}

export function SkeletonCards({ count, shapes }: { count: number; shapes: SkeletonShape[] }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <SkeletonShapes shapes={shapes} />
    </Card>
  ));
}
