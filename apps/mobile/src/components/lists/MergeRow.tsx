import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useLabels } from '@/lib/labels/useLabels';
import { mergeLabel } from '@/lib/lists/merge-label';
import { isSameName } from '@/lib/lists/names';

import type { LabelTarget } from './label-target';

type Props = LabelTarget & { onMerged: () => void };

/** Two devices can each create the same name before they sync. Renders nothing for a unique name. */
export function MergeRow({ entity, label, onMerged }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const { data: labels } = useLabels();
  const siblings = entity === 'category' ? labels?.categories : labels?.tags;
  const duplicate = siblings?.find(
    ({ id, name }) => id !== label.id && isSameName(name, label.name),
  );
  if (!duplicate) return null;

  async function mergeInto(targetId: string): Promise<void> {
    const result = await runCommand(
      (transaction) => mergeLabel(transaction, entity, label.id, targetId),
      `Merged into one “${label.name}”`,
    );
    if (result) onMerged();
  }

  return (
    <RowGroup>
      <Row
        icon="git-merge-outline"
        label="Merge duplicates"
        description={`Another ${entity} has this name`}
        indicator={null}
        onPress={() => void mergeInto(duplicate.id)}
      />
    </RowGroup>
  );
}
