import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeContext, TranslationContext } from '@/context/appearance-context';
import { usePreferences } from '@/hooks/use-preferences';
import { translators } from '@/locales';
import { themes } from '@/styles/themes';

interface AppearanceProviderProps {
  children: ReactNode;
}

export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { theme, locale } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const colors = themes[scheme];

  // Native dialogs and browser controls follow these settings, not React's context.
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
    if (Platform.OS === 'web') {
      document.documentElement.lang = locale;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [theme, scheme, colors, locale]);

  return (
    <ThemeContext value={{ scheme, colors }}>
      <TranslationContext value={{ locale, t: translators[locale] }}>{children}</TranslationContext>
    </ThemeContext>
  );
}
