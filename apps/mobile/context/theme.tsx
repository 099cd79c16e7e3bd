import { colorScheme, vars } from 'nativewind';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { tintTitleBar } from '@/device/installed-web-app';
import { paintShell } from '@/device/shell';
import { paperTheme } from '@/theme/library-themes';
import { loadPreferences, savePreferences, type Preferences } from '@/theme/preferences';
import { createTheme, type Theme } from '@/theme/theme';
import { useRequiredContext } from './required-context';

interface ThemeChoice {
  theme: Theme;
  preferences: Preferences;
  prefer: (change: Partial<Preferences>) => void;
}

const ThemeContext = createContext<ThemeChoice | null>(null);

export const usePreferences = () => useRequiredContext(ThemeContext);
export const useTheme = () => usePreferences().theme;

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState<Preferences>();

  const choice = useMemo((): ThemeChoice | undefined => {
    if (!preferences) return undefined;
    const { themeMode, accent, textSize } = preferences;
    return {
      theme: createTheme(themeMode === 'system' ? systemMode : themeMode, accent, textSize),
      preferences,
      prefer(change) {
        setPreferences({ ...preferences, ...change });
        void savePreferences({ ...preferences, ...change });
      },
    };
  }, [preferences, systemMode]);

  useEffect(() => {
    void loadPreferences().then(setPreferences);
  }, []);

  useEffect(() => {
    if (!choice) return;
    colorScheme.set(choice.preferences.themeMode);
    paintShell({ page: choice.theme.colours.page, mode: choice.theme.mode });
    tintTitleBar(choice.theme.colours.start);
  }, [choice]);

  if (!choice) return null;
  return (
    <ThemeContext value={choice}>
      <ThemeScope>
        <PaperProvider theme={paperTheme(choice.theme)}>{children}</PaperProvider>
      </ThemeScope>
    </ThemeContext>
  );
}

/** Sets the variables behind the colour classes. */
function ThemeScope({ children }: PropsWithChildren) {
  const { colours } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]))),
    [colours],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
