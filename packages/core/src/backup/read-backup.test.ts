import fc from 'fast-check';

import { createBackupDocument, createTaskRecord } from '@test/backup/backup-files';

import { readBackup } from './read-backup';

async function readRecords(content: string | Uint8Array, chunkBytes = 64) {
  const bytes = Buffer.from(content);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    chunks.push(bytes.subarray(offset, offset + chunkBytes));
  }
  const records = [];
  for await (const batch of readBackup(chunks)) records.push(...batch.records);
  return records;
}

const formatBackup = (records, overrides?) =>
  JSON.stringify(createBackupDocument(records, overrides));

test('reads any text at any chunk size and indentation', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\[]{},:\n é😀a') });
  await fc.assert(
    fc.asyncProperty(
      fc.array(text),
      fc.integer({ min: 1, max: 400 }),
      fc.constantFrom(0, 2),
      async (notes, chunkBytes, indent) => {
        const document = createBackupDocument(
          notes.map((note) => createTaskRecord({ notes: note })),
        );
        const records = await readRecords(JSON.stringify(document, null, indent), chunkBytes);
        expect(records.map((record) => record.notes)).toEqual(notes);
      },
    ),
    { seed: 1 },
  );
});

test('reads a file that an editor saved with a byte order mark', async () => {
  expect(await readRecords(`\uFEFF${formatBackup([createTaskRecord()])}`)).toHaveLength(1);
});

test('refuses a backup that is cut at any point', async () => {
  const json = formatBackup([createTaskRecord(), createTaskRecord()]);
  for (let length = 0; length < json.length; length++) {
    await expect(readRecords(json.slice(0, length))).rejects.toThrow(/damaged|not a Fernday/);
  }
});

test.each([
  ['a CSV file', 'title,due\nMilk,', 'not a Fernday backup'],
  ['other JSON', '{"items":[{"title":"Milk"}]}', 'not a Fernday backup'],
  ['binary data', new Uint8Array([0xff, 0xd8, 0xff]), 'not a Fernday backup'],
  ['a newer version', formatBackup([{ entity: 'habit' }], { version: 2 }), 'newer version'],
  ['a newer version of another shape', '{"format":"fernday-backup","version":3}', 'newer version'],
  ['an invalid field', formatBackup([createTaskRecord({ dueDate: 'soon' })]), 'item 1 is not'],
  ['an unknown entity', formatBackup([createTaskRecord({ entity: 'habit' })]), 'item 1 is not'],
  ['a missing record', formatBackup([], { recordCount: 3 }), 'hold 3 items but holds 0'],
  ['broken syntax', formatBackup([createTaskRecord()]).replace('"id":', '"id"'), 'cannot be read'],
  ['text after the end', `${formatBackup([])}x`, 'damaged'],
])('refuses %s with the cause', async (_name, content, expectedMessage) => {
  await expect(readRecords(content)).rejects.toThrow(expectedMessage);
});

test('stops reading at a record that never ends', async () => {
  function* generateChunks() {
    yield Buffer.from(formatBackup([]).replace(']}', '"'));
    while (true) yield Buffer.alloc(100_000, 'a');
  }
  const batches = readBackup(generateChunks());
  await batches.next();
  await expect(batches.next()).rejects.toThrow('damaged');
});
