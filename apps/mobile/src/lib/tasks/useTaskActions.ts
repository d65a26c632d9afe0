import { memoize } from 'es-toolkit/function';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';

import { createTaskActions, type TaskActions } from './task-actions';

const getTaskActions = memoize(createTaskActions);

export function useTaskActions(): TaskActions {
  return getTaskActions(useCommandRunner());
}
