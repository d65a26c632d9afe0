import { randomUUID } from 'node:crypto';

import { LIMITS } from '@fernday/core/constants';

import { showToast } from '@/lib/feedback/toast';
import { addTasksTag } from '@/lib/lists/commands';
import { openTestDatabase } from '@test/device/test-database';

import { createCommandRunner } from './command-runner';

jest.mock('@/lib/feedback/toast', () => ({ showToast: jest.fn() }));

test('a write that exceeds a limit names the limit', async () => {
  const database = await openTestDatabase();
  const tagIds = Array.from({ length: LIMITS.tagsPerTask }, () => randomUUID());
  const taskId = await database.addTask({ tagIds });

  await createCommandRunner({ database }).runCommand((transaction) =>
    addTasksTag(transaction, [taskId], randomUUID()),
  );

  expect(showToast).toHaveBeenCalledWith({
    message: 'That could not be saved. Use 50 tags or fewer.',
    isError: true,
  });
});
