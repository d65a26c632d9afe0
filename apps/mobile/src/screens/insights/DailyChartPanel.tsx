import { DAYS_PER_WEEK } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import type { DailyCount } from '@/lib/insights/period-insights';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

const CHART_HEIGHT = 120;
const EMPTY_BAR_HEIGHT = 3;
const LABEL_MAX_SCALE = 1.3;
/** The share of its column that a bar fills. */
const BAR_FILL = 0.62;

export function DailyChartPanel({ dailyCounts }: { dailyCounts: DailyCount[] }): ReactNode {
  const { colors } = useTheme();
  const isWeek = dailyCounts.length <= DAYS_PER_WEEK;
  const busiestDay = dailyCounts.reduce((busiest, day) =>
    day.count >= busiest.count ? day : busiest,
  );
  const axisMaximum = Math.max(busiestDay.count, 1);
  const getBarHeight = (count: number): number =>
    Math.max((count / axisMaximum) * CHART_HEIGHT, EMPTY_BAR_HEIGHT);
  const columnPercent = 100 / dailyCounts.length;
  const description = dailyCounts
    .map(({ date, count }) => `${formatDate(date, 'long')}: ${count}`)
    .join('. ');

  return (
    <Panel title="Completed per day">
      <View
        accessible
        role="img"
        aria-label={`Completed per day. ${description}`}
        style={styles.chart}
      >
        {isWeek ? (
          <View style={styles.axis}>
            {dailyCounts.map(({ date, count }) => (
              <Text
                key={date}
                variant="label"
                color={count > 0 ? 'text' : 'quiet'}
                maxScale={LABEL_MAX_SCALE}
                style={[styles.centeredLabel, { top: CHART_HEIGHT - getBarHeight(count) }]}
              >
                {count}
              </Text>
            ))}
          </View>
        ) : (
          <AxisLabels labels={[formatCount(axisMaximum, 'task')]} isCentered={false} />
        )}
        <Svg width="100%" height={CHART_HEIGHT}>
          {!isWeek && <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.line} />}
          {dailyCounts.map(({ date, count }, index) => {
            const height = getBarHeight(count);
            return (
              <Rect
                key={date}
                x={`${(index + (1 - BAR_FILL) / 2) * columnPercent}%`}
                y={CHART_HEIGHT - height}
                width={`${columnPercent * BAR_FILL}%`}
                height={height}
                rx={Math.min(isWeek ? 5 : 2, height / 2)}
                fill={count > 0 ? colors.accent : colors.line}
              />
            );
          })}
        </Svg>
        <AxisLabels labels={getDateLabels(dailyCounts, isWeek)} isCentered={isWeek} />
      </View>
      <Text variant="detail" color="quiet">
        {busiestDay.count > 0
          ? `Best day: ${formatDate(busiestDay.date, 'long')}, with ${formatCount(busiestDay.count, 'task')}.`
          : 'Nothing was completed in this period.'}
      </Text>
    </Panel>
  );
}

function getDateLabels(dailyCounts: DailyCount[], isWeek: boolean): string[] {
  if (isWeek) return dailyCounts.map(({ date }) => formatDate(date, 'weekdayShort'));
  return dailyCounts
    .filter((_, index) => index === 0 || index === dailyCounts.length - 1)
    .map(({ date }) => formatDate(date, 'dayMonth'));
}

function AxisLabels({ labels, isCentered }: { labels: string[]; isCentered: boolean }): ReactNode {
  return (
    <View style={styles.axis}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          color="quiet"
          maxScale={LABEL_MAX_SCALE}
          style={isCentered && styles.centeredLabel}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  centeredLabel: { flex: 1, textAlign: 'center' },
});
