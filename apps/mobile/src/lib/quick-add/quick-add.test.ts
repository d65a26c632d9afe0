import { analyzeQuickAdd } from '@fernday/core/quick-add';

import { MAX_LINE_COUNT } from '@/lib/forms/pasted-lines';

import { applyChoices, EMPTY_DRAFT, removeValue, setDraftText } from './draft';
import { restoreDraft, takeDraft, updateDraft } from './draft-store';
import { findLabelQuery, suggestLabels } from './label-matching';
import { prepareTasks } from './prepare-tasks';
import { resolveDraft } from './resolve-draft';

const categories = ['Homework', 'Work', 'Home office'].map((name) => ({
  id: `id of ${name}`,
  name,
  color: '#2C5745',
}));

const CONTEXT = {
  analyzeLine: analyzeQuickAdd,
  options: { now: new Date('2027-01-07T10:00Z'), timeZone: 'UTC', locale: 'en-GB', weekStart: 0 },
  today: '2027-01-07',
  defaults: {},
  categories,
  tags: [],
  defaultReminder: null,
};

const createDraft = (text, choices = {}) => setDraftText({ ...EMPTY_DRAFT, choices }, text);
const resolveTask = (draft, context = {}) => resolveDraft(draft, { ...CONTEXT, ...context }).task;
const getSpans = (draft) => resolveDraft(draft, CONTEXT).spans;

describe('a removed chip', () => {
  const typedDraft = createDraft('See Annie tomorrow');
  const draft = removeValue(typedDraft, getSpans(typedDraft), { dueDate: null });

  test.each(['See Annie tomorrow', 'Go and See Annie tomorrow', 'See Annie tomorrow live'])(
    'leaves its words in the title of "%s"',
    (text) => {
      expect(resolveTask(setDraftText(draft, text))).toMatchObject({ title: text, dueDate: null });
    },
  );

  test('does not suppress a phrase typed in its place', () => {
    expect(resolveTask(setDraftText(draft, 'See Annie today')).dueDate).toBe('2027-01-07');
  });

  test('reveals the default that it overrode', () => {
    expect(resolveTask(draft, { defaults: { dueDate: '2027-01-20' } }).dueDate).toBe('2027-01-20');
  });
});

describe('a typed reminder', () => {
  test('overrides the default reminder', () => {
    const draft = createDraft('Dentist at 3pm remind me 1h before');
    const defaultReminder = { offsetMin: 10, fireAt: null };
    expect(resolveTask(draft, { defaultReminder }).reminder?.offsetMin).toBe(60);
  });

  test('returns all its words to the title when its chip is removed', () => {
    const draft = createDraft('Remind me to breathe');
    expect(resolveTask(removeValue(draft, getSpans(draft), { reminder: null }))).toMatchObject({
      title: 'Remind me to breathe',
      reminder: null,
    });
  });
});

describe('a chosen repeat', () => {
  const repeat = { freq: 'weekly', interval: 1, weekdays: [2] };

  test.each([
    ['Gym', '2027-01-12'],
    ['Gym at 7pm', '2027-01-12'],
    ['Gym tomorrow', '2027-01-08'],
  ])('starts "%s" on %s', (text, dueDate) => {
    expect(resolveTask(createDraft(text, { repeat }))).toMatchObject({ dueDate, repeat });
  });

  test('is overridden by a typed one', () => {
    expect(resolveTask(createDraft('Gym every Friday', { repeat }))).toMatchObject({
      dueDate: '2027-01-08',
      repeat: { weekdays: [5] },
    });
  });
});

describe('chips and defaults', () => {
  const defaults = { dueDate: '2027-01-20', categoryId: 'id of Work' };
  const defaultReminder = { offsetMin: 10, fireAt: null };

  test('a picked value deletes the phrases that it replaces', () => {
    const draft = createDraft('Tomorrow call Jo at 3pm about rent');
    const picked = applyChoices(draft, { dueDate: '2027-02-01' }, getSpans(draft));
    expect(picked.text).toBe('call Jo about rent');
    expect(resolveTask(picked).dueDate).toBe('2027-02-01');
  });

  test('a typed time falls on the default date', () => {
    expect(resolveTask(createDraft('Call at 9am'), { defaults })).toMatchObject({
      dueDate: '2027-01-20',
      dueTime: '09:00',
    });
  });

  test('a typed category overrides the default', () => {
    expect(resolveTask(createDraft('Call #Garden'), { defaults })).toMatchObject({
      categoryId: null,
      newCategoryName: 'Garden',
    });
  });

  test('a default can be removed', () => {
    const draft = removeValue(createDraft('Call'), [], { dueDate: null });
    expect(resolveTask(draft, { defaults }).dueDate).toBeNull();
  });

  test('the duration of a time range can be removed', () => {
    const task = resolveTask(createDraft('Call 2-3pm', { durationMin: null }));
    expect(task).toMatchObject({ dueTime: '14:00', durationMin: null });
  });

  test('a repeat takes the week start of the settings', () => {
    expect(resolveTask(createDraft('Call every Friday')).repeat.weekStart).toBe(0);
  });

  test.each([
    ['Call at 3pm', {}, defaultReminder],
    ['Call tomorrow', {}, null],
    ['Call at 3pm', { reminder: null }, null],
  ])('"%s" with the choices %j has the reminder %j', (text, choices, expected) => {
    expect(resolveTask(createDraft(text, choices), { defaultReminder }).reminder).toBe(expected);
  });
});

describe('names', () => {
  test.each(['#home-office', '#HomeOffice'])('%s is the category "Home office"', (name) => {
    expect(resolveTask(createDraft(`Tidy ${name}`)).categoryId).toBe('id of Home office');
  });

  test.each([
    ['', ['Homework', 'Work', 'Home office']],
    ['wo', ['Work', 'Homework']],
    ['homework', []],
  ])('"#%s" suggests %j', (name, expected) => {
    expect(suggestLabels(categories, name).map((label) => label.name)).toEqual(expected);
  });

  test('the query is the name at the latest edit', () => {
    const draft = setDraftText(createDraft('Tidy  @home'), 'Tidy #wo @home');
    expect(findLabelQuery(draft)).toEqual({ field: 'category', name: 'wo', start: 5, end: 8 });
  });

  test('an e-mail address is not a query', () => {
    expect(findLabelQuery(createDraft('Write to jo@'))).toBeNull();
  });
});

describe('prepareTasks', () => {
  const listTitles = (text) =>
    prepareTasks(createDraft(text), CONTEXT).tasks.map((task) => task.title);

  test('drops blank lines and list markers', () => {
    const text = '- Milk\r\n\r\n2. Eggs\n- [ ] Tea\n1.5 kg flour\n';
    expect(listTitles(text)).toEqual(['Milk', 'Eggs', 'Tea', '1.5 kg flour']);
  });

  test('keeps a pasted line that is only a phrase', () => {
    expect(listTitles('Monday\nMilk')).toEqual(['Monday', 'Milk']);
  });

  test('applies the chips to each line that does not override them', () => {
    const { tasks } = prepareTasks(createDraft('Milk\nEggs !low', { priority: 'high' }), CONTEXT);
    expect(tasks.map((task) => task.priority)).toEqual(['high', 'low']);
  });

  test('counts only the title towards the length limit', () => {
    const title = '🌿'.repeat(200);
    expect(listTitles(`${title} tomorrow`)).toEqual([title]);
  });

  test.each([
    ['Enter a title.', ' \n '],
    ['Enter a title.', 'tomorrow !high'],
    ['Use 200 characters or fewer.', 'a'.repeat(201)],
    ['Task 2: Use 200 characters or fewer.', `Milk\n${'a'.repeat(201)}`],
    ['Add 500 lines or fewer at a time.', 'Milk\n'.repeat(MAX_LINE_COUNT + 1)],
  ])('refuses with "%s"', (error, text) => {
    expect(prepareTasks(createDraft(text), CONTEXT)).toEqual({ error });
  });
});

test('a restored draft keeps the text typed since it was submitted', () => {
  updateDraft(() => createDraft('Eggs'));
  restoreDraft(createDraft('Milk'));
  expect(takeDraft().text).toBe('Milk\nEggs');
});
