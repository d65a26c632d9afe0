import { getSlotTarget } from './drop-targets';

const MINUTE_HEIGHT = 2;
const TIMED_ITEM = { dueDate: '2027-01-07', dueTime: '09:00', durationMin: 60 };
const ALL_DAY_ITEM = { dueDate: '2027-01-07', dueTime: null, durationMin: null };

function getTargetAt(pointerMin, drag = {}) {
  return getSlotTarget(
    { item: TIMED_ITEM, mode: 'move', edgeOffsetY: 0, ...drag },
    { date: '2027-01-08', y: pointerMin * MINUTE_HEIGHT, minuteHeight: MINUTE_HEIGHT },
  );
}

test.each([
  [607, 600],
  [608, 615],
  [-50, 0],
  [1460, 1425],
])('a block moved to minute %i starts at minute %i', (pointerMin, startMin) => {
  expect(getTargetAt(pointerMin)).toEqual({
    kind: 'slot',
    date: '2027-01-08',
    startMin,
    durationMin: 60,
  });
});

test('a block keeps its distance from the pointer', () => {
  expect(getTargetAt(645, { edgeOffsetY: -45 * MINUTE_HEIGHT }).startMin).toBe(600);
});

test('an all-day task starts at the pointer with the default duration', () => {
  const target = getTargetAt(600, { item: ALL_DAY_ITEM, edgeOffsetY: -40 });
  expect(target).toMatchObject({ startMin: 600, durationMin: 30 });
});

test('resizing keeps the date and the start', () => {
  const target = getTargetAt(648, { mode: 'resize' });
  expect(target).toEqual({ kind: 'slot', date: '2027-01-07', startMin: 540, durationMin: 105 });
});

test('resizing above the start leaves one step', () => {
  expect(getTargetAt(300, { mode: 'resize' }).durationMin).toBe(15);
});
