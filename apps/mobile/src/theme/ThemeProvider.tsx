import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { applySystemTheme } from '@/lib/platform/color-scheme';
import { type TextScale, useTextScale } from '@/lib/platform/text-scale';
import { useSettings } from '@/lib/settings/settings';

import { getMaxFontScale } from './max-font-scale';
import { type Colors, getColors } from './palettes';

export type Theme = TextScale & { colors: Colors; isDark: boolean };

const ThemeContext = createContext<Theme>({
  colors: getColors('fern', 'light'),
  isDark: false,
  fontScale: 1,
  fontSizeMultiplier: 1,
});

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const mode = useSettings((settings) => settings.theme);
  const accent = useSettings((settings) => settings.accent);
  const systemScheme = useColorScheme();
  const textScale = useTextScale();
  const maxFontScale = getMaxFontScale(useWindowDimensions().width);
  const fontScale = Math.min(textScale.fontScale, maxFontScale);
  const fontSizeMultiplier = Math.min(textScale.fontSizeMultiplier, maxFontScale);
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';

  const theme = useMemo(
    () => ({
      colors: getColors(accent, isDark ? 'dark' : 'light'),
      isDark,
      fontScale,
      fontSizeMultiplier,
    }),
    [accent, isDark, fontScale, fontSizeMultiplier],
  );

  useEffect(() => {
    const pageColors = {
      light: getColors(accent, 'light').page,
      dark: getColors(accent, 'dark').page,
    };
    applySystemTheme({ mode, isDark, pageColors });
  }, [mode, isDark, accent]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
