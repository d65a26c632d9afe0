import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount, formatPercentage } from '@/lib/format/quantities';
import type { PeriodInsights, Ratio } from '@/lib/insights/period-insights';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

export function FigureGrid({ insights }: { insights: PeriodInsights }): ReactNode {
  const styles = useStyles();
  const { completedCount, dailyCounts, completionRatio, onTimeRatio, streakDays } = insights;
  const dailyAverage = Math.round((completedCount / dailyCounts.length) * 10) / 10;
  const hasCompletionToday = Boolean(dailyCounts.at(-1)?.count);

  const figures = [
    {
      label: 'Completed',
      value: completedCount.toLocaleString('en-US'),
      detail: `${dailyAverage} a day`,
    },
    {
      label: 'Completion rate',
      value: formatPercentage(completionRatio.count, completionRatio.total),
      detail: describeRatio(completionRatio, 'due'),
    },
    {
      label: 'Current streak',
      value: formatCount(streakDays, 'day'),
      detail: describeStreak(streakDays, hasCompletionToday),
    },
    {
      label: 'On-time rate',
      value: formatPercentage(onTimeRatio.count, onTimeRatio.total),
      detail: describeRatio(onTimeRatio, 'with a date'),
    },
  ];

  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, detail }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}, ${detail}`}
          style={styles.figure}
        >
          <Text variant="title" color="accent">
            {value}
          </Text>
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function describeRatio({ count, total }: Ratio, qualifier: string): string {
  return total === 0 ? `No tasks ${qualifier}` : `${count} of ${total} ${qualifier}`;
}

function describeStreak(streakDays: number, hasCompletionToday: boolean): string {
  if (hasCompletionToday) return 'Including today';
  return streakDays > 0 ? 'Tick a task to keep it' : 'Tick a task to start one';
}

const useStyles = createStyles(({ fontScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexBasis: fontScale > 1.5 ? '100%' : '40%', gap: 2, padding: spacing.md },
}));
