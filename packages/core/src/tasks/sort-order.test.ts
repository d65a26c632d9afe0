import fc from 'fast-check';

import { planReorder } from './sort-order';

test('a move between spaced neighbours updates one item', () => {
  const items = [0, 1024, 2048].map((sortOrder, index) => ({ id: `${index}`, sortOrder }));
  expect(planReorder(items, 2, 1)).toEqual([{ id: '2', sortOrder: 512 }]);
});

test('the updates produce the requested order, also among equal values', () => {
  const sortOrders = fc.array(fc.oneof(fc.nat(3), fc.nat(5000)), { minLength: 1, maxLength: 9 });
  const compareItems = (a, b) => a.sortOrder - b.sortOrder || a.id.localeCompare(b.id);
  fc.assert(
    fc.property(sortOrders, fc.nat(), fc.nat(), (values, from, to) => {
      const items = values.map((sortOrder, id) => ({ id: `${id}`, sortOrder })).sort(compareItems);
      const [fromIndex, toIndex] = [from % items.length, to % items.length];
      const expected = items.map((item) => item.id);
      expected.splice(toIndex, 0, ...expected.splice(fromIndex, 1));

      const updates = planReorder(items, fromIndex, toIndex);

      const updated = items.map((item) => updates.find(({ id }) => id === item.id) ?? item);
      expect(updated.sort(compareItems).map((item) => item.id)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
