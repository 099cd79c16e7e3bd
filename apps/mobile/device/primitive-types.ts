import type { AriaAttributes, AriaRole, ReactNode } from 'react';
import type { TextProps, TextStyle, ViewProps } from 'react-native';

interface Shared extends Pick<ViewProps, 'id' | 'aria-label' | 'aria-hidden' | 'aria-live'> {
  role?: ViewProps['role'] & AriaRole;
  className?: string;
  children?: ReactNode;
}

type Length = 'width' | 'height' | 'left' | 'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight';

/** Only what means the same to React Native and to CSS. */
export interface BoxStyle extends Partial<Record<Length, number | `${number}%`>> {
  flex?: number;
  backgroundColor?: string;
  borderColor?: string;
  borderWidth?: number;
  boxShadow?: string;
}

export interface BoxProps extends Shared, Pick<ViewProps, 'accessible'> {
  style?: BoxStyle;
}

export interface WordsStyle extends Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> {
  fontWeight?: '400' | '600' | '700';
  color?: string;
  width?: number;
  height?: number;
  maxWidth?: number;
}

export interface WordsProps
  extends
    Shared,
    Pick<AriaAttributes, 'aria-level'>,
    Pick<TextProps, 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  style: WordsStyle & { lineHeight: number };
}

export interface FadeProps {
  top: string;
  bottom: string;
  radius: number;
}
