import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import type { Colour, TextVariant } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  strong?: boolean;
}

export function Text({ variant = 'body', colour = 'text', strong, style, ...props }: TextProps) {
  const theme = useTheme();
  return (
    <NativeText {...props} style={[theme.fonts[variant], strong && styles.strong, theme.textColour(colour), style]} />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'section'} colour="ink" {...props} />;
}

/** The small grey line under something. */
export function Note(props: TextProps) {
  return <Text variant="small" colour="muted" {...props} />;
}

/** A screen's main amount. A very long one is set smaller rather than broken between its digits. */
export function MainAmount({ children, colour }: { children: string; colour?: Colour }) {
  const { stacked } = useLayout();
  return (
    <Text variant={children.length > (stacked ? 13 : 18) ? 'title' : 'amount'} colour={colour}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ strong: { fontWeight: '600' } });
