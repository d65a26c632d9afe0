import { addDays } from '@fernday/core/dates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatTimeSpan } from '@/lib/calendar/labels';
import { formatDate, formatTime } from '@/lib/format/dates';
import { formatCount, formatDuration } from '@/lib/format/quantities';
import type { PlanPreview } from '@/lib/planner/preview';
import { useSettings } from '@/lib/settings/settings';
import { spacing } from '@/theme/tokens';

export function LoadSummary({ preview }: { preview: PlanPreview }): ReactNode {
  const endTime = useSettings((settings) => settings.planningEndTime);
  const { date, window, freeMin } = preview;
  if (window.durationMin === 0) {
    return (
      <Banner
        tone="accent"
        icon="moon-outline"
        title="No time left today"
        message={`Your planning hours end at ${formatTime(endTime)}. You can change them in Settings.`}
        action={{
          label: 'Plan tomorrow',
          onPress: () => router.setParams({ date: addDays(date, 1) }),
        }}
      />
    );
  }

  const plannedMin = window.durationMin - freeMin;
  const freeText = freeMin === 0 ? 'no time' : formatDuration(freeMin);
  const unplacedCount = preview.unplacedTasks.length;
  return (
    <Card style={styles.card}>
      <Text variant="label" color="quiet">
        {formatDate(date, 'long')} · {formatTimeSpan(window)}
      </Text>
      <Text variant="heading" aria-live="polite">
        {formatDuration(plannedMin)} planned, {freeText} free
      </Text>
      <ProgressBar label="Time planned" fraction={plannedMin / window.durationMin} />
      {unplacedCount > 0 && (
        <Text variant="label" color="warning">
          {formatCount(unplacedCount, 'task does', 'tasks do')} not fit
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, gap: spacing.sm } });
