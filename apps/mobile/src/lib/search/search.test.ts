import { randomUUID } from 'node:crypto';

import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { openTestDatabase } from '@test/device/test-database';

import { createExcerpt } from './excerpt';
import { getSearchPage } from './queries';
import { MAX_SEARCH_LENGTH, parseSearchTerms } from './terms';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function searchTasks(text) {
  const page = await database.read((orm) => getSearchPage(orm, parseSearchTerms(text)));
  return page.entries.map(({ task }) => task);
}

async function searchTitles(text) {
  return (await searchTasks(text)).map(({ title }) => title);
}

test('search ignores case and accents on both sides', async () => {
  await database.addTask({ title: 'Visit the CAFÉ in Malmo' });
  expect(await searchTitles('cafe MALMÖ')).toEqual(['Visit the CAFÉ in Malmo']);
});

test.each(['%', '_', "'", '"', '\\', '<b>', '🌿', 'שלום'])('%s is plain text', async (text) => {
  await database.addTask({ title: `a${text}z` });
  await database.addTask({ title: 'abz' });
  expect(await searchTitles(text)).toEqual([`a${text}z`]);
});

test('open tasks come before done ones', async () => {
  await database.addTask({ title: 'Done report', completion: { completedOn: null } });
  await database.addTask({ title: 'Open report' });
  expect(await searchTitles('report')).toEqual(['Open report', 'Done report']);
});

test('every term must match, each in any field', async () => {
  await database.addTask({ title: 'Trip', notes: 'Rome', subTasks: [{ title: 'Hotel' }] });
  await database.addTask({ title: 'Trip to Rome' });
  expect(await searchTitles('hotel rome trip')).toEqual(['Trip']);
});

describe('attachments', () => {
  async function addTaskWithAttachment(title, fields) {
    const taskId = await database.addTask({ title });
    const attachment = { id: randomUUID(), taskId, kind: 'note', sizeBytes: 0, createdAt: 0 };
    await database.write((transaction) =>
      transaction.putRecords('attachment', [{ ...attachment, ...fields }]),
    );
    return attachment.id;
  }

  test('a note matches in any case and with any accents, and is quoted', async () => {
    await addTaskWithAttachment('Essay', { text: 'ÉMILE’s Москва' });
    expect(await searchTasks("emile's москва")).toMatchObject([
      { title: 'Essay', notesPreview: 'Attachment: ÉMILE’s Москва' },
    ]);
  });

  test.each(['Straße', 'Œuvre', '회의록', 'かいぎ', 'ทำงาน'])(
    'a note matches "%s", whose letters normalize to several code points',
    async (text) => {
      await addTaskWithAttachment('Essay', { text });
      expect(await searchTitles(text)).toEqual(['Essay']);
    },
  );

  test('a file matches by its name', async () => {
    const file = { kind: 'file', name: 'Tickets.pdf', mimeType: 'application/pdf' };
    await addTaskWithAttachment('Trip', file);
    expect(await searchTitles('tickets')).toEqual(['Trip']);
  });

  test.each(['*', '?', '[', ']', '^', '-', '🌿'])('%s is plain text in a note', async (text) => {
    await addTaskWithAttachment('Match', { text: `a${text}z` });
    await addTaskWithAttachment('Other', { text: 'abz' });
    expect(await searchTitles(`a${text}z`)).toEqual(['Match']);
  });

  test('a deleted note does not match', async () => {
    const id = await addTaskWithAttachment('Essay', { text: 'Tudors' });
    await database.write((transaction) => transaction.deleteRecords('attachment', [id]));
    expect(await searchTitles('tudors')).toEqual([]);
  });

  test('the longest term is within the pattern limit of SQLite', async () => {
    const text = 'α'.repeat(MAX_SEARCH_LENGTH / 2) + 'o'.repeat(MAX_SEARCH_LENGTH / 2);
    await addTaskWithAttachment('Essay', { text });
    expect(await searchTitles(text)).toEqual(['Essay']);
  });
});

test('a deleted task does not match', async () => {
  const taskId = await database.addTask({ title: 'Report' });
  await database.write((transaction) => deleteTasks(transaction, [taskId]));
  expect(await searchTitles('report')).toEqual([]);
});

test('a deleted sub-task does not match', async () => {
  const id = randomUUID();
  await database.addTask({ subTasks: [{ id, title: 'Hotel' }] });
  await database.write((transaction) => transaction.deleteRecords('subTask', [id]));
  expect(await searchTitles('hotel')).toEqual([]);
});

test.each(['', '  ', '\0', '\u0301'])('%j has no terms and no results', async (text) => {
  await database.addTask();
  expect(await searchTitles(text)).toEqual([]);
});

test('text with thousands of words is truncated to a valid query', async () => {
  const text = Array.from({ length: 2000 }, (_, index) => index).join(' ');
  await database.addTask({ title: 'Numbers', notes: text });
  expect(await searchTitles(text)).toEqual(['Numbers']);
});

test.each([
  ['trip', 'Pack\nSee Rome'],
  ['rome', 'Notes: Pack See Rome'],
  ['trip hotel', 'Sub-task: Book hotel'],
])('the preview for %j is %j', async (text, expected) => {
  const subTasks = [{ title: 'Flights' }, { title: 'Book hotel' }];
  await database.addTask({ title: 'Trip', notes: 'Pack\nSee Rome', subTasks });
  const [task] = await searchTasks(text);
  expect(task.notesPreview).toBe(expected);
});

test('an excerpt starts at a word shortly before the match', () => {
  const text = 'First ring the office and then ask for the invoice number';
  expect(createExcerpt(text, 'invoice')).toBe('…ask for the invoice number');
});

test('an excerpt finds the match after characters whose normalized length differs', () => {
  expect(createExcerpt(`${'ß🌿'.repeat(100)} Café`, 'cafe')).toBe('…Café');
});
