import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { formatCsv, IMPORT_OPTIONS, readJson, readLines } from '@test/import/read';

import { parseFields } from '../records';
import { ImportError } from './errors';
import { readImportFile } from './read-import';
import { REASONS } from './reasons';

const CONTEXT = { unzip: unzipSync, pause: async () => undefined };
const MEGABYTE = 1024 * 1024;
const TASK_ID = '00000000-0000-4000-8000-000000000001';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

function readZip(entries) {
  return readImportFile(zipSync(entries, { level: 1 }), IMPORT_OPTIONS, CONTEXT);
}

function createProject(title) {
  return strToU8(`TYPE,CONTENT,PRIORITY,INDENT\ntask,${title},4,1`);
}

test('recognises the format from the content, whatever the file name', () => {
  expect(readJson({ kind: 'tasks#taskLists' }, { fileName: 'export.csv' }).format).toBe(
    'googleTasks',
  );
});

test.each([
  ['', 'is empty'],
  ['{"kind": "tasks#taskLists", "items": [', 'damaged or incomplete'],
  ['{"photos": []}', 'not from Google Tasks or Tasks.org'],
])('refuses %j', (text, message) => {
  expect(() => readLines([text])).toThrow(message);
});

test.each([
  ['Windows-1252', Buffer.from('title\nCafé', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFtitle\nTea', 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('title\nTea', 'utf16le')],
])('says how to save a file that is in %s', async (_, bytes) => {
  await expect(readImportFile(bytes, IMPORT_OPTIONS, CONTEXT)).rejects.toThrow('pick “CSV UTF-8”');
});

test('refuses a file above 50 MB', async () => {
  await expect(
    readImportFile(new Uint8Array(50 * MEGABYTE + 1), IMPORT_OPTIONS, CONTEXT),
  ).rejects.toThrow('more than 50 MB');
});

test('refuses more than 200,000 tasks', () => {
  expect(() => readLines(['title', 'a\n'.repeat(200_001)])).toThrow('more than 200,000 tasks');
});

test('stops reading when the pause rejects', async () => {
  const bytes = strToU8(`title\n${'a\n'.repeat(1000)}`);
  await expect(
    readImportFile(bytes, IMPORT_OPTIONS, {
      ...CONTEXT,
      pause: () => Promise.reject(new Error('Cancelled')),
    }),
  ).rejects.toThrow('Cancelled');
});

describe('ZIP', () => {
  test('reads each Todoist project into its own category', async () => {
    const { tasks } = await readZip({
      'Home [1].csv': createProject('Dust'),
      'Work [2].csv': createProject('Plan'),
    });
    expect(tasks).toMatchObject([
      { title: 'Dust', category: 'Home' },
      { title: 'Plan', category: 'Work' },
    ]);
  });

  test('finds Google Tasks in a translated directory and reports other data files', async () => {
    const result = await readZip({
      'Takeout/index.html': strToU8('<html>'),
      'Takeout/Profil/Profil.json': strToU8('{}'),
      '__MACOSX/Takeout/._Tasks.json': new Uint8Array([0xff]),
      'Takeout/Aufgaben/Tasks.json': strToU8(
        JSON.stringify({ kind: 'tasks#taskLists', items: [{ items: [{ title: 'Post' }] }] }),
      ),
    });
    expect(result).toMatchObject({
      tasks: [{ title: 'Post' }],
      notices: [{ fileName: 'Takeout/Profil/Profil.json', reason: REASONS.notTaskFile }],
    });
  });

  test('names the entry that is damaged', async () => {
    await expect(readZip({ 'Home.csv': createProject('"Dust') })).rejects.toThrow(
      'Home.csv: Line 2',
    );
  });

  test('refuses content above 50 MB once unpacked', async () => {
    const entries = { 'a.csv': createProject('Dust'), 'b.csv': new Uint8Array(50 * MEGABYTE) };
    await expect(readZip(entries)).rejects.toThrow('more than 50 MB');
  });

  test('refuses a truncated archive', async () => {
    const bytes = zipSync({ 'Home.csv': createProject('Dust') }).slice(0, 40);
    await expect(readImportFile(bytes, IMPORT_OPTIONS, CONTEXT)).rejects.toThrow(
      'ZIP file is damaged',
    );
  });

  test('says how to save an Excel workbook', async () => {
    await expect(readZip({ 'xl/workbook.xml': strToU8('<workbook/>') })).rejects.toThrow(
      'Save the sheet as “CSV UTF-8”',
    );
  });
});

describe('properties', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('\uFFFD')),
    fc.constantFrom(
      '',
      '\0',
      '1',
      '2999-12-31 23:59',
      '1900-01-01',
      '1/2/69',
      'every day',
      'FREQ=YEARLY;INTERVAL=9',
      '-P9999999W',
      'x'.repeat(300),
    ),
  );

  function expectValidRecords({ tasks }) {
    for (const task of tasks) {
      expect(parseFields('task', { ...task, createdAt: task.createdAt ?? 0 })).toMatchObject({
        title: task.title,
        notes: task.notes,
      });
      parseFields('completion', task);
      if (task.repeat) parseFields('repeatRule', task.repeat);
      for (const subTask of task.subTasks) parseFields('subTask', { ...subTask, taskId: TASK_ID });
      for (const reminder of task.reminders)
        parseFields('reminder', { ...reminder, taskId: TASK_ID });
    }
  }

  test.each([
    'title,due,time,duration,priority,category,tags,repeat,status,completed,other',
    'TYPE,CONTENT,PRIORITY,INDENT,DATE,TIMEZONE,DURATION,DEADLINE',
    'List Name,Title,Content,Status,Start Date,Due Date,Reminder,Repeat,Created Time,Completed Time,Timezone,taskId,parentId',
    'Subject,Due Date,Reminder On/Off,Reminder Date,Reminder Time,Date Completed,Total Work',
  ])('any cells under %s give valid records', (header) => {
    const columns = header.split(',');
    const row = fc.record(Object.fromEntries(columns.map((column) => [column, cell])));
    fc.assert(
      fc.property(fc.array(row, { maxLength: 4 }), (rows) =>
        expectValidRecords(readLines(formatCsv(columns, rows))),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('any values in a Tasks.org backup give valid records', () => {
    const value = fc.oneof(
      cell,
      fc.double(),
      fc.maxSafeInteger(),
      fc.nat(3),
      fc.constantFrom(null, [], {}),
    );
    const names = [
      'title',
      'dueDate',
      'hideUntil',
      'creationDate',
      'completionDate',
      'estimatedSeconds',
      'recurrence',
    ];
    const entry = fc.record({
      task: fc.record(Object.fromEntries(names.map((name) => [name, value]))),
      alarms: fc.array(fc.record({ type: fc.nat(6), time: value })),
    });
    fc.assert(
      fc.property(fc.array(entry), (tasks) => expectValidRecords(readJson({ data: { tasks } }))),
      PROPERTY_OPTIONS,
    );
  });

  test('random bytes are refused with an ImportError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), (bytes) =>
        expect(readImportFile(bytes, IMPORT_OPTIONS, CONTEXT)).rejects.toBeInstanceOf(ImportError),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
