import type { CalendarDate } from '@fernday/core/dates';
import type { RepeatRule, Task } from '@fernday/core/records';
import { countOccurrencesMade, projectDueDates } from '@fernday/core/repeats';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatRelativeDate } from '@/lib/format/dates';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { useToday } from '@/lib/time/current-time';

export function MissedOccurrencesBanner({
  task,
  rule,
}: {
  task: Task;
  rule: RepeatRule;
}): ReactNode {
  const today = useToday();
  const actions = useTaskActions();
  const resumeDate = getResumeDate(task, rule, today);
  if (resumeDate === undefined) return null;

  return (
    <Banner
      icon="play-skip-forward-outline"
      title="This repeat is behind"
      message={`Skipping moves it on to ${formatRelativeDate(resumeDate, today)}.`}
      action={{ label: 'Skip missed', onPress: () => void actions.skipOccurrences(task.id, today) }}
    />
  );
}

/** Returns the series' first date from `today` on, if its open occurrence is due before `today`. */
function getResumeDate(
  task: Task,
  rule: RepeatRule,
  today: CalendarDate,
): CalendarDate | undefined {
  const { status, dueDate } = task;
  if (status === 'done' || dueDate === null || dueDate >= today) return undefined;
  const [date] = projectDueDates(
    rule,
    { dueDate, occurrencesMade: countOccurrencesMade(task) },
    today,
  );
  return date;
}
