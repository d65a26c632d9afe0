import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { getPeriodInsights, INSIGHT_TABLES } from '@/lib/insights/period-insights';
import { useCurrentTime, useToday } from '@/lib/time/current-time';

import { CategoryPanel } from './CategoryPanel';
import { DailyChartPanel } from './DailyChartPanel';
import { FigureGrid } from './FigureGrid';
import { RoutinesPanel } from './RoutinesPanel';

const PERIOD_OPTIONS = [7, 30].map((dayCount) => ({
  value: dayCount,
  label: `Last ${dayCount} days`,
}));

export function InsightsScreen(): ReactNode {
  const { days } = useLocalSearchParams<{ days?: string }>();
  const period = {
    today: useToday(),
    dayCount: days === '30' ? 30 : 7,
    timeZone: useCurrentTime((time) => time.timeZone),
  };
  const query = useLiveQuery({
    queryKey: ['insights', period],
    tables: INSIGHT_TABLES,
    query: (orm) => getPeriodInsights(orm, period),
    keepsPreviousData: true,
  });
  const insights = query.data;

  return (
    <Screen>
      <ScreenScrollView>
        <HeaderCard title="Insights">
          {insights?.hasCompletions && (
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={period.dayCount}
              onChange={(dayCount) => router.setParams({ days: String(dayCount) })}
            />
          )}
        </HeaderCard>
        {!insights && <QueryStatus query={query} />}
        {insights?.hasCompletions === false && (
          <EmptyState
            icon="stats-chart-outline"
            title="Complete tasks to see insights"
            message="Your streak, your pace and your routines will show up here."
            action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
          />
        )}
        {insights?.hasCompletions && (
          <>
            <FigureGrid insights={insights} />
            <DailyChartPanel dailyCounts={insights.dailyCounts} />
            <CategoryPanel insights={insights} />
            <RoutinesPanel />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
