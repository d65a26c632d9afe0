import type { FlexWidgetStyle, HexColor, WidgetInfo } from 'react-native-android-widget';

import type { ColorName } from '@/theme/palettes';
import { radius } from '@/theme/tokens';

import type { WidgetSnapshot } from '../snapshot';

export type WidgetColors = Record<ColorName, HexColor>;

/** The library calls a widget as a plain function: it can use no hook, fragment or null result. */
export type WidgetProps = {
  snapshot: WidgetSnapshot;
  colors: WidgetColors;
  size: Pick<WidgetInfo, 'width' | 'height'>;
};

export const COMPLETE_ACTION = 'completeTask';

export const CENTERED_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
};

export function getCardStyle(colors: WidgetColors): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  };
}
