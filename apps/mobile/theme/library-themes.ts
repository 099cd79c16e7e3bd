import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme as PaperTheme } from 'react-native-paper';
import { FONT_FAMILY } from '@/device/shell';
import type { Theme } from './theme';

export function paperTheme({ mode, colours }: Theme): PaperTheme {
  const base = mode === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: FONT_FAMILY ? configureFonts({ config: { fontFamily: FONT_FAMILY } }) : base.fonts,
    colors: {
      ...base.colors,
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
