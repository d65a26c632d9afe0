import { DefaultTheme, router, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';

import { runPendingRouterAction, useMountedRouter } from '@/lib/navigation/mounted-router';
import { STACK_PRESENTATION } from '@/lib/platform/covered-screens';
import { useTheme } from '@/theme/ThemeProvider';

import { RouteEffects } from './RouteEffects';
import { renderScreenLayout } from './ScreenMountLimit';
import { Sidebar } from './Sidebar';
import { WideLayout } from './WideLayout';

export function RootNavigator({ pane }: { pane: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  // A layout effect, so that the launch screen is replaced within one frame.
  useLayoutEffect(() => {
    useMountedRouter.setState({ router });
    return () => useMountedRouter.setState({ router: null });
  }, []);

  useEffect(() => {
    hideSplashScreen();
    // The navigation container becomes ready in an effect that runs after this one.
    queueMicrotask(() => runPendingRouterAction(router));
  }, []);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <WideLayout sidebar={<Sidebar />} pane={pane}>
        <Stack
          screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
          screenLayout={renderScreenLayout}
        />
      </WideLayout>
      <RouteEffects />
    </NavigationThemeProvider>
  );
}
