import {
  palette,
  SHADOWS,
  toneColours,
  TYPE_SCALE,
  type Accent,
  type ColourMode,
  type Palette,
  type TextSize,
  type Tone,
} from '@countersign/design';
import { StyleSheet, type ViewStyle } from 'react-native';
import { FONT_FAMILY } from '@/device/shell';
import { cachedStyles } from './style-cache';

export type Colour = keyof Palette | Tone | 'white';
export type TextVariant = keyof typeof TYPE_SCALE;
export type Theme = ReturnType<typeof createTheme>;

function fontsFor(textSize: TextSize) {
  function font(variant: TextVariant) {
    const [fontSize, lineHeight] = TYPE_SCALE[variant][textSize];
    return { fontFamily: FONT_FAMILY, fontSize, lineHeight };
  }
  return StyleSheet.create({
    amount: { ...font('amount'), fontWeight: '700' },
    title: { ...font('title'), fontWeight: '700' },
    section: { ...font('section'), fontWeight: '700' },
    body: font('body'),
    small: font('small'),
    caption: font('caption'),
  });
}

export function createTheme(mode: ColourMode, accent: Accent, textSize: TextSize) {
  const colours = { ...palette(mode, accent), white: '#FFFFFF' };
  const isTone = (name: Colour): name is Tone => !(name in colours);
  const shadow = (boxShadow: string): ViewStyle => (mode === 'light' ? { boxShadow } : {});
  const colour = (name: Colour) => (isTone(name) ? toneColours(mode, name).text : colours[name]);
  return {
    mode,
    textSize,
    colours,
    fonts: fontsFor(textSize),
    /** For typed text. It has no line height, which on iOS would push a single line off centre. */
    inputFont: { fontFamily: FONT_FAMILY, fontSize: TYPE_SCALE.body[textSize][0], color: colours.text },
    shadows: {
      card: shadow(SHADOWS.card),
      bar: shadow(SHADOWS.bar),
      accent: shadow(`0 4px 12px ${colours.end}55`),
    },
    colour,
    textColour: cachedStyles((name: Colour) => ({ color: colour(name) })),
    /** The ripple colour for a control whose text has that colour. */
    ripple: (name: Colour) => `${colour(name)}24`,
    /** The pale background for text of that colour. */
    fill: (name: Tone | 'ink') => (name === 'ink' ? colours.tint : toneColours(mode, name).fill),
  };
}
