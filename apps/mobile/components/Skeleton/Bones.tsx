import type { PropsWithChildren } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/theme';

/** Left, top, width and height. */
export type Bone = [number | `${number}%`, number, number | `${number}%`, number];

export function Bones({ bones }: { bones: Bone[] }) {
  const { colours } = useTheme();
  const still = useReducedMotion();
  const height = Math.max(...bones.map(([, top, , tall]) => top + tall));
  return (
    <ContentLoader
      width="100%"
      height={height}
      animate={!still}
      backgroundColor={colours.line}
      foregroundColor={colours.field}
    >
      {bones.map(([x, y, width, tall]) => (
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- on a rectangle these are its own place, not the old transform
        <Rect key={`${x} ${y}`} x={x} y={y} width={width} height={tall} rx={Math.min(tall / 2, 20)} />
      ))}
    </ContentLoader>
  );
}

export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {children}
    </View>
  );
}

export function SkeletonCards({ count, bones }: { count: number; bones: Bone[] }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Bones bones={bones} />
    </Card>
  ));
}
