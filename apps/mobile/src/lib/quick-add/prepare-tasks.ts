import { titleSchema } from '@fernday/core/records';

import { MAX_LINE_COUNT, splitLines, TOO_MANY_LINES_MESSAGE } from '@/lib/forms/pasted-lines';

import { type Draft, EMPTY_DRAFT } from './draft';
import { type DraftContext, resolveDraft, type ResolvedTask } from './resolve-draft';

/** `error` is shown at the title field. */
type Preparation = { tasks: ResolvedTask[] } | { error: string };

function getTitleError(task: ResolvedTask): string | undefined {
  return titleSchema.safeParse(task.title).error?.issues[0]?.message;
}

/** A pasted line that is only a phrase, such as the heading "Monday", keeps it as the title. */
function resolveLine(text: string, { choices }: Draft, context: DraftContext): ResolvedTask {
  const { task } = resolveDraft({ ...EMPTY_DRAFT, choices, text }, context);
  if (task.title !== '') return task;
  return { ...resolveDraft({ ...EMPTY_DRAFT, choices }, context).task, title: text };
}

/** Returns one task for each line of `draft`, or the reason why none can be saved. */
export function prepareTasks(draft: Draft, context: DraftContext): Preparation {
  const lines = splitLines(draft.text);
  if (lines.length > MAX_LINE_COUNT) return { error: TOO_MANY_LINES_MESSAGE };
  if (lines.length <= 1) {
    const { task } = resolveDraft(draft, context);
    const error = getTitleError(task);
    return error ? { error } : { tasks: [task] };
  }

  const tasks = lines.map((line) => resolveLine(line, draft, context));
  const errors = tasks.map(getTitleError);
  const errorIndex = errors.findIndex(Boolean);
  return errorIndex === -1 ? { tasks } : { error: `Task ${errorIndex + 1}: ${errors[errorIndex]}` };
}
