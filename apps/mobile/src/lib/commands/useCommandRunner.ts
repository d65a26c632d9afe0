import { memoize } from 'es-toolkit/function';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useServices } from '@/lib/services/services';

import { type CommandRunner, createCommandRunner } from './command-runner';

// All screens share one runner, and with it one undo history.
const getCommandRunner = memoize(createCommandRunner, { getCacheKey: ({ database }) => database });

export function useCommandRunner(): CommandRunner {
  return getCommandRunner({ database: useDatabase(), crashReporter: useServices().crashReporter });
}
