import { listTitles, readJson, readLines } from '@test/import/read';

import { REASONS } from '../reasons';

function readItems(items, listTitle = 'Work') {
  return readJson({ kind: 'tasks#taskLists', items: [{ title: listTitle, items }] });
}

test('shortens a long title and keeps all of it in the notes', () => {
  const title = '🌿'.repeat(250);
  expect(readItems([{ title }]).tasks[0]).toMatchObject({
    title: `${'🌿'.repeat(199)}…`,
    notes: `Full title: ${title}`,
  });
});

test('puts a multi-line title on one line', () => {
  expect(readItems([{ title: 'Call\r\n  back' }]).tasks[0].title).toBe('Call back');
});

test('titles an untitled task from its notes', () => {
  expect(readItems([{ notes: 'Ask about May\nand June' }]).tasks[0].title).toBe('Ask about May');
});

test('skips a task with no text', () => {
  expect(readItems([{ title: ' ' }])).toMatchObject({
    tasks: [],
    notices: [{ reason: REASONS.empty }],
  });
});

test('continues long notes in overflow notes', () => {
  const notes = 'abcdefghij'.repeat(2500);
  const [task] = readItems([{ title: 'Essay', notes }]).tasks;
  expect([task.notes, ...task.overflowNotes]).toEqual([
    notes.slice(0, 10_000),
    notes.slice(10_000, 20_000),
    notes.slice(20_000),
  ]);
});

test('shortens a long list name and keeps all of it in the notes', () => {
  const name = 'x'.repeat(60);
  expect(readItems([{ title: 'Plan' }], name).tasks[0]).toMatchObject({
    category: `${'x'.repeat(39)}…`,
    notes: `List: ${name}`,
  });
});

test('merges tags that differ only in case', () => {
  expect(readLines(['title,tags', 'Plan,Home;home']).tasks[0].tags).toEqual(['Home']);
});

test('keeps tags past the limit in the notes', () => {
  const tags = Array.from({ length: 52 }, (_, index) => `t${index}`);
  expect(readLines(['title,tags', `Plan,${tags.join(';')}`]).tasks[0]).toMatchObject({
    tags: tags.slice(0, 50),
    notes: 'More tags: t50, t51',
  });
});

test("keeps a sub-task's date, and moves its notes to the parent", () => {
  const child = { title: 'Book', parent: 'a', notes: 'Window seat', due: '2027-05-04T00:00:00Z' };
  expect(readItems([{ id: 'a', title: 'Trip' }, child]).tasks).toMatchObject([
    { notes: 'Sub-task “Book”\nWindow seat', subTasks: [{ title: 'Book', dueDate: '2027-05-04' }] },
  ]);
});

test('flattens a chain deeper than the call stack', () => {
  const items = Array.from({ length: 20_000 }, (_, index) => ({
    id: `${index + 1}`,
    parent: `${index}`,
    title: 'Step',
  }));
  expect(readItems(items).tasks[0].subTasks).toHaveLength(19_999);
});

test('keeps the sub-task of a deleted parent as a task', () => {
  const { tasks } = readItems([
    { id: 'a', title: 'Trip', deleted: true },
    { title: 'Book', parent: 'a' },
  ]);
  expect(listTitles(tasks)).toEqual(['Book']);
});

test('keeps tasks that are parents of each other', () => {
  const { tasks } = readItems([
    { id: 'a', parent: 'b', title: 'A' },
    { id: 'b', parent: 'a', title: 'B' },
  ]);
  expect(listTitles(tasks.flatMap((task) => [task, ...task.subTasks])).sort()).toEqual(['A', 'B']);
});

test('starts an undated rule on its first date from today', () => {
  expect(readLines(['title,repeat', 'Bins,FREQ=WEEKLY;BYDAY=MO']).tasks[0]).toMatchObject({
    dueDate: '2027-03-15',
    repeat: { startDate: '2027-03-15' },
  });
});

test('keeps a duration above a day in the notes', () => {
  expect(readLines(['title,duration', 'Hike,3 days']).tasks[0]).toMatchObject({
    durationMin: null,
    notes: 'Duration: 3 days',
  });
});
