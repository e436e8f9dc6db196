import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { LegalScreen } from '@/screens/legal-screen';
import { spacing } from '@/styles/tokens';
import type { StackRoutes } from '@/types/routes';
import { BackBar } from './top-bar';

export const Stack = createNativeStackNavigator<StackRoutes>();

interface AppStackProps extends Pick<
  ComponentProps<typeof NavigationContainer<StackRoutes>>,
  'linking' | 'initialState' | 'children'
> {
  /** Mounted once the navigator can take actions. */
  effects?: ReactNode;
}

/** The themed stack, with the legal screens, that both the signed-in and signed-out app use. */
export function AppStack({ children, effects, ...containerProps }: AppStackProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { closeSheet } = useSheets();
  const insets = useSafeAreaInsets();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      {...containerProps}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onStateChange={closeSheet}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: t(`screens.${route.name}`),
          header: (props) => <BackBar {...props} />,
          contentStyle: { paddingBottom: Math.max(insets.bottom, spacing.sm) },
        })}
      >
        {children}
        <Stack.Screen name="Privacy" component={LegalScreen} />
        <Stack.Screen name="Terms" component={LegalScreen} />
      </Stack.Navigator>
      {isReady && effects}
    </NavigationContainer>
  );
}
