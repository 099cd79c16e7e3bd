import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '@/context/theme';
import { Text, type TextProps } from './Text';

/** Shorter words fit anywhere. Chinese, Japanese and Korean may break at any character. */
const LONG_WORDS = /[^\s\u2e80-\uffff-]{16,}/g;

const SMALLEST_FONT = 11;

/** In points, since measured widths are rounded. */
const SPARE = 2;

export const longWordsIn = (text: string) => text.match(LONG_WORDS) ?? [];

interface ShrinkToFitTextProps extends TextProps {
  children: string;
  as?: typeof Text;
  /** Called with the width of the longest word at its usual size, if it is a long one. */
  onMeasure?: (width: number) => void;
}

/** Text that is set smaller where a long word would otherwise break. Its parent's width must not depend on it. */
export function ShrinkToFitText({ as: Shown = Text, onMeasure, ...text }: ShrinkToFitTextProps) {
  if (longWordsIn(text.children).length === 0) return <Shown {...text} />;
  return <MeasuredText as={Shown} onMeasure={onMeasure} {...text} />;
}

function MeasuredText({ as: Shown = Text, onMeasure, ...text }: ShrinkToFitTextProps) {
  const { variant = 'body', strong, children, style } = text;
  const { fonts } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const [needed, setNeeded] = useState(0);
  const fontSize = Math.floor((fonts[variant].fontSize * availableWidth) / needed);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setNeeded(layout.width + SPARE);
    onMeasure?.(layout.width + SPARE);
  }

  return (
    <>
      <Shown {...text} style={[style, needed > availableWidth && fontSize >= SMALLEST_FONT && { fontSize }]} />
      <View
        aria-hidden
        className="h-0 overflow-hidden web:invisible"
        onLayout={({ nativeEvent: { layout } }) => setAvailableWidth(layout.width)}
      >
        <View className="absolute w-[1000px] items-start">
          <Text variant={variant} strong={strong} onLayout={measure}>
            {longWordsIn(children).join('\n')}
          </Text>
        </View>
      </View>
    </>
  );
}
