import { addDays, type CalendarDate } from '@fernday/core/dates';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import type { PlanPreview, UnplacedTask } from '@/lib/planner/preview';
import { LATER_DAY_COUNT } from '@/lib/planner/queries';
import type { PlanActions } from '@/lib/planner/useDayPlan';
import { useToday } from '@/lib/time/current-time';

import { PlanTaskCard } from './PlanTaskCard';

type Props = { preview: PlanPreview; actions: PlanActions };

const PAGE_SIZE = 20;

export function UnplacedTasks({ preview, actions }: Props): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { unplacedTasks, omittedTaskCount } = preview;
  if (unplacedTasks.length + omittedTaskCount === 0) return null;

  const movableTasks = unplacedTasks.filter(({ suggestedDate }) => suggestedDate !== null);
  const movableTaskIds = movableTasks.map(({ task }) => task.id);
  const areAllMoved = movableTasks.every(({ isMoved }) => isMoved);
  const moveAllButton = movableTasks.length > 1 && (
    <Button
      variant="text"
      label={areAllMoved ? 'Move none' : 'Move all'}
      onPress={() => actions.setMoved(movableTaskIds, !areAllMoved)}
    />
  );

  return (
    <Panel title="Does not fit" action={moveAllButton}>
      {unplacedTasks.slice(0, visibleCount).map((entry) => (
        <PlanTaskCard
          key={entry.task.id}
          task={entry.task}
          actions={actions}
          footer={<MoveRow entry={entry} actions={actions} />}
        />
      ))}
      {unplacedTasks.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {omittedTaskCount > 0 && (
        <Text variant="detail" color="quiet">
          {formatCount(omittedTaskCount, 'less important task')} will wait for your next plan.
        </Text>
      )}
    </Panel>
  );
}

function formatTargetDate(date: CalendarDate, today: CalendarDate): string {
  return date === addDays(today, 1) ? 'tomorrow' : formatDate(date, 'short');
}

function MoveRow({ entry, actions }: { entry: UnplacedTask; actions: PlanActions }): ReactNode {
  const today = useToday();
  const { task, suggestedDate, isMoved } = entry;
  if (suggestedDate === null) {
    return (
      <Row
        label={`No room in the next ${LATER_DAY_COUNT} days`}
        description="Try a shorter duration"
      />
    );
  }
  return (
    <SwitchRow
      label={`Move to ${formatTargetDate(suggestedDate, today)}`}
      description="The next day with room"
      isOn={isMoved}
      onChange={(isOn) => actions.setMoved([task.id], isOn)}
    />
  );
}
