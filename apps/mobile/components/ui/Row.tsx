import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Colour } from '@/theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ShrinkToFitText } from './ShrinkToFitText';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROWEST_TITLE = 128;

interface RowProps extends PropsWithChildren {
  title: string;
  note?: string | null;
  /** Shown opposite the title, or under it when there is no room. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button of its own, outside what `onPress` covers. */
  control?: ReactNode;
  colour?: Colour;
  struck?: boolean;
  onPress?: () => void;
}

export function Row({ title, note, value, leading, trailing, control, colour, struck, onPress, children }: RowProps) {
  // The widths of their longest words, for which the value makes room.
  const [titleWord, setTitleWord] = useState(0);
  const [noteWord, setNoteWord] = useState(0);
  const look = struck ? ({ colour: 'muted', className: 'line-through' } as const) : { colour };
  const layout = 'min-h-touch flex-1 flex-row items-center gap-3 rounded-banner py-2.5';
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={{ flexBasis: Math.max(NARROWEST_TITLE, titleWord, noteWord) }}>
          <ShrinkToFitText strong {...look} onMeasure={setTitleWord}>
            {title}
          </ShrinkToFitText>
          {note ? (
            <ShrinkToFitText variant="small" colour="muted" onMeasure={setNoteWord}>
              {note}
            </ShrinkToFitText>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text strong {...look}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center gap-1">
      {onPress ? (
        <Touchable onPress={onPress} className={`-mx-2 px-2 ${layout}`}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control}
    </View>
  );
}

/** Two things at opposite ends of a line, which wraps when they do not fit. */
export function SpaceBetween({ className = '', ...props }: ViewProps) {
  return (
    <View
      {...props}
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${className}`}
    />
  );
}

export function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <SpaceBetween className="py-1">
      <Text colour="muted">{label}</Text>
      <Text strong>{value}</Text>
    </SpaceBetween>
  );
}

/** A row's ⋮ button, drawn into the card's padding. */
export function MoreButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View className="-mr-2.5">
      <IconButton icon="dots-vertical" label={label} onPress={onPress} />
    </View>
  );
}

export function Chevron() {
  return <Icon name="chevron-right" colour="outline" />;
}
