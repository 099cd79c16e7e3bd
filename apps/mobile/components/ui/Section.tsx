import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/context/layout';
import { SpaceBetween } from './Row';
import { Heading } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A link or a note opposite the title. */
  aside?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View className="-mt-1.5">
      <SpaceBetween className="min-h-touch">
        <Heading>{title}</Heading>
        {aside}
      </SpaceBetween>
      <View className="gap-3">{children}</View>
    </View>
  );
}

/** Stacks with large text or on a narrow phone. `shares` are the children's relative widths. */
export function SideBySide({ children, shares = [] }: PropsWithChildren<{ shares?: number[] }>) {
  const { stacked } = useLayout();
  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-2'}>
      {Children.map(children, (child, index) => (
        <View style={stacked ? undefined : { flex: shares[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  );
}
