import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { fonts, spacing } from '@/theme/tokens';

import { CENTERED_STYLE, getCardStyle, type WidgetColors, type WidgetProps } from './layout';

const MIN_RING_SIZE = 80;
const RING_RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function createRingSvg(fraction: number, colors: WidgetColors): string {
  const geometry = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="8"`;
  const arc = `<circle ${geometry} fill="none" stroke="${colors.accent}" stroke-linecap="round"
    stroke-dasharray="${CIRCUMFERENCE * fraction} ${CIRCUMFERENCE}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <circle ${geometry} fill="${colors.tint}" stroke="${colors.line}"/>${fraction > 0 ? arc : ''}
  </svg>`;
}

export function ProgressWidget({
  snapshot: { progress, urls },
  colors,
  size,
}: WidgetProps): ReactElement {
  const ringSize = Math.max(MIN_RING_SIZE, Math.min(size.width, size.height) - spacing.xl);
  const fontSize = Math.round(ringSize / Math.max(4.5, progress.text.length));
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: urls.today }}
      accessibilityLabel={progress.accessibilityLabel}
      style={{ ...getCardStyle(colors), ...CENTERED_STYLE }}
    >
      <OverlapWidget style={{ width: ringSize, height: ringSize }}>
        <SvgWidget
          svg={createRingSvg(progress.fraction, colors)}
          style={{ width: ringSize, height: ringSize }}
        />
        <FlexWidget style={CENTERED_STYLE}>
          <TextWidget
            text={progress.text}
            allowFontScaling={false}
            style={{ fontFamily: fonts.bold, fontSize, color: colors.accent }}
          />
          <TextWidget
            text="Today"
            style={{ fontFamily: fonts.regular, fontSize: 12, color: colors.quiet }}
          />
        </FlexWidget>
      </OverlapWidget>
    </FlexWidget>
  );
}
