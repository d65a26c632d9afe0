import { useEffect, useEffectEvent, useState } from 'react';

import type { AddItemField } from '@/components/ui/AddItemRow';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { splitTitles, titleListSchema } from '@/lib/forms/pasted-lines';
import { useUnloadWarning } from '@/lib/platform/useUnloadWarning';
import { appendSubTasks } from '@/lib/sub-tasks/commands';

/** The state of the field that adds sub-tasks. */
export function useNewSubTask(taskId: string): AddItemField {
  const { runCommand } = useCommandRunner();
  const [text, setText] = useState('');
  const titles = splitTitles(text);
  const error = titleListSchema.safeParse(titles).error?.issues[0]?.message;

  async function addSubTasks(): Promise<void> {
    if (titles.length === 0 || error !== undefined) return;
    // The field is cleared before the write, so that typing the next title need not wait.
    setText('');
    const result = await runCommand((transaction) => appendSubTasks(transaction, taskId, titles));
    if (!result) setText((laterText) => `${text}\n${laterText}`.trim());
  }

  // Leaving the screen keeps text that was typed but not submitted.
  const addPendingSubTasks = useEffectEvent(addSubTasks);
  useEffect(() => () => void addPendingSubTasks(), []);
  useUnloadWarning(titles.length > 0);

  return { value: text, error, onChangeText: setText, onSubmit: addSubTasks };
}
