import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { type ColorScheme, getColors } from '@/theme/palettes';
import { fonts, spacing } from '@/theme/tokens';

import type { WidgetSnapshot } from '../snapshot';
import { CENTERED_STYLE, getCardStyle, type WidgetColors } from './layout';
import { ProgressWidget } from './ProgressWidget';
import { TodayWidget } from './TodayWidget';

/** The keys are the widget names in app.config.ts. */
const WIDGETS = { TodayWidget, ProgressWidget };

type WidgetName = keyof typeof WIDGETS;
export const WIDGET_NAMES = Object.keys(WIDGETS) as WidgetName[];

/** Without a `snapshot`, the widget asks the user to open the app. */
export function renderWidget(
  name: WidgetName,
  size: Pick<WidgetInfo, 'width' | 'height'>,
  snapshot?: WidgetSnapshot,
): Record<ColorScheme, ReactElement> {
  const Widget = WIDGETS[name];

  function renderScheme(scheme: ColorScheme): ReactElement {
    if (!snapshot) return <UnavailableWidget colors={getColors('fern', scheme) as WidgetColors} />;
    return (
      <Widget snapshot={snapshot} colors={snapshot.colors[scheme] as WidgetColors} size={size} />
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}

function UnavailableWidget({ colors }: { colors: WidgetColors }): ReactElement {
  const text = 'Open Fernday to see today';
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={text}
      style={{ ...getCardStyle(colors), ...CENTERED_STYLE, padding: spacing.md }}
    >
      <TextWidget
        text={text}
        style={{
          fontFamily: fonts.regular,
          fontSize: 14,
          textAlign: 'center',
          color: colors.quiet,
        }}
      />
    </FlexWidget>
  );
}
