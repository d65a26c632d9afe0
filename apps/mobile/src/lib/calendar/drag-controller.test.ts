import { createDragController } from './drag-controller';

const BOUNDS = { x: 0, y: 0, width: 400, height: 800 };
const SCROLLER_RECT = { x: 0, y: 200, width: 400, height: 600 };

function createZone(date, rect = BOUNDS) {
  return {
    measureRect: () => rect,
    findTarget: () => ({ kind: 'day', date }),
    scrollBy: jest.fn(),
  };
}

function startDrag(zones, originY = 400) {
  const controller = createDragController();
  zones.forEach((zone) => controller.addZone(zone, 'front'));
  controller.startDrag({ sourceId: 'first', origin: { x: 200, y: originY }, bounds: BOUNDS });
  const moveToY = (y) => controller.moveDrag('first', { x: 0, y: y - originY });
  return { controller, moveToY };
}

test('a drop lands on the zone under the pointer', () => {
  const topZone = createZone('2027-01-20', { ...BOUNDS, height: 200 });
  const { controller, moveToY } = startDrag([topZone, createZone('2027-01-21', SCROLLER_RECT)]);
  moveToY(100);
  expect(controller.endDrag('first').target.date).toBe('2027-01-20');
});

test.each([
  ['front', '2027-01-21'],
  ['back', '2027-01-20'],
])('with a second zone at the %s, the drop lands on %s', (layer, expected) => {
  const { controller, moveToY } = startDrag([createZone('2027-01-20')]);
  controller.addZone(createZone('2027-01-21'), layer);
  moveToY(100);
  expect(controller.endDrag('first').target.date).toBe(expected);
});

test('a press that barely moves drops nothing', () => {
  const { controller, moveToY } = startDrag([createZone('2027-01-20')]);
  moveToY(405);
  expect(controller.endDrag('first')).toBeNull();
});

test('the part of a zone outside the bounds accepts no drop', () => {
  const { controller, moveToY } = startDrag([createZone('2027-01-20', { ...BOUNDS, y: -100 })]);
  moveToY(-50);
  expect(controller.endDrag('first')).toBeNull();
});

test('a second source cannot take over the drag', () => {
  const { controller } = startDrag([]);
  controller.startDrag({ sourceId: 'second' });
  controller.endDrag('second');
  expect(controller.store.getState().drag.sourceId).toBe('first');
});

test('movement within one target notifies subscribers once', () => {
  const { controller, moveToY } = startDrag([createZone('2027-01-20')]);
  const listener = jest.fn();
  controller.store.subscribe(listener);
  [300, 250, 200].forEach(moveToY);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['toward the top edge scrolls up', 400, 210, [-1]],
  ['toward the bottom edge scrolls down', 400, 790, [1]],
  ['to the middle does not scroll', 400, 500, []],
  ['in through the top edge does not scroll', 100, 210, []],
])('moving %s', (_, originY, pointerY, expectedDirections) => {
  const zone = createZone('2027-01-20', SCROLLER_RECT);
  const { controller, moveToY } = startDrag([zone], originY);
  moveToY(pointerY);

  controller.runAutoScroll(16);

  expect(zone.scrollBy.mock.calls.map(([distance]) => Math.sign(distance))).toEqual(
    expectedDirections,
  );
});
