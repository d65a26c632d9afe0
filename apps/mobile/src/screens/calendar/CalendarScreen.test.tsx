import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Dimensions, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { updateSettings } from '@/lib/settings/settings';
import { getTask } from '@/lib/tasks/queries';
import { renderApp } from '@test/phone/render-app';
import { createTestPhone, listPendingTimes } from '@test/phone/test-phone';

import { getGridMetrics } from './hour-grid/grid-metrics';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TASK = { title: 'Dentist', dueDate: '2027-01-07', dueTime: '11:00', durationMin: 60 };
const HOUR_HEIGHT = getGridMetrics({ ...WINDOW, dayCount: 1 }).minuteHeight * 60;

// The test renderer has no layout, so each view that a drag measures gets a frame by its test id.
const FRAMES = {
  'drag-area': { x: 0, y: 100, width: 390, height: 700 },
  'date-grid': { x: 20, y: 120, width: 350, height: 280 },
  'date-grid-weeks': { x: 20, y: 150, width: 350, height: 250 },
  'all-day-cells': { x: 60, y: 200, width: 310, height: 50 },
  'hour-grid': { x: 20, y: 250, width: 350, height: 550 },
  'hour-grid-columns': { x: 60, y: 500 - 11 * HOUR_HEIGHT, width: 310, height: 24 * HOUR_HEIGHT },
  'move-handle': { x: 60, y: 500, width: 310, height: HOUR_HEIGHT },
  'resize-handle': { x: 180, y: 480 + HOUR_HEIGHT, width: 70, height: 20 },
};
const PRESS = { x: 10, y: 10, absoluteX: 70, absoluteY: 534 };
const TO_JANUARY_20 = { x: 75, y: -185 };

let database;

beforeAll(() => {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  View.prototype.getBoundingClientRect = function () {
    return FRAMES[this.props.testID] ?? { x: 0, y: 0, width: 0, height: 0 };
  };
});

beforeEach(async () => {
  ({ database } = await createTestPhone());
  impactAsync.mockClear();
});

async function renderCalendar(search = '', draft = {}) {
  const taskId = await database.addTask({ ...TASK, ...draft });
  await renderApp(database, `/calendar?${search}`);
  return taskId;
}

async function renderMonth(draft = {}) {
  const taskId = await renderCalendar('view=month', draft);
  await screen.findByText('Dentist');
  return taskId;
}

async function renderDay(date = TASK.dueDate) {
  const taskId = await renderCalendar(`view=day&date=${date}`, { dueDate: date });
  fireEvent(screen.getByTestId('hour-grid-page'), 'layout', { nativeEvent: { layout: WINDOW } });
  await screen.findByText('Dentist');
  return taskId;
}

async function dragBy(gestureId, { x, y }, finalState = State.END) {
  const moved = { absoluteX: PRESS.absoluteX + x, absoluteY: PRESS.absoluteY + y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN, ...PRESS },
      { state: State.ACTIVE, ...PRESS },
      { state: State.ACTIVE, ...moved },
      { state: finalState, ...moved },
    ]),
  );
}

async function expectTask(taskId, expected) {
  await waitFor(async () =>
    expect(await database.read((orm) => getTask(orm, taskId))).toMatchObject(expected),
  );
}

describe('the month', () => {
  test('starts on the first day of the week from Settings', async () => {
    await updateSettings({ weekStart: 0 });
    await renderMonth();

    const [firstCell] = within(screen.getByTestId('date-grid')).getAllByRole('button');

    expect(firstCell).toHaveAccessibleName(/^Sunday,? 27 December/);
  });

  test('a drop on the 20th reschedules the notification', async () => {
    const taskId = await renderMonth({ reminders: [{ offsetMin: 30 }] });

    await dragBy(`move-${taskId}`, TO_JANUARY_20);

    await waitFor(() => expect(listPendingTimes()).toEqual(['2027-01-20T10:30']));
  });

  test('a drag gives haptic feedback on the lift, the target and the drop', async () => {
    const taskId = await renderMonth();

    await dragBy(`move-${taskId}`, TO_JANUARY_20);

    await screen.findByText('Nothing planned');
    expect(impactAsync).toHaveBeenCalledTimes(3);
  });

  test('Undo reverts a drop', async () => {
    const taskId = await renderMonth();
    await dragBy(`move-${taskId}`, TO_JANUARY_20);

    fireEvent.press(await screen.findByText('Undo'));

    await expectTask(taskId, { dueDate: '2027-01-07' });
  });

  test('a cancelled drag moves nothing', async () => {
    const taskId = await renderMonth();

    await dragBy(`move-${taskId}`, TO_JANUARY_20, State.CANCELLED);

    await expectTask(taskId, { dueDate: '2027-01-07' });
  });

  test('a swipe to the left shows the next month', async () => {
    await renderMonth();

    act(() => fireGestureHandler(getByGestureTestId('period-swipe'), [{ translationX: -100 }]));

    expect(await screen.findByRole('heading', { name: 'February' })).toBeOnTheScreen();
  });

  test('a projected occurrence opens the current task of its series', async () => {
    await renderCalendar('date=2027-01-14', { repeat: { freq: 'weekly', interval: 1 } });

    fireEvent.press(await screen.findByLabelText(/^Dentist, .*future repeat/));

    expect(await screen.findByLabelText('Task title')).toHaveDisplayValue('Dentist');
  });
});

describe('the hour grid', () => {
  test.each([
    ['a drag down moves the block', 'move', 1.25 * HOUR_HEIGHT, { dueTime: '12:15' }],
    ['a drag to the all-day row clears the time', 'move', -290, { dueTime: null, allDay: true }],
    ['a drag on the edge resizes the block', 'resize', 0.5 * HOUR_HEIGHT, { durationMin: 90 }],
  ])('%s', async (_, mode, distance, expected) => {
    const taskId = await renderDay();

    await dragBy(`${mode}-${taskId}`, { x: 0, y: distance });

    await expectTask(taskId, expected);
  });

  test.each([
    ['Start 15 min earlier', { dueTime: '10:45' }],
    ['Start 15 min later', { dueTime: '11:15' }],
    ['Lengthen by 15 min', { durationMin: 75 }],
    ['Shorten by 15 min', { durationMin: 45 }],
    ['Make all-day', { dueTime: null }],
    ['Mark as done', { status: 'done' }],
  ])('the screen reader action "%s" sets %j', async (actionName, expected) => {
    const taskId = await renderDay();

    fireEvent(screen.getByLabelText(/^Dentist,/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    await expectTask(taskId, expected);
  });

  test('a long press without a movement opens the menu', async () => {
    const taskId = await renderDay();

    await dragBy(`move-${taskId}`, { x: 0, y: 0 });
    fireEvent.press(await screen.findByRole('button', { name: 'Make all-day' }));

    await expectTask(taskId, { dueTime: null });
  });

  test('today has a line at the current time', async () => {
    await renderDay();
    expect(screen.getByTestId('now-line')).toHaveStyle({ top: expect.closeTo(10 * HOUR_HEIGHT) });
  });

  test('a past day cannot be planned', async () => {
    await renderDay('2027-01-06');
    expect(screen.queryByText('Plan my day')).toBeNull();
  });
});

describe('the week list', () => {
  async function renderWeek(mondayTaskCount) {
    for (let index = 0; index < mondayTaskCount; index++) {
      await database.addTask({ title: `Errand ${index}`, dueDate: '2027-01-04' });
    }
    await renderCalendar('view=week');
    await screen.findByText('Dentist');
  }

  test('starts at today when the earlier days would fill the screen', async () => {
    await renderWeek(4);
    expect(screen.queryByText('Errand 0')).toBeNull();
  });

  test.each([['Show earlier days'], [/^Monday,? (4 January|January 4), 4 tasks/]])(
    'shows the earlier days after a press on %s',
    async (name) => {
      await renderWeek(4);
      fireEvent.press(screen.getByRole('button', { name }));
      expect(await screen.findByText('Errand 0')).toBeVisible();
    },
  );

  test('keeps showing the earlier days when they grow', async () => {
    await renderWeek(3);
    await act(() => database.addTask({ title: 'Late errand', dueDate: '2027-01-05' }));
    expect(await screen.findByText('Late errand')).toBeVisible();
  });
});
