import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '@/context/theme';
import { RenderGradually } from './RenderGradually';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'className' | 'aria-label'> {
  onPress?: () => void;
  /** Without its shadow. */
  flat?: boolean;
  chosen?: boolean;
}

export function Card({ onPress, flat, chosen, className = 'p-4', ...props }: CardProps) {
  const { shadows } = useTheme();
  const look = {
    className: `rounded-card border ${chosen ? 'border-ink bg-tint' : 'border-line bg-card'} ${className}`,
    style: flat ? undefined : shadows.card,
  };
  return onPress ? (
    <Touchable onPress={onPress} aria-current={chosen} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}

/** A tinted card that sums something up. */
export function Panel({ children }: PropsWithChildren) {
  return <View className="rounded-card bg-tint px-3.5">{children}</View>;
}

const VISIBLE_ROWS = 8;

export function Divided({ children }: PropsWithChildren) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold />}
        {row}
      </Fragment>
    ));
  return <RenderGradually atOnce={VISIBLE_ROWS}>{rows}</RenderGradually>;
}

export function RowsCard({ children }: PropsWithChildren) {
  return (
    <Card className="px-3.5 py-0.5">
      <Divided>{children}</Divided>
    </Card>
  );
}
