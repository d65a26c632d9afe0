import { randomUUID } from 'node:crypto';

import { createTaskOp } from '@test/api/sync-device';

import { validateOps } from './validate-ops';

const deeplyNestedValue = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));

test.each([
  ['entityId: Invalid GUID', { ...createTaskOp(), entityId: '1' }],
  ['entity: Unknown entity name.', { ...createTaskOp(), entity: 'habit' }],
  ['op: Must be "delete" exactly when deletedAt is set.', { ...createTaskOp(), op: 'delete' }],
  ['dueDate: Choose a year from 1900 to 2999.', createTaskOp({ dueDate: '0000-01-01' })],
  ['payload: Nested more than 16 levels.', createTaskOp({ extra: deeplyNestedValue })],
  ['payload: Larger than 1048576 bytes.', createTaskOp({ extra: 'x'.repeat(1024 * 1024) })],
])('an op is rejected with "%s"', (message, op) => {
  expect(validateOps([op], randomUUID())).toEqual({
    versions: [],
    rejections: [{ opId: op.id, code: 'invalid', message }],
  });
});
