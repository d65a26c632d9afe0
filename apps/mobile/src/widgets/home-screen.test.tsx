import { AppRegistry, Platform } from 'react-native';

import { getColors } from '@/theme/palettes';
import { createIosWidgetRenderer } from '@test/phone/ios-widget-runtime';
import { createTestPhone, listPendingTimes } from '@test/phone/test-phone';

import { registerHomeScreen } from './home-screen';

// Only the native modules are replaced. Each map holds what was last sent to them, by widget name.
const mockIosWidgets = new Map();
const mockAndroidWidgets = new Map();
const mockAndroidSize = { width: 320, height: 300 };

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (timeline) => mockIosWidgets.set(name, { layout, timeline }),
  }),
}));
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, ...mockAndroidSize }],
    drawWidgetById: (trees, widgetName) => mockAndroidWidgets.set(widgetName, trees),
  };
  return jest.requireActual('react-native-android-widget');
});

const TODAY = '2027-01-07';
const IOS_VIEW_TYPES = [
  'Text',
  'HStack',
  'VStack',
  'ZStack',
  'Image',
  'Spacer',
  'Gauge',
  'Link',
].map((name) => `${name}View`);

let clock, database, services, renderIosLayout;

beforeAll(async () => {
  if (Platform.OS === 'ios') renderIosLayout = await createIosWidgetRenderer();
}, 180_000);

beforeEach(async () => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  ({ clock, database, services } = await createTestPhone());
  services = registerHomeScreen(services);
  mockAndroidSize.height = 300;
});

function getWidgetTree(name, colorScheme = 'light', entryIndex = 0) {
  if (Platform.OS === 'android') return mockAndroidWidgets.get(name)[colorScheme];
  const { layout, timeline } = mockIosWidgets.get(name);
  return renderIosLayout(layout, timeline.at(entryIndex).props, {
    colorScheme,
    widgetFamily: 'systemMedium',
  });
}

function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree)
    .map(({ props }) => props.text)
    .filter(Boolean);
}

async function showTasks(taskCount) {
  for (let number = 1; number <= taskCount; number++) {
    await database.addTask({ title: `Task ${number}`, dueDate: TODAY });
    clock.advanceBy(1000);
  }
  await services.updateWidgets(database);
}

test.each([
  [0, ['Today', 'Nothing planned today']],
  [3, ['Today', '3 to do', 'Task 1', 'Task 2', 'Task 3']],
  [8, ['Today', '8 to do', 'Task 1', 'Task 2', 'Task 3', 'Task 4', 'Task 5']],
])('the Today widget draws %i tasks', async (taskCount, expectedTexts) => {
  await showTasks(taskCount);
  expect(listTexts(getWidgetTree('TodayWidget'))).toEqual(expectedTexts);
});

test.each([
  [0, '—', 'no tasks'],
  [3, '0/3', '0 of 3 done'],
  [8, '0/8', '0 of 8 done'],
])('the Progress widget draws and labels %i tasks', async (taskCount, text, label) => {
  await showTasks(taskCount);
  const tree = getWidgetTree('ProgressWidget');
  expect(listTexts(tree)).toEqual([text, 'Today']);
  expect(JSON.stringify(tree)).toContain(`Today’s progress: ${label}`);
});

test('the Today widget has a labelled link to Quick Add', async () => {
  await showTasks(0);
  const link = listNodes(getWidgetTree('TodayWidget')).find(
    ({ props }) => (props.destination ?? props.clickActionData?.uri) === 'fernday://add',
  );
  expect(JSON.stringify(link.props)).toContain('"Add task"');
});

describe.each(['TodayWidget', 'ProgressWidget'])('%s', (name) => {
  const serializeRootProps = (colorScheme) =>
    JSON.stringify({ ...getWidgetTree(name, colorScheme).props, children: undefined });

  beforeEach(() => showTasks(3));

  test('opens Today', () => {
    expect(serializeRootProps('light')).toContain('"fernday:///"');
  });

  test.each(['light', 'dark'])('has the %s background', (colorScheme) => {
    expect(serializeRootProps(colorScheme)).toContain(getColors('fern', colorScheme).card);
  });

  if (Platform.OS === 'ios') {
    test('uses only views that the extension can draw', () => {
      const types = listNodes(getWidgetTree(name)).map(({ type }) => type);
      expect(IOS_VIEW_TYPES).toEqual(expect.arrayContaining(types));
    });

    test('asks for the app to be opened when its props are empty', () => {
      expect(mockIosWidgets.get(name).timeline.at(-1).props).toEqual({});
      expect(listTexts(getWidgetTree(name, 'light', -1))).toEqual([
        expect.stringMatching(/^Open Fernday/),
      ]);
    });
  }
});

if (Platform.OS === 'android') {
  describe('a widget event', () => {
    function sendWidgetEvent(event = {}) {
      const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
      return getTask()({
        widgetName: 'TodayWidget',
        widgetId: 1,
        widgetAction: 'WIDGET_UPDATE',
        ...event,
      });
    }

    test('completes a task in place and cancels its reminder', async () => {
      await database.addTask({
        title: 'Dentist',
        dueDate: TODAY,
        dueTime: '11:00',
        reminders: [{ offsetMin: 0 }],
      });
      await sendWidgetEvent();
      expect(listPendingTimes()).toHaveLength(1);
      const { clickAction, clickActionData } = listNodes(getWidgetTree('TodayWidget')).find(
        ({ props }) => props.accessibilityLabel === 'Complete Dentist, 11:00',
      ).props;

      await sendWidgetEvent({
        widgetAction: 'WIDGET_CLICK',
        clickAction,
        clickActionData: JSON.stringify(clickActionData),
      });

      expect(listTexts(getWidgetTree('ProgressWidget'))).toContain('1/1');
      expect(listPendingTimes()).toEqual([]);
    });

    test('shows the new day after midnight', async () => {
      await database.addTask({ title: 'Dentist', dueDate: '2027-01-08' });
      clock.setLocalTime('2027-01-08T00:20');
      await sendWidgetEvent();
      expect(listTexts(getWidgetTree('TodayWidget'))).toContain('Dentist');
    });

    test('drops the rows that no longer fit after a resize', async () => {
      await showTasks(8);
      mockAndroidSize.height = 150;
      await sendWidgetEvent({ widgetAction: 'WIDGET_RESIZED' });
      expect(listTexts(getWidgetTree('TodayWidget'))).toEqual([
        'Today',
        '8 to do',
        'Task 1',
        'Task 2',
      ]);
    });

    test.each(['TodayWidget', 'ProgressWidget'])(
      'draws %s without a snapshot when the database cannot open',
      async (name) => {
        registerHomeScreen({ clock, getDatabase: () => Promise.reject(new Error('Disk full')) });
        await sendWidgetEvent();
        expect(listTexts(getWidgetTree(name))).toEqual(['Open Fernday to see today']);
      },
    );
  });
}
