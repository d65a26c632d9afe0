import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/lib/categories/useCategories';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import {
  type ComparedEdit,
  type Difference,
  dismissReplacedEdit,
  listReplacedEdits,
  restoreDifference,
} from '@/lib/sync/replaced-edits';
import { useTags } from '@/lib/tags/useTags';
import { useToday } from '@/lib/time/current-time';

import { describeDifference } from './describe-difference';

/** Shows the edits of a task that lost to a concurrent edit on another device. */
export function ReplacedEdits({ taskId }: { taskId: string }): ReactNode {
  const { data: comparedEdits = [] } = useLiveQuery({
    queryKey: ['replacedEdits', taskId],
    tables: ['replacedEdit', 'task', 'attachment'],
    query: (orm) => listReplacedEdits(orm, taskId),
  });
  return comparedEdits.map((comparedEdit) => (
    <ReplacedEditPanel key={comparedEdit.edit.id} comparedEdit={comparedEdit} />
  ));
}

function ReplacedEditPanel({ comparedEdit }: { comparedEdit: ComparedEdit }): ReactNode {
  const { edit, differences } = comparedEdit;
  const { runCommand } = useCommandRunner();
  const formatTimestamp = useTimestampFormatter();
  const context = { today: useToday(), categories: useCategories(), tags: useTags() };

  function dismissEdit(): void {
    void runCommand(
      (transaction) => dismissReplacedEdit(transaction, edit.id),
      'Replaced edit dismissed',
    );
  }

  function renderDifference(difference: Difference): ReactNode {
    const { label, value } = describeDifference(difference, context);
    const restoreValue = (): void =>
      void runCommand(
        (transaction) => restoreDifference(transaction, comparedEdit, difference),
        `Put back: ${label}`,
      );
    return (
      <Row
        key={difference.property}
        label={label}
        description={value || 'None'}
        control={
          <Button
            variant="text"
            label="Put back"
            accessibleName={`Put back: ${label}`}
            onPress={restoreValue}
          />
        }
      />
    );
  }

  return (
    <Panel
      title="Replaced edit"
      action={
        <Button
          variant="text"
          label="Dismiss"
          accessibleName="Dismiss replaced edit"
          onPress={dismissEdit}
        />
      }
    >
      <Text variant="detail" color="quiet">
        {formatTimestamp(edit.createdAt)}: two devices changed this task, and the later change was
        kept. The other version had:
      </Text>
      <RowGroup>{differences.map(renderDifference)}</RowGroup>
    </Panel>
  );
}
