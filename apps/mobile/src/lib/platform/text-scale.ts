import { useWindowDimensions } from 'react-native';

export type TextScale = {
  /** The user's text size relative to the default. Layouts adapt to it. */
  fontScale: number;
  /** The factor that the app must apply to font sizes itself. */
  fontSizeMultiplier: number;
};

export function useTextScale(): TextScale {
  // React Native scales text natively.
  return { fontScale: useWindowDimensions().fontScale, fontSizeMultiplier: 1 };
}
