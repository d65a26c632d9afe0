import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';

import { noop } from 'es-toolkit';

import { attachFile } from '@/lib/attachments/local-files';
import { addNote } from '@/lib/attachments/notes';
import { streamSnapshot } from '@/lib/backup/snapshot';
import type { Transaction } from '@/lib/db/transaction';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { createMemoryFileStore } from '@test/backup/memory-file-store';
import { openSqlJsDriver } from '@test/device/sql-js-driver';
import { createSyncFixture, deleteTask, editTask, syncDevices } from '@test/sync/fixtures';

async function createRecords(transaction: Transaction) {
  const [categoryId, tagId, taskId] = [randomUUID(), randomUUID(), randomUUID()];
  await transaction.putRecords('category', [
    { id: categoryId, name: 'Garden', color: '#2F7D4F', icon: 'leaf' },
  ]);
  await transaction.putRecords('tag', [{ id: tagId, name: 'outside', color: '#2F7D4F' }]);
  await transaction.putRecords('template', [
    {
      id: randomUUID(),
      name: 'Repotting',
      categoryId,
      items: [{ title: 'Buy compost', dayOffset: -1, timeOfDay: '17:30' }],
    },
  ]);
  await createTasks(transaction, [
    {
      id: taskId,
      title: 'Water the ferns 🌿',
      notes: 'Rainwater only.\nNot the "café" jug.',
      dueDate: transaction.today,
      dueTime: '09:00',
      durationMin: 15,
      priority: 'high',
      urgent: true,
      categoryId,
      tagIds: [tagId],
      repeat: { freq: 'weekly', interval: 1, weekdays: [1, 4], endType: 'count', count: 10 },
      subTasks: [{ title: 'Fill the can', done: true }],
      reminders: [{ offsetMin: 10, alarm: true }],
    },
  ]);
  await addNote(transaction, taskId, 'Shade only');
  await completeTasks(transaction, [taskId]);
}

/**
 * Returns the database file and the JSON backup of a signed-in device. It holds every entity, a
 * generated occurrence, a tombstone, an unsent change and a file that waits for upload.
 */
export async function createDeviceFiles() {
  const { clock, addDevice, addSharedTask, deviceB } = await createSyncFixture();
  const driver = await openSqlJsDriver();
  const device = await addDevice({ driver });
  const { database } = device;

  await database.write(createRecords);
  await deleteTask(device, await database.addTask({ title: 'Buy milk' }));

  // Two concurrent edits make the server create a replaced edit.
  const sharedTaskId = await addSharedTask();
  await syncDevices(device);
  await editTask(device, { id: sharedTaskId, title: 'Order seeds' });
  clock.advanceBy(1);
  await editTask(deviceB, { id: sharedTaskId, title: 'Order spores' });
  await syncDevices(device, deviceB, device);

  const unsentTaskId = await database.addTask({ title: 'Mend the fence' });
  const fileStore = createMemoryFileStore();
  const uri = fileStore.createSource('pixels');
  await attachFile({ ...device, fileStore }, unsentTaskId, {
    kind: 'image',
    uri,
    name: 'Fence.jpg',
  });

  const backupJson = await readText(streamSnapshot(database.read, clock.getNow(), noop));
  return { backupJson, databaseFile: driver.exportFile() };
}
