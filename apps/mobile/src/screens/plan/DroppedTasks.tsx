import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PlanActions } from '@/lib/planner/useDayPlan';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

type Props = { tasks: readonly TaskSummary[]; actions: PlanActions };

export function DroppedTasks({ tasks, actions }: Props): ReactNode {
  if (tasks.length === 0) return null;
  return (
    <Panel title="Left out of this plan">
      <RowGroup>
        {tasks.map(({ id, title }) => (
          <Row
            key={id}
            label={title}
            isTaskTitle
            control={
              <Button
                variant="text"
                label="Put back"
                accessibleName={`Put back ${title}`}
                onPress={() => actions.setDropped(id, false)}
              />
            }
          />
        ))}
      </RowGroup>
    </Panel>
  );
}
