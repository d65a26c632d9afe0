import type { CalendarDate } from '@fernday/core/dates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { useToday } from '@/lib/time/current-time';
import { spacing } from '@/theme/tokens';

type Props = { date: CalendarDate; onOpenAgenda: (date: CalendarDate) => void };

export function DayToolbar({ date, onOpenAgenda }: Props): ReactNode {
  const canPlan = date >= useToday();
  return (
    <View style={styles.toolbar}>
      <ChipGroup>
        {canPlan && (
          <Chip
            icon="time-outline"
            label="Plan my day"
            onPress={() => router.navigate({ pathname: '/plan', params: { date } })}
          />
        )}
        <Chip
          icon="list-outline"
          label="List"
          accessibleName="Show as a list"
          onPress={() => onOpenAgenda(date)}
        />
        <IconButton
          icon="add"
          iconSize={26}
          variant="accent"
          label="Add task"
          onPress={() => openQuickAdd({ dueDate: date })}
          style={styles.addButton}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  addButton: { marginLeft: 'auto', alignSelf: 'center' },
});
