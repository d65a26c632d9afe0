import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  createRequestArbitrary,
  getDurationMin,
  getRank,
  measureFreeRuns,
  measureOptimalShare,
} from '@test/planner/exhaustive-search';

import { getEndMin, getPlanningWindow, planDay, suggestDates } from '.';
import { toTimeOfDay } from '../dates';

const SEED = 20270107;
const TODAY = '2027-01-07';
const HOURS = { planningStartTime: '09:00', planningEndTime: '18:00' };

const createTask = (durationMin, fields = {}) => ({
  durationMin,
  priority: 'none',
  urgent: false,
  ...fields,
});
const createSpan = (startMin, durationMin) => ({ startMin, durationMin });

function checkPlans(assertPlan) {
  fc.assert(
    fc.property(createRequestArbitrary(0, 60), (request) => {
      assertPlan(planDay(request), request);
    }),
    { seed: SEED, numRuns: 150 },
  );
}

describe('every plan', () => {
  test('has no overlapping placements', () => {
    checkPlans(({ placements }) => {
      const overlaps = placements
        .slice(1)
        .filter((span, index) => span.startMin < getEndMin(placements[index]));
      expect(overlaps).toEqual([]);
    });
  });

  test('uses only the free minutes of the window', () => {
    checkPlans(({ placements }, { window, busySpans }) => {
      const freeBeforeMin = sum(measureFreeRuns(window, busySpans));
      const freeAfterMin = sum(measureFreeRuns(window, [...busySpans, ...placements]));
      expect(freeBeforeMin - freeAfterMin).toBe(
        sumBy(placements, ({ task }) => getDurationMin(task)),
      );
    });
  });

  test('leaves the timed tasks and the rest of its input unchanged', () => {
    fc.assert(
      fc.property(createRequestArbitrary(0, 12), (request) => {
        const expected = structuredClone(request);
        planDay(request);
        expect(request).toEqual(expected);
      }),
      { seed: SEED },
    );
  });

  test('is the same for the same input', () => {
    checkPlans((plan, request) => expect(planDay(structuredClone(request))).toEqual(plan));
  });

  test('lists each task exactly once', () => {
    checkPlans(({ placements, unplacedTasks }, { tasks }) => {
      const listedTasks = [...placements.map(({ task }) => task), ...unplacedTasks];
      const indexes = listedTasks.map((task) => tasks.indexOf(task));
      expect(indexes.sort((first, second) => first - second)).toEqual([...tasks.keys()]);
    });
  });

  test('omits no task that a remaining gap could hold', () => {
    checkPlans(({ placements, unplacedTasks }, { window, busySpans }) => {
      const maxGapMin = Math.max(0, ...measureFreeRuns(window, [...busySpans, ...placements]));
      expect(unplacedTasks.filter((task) => getDurationMin(task) <= maxGapMin)).toEqual([]);
    });
  });

  test('reports the remaining gaps', () => {
    checkPlans(({ placements, gaps }, { window, busySpans }) => {
      const expected = measureFreeRuns(window, [...busySpans, ...placements]);
      expect(gaps.map((gap) => gap.durationMin)).toEqual(expected);
    });
  });

  test('has the more important of two equally long tasks first', () => {
    checkPlans(({ placements, unplacedTasks }) => {
      const tasks = [...placements.map(({ task }) => task), ...unplacedTasks];
      const misplacedTasks = tasks.filter((task, index) =>
        tasks
          .slice(index)
          .some(
            (later) =>
              getDurationMin(later) === getDurationMin(task) && getRank(later) < getRank(task),
          ),
      );
      expect(misplacedTasks).toEqual([]);
    });
  });

  test('has nothing in the past or outside the planning hours', () => {
    fc.assert(
      fc.property(createRequestArbitrary(1, 12), fc.nat(1439), (request, nowMin) => {
        const window = getPlanningWindow(TODAY, HOURS, { date: TODAY, time: toTimeOfDay(nowMin) });
        const invalidSpans = planDay({ ...request, window }).placements.filter(
          (span) => span.startMin <= nowMin || span.startMin < 9 * 60 || getEndMin(span) > 18 * 60,
        );
        expect(invalidSpans).toEqual([]);
      }),
      { seed: SEED, numRuns: 300 },
    );
  });
});

test('on days of up to 8 tasks it matches exhaustive search in at least 99% of cases', () => {
  expect(measureOptimalShare(SEED, 1000)).toBeGreaterThanOrEqual(0.99);
});

test('urgency comes first, then priority, then the given order', () => {
  const tasks = [
    createTask(60),
    createTask(15),
    createTask(45, { priority: 'high' }),
    createTask(null, { urgent: true }),
  ];
  const { placements } = planDay({ tasks, busySpans: [], window: createSpan(540, 540) });
  expect(placements).toEqual([
    { task: tasks[3], ...createSpan(540, 30) },
    { task: tasks[2], ...createSpan(570, 45) },
    { task: tasks[0], ...createSpan(615, 60) },
    { task: tasks[1], ...createSpan(675, 15) },
  ]);
});

test('one important task outweighs several less important ones', () => {
  const tasks = [createTask(20), createTask(20), createTask(60, { priority: 'low' })];
  const { unplacedTasks } = planDay({ tasks, busySpans: [], window: createSpan(540, 60) });
  expect(unplacedTasks).toEqual([tasks[0], tasks[1]]);
});

test('a short task leaves the only long gap to a long task', () => {
  const tasks = [createTask(30, { priority: 'high' }), createTask(60)];
  const { placements } = planDay({
    tasks,
    busySpans: [createSpan(600, 60)],
    window: createSpan(540, 150),
  });
  expect(placements).toMatchObject([createSpan(540, 60), createSpan(660, 30)]);
});

test.each([
  ['before the hours', TODAY, '07:00', { startMin: 540, durationMin: 540 }],
  ['within the hours', TODAY, '10:02', { startMin: 605, durationMin: 475 }],
  ['after the hours', TODAY, '23:59', { durationMin: 0 }],
  ['for tomorrow', '2027-01-08', '23:59', { startMin: 540, durationMin: 540 }],
  ['for yesterday', '2027-01-06', '07:00', { durationMin: 0 }],
])('the planning window %s', (_, date, time, expected) => {
  expect(getPlanningWindow(date, HOURS, { date: TODAY, time })).toMatchObject(expected);
});

describe('suggestDates', () => {
  const createDay = (date, tasks = []) => ({
    date,
    tasks,
    busySpans: [],
    window: createSpan(540, 60),
  });

  test('skips a day that its own tasks fill', () => {
    const days = [createDay('2027-01-08', [createTask(45)]), createDay('2027-01-09')];
    expect([...suggestDates([createTask(30)], days).values()]).toEqual(['2027-01-09']);
  });

  test('offers the same room to one task only', () => {
    const tasks = [createTask(60), createTask(60), createTask(60)];
    const datesByTask = suggestDates(tasks, [createDay('2027-01-08'), createDay('2027-01-09')]);
    expect(tasks.map((task) => datesByTask.get(task))).toEqual([
      '2027-01-08',
      '2027-01-09',
      undefined,
    ]);
  });
});
