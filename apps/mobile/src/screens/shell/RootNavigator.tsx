import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, Suspense, useEffect, useMemo } from 'react';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { createDeferredComponent } from '@/deferred/load';
import { useTheme } from '@/theme/ThemeProvider';

import { renderScreenLayout } from './ScreenBoundary';
import { WideLayout } from './WideLayout';

const Runtime = createDeferredComponent<object>((module) => module.Runtime);

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  useEffect(() => hideSplashScreen(), []);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <WideLayout>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
      </WideLayout>
      <FeedbackHost toastPlacement="bottom" />
      <Suspense>
        <Runtime />
      </Suspense>
    </NavigationThemeProvider>
  );
}
