import { memoize } from 'es-toolkit/function';

import { useDatabase } from '@/lib/db/DatabaseProvider';

import { type CommandRunner, createCommandRunner } from './command-runner';

// All screens share one runner, and with it one undo history.
const getCommandRunner = memoize(createCommandRunner);

export function useCommandRunner(): CommandRunner {
  return getCommandRunner(useDatabase());
}
