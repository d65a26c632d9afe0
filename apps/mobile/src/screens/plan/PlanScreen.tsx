import { dateSchema } from '@fernday/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useToday } from '@/lib/time/current-time';

import { DayPlan } from './DayPlan';

export function PlanScreen(): ReactNode {
  const today = useToday();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  return (
    <Screen>
      <NavigationBar title="Plan my day" />
      {date < today ? (
        <ScreenScrollView>
          <EmptyState
            icon="time-outline"
            title="That day has passed"
            message="Its unfinished tasks can go into today’s plan."
            action={{ label: 'Plan today', onPress: () => router.setParams({ date: today }) }}
          />
        </ScreenScrollView>
      ) : (
        <DayPlan key={date} date={date} />
      )}
    </Screen>
  );
}
