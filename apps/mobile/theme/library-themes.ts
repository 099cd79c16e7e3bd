import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PAPER, type MD3Theme as PaperTheme } from 'react-native-paper';
import { FONT_FAMILY } from '@/device/shell';
import type { Theme } from './theme';

/** Sets every colour that the app lets Paper draw. Importing `MD3DarkTheme` would bundle all of Paper's components. */
export function paperTheme({ mode, colours }: Theme): PaperTheme {
  return {
    ...PAPER,
    dark: mode === 'dark',
    fonts: FONT_FAMILY ? configureFonts({ config: { fontFamily: FONT_FAMILY } }) : PAPER.fonts,
    colors: {
      ...PAPER.colors,
      primary: colours.ink,
      background: colours.page,
      surface: colours.card,
      onSurface: colours.text,
      onSurfaceVariant: colours.muted,
      inverseSurface: colours.text,
      inverseOnSurface: colours.page,
      outline: colours.outline,
      outlineVariant: colours.line,
      error: colours.destructive,
      onError: colours.white,
    },
  };
}

export function navigationTheme({ mode, colours }: Theme): NavigationTheme {
  const base = mode === 'dark' ? DarkTheme : DefaultTheme;
  const { ink: primary, page: background, card, text, line: border } = colours;
  return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
}
