import { titleSchema } from '@fernday/core/records';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { AddItemRow } from '@/components/ui/AddItemRow';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { appendSubTask } from '@/lib/sub-tasks/commands';

export function NewSubTaskRow({ taskId }: { taskId: string }): ReactNode {
  const { runCommand } = useCommandRunner();
  const [title, setTitle] = useState('');
  const parsedTitle = titleSchema.safeParse(title);

  async function addSubTask(): Promise<void> {
    if (!parsedTitle.success) return;
    // The field is cleared before the write, so that typing the next title need not wait.
    setTitle('');
    const result = await runCommand((transaction) => appendSubTask(transaction, taskId, title));
    if (!result) setTitle((laterText) => `${title} ${laterText}`.trim());
  }

  // Leaving the screen keeps a title that was typed but not submitted.
  const addPendingSubTask = useEffectEvent(addSubTask);
  useEffect(() => () => void addPendingSubTask(), []);

  return (
    <AddItemRow
      noun="sub-task"
      value={title}
      error={title.trim() === '' ? undefined : parsedTitle.error?.issues[0]?.message}
      onChangeText={setTitle}
      onSubmit={addSubTask}
    />
  );
}
