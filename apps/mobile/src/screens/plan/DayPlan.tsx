import { addDays, type CalendarDate } from '@fernday/core/dates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { goBack } from '@/lib/navigation/go-back';
import { applyPlan, describeChanges } from '@/lib/planner/apply-plan';
import { hasTasksToPlan, type PlanPreview } from '@/lib/planner/preview';
import { useDayPlan } from '@/lib/planner/useDayPlan';

import { DroppedTasks } from './DroppedTasks';
import { LoadSummary } from './LoadSummary';
import { Timeline } from './Timeline';
import { UnplacedTasks } from './UnplacedTasks';

export function DayPlan({ date }: { date: CalendarDate }): ReactNode {
  const { runCommand } = useCommandRunner();
  const { query, preview: livePreview, includesMissedTasks, actions } = useDayPlan(date);
  // Applying empties the live preview, so the applied one stays visible while the screen closes.
  const [appliedPreview, setAppliedPreview] = useState<PlanPreview | null>(null);
  const preview = appliedPreview ?? livePreview;

  async function savePlan(plan: PlanPreview, message: string): Promise<void> {
    setAppliedPreview(plan);
    const result = await runCommand((transaction) => applyPlan(transaction, plan), message);
    if (result) goBack();
    else setAppliedPreview(null);
  }

  if (!preview) return <QueryStatus query={query} />;
  if (!hasTasksToPlan(preview)) return <NothingToPlan date={date} />;

  const changesText = describeChanges(preview);
  const hasTime = preview.window.durationMin > 0;
  return (
    <>
      <ScreenScrollView>
        <LoadSummary preview={preview} />
        {preview.missedTaskCount > 0 && (
          <RowGroup>
            <SwitchRow
              label="Include missed tasks"
              description={`${formatCount(preview.missedTaskCount, 'task')} from earlier today`}
              isOn={includesMissedTasks}
              onChange={actions.setIncludesMissedTasks}
            />
          </RowGroup>
        )}
        {hasTime && <Timeline entries={preview.timeline} actions={actions} />}
        <UnplacedTasks preview={preview} actions={actions} />
        <DroppedTasks tasks={preview.droppedTasks} actions={actions} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label="Apply"
          disabled={changesText === null}
          isBusy={appliedPreview !== null}
          onPress={() => changesText && void savePlan(preview, changesText)}
        />
      </ActionBar>
    </>
  );
}

function NothingToPlan({ date }: { date: CalendarDate }): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing to plan"
        message={`No task is waiting for a time on ${formatDate(date, 'long')}.`}
        action={{
          label: 'Plan the next day',
          onPress: () => router.setParams({ date: addDays(date, 1) }),
        }}
      />
    </ScreenScrollView>
  );
}
