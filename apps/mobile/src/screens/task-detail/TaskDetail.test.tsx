import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { listAttachments } from '@/lib/attachments/queries';
import { useDialogQueue } from '@/lib/feedback/dialog';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { getRepeatRule, getTask, listSubTasks } from '@/lib/tasks/queries';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl, typeText } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

beforeEach(() => useDialogQueue.setState({ requests: [] }));

const WEEKLY_ON_THURSDAY = {
  dueDate: '2027-01-07',
  dueTime: '15:00',
  repeat: { freq: 'weekly', interval: 1, weekdays: [4] },
};
const CHECKLIST = { subTasks: [{ title: 'Figures', done: true }, { title: 'Summary' }] };
const LONG_CHECKLIST = { subTasks: range(500).map((index) => ({ title: `Step ${index}` })) };

const listMountedNumbers = () =>
  screen.getAllByText(/^Step \d+$/).map(({ props }) => Number(props.children.split(' ')[1]));

async function dismissSheet() {
  await act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
}

async function renderTaskDetail(draft = {}) {
  const database = await openTestDatabase();
  const id = await database.addTask({ title: 'Report', ...draft });
  await renderApp(database, `/task/${id}`);
  await screen.findByLabelText('Task title');
  return {
    id,
    database,
    readTask: () => act(() => database.read((orm) => getTask(orm, id))),
    readRule: () =>
      act(() => database.read(async (orm) => getRepeatRule(orm, await getTask(orm, id)))),
    readSubTasks: () => act(() => database.read((orm) => listSubTasks(orm, [id]))),
    updateExternally: (fields) =>
      act(() =>
        database.write((transaction) => transaction.updateRecords('task', [{ id, ...fields }])),
      ),
    setReadOnly: (isReadOnly) =>
      act(() =>
        database.read(() => database.driver.runScript(`PRAGMA query_only = ${isReadOnly}`)),
      ),
  };
}

describe('saving', () => {
  test('typed text is stored without leaving the screen', async () => {
    const { readTask } = await renderTaskDetail();
    const text = '🌿 <b>"שלום"</b>';

    await typeText('Task title', text);

    expect((await readTask()).title).toBe(text);
  });

  test('a trailing space stays in the field after the trimmed title is stored', async () => {
    const { database, id } = await renderTaskDetail();

    await typeText('Task title', 'Annual ');
    await act(() =>
      database.write((transaction) =>
        transaction.putRecords('completion', [{ id, status: 'done' }]),
      ),
    );
    await screen.findByRole('checkbox', { name: 'Done', checked: true });

    expect(screen.getByLabelText('Task title').props.value).toBe('Annual ');
  });

  test('an external change appears in an untouched field and survives further typing', async () => {
    const { readTask, updateExternally } = await renderTaskDetail();
    await typeText('Notes', 'First');

    await updateExternally({ title: 'Renamed elsewhere' });
    await typeText('Notes', 'First draft');

    expect(await screen.findByDisplayValue('Renamed elsewhere')).toBeOnTheScreen();
    expect(await readTask()).toMatchObject({ title: 'Renamed elsewhere', notes: 'First draft' });
  });

  test('a later external change replaces a saved edit', async () => {
    const { updateExternally } = await renderTaskDetail();
    await typeText('Notes', 'Typed here');

    await updateExternally({ notes: 'Typed elsewhere' });

    expect(await screen.findByDisplayValue('Typed elsewhere')).toBeOnTheScreen();
  });

  test('a title erased key by key shows a message and keeps the stored title', async () => {
    const { readTask } = await renderTaskDetail();

    for (const text of ['Re', 'R', '']) await typeText('Task title', text);

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect((await readTask()).title).toBe('Report');
  });

  test('erasing a title does not undo an external rename', async () => {
    const { readTask, updateExternally } = await renderTaskDetail();
    await updateExternally({ title: 'Renamed elsewhere' });
    await screen.findByDisplayValue('Renamed elsewhere');

    await typeText('Task title', '');

    expect((await readTask()).title).toBe('Renamed elsewhere');
  });

  test('a title that is too long shows a message and does not block other fields', async () => {
    const { readTask } = await renderTaskDetail();

    await typeText('Task title', 'x'.repeat(201));
    await pressControl('Urgent', 'checkbox');

    expect(await readTask()).toMatchObject({ title: 'Report', urgent: true });
    expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('Save retries the text of a failed write', async () => {
    const { readTask, setReadOnly } = await renderTaskDetail();
    await setReadOnly(true);
    await typeText('Notes', 'Keep this');
    await screen.findByText(/could not be saved/);
    await setReadOnly(false);

    await pressControl('Save');

    expect((await readTask()).notes).toBe('Keep this');
  });

  test('Back asks before it drops the text of a failed write', async () => {
    const { setReadOnly } = await renderTaskDetail();
    await setReadOnly(true);
    await typeText('Notes', 'Keep this');

    act(() => router.back());
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  test.each([
    ['Repeat', () => pressControl('Weekly', 'radio')],
    ['Date', () => pressControl('Tomorrow', 'radio')],
    ['Duration', () => typeText('Minutes', '25')],
    ['Category', () => typeText('New category', 'Work')],
    ['Tags', () => typeText('New tag', 'focus')],
    ['Edit Summary', () => typeText('Sub-task title', 'x'.repeat(201))],
  ])('opened by %s asks before it drops an edit', async (name, editSheet) => {
    await renderTaskDetail(CHECKLIST);
    await pressControl(new RegExp(`^${name}`));
    await editSheet();

    await dismissSheet();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('still holds its edit after "Keep editing"', async () => {
    const { readRule } = await renderTaskDetail();
    await pressControl(/^Repeat/);
    await pressControl('Weekly', 'radio');
    await dismissSheet();

    await pressControl('Keep editing');
    await pressControl('Done');

    expect((await readRule()).freq).toBe('weekly');
  });

  test('without edits closes without a question', async () => {
    await renderTaskDetail();
    await pressControl(/^Repeat/);

    await dismissSheet();

    await waitFor(() => expect(screen.queryByText('Weekly')).toBeNull());
  });

  test('of tags adds a typed name on Done', async () => {
    await renderTaskDetail();
    await pressControl(/^Tags/);
    await typeText('New tag', 'focus');

    await pressControl('Done');

    expect(await screen.findByLabelText('Tags, focus')).toBeOnTheScreen();
  });
});

test.each([
  ['Priority, None', 'Priority'],
  ['Delete task', 'Delete this task?'],
])('pressing "%s" moves the screen reader to the heading "%s"', async (name, expected) => {
  await renderTaskDetail();
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await pressControl(name);

  await waitFor(() => expect(sendEvent).toHaveBeenCalled());
  const [heading, eventType] = sendEvent.mock.lastCall;
  expect([heading.props.children.props.children, eventType]).toEqual([expected, 'focus']);
});

describe('a repeating task', () => {
  test.each([
    ['This one', [4]],
    ['All future', [5]],
  ])('moved with "%s" repeats on weekdays %j', async (choice, expectedWeekdays) => {
    const { readRule } = await renderTaskDetail(WEEKLY_ON_THURSDAY);

    await pressControl(/^Date/);
    await pressControl('Tomorrow', 'radio');
    await pressControl('Set date');
    await pressControl(choice);

    await screen.findByRole('button', { name: 'Date, Tomorrow' });
    expect((await readRule()).weekdays).toEqual(expectedWeekdays);
  });

  test('made all-day for all future occurrences loses the time of its rule', async () => {
    const { readRule } = await renderTaskDetail(WEEKLY_ON_THURSDAY);

    await pressControl('All day', 'checkbox');
    await pressControl('All future');

    expect((await readRule()).dueTime).toBeNull();
  });

  test('that is behind skips to its next date', async () => {
    const { readTask } = await renderTaskDetail({ ...WEEKLY_ON_THURSDAY, dueDate: '2026-12-17' });

    await pressControl('Skip missed');

    expect(await readTask()).toMatchObject({ dueDate: '2027-01-07', skippedCount: 3 });
  });
});

describe('sub-tasks', () => {
  test('checking the last one offers to complete the task, which stays open', async () => {
    const { readTask } = await renderTaskDetail(CHECKLIST);

    await pressControl('Summary', 'checkbox');

    expect(await screen.findByText('Complete task?')).toBeOnTheScreen();
    expect((await readTask()).status).toBe('open');
  });

  test('a screen reader action reorders them', async () => {
    const { readSubTasks } = await renderTaskDetail(CHECKLIST);

    fireEvent(screen.getByRole('button', { name: 'Edit Summary' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(await readSubTasks()).toMatchObject([{ title: 'Summary' }, { title: 'Figures' }]);
  });

  test('a failed write returns the title to the field', async () => {
    const { setReadOnly } = await renderTaskDetail();
    await setReadOnly(true);

    await typeText('New sub-task', 'Proofread');
    await pressControl('Add sub-task');

    await screen.findByText(/could not be saved/);
    expect(screen.getByDisplayValue('Proofread')).toBeOnTheScreen();
  });

  test('Close asks before it drops a title that is too long to add', async () => {
    await renderTaskDetail();
    await typeText('New sub-task', 'x'.repeat(201));

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('New sub-task')).toHaveDisplayValue('x'.repeat(201));
  });

  test('a list of 500 mounts only its first page and its last rows', async () => {
    await renderTaskDetail(LONG_CHECKLIST);

    expect(listMountedNumbers()).toEqual([...range(50), 497, 498, 499]);
  });

  test('Show more mounts the next page', async () => {
    await renderTaskDetail(LONG_CHECKLIST);

    await act(async () => fireEvent.press(screen.getByLabelText('Show more, 447 hidden')));

    expect(listMountedNumbers()).toEqual([...range(100), 497, 498, 499]);
  });

  test('a row below the hidden ones moves by one position', async () => {
    const { readSubTasks } = await renderTaskDetail(LONG_CHECKLIST);

    fireEvent(screen.getByLabelText('Edit Step 499'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect((await readSubTasks())[498].title).toBe('Step 499');
  });

  test('closing the screen adds a title that was typed but not submitted', async () => {
    const { readSubTasks } = await renderTaskDetail();
    await typeText('New sub-task', 'Proofread');

    await pressControl('Close');
    await waitFor(() => expect(screen.queryByLabelText('Task title')).toBeNull());

    expect(await readSubTasks()).toMatchObject([{ title: 'Proofread' }]);
  });
});

test('a task that is deleted while open can be restored', async () => {
  const { database, id } = await renderTaskDetail();
  await act(() => database.write((transaction) => deleteTasks(transaction, [id])));

  await pressControl('Restore task');

  expect(await screen.findByDisplayValue('Report')).toBeOnTheScreen();
});

test('a note that is being typed is kept when the screen is removed', async () => {
  const { database, id } = await renderTaskDetail();
  await pressControl('Add note');
  await typeText('Note text', 'Ask Sam');

  await act(async () => router.back());

  expect(await database.read((orm) => listAttachments(orm, id))).toMatchObject([
    { text: 'Ask Sam' },
  ]);
});

test('an unknown id shows the missing state', async () => {
  await renderApp(await openTestDatabase(), '/task/unknown');
  expect(await screen.findByText('This task is not here')).toBeOnTheScreen();
});
